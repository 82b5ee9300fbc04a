import { and, eq, ne } from "drizzle-orm";
import { payouts } from "@/drizzle/payouts";
import { changeAllocation, type Locked } from "@/server/services/allocations/changes";
import type { Transaction } from "@/server/services/context";

/**
 * An allocation whose amount is final is `paid` while all its payouts are, and `approved` while one is owed. With
 * nothing to pay it stays `approved`. Call it whenever a payout becomes paid or stops being so.
 */
export async function settlePaidStatus(tx: Transaction, locked: Locked): Promise<void> {
  const { id, status, awardedCents } = locked.allocation;
  if (status !== "approved" && status !== "paid") return;
  const owed = await tx.db.$count(payouts, and(eq(payouts.allocationId, id), ne(payouts.status, "paid")));
  const settled = owed === 0 && awardedCents > 0 ? "paid" : "approved";
  if (settled === status) return;
  const action = settled === "paid" ? "paid_in_full" : "owed_again";
  await changeAllocation(
    tx,
    locked,
    { status: settled },
    { actorId: null, action, facts: { amountCents: awardedCents } },
  );
}
