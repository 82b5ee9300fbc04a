import { and, eq, ne } from "drizzle-orm";
import { payouts } from "@/drizzle/payouts";
import { given, prepared } from "@/server/db/database";
import { changeAllocation, type Locked } from "@/server/services/allocations/changes";
import type { Transaction } from "@/server/services/context";

const unpaidPayouts = prepared((db) =>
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
  const { id, status, awardedCents } = locked.allocation;
  if (status !== "approved" && status !== "paid") return;
  const owed = await unpaidPayouts(tx.db).execute({ id });
  const settled = owed.length === 0 && awardedCents > 0 ? "paid" : "approved";
  if (settled === status) return;
  const action = settled === "paid" ? "paid_in_full" : "owed_again";
  await changeAllocation(
    tx,
    locked,
    { status: settled },
    { actorId: null, action, facts: { amountCents: awardedCents } },
  );
}
