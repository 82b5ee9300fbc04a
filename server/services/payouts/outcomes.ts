import { addMinutes } from "date-fns/addMinutes";
import type { AttemptRow } from "@/drizzle/transfers";
import type { Transaction } from "@/server/services/context";
import { dropTransfer, endTransfer, lockTransfersOf } from "@/server/services/payouts/call-off";
import type { LockedAttempt, LockedTransfer } from "@/server/services/payouts/lock";
import { currentPayee } from "@/server/services/payouts/payee";
import { placeInQueue, queuePayouts, startRound } from "@/server/services/payouts/queue";
import { takeOffOverpaid } from "@/server/services/payouts/reduce";
import { closeMootCases, openTransferCase, referToReviewers } from "@/server/services/payouts/referrals";
import { settle } from "@/server/services/payouts/settle";
import { changeAttempt, changePayouts, changeTransfer } from "@/server/services/payouts/state";
import { noteOnPayouts, sendTransferNotice } from "@/server/services/payouts/notices";
import { caseKindsOf } from "@/server/services/payouts/transfer-queries";
import {
  effectOf,
  gistOf,
  type DebtStanding,
  type Effect,
  type Outcome,
  type Rejection,
} from "@/shared/rules/outcomes";
import { retryAfterMinutes } from "@/shared/rules/payouts";

/** The automatic rail tries the same transfer again, unless its payee or payouts have changed meanwhile. */
async function retryLater(tx: Transaction, locked: LockedTransfer, faults: number, dueAt: Date): Promise<void> {
  const { transfer, payouts } = locked;
  const payee = await currentPayee(tx, transfer);
  const failureReason = "passing_fault";
  const staysWhole =
    transfer.rail === "automatic" &&
    payee.key.pixKey === transfer.pixKey &&
    payee.holder.payeeDocument === transfer.payeeDocument &&
    payouts.every(({ allocation }) => allocation.overpaidCents === 0) &&
    payouts.every(
      ({ payout }) => payout.transferId === transfer.id && placeInQueue(tx, payout, payee).move === "queue",
    );
  if (!staysWhole) return queuePayouts(tx, await endTransfer(tx, locked, failureReason), { faults, dueAt });
  await changeTransfer(tx, locked, { move: "fault", failureReason, dueAt });
  await changePayouts(tx, payouts, { move: "queue", failureReason, faults });
}

async function followRejection(tx: Transaction, locked: LockedTransfer, reason: Rejection): Promise<void> {
  const faults = Math.max(...locked.payouts.map(({ payout }) => payout.faults));
  const waitMinutes = reason === "passing_fault" && retryAfterMinutes[faults];
  if (waitMinutes) return retryLater(tx, locked, faults + 1, addMinutes(tx.now, waitMinutes));

  const freed = await endTransfer(tx, locked, reason);
  if (freed.length === 0) return;
  const payee = await currentPayee(tx, locked.transfer);
  const isDoubted = freed.some(({ payout }) => payee.doubtedPayoutIds.includes(payout.id));
  const keyWasCorrected = reason === "refused_key" && payee.key.pixKey !== locked.transfer.pixKey;
  if (isDoubted || keyWasCorrected) return startRound(tx, freed);
  if (reason === "no_funds" || reason === "payer_fault") {
    const byHand = { ...payee, automatic: false };
    await changePayouts(tx, freed, (payout) => ({ ...payee.key, ...placeInQueue(tx, payout, byHand) }));
    return sendTransferNotice(tx, locked, "organisation", `payout_${reason}`);
  }
  if (reason === "refused_key" && !payee.deleted) {
    await changePayouts(tx, freed, { move: "refuse_key" });
    return sendTransferNotice(tx, locked, "professional", `payout_key_refused${payee.automatic ? "" : "_by_hand"}`);
  }
  return referToReviewers(tx, locked, freed, payee.key);
}

/**
 * Newer transfers of the same payouts that can be stopped. A bank that has one by API cannot be, and a file's line is
 * left alone if it pays other payouts too: freeing those would have them paid twice.
 */
async function stoppableRivals(
  tx: Transaction,
  { transfer, payouts, lineCents }: LockedTransfer,
): Promise<LockedTransfer[]> {
  const rivals = await lockTransfersOf(tx, payouts, ["retrying", "code_open", "in_file"], transfer.id);
  return rivals.filter(
    (rival) => rival.transfer.state !== "in_file" || rival.payouts.every(({ payout }) => lineCents.has(payout.id)),
  );
}

function standingOf({ transfer, payouts, lineCents, attempt }: LockedAttempt, rivals: LockedTransfer[]): DebtStanding {
  const isOvertaken = attempt.status !== "live" && transfer.state === "at_bank";
  const withinReach = [null, transfer.id, ...rivals.map((rival) => rival.transfer.id)];
  if (payouts.some(({ payout }) => payout.amountCents !== lineCents.get(payout.id))) return "changed";
  const isTaken = payouts.some(({ payout }) => payout.status === "paid" || !withinReach.includes(payout.transferId));
  return isTaken || isOvertaken ? "taken" : "open";
}

/** A reviewer who had its debts paid again found that its money never moved, or was given back. */
async function wasSetAside(tx: Transaction, { transfer }: LockedTransfer): Promise<boolean> {
  return transfer.state === "not_paid" && (await caseKindsOf(tx, transfer.id)).decidedCases.includes("payout_mismatch");
}

async function stop(tx: Transaction, rivals: LockedTransfer[]): Promise<void> {
  for (const rival of rivals) {
    await dropTransfer(tx, rival, null);
    if (rival.transfer.rail !== "automatic") await sendTransferNotice(tx, rival, "organisation", "payout_do_not_pay");
  }
}

/** Once a mismatch is open, queueing sends each payout that no transfer has to the reviewers. */
function requeueIdle(tx: Transaction, { payouts }: LockedTransfer): Promise<void> {
  const idle = payouts.filter(({ payout }) => payout.status !== "paid" && !payout.transferId);
  return queuePayouts(tx, idle);
}

/** Money moved that does not fit the debt. Nothing more is sent for it until a reviewer has looked. */
async function raiseMismatch(tx: Transaction, locked: LockedAttempt, rivals: LockedTransfer[]): Promise<void> {
  const ends = locked.attempt.status === "live" || locked.transfer.state === "retrying";
  await changeAttempt(tx, locked.attempt, { status: "unmatched" });
  if (ends) await endTransfer(tx, locked, "amount_mismatch");
  await openTransferCase(tx, locked, { kind: "payout_mismatch" });
  await stop(
    tx,
    rivals.filter(({ transfer }) => transfer.state !== "in_file"),
  );
  await requeueIdle(tx, locked);
  await closeMootCases(tx, locked.transfer);
  await sendTransferNotice(tx, locked, "both", "payout_mismatch");
}

/** What the attempt keeps of a message. It never gives up what it was told first about a payment. */
function evidenceIn(outcome: Outcome, attempt: AttemptRow, netCents: number): Partial<AttemptRow> {
  if (outcome.type !== "paid") return attempt.status === "live" ? { bankCode: outcome.bankCode ?? null } : {};
  return {
    providerRef: attempt.providerRef ?? outcome.providerRef ?? null,
    bankReference: attempt.bankReference ?? outcome.bankReference ?? null,
    paidCents: attempt.paidCents ?? outcome.amountCents ?? netCents,
    paidOn: attempt.paidOn ?? outcome.paidOn ?? null,
    bankCode: attempt.rejection && attempt.bankCode,
  };
}

/** Every rail reports here. A message is safe to apply late, twice or out of order. */
export async function applyOutcome(
  tx: Transaction,
  locked: LockedAttempt,
  outcome: Outcome,
  actorId: string | null,
): Promise<Effect> {
  const { attempt, payouts } = locked;
  if (outcome.type === "processing") {
    if (attempt.status === "live" && outcome.bankCode) await changeAttempt(tx, attempt, { bankCode: outcome.bankCode });
    return "none";
  }
  if (attempt.heard.includes(gistOf(outcome))) return "none";
  const { netCents } = locked.transfer;
  const rivals = outcome.type === "paid" ? await stoppableRivals(tx, locked) : [];
  const standing = (await wasSetAside(tx, locked)) ? "changed" : standingOf(locked, rivals);
  const effect = effectOf({ netCents, standing }, attempt, outcome);
  const kept = effect === "contradicts" ? {} : evidenceIn(outcome, attempt, netCents);
  await changeAttempt(tx, attempt, { ...kept, heard: [...attempt.heard, gistOf(outcome)] });

  if (effect === "settles") {
    await stop(tx, rivals);
    await settle(tx, locked, actorId);
  } else if (effect === "rejects" && outcome.type === "rejected") {
    const { reason, bankCode } = outcome;
    await changeAttempt(tx, attempt, { status: "rejected", rejection: reason });
    await noteOnPayouts(tx, payouts, { actorId, action: "payout_rejected", facts: { reason, bankCode } });
    await followRejection(tx, locked, reason);
    await takeOffOverpaid(tx, locked);
    await closeMootCases(tx, locked.transfer);
  } else if (effect === "paid_twice" || effect === "amount_differs") {
    const facts = { paidCents: attempt.paidCents };
    await noteOnPayouts(tx, payouts, { actorId, action: `payout_${effect}`, facts });
    await raiseMismatch(tx, locked, rivals);
  } else if (effect === "contradicts" || effect === "unclear") {
    const said = (outcome.type === "paid" ? (outcome.providerRef ?? outcome.bankReference) : outcome.bankCode) ?? "-";
    const kind = attempt.status === "live" ? "payout_unconfirmed" : "payout_mismatch";
    await noteOnPayouts(tx, payouts, { actorId, action: `payout_reported_${outcome.type}`, facts: { said } });
    await openTransferCase(tx, locked, { kind });
    await requeueIdle(tx, locked);
    await sendTransferNotice(tx, locked, "both", kind);
  }
  return effect;
}
