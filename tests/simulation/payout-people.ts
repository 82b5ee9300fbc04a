// People do only what a screen asks of them, so a debt that asks nobody stays unpaid and fails the run.
import { and, eq, isNotNull, isNull } from "drizzle-orm";
import { cases } from "@/drizzle/cases";
import { payouts } from "@/drizzle/payouts";
import { recordAsPaid } from "@/server/demo/payments";
import { perform } from "@/server/demo/perform";
import { lockAllocation } from "@/server/services/allocations/changes";
import { awardHours } from "@/server/services/awards/award";
import { downloadRemittance } from "@/server/services/bank-files/downloads";
import { closeCases, openCase } from "@/server/services/cases/open-case";
import { transact } from "@/server/services/context";
import { holdPayouts, releasePayouts } from "@/server/services/payouts/corrections";
import { listTransfers } from "@/server/services/payouts/transfer-queries";
import { listPayees } from "@/server/services/payouts/unpaid";
import { Refused } from "@/server/services/refused";
import { createBankFile, voidBankFile } from "@/shared/contracts/bank-files";
import { decidePayoutCase } from "@/shared/contracts/payments";
import { changePaidAs, retryPayout } from "@/shared/contracts/payouts";
import * as routes from "@/shared/contracts/transfers";
import { password } from "../support/cast";
import { takeRemittance } from "./payout-banks";

const reason = "Checked with the bank.";
const company = { legalName: "Souza Saúde Ltda", cnpj: "11222333000181" };
const atTheCounter = {
  paid: 76,
  only_says_so: 4,
  not_tried: 6,
  passing_fault: 6,
  refused_key: 4,
  no_funds: 2,
  other_refusal: 2,
};
const patienceTurns = 4;

/** Everyone acts at once, so a screen can be out of date. They look again on the next turn. */
const unlessStale = (act) =>
  act.catch((error) => {
    if (!(error instanceof Refused) || (error.status !== 409 && error.refusal.code !== "withholdings_leave_nothing"))
      throw error;
  });

const onAllocation = ({ ctx }, id, work) => transact(ctx, async (tx) => work(tx, await lockAllocation(tx, id)));
const decided = { actorId: null, action: "hours_decided" };

/** Some hours meet late evidence a turn or two after their approval, and are corrected on the turn after that. */
export async function decideHours(sim, awards) {
  for (const late of sim.lateEvidence.splice(0)) {
    await onAllocation(sim, late.id, async (tx, locked) => {
      if (late.turn === sim.turn) {
        await openCase(tx, locked, { kind: "late_evidence" });
        await holdPayouts(tx, locked);
      } else if (late.turn < sim.turn) {
        await closeCases(tx, locked, { kinds: ["late_evidence"] });
        await awardHours(tx, locked, { minutes: late.minutes, final: true }, decided);
        await releasePayouts(tx, locked);
      }
    });
    if (late.turn < sim.turn) sim.tally("corrections");
    else sim.lateEvidence.push(late);
  }
  for (const { id, ...award } of awards) {
    await onAllocation(sim, id, (tx, locked) => awardHours(tx, locked, award, decided));
    if (!award.final || sim.random() > 0.1) continue;
    const minutes = Number(sim.draw({ 0: 1, 200: 2, 500: 4, 700: 3 }));
    sim.lateEvidence.push({ id, minutes, turn: sim.turn + 1 + Math.floor(sim.random() * 2) });
  }
}

async function answerCodes(sim, manager) {
  const { ctx } = sim;
  for (const { id } of (await listTransfers(ctx, manager, { status: "processing", limit: 1000 })).items) {
    const { pixCode, netCents, payee, withholdings } = await perform(ctx, manager, routes.readTransfer, { id });
    const outcome = pixCode ? sim.draw(atTheCounter) : "not_tried";
    const challenge = (route) =>
      perform(
        ctx,
        sim.people.find(({ userId }) => userId === payee.id),
        route,
        { id, body: { reason } },
      );
    if (outcome === "paid") {
      sim.moved.push({ id: pixCode.attemptId, amountCents: netCents });
      await recordAsPaid(ctx, manager, id);
      if (withholdings.length > 0 && sim.random() < 0.3) await challenge(routes.challengeWithholdings);
    } else if (outcome === "only_says_so") {
      await recordAsPaid(ctx, manager, id);
      await challenge(routes.reportTransferMissing);
    } else {
      await perform(ctx, manager, routes.recordTransferRefusal, { id, body: { reason: outcome } });
    }
  }
}

async function payByFile(sim, manager, payoutIds) {
  const { ctx } = sim;
  for (const { id } of sim.files.filter((file) => file.manager === manager && file.turn + patienceTurns === sim.turn)) {
    await unlessStale(perform(ctx, manager, voidBankFile, { id, body: { cancelledAtBank: true } }));
  }
  const file =
    payoutIds.length > 0 && (await unlessStale(perform(ctx, manager, createBankFile, { body: { payoutIds } })));
  if (!file) return;
  sim.files.push({ id: file.id, manager, turn: sim.turn });
  const remittance = await unlessStale(downloadRemittance(ctx, manager, file.id));
  if (remittance) takeRemittance(sim, manager, remittance.content);
}

export async function managerActs(sim, { manager, rail }) {
  const { ctx, random } = sim;
  const act = (route, request) => unlessStale(perform(ctx, manager, route, request));
  if (rail === "pix_code") await answerCodes(sim, manager);
  const { items } = await listPayees(ctx, manager, { status: "pending", limit: 1000 });
  for (const { duePayoutIds, laterPayoutIds, dueCents, laterCents, withheldCents } of items) {
    const [payoutIds, cents] = dueCents > 0 ? [duePayoutIds, dueCents] : [laterPayoutIds, laterCents];
    if (cents === 0) continue;
    const withholdings = random() < 0.3 ? [{ kind: "inss", amountCents: Math.ceil(cents * 0.11) }] : [];
    const body = { payoutIds, withholdings };
    if (rail === "pix_code" && (dueCents > 0 || random() < 0.05)) await act(routes.createTransfer, { body });
    else if (withholdings.length > 0 || (dueCents > 0 && withheldCents >= dueCents))
      await act(routes.enterWithholdings, { body });
  }
  if (rail === "bank_file")
    await payByFile(
      sim,
      manager,
      items.flatMap(({ duePayoutIds }) => duePayoutIds),
    );
  if (rail !== "automatic") return;
  const returned = await ctx.db
    .select()
    .from(payouts)
    .where(and(eq(payouts.orgId, manager.orgId), eq(payouts.step, "pay")));
  for (const { id } of returned) await act(retryPayout, { id });
}

export async function professionalsAct({ ctx, people, random, tally }) {
  const refused = await ctx.db.select().from(payouts).where(eq(payouts.step, "correct_key"));
  const asked = new Set(refused.map(({ professionalId }) => professionalId));
  for (const person of people.filter(({ userId }) => asked.has(userId) || random() < 0.01)) {
    const own = { pixKeyType: "email", pixKey: `key-${tally("payeeChanges")}@example.com` };
    const paidAs = random() < 0.3 ? { company, pixKeyType: "cnpj", pixKey: company.cnpj } : own;
    await perform(ctx, person, changePaidAs, { body: { ...paidAs, password } });
  }
}

/** Money that moved in excess is given back here and nowhere else, so paying twice with no case fails the audit. */
export async function reviewerActs({ ctx, reviewer, random, tally, moved }) {
  const open = await ctx.db
    .select()
    .from(cases)
    .where(and(isNull(cases.closedAt), isNotNull(cases.transferId)));
  for (const { id, kind, transferId } of open) {
    const { decisions } = await perform(ctx, reviewer, routes.readTransferCase, { id });
    const liked = {
      payout_mismatch: [random() < 0.5 ? "confirm" : "retry", "dismiss"],
      payout_failed: ["retry", "dismiss"],
      payout_unconfirmed: ["dismiss"],
      payout_not_received: ["void"],
      withholding_challenged: ["lower_withholdings"],
    }[kind];
    const body = { decision: liked.find((decision) => decisions.includes(decision)), reason };
    if (!body.decision || !(await unlessStale(perform(ctx, reviewer, decidePayoutCase, { id, body })))) continue;
    tally(`cases: ${kind}`);
    if (kind !== "payout_mismatch") continue;

    const { attempts, netCents } = await perform(ctx, reviewer, routes.readTransfer, { id: transferId });
    for (const attempt of attempts) {
      const movedCents = moved.reduce((sum, payment) => sum + (payment.id === attempt.id ? payment.amountCents : 0), 0);
      moved.push({ id: attempt.id, amountCents: (attempt.status === "paid" ? netCents : 0) - movedCents });
    }
  }
}
