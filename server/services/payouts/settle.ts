import { onlyRow } from "@/server/db/database";
import { settlePaidStatuses } from "@/server/services/allocations/settle-paid";
import type { Transaction } from "@/server/services/context";
import type { LockedAttempt, LockedPayout } from "@/server/services/payouts/lock";
import { groupPayouts } from "@/server/services/payouts/queue";
import { closeMootCases } from "@/server/services/payouts/referrals";
import { changeAttempt, changePayouts, changeTransfer } from "@/server/services/payouts/state";
import { noteOnPayouts, sendTransferNotice } from "@/server/services/payouts/notices";
import { dateOfPayment } from "@/shared/rules/outcomes";
import { siteDate } from "@/shared/rules/schedule";

/** Call it whenever payouts become paid or stop being so. */
export function settleAllocations(tx: Transaction, locks: LockedPayout[]): Promise<void> {
  return settlePaidStatuses(tx, groupPayouts(locks, ({ allocationId }) => allocationId).map(onlyRow));
}

/** A transfer keeps the calendar of its first payout's site. */
export function dayOf({ payouts }: LockedAttempt, at: Date): string {
  return siteDate(at, onlyRow(payouts).site.timeZone);
}

/** Marks the transfer, and each of its payouts in full, as paid by this attempt, which need not be live. */
export async function settle(tx: Transaction, locked: LockedAttempt, actorId: string | null): Promise<void> {
  const { attempt, payouts } = locked;
  const { id: transferId, rail, pixKeyType, pixKey } = locked.transfer;
  const paid = {
    paidAt: tx.now,
    paidOn: dateOfPayment(attempt.paidOn ?? undefined, dayOf(locked, attempt.startedAt), dayOf(locked, tx.now)),
    providerRef: attempt.providerRef ?? attempt.bankReference,
    failureReason: null,
  };
  await changeAttempt(tx, attempt, { status: "paid" });
  await changeTransfer(tx, locked, { move: "pay", ...paid });
  await changePayouts(tx, payouts, {
    move: "settle",
    ...paid,
    transferId,
    rail,
    pixKeyType,
    pixKey,
    withholdings: null,
  });
  await noteOnPayouts(tx, payouts, { actorId, action: rail === "pix_code" ? "payout_recorded" : "payout_paid" });
  await closeMootCases(tx, locked.transfer);
  await sendTransferNotice(tx, locked, "professional", "payout_paid");
  await settleAllocations(tx, payouts);
}
