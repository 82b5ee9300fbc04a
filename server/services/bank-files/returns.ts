import { and, eq, inArray, isNull } from "drizzle-orm";
import { bankFiles } from "@/drizzle/bank-files";
import { organisations } from "@/drizzle/organisations";
import { onlyRow } from "@/server/db/database";
import { orgIdOf, type Actor } from "@/server/services/actor";
import { lockBankDetails } from "@/server/services/bank-files/bank-details";
import { selectFiled, type FiledPayment } from "@/server/services/bank-files/queries";
import { readReturn, type BankAnswer } from "@/server/services/bank-files/read-return";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { applyOutcome } from "@/server/services/payouts/outcomes";
import { lockPayout } from "@/server/services/payouts/lock";
import { refreshScreens } from "@/server/services/signals";
import type { ReturnLine } from "@/shared/contracts/bank-files";

interface Report {
  lines: ReturnLine[];
}

function reported(answer: BankAnswer, result: ReturnLine["result"], payout: ReturnLine["payout"]): ReturnLine {
  return { ...answer, result, payout, rejection: answer.outcome.type === "rejected" ? answer.outcome.reason : null };
}

async function applyAnswer(
  tx: Transaction,
  actor: Actor,
  answer: BankAnswer,
  { attempt, payout, shownName }: FiledPayment,
): Promise<ReturnLine> {
  const locked = await lockPayout(tx, payout.id, actor);
  const effect = await applyOutcome(tx, locked, attempt.id, answer.outcome, actor.userId);
  const { id, amountCents, step } = locked.payout;
  const waits = answer.outcome.type === "processing" && attempt.status === "live" && step === "upload_return";
  const unchanged = waits ? "waits" : "known";
  return reported(answer, effect === "none" ? unchanged : effect, {
    id,
    amountCents,
    step,
    payeeName: shownName || null,
  });
}

async function applyFile(tx: Transaction, actor: Actor, file: Buffer): Promise<Report> {
  const orgId = orgIdOf(actor);
  const { cnpj } = onlyRow(await tx.db.select().from(organisations).where(eq(organisations.id, orgId)));
  const answers = readReturn(file, cnpj);
  await lockBankDetails(tx, orgId);

  // A bank puts every payment of the account in one return, also those ordered from other systems.
  const references = answers.map(({ reference }) => reference);
  const payments = await selectFiled(tx, orgId, "attemptId", references);
  const lines = answers.map((answer) => reported(answer, "not_ours", null));
  for (const payment of payments.toSorted((a, b) => a.payout.id.localeCompare(b.payout.id))) {
    for (const [index, answer] of answers.entries()) {
      if (answer.reference === payment.attempt.id) lines[index] = await applyAnswer(tx, actor, answer, payment);
    }
  }
  const fileIds = [...new Set(payments.map(({ fileId }) => fileId))];
  await tx.db
    .update(bankFiles)
    .set({ answeredAt: tx.now })
    .where(and(inArray(bankFiles.id, fileIds), isNull(bankFiles.answeredAt)));
  refreshScreens(tx, { orgId }, ["payouts"]);
  return { lines };
}

export function applyReturn(ctx: Context, actor: Actor, file: Buffer): Promise<Report> {
  return transact(ctx, (tx) => applyFile(tx, actor, file));
}

class Rehearsed extends Error {
  constructor(readonly report: Report) {
    super("Rolled back on purpose");
  }
}

/** Applies the file and rolls it back, so that the preview cannot differ from the real thing. */
export function previewReturn(ctx: Context, actor: Actor, file: Buffer): Promise<Report> {
  return transact(ctx, async (tx) => {
    throw new Rehearsed(await applyFile(tx, actor, file));
  }).catch((error: unknown) => {
    if (error instanceof Rehearsed) return error.report;
    throw error;
  });
}
