import { hash, verify } from "@node-rs/argon2";
import { eq } from "drizzle-orm";
import { users } from "@/drizzle/accounts";
import { onlyRow } from "@/server/db/database";
import { throttled } from "@/server/services/accounts/throttle";
import type { Actor } from "@/server/services/actor";
import type { Context } from "@/server/services/context";
import { badValue } from "@/server/services/refused";

/** Normalised, since keyboards spell an accented letter in two ways. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize());
}

/** Takes as long with no account as with one, so that timing does not tell which e-mails are known. */
export async function passwordMatches(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize());
  await hashPassword(password);
  return false;
}

/** For acts that a borrowed, unlocked phone must not allow. Call it before the act's transaction. */
export async function confirmPassword(ctx: Context, actor: Actor, password: string, field = "password"): Promise<void> {
  const user = onlyRow(await ctx.db.select().from(users).where(eq(users.id, actor.userId)));
  const guess = async (): Promise<true | undefined> =>
    (await passwordMatches(user.passwordHash, password)) || undefined;
  if (!(await throttled(ctx, `password ${user.id}`, guess))) throw badValue({ code: "wrong_password" }, field, 403);
}
