import { and, count, eq, getTableColumns, isNull, not, sql, type SQL } from "drizzle-orm";
import type { z } from "zod";
import { users } from "@/drizzle/accounts";
import { notifications } from "@/drizzle/notifications";
import { given, onlyRow, prepared } from "@/server/db/database";
import type { Actor } from "@/server/services/actor";
import { transact, type Context } from "@/server/services/context";
import { cutPage, keyset } from "@/server/services/paging";
import { refreshScreens } from "@/server/services/signals";
import { textsIn } from "@/server/translator";
import type { Page, PageQuery } from "@/shared/contracts/fields";
import type { LiveMessage, Wording } from "@/shared/contracts/live";
import type { notification } from "@/shared/contracts/notifications";
import type { Language } from "@/shared/locales/translator";

type Row = typeof notifications.$inferSelect;

const countedAtMost = 100;
const isMuted = sql<boolean>`${notifications.kind} = any(${users.mutedKinds})`;

/** A notice that this version does not know, written by a newer or older one, reads as its kind. */
function word({ kind, notice, payload }: Row, language: Language): Wording {
  const t = textsIn(language);
  const unknownTitle = t(`notifications.kinds.${kind}`, { defaultValue: t("common.appName") });
  return {
    title: t(`notices.${notice}.title`, { replace: payload, defaultValue: unknownTitle }),
    body: t(`notices.${notice}.body`, { replace: payload, defaultValue: t("notifications.unknownNotice") }),
  };
}

export async function listNotifications(
  ctx: Context,
  actor: Actor,
  page: PageQuery,
  language: Language,
): Promise<Page<z.input<typeof notification>>> {
  const { after, order, limit } = keyset(page, "desc", notifications.sentAt, notifications.id);
  const rows = await ctx.db
    .select({ ...getTableColumns(notifications), muted: isMuted })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
    .where(and(eq(notifications.userId, actor.userId), after))
    .orderBy(...order)
    .limit(limit);
  const worded = rows.map((row) => ({
    ...row,
    ...word(row, language),
    payload: { ...row.payload, [`${row.recordType}Id`]: row.recordId },
  }));
  return cutPage(worded, page.limit, (row) => row.sentAt);
}

export async function countUnread(ctx: Context, actor: Actor): Promise<{ count: number }> {
  const unread = ctx.db
    .select({ userId: notifications.userId })
    .from(notifications)
    .where(and(eq(notifications.userId, actor.userId), isNull(notifications.readAt)))
    .limit(countedAtMost)
    .as("unread");
  return onlyRow(await ctx.db.select({ count: count() }).from(unread));
}

export function markRead(ctx: Context, { userId }: Actor, batchId?: string): Promise<void> {
  return transact(ctx, async (tx) => {
    const chosen = batchId ? eq(notifications.batchId, batchId) : undefined;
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

const inBatch = eq(notifications.batchId, given("batchId"));
const firstOfBatch = prepared((db) => db.select().from(notifications).where(inBatch).limit(1));

/** As JSON, which is read far quicker than ten thousand rows. */
const idsWhere = (which: SQL): SQL<string[]> => sql`coalesce(json_agg(${users.id}) filter (where ${which}), '[]')`;

const recipientsOfBatch = prepared((db) =>
  db
    .select({ alerted: idsWhere(not(isMuted)), muted: idsWhere(isMuted) })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
    .where(inBatch),
);

/** One sending and all who were sent it, in two queries however many they are. */
export async function readBatch(ctx: Context, batchId: string): Promise<Batch | undefined> {
  const [row] = await firstOfBatch(ctx.db).execute({ batchId });
  if (!row) return undefined;
  const userIds = onlyRow(await recipientsOfBatch(ctx.db).execute({ batchId }));
  const { kind, recordType, recordId } = row;
  const wording = { "pt-BR": word(row, "pt-BR"), en: word(row, "en") };
  return { message: { batchId, kind, recordType, recordId, wording }, userIds };
}
