import { eq, inArray } from "drizzle-orm";
import { allocations } from "@/drizzle/allocations";
import { attendanceEvents } from "@/drizzle/attendance";
import { eraseFromAllocations } from "@/server/services/allocations/changes";
import type { Transaction } from "@/server/services/context";

/** For account deletion: where the professional stood. Times and distances stay, as pay rests on them. */
export async function eraseAttendanceOf(tx: Transaction, userId: string): Promise<void> {
  const theirs = eq(allocations.professionalId, userId);
  const theirIds = tx.db.select({ id: allocations.id }).from(allocations).where(theirs);
  await eraseFromAllocations(tx, ["checkInPoint", "checkOutPoint"], theirs);
  await tx.db.update(attendanceEvents).set({ point: null }).where(inArray(attendanceEvents.allocationId, theirIds));
}
