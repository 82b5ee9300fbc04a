// The only writes to a payout, a transfer or an attempt that exists.
import { eq, sql } from "drizzle-orm";
import { payouts, type PayoutRow } from "@/drizzle/payouts";
import { transferAttempts, transferLines, transfers, type AttemptRow, type TransferRow } from "@/drizzle/transfers";
import { rowsUpdater } from "@/server/db/many-rows";
import { statement, type Given } from "@/server/db/statement";
import { rowUpdater } from "@/server/db/update-row";
import type { Transaction } from "@/server/services/context";
import type { PayoutLock, TransferLock } from "@/server/services/payouts/lock";
import { afterMove } from "@/shared/rules/moves";
import { deadlinesAt, payoutMoves, payoutState, payoutSteps, type PayoutMove } from "@/shared/rules/payouts";
import { transferMoves, type TransferMove } from "@/shared/rules/transfers";

/** Step and status are not among the fields: only a move changes them. */
export type PayoutChange = Partial<Omit<PayoutRow, "id" | "step" | "status">> & { move?: PayoutMove };

/** The columns that a change sets, with the step, status and deadlines that follow from its move. */
export function columnsAfter(payout: PayoutRow, { move, ...fields }: PayoutChange, now: Date): Partial<PayoutRow> {
  if (!move) return fields;
  const state = afterMove(payoutMoves, payoutState(payout), move);
  const step = state === "paid" || state === "cancelled" ? null : state;
  const status = step ? payoutSteps[step].status : "paid";
  return { step, status, dueAt: null, ...deadlinesAt(payout, step, now), ...fields };
}

const storePayouts = rowsUpdater(payouts);

/** One statement, however many they are. */
export async function changePayouts(
  tx: Transaction,
  locks: PayoutLock[],
  change: PayoutChange | ((payout: PayoutRow) => PayoutChange),
): Promise<void> {
  const touched: Partial<PayoutRow> = {};
  const rows = locks.map(({ payout }) => {
    const columns = columnsAfter(payout, typeof change === "function" ? change(payout) : change, tx.now);
    Object.assign(touched, columns);
    return Object.assign(payout, columns);
  });
  await storePayouts(tx.db, rows, Object.keys(touched) as (keyof PayoutRow)[]);
}

const storeTransfer = rowUpdater(transfers);

const markLines = statement((db, given: Given<{ id: string; live: boolean }>) =>
  db
    .update(transferLines)
    .set({ live: sql`${given("live")}` })
    .where(eq(transferLines.transferId, given("id"))),
);

export async function changeTransfer(
  tx: Transaction,
  locked: TransferLock,
  { move, ...fields }: Partial<Omit<TransferRow, "id" | "state">> & { move?: TransferMove },
): Promise<void> {
  const { id, state: before } = locked.transfer;
  const moved = move && { state: afterMove(transferMoves, before, move), dueAt: null };
  locked.transfer = await storeTransfer(tx.db, id, { ...moved, ...fields });
  const live = locked.transfer.state !== "not_paid";
  if (live !== (before !== "not_paid")) await markLines(tx.db, { id, live });
}

const storeAttempt = rowUpdater(transferAttempts);

export async function changeAttempt(tx: Transaction, attempt: AttemptRow, fields: Partial<AttemptRow>): Promise<void> {
  const ended = fields.status && { endedAt: tx.now };
  Object.assign(attempt, await storeAttempt(tx.db, attempt.id, { ...ended, ...fields }));
}
