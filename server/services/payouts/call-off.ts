// How a transfer ends without paying, and gives its payouts back.
import { and, inArray } from "drizzle-orm";
import { transfers } from "@/drizzle/transfers";
import type { Actor } from "@/server/services/actor";
import type { Transaction } from "@/server/services/context";
import {
  lockAttempt,
  lockTransfer,
  type LockedPayout,
  type LockedTransfer,
  type PayoutLock,
} from "@/server/services/payouts/lock";
import { queuePayouts } from "@/server/services/payouts/queue";
import { takeOffOverpaid } from "@/server/services/payouts/reduce";
import { closeMootCases } from "@/server/services/payouts/referrals";
import { changeAttempt, changePayouts, changeTransfer } from "@/server/services/payouts/state";
import { noteOnPayouts } from "@/server/services/payouts/notices";
import type { FailureReason } from "@/shared/rules/outcomes";
import type { TransferState } from "@/shared/rules/transfers";

/** Answers the payouts that it frees, which the caller must move on. Its withholdings stay with them for the next one. */
export async function endTransfer(
  tx: Transaction,
  locked: LockedTransfer,
  failureReason: FailureReason | null,
): Promise<LockedPayout[]> {
  const { id, state, withholdings } = locked.transfer;
  const unpaid = { failureReason, providerRef: null, paidAt: null, paidOn: null };
  await changeTransfer(tx, locked, { move: state === "paid" ? "reverse" : "end", ...unpaid });
  const freed = locked.payouts.filter(({ payout }) => payout.transferId === id);
  await changePayouts(tx, freed, (payout) => ({
    ...unpaid,
    move: state === "paid" ? "reopen" : undefined,
    transferId: null,
    rail: null,
    withholdings: payout === freed[0]?.payout && withholdings.length > 0 ? withholdings : null,
  }));
  return freed;
}

/** Gives a transfer up and queues its payouts at the amounts that they have. Its attempt may yet come back paid. */
export async function dropTransfer(tx: Transaction, locked: LockedTransfer, actorId: string | null): Promise<void> {
  const { state, dueAt, failureReason } = locked.transfer;
  const live = locked.attempts.find(({ status }) => status === "live");
  if (live) await changeAttempt(tx, live, { status: "voided" });
  const freed = await endTransfer(tx, locked, failureReason);
  await queuePayouts(tx, freed, state === "retrying" ? { dueAt } : {});
  if (live) await noteOnPayouts(tx, freed, { actorId, action: "payout_attempt_voided" });
}

/** Gives a transfer up before any answer, on someone's word that no money moved. */
export async function callOff(tx: Transaction, locked: LockedTransfer, actorId: string | null): Promise<void> {
  await dropTransfer(tx, locked, actorId);
  await takeOffOverpaid(tx, locked);
  await closeMootCases(tx, locked.transfer);
}

/** For a bank file that was never sent, or was cancelled at the bank. Attempts that have ended are left as they are. */
export async function voidAttempts(tx: Transaction, actor: Actor, attemptIds: string[]): Promise<void> {
  for (const attemptId of attemptIds) {
    const locked = await lockAttempt(tx, attemptId, actor);
    if (locked.attempt.status === "live" && locked.attempt.rail !== "automatic")
      await callOff(tx, locked, actor.userId);
  }
}

/** The transfers in these states that hold any of these payouts. They share the payouts' rows, which so stay current. */
export async function lockTransfersOf(
  tx: Transaction,
  locks: PayoutLock[],
  states: TransferState[],
  exceptId?: string,
): Promise<LockedTransfer[]> {
  const ids = [...new Set(locks.flatMap(({ payout }) => payout.transferId ?? []))].filter((id) => id !== exceptId);
  if (ids.length === 0) return [];
  const rows = new Map(locks.map(({ payout }) => [payout.id, payout]));
  const which = and(inArray(transfers.id, ids), inArray(transfers.state, states));
  const holders = [];
  for (const { id } of await tx.db.select({ id: transfers.id }).from(transfers).where(which)) {
    const holder = await lockTransfer(tx, id);
    for (const lock of holder.payouts) lock.payout = rows.get(lock.payout.id) ?? lock.payout;
    holders.push(holder);
  }
  return holders;
}

/** No bank has a transfer that waits for its next try, so it is dropped when any of its payouts has to change. */
export async function freeFromRetries(tx: Transaction, locks: PayoutLock[]): Promise<void> {
  const waiting = locks.filter(({ payout }) => payout.step === "send");
  for (const holder of await lockTransfersOf(tx, waiting, ["retrying"])) await dropTransfer(tx, holder, null);
}
