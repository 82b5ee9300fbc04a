import { sql } from "drizzle-orm";
import { index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { users } from "@/drizzle/accounts";
import { instant, primaryId } from "@/drizzle/columns";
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
  ],
);
