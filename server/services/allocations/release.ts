import { eq } from "drizzle-orm";
import { applications } from "@/drizzle/applications";
import type { Actor } from "@/server/services/actor";
import {
  changeAllocation,
  lockAllocation,
  sendAllocationNotice,
  type Locked,
} from "@/server/services/allocations/changes";
import { readAllocation, type AllocationView } from "@/server/services/allocations/queries";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { conflict } from "@/server/services/refused";
import { refreshShiftScreens } from "@/server/services/shifts/changes";
import { canRelease } from "@/shared/rules/vacancy";

const sideToTell = {
  released: "professional",
  shift_cancelled: "professional",
  account_deleted: "organisation",
} as const;

interface Cancellation {
  actorId: string;
  cause: keyof typeof sideToTell;
  reason?: string;
}

/** Frees the slot and the professional's hours, and tells the other side. The professional may apply again. */
export async function cancelAllocation(
  tx: Transaction,
  locked: Locked,
  { actorId, cause, reason }: Cancellation,
): Promise<void> {
  const action = `allocation_${cause}` as const;
  const changes = { status: "cancelled", cancelledAt: tx.now, cancelledBy: actorId, cancelReason: reason } as const;
  await changeAllocation(tx, locked, changes, { actorId, action, note: reason });
  const { applicationId, shiftId } = locked.allocation;
  await tx.db.update(applications).set({ status: "withdrawn" }).where(eq(applications.id, applicationId));
  const payload = { shiftId };
  await sendAllocationNotice(tx, locked, sideToTell[cause], { kind: "application_update", notice: action, payload });
  await refreshShiftScreens(tx, locked.shift);
}

export function releaseAllocation(
  ctx: Context,
  actor: Actor,
  allocationId: string,
  reason: string,
): Promise<AllocationView> {
  return transact(ctx, async (tx) => {
    const locked = await lockAllocation(tx, allocationId, actor);
    if (!canRelease(locked.allocation)) throw conflict("not_releasable");
    await cancelAllocation(tx, locked, { actorId: actor.userId, cause: "released", reason });
    return readAllocation(tx, actor, allocationId);
  });
}
