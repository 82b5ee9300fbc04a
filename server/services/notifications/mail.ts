import { addMinutes } from "date-fns/addMinutes";
import { eq, lte, sql } from "drizzle-orm";
import pLimit from "p-limit";
import { users } from "@/drizzle/accounts";
import { mailRequests, notifications } from "@/drizzle/notifications";
import type { Mail, Mailer } from "@/server/gateways/mail";
import type { Actor } from "@/server/services/actor";
import { transact, type Context } from "@/server/services/context";
import { clearAnswered } from "@/server/services/notifications/questions";
import { namesForRecipient, word } from "@/server/services/notifications/wording";
import { conflict } from "@/server/services/refused";
import { refreshScreens } from "@/server/services/signals";
import { textsIn } from "@/server/translator";
import type { MailAlerts } from "@/shared/contracts/notifications";
import type { Language } from "@/shared/locales/translator";

const claimedAtOnce = 20;
const connectionsAtOnce = 5;
const retryAfterMinutes = 5;
const givenUpAfterMinutes = 120;

export async function readMailAlerts(ctx: Context, { userId }: Actor): Promise<MailAlerts> {
  const available = ctx.gateways.mailer !== undefined;
  return { available, on: available && (await ctx.db.$count(mailRequests, eq(mailRequests.userId, userId))) > 0 };
}

export function saveMailAlerts(ctx: Context, actor: Actor, on: boolean, language: Language): Promise<MailAlerts> {
  const { userId } = actor;
  return transact(ctx, async (tx) => {
    if (on && !tx.gateways.mailer) throw conflict("mail_not_offered");
    if (on) {
      const request = tx.db.insert(mailRequests).values({ userId, language });
      await request.onConflictDoUpdate({ target: mailRequests.userId, set: { language } });
    } else {
      await tx.db.delete(mailRequests).where(eq(mailRequests.userId, userId));
    }
    refreshScreens(tx, { userIds: [userId] }, ["me"]);
    return readMailAlerts(tx, actor);
  });
}

/** Nothing for a message that has since been read, dealt with or muted, or that is too old to be of use. */
async function mailOf(ctx: Context, mailer: Mailer, notificationId: string): Promise<Mail | undefined> {
  const [row] = await ctx.db
    .select({ message: notifications, to: users.authSubject, muted: users.mutedKinds, language: mailRequests.language })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
    .innerJoin(mailRequests, eq(mailRequests.userId, users.id))
    .where(eq(notifications.id, notificationId));
  if (!row) return undefined;
  const { message, to, muted, language } = row;
  const isStale = ctx.clock.now() > addMinutes(message.sentAt, givenUpAfterMinutes);
  if (message.readAt || muted.includes(message.kind) || isStale) return undefined;

  const t = textsIn(language);
  const { title, body } = word(message, await namesForRecipient(ctx, message), language);
  const open = mailer.appUrl ? `${mailer.appUrl}/inbox?open=${message.batchId}` : t("notifications.mail.openApp");
  return { to, subject: title, text: [body, open, t("notifications.mail.howToStop")].join("\n\n") };
}

/** Sends the messages that are due by e-mail. Claiming one sets the time of its next try, in case this one fails. */
export async function mailNotices(ctx: Context): Promise<number> {
  const { mailer } = ctx.gateways;
  if (!mailer) return 0;
  const now = ctx.clock.now();
  const due = ctx.db
    .select({ id: notifications.id })
    .from(notifications)
    .where(lte(notifications.mailDueAt, now))
    .orderBy(notifications.mailDueAt)
    .limit(claimedAtOnce)
    .for("update", { skipLocked: true });
  const claimed = await ctx.db
    .update(notifications)
    .set({ mailDueAt: addMinutes(now, retryAfterMinutes) })
    .where(sql`${notifications.id} = any(array${due})`)
    .returning({ id: notifications.id, userId: notifications.userId });

  const send = async ({ id, userId }: (typeof claimed)[number]): Promise<void> => {
    await clearAnswered(ctx, userId);
    const mail = await mailOf(ctx, mailer, id);
    try {
      if (mail) await mailer.send(mail);
    } catch (error) {
      // The mail server's own words can hold the address, so only their codes are logged.
      const { code, responseCode } = error as { code?: string; responseCode?: number };
      return ctx.log.warn({ code, responseCode }, "an alert could not be sent by e-mail");
    }
    await ctx.db.update(notifications).set({ mailDueAt: null }).where(eq(notifications.id, id));
  };
  const inTurn = pLimit(connectionsAtOnce);
  await Promise.all(claimed.map((one) => inTurn(send, one)));
  return claimed.length;
}
