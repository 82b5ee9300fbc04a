import { apiUrl } from "@/lib/api/address";
import { isFinalRefusal, Refused, Unreachable } from "@/lib/api/errors";
import { keepDeviceToken } from "@/lib/api/known-device";
import { readAnswer, send } from "@/lib/api/transport";
import { loadTokens, storeTokens, type Tokens } from "@/lib/device/token-store";
import { setFarewell } from "@/lib/farewell";
import { translator } from "@/lib/i18n/language";
import { endSession, useSession, type Account } from "@/lib/session";
import { refresh } from "@/shared/contracts/accounts";

const refreshTimeoutMs = 20_000;
/** A secure store that has thrown for this long will not come back, and only a new sign-in gets the user going again. */
const storeLostAfterMs = 5 * 60_000;

let held: Tokens | undefined;
let renewal: Promise<string> | undefined;
let storeFailingSinceMs: number | undefined;

function signedOut(): Refused {
  return new Refused(401, { code: "signed_out", message: translator.t("refusals.signed_out") });
}

/** Work begun for one sign-in must never go on under another. */
function requireAccount(account: Account | undefined): void {
  if (!account || useSession.getState().account !== account) throw signedOut();
}

/** While the secure store fails, so do requests, as with no network. Nothing is deleted, and the next one tries again. */
export async function heldTokens(): Promise<Tokens | undefined> {
  if (held) return held;
  try {
    const stored = await loadTokens();
    storeFailingSinceMs = undefined;
    return (held ??= stored);
  } catch {
    storeFailingSinceMs ??= Date.now();
    if (Date.now() - storeFailingSinceMs > storeLostAfterMs) await askToSignInAgain();
    throw new Unreachable(translator.t("welcome.secureStoreFailed"));
  }
}

export async function holdTokens(tokens: (Tokens & { deviceToken?: string }) | undefined): Promise<void> {
  held = tokens && { accessToken: tokens.accessToken, refreshToken: tokens.refreshToken };
  // They still serve from memory, and the stored refresh token stays good until its successor is used.
  await storeTokens(held).catch(() => undefined);
  if (tokens?.deviceToken) await keepDeviceToken(tokens.deviceToken);
}

async function askToSignInAgain(): Promise<void> {
  const { account } = useSession.getState();
  if (account) await Promise.all([setFarewell({ reason: "expired", userId: account.id }), endSession("expired")]);
}

async function expireSession(): Promise<void> {
  await Promise.all([holdTokens(undefined), askToSignInAgain()]);
}

/** Erases all that the device holds of an account that the server has deleted, and says so on the sign-in screen. */
export async function forgetDeletedAccount(): Promise<void> {
  await Promise.all([holdTokens(undefined), setFarewell({ reason: "deleted" }), endSession("signed_out")]);
}

async function tradeRefreshToken(): Promise<string> {
  const { account } = useSession.getState();
  requireAccount(account);
  try {
    const data = { refreshToken: (await heldTokens())?.refreshToken };
    const answer = await send({ method: refresh.method, url: apiUrl(refresh.path), data, timeout: refreshTimeoutMs });
    const tokens = refresh.output.parse(readAnswer(answer));
    requireAccount(account);
    await holdTokens(tokens);
    return tokens.accessToken;
  } catch (error) {
    requireAccount(account);
    if (!isFinalRefusal(error)) throw error;
    await (error.details.accountDeleted ? forgetDeletedAccount() : expireSession());
    throw signedOut();
  }
}

function renew(): Promise<string> {
  renewal ??= tradeRefreshToken().finally(() => (renewal = undefined));
  return renewal;
}

/** The access token to send. Pass one that the server has just rejected to get a newer one from the shared refresh. */
export async function accessToken(rejected?: string): Promise<string> {
  const current = (await heldTokens())?.accessToken;
  return renewal ?? (current && current !== rejected ? current : renew());
}

/** Runs a request with the user's headers. A 401 causes one shared refresh and one more try, then a return to sign-in. */
export async function authorised<Result>(
  request: (headers: Record<string, string>) => Promise<Result>,
): Promise<Result> {
  const { account } = useSession.getState();
  requireAccount(account);
  const attempt = async (rejected?: string): Promise<Result> => {
    const token = await accessToken(rejected);
    requireAccount(account);
    try {
      return await request({ Authorization: `Bearer ${token}`, "Accept-Language": translator.language });
    } catch (error) {
      if (!(error instanceof Refused && error.code === "signed_out")) throw error;
      requireAccount(account);
      if (!rejected) return attempt(token);
      await expireSession();
      throw error;
    }
  };
  return attempt();
}
