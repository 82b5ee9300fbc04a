import { and, eq, isNull } from "drizzle-orm";
import { users } from "@/drizzle/accounts";
import { onlyRow } from "@/server/db/database";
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

/** Guesses from one address run out quickly; a looser limit over all addresses keeps one stranger from locking someone out. */
const guessesFromAnywhere = 100;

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

export async function signInAs(ctx: Context, user: UserRow): Promise<SignedIn> {
  const tokens = await transact(ctx, (tx) => startSignIn(tx, user.id));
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

/** A wrong password, an unknown e-mail and a deleted account get the same answer. */
export async function signIn(
  ctx: Context,
  { email, password }: { email: string; password: string },
  address: string,
): Promise<SignedIn> {
  const guess = async (): Promise<UserRow | undefined> => {
    const user = await userByEmail(ctx, email);
    return (await passwordMatches(user?.passwordHash, password)) ? user : undefined;
  };
  const user = await throttled(ctx, `sign-in ${email} ${address}`, () =>
    throttled(ctx, `sign-in ${email}`, guess, { limit: guessesFromAnywhere }),
  );
  if (!user) throw signedOut("wrong_sign_in");
  return signInAs(ctx, user);
}
