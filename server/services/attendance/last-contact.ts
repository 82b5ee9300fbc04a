import { and, eq, lt, max } from "drizzle-orm";
import { refreshTokens, signIns } from "@/drizzle/accounts";
import type { Actor } from "@/server/services/actor";
import type { Transaction } from "@/server/services/context";

/** A phone that comes back signs in or refreshes, and reads, before its queue is through. That proves nothing. */
const reconnectingMs = 10 * 60_000;

/**
 * For a client that does not report its own last contact: when this sign-in last got tokens, which one in use does
 * every 15 minutes. It costs no write on other requests. The phone's own report is better where there is one, since
 * on a weak signal a stray request can get through hours before the queue does.
 */
export async function lastKnownContact(tx: Transaction, { signInId }: Actor): Promise<Date | undefined> {
  const before = new Date(tx.now.getTime() - reconnectingMs);
  const [signIn] = await tx.db
    .select({ createdAt: signIns.createdAt, refreshedAt: max(refreshTokens.replacedAt) })
    .from(signIns)
    .leftJoin(refreshTokens, and(eq(refreshTokens.signInId, signIns.id), lt(refreshTokens.replacedAt, before)))
    .where(and(eq(signIns.id, signInId), lt(signIns.createdAt, before)))
    .groupBy(signIns.id);
  return signIn?.refreshedAt ?? signIn?.createdAt;
}
