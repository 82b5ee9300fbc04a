import { and, eq, isNull } from "drizzle-orm";
import { allocations } from "@/drizzle/allocations";
import type { ShiftRow } from "@/drizzle/shifts";
import { given, prepared } from "@/server/db/database";
import type { Actor } from "@/server/services/actor";
import { lockAllocation } from "@/server/services/allocations/changes";
import { cancelAllocation } from "@/server/services/allocations/release";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { recordHistory } from "@/server/services/history/record";
import { conflict } from "@/server/services/refused";
import { refreshShiftScreens, applicantIds, lockOwnShift, sendShiftNotice } from "@/server/services/shifts/changes";
import { readShift } from "@/server/services/shifts/queries";
import { updateShiftRow } from "@/server/services/shifts/status";
import type { ShiftView } from "@/shared/contracts/shifts";
import { canRelease } from "@/shared/rules/vacancy";

const holdersOf = prepared((db) =>
  db
    .select({ id: allocations.id, status: allocations.status })
    .from(allocations)
    .where(and(eq(allocations.shiftId, given("shiftId")), isNull(allocations.cancelledAt))),
);

/**
 * Cancels a locked shift with its allocations, and tells everyone confirmed or applying. Once someone has worked on
 * it, it changes nothing and answers false.
 */
export async function cancelLockedShift(tx: Transaction, shift: ShiftRow, actorId: string): Promise<boolean> {
  const holders = await holdersOf(tx.db).execute({ shiftId: shift.id });
  if (!holders.every(canRelease)) return false;

  await updateShiftRow(tx.db, shift.id, { status: "cancelled", alertsDueAt: null });
  await recordHistory(tx, "shift", shift.id, { actorId, action: "cancelled" });
  await sendShiftNotice(tx, shift, { userIds: await applicantIds(tx, shift.id, ["applied"]) }, "shift_cancelled");
  for (const { id } of holders) {
    await cancelAllocation(tx, await lockAllocation(tx, id), { actorId, cause: "shift_cancelled" });
  }
  await refreshShiftScreens(tx, shift);
  return true;
}

export function cancelShift(ctx: Context, actor: Actor, shiftId: string): Promise<ShiftView> {
  return transact(ctx, async (tx) => {
    const shift = await lockOwnShift(tx, actor, shiftId);
    if (shift.status === "completed") throw conflict("shift_ended");
    if (shift.status !== "cancelled" && !(await cancelLockedShift(tx, shift, actor.userId))) {
      throw conflict("shift_started");
    }
    return readShift(tx, actor, shiftId);
  });
}
