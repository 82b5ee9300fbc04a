import { createHash, randomBytes } from "node:crypto";
import { addDays } from "date-fns/addDays";
import { and, eq, gt, inArray, isNull, ne, sql } from "drizzle-orm";
import { deletedAccountTokens, refreshTokens, signIns, users } from "@/drizzle/accounts";
import { orgMembers } from "@/drizzle/organisations";
import { batched } from "@/server/db/batched";
import { amongGivenIds } from "@/server/db/by-ids";
import { onlyRow } from "@/server/db/database";
import { statement, type Given } from "@/server/db/statement";
import { accessTokenFor, signInIdOf } from "@/server/services/accounts/access-tokens";
import { deviceTokenFor } from "@/server/services/accounts/known-device";
import type { Actor } from "@/server/services/actor";
import { keyedHash, transact, type Context, type Transaction } from "@/server/services/context";
import { Refused, signedOut } from "@/server/services/refused";
import { signal } from "@/server/services/signals";

export const signInIdleDays = 90;

export interface Tokens {
  accessToken: string;
  refreshToken: string;
  deviceToken: string;
}

const hashOf = (token: string): string => createHash("sha256").update(token).digest("base64url");

async function tokensOf(tx: Transaction, signIn: typeof signIns.$inferSelect, refreshToken: string): Promise<Tokens> {
  return { accessToken: await accessTokenFor(tx, signIn), refreshToken, deviceToken: deviceTokenFor(tx, signIn) };
}

export async function startSignIn(tx: Transaction, userId: string): Promise<Tokens> {
  const values = { userId, createdAt: tx.now, expiresAt: addDays(tx.now, signInIdleDays) };
  const signIn = onlyRow(await tx.db.insert(signIns).values(values).returning());
  const refreshToken = randomBytes(32).toString("base64url");
  await tx.db.insert(refreshTokens).values({ hash: hashOf(refreshToken), signInId: signIn.id });
  return tokensOf(tx, signIn, refreshToken);
}

function signInHolding(tx: Transaction, refreshToken: string): ReturnType<typeof inArray> {
  const holder = tx.db
    .select({ id: refreshTokens.signInId })
    .from(refreshTokens)
    .where(eq(refreshTokens.hash, hashOf(refreshToken)));
  return inArray(signIns.id, holder);
}

async function endSignInHolding(tx: Transaction, refreshToken: string): Promise<void> {
  const [ended] = await tx.db.delete(signIns).where(signInHolding(tx, refreshToken)).returning();
  if (ended) signal(tx, { type: "access_changed", userId: ended.userId });
}

/**
 * A token's successor is derived from it, so a repeat after a lost reply is handed the same one, however much later.
 * Once the successor has been used, only a copy of the old token can come again, and that ends the sign-in.
 */
export async function refresh(ctx: Context, refreshToken = ""): Promise<Tokens> {
  const hash = hashOf(refreshToken);
  const tokens = await transact(ctx, async (tx) => {
    const [signIn] = await tx.db
      .update(signIns)
      .set({ expiresAt: addDays(tx.now, signInIdleDays) })
      .where(and(signInHolding(tx, refreshToken), gt(signIns.expiresAt, tx.now)))
      .returning();
    if (!signIn) return undefined;

    const successor = keyedHash(tx, "refresh", refreshToken);
    const unused = isNull(refreshTokens.replacedAt);
    const firstUse = await tx.db
      .update(refreshTokens)
      .set({ replacedAt: tx.now })
      .where(and(eq(refreshTokens.hash, hash), unused))
      .returning();
    if (firstUse.length > 0) {
      await tx.db.insert(refreshTokens).values({ hash: hashOf(successor), signInId: signIn.id });
    } else if ((await tx.db.$count(refreshTokens, and(eq(refreshTokens.hash, hashOf(successor)), unused))) === 0) {
      await endSignInHolding(tx, refreshToken);
      return undefined;
    }
    return tokensOf(tx, signIn, successor);
  });
  if (tokens) return tokens;
  const accountDeleted = (await ctx.db.$count(deletedAccountTokens, eq(deletedAccountTokens.hash, hash))) > 0;
  throw accountDeleted ? new Refused(401, { code: "signed_out", details: { accountDeleted } }) : signedOut();
}

export function signOut(ctx: Context, refreshToken = ""): Promise<void> {
  return transact(ctx, (tx) => endSignInHolding(tx, refreshToken));
}

export async function endSignIns(tx: Transaction, userId: string, exceptSignInId?: string): Promise<void> {
  const others = exceptSignInId ? ne(signIns.id, exceptSignInId) : undefined;
  await tx.db.delete(signIns).where(and(eq(signIns.userId, userId), others));
  signal(tx, { type: "access_changed", userId });
}

/** Each of the account's devices then learns of the deletion at its next refresh, and erases what it holds. */
export async function endSignInsOfDeleted(tx: Transaction, userId: string): Promise<void> {
  await tx.db
    .insert(deletedAccountTokens)
    .select(
      tx.db
        .select({ hash: refreshTokens.hash, expiresAt: signIns.expiresAt })
        .from(refreshTokens)
        .innerJoin(signIns, eq(signIns.id, refreshTokens.signInId))
        .where(eq(signIns.userId, userId)),
    );
  await endSignIns(tx, userId);
}

export interface Caller extends Actor {
  /** Whether the request's Idempotency-Key already has an answer. Asking here saves every write a statement. */
  answered: boolean;
}

const callers = statement((db, given: Given<{ ids: string[]; key?: string }>, kind: "keyed" | "plain") => {
  const answered =
    kind === "keyed"
      ? sql<boolean>`exists (select from answered_writes where answered_writes.user_id = users.id and key = ${given("key")})`
      : sql<boolean>`false`;
  return db
    .select({ userId: users.id, role: users.role, signInId: signIns.id, orgId: orgMembers.orgId, answered })
    .from(signIns)
    .innerJoin(users, and(eq(users.id, signIns.userId), isNull(users.deletedAt)))
    .leftJoin(orgMembers, eq(orgMembers.userId, users.id))
    .where(amongGivenIds(signIns.id, given));
});

const callerOf = batched(
  (db, ids) => callers(db, { ids }, "plain"),
  ({ signInId }) => signInId,
);

export async function actorOfSignIn(ctx: Context, signInId: string, key?: string): Promise<Caller | undefined> {
  return key ? (await callers(ctx.db, { ids: [signInId], key }, "keyed"))[0] : callerOf(ctx.db, signInId);
}

/** The sign-in is looked up on every call, so that deletion, a reset or a removal takes effect at once. */
export async function authenticate(ctx: Context, accessToken: string, idempotencyKey?: string): Promise<Caller> {
  const caller = await actorOfSignIn(ctx, await signInIdOf(ctx, accessToken), idempotencyKey);
  if (!caller) throw signedOut();
  return caller;
}
