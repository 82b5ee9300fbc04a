import { addMilliseconds } from "date-fns/addMilliseconds";
import { and, eq, lte } from "drizzle-orm";
import { organisations } from "@/drizzle/organisations";
import { payouts, type AttemptRow } from "@/drizzle/payouts";
import type { AutomaticRail, Transfer, TransferState } from "@/server/gateways/pix/automatic-rail";
import type { Context, Transaction } from "@/server/services/context";
import { attemptThatIs, startAttempt } from "@/server/services/payouts/attempts";
import { applyOutcome } from "@/server/services/payouts/outcomes";
import { lockPayout } from "@/server/services/payouts/lock";
import { railOf, startRound, updatePayout } from "@/server/services/payouts/state";
import { sweepEach } from "@/server/services/sweep-each";
import { rejectionOf, type Outcome } from "@/shared/rules/payouts";

const callsAtOnce = 20;
const soonestAskMs = 30_000;
const latestAskMs = 600_000;

interface Call {
  payoutId: string;
  transfer: Transfer;
  isNew: boolean;
  /** False once an older attempt has paid the debt: this one is only asked about. */
  stillOwed: boolean;
}

/** The longer a bank stays silent, the less often it is asked. */
function nextAskAt({ startedAt }: AttemptRow, now: Date): Date {
  const silentMs = now.getTime() - startedAt.getTime();
  return addMilliseconds(now, Math.min(Math.max(silentMs / 2, soonestAskMs), latestAskMs));
}

/** Stores the attempt and when to ask about it, so that a crash after this loses nothing and no other process sends it. */
async function claim(tx: Transaction, payoutId: string, payerCnpj: string): Promise<Call | undefined> {
  const locked = await lockPayout(tx, payoutId);
  const { step, dueAt, orgId, amountCents } = locked.payout;
  if (!dueAt || dueAt > tx.now) return undefined;
  const isNew = step === "send";
  if (isNew && (await railOf(tx, orgId)) !== "automatic") {
    await startRound(tx, locked);
    return undefined;
  }
  const attempt = await (isNew ? startAttempt(tx, locked, "automatic", null) : attemptThatIs(tx, "live", payoutId));
  await updatePayout(tx, locked, { dueAt: attempt ? nextAskAt(attempt, tx.now) : null });
  if (!attempt) return undefined;
  const { id, pixKeyType, pixKey, payeeCpf } = attempt;
  const transfer = { id, amountCents, pixKeyType, pixKey, payeeCpf, payerCnpj };
  return { payoutId, transfer, isNew, stillOwed: step !== null };
}

/** Sends a new attempt. An older one is asked about first, and sent again, under the same id, only if it never arrived. */
async function converse(rail: AutomaticRail, { transfer, isNew, stillOwed }: Call): Promise<TransferState> {
  if (!isNew) {
    const known = await rail.ask(transfer);
    if (known.status !== "not_found") return known;
    if (!stillOwed) return { status: "processing" };
  }
  const sent = await rail.send(transfer);
  if (sent.status !== "already_exists") return sent;
  const known = await rail.ask(transfer);
  return known.status === "not_found" ? { status: "processing" } : known;
}

async function outcomeOf(ctx: Context, rail: AutomaticRail, call: Call): Promise<Outcome> {
  try {
    const state = await converse(rail, call);
    if (state.status === "paid") return { type: "paid", providerRef: state.reference, amountCents: state.amountCents };
    if (state.status === "rejected") return { type: "rejected", reason: rejectionOf(state.code), bankCode: state.code };
  } catch (error) {
    // An adapter's message may quote the key or a token, so only the kind of error is logged.
    ctx.log.warn(
      { attemptId: call.transfer.id, kind: (error as Error | undefined)?.name },
      "The Pix rail gave no answer",
    );
  }
  return { type: "processing" };
}

/** Sends what is due and asks about what is unanswered. The bank is called between transactions, never inside one. */
export async function driveAutomaticRail(ctx: Context): Promise<number> {
  const rail = ctx.gateways.pixRail;
  const due = await ctx.db
    .select({ id: payouts.id, payerCnpj: organisations.cnpj })
    .from(payouts)
    .innerJoin(organisations, eq(organisations.id, payouts.orgId))
    // With the adapter gone, what was never sent goes to the organisation, and what was sent waits for its return.
    .where(and(lte(payouts.dueAt, ctx.clock.now()), rail ? undefined : eq(payouts.step, "send")))
    .orderBy(payouts.dueAt)
    .limit(callsAtOnce);

  const calls: Call[] = [];
  let handled = 0;
  for (const row of due) {
    let call: Call | undefined;
    const committed = await sweepEach(ctx, [row], async (tx, { id, payerCnpj }) => {
      call = await claim(tx, id, payerCnpj);
      return true;
    });
    // Nothing goes to the bank under an id that was not stored.
    if (committed && call) calls.push(call);
    handled += committed;
  }
  if (!rail) return handled;

  const answers = await Promise.all(
    calls.map(async (call) => ({ ...call, outcome: await outcomeOf(ctx, rail, call) })),
  );
  await sweepEach(
    ctx,
    answers.filter(({ outcome }) => outcome.type !== "processing"),
    async (tx, { payoutId, transfer, outcome }) =>
      (await applyOutcome(tx, await lockPayout(tx, payoutId), transfer.id, outcome, null)) !== "none",
  );
  return handled;
}
