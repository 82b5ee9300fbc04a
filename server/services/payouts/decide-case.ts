import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { and, eq, inArray } from "drizzle-orm";
import { cases } from "@/drizzle/cases";
import { transferAttempts, transferLines } from "@/drizzle/transfers";
import type { Actor } from "@/server/services/actor";
import { lockAllocation } from "@/server/services/allocations/changes";
import { closeCases } from "@/server/services/cases/open-case";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { callOff, endTransfer } from "@/server/services/payouts/call-off";
import { createPayout } from "@/server/services/payouts/create-payout";
import { lockTransfer, type LockedPayout, type LockedTransfer } from "@/server/services/payouts/lock";
import { replaceKey } from "@/server/services/payouts/pix-key";
import { readPayout, type PayoutDetail } from "@/server/services/payouts/queries";
import { startRound } from "@/server/services/payouts/queue";
import { takeOffOverpaid } from "@/server/services/payouts/reduce";
import { closeMootCases, openTransferCase } from "@/server/services/payouts/referrals";
import { settle, settleAllocations } from "@/server/services/payouts/settle";
import { grossOf } from "@/server/services/payouts/start-transfers";
import { changeAttempt, changePayouts, changeTransfer } from "@/server/services/payouts/state";
import { noteOnPayouts, sendTransferNotice } from "@/server/services/payouts/notices";
import { readTransfer } from "@/server/services/payouts/transfer-queries";
import { badValue, conflict, found } from "@/server/services/refused";
import type * as contracts from "@/shared/contracts/payments";
import type { Read, Written } from "@/shared/contracts/route";
import type { readTransferCase } from "@/shared/contracts/transfers";
import { decisionsFor } from "@/shared/rules/transfers";
import { sumCents, withholdingsRefusal, type Withholding } from "@/shared/rules/withholdings";

const waitingIn = ({ payouts }: LockedTransfer): LockedPayout[] =>
  payouts.filter(({ payout }) => payout.step === "review");

/** Makes the transfer stand for these payouts, as they are now, so that its lines still add up to it. */
async function restate(
  tx: Transaction,
  locked: LockedTransfer,
  payouts: LockedPayout[],
  withholdings: Withholding[],
): Promise<void> {
  const { id: transferId, state } = locked.transfer;
  const live = state !== "not_paid";
  const lines = payouts.map(({ payout }) => ({
    transferId,
    payoutId: payout.id,
    amountCents: payout.amountCents,
    live,
  }));
  await tx.db.delete(transferLines).where(eq(transferLines.transferId, transferId));
  await tx.db.insert(transferLines).values(lines);
  const grossCents = grossOf(payouts);
  await changeTransfer(tx, locked, { grossCents, withholdings, netCents: grossCents - sumCents(withholdings) });
  locked.payouts = payouts;
}

/** The bank's statement shows it, or the two sides have settled the difference between them. */
async function confirmAsPaid(tx: Transaction, locked: LockedTransfer, reviewerId: string): Promise<void> {
  const { state, withholdings } = locked.transfer;
  if (state === "not_paid") {
    const waiting = waitingIn(locked);
    await restate(tx, locked, waiting, withholdingsRefusal(grossOf(waiting), withholdings) ? [] : withholdings);
  }
  const attempt = found(locked.attempts.findLast(({ status }) => status === "unmatched") ?? locked.attempts.at(-1));
  await settle(tx, { ...locked, attempt }, reviewerId);
}

/** Reopens the debts. If the money never left, the days that they passed for paid count against the organisation. */
async function voidPayment(
  tx: Transaction,
  locked: LockedTransfer,
  reason: "not_received" | "reversed",
): Promise<void> {
  const paidMinutes = Math.max(0, differenceInMinutes(tx.now, found(locked.transfer.paidAt)));
  await changeAttempt(tx, found(locked.attempts.find(({ status }) => status === "paid")), { status: "reversed" });
  const reopened = await endTransfer(tx, locked, reason);

  // What was set aside as a second payment may have been the only one.
  const setAside = await tx.db
    .selectDistinct({ id: transferLines.transferId })
    .from(transferLines)
    .innerJoin(transferAttempts, eq(transferAttempts.transferId, transferLines.transferId))
    .where(
      and(inArray(transferLines.payoutId, [...locked.lineCents.keys()]), eq(transferAttempts.status, "unmatched")),
    );
  for (const { id } of setAside) await openTransferCase(tx, await lockTransfer(tx, id), { kind: "payout_mismatch" });

  if (reason === "not_received") {
    await changePayouts(tx, reopened, ({ waitedMinutes }) => ({ waitedMinutes: waitedMinutes + paidMinutes }));
  }
  await startRound(tx, reopened, { failureReason: reason });
  await takeOffOverpaid(tx, locked);
  await settleAllocations(tx, reopened);
}

/** The Pix stands, and now pays less of the debt. What was wrongly withheld is owed again, on the newest payouts. */
async function lowerWithholdings(tx: Transaction, locked: LockedTransfer, withholdings: Withholding[]): Promise<void> {
  let owedCents = sumCents(locked.transfer.withholdings) - sumCents(withholdings);
  if (owedCents <= 0) throw badValue({ code: "withholdings_not_lower" }, "withholdings");
  const { payouts } = locked;
  for (const lock of payouts.toReversed()) {
    const { amountCents } = lock.payout;
    const partCents = Math.min(owedCents, amountCents);
    owedCents -= partCents;
    if (partCents === amountCents) {
      const unpaid = { transferId: null, rail: null, providerRef: null, paidAt: null, paidOn: null };
      await changePayouts(tx, [lock], { move: "reopen", ...unpaid });
      await startRound(tx, [lock]);
    } else if (partCents > 0) {
      await changePayouts(tx, [lock], { amountCents: amountCents - partCents });
      await createPayout(tx, lock, partCents);
    }
  }
  const stillPaid = payouts.filter(({ payout }) => payout.status === "paid");
  await restate(tx, locked, stillPaid, withholdings);
  await settleAllocations(tx, payouts);
}

async function readMatter(ctx: Context, caseId: string): Promise<typeof cases.$inferSelect> {
  return found((await ctx.db.select().from(cases).where(eq(cases.id, caseId)))[0]);
}

export async function readCaseTransfer(
  ctx: Context,
  actor: Actor,
  caseId: string,
): Promise<Written<typeof readTransferCase, "output">> {
  const { kind, transferId, closedAt } = await readMatter(ctx, caseId);
  const transfer = await readTransfer(ctx, actor, found(transferId));
  const waiting = transfer.payouts.some(({ next }) => next?.step === "review");
  const matter = { kind, state: transfer.state, waiting, payeeDeleted: transfer.payee.deleted };
  return { transfer, decisions: closedAt ? [] : decisionsFor(matter) };
}

export function decidePayoutCase(
  ctx: Context,
  actor: Actor,
  caseId: string,
  { decision, reason, key, withholdings }: Read<typeof contracts.decidePayoutCase, "body">,
): Promise<PayoutDetail> {
  return transact(ctx, async (tx) => {
    const { kind, transferId, payoutId, allocationId } = await readMatter(tx, caseId);
    const locked = await lockTransfer(tx, found(transferId));
    // Read again under the lock: another reviewer may have just closed it.
    const { decisions } = await readCaseTransfer(tx, actor, caseId);
    if (decisions.length === 0) throw conflict("payout_case_closed");
    if (!decisions.includes(decision)) throw conflict("decision_does_not_fit");

    const closing = { kinds: [kind], transferId: locked.transfer.id, closedBy: actor.userId, decision: reason };
    await closeCases(tx, await lockAllocation(tx, allocationId), closing);
    const act = { actorId: actor.userId, action: `payout_decided_${decision}`, note: reason } as const;
    await noteOnPayouts(tx, locked.payouts, act);
    await sendTransferNotice(tx, locked, "both", "payout_decided");

    const { state, professionalId } = locked.transfer;
    if (decision === "void")
      await voidPayment(tx, locked, kind === "payout_not_received" ? "not_received" : "reversed");
    else if (decision === "lower_withholdings") await lowerWithholdings(tx, locked, withholdings);
    else if (decision === "confirm" && state !== "paid") await confirmAsPaid(tx, locked, actor.userId);
    else if (decision === "retry" && state !== "not_paid") await callOff(tx, locked, actor.userId);
    else if (decision === "retry") await startRound(tx, waitingIn(locked));
    else if (decision === "set_key") {
      if (!key) throw badValue({ code: "required" }, "key");
      await replaceKey(tx, professionalId, { ...key, company: null }, actor.userId);
      await startRound(tx, waitingIn(locked));
    }
    if (decision === "retry") await takeOffOverpaid(tx, locked);
    await closeMootCases(tx, locked.transfer);
    return readPayout(tx, actor, found(payoutId));
  });
}
