import { randomBytes } from "node:crypto";
import { and, eq } from "drizzle-orm";
import { payoutAttempts, type AttemptRow } from "@/drizzle/payouts";
import { onlyRow } from "@/server/db/database";
import type { Context, Transaction } from "@/server/services/context";
import { currentPayee, moveTo, noteOnPayout, queuePayout, type LockedPayout } from "@/server/services/payouts/state";
import { conflict } from "@/server/services/refused";
import type { AttemptStatus } from "@/shared/rules/payouts";
import type { PayoutRail } from "@/shared/rules/vocabulary";

const starts = {
  automatic: { step: "await_bank", action: "payout_sent" },
  pix_code: { step: "record_payment", action: "payout_code_opened" },
  bank_file: { step: "upload_return", action: "payout_filed" },
} as const;

/** A payout has at most one attempt that is live, and one that paid. */
export async function attemptThatIs(
  ctx: Context,
  status: Extract<AttemptStatus, "live" | "paid">,
  payoutId: string,
): Promise<AttemptRow | undefined> {
  const [attempt] = await ctx.db
    .select()
    .from(payoutAttempts)
    .where(and(eq(payoutAttempts.payoutId, payoutId), eq(payoutAttempts.status, status)));
  return attempt;
}

export async function updateAttempt(tx: Transaction, attemptId: string, changes: Partial<AttemptRow>): Promise<void> {
  await tx.db
    .update(payoutAttempts)
    .set({ endedAt: tx.now, ...changes })
    .where(eq(payoutAttempts.id, attemptId));
}

/** Starts the payout's one live attempt. Commit it before anything is sent or shown. */
export async function startAttempt(
  tx: Transaction,
  locked: LockedPayout,
  rail: PayoutRail,
  actorId: string | null,
): Promise<AttemptRow> {
  const { id: payoutId, status, pixKeyType, pixKey, payeeCpf } = locked.payout;
  if (status !== "pending") throw conflict(`payout_is_${status}`);
  const number = (await tx.db.$count(payoutAttempts, eq(payoutAttempts.payoutId, payoutId))) + 1;
  const id = randomBytes(10).toString("hex").toUpperCase();
  const attempt = onlyRow(
    await tx.db
      .insert(payoutAttempts)
      .values({ id, payoutId, number, rail, pixKeyType, pixKey, payeeCpf, startedAt: tx.now, startedBy: actorId })
      .returning(),
  );
  await moveTo(tx, locked, starts[rail].step, { rail, failureReason: null });
  await noteOnPayout(tx, locked, { actorId, action: starts[rail].action });
  return attempt;
}

/** Gives up a manual attempt that was never paid, which frees the payout. Answers false if it was no longer live. */
export async function voidAttempt(
  tx: Transaction,
  locked: LockedPayout,
  attemptId: string,
  actorId: string,
): Promise<boolean> {
  const live = await attemptThatIs(tx, "live", locked.payout.id);
  if (live?.id !== attemptId || live.rail === "automatic") return false;
  await updateAttempt(tx, attemptId, { status: "voided" });
  await queuePayout(tx, locked, (await currentPayee(tx, locked.payout.professionalId)).key);
  await noteOnPayout(tx, locked, { actorId, action: "payout_attempt_voided" });
  return true;
}
