import { addMinutes } from "date-fns/addMinutes";
import { and, eq } from "drizzle-orm";
import { payoutAttempts, type AttemptRow, type PayoutRow } from "@/drizzle/payouts";
import { settlePaidStatus } from "@/server/services/allocations/settle-paid";
import { closeCases, openCase } from "@/server/services/cases/open-case";
import type { Transaction } from "@/server/services/context";
import { attemptThatIs, updateAttempt } from "@/server/services/payouts/attempts";
import type { LockedPayout } from "@/server/services/payouts/lock";
import {
  currentPayee,
  moveTo,
  noteOnPayout,
  queuePayout,
  startRound,
  sendPayoutNotice,
  updatePayout,
} from "@/server/services/payouts/state";
import { found } from "@/server/services/refused";
import { effectOf, retryAfterMinutes, type Effect, type Outcome, type Rejection } from "@/shared/rules/payouts";
import { siteDate } from "@/shared/rules/schedule";

/** Marks the payout as paid by this attempt, which need not be the live one. */
export async function settle(
  tx: Transaction,
  locked: LockedPayout,
  attempt: AttemptRow,
  actorId: string | null,
): Promise<void> {
  const { id, rail, providerRef, paidCents, pixKeyType, pixKey } = attempt;
  await updateAttempt(tx, id, { status: "paid", providerRef, paidCents });
  // A late answer can overtake a newer attempt. A manual one is called off; a bank is asked until it answers.
  const overtaken = await attemptThatIs(tx, "live", locked.payout.id);
  if (overtaken && overtaken.rail !== "automatic") {
    await updateAttempt(tx, overtaken.id, { status: "voided" });
    await sendPayoutNotice(tx, locked, "organisation", "payout_do_not_pay");
  }
  const dueAt = overtaken?.rail === "automatic" ? locked.payout.dueAt : null;
  const dated = { paidAt: tx.now, paidOn: siteDate(tx.now, locked.site.timeZone) };
  await moveTo(tx, locked, null, { ...dated, rail, providerRef, pixKeyType, pixKey, failureReason: null, dueAt });
  await noteOnPayout(tx, locked, { actorId, action: rail === "pix_code" ? "payout_recorded" : "payout_paid" });
  await closeCases(tx, locked, { kinds: ["payout_failed"], payoutId: locked.payout.id });
  await sendPayoutNotice(tx, locked, "professional", "payout_paid");
  await settlePaidStatus(tx, locked);
}

/** The debt stands, and only a reviewer can move it on. */
export async function referToReviewers(
  tx: Transaction,
  locked: LockedPayout,
  changes: Partial<PayoutRow> = {},
): Promise<void> {
  await moveTo(tx, locked, "review", changes);
  await openCase(tx, locked, { kind: "payout_failed", payoutId: locked.payout.id });
  await sendPayoutNotice(tx, locked, "both", "payout_failed");
}

async function followRejection(
  tx: Transaction,
  locked: LockedPayout,
  attempt: AttemptRow,
  reason: Rejection,
): Promise<void> {
  const { key, deletedAt } = await currentPayee(tx, locked.payout.professionalId);
  const changes = { ...key, rail: null, failureReason: reason };
  const waitMinutes = retryAfterMinutes[locked.payout.faults];

  if (reason === "no_funds") {
    await moveTo(tx, locked, "pay", changes);
    return sendPayoutNotice(tx, locked, "organisation", "payout_no_funds");
  }
  if (reason === "passing_fault" && waitMinutes) {
    return queuePayout(tx, locked, { ...changes, faults: locked.payout.faults + 1 }, addMinutes(tx.now, waitMinutes));
  }
  // The key was corrected while the old one was in flight.
  if (reason === "refused_key" && key.pixKey !== attempt.pixKey) return startRound(tx, locked, key);
  if (reason === "refused_key" && !deletedAt) {
    await moveTo(tx, locked, "correct_key", changes);
    return sendPayoutNotice(tx, locked, "professional", "payout_key_refused");
  }
  return referToReviewers(tx, locked, changes);
}

/** Money moved that does not fit the debt. Nothing more is sent until a reviewer has looked. */
async function raiseMismatch(
  tx: Transaction,
  locked: LockedPayout,
  attempt: AttemptRow,
  actorId: string | null,
): Promise<void> {
  const { id: payoutId, status } = locked.payout;
  const { id, providerRef, paidCents } = attempt;
  await updateAttempt(tx, id, { status: "unmatched", providerRef, paidCents });
  if (status !== "paid" && !(await attemptThatIs(tx, "live", payoutId))) {
    const { key } = await currentPayee(tx, locked.payout.professionalId);
    await moveTo(tx, locked, "review", { ...key, rail: null, failureReason: "amount_mismatch" });
  }
  const action = status === "paid" ? "payout_paid_twice" : "payout_amount_differs";
  await noteOnPayout(tx, locked, { actorId, action, facts: { paidCents } });
  await openCase(tx, locked, { kind: "payout_mismatch", payoutId });
  await sendPayoutNotice(tx, locked, "both", "payout_mismatch");
}

/** Every rail reports here. A message is safe to apply late, twice or out of order. */
export async function applyOutcome(
  tx: Transaction,
  locked: LockedPayout,
  attemptId: string,
  outcome: Outcome,
  actorId: string | null,
): Promise<Effect> {
  const ofThisPayout = and(eq(payoutAttempts.id, attemptId), eq(payoutAttempts.payoutId, locked.payout.id));
  const attempt = found((await tx.db.select().from(payoutAttempts).where(ofThisPayout))[0]);
  const effect = effectOf(locked.payout, attempt.status, outcome);
  if (effect === "none") return effect;

  const wasPaid = locked.payout.status === "paid";
  if (wasPaid && attempt.status === "live") await updatePayout(tx, locked, { dueAt: null });
  if (outcome.type === "paid") {
    const { providerRef = null, amountCents: paidCents = locked.payout.amountCents } = outcome;
    await (effect === "settles" ? settle : raiseMismatch)(tx, locked, { ...attempt, providerRef, paidCents }, actorId);
  } else if (outcome.type === "rejected") {
    const { reason, bankCode } = outcome;
    await updateAttempt(tx, attemptId, { status: "rejected", rejection: reason, bankCode });
    await noteOnPayout(tx, locked, { actorId, action: "payout_rejected", facts: { reason, bankCode } });
    if (!wasPaid) await followRejection(tx, locked, attempt, reason);
  }
  return effect;
}
