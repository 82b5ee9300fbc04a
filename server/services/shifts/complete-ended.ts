import { and, eq, inArray, lte, notExists, sql } from "drizzle-orm";
import { allocations } from "@/drizzle/allocations";
import { shifts } from "@/drizzle/shifts";
import type { Context } from "@/server/services/context";
import { refreshShiftScreens } from "@/server/services/shifts/changes";
import { lockShift, settleShiftStatus } from "@/server/services/shifts/status";
import { sendUnansweredNotices } from "@/server/services/shifts/unanswered-applicants";
import { sweepBatch, sweepEach } from "@/server/services/sweep-each";

/** Completes ended shifts that wait on nobody. One with an open allocation completes when that closes. */
export async function completeEndedShifts(ctx: Context): Promise<number> {
  const openAllocations = ctx.db
    .select({ id: allocations.id })
    .from(allocations)
    .where(and(eq(allocations.shiftId, shifts.id), inArray(allocations.status, ["confirmed", "checked_in"])));
  // Literal values, not parameters: PostgreSQL uses a partial index only when the query repeats its condition.
  const unfinished = sql`${shifts.status} in ('open', 'filled', 'in_progress')`;
  const due = await ctx.db
    .select({ id: shifts.id })
    .from(shifts)
    .where(and(unfinished, lte(shifts.endsAt, ctx.clock.now()), notExists(openAllocations)))
    .orderBy(shifts.endsAt)
    .limit(sweepBatch);
  return sweepEach(ctx, due, async (tx, { id }) => {
    const shift = await lockShift(tx, id);
    if (!(await settleShiftStatus(tx, id))) return false;
    await sendUnansweredNotices(tx, shift);
    await refreshShiftScreens(tx, shift);
    return true;
  });
}
