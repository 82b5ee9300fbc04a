import { and, eq, inArray, lte, notExists, sql } from "drizzle-orm";
import { allocations } from "@/drizzle/allocations";
import { shifts } from "@/drizzle/shifts";
import type { Context } from "@/server/services/context";
import { refreshShiftScreens } from "@/server/services/shifts/changes";
import { lockShift, settleShiftStatus } from "@/server/services/shifts/status";
import { sweepBatch, sweepEach } from "@/server/services/sweep-each";

/** Completes ended shifts that wait on nobody. One with an open allocation completes when that closes. */
export async function completeEndedShifts(ctx: Context): Promise<number> {
  const openAllocations = ctx.db
    .select({ id: allocations.id })
    .from(allocations)
    .where(and(eq(allocations.shiftId, shifts.id), inArray(allocations.status, ["confirmed", "checked_in"])));
  // Written out, as the partial index needs it.
  const unfinished = sql`${shifts.status} in ('open', 'filled', 'in_progress')`;
  const due = await ctx.db
    .select({ id: shifts.id })
    .from(shifts)
    .where(and(unfinished, lte(shifts.endsAt, ctx.clock.now()), notExists(openAllocations)))
    .orderBy(shifts.endsAt)
    .limit(sweepBatch);
  return sweepEach(ctx, due, async (tx, { id }) => {
    const shift = await lockShift(tx, id);
    const changed = await settleShiftStatus(tx, id);
    if (changed) await refreshShiftScreens(tx, shift);
    return changed;
  });
}
