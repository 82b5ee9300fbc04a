import { addSeconds } from "date-fns/addSeconds";
import { sql } from "drizzle-orm";
import { v7 } from "uuid";
import { users } from "@/drizzle/accounts";
import { mailRequests, notifications } from "@/drizzle/notifications";
import { orgMembers } from "@/drizzle/organisations";
import { statement, type Given } from "@/server/db/statement";
import type { Transaction } from "@/server/services/context";
import { asksForAnswer } from "@/server/services/notifications/questions";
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
  /** The professional whom the notice calls `{{person}}`. */
  personId?: string;
}

/** What cannot wait until the app is next opened, and so goes by e-mail to those who asked for that. */
const mailed = new Set<Message["notice"]>([
  "urgent_shift",
  "invited_to_apply",
  "shift_offered",
  "shifts_offered",
  "slot_reopened",
  "absence_reported",
  "application_confirmed",
  "allocation_released",
  "allocation_shift_cancelled",
]);

/** Whoever reads the message in the app within this time gets no e-mail. */
const mailAfterSeconds = 30;

interface Batch extends Omit<Message, "payload">, Audience {
  batchId: string;
  payload: string;
  sentAt: Date;
  needsAnswer: boolean;
  mailDueAt: Date | null;
}

/** One statement, whose size and answer do not grow with the audience. It fills the table's columns in their order. */
const insertBatch = statement((db, given: Given<Batch>) => {
  const members = sql`select id from ${users} where id = any(${given("userIds")}::uuid[]) and deleted_at is null
    union select user_id from ${orgMembers} where org_id = ${given("orgId")}::uuid
    union select id from ${users} where ${given("reviewers")}::boolean and role = 'reviewer' and deleted_at is null`;
  // Counts up from the batch's id, so that it is as time-ordered as that.
  const messageId = sql`(left(${given("batchId")}::text, 28) || lpad(to_hex(row_number() over ()), 8, '0'))::uuid`;
  // As a subquery it is parsed once, and not again for each member.
  const payload = sql`(select ${given("payload")}::text::jsonb)`;
  const mailDueAt = sql`(select ${given("mailDueAt")}::timestamptz from ${mailRequests} asked
    where ${given("mailDueAt")}::timestamptz is not null and asked.user_id = members.id)`;
  const inserting = db
    .insert(notifications)
    .select(
      sql`select ${messageId}, members.id, ${given("kind")}::text, ${given("notice")}::text, ${given("recordType")}::text,
        ${given("recordId")}::uuid, ${payload}, ${given("batchId")}::uuid,
        ${given("sentAt")}::timestamptz, null, ${given("personId")}::uuid, ${given("needsAnswer")}::boolean, null,
        ${mailDueAt} from (${members} order by 1) as members`,
    )
    .returning({ id: notifications.id });
  const sent = db.$with("sent").as(inserting);
  return db.with(sent).select({ id: sent.id }).from(sent).limit(1);
});

/** `sendNotice`, answering the id that the messages share, unless there was nobody to send them to. */
export async function sendBatch(tx: Transaction, audience: Audience, message: Message): Promise<string | undefined> {
  const { userIds = [], orgId, reviewers = false } = audience;
  if (userIds.length === 0 && !orgId && !reviewers) return undefined;
  const batchId = v7();
  const sent = await insertBatch(tx.db, {
    ...message,
    userIds,
    orgId,
    reviewers,
    batchId,
    personId: message.personId,
    payload: JSON.stringify(message.payload ?? {}),
    sentAt: tx.now,
    needsAnswer: asksForAnswer(message.notice),
    mailDueAt: tx.gateways.mailer && mailed.has(message.notice) ? addSeconds(tx.now, mailAfterSeconds) : null,
  });
  if (sent.length === 0) return undefined;
  signal(tx, { type: "notified", batchId });
  return batchId;
}

/** Puts a message in each member's inbox. It reaches their devices when the transaction commits. */
export async function sendNotice(tx: Transaction, audience: Audience, message: Message): Promise<void> {
  await sendBatch(tx, audience, message);
}
