import { hash, verify } from "@node-rs/argon2";
import { eq } from "drizzle-orm";
import pLimit from "p-limit";
import { users } from "@/drizzle/accounts";
import { onlyRow } from "@/server/db/database";
import { throttled } from "@/server/services/accounts/throttle";
import type { Actor } from "@/server/services/actor";
import type { Context } from "@/server/services/context";
import { badValue } from "@/server/services/refused";

/** Half of Node's threads, so that a flood of sign-ins leaves some for every other request. */
const onAThread = pLimit(2);

/** Normalised, since keyboards spell an accented letter in two ways. */
export function hashPassword(password: string): Promise<string> {
  return onAThread(() => hash(password.normalize()));
}

/** Takes as long with no account as with one, so that timing does not tell which e-mails are known. */
export async function passwordMatches(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash) return onAThread(() => verify(passwordHash, password.normalize()));
  await hashPassword(password);
  return false;
}

export const passwordTarget = (userId: string): string => `password ${userId}`;

/** For acts that a borrowed, unlocked phone must not allow. Call it before the act's transaction. */
export async function confirmPassword(ctx: Context, actor: Actor, password: string, field = "password"): Promise<void> {
  const user = onlyRow(await ctx.db.select().from(users).where(eq(users.id, actor.userId)));
  const guess = async (): Promise<true | undefined> =>
    (await passwordMatches(user.passwordHash, password)) || undefined;
  if (!(await throttled(ctx, passwordTarget(user.id), guess))) throw badValue({ code: "wrong_password" }, field, 403);
}
