import { and, eq } from "drizzle-orm";
import { applications } from "@/drizzle/applications";
import { shiftInvitations } from "@/drizzle/notifications";
import type { ShiftRow } from "@/drizzle/shifts";
import { startNewRound } from "@/server/services/alerts/reopen";
import { changeAllocation, sendAllocationNotice, type Locked } from "@/server/services/allocations/changes";
import type { Transaction } from "@/server/services/context";
import { refreshShiftScreens } from "@/server/services/shifts/changes";

const sideToTell = {
  released: "professional",
  shift_cancelled: "professional",
  account_deleted: "organisation",
} as const;

interface Cancellation {
  actorId: string;
  cause: keyof typeof sideToTell;
  reason?: string;
  /** Offers the freed slot to some people before anyone else hears of it. */
  offerFirst?: (shift: ShiftRow) => Promise<unknown>;
}

/**
 * Frees the slot and the professional's hours, and tells the other side and those who could take it. The professional
 * may apply again, but no longer with the invitation that she was confirmed by.
 */
export async function cancelAllocation(
  tx: Transaction,
  locked: Locked,
  { actorId, cause, reason, offerFirst }: Cancellation,
): Promise<void> {
  const action = `allocation_${cause}` as const;
  const changes = { move: "release", cancelledAt: tx.now, cancelledBy: actorId, cancelReason: reason } as const;
  await changeAllocation(tx, locked, changes, { actorId, action, note: reason });
  const { applicationId, shiftId, professionalId } = locked.allocation;
  await tx.db.update(applications).set({ status: "withdrawn" }).where(eq(applications.id, applicationId));
  await tx.db
    .delete(shiftInvitations)
    .where(and(eq(shiftInvitations.professionalId, professionalId), eq(shiftInvitations.shiftId, shiftId)));
  const payload = { shiftId };
  await sendAllocationNotice(tx, locked, sideToTell[cause], { kind: "application_update", notice: action, payload });
  if (cause !== "shift_cancelled") await startNewRound(tx, shiftId, offerFirst);
  await refreshShiftScreens(tx, locked.shift);
}
