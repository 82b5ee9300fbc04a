import { createHash, randomBytes, subtle, type webcrypto } from "node:crypto";
import { addDays } from "date-fns/addDays";
import { addMinutes } from "date-fns/addMinutes";
import { and, eq, gt, inArray, isNull, ne } from "drizzle-orm";
import { errors, jwtVerify, SignJWT } from "jose";
import { refreshTokens, signIns, users } from "@/drizzle/accounts";
import { orgMembers } from "@/drizzle/organisations";
import { given, onlyRow, prepared } from "@/server/db/database";
import type { Actor } from "@/server/services/actor";
import { keyedHash, transact, type Context, type Transaction } from "@/server/services/context";
import { signedOut } from "@/server/services/refused";
import { signal } from "@/server/services/signals";

const accessMinutes = 15;
export const signInIdleDays = 90;
const replacedTokenGraceMs = 60_000;

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

const signingKeys = new Map<string, Promise<webcrypto.CryptoKey>>();

function signingKey({ secret }: Context): Promise<webcrypto.CryptoKey> {
  const key =
    signingKeys.get(secret) ??
    subtle.importKey("raw", Buffer.from(secret), { name: "HMAC", hash: "SHA-256" }, false, ["sign", "verify"]);
  signingKeys.set(secret, key);
  return key;
}

async function accessTokenFor(tx: Transaction, signIn: { id: string; userId: string }): Promise<string> {
  return new SignJWT({ sid: signIn.id })
    .setProtectedHeader({ alg: "HS256" })
    .setSubject(signIn.userId)
    .setExpirationTime(addMinutes(tx.now, accessMinutes))
    .sign(await signingKey(tx));
}

const hashOf = (token: string): string => createHash("sha256").update(token).digest("base64url");

export async function startSignIn(tx: Transaction, userId: string): Promise<Tokens> {
  const values = { userId, createdAt: tx.now, expiresAt: addDays(tx.now, signInIdleDays) };
  const signIn = onlyRow(await tx.db.insert(signIns).values(values).returning());
  const refreshToken = randomBytes(32).toString("base64url");
  await tx.db.insert(refreshTokens).values({ hash: hashOf(refreshToken), signInId: signIn.id });
  return { accessToken: await accessTokenFor(tx, signIn), refreshToken };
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

/** A token's successor is derived from it, so a repeat after a lost reply is handed the same one. */
export async function refresh(ctx: Context, refreshToken = ""): Promise<Tokens> {
  const tokens = await transact(ctx, async (tx) => {
    const [signIn] = await tx.db
      .update(signIns)
      .set({ expiresAt: addDays(tx.now, signInIdleDays) })
      .where(and(signInHolding(tx, refreshToken), gt(signIns.expiresAt, tx.now)))
      .returning();
    if (!signIn) return undefined;

    const held = eq(refreshTokens.hash, hashOf(refreshToken));
    const { replacedAt } = onlyRow(await tx.db.select().from(refreshTokens).where(held));
    const successor = keyedHash(tx, "refresh", refreshToken);
    if (!replacedAt) {
      await tx.db.update(refreshTokens).set({ replacedAt: tx.now }).where(held);
      await tx.db.insert(refreshTokens).values({ hash: hashOf(successor), signInId: signIn.id });
    } else if (tx.now.getTime() - replacedAt.getTime() > replacedTokenGraceMs) {
      await endSignInHolding(tx, refreshToken);
      return undefined;
    }
    return { accessToken: await accessTokenFor(tx, signIn), refreshToken: successor };
  });
  if (!tokens) throw signedOut();
  return tokens;
}

export function signOut(ctx: Context, refreshToken = ""): Promise<void> {
  return transact(ctx, (tx) => endSignInHolding(tx, refreshToken));
}

export async function endSignIns(tx: Transaction, userId: string, exceptSignInId?: string): Promise<void> {
  const others = exceptSignInId ? ne(signIns.id, exceptSignInId) : undefined;
  await tx.db.delete(signIns).where(and(eq(signIns.userId, userId), others));
  signal(tx, { type: "access_changed", userId });
}

const actorBySignIn = prepared((db) =>
  db
    .select({ userId: users.id, role: users.role, signInId: signIns.id, orgId: orgMembers.orgId })
    .from(signIns)
    .innerJoin(users, and(eq(users.id, signIns.userId), isNull(users.deletedAt)))
    .leftJoin(orgMembers, eq(orgMembers.userId, users.id))
    .where(eq(signIns.id, given("signInId"))),
);

export async function actorOfSignIn(ctx: Context, signInId: string): Promise<Actor | undefined> {
  return (await actorBySignIn(ctx.db).execute({ signInId }))[0];
}

/** The sign-in is looked up on every call, so that deletion, a reset or a removal takes effect at once. */
export async function authenticate(ctx: Context, accessToken: string): Promise<Actor> {
  const options = { algorithms: ["HS256"], currentDate: ctx.clock.now() };
  const { payload } = await jwtVerify<{ sid: string }>(accessToken, await signingKey(ctx), options).catch((error) => {
    throw error instanceof errors.JOSEError ? signedOut() : error;
  });
  const actor = await actorOfSignIn(ctx, payload.sid);
  if (!actor) throw signedOut();
  return actor;
}
