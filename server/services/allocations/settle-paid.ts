import { and, ne } from "drizzle-orm";
import { payouts } from "@/drizzle/payouts";
import { amongGivenIds, idsOf } from "@/server/db/by-ids";
import { statement, type Given } from "@/server/db/statement";
import { changeAllocations, type AllocationChange, type Locked } from "@/server/services/allocations/changes";
import type { Transaction } from "@/server/services/context";

const stillOwed = statement((db, given: Given<{ ids: string[] }>) =>
  db
    .select({ id: payouts.allocationId })
    .from(payouts)
    .where(and(amongGivenIds(payouts.allocationId, given), ne(payouts.status, "paid"))),
);

/**
 * An allocation whose amount is final is `paid` while all its payouts are, and `approved` while one is owed. With
 * nothing to pay it stays `approved`. Call it whenever a payout becomes paid or stops being so.
 */
export async function settlePaidStatuses(tx: Transaction, all: Locked[]): Promise<void> {
  const final = all.filter(({ allocation }) => allocation.status === "approved" || allocation.status === "paid");
  if (final.length === 0) return;
  const owedIds = new Set(idsOf(await stillOwed(tx.db, { ids: final.map(({ allocation }) => allocation.id) })));
  const changes = final.flatMap((locked): AllocationChange[] => {
    const { id, status, awardedCents, overpaidCents, returnedCents } = locked.allocation;
    const isPaid = awardedCents + overpaidCents + returnedCents > 0 && !owedIds.has(id);
    if (isPaid === (status === "paid")) return [];
    const [move, action] = isPaid ? (["settle", "paid_in_full"] as const) : (["owe_again", "owed_again"] as const);
    return [{ locked, changes: { move }, act: { actorId: null, action, facts: { amountCents: awardedCents } } }];
  });
  await changeAllocations(tx, changes);
}

export function settlePaidStatus(tx: Transaction, locked: Locked): Promise<void> {
  return settlePaidStatuses(tx, [locked]);
}
