import { and, eq, inArray, isNull, sql } from "drizzle-orm";
import { union } from "drizzle-orm/pg-core";
import { v7 } from "uuid";
import { users } from "@/drizzle/accounts";
import { notifications } from "@/drizzle/notifications";
import { orgMembers } from "@/drizzle/organisations";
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

async function membersOf(tx: Transaction, { userIds = [], orgId, reviewers }: Audience): Promise<string[]> {
  const present = isNull(users.deletedAt);
  const named = tx.db
    .select({ id: users.id })
    .from(users)
    .where(and(inArray(users.id, userIds), present));
  const managers = tx.db
    .select({ id: orgMembers.userId })
    .from(orgMembers)
    .where(inArray(orgMembers.orgId, orgId ? [orgId] : []));
  const staff = tx.db
    .select({ id: users.id })
    .from(users)
    .where(reviewers ? and(eq(users.role, "reviewer"), present) : inArray(users.id, []));
  return (await union(named, managers, staff)).map((member) => member.id);
}

/** `notify` for any number of people known to exist: one statement, whose size does not grow with them. */
export async function notifyEach(tx: Transaction, userIds: string[], message: Message): Promise<void> {
  if (userIds.length === 0) return;
  const { kind, notice, recordType, recordId, payload = {} } = message;
  const batchId = v7();
  const ids = userIds.map(() => v7());
  await tx.db.execute(sql`
    insert into ${notifications} (id, user_id, kind, notice, record_type, record_id, payload, batch_id, sent_at)
    select id, user_id, ${kind}, ${notice}, ${recordType}, ${recordId}::uuid, ${JSON.stringify(payload)}::text::jsonb,
      ${batchId}::uuid, ${tx.now.toISOString()}::timestamptz
    from unnest(${sql.param(ids)}::uuid[], ${sql.param(userIds)}::uuid[]) as recipients (id, user_id)`);
  await signal(tx, { type: "notified", batchId });
}

/** Puts a message in each member's inbox. It reaches their devices when the transaction commits. */
export async function notify(tx: Transaction, audience: Audience, message: Message): Promise<void> {
  await notifyEach(tx, await membersOf(tx, audience), message);
}
