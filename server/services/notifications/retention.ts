import { subDays } from "date-fns/subDays";
import { lt, sql } from "drizzle-orm";
import { notifications, roundBatches } from "@/drizzle/notifications";
import type { Context } from "@/server/services/context";

const keptDays = 90;
/** Few enough for one statement to stay short when years of messages fall due at once. */
const removedAtOnce = 2000;

export async function forgetOldNotices(ctx: Context): Promise<number> {
  const before = subDays(ctx.clock.now(), keptDays);
  const oldest = ctx.db
    .select({ id: notifications.id })
    .from(notifications)
    .where(lt(notifications.sentAt, before))
    .orderBy(notifications.sentAt)
    .limit(removedAtOnce)
    .for("update", { skipLocked: true });
  const removed = await ctx.db
    .delete(notifications)
    .where(sql`${notifications.id} = any(array${oldest})`)
    .returning({ id: notifications.id });
  if (removed.length > 0) await ctx.db.delete(roundBatches).where(lt(roundBatches.sentAt, before));
  return removed.length;
}
