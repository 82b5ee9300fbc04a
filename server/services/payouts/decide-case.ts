import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { and, desc, eq } from "drizzle-orm";
import { cases } from "@/drizzle/cases";
import { payoutAttempts, type AttemptRow } from "@/drizzle/payouts";
import type { Actor } from "@/server/services/actor";
import { settlePaidStatus } from "@/server/services/allocations/settle-paid";
import { closeCases, openCase } from "@/server/services/cases/open-case";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { attemptThatIs, updateAttempt } from "@/server/services/payouts/attempts";
import { settle } from "@/server/services/payouts/outcomes";
import { replaceKey } from "@/server/services/payouts/pix-key";
import { readPayout, type PayoutDetail } from "@/server/services/payouts/queries";
import { lockPayout, type LockedPayout } from "@/server/services/payouts/lock";
import {
  currentPayee,
  moveTo,
  noteOnPayout,
  startRound,
  sendPayoutNotice,
  updatePayout,
} from "@/server/services/payouts/state";
import { badValue, conflict, found } from "@/server/services/refused";
import type * as contracts from "@/shared/contracts/payments";
import type { Read } from "@/shared/contracts/route";
import { decisionsFor } from "@/shared/rules/payouts";

async function latestUnmatched(tx: Transaction, payoutId: string): Promise<AttemptRow | undefined> {
  const [attempt] = await tx.db
    .select()
    .from(payoutAttempts)
    .where(and(eq(payoutAttempts.payoutId, payoutId), eq(payoutAttempts.status, "unmatched")))
    .orderBy(desc(payoutAttempts.endedAt), desc(payoutAttempts.number))
    .limit(1);
  return attempt;
}

/** Reopens the debt. The days that it passed for paid count against the organisation. */
async function voidRecordedPayment(tx: Transaction, locked: LockedPayout): Promise<void> {
  const { id: payoutId, professionalId, paidAt, waitedMinutes } = locked.payout;
  await updateAttempt(tx, found(await attemptThatIs(tx, "paid", payoutId)).id, { status: "reversed" });
  await updatePayout(tx, locked, {
    waitedMinutes: waitedMinutes + Math.max(0, differenceInMinutes(tx.now, paidAt ?? tx.now)),
  });
  const { key } = await currentPayee(tx, professionalId);
  const unpaid = {
    ...key,
    paidAt: null,
    paidOn: null,
    providerRef: null,
    rail: null,
    failureReason: "not_received",
  } as const;

  // Another attempt may have paid it after all, or be about to.
  if (await attemptThatIs(tx, "live", payoutId)) {
    await moveTo(tx, locked, "await_bank", { ...unpaid, rail: "automatic", dueAt: tx.now });
  } else if (await latestUnmatched(tx, payoutId)) {
    await moveTo(tx, locked, "review", unpaid);
    await openCase(tx, locked, { kind: "payout_mismatch", payoutId });
  } else {
    await startRound(tx, locked, unpaid);
  }
  await settlePaidStatus(tx, locked);
}

export function decidePayoutCase(
  ctx: Context,
  actor: Actor,
  caseId: string,
  { decision, reason, key }: Read<typeof contracts.decidePayoutCase, "body">,
): Promise<PayoutDetail> {
  return transact(ctx, async (tx) => {
    const readMatter = async (): Promise<typeof cases.$inferSelect> =>
      found((await tx.db.select().from(cases).where(eq(cases.id, caseId)))[0]);
    const locked = await lockPayout(tx, found((await readMatter()).payoutId));
    // Read again under the lock: another reviewer may have just closed it.
    const { kind, closedAt } = await readMatter();
    if (closedAt) throw conflict("payout_case_closed");
    const { id: payoutId, step, professionalId } = locked.payout;
    const { deletedAt } = await currentPayee(tx, professionalId);
    if (!decisionsFor(kind, step, deletedAt !== null).includes(decision)) throw conflict("decision_does_not_fit");

    const sendsAgain = decision === "retry" || decision === "set_key";
    const kinds = sendsAgain ? ([kind, "payout_failed"] as const) : [kind];
    await closeCases(tx, locked, { kinds, payoutId, closedBy: actor.userId, decision: reason });
    await noteOnPayout(tx, locked, { actorId: actor.userId, action: `payout_decided_${decision}`, note: reason });
    await sendPayoutNotice(tx, locked, "both", "payout_decided");

    if (decision === "set_key") {
      if (!key) throw badValue({ code: "required" }, "key");
      await replaceKey(tx, professionalId, key, actor.userId);
    }
    if (sendsAgain) await startRound(tx, locked);
    if (decision === "void") await voidRecordedPayment(tx, locked);
    if (decision === "confirm" && kind === "payout_mismatch") {
      await settle(tx, locked, found(await latestUnmatched(tx, payoutId)), actor.userId);
    }
    return readPayout(tx, actor, payoutId);
  });
}
