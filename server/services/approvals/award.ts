import { changeAllocation, type AllocationAct, type Locked } from "@/server/services/allocations/changes";
import { settlePaidStatus } from "@/server/services/allocations/settle-paid";
import type { Transaction } from "@/server/services/context";
import { createPayout } from "@/server/services/payouts/create-payout";
import { amountCents } from "@/shared/rules/pay";
import { scheduledMinutes } from "@/shared/rules/schedule";

/**
 * Raises what the allocation has been awarded to these minutes, and creates a payout for the difference, so that its
 * payouts always add up to the award. An award that is not `final` leaves the rest in dispute.
 */
export async function award(
  tx: Transaction,
  locked: Locked,
  { minutes, final }: { minutes: number; final: boolean },
  act: AllocationAct,
): Promise<void> {
  const awardedCents = amountCents(locked.allocation.payCents, minutes, scheduledMinutes(locked.allocation));
  const dueCents = awardedCents - locked.allocation.awardedCents;
  const standing = final
    ? ({ status: "approved", approvedAt: tx.now, amountCents: awardedCents } as const)
    : ({ status: "disputed" } as const);
  const changes = { ...standing, awardedMinutes: minutes, awardedCents, autoApproveAt: null };
  await changeAllocation(tx, locked, changes, { ...act, facts: { minutes, amountCents: awardedCents } });
  if (dueCents > 0) await createPayout(tx, locked, dueCents);
  else await settlePaidStatus(tx, locked);
}
