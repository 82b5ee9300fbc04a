import { and, eq, isNull } from "drizzle-orm";
import { allocations } from "@/drizzle/allocations";
import { shifts, type ShiftRow } from "@/drizzle/shifts";
import type { Transaction } from "@/server/services/context";
import { found } from "@/server/services/refused";
import { shiftStatus } from "@/shared/rules/shift-status";

/** The shift's row is the lock for everything under it. Take it before any of its allocations or payouts. */
export async function lockShift(tx: Transaction, shiftId: string): Promise<ShiftRow> {
  const [shift] = await tx.db.select().from(shifts).where(eq(shifts.id, shiftId)).for("no key update");
  return found(shift);
}

/** Brings a locked shift's status in line with its allocations, and answers whether it changed. */
export async function settleShiftStatus(tx: Transaction, shiftId: string): Promise<boolean> {
  const shift = await lockShift(tx, shiftId);
  const holders = await tx.db
    .select({ status: allocations.status, checkInAt: allocations.checkInAt })
    .from(allocations)
    .where(and(eq(allocations.shiftId, shiftId), isNull(allocations.cancelledAt)));
  const status = shiftStatus(shift, holders, tx.now);
  if (status !== shift.status) await tx.db.update(shifts).set({ status }).where(eq(shifts.id, shiftId));
  return status !== shift.status;
}
