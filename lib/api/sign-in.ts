import { call } from "@/lib/api/call";
import { heldTokens, holdTokens } from "@/lib/api/tokens";
import type { Tokens } from "@/lib/device/token-store";
import { beginSession, endSession, type Account } from "@/lib/session";
import { signOut } from "@/shared/contracts/accounts";

const signOutTimeoutMs = 4_000;

/** Takes the answer of any route that signs someone in. The guards then leave the welcome screen. */
export async function enter({ user, ...tokens }: Tokens & { user: Account }): Promise<void> {
  await holdTokens(tokens);
  await beginSession({ id: user.id, role: user.role });
}

/** Signs out on this device even when the server cannot be told. */
export async function leave(): Promise<void> {
  const body = { refreshToken: (await heldTokens())?.refreshToken };
  await call(signOut, { body }, { timeout: signOutTimeoutMs }).catch(() => undefined);
  await holdTokens(undefined);
  await endSession("signed_out");
}
