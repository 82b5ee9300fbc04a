import { onlyRow } from "@/server/db/database";
import { changeAllocation } from "@/server/services/allocations/changes";
import { settlePaidStatus } from "@/server/services/allocations/settle-paid";
import type { Transaction } from "@/server/services/context";
import type { LockedTransfer, PayoutLock } from "@/server/services/payouts/lock";
import { groupPayouts } from "@/server/services/payouts/queue";
import { changePayouts } from "@/server/services/payouts/state";
import { noteOnPayouts } from "@/server/services/payouts/notices";

/** Takes from these payouts, which are in no transfer, the newest first. Answers what it could not take. */
export async function takeFrom(tx: Transaction, locks: PayoutLock[], cents: number): Promise<number> {
  let restCents = cents;
  for (const lock of locks.toReversed()) {
    if (restCents === 0) break;
    const fromCents = lock.payout.amountCents;
    const amountCents = Math.max(0, fromCents - restCents);
    restCents -= fromCents - amountCents;
    await changePayouts(tx, [lock], amountCents > 0 ? { amountCents } : { amountCents, move: "cancel" });
    const action = amountCents > 0 ? "payout_reduced" : "payout_cancelled";
    await noteOnPayouts(tx, [lock], { actorId: null, action, facts: { fromCents } });
  }
  return restCents;
}

/** A correction counts what was already sent as overpaid. If that transfer then pays nothing, it comes off the debt. */
export async function takeOffOverpaid(tx: Transaction, { payouts }: LockedTransfer): Promise<void> {
  const freed = payouts.filter(
    ({ payout, allocation }) => allocation.overpaidCents > 0 && payout.status !== "paid" && !payout.transferId,
  );
  for (const group of groupPayouts(freed, ({ allocationId }) => allocationId)) {
    const locked = onlyRow(group);
    await changeAllocation(tx, locked, { overpaidCents: await takeFrom(tx, group, locked.allocation.overpaidCents) });
    await settlePaidStatus(tx, locked);
  }
}
