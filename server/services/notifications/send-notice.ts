import { sql } from "drizzle-orm";
import { v7 } from "uuid";
import { users } from "@/drizzle/accounts";
import { notifications } from "@/drizzle/notifications";
import { orgMembers } from "@/drizzle/organisations";
import { given, prepared } from "@/server/db/database";
import type { Transaction } from "@/server/services/context";
import { signal, type Audience } from "@/server/services/signals";
import type english from "@/shared/locales/en";
import type { NotificationKind, RecordType } from "@/shared/rules/vocabulary";

export interface Message {
  kind: NotificationKind;
  notice: keyof typeof english.notices;
  /** What a tap opens. */
  recordType: RecordType;
  recordId: string;
  /** The notice's values. Never a person's name or words, which deletion must be able to remove. */
  payload?: Record<string, unknown>;
}

const members = sql`select id from ${users} where id = any(${given("userIds")}::uuid[]) and deleted_at is null
  union select user_id from ${orgMembers} where org_id = ${given("orgId")}::uuid
  union select id from ${users} where ${given("reviewers")}::boolean and role = 'reviewer' and deleted_at is null`;

/** Counts up from the batch's id, so that it is as time-ordered as that. */
const messageId = sql`(left(${given("batchId")}::text, 28) || lpad(to_hex(row_number() over ()), 8, '0'))::uuid`;

/** One statement, whose size and answer do not grow with the audience. It fills the table's columns in their order. */
const insertBatch = prepared((db) => {
  const inserting = db
    .insert(notifications)
    .select(
      sql`select ${messageId}, members.id, ${given("kind")}::text, ${given("notice")}::text, ${given("recordType")}::text,
        ${given("recordId")}::uuid, ${given("payload")}::text::jsonb, ${given("batchId")}::uuid,
        ${given("sentAt")}::timestamptz, null from (${members} order by 1) as members`,
    )
    .returning({ id: notifications.id });
  const sent = db.$with("sent").as(inserting);
  return db.with(sent).select({ id: sent.id }).from(sent).limit(1);
});

/** Puts a message in each member's inbox. It reaches their devices when the transaction commits. */
export async function sendNotice(tx: Transaction, audience: Audience, message: Message): Promise<void> {
  const { userIds = [], orgId, reviewers = false } = audience;
  const batch = { batchId: v7(), sentAt: tx.now, payload: JSON.stringify(message.payload ?? {}) };
  const sent = await insertBatch(tx.db).execute({ ...message, ...batch, userIds, orgId, reviewers });
  if (sent.length > 0) signal(tx, { type: "notified", batchId: batch.batchId });
}
