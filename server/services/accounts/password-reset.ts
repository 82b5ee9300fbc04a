import { addMinutes } from "date-fns/addMinutes";
import { and, eq, gt, isNull } from "drizzle-orm";
import { resetCodes, users } from "@/drizzle/accounts";
import { hashCode, newCode } from "@/server/services/accounts/one-use-code";
import { confirmPassword, hashPassword, passwordTarget } from "@/server/services/accounts/passwords";
import { signInAs, signInTarget, userByEmail, type SignedIn } from "@/server/services/accounts/sign-in";
import { lockSignIns } from "@/server/services/accounts/sign-in-locks";
import { clearAttempts, throttled } from "@/server/services/accounts/throttle";
import { endSignIns } from "@/server/services/accounts/tokens";
import type { Actor } from "@/server/services/actor";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { recordHistory } from "@/server/services/history/record";
import { badValue } from "@/server/services/refused";
import { textsIn } from "@/server/translator";
import { resetCodeMinutes } from "@/shared/contracts/accounts";
import type * as contracts from "@/shared/contracts/accounts";
import type { Read } from "@/shared/contracts/route";
import type { Language } from "@/shared/locales/translator";

const mailsInAWindow = 3;

/**
 * Answers nothing for an e-mail with no account. Earlier codes stay good, so that a stranger who asks for another
 * cannot spoil the one that its owner is typing.
 */
export async function issueResetCode(
  ctx: Context,
  email: string,
): Promise<{ code: string; expiresAt: Date } | undefined> {
  const user = await userByEmail(ctx, email.trim().toLowerCase());
  if (!user) return undefined;
  const code = newCode();
  const expiresAt = addMinutes(ctx.clock.now(), resetCodeMinutes);
  await ctx.db.insert(resetCodes).values({ codeHash: hashCode(ctx, "reset", code), userId: user.id, expiresAt });
  return { code, expiresAt };
}

export async function askForResetCode(
  ctx: Context,
  email: string,
  language: Language,
): Promise<Read<typeof contracts.askForResetCode, "output">> {
  const { mailer } = ctx.gateways;
  if (!mailer) return { delivery: "operator" };
  // Every request counts, for known and unknown e-mails alike.
  await throttled(ctx, `reset mail ${email}`, async () => undefined, { limit: mailsInAWindow, code: "too_many_codes" });
  const issued = await issueResetCode(ctx, email);
  if (issued) {
    const t = textsIn(language);
    const text = t("accounts.reset.mailText", { code: issued.code, minutes: resetCodeMinutes });
    // Not awaited: the mail server's delay or refusal would tell that the e-mail is known. Its message quotes the address.
    mailer
      .send({ to: email, subject: t("accounts.reset.mailSubject"), text })
      .catch(({ code, responseCode }) => ctx.log.warn({ code, responseCode }, "A reset code could not be mailed"));
  }
  return { delivery: "email" };
}

async function replacePassword(
  tx: Transaction,
  userId: string,
  passwordHash: string,
  keptSignInId?: string,
): Promise<void> {
  await tx.db
    .update(users)
    .set({ passwordHash })
    .where(and(eq(users.id, userId), isNull(users.deletedAt)));
  await tx.db.delete(resetCodes).where(eq(resetCodes.userId, userId));
  await endSignIns(tx, userId, keptSignInId);
  await recordHistory(tx, "user", userId, { actorId: userId, action: "password_changed" });
}

export async function resetPassword(
  ctx: Context,
  { email, code, password }: Read<typeof contracts.resetPassword, "body">,
  address: string,
): Promise<SignedIn> {
  const spendCode = async (): Promise<SignedIn | undefined> => {
    const passwordHash = await hashPassword(password);
    return transact(ctx, async (tx) => {
      const user = await userByEmail(tx, email);
      if (!user) return undefined;
      await lockSignIns(tx.db, { userId: user.id });
      const given = and(eq(resetCodes.codeHash, hashCode(tx, "reset", code)), eq(resetCodes.userId, user.id));
      const spent = await tx.db
        .delete(resetCodes)
        .where(and(given, gt(resetCodes.expiresAt, tx.now)))
        .returning();
      if (spent.length === 0) return undefined;
      await replacePassword(tx, user.id, passwordHash);
      await clearAttempts(tx, signInTarget(email));
      await clearAttempts(tx, passwordTarget(user.id));
      return signInAs(tx, { ...user, passwordHash });
    });
  };
  const signedIn = await throttled(ctx, `reset ${email}`, spendCode, { from: address });
  if (!signedIn) throw badValue({ code: "reset_code_invalid" }, "code");
  return signedIn;
}

export async function changePassword(
  ctx: Context,
  actor: Actor,
  { password, newPassword }: Read<typeof contracts.changePassword, "body">,
): Promise<void> {
  await confirmPassword(ctx, actor, password);
  const passwordHash = await hashPassword(newPassword);
  await transact(ctx, (tx) => replacePassword(tx, actor.userId, passwordHash, actor.signInId));
}
