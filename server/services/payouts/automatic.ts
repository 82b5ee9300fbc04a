import { addMilliseconds } from "date-fns/addMilliseconds";
import { and, eq, isNull, lte, ne } from "drizzle-orm";
import { organisations } from "@/drizzle/organisations";
import { payouts } from "@/drizzle/payouts";
import { transfers, type AttemptRow, type TransferRow } from "@/drizzle/transfers";
import { onlyRow } from "@/server/db/database";
import type { AutomaticRail, Transfer, TransferState } from "@/server/gateways/pix/automatic-rail";
import type { Context, Transaction } from "@/server/services/context";
import { paymentsHeld } from "@/server/services/payment-hold";
import { callOff } from "@/server/services/payouts/call-off";
import { atLastAttempt, lockAttempt, lockTransfer, lockUnpaid } from "@/server/services/payouts/lock";
import { applyOutcome } from "@/server/services/payouts/outcomes";
import { currentPayee } from "@/server/services/payouts/payee";
import { sendDueNotice } from "@/server/services/payouts/queue";
import { grossOf, orderFor, placeOrders, startAttempts, type Started } from "@/server/services/payouts/start-transfers";
import { changePayouts, changeTransfer } from "@/server/services/payouts/state";
import { refreshBothSides } from "@/server/services/payouts/notices";
import { sweepEach } from "@/server/services/sweep-each";
import { rejectionOf, type Outcome } from "@/shared/rules/outcomes";
import { isCnpj } from "@/shared/rules/pix-key";
import { withholdingsRefusal } from "@/shared/rules/withholdings";

const callsAtOnce = 20;
const soonestAskMs = 30_000;
const latestAskMs = 600_000;

interface Call {
  transfer: TransferRow;
  attemptId: string;
  isNew: boolean;
  /** An older attempt may have paid the same debt, so this one is given up if it never reached the bank. */
  isDoubted?: boolean;
}

/** The longer a bank stays silent, the less often it is asked. */
function nextAskAt({ startedAt }: AttemptRow, now: Date): Date {
  const silentMs = now.getTime() - startedAt.getTime();
  return addMilliseconds(now, Math.min(Math.max(silentMs / 2, soonestAskMs), latestAskMs));
}

/** Stores when to ask about the attempt, so that a crash after this loses nothing and no other process sends it. */
async function claim(tx: Transaction, started: Started, isNew: boolean): Promise<Call> {
  await changeTransfer(tx, started, { dueAt: nextAskAt(started.attempt, tx.now) });
  return { transfer: started.transfer, attemptId: started.attempt.id, isNew };
}

/** Starts one transfer for all that is due to this payee. */
async function claimPayee(tx: Transaction, pair: { orgId: string; professionalId: string }): Promise<Call | undefined> {
  const hers = and(eq(payouts.orgId, pair.orgId), eq(payouts.professionalId, pair.professionalId));
  const queued = await lockUnpaid(tx, hers, eq(payouts.step, "send"), isNull(payouts.transferId));
  const reached = queued.filter(({ payout }) => payout.dueAt && payout.dueAt <= tx.now);
  // One pay date begins at different instants at sites in different time zones.
  const payDates = reached.flatMap(({ payout }) => payout.payDate ?? []);
  const due = queued.filter((lock) => reached.includes(lock) || payDates.includes(lock.payout.payDate ?? ""));
  if (due.length === 0) return undefined;

  const order = orderFor(await currentPayee(tx, pair), due);
  if (order.payee.automatic && !withholdingsRefusal(grossOf(due), order.withholdings)) {
    return claim(tx, onlyRow(await placeOrders(tx, [order], "automatic", null)), true);
  }
  await changePayouts(tx, due, { move: "list" });
  await sendDueNotice(tx, due);
  refreshBothSides(tx, due);
  return undefined;
}

/** Tries a transfer again after a passing fault, or asks about one that has had no answer. */
async function claimTransfer(tx: Transaction, { id }: { id: string }): Promise<Call | undefined> {
  const locked = atLastAttempt(await lockTransfer(tx, id));
  const { state, dueAt } = locked.transfer;
  if (!dueAt || dueAt > tx.now) return undefined;
  const payee = await currentPayee(tx, locked.transfer);
  if (state === "at_bank") {
    const isDoubted = locked.payouts.some(
      ({ payout }) => payout.transferId !== id || payee.doubtedPayoutIds.includes(payout.id),
    );
    return { ...(await claim(tx, locked, false)), isDoubted };
  }
  if (!payee.automatic) return callOff(tx, locked, null).then(() => undefined);
  await changeTransfer(tx, locked, { move: "send", failureReason: null });
  const next = { number: locked.attempt.number + 1, startedBy: null };
  return claim(tx, onlyRow(await startAttempts(tx, [locked], next)), true);
}

function forAdapter({ transfer, attemptId }: Call, payerCnpj: string): Transfer {
  const { netCents, pixKeyType, pixKey, payeeDocument } = transfer;
  const holder = isCnpj(payeeDocument) ? { payeeCnpj: payeeDocument } : { payeeCpf: payeeDocument };
  return { id: attemptId, amountCents: netCents, pixKeyType, pixKey, ...holder, payerCnpj };
}

type Answer = TransferState | { status: "not_found" };

/** Sends a new attempt. An older one is asked about first, and sent again, under the same id, only if it never arrived. */
async function converse(rail: AutomaticRail, transfer: Transfer, isNew: boolean, maySend: boolean): Promise<Answer> {
  if (!isNew) {
    const known = await rail.ask(transfer);
    if (known.status !== "not_found" || !maySend) return known;
  }
  const sent = await rail.send(transfer);
  return sent.status === "already_exists" ? rail.ask(transfer) : sent;
}

function outcomeIn(answer: Answer): Outcome {
  if (answer.status === "paid") {
    return { type: "paid", providerRef: answer.reference, amountCents: answer.amountCents, paidOn: answer.paidOn };
  }
  if (answer.status !== "rejected") return { type: "processing" };
  return { type: "rejected", reason: rejectionOf(answer.code), bankCode: answer.code };
}

async function record(tx: Transaction, { attemptId, answer }: Call & { answer: Answer }): Promise<boolean> {
  const locked = await lockAttempt(tx, attemptId);
  if (answer.status !== "not_found") await applyOutcome(tx, locked, outcomeIn(answer), null);
  else if (locked.attempt.status === "live") await callOff(tx, locked, null);
  return true;
}

interface Due {
  payerCnpj: string;
  claim: (tx: Transaction) => Promise<Call | undefined>;
}

async function whatIsDue(ctx: Context, isHeld: boolean): Promise<Due[]> {
  const now = ctx.clock.now();
  const begun = await ctx.db
    .select({ id: transfers.id, payerCnpj: organisations.cnpj })
    .from(transfers)
    .innerJoin(organisations, eq(organisations.id, transfers.orgId))
    .where(
      and(
        lte(transfers.dueAt, now),
        // With the adapter gone, what was never sent goes to the organisation, and what was sent waits for its return.
        ctx.gateways.pixRail ? undefined : ne(transfers.state, "at_bank"),
        isHeld ? eq(transfers.state, "at_bank") : undefined,
      ),
    )
    .orderBy(transfers.dueAt)
    .limit(callsAtOnce);
  const payees = await ctx.db
    .selectDistinct({ orgId: payouts.orgId, professionalId: payouts.professionalId, payerCnpj: organisations.cnpj })
    .from(payouts)
    .innerJoin(organisations, eq(organisations.id, payouts.orgId))
    .where(lte(payouts.dueAt, now))
    .limit(isHeld ? 0 : callsAtOnce);
  return [
    ...begun.map((row): Due => ({ ...row, claim: (tx) => claimTransfer(tx, row) })),
    ...payees.map((row): Due => ({ ...row, claim: (tx) => claimPayee(tx, row) })),
  ];
}

/** Sends what is due and asks about what is unanswered. The bank is called between transactions, never inside one. */
export async function driveAutomaticRail(ctx: Context): Promise<number> {
  const rail = ctx.gateways.pixRail;
  const isHeld = await paymentsHeld(ctx);
  const calls: (Call & { payerCnpj: string })[] = [];
  let handled = 0;
  for (const due of await whatIsDue(ctx, isHeld)) {
    let call: Call | undefined;
    const committed = await sweepEach(ctx, [due], async (tx) => {
      call = await due.claim(tx);
      return true;
    });
    // Nothing goes to the bank under an id that was not stored.
    if (committed && call) calls.push({ ...call, payerCnpj: due.payerCnpj });
    handled += committed;
  }
  if (!rail) return handled;

  const answered = await Promise.all(
    calls.map(async (call) => {
      try {
        const answer = await converse(rail, forAdapter(call, call.payerCnpj), call.isNew, !isHeld && !call.isDoubted);
        const isFinal = answer.status === "not_found" ? call.isDoubted : answer.status !== "processing";
        return isFinal ? [{ ...call, answer }] : [];
      } catch (error) {
        // An adapter's message may quote the key or a token, so only the kind of error is logged.
        const kind = (error as Error | undefined)?.name;
        ctx.log.warn({ attemptId: call.attemptId, kind }, "The Pix rail gave no answer");
        return [];
      }
    }),
  );
  await sweepEach(ctx, answered.flat(), record);
  return handled;
}
