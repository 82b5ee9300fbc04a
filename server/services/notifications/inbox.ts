import { and, count, eq, getTableColumns, isNull, not, sql, type SQL } from "drizzle-orm";
import type { z } from "zod";
import { users } from "@/drizzle/accounts";
import { notifications } from "@/drizzle/notifications";
import { onlyRow } from "@/server/db/database";
import { statement, type Given } from "@/server/db/statement";
import type { Actor } from "@/server/services/actor";
import { transact, type Context } from "@/server/services/context";
import { clearAnswered } from "@/server/services/notifications/questions";
import { namesForRecipient, namesIn, word } from "@/server/services/notifications/wording";
import { cutPage, keyset } from "@/server/services/paging";
import { refreshScreens } from "@/server/services/signals";
import type { Page } from "@/shared/contracts/fields";
import type { LiveMessage } from "@/shared/contracts/live";
import type * as contracts from "@/shared/contracts/notifications";
import type { Read } from "@/shared/contracts/route";
import type { Language } from "@/shared/locales/translator";
import { cardsFor } from "@/shared/rules/inbox";

const countedAtMost = 100;
const groupedAtMost = 500;
const isMuted = sql<boolean>`${notifications.kind} = any(${users.mutedKinds})`;

export async function listNotifications(
  ctx: Context,
  actor: Actor,
  page: Read<typeof contracts.listNotifications, "query">,
  language: Language,
): Promise<Page<z.input<typeof contracts.notification>>> {
  const { after, order, limit } = keyset(page, "desc", notifications.sentAt, notifications.id);
  if (!after) await clearAnswered(ctx, actor.userId);
  const asked = page.needsAnswer ? sql`${notifications.needsAnswer}` : not(notifications.needsAnswer);
  const rows = await ctx.db
    .select({ ...getTableColumns(notifications), muted: isMuted })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
    .where(and(eq(notifications.userId, actor.userId), page.needsAnswer === undefined ? undefined : asked, after))
    .orderBy(...order)
    .limit(limit);
  const names = await namesIn(ctx, actor, rows);
  const worded = rows.map((row) => ({
    ...row,
    ...word(row, names, language),
    payload: { ...row.payload, [`${row.recordType}Id`]: row.recordId },
  }));
  return cutPage(worded, page.limit, (row) => row.sentAt);
}

const unreadOfEachNotice = statement((db, given: Given<Pick<Actor, "userId">>) => {
  const unread = db
    .select({ notice: notifications.notice })
    .from(notifications)
    .where(and(eq(notifications.userId, given("userId")), isNull(notifications.readAt)))
    .limit(groupedAtMost)
    .as("unread");
  return db.select({ alike: count() }).from(unread).groupBy(unread.notice);
});

export async function countUnread(ctx: Context, { userId }: Actor, folded: boolean): Promise<{ count: number }> {
  await clearAnswered(ctx, userId);
  const notices = await unreadOfEachNotice(ctx.db, { userId });
  const unread = notices.reduce((sum, { alike }) => sum + (folded ? cardsFor(alike) : alike), 0);
  return { count: Math.min(unread, countedAtMost) };
}

export function markRead(
  ctx: Context,
  { userId }: Actor,
  { batchId, batchIds }: Read<typeof contracts.markRead, "body">,
): Promise<void> {
  const named = batchId ? [batchId, ...(batchIds ?? [])] : batchIds;
  const chosen = named && sql`${notifications.batchId} = any(${sql.param(named)}::uuid[])`;
  return transact(ctx, async (tx) => {
    await tx.db
      .update(notifications)
      .set({ readAt: tx.now })
      .where(and(eq(notifications.userId, userId), isNull(notifications.readAt), chosen));
    refreshScreens(tx, { userIds: [userId] }, ["notifications"]);
  });
}

export interface Batch {
  message: LiveMessage;
  /** Who was sent it, apart by whether they have muted its kind. */
  userIds: Record<"alerted" | "muted", string[]>;
}

const firstOfBatch = statement((db, given: Given<{ batchId: string }>) =>
  db
    .select()
    .from(notifications)
    .where(eq(notifications.batchId, given("batchId")))
    .limit(1),
);

/** As JSON, which is read far quicker than ten thousand rows. */
const idsWhere = (which: SQL): SQL<string[]> => sql`coalesce(json_agg(${users.id}) filter (where ${which}), '[]')`;

const recipientsOfBatch = statement((db, given: Given<{ batchId: string }>) =>
  db
    .select({ alerted: idsWhere(not(isMuted)), muted: idsWhere(isMuted) })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
    .where(eq(notifications.batchId, given("batchId"))),
);

/**
 * One sending and all who were sent it, however many they are. A notice that names a person goes to one
 * organisation's managers, so what one of them may see, all may.
 */
export async function readBatch(ctx: Context, batchId: string): Promise<Batch | undefined> {
  const [row] = await firstOfBatch(ctx.db, { batchId });
  if (!row) return undefined;
  const userIds = onlyRow(await recipientsOfBatch(ctx.db, { batchId }));
  const { kind, recordType, recordId } = row;
  const names = await namesForRecipient(ctx, row);
  const wording = { "pt-BR": word(row, names, "pt-BR"), en: word(row, names, "en") };
  return { message: { batchId, kind, recordType, recordId, wording }, userIds };
}
