import { and, eq, ne, sql } from "drizzle-orm";
import { transferAttempts, transferLines } from "@/drizzle/transfers";
import type { Actor } from "@/server/services/actor";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { callOff } from "@/server/services/payouts/call-off";
import { lockFor } from "@/server/services/payouts/challenges";
import {
  atLastAttempt,
  lockAttempt,
  lockPayouts,
  lockTransfer,
  type LockedAttempt,
} from "@/server/services/payouts/lock";
import { applyOutcome } from "@/server/services/payouts/outcomes";
import { dayOf } from "@/server/services/payouts/settle";
import { startTransfers } from "@/server/services/payouts/start-transfers";
import { changeAttempt, changePayouts, changeTransfer } from "@/server/services/payouts/state";
import { noteOnPayouts, sendTransferNotice } from "@/server/services/payouts/notices";
import { badValue, conflict, notFound, type Refused } from "@/server/services/refused";
import { refreshScreens } from "@/server/services/signals";
import type { NotPaidReason } from "@/shared/contracts/payments";
import { timeInEndToEndId } from "@/shared/rules/end-to-end-id";
import { dateOfPayment } from "@/shared/rules/outcomes";

/** A code is named by its transfer, or by its attempt and one of its payouts. */
type Code = { transferId: string } | { payoutId: string; attemptId: string };

interface Receipt {
  endToEndId: string;
  paidOn?: string;
}

async function lockCode(tx: Transaction, actor: Actor, code: Code): Promise<LockedAttempt> {
  if ("transferId" in code) {
    const locked = atLastAttempt(await lockTransfer(tx, code.transferId, actor));
    if (locked.transfer.rail !== "pix_code") throw conflict("transfer_has_no_code");
    return locked;
  }
  const locked = await lockAttempt(tx, code.attemptId, actor);
  if (locked.transfer.rail !== "pix_code" || !locked.lineCents.has(code.payoutId.toLowerCase())) throw notFound();
  return locked;
}

/** A transfer of this payout alone. A repeat starts nothing. */
export function openPixCode(ctx: Context, actor: Actor, payoutId: string): Promise<void> {
  return transact(ctx, async (tx) => {
    const payout = (await lockPayouts(tx, [payoutId]))[0]?.payout;
    const openId = payout?.step === "record_payment" && payout.transferId;
    if (openId && (await tx.db.$count(transferLines, eq(transferLines.transferId, openId))) === 1) return;
    await startTransfers(tx, actor, [payoutId], "pix_code");
  });
}

const idWasUsed = (): Refused => badValue({ code: "end_to_end_used" }, "endToEndId", 409);
const sameIdAtOnce = { transfer_attempts_end_to_end_id: idWasUsed };

/** Refuses an id that was seen before and a date that cannot be. With no date given, it is taken from the id. */
async function checkedReceipt(
  tx: Transaction,
  locked: LockedAttempt,
  { endToEndId: providerRef, paidOn }: Receipt,
): Promise<{ providerRef: string; paidOn: string }> {
  const sameId = sql`upper(${transferAttempts.providerRef}) = ${providerRef.toUpperCase()}`;
  if (await tx.db.$count(transferAttempts, and(sameId, ne(transferAttempts.id, locked.attempt.id)))) throw idWasUsed();
  const [beganOn, today] = [dayOf(locked, locked.attempt.startedAt), dayOf(locked, tx.now)];
  if (paidOn && paidOn > today) throw badValue({ code: "paid_in_future" }, "paidOn");
  if (paidOn && paidOn < beganOn) throw badValue({ code: "paid_before_code", details: { beganOn } }, "paidOn");
  const inTheId = dayOf(locked, timeInEndToEndId(providerRef) ?? tx.now);
  return { providerRef, paidOn: paidOn ?? dateOfPayment(inTheId, beganOn, today) };
}

/** A code that was called off meanwhile can still be recorded, since the money has moved. A second id opens a case. */
export function recordPixPayment(ctx: Context, actor: Actor, code: Code, receipt: Receipt): Promise<void> {
  const record = async (tx: Transaction): Promise<void> => {
    const locked = await lockCode(tx, actor, code);
    if (locked.attempt.status === "reversed") throw conflict("pix_code_closed");
    await applyOutcome(tx, locked, { type: "paid", ...(await checkedReceipt(tx, locked, receipt)) }, actor.userId);
  };
  return transact(ctx, record, sameIdAtOnce);
}

/** The bank's refusal of a code that was recorded as paid opens a case. */
export function recordPixRefusal(ctx: Context, actor: Actor, code: Code, reason: NotPaidReason): Promise<void> {
  return transact(ctx, async (tx) => {
    const locked = await lockCode(tx, actor, code);
    const { status } = locked.attempt;
    if (status !== "live" && (status !== "paid" || reason === "not_tried")) throw conflict("pix_code_closed");
    if (reason === "not_tried") await callOff(tx, locked, actor.userId);
    else await applyOutcome(tx, locked, { type: "rejected", reason }, actor.userId);
  });
}

/** For a mistyped id or date. The timeline keeps what was recorded before. */
export function correctPixPayment(ctx: Context, actor: Actor, transferId: string, receipt: Receipt): Promise<void> {
  const correct = async (tx: Transaction): Promise<void> => {
    const locked = atLastAttempt(await lockFor(tx, actor, transferId, "correct_record"));
    const { providerRef: fromRef, paidOn: fromDate } = locked.transfer;
    const corrected = await checkedReceipt(tx, locked, receipt);
    if (corrected.providerRef === fromRef && corrected.paidOn === fromDate) return;
    await changeAttempt(tx, locked.attempt, corrected);
    await changeTransfer(tx, locked, corrected);
    await changePayouts(tx, locked.payouts, corrected);
    const facts = { ...corrected, fromRef, fromDate };
    await noteOnPayouts(tx, locked.payouts, { actorId: actor.userId, action: "payout_record_corrected", facts });
    await sendTransferNotice(tx, locked, "professional", "payout_record_corrected");
    refreshScreens(tx, { reviewers: true }, ["cases"]);
  };
  return transact(ctx, correct, sameIdAtOnce);
}
