import { and, eq, inArray } from "drizzle-orm";
import { bankDetails, bankFileLines, bankFiles } from "@/drizzle/bank-files";
import { organisations } from "@/drizzle/organisations";
import { payouts } from "@/drizzle/payouts";
import { transferAttempts, transferLines } from "@/drizzle/transfers";
import { idsOf } from "@/server/db/by-ids";
import { onlyRow } from "@/server/db/database";
import { orgIdOf, type Actor } from "@/server/services/actor";
import { lockBankDetails, usableAccount } from "@/server/services/bank-files/bank-details";
import { fileWithPayments, readBankFile, type FileDetail, type WholeFile } from "@/server/services/bank-files/queries";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { recordHistory } from "@/server/services/history/record";
import { voidAttempts } from "@/server/services/payouts/call-off";
import { startTransfers } from "@/server/services/payouts/start-transfers";
import { badValue, conflict, Refused } from "@/server/services/refused";
import { refreshScreens } from "@/server/services/signals";
import { maxFileNumber, maxPayeesInFile } from "@/shared/contracts/bank-files";

/** Names the file that already has the payout, so that a manager whose first reply was lost is led to it. */
async function asTaken(tx: Transaction, error: unknown): Promise<unknown> {
  const taken = ["payout_is_processing", "payout_is_paid", "payout_is_failed"];
  if (!(error instanceof Refused) || !taken.includes(error.refusal.code)) return error;
  const payoutId = String(error.refusal.details?.payoutId);
  const [holder] = await tx.db
    .select({ fileId: bankFileLines.fileId })
    .from(payouts)
    .innerJoin(transferAttempts, eq(transferAttempts.transferId, payouts.transferId))
    .innerJoin(bankFileLines, eq(bankFileLines.attemptId, transferAttempts.id))
    .where(eq(payouts.id, payoutId));
  return conflict("bank_file_payout_taken", { payoutId, ...holder });
}

async function fileTransfers(tx: Transaction, actor: Actor, payoutIds: string[]): Promise<FileDetail> {
  const orgId = orgIdOf(actor);
  const details = await lockBankDetails(tx, orgId);
  if (!details) throw conflict("bank_details_needed");
  const { account } = usableAccount(details.account);

  const started = await startTransfers(tx, actor, payoutIds, "bank_file").catch(async (error: unknown) => {
    throw await asTaken(tx, error);
  });
  if (started.length > maxPayeesInFile) {
    throw badValue({ code: "bank_file_too_many", details: { maximum: maxPayeesInFile } }, "payoutIds");
  }

  const number = details.nextFileNumber;
  const nextFileNumber = (number % maxFileNumber) + 1;
  await tx.db.update(bankDetails).set({ nextFileNumber }).where(eq(bankDetails.orgId, orgId));
  const { legalName, cnpj } = onlyRow(await tx.db.select().from(organisations).where(eq(organisations.id, orgId)));
  const values = { orgId, number, payer: { ...account, legalName, cnpj }, createdAt: tx.now, createdBy: actor.userId };
  const { id: fileId } = onlyRow(await tx.db.insert(bankFiles).values(values).returning());
  await tx.db
    .insert(bankFileLines)
    .values(started.map(({ attempt }, position) => ({ attemptId: attempt.id, fileId, position })));
  refreshScreens(tx, { orgId }, ["payouts"]);
  return readBankFile(tx, actor, fileId);
}

export function createBankFile(ctx: Context, actor: Actor, payoutIds: string[]): Promise<FileDetail> {
  return transact(ctx, (tx) => fileTransfers(tx, actor, payoutIds));
}

/** Its lines are kept, so that a return can still be matched if the bank pays after all. */
async function giveUp(
  tx: Transaction,
  actor: Actor,
  { file, payments }: WholeFile,
  cancelledAtBank: boolean,
): Promise<void> {
  if (file.answeredAt && !cancelledAtBank) throw conflict("bank_file_was_sent");
  if (file.answeredAt && file.waitingCount === 0) throw conflict("bank_file_finished");
  await voidAttempts(
    tx,
    actor,
    payments.map(({ attempt }) => attempt.id),
  );
  await tx.db.update(bankFiles).set({ voidedAt: tx.now, cancelledAtBank }).where(eq(bankFiles.id, file.id));
  const act = { actorId: actor.userId, action: "bank_file_voided", facts: { fileId: file.id, cancelledAtBank } };
  await recordHistory(tx, "organisation", file.orgId, act);
  refreshScreens(tx, { orgId: file.orgId }, ["payouts"]);
}

export function voidBankFile(
  ctx: Context,
  actor: Actor,
  fileId: string,
  cancelledAtBank: boolean,
): Promise<FileDetail> {
  return transact(ctx, async (tx) => {
    await lockBankDetails(tx, orgIdOf(actor));
    const whole = await fileWithPayments(tx, actor, fileId);
    if (!whole.file.voidedAt) await giveUp(tx, actor, whole, cancelledAtBank);
    return readBankFile(tx, actor, fileId);
  });
}

/** The new file has today's keys, a number of its own, and whatever of the old one is still to pay. */
export function replaceBankFile(ctx: Context, actor: Actor, fileId: string): Promise<FileDetail> {
  return transact(ctx, async (tx) => {
    await lockBankDetails(tx, orgIdOf(actor));
    const whole = await fileWithPayments(tx, actor, fileId);
    if (whole.file.voidedAt) throw conflict("bank_file_voided");
    await giveUp(tx, actor, whole, false);
    const transferIds = whole.payments.map(({ transfer }) => transfer.id);
    const unpaid = await tx.db
      .select({ id: payouts.id })
      .from(transferLines)
      .innerJoin(payouts, eq(payouts.id, transferLines.payoutId))
      .where(and(inArray(transferLines.transferId, transferIds), inArray(payouts.step, ["pay", "send"])));
    if (unpaid.length === 0) throw conflict("bank_file_finished");
    return fileTransfers(tx, actor, idsOf(unpaid));
  });
}
