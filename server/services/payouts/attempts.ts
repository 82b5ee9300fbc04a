import { randomBytes } from "node:crypto";
import { and, eq, ne, sql } from "drizzle-orm";
import { payoutAttempts, type AttemptRow } from "@/drizzle/payouts";
import { given, onlyRow, prepared } from "@/server/db/database";
import { rowUpdater } from "@/server/db/update-row";
import type { Context, Transaction } from "@/server/services/context";
import type { LockedPayout } from "@/server/services/payouts/lock";
import { currentPayee, moveTo, noteOnPayout, queuePayout } from "@/server/services/payouts/state";
import { conflict } from "@/server/services/refused";
import type { AttemptStatus } from "@/shared/rules/payouts";
import type { PayoutRail } from "@/shared/rules/vocabulary";

const starts = {
  automatic: { step: "await_bank", action: "payout_sent" },
  pix_code: { step: "record_payment", action: "payout_code_opened" },
  bank_file: { step: "upload_return", action: "payout_filed" },
} as const;

const ofPayout = eq(payoutAttempts.payoutId, given("payoutId"));

const attemptByStatus = prepared((db) =>
  db
    .select()
    .from(payoutAttempts)
    .where(and(ofPayout, eq(payoutAttempts.status, given("status")))),
);

const insertAttempt = prepared((db) =>
  db
    .insert(payoutAttempts)
    .values({
      id: given("id"),
      payoutId: given("payoutId"),
      number: sql`${db.$count(payoutAttempts, ofPayout)} + 1`,
      rail: given("rail"),
      pixKeyType: given("pixKeyType"),
      pixKey: given("pixKey"),
      payeeCpf: given("payeeCpf"),
      startedAt: given("now"),
      startedBy: given("actorId"),
    })
    .returning(),
);

/** A payout has at most one attempt that is live, and one that paid. */
export async function attemptThatIs(
  ctx: Context,
  status: Extract<AttemptStatus, "live" | "paid">,
  payoutId: string,
): Promise<AttemptRow | undefined> {
  return (await attemptByStatus(ctx.db).execute({ payoutId, status }))[0];
}

const updateRow = rowUpdater(payoutAttempts);

export async function updateAttempt(tx: Transaction, attemptId: string, changes: Partial<AttemptRow>): Promise<void> {
  await updateRow(tx.db, attemptId, { endedAt: tx.now, ...changes });
}

/** Starts the payout's one live attempt. Commit it before anything is sent or shown. */
export async function startAttempt(
  tx: Transaction,
  locked: LockedPayout,
  rail: PayoutRail,
  actorId: string | null,
): Promise<AttemptRow> {
  const { id: payoutId, status } = locked.payout;
  if (status !== "pending") throw conflict(`payout_is_${status}`);
  const id = randomBytes(10).toString("hex").toUpperCase();
  const values = { ...locked.payout, id, payoutId, rail, actorId, now: tx.now };
  const attempt = onlyRow(await insertAttempt(tx.db).execute(values));
  await moveTo(tx, locked, starts[rail].step, { rail, failureReason: null });
  await noteOnPayout(tx, locked, { actorId, action: starts[rail].action });
  return attempt;
}

const voidIfLive = prepared((db) => {
  const { id, status, rail } = payoutAttempts;
  return db
    .update(payoutAttempts)
    .set({ status: "voided", endedAt: sql`${given("now")}` })
    .where(and(eq(id, given("attemptId")), ofPayout, eq(status, "live"), ne(rail, "automatic")))
    .returning({ id });
});

/** Gives up a manual attempt that was never paid, which frees the payout. Answers false if it was no longer live. */
export async function voidAttempt(
  tx: Transaction,
  locked: LockedPayout,
  attemptId: string,
  actorId: string,
): Promise<boolean> {
  const voided = await voidIfLive(tx.db).execute({ attemptId, payoutId: locked.payout.id, now: tx.now.toISOString() });
  if (voided.length === 0) return false;
  await queuePayout(tx, locked, (await currentPayee(tx, locked.payout.professionalId)).key);
  await noteOnPayout(tx, locked, { actorId, action: "payout_attempt_voided" });
  return true;
}
