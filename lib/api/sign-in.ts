import { call } from "@/lib/api/call";
import { deviceTokens } from "@/lib/api/known-device";
import { heldTokens, holdTokens } from "@/lib/api/tokens";
import type { Tokens } from "@/lib/device/token-store";
import { setFarewell } from "@/lib/farewell";
import { readStored, writeStored } from "@/lib/offline/stored";
import { beginSession, endSession, type Account } from "@/lib/session";
import { signIn, signOut } from "@/shared/contracts/accounts";
import type { Written } from "@/shared/contracts/route";

const signOutTimeoutMs = 4_000;
const untoldKey = "untold-sign-out";

async function tellServerOfSignOut(): Promise<void> {
  const body = { refreshToken: (await heldTokens().catch(() => undefined))?.refreshToken };
  const untold = await call(signOut, { body }, { timeout: signOutTimeoutMs }).then(
    () => undefined,
    () => true,
  );
  await writeStored(untoldKey, untold);
}

/** Only the server can remove a browser's refresh cookie, so a sign-out made offline is finished once it answers. */
export async function finishOfflineSignOut(): Promise<void> {
  if (await readStored(untoldKey)) await tellServerOfSignOut();
}

/** Takes the answer of any route that signs someone in. The guards then leave the welcome screen. */
export async function enter({ user, ...tokens }: Tokens & { user: Account }): Promise<void> {
  // If storing these fails, an earlier user's tokens must not be found in their place.
  await holdTokens(undefined);
  await Promise.all([holdTokens(tokens), writeStored(untoldKey, undefined), setFarewell(undefined)]);
  await beginSession({ id: user.id, role: user.role });
}

export async function enterWithPassword(body: Written<typeof signIn, "body">): Promise<void> {
  await enter(await call(signIn, { body: { ...body, deviceToken: await deviceTokens() } }));
}

/** Signs out on this device even when the server cannot be told. */
export async function leave(): Promise<void> {
  await tellServerOfSignOut();
  await holdTokens(undefined);
  await endSession("signed_out");
}
