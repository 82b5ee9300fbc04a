// What a change to an allocation's hours does to its payouts. None of it touches one that was sent.
import { eq, ne } from "drizzle-orm";
import { payouts } from "@/drizzle/payouts";
import type { Locked } from "@/server/services/allocations/changes";
import type { Transaction } from "@/server/services/context";
import { freeFromRetries } from "@/server/services/payouts/call-off";
import { lockUnpaid, type PayoutLock } from "@/server/services/payouts/lock";
import { startRound } from "@/server/services/payouts/queue";
import { takeFrom } from "@/server/services/payouts/reduce";
import { closeMootCases } from "@/server/services/payouts/referrals";
import { changePayouts } from "@/server/services/payouts/state";
import { noteOnPayouts } from "@/server/services/payouts/notices";

async function lockNotSent(tx: Transaction, { allocation }: Locked): Promise<PayoutLock[]> {
  const locks = await lockUnpaid(tx, eq(payouts.allocationId, allocation.id), ne(payouts.status, "processing"));
  await freeFromRetries(tx, locks);
  return locks;
}

/** Takes from the newest payouts first, and answers what it could not take. */
export async function reducePayouts(tx: Transaction, locked: Locked, cents: number): Promise<number> {
  const restCents = await takeFrom(tx, await lockNotSent(tx, locked), cents);
  if (restCents < cents) await closeMootCases(tx, locked.allocation);
  return restCents;
}

/** For a `late_evidence` case that has just opened. Whatever else would be queued while it is open is held then. */
export async function holdPayouts(tx: Transaction, locked: Locked): Promise<void> {
  const queued = (await lockNotSent(tx, locked)).filter(
    ({ payout }) => payout.step === "pay" || payout.step === "send",
  );
  await changePayouts(tx, queued, { move: "hold" });
  await noteOnPayouts(tx, queued, { actorId: null, action: "payout_held" });
}

/** Call it after closing the case. */
export async function releasePayouts(tx: Transaction, { allocation }: Locked): Promise<void> {
  await startRound(tx, await lockUnpaid(tx, eq(payouts.allocationId, allocation.id), eq(payouts.step, "held")));
}
