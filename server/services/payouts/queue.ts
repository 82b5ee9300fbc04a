import { max } from "date-fns/max";
import type { PayoutRow } from "@/drizzle/payouts";
import { onlyRow } from "@/server/db/database";
import type { Transaction } from "@/server/services/context";
import type { PayoutLock } from "@/server/services/payouts/lock";
import { currentPayee, type Payee } from "@/server/services/payouts/payee";
import { changePayouts, type PayoutChange } from "@/server/services/payouts/state";
import { sendDebtNotice } from "@/server/services/payouts/notices";
import { wakeSweeps } from "@/server/services/signals";

export function groupPayouts<Lock extends PayoutLock>(locks: Lock[], by: (payout: PayoutRow) => unknown): Lock[][] {
  const groups = new Map<unknown, Lock[]>();
  for (const lock of locks) {
    const group = groups.get(by(lock.payout));
    if (group) group.push(lock);
    else groups.set(by(lock.payout), [lock]);
  }
  return [...groups.values()];
}

/** Where a payout goes that is in no transfer: to a reviewer if one must look first, else to its organisation's rail. */
export function placeInQueue(tx: Transaction, payout: PayoutRow, payee: Payee, sendAt = tx.now): PayoutChange {
  if (payee.doubtedPayoutIds.includes(payout.id)) return { move: "refer", failureReason: "amount_mismatch" };
  if (payee.heldAllocationIds.includes(payout.allocationId)) return { move: "hold" };
  if (!payee.automatic) return { move: "list" };
  return { move: "queue", dueAt: max([sendAt, payout.payDayAt ?? sendAt]) };
}

export async function queuePayouts(
  tx: Transaction,
  locks: PayoutLock[],
  { dueAt, ...change }: PayoutChange = {},
): Promise<void> {
  for (const group of groupPayouts(locks, ({ orgId, professionalId }) => orgId + professionalId)) {
    const payee = await currentPayee(tx, onlyRow(group).payout);
    await changePayouts(tx, group, (payout) => ({
      ...payee.key,
      ...change,
      ...placeInQueue(tx, payout, payee, dueAt ?? tx.now),
    }));
  }
  if (locks.some(({ payout }) => payout.step === "send")) wakeSweeps(tx);
}

/** Tells each organisation what it has to pay by hand now. What has a later pay date is announced on that day. */
export async function sendDueNotice(tx: Transaction, locks: PayoutLock[]): Promise<void> {
  const due = locks.filter(({ payout }) => payout.step === "pay" && (payout.payDayAt ?? tx.now) <= tx.now);
  for (const debts of groupPayouts(due, ({ orgId }) => orgId)) await sendDebtNotice(tx, debts, "payout_to_pay");
}

/** Queues them again with all their retries. */
export async function startRound(tx: Transaction, locks: PayoutLock[], change: PayoutChange = {}): Promise<void> {
  await queuePayouts(tx, locks, { faults: 0, failureReason: null, ...change });
  await sendDueNotice(tx, locks);
}
