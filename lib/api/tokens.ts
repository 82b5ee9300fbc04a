import { apiUrl } from "@/lib/api/address";
import { isFinalRefusal, Refused, Unreachable } from "@/lib/api/errors";
import { readAnswer, send } from "@/lib/api/transport";
import { loadTokens, storeTokens, type Tokens } from "@/lib/device/token-store";
import { translator } from "@/lib/i18n/language";
import { endSession, useSession, type Account } from "@/lib/session";
import { refresh } from "@/shared/contracts/accounts";

// The server honours a replaced refresh token for 60 s. If a reply was lost, we must ask again within that time.
const refreshTimeoutMs = 20_000;
const followUpDelaysMs = [1_000, 5_000, 15_000, 25_000];

let held: Tokens | undefined;
let renewal: Promise<string> | undefined;
let followUp: ReturnType<typeof setTimeout> | undefined;

function signedOut(): Refused {
  return new Refused(401, { code: "signed_out", message: translator.t("refusals.signed_out") });
}

/** Work begun for one sign-in must never go on under another. */
function requireAccount(account: Account | undefined): void {
  if (!account || useSession.getState().account !== account) throw signedOut();
}

export async function heldTokens(): Promise<Tokens | undefined> {
  if (held) return held;
  const stored = await loadTokens();
  return (held ??= stored);
}

export async function holdTokens(tokens: Tokens | undefined): Promise<void> {
  clearTimeout(followUp);
  held = tokens && { accessToken: tokens.accessToken, refreshToken: tokens.refreshToken };
  await storeTokens(held);
}

async function expireSession(): Promise<void> {
  await holdTokens(undefined);
  await endSession("expired");
}

async function tradeRefreshToken(followUps: number): Promise<string> {
  const { account } = useSession.getState();
  requireAccount(account);
  clearTimeout(followUp);
  try {
    const data = { refreshToken: (await heldTokens())?.refreshToken };
    const answer = await send({ method: refresh.method, url: apiUrl(refresh.path), data, timeout: refreshTimeoutMs });
    const tokens = refresh.output.parse(readAnswer(answer));
    requireAccount(account);
    await holdTokens(tokens);
    return tokens.accessToken;
  } catch (error) {
    requireAccount(account);
    if (isFinalRefusal(error)) {
      await expireSession();
      throw signedOut();
    }
    const delayMs = followUpDelaysMs[followUps];
    if (error instanceof Unreachable && delayMs)
      followUp = setTimeout(() => renew(followUps + 1).catch(() => undefined), delayMs);
    throw error;
  }
}

function renew(followUps: number): Promise<string> {
  renewal ??= tradeRefreshToken(followUps).finally(() => (renewal = undefined));
  return renewal;
}

/** The access token to send. Pass one that the server has just rejected to get a newer one from the shared refresh. */
export async function accessToken(rejected?: string): Promise<string> {
  const current = (await heldTokens())?.accessToken;
  return renewal ?? (current && current !== rejected ? current : renew(0));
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
