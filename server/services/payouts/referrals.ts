import { and, eq, isNull, sql } from "drizzle-orm";
import { cases } from "@/drizzle/cases";
import { transfers } from "@/drizzle/transfers";
import { onlyRow } from "@/server/db/database";
import { statement, type Given } from "@/server/db/statement";
import { openCase } from "@/server/services/cases/open-case";
import type { Transaction } from "@/server/services/context";
import type { LockedTransfer, PayoutLock } from "@/server/services/payouts/lock";
import { changePayouts, type PayoutChange } from "@/server/services/payouts/state";
import { sendTransferNotice } from "@/server/services/payouts/notices";
import { refreshScreens } from "@/server/services/signals";
import type { CaseKind } from "@/shared/rules/vocabulary";

/** One case for the whole transfer. It is filed under the transfer's first payout. */
export async function openTransferCase(
  tx: Transaction,
  { transfer, payouts }: LockedTransfer,
  matter: { kind: CaseKind; openedBy?: string; reason?: string },
): Promise<void> {
  const first = onlyRow(payouts);
  await openCase(tx, first, { ...matter, payoutId: first.payout.id, transferId: transfer.id });
}

/** The debts stand, and only a reviewer can move them on. */
export async function referToReviewers(
  tx: Transaction,
  refused: LockedTransfer,
  debts: PayoutLock[],
  change: PayoutChange = {},
): Promise<void> {
  await changePayouts(tx, debts, { ...change, move: "refer" });
  await openTransferCase(tx, refused, { kind: "payout_failed" });
  await sendTransferNotice(tx, refused, "both", "payout_failed");
}

const closeMoot = statement((db, given: Given<{ professionalId: string; now: string }>) => {
  const waits = sql`exists (select from transfer_lines join payouts on payouts.id = transfer_lines.payout_id
    where transfer_lines.transfer_id = ${transfers.id} and payouts.step = 'review')`;
  const isMoot = sql`case ${cases.kind} when 'payout_failed' then not ${waits}
    when 'payout_unconfirmed' then ${transfers.state} not in ('at_bank', 'in_file')
    when 'payout_mismatch' then false else ${transfers.state} <> 'paid' end`;
  const hers = and(eq(transfers.id, cases.transferId), eq(transfers.professionalId, given("professionalId")));
  return db
    .update(cases)
    .set({ closedAt: sql`${given("now")}` })
    .from(transfers)
    .where(and(isNull(cases.closedAt), hers, isMoot))
    .returning({ id: cases.id });
});

/** Closes the cases about this payee's transfers that events have answered. A mismatch always waits for a reviewer. */
export async function closeMootCases(tx: Transaction, { professionalId }: { professionalId: string }): Promise<void> {
  const closed = await closeMoot(tx.db, { professionalId, now: tx.now.toISOString() });
  if (closed.length > 0) refreshScreens(tx, { reviewers: true }, ["cases"]);
}
