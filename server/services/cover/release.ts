import type { ShiftRow } from "@/drizzle/shifts";
import type { Actor } from "@/server/services/actor";
import { onAllocation } from "@/server/services/allocations/facts";
import type { AllocationView } from "@/server/services/allocations/queries";
import { cancelAllocation } from "@/server/services/allocations/release";
import { placeExtra } from "@/server/services/awards/extras";
import type { Context } from "@/server/services/context";
import { inviteToShifts } from "@/server/services/invitations/offer";
import { conflict } from "@/server/services/refused";
import type { releaseAllocation as releaseContract } from "@/shared/contracts/cover";
import type { Read } from "@/shared/contracts/route";
import { canRelease } from "@/shared/rules/vacancy";

export function releaseAllocation(
  ctx: Context,
  actor: Actor,
  allocationId: string,
  { reason, offerToTeam, answersAbsence, cancellationCents }: Read<typeof releaseContract, "body">,
): Promise<AllocationView> {
  return onAllocation(ctx, actor, allocationId, async (tx, locked) => {
    if (!canRelease(locked.allocation)) throw conflict("not_releasable");
    if (answersAbsence && !locked.allocation.absenceAt) throw conflict("absence_taken_back");
    const offer = (shift: ShiftRow): Promise<unknown> =>
      inviteToShifts(tx, actor, [{ shift, to: "team" }], { preConfirmed: true, renew: true });
    const offerFirst = offerToTeam ? offer : undefined;
    await cancelAllocation(tx, locked, { actorId: actor.userId, cause: "released", reason, offerFirst });
    if (cancellationCents)
      await placeExtra(tx, actor, locked, { kind: "cancellation", amountCents: cancellationCents, reason });
  });
}
