import { and, eq, ne } from "drizzle-orm";
import { payouts } from "@/drizzle/payouts";
import { statement, type Given } from "@/server/db/statement";
import { changeAllocation, type Locked } from "@/server/services/allocations/changes";
import type { Transaction } from "@/server/services/context";

const unpaidPayouts = statement((db, given: Given<{ id: string }>) =>
  db
    .select({ id: payouts.id })
    .from(payouts)
    .where(and(eq(payouts.allocationId, given("id")), ne(payouts.status, "paid"))),
);

/**
 * An allocation whose amount is final is `paid` while all its payouts are, and `approved` while one is owed. With
 * nothing to pay it stays `approved`. Call it whenever a payout becomes paid or stops being so.
 */
export async function settlePaidStatus(tx: Transaction, locked: Locked): Promise<void> {
  const { id, status, awardedCents, overpaidCents, returnedCents } = locked.allocation;
  if (status !== "approved" && status !== "paid") return;
  const isPaid = awardedCents + overpaidCents + returnedCents > 0 && (await unpaidPayouts(tx.db, { id })).length === 0;
  if (isPaid === (status === "paid")) return;
  const act = {
    actorId: null,
    action: isPaid ? "paid_in_full" : "owed_again",
    facts: { amountCents: awardedCents },
  } as const;
  await changeAllocation(tx, locked, { move: isPaid ? "settle" : "owe_again" }, act);
}
