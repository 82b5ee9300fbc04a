import { sql } from "drizzle-orm";
import { date, index, integer, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { users } from "@/drizzle/accounts";
import { instant, primaryId } from "@/drizzle/columns";
import { shifts } from "@/drizzle/shifts";
import type { NotificationKind, RecordType } from "@/shared/rules/vocabulary";

export const notifications = pgTable(
  "notifications",
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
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
  },
  (t) => [
    index().on(t.userId, t.sentAt, t.id),
    index().on(t.batchId),
    index("notifications_unread")
      .on(t.userId)
      .where(sql`read_at is null`),
    uniqueIndex("notifications_one_urgent_alert")
      .on(t.recordId, t.userId)
      .where(sql`kind = 'urgent_shift'`),
  ],
);

/** Urgent alerts sent to a person on one calendar day at their home. Racing publishes queue on this row. */
export const urgentAlertDays = pgTable(
  "urgent_alert_days",
  {
    /** No foreign key: its check would run once for each of thousands of alerts, and users' rows are never removed. */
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
  },
  (t) => [primaryKey({ columns: [t.professionalId, t.shiftId] })],
);
