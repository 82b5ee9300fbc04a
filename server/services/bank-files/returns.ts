import { and, eq, inArray, isNull } from "drizzle-orm";
import { bankFiles } from "@/drizzle/bank-files";
import { organisations } from "@/drizzle/organisations";
import { onlyRow } from "@/server/db/database";
import { orgIdOf, type Actor } from "@/server/services/actor";
import { bankNameOf, lockBankDetails } from "@/server/services/bank-files/bank-details";
import { selectFiled, type FiledPayment } from "@/server/services/bank-files/queries";
import { readReturn, type BankAnswer, type BankReturn } from "@/server/services/bank-files/read-return";
import { fileOfBatch } from "@/server/services/bank-files/refused-batch";
import { refuseLine } from "@/server/services/bank-files/return-lines";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { lockAttempt } from "@/server/services/payouts/lock";
import { applyOutcome } from "@/server/services/payouts/outcomes";
import { found } from "@/server/services/refused";
import { refreshScreens } from "@/server/services/signals";
import type { ReturnLine, ReturnReport } from "@/shared/contracts/bank-files";
import { outcomeOfCodes } from "@/shared/rules/bank-codes";
import { effectsForReviewer } from "@/shared/rules/outcomes";

function notOurs({ codes, outcome, ...answer }: BankAnswer): ReturnLine {
  return {
    ...answer,
    codes: codes.map(({ code }) => code),
    meanings: codes,
    rejection: outcome.type === "rejected" ? outcome.reason : null,
    ...{ result: "not_ours", forReviewer: false, transferId: null, payout: null },
  };
}

async function applyAnswer(
  tx: Transaction,
  actor: Actor,
  answer: BankAnswer,
  filed: FiledPayment,
): Promise<ReturnLine> {
  const locked = await lockAttempt(tx, filed.attempt.id, actor);
  const waits = answer.outcome.type === "processing" && locked.attempt.status === "live";
  const effect = await applyOutcome(tx, locked, answer.outcome, actor.userId);
  const { step } = found(locked.payouts[0]).payout;
  const unchanged = waits ? "waits" : "known";
  return {
    ...notOurs(answer),
    result: effect === "none" ? unchanged : effect,
    forReviewer: effectsForReviewer.some((one) => one === effect) || (effect === "rejects" && step === "review"),
    transferId: filed.transfer.id,
    payout: { id: filed.payoutId, amountCents: filed.transfer.netCents, step, payeeName: filed.shownName || null },
  };
}

/** What was said of a whole batch is said of each payment in it. */
async function spreadBatches(
  tx: Transaction,
  orgId: string,
  said: BankReturn,
): Promise<{ answers: BankAnswer[]; batches: ReturnReport["batches"] }> {
  const [answers, batches] = [[...said.answers], [] as ReturnReport["batches"]];
  for (const batch of said.batches) {
    const { line, codes } = batch;
    // A return that lists payments is about more than one batch, so its header does not name this one's file.
    const file =
      said.answers.length + said.batches.length === 1 ? await fileOfBatch(tx, orgId, said, batch) : undefined;
    batches.push({ line, meanings: codes, fileNumber: file?.number ?? null });
    for (const { attempt, transfer } of file ? await selectFiled(tx, orgId, "fileId", [file.id]) : []) {
      answers.push({
        line,
        codes,
        reference: attempt.id,
        amountCents: transfer.netCents,
        outcome: outcomeOfCodes(codes),
      });
    }
  }
  return { answers, batches };
}

/** A code means one thing at one bank and its opposite at another. */
async function refuseAnotherBank(tx: Transaction, bankCode: string, fileIds: string[]): Promise<void> {
  const files = await tx.db.select().from(bankFiles).where(inArray(bankFiles.id, fileIds));
  const other = files.find(({ payer }) => payer.bankCode !== bankCode);
  if (!other) return;
  const [theirs = "", ours = ""] = [bankCode, other.payer.bankCode].map((code) => bankNameOf(code) ?? code);
  throw refuseLine("return_from_another_bank", 1, { theirs, ours, number: other.number });
}

async function applyFile(tx: Transaction, actor: Actor, file: Buffer): Promise<ReturnReport> {
  const orgId = orgIdOf(actor);
  const { cnpj } = onlyRow(await tx.db.select().from(organisations).where(eq(organisations.id, orgId)));
  const said = readReturn(file, cnpj);
  await lockBankDetails(tx, orgId);
  const { answers, batches } = await spreadBatches(tx, orgId, said);

  // A bank puts every payment of the account in one return, also those ordered from other systems.
  const references = answers.map(({ reference }) => reference);
  const payments = await selectFiled(tx, orgId, "attemptId", references);
  const fileIds = [...new Set(payments.map(({ fileId }) => fileId))];
  await refuseAnotherBank(tx, said.bankCode, fileIds);

  const ours = new Map(payments.map((payment) => [payment.attempt.id, payment]));
  const lines = [];
  for (const answer of answers) {
    const filed = ours.get(answer.reference);
    lines.push(filed ? await applyAnswer(tx, actor, answer, filed) : notOurs(answer));
  }
  await tx.db
    .update(bankFiles)
    .set({ answeredAt: tx.now })
    .where(and(inArray(bankFiles.id, fileIds), isNull(bankFiles.answeredAt)));
  refreshScreens(tx, { orgId }, ["payouts"]);
  return { lines, batches };
}

export function applyReturn(ctx: Context, actor: Actor, file: Buffer): Promise<ReturnReport> {
  return transact(ctx, (tx) => applyFile(tx, actor, file));
}

class Rehearsed extends Error {
  constructor(readonly report: ReturnReport) {
    super("Rolled back on purpose");
  }
}

/** Applies the file and rolls it back, so that the preview cannot differ from the real thing. */
export function previewReturn(ctx: Context, actor: Actor, file: Buffer): Promise<ReturnReport> {
  return transact(ctx, async (tx) => {
    throw new Rehearsed(await applyFile(tx, actor, file));
  }).catch((error: unknown) => {
    if (error instanceof Rehearsed) return error.report;
    throw error;
  });
}
