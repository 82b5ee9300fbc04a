// On the manual rails the evidence comes from the organisation, so each side can put its word before a reviewer.
import { sql } from "drizzle-orm";
import { cases } from "@/drizzle/cases";
import { onlyRow } from "@/server/db/database";
import type { Actor } from "@/server/services/actor";
import { closeCases } from "@/server/services/cases/open-case";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { lockTransfer, type LockedTransfer } from "@/server/services/payouts/lock";
import { openTransferCase } from "@/server/services/payouts/referrals";
import { noteOnPayouts, sendTransferNotice } from "@/server/services/payouts/notices";
import { caseKindsOf } from "@/server/services/payouts/transfer-queries";
import { conflict } from "@/server/services/refused";
import { refreshScreens } from "@/server/services/signals";
import { actionsOn, type TransferAction } from "@/shared/rules/transfers";

/** For a query on `transfers`: whether she says that it never arrived, or that too much was withheld. */
export const isChallenged = sql<boolean>`exists (select from ${cases} where cases.transfer_id = transfers.id
  and cases.closed_at is null and cases.kind in ('payout_not_received', 'withholding_challenged'))`;

/** Refuses what the transfer does not offer this actor now. */
export async function lockFor(
  tx: Transaction,
  actor: Actor,
  transferId: string,
  action: TransferAction,
): Promise<LockedTransfer> {
  const locked = await lockTransfer(tx, transferId, actor);
  const offered = actionsOn({ ...locked.transfer, ...(await caseKindsOf(tx, transferId)) }, actor.role, tx.now);
  if (!offered.includes(action)) throw conflict("transfer_moved_on");
  return locked;
}

const challenges = {
  payout_not_received: { action: "report_not_received", refusal: "not_recorded_by_hand" },
  withholding_challenged: { action: "challenge_withholdings", refusal: "nothing_withheld" },
  payout_unconfirmed: { action: "refer", refusal: "bank_not_silent" },
} as const;

/** Opens a case, once. The transfer stays as it is until a reviewer decides. */
export function challenge(
  ctx: Context,
  actor: Actor,
  transferId: string | null,
  { kind, reason }: { kind: keyof typeof challenges; reason?: string },
): Promise<void> {
  const { action, refusal } = challenges[kind];
  return transact(ctx, async (tx) => {
    if (!transferId) throw conflict(refusal);
    const locked = await lockTransfer(tx, transferId, actor);
    const kinds = await caseKindsOf(tx, transferId);
    if (kinds.openCases.includes(kind)) return;
    if (!actionsOn({ ...locked.transfer, ...kinds }, actor.role, tx.now).includes(action)) {
      throw conflict(kinds.decidedCases.includes(kind) ? "payment_confirmed" : refusal);
    }
    await openTransferCase(tx, locked, { kind, openedBy: actor.userId, reason: reason || undefined });
    await sendTransferNotice(tx, locked, actor.role === "professional" ? "organisation" : "professional", kind);
  });
}

export function replyToChallenge(ctx: Context, actor: Actor, transferId: string, reply: string): Promise<void> {
  return transact(ctx, async (tx) => {
    const locked = await lockFor(tx, actor, transferId, "reply");
    const facts = { transferId: locked.transfer.id };
    const act = { actorId: actor.userId, action: "payout_challenge_answered", facts, note: reply } as const;
    await noteOnPayouts(tx, locked.payouts.slice(0, 1), act);
    await sendTransferNotice(tx, locked, "professional", "payout_challenge_answered");
    refreshScreens(tx, { reviewers: true }, ["cases", "allocations"]);
  });
}

/** She found the money after all. */
export function confirmReceived(ctx: Context, actor: Actor, transferId: string): Promise<void> {
  return transact(ctx, async (tx) => {
    const locked = await lockFor(tx, actor, transferId, "confirm_received");
    await closeCases(tx, onlyRow(locked.payouts), { kinds: ["payout_not_received"], transferId });
    await noteOnPayouts(tx, locked.payouts.slice(0, 1), { actorId: actor.userId, action: "payout_arrived" });
    await sendTransferNotice(tx, locked, "organisation", "payout_arrived");
  });
}
