import { sql } from "drizzle-orm";
import { boolean, date, index, integer, jsonb, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { users } from "@/drizzle/accounts";
import { instant, primaryId } from "@/drizzle/columns";
import { shifts } from "@/drizzle/shifts";
import type { Language } from "@/shared/locales/translator";
import type { NotificationKind, RecordType } from "@/shared/rules/vocabulary";

export const notifications = pgTable(
  "notifications",
  {
    id: primaryId(),
    /** No foreign key: its check would run once for each of thousands of alerts, and users' rows are never removed. */
    userId: uuid().notNull(),
    kind: text().$type<NotificationKind>().notNull(),
    /** Names the message in the locales. It is worded when read, in the reader's language. */
    notice: text().notNull(),
    recordType: text().$type<RecordType>().notNull(),
    recordId: uuid().notNull(),
    /** The message's values. Never a person's name or words, which deletion must be able to remove. */
    payload: jsonb().$type<Record<string, unknown>>().notNull(),
    /** Shared by the rows of one sending, which the live connection announces once. */
    batchId: uuid().notNull(),
    sentAt: instant().notNull(),
    readAt: instant(),
    /** Whom the message is about. Their name is looked up when it is read, as its reader may see it then. */
    personId: uuid(),
    /** True from sending until the inbox finds that what the message asks has been dealt with. */
    needsAnswer: boolean().notNull().default(false),
    /** When the reader opened the shift that an alert is about. */
    openedAt: instant(),
    /** Set while the message waits to be sent by e-mail as well. */
    mailDueAt: instant(),
  },
  (t) => [
    index().on(t.userId, t.sentAt, t.id),
    index().on(t.batchId),
    index("notifications_outstanding")
      .on(t.userId)
      .where(sql`read_at is null or needs_answer`),
    index("notifications_mail_due")
      .on(t.mailDueAt)
      .where(sql`mail_due_at is not null`),
    index().on(t.sentAt),
  ],
);

/** Those who asked to be alerted by e-mail too, and the language that they asked in. */
export const mailRequests = pgTable("mail_requests", {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  language: text().$type<Language>().notNull(),
});

/** The sendings of a shift's current round. Whoever got one of them is not alerted again in that round. */
export const roundBatches = pgTable(
  "round_batches",
  {
    shiftId: uuid()
      .notNull()
      .references(() => shifts.id),
    batchId: uuid().notNull(),
    sentAt: instant().notNull(),
  },
  (t) => [primaryKey({ columns: [t.shiftId, t.batchId] }), index().on(t.sentAt)],
);

/** Urgent alerts sent to a person on one calendar day at their home. Racing publishes queue on this row. */
export const urgentAlertDays = pgTable(
  "urgent_alert_days",
  {
    /** No foreign key, as in `notifications`. */
    userId: uuid().notNull(),
    day: date().notNull(),
    sent: integer().notNull(),
  },
  (t) => [primaryKey({ columns: [t.day, t.userId] })],
);

export const shiftInvitations = pgTable(
  "shift_invitations",
  {
    professionalId: uuid()
      .notNull()
      .references(() => users.id),
    shiftId: uuid()
      .notNull()
      .references(() => shifts.id),
    sentAt: instant().notNull(),
    /** The manager who agreed in advance, so that applying confirms at once. */
    preConfirmedBy: uuid().references(() => users.id),
    openedAt: instant(),
    declinedAt: instant(),
  },
  (t) => [primaryKey({ columns: [t.professionalId, t.shiftId] }), index().on(t.shiftId)],
);
