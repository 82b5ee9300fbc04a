import { and, eq, isNull } from "drizzle-orm";
import { users } from "@/drizzle/accounts";
import { onlyRow } from "@/server/db/database";
import { ownDeviceToken } from "@/server/services/accounts/known-device";
import { hashPassword, passwordMatches } from "@/server/services/accounts/passwords";
import { throttled } from "@/server/services/accounts/throttle";
import { startSignIn, type Tokens } from "@/server/services/accounts/tokens";
import { transact, type Context } from "@/server/services/context";
import { badValue, signedOut } from "@/server/services/refused";
import type { Role } from "@/shared/rules/vocabulary";

type UserRow = typeof users.$inferSelect;

export interface SignedIn extends Tokens {
  user: UserRow & { email: string };
}

interface NewUser {
  email: string;
  password: string;
  role: Role;
  name: string;
  phone: string;
}

/** Guesses from one address or device run out quickly. This is the limit over all addresses, and over all devices. */
const guessesFromAll = 100;

export async function createUser(ctx: Context, { email, password, ...person }: NewUser): Promise<UserRow> {
  const values = { ...person, authSubject: email, passwordHash: await hashPassword(password) };
  return transact(
    ctx,
    async (tx) =>
      onlyRow(
        await tx.db
          .insert(users)
          .values({ ...values, createdAt: tx.now })
          .returning(),
      ),
    { users_email: () => badValue({ code: "email_taken" }, "email", 409) },
  );
}

/** Refuses if the password was replaced, or the account deleted, since `user` was read and its password checked. */
export async function signInAs(ctx: Context, user: UserRow): Promise<SignedIn> {
  const tokens = await transact(ctx, async (tx) => {
    const unchanged = await tx.db
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, user.id), eq(users.passwordHash, user.passwordHash)))
      .for("share");
    if (unchanged.length === 0) throw signedOut("wrong_sign_in");
    return startSignIn(tx, user.id);
  });
  return { ...tokens, user: { ...user, email: user.authSubject } };
}

export async function signUp(ctx: Context, person: NewUser): Promise<SignedIn> {
  return signInAs(ctx, await createUser(ctx, person));
}

export async function userByEmail(ctx: Context, email: string): Promise<UserRow | undefined> {
  const [user] = await ctx.db
    .select()
    .from(users)
    .where(and(eq(users.authSubject, email), isNull(users.deletedAt)));
  return user;
}

export const signInTarget = (email: string): string => `sign-in ${email}`;

/**
 * A wrong password, an unknown e-mail and a deleted account get the same answer. Devices that have signed in before are
 * counted apart from strangers, so that nobody can lock the owner out of them.
 */
export async function signIn(
  ctx: Context,
  { email, password, deviceToken }: { email: string; password: string; deviceToken?: string },
  address: string,
): Promise<SignedIn> {
  const account = await userByEmail(ctx, email);
  const device = ownDeviceToken(ctx, account?.id ?? "", deviceToken);
  const guess = async (): Promise<UserRow | undefined> =>
    (await passwordMatches(account?.passwordHash, password)) ? account : undefined;
  const target = signInTarget(email);
  const all = { from: device ? "known devices" : "strangers", limit: guessesFromAll };
  const user = await throttled(ctx, target, () => throttled(ctx, target, guess, all), {
    from: device ?? `address ${address}`,
  });
  if (!user) throw signedOut("wrong_sign_in");
  return signInAs(ctx, user);
}
