import { v7 } from "uuid";
import { payouts, type PayoutRow } from "@/drizzle/payouts";
import { rowsInserter } from "@/server/db/many-rows";
import type { Locked } from "@/server/services/allocations/changes";
import type { Transaction } from "@/server/services/context";
import { currentPayee } from "@/server/services/payouts/payee";
import { sendDueNotice, placeInQueue } from "@/server/services/payouts/queue";
import { columnsAfter } from "@/server/services/payouts/state";
import { noteOnPayouts } from "@/server/services/payouts/notices";
import { wakeSweeps } from "@/server/services/signals";
import { instantAt } from "@/shared/rules/schedule";

const addPayouts = rowsInserter(payouts);

const untouched = {
  status: "pending",
  step: "pay",
  faults: 0,
  waitedMinutes: 0,
  waitingSince: null,
  overdueAt: null,
  remindAt: null,
  dueAt: null,
  withholdings: null,
  transferId: null,
  rail: null,
  providerRef: null,
  failureReason: null,
  paidAt: null,
  paidOn: null,
} as const;

/** Records a debt, on the terms that the allocation was confirmed on. Its `awardedCents` must already include it. */
export async function createPayout(tx: Transaction, locked: Locked, amountCents: number): Promise<PayoutRow> {
  const { id: allocationId, orgId, professionalId, siteDate, payDate } = locked.allocation;
  const payee = await currentPayee(tx, locked.allocation);
  const payDayAt = payDate ? instantAt(payDate, "00:00", locked.site.timeZone) : null;
  const debt = { id: v7(), allocationId, orgId, professionalId, siteDate, payDate, payDayAt, amountCents };
  const fresh: PayoutRow = { ...debt, ...untouched, ...payee.person, ...payee.key, createdAt: tx.now };
  const payout = { ...fresh, ...columnsAfter(fresh, placeInQueue(tx, fresh, payee), tx.now) };
  await addPayouts(tx.db, [payout]);
  if (payout.step === "send") wakeSweeps(tx);
  await sendDueNotice(tx, [{ payout }]);
  await noteOnPayouts(tx, [{ payout }], { actorId: null, action: "payout_created" });
  return payout;
}
