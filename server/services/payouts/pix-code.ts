import { and, eq } from "drizzle-orm";
import { payoutAttempts, type AttemptRow } from "@/drizzle/payouts";
import type { Actor } from "@/server/services/actor";
import { openCase } from "@/server/services/cases/open-case";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { startAttempt, voidAttempt } from "@/server/services/payouts/attempts";
import { applyOutcome } from "@/server/services/payouts/outcomes";
import { readPayout } from "@/server/services/payouts/queries";
import { lockPayout, type LockedPayout } from "@/server/services/payouts/lock";
import { sendPayoutNotice } from "@/server/services/payouts/state";
import { badValue, conflict, found } from "@/server/services/refused";
import type * as contracts from "@/shared/contracts/payments";
import type { Read } from "@/shared/contracts/route";

async function codeAttempt(tx: Transaction, { payout }: LockedPayout, attemptId: string): Promise<AttemptRow> {
  const { id, payoutId, rail } = payoutAttempts;
  const thisOne = and(eq(id, attemptId), eq(payoutId, payout.id), eq(rail, "pix_code"));
  return found((await tx.db.select().from(payoutAttempts).where(thisOne))[0]);
}

export function openPixCode(ctx: Context, actor: Actor, payoutId: string): Promise<void> {
  return transact(ctx, async (tx) => {
    const locked = await lockPayout(tx, payoutId, actor);
    if (locked.payout.step !== "record_payment") await startAttempt(tx, locked, "pix_code", actor.userId);
  });
}

/** A code that was called off meanwhile can still be recorded, since the money has moved. */
export function recordPixPayment(
  ctx: Context,
  actor: Actor,
  payoutId: string,
  { attemptId, endToEndId }: Read<typeof contracts.recordPixPayment, "body">,
): Promise<void> {
  const record = async (tx: Transaction): Promise<void> => {
    const locked = await lockPayout(tx, payoutId, actor);
    const attempt = await codeAttempt(tx, locked, attemptId);
    if (attempt.providerRef === endToEndId && attempt.status !== "reversed") return;
    const effect = await applyOutcome(tx, locked, attemptId, { type: "paid", providerRef: endToEndId }, actor.userId);
    if (effect === "none") throw conflict("pix_code_closed");
  };
  return transact(ctx, record, {
    payout_attempts_end_to_end_id: () => badValue({ code: "end_to_end_used" }, "endToEndId", 409),
  });
}

export function recordPixRefusal(
  ctx: Context,
  actor: Actor,
  payoutId: string,
  { attemptId, reason }: Read<typeof contracts.recordPixRefusal, "body">,
): Promise<void> {
  return transact(ctx, async (tx) => {
    const locked = await lockPayout(tx, payoutId, actor);
    if ((await codeAttempt(tx, locked, attemptId)).status !== "live") throw conflict("pix_code_closed");
    if (reason === "not_tried") await voidAttempt(tx, locked, attemptId, actor.userId);
    else await applyOutcome(tx, locked, attemptId, { type: "rejected", reason }, actor.userId);
  });
}

/** The payout stays paid until a reviewer voids the record. */
export function reportNotReceived(ctx: Context, actor: Actor, payoutId: string, reason?: string): Promise<void> {
  return transact(ctx, async (tx) => {
    const locked = await lockPayout(tx, payoutId, actor);
    const { openCases, reportable, status, rail } = await readPayout(tx, actor, payoutId);
    if (openCases.includes("payout_not_received")) return;
    if (!reportable)
      throw conflict(status === "paid" && rail === "pix_code" ? "payment_confirmed" : "not_recorded_by_hand");
    await openCase(tx, locked, {
      kind: "payout_not_received",
      payoutId,
      openedBy: actor.userId,
      reason: reason || undefined,
    });
    await sendPayoutNotice(tx, locked, "organisation", "payout_not_received");
  });
}
