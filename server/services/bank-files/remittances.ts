import { eq } from "drizzle-orm";
import { bankDetails, bankFileLines, bankFiles } from "@/drizzle/bank-files";
import { organisations } from "@/drizzle/organisations";
import { onlyRow } from "@/server/db/database";
import { orgIdOf, type Actor } from "@/server/services/actor";
import { bankNameOf, lockBankDetails } from "@/server/services/bank-files/bank-details";
import { fileWithPayments, readBankFile, type FileDetail } from "@/server/services/bank-files/queries";
import { transact, type Context } from "@/server/services/context";
import { recordHistory } from "@/server/services/history/record";
import { startAttempt, voidAttempt } from "@/server/services/payouts/attempts";
import { lockPayouts } from "@/server/services/payouts/lock";
import { conflict, found } from "@/server/services/refused";
import { refreshScreens } from "@/server/services/signals";
import { maxFileNumber } from "@/shared/contracts/bank-files";

export function createBankFile(ctx: Context, actor: Actor, payoutIds: string[]): Promise<FileDetail> {
  const orgId = orgIdOf(actor);
  return transact(ctx, async (tx) => {
    const details = await lockBankDetails(tx, orgId);
    if (!details) throw conflict("bank_details_needed");
    const { account, nextFileNumber: number } = details;
    const nextFileNumber = (number % maxFileNumber) + 1;
    await tx.db.update(bankDetails).set({ nextFileNumber }).where(eq(bankDetails.orgId, orgId));

    const { legalName, cnpj } = onlyRow(await tx.db.select().from(organisations).where(eq(organisations.id, orgId)));
    const payer = { ...account, bankName: bankNameOf(account.bankCode) ?? "", legalName, cnpj };
    const values = { orgId, number, payer, createdAt: tx.now, createdBy: actor.userId };
    const { id: fileId } = onlyRow(await tx.db.insert(bankFiles).values(values).returning());

    const distinctIds = [...new Set(payoutIds.map((payoutId) => payoutId.toLowerCase()))];
    const lines = [];
    for (const [position, locked] of (await lockPayouts(tx, distinctIds, actor)).entries()) {
      const { id: payoutId, status } = locked.payout;
      if (status !== "pending") throw conflict("bank_file_payout_taken", { payoutId });
      const attempt = await startAttempt(tx, locked, "bank_file", actor.userId);
      lines.push({ attemptId: attempt.id, fileId, position });
    }
    await tx.db.insert(bankFileLines).values(lines);
    refreshScreens(tx, { orgId }, ["payouts"]);
    return readBankFile(tx, actor, fileId);
  });
}

/** Its lines are kept, so that a return can still be matched if the file was sent after all. */
export function voidBankFile(ctx: Context, actor: Actor, fileId: string): Promise<FileDetail> {
  const orgId = orgIdOf(actor);
  return transact(ctx, async (tx) => {
    await lockBankDetails(tx, orgId);
    const { file, payments } = await fileWithPayments(tx, actor, fileId);
    if (file.voidedAt) return readBankFile(tx, actor, fileId);
    if (file.answeredAt) throw conflict("bank_file_was_sent");

    const attemptIds = new Map(payments.map(({ payout, attempt }) => [payout.id, attempt.id]));
    for (const locked of await lockPayouts(tx, [...attemptIds.keys()], actor)) {
      await voidAttempt(tx, locked, found(attemptIds.get(locked.payout.id)), actor.userId);
    }
    await tx.db.update(bankFiles).set({ voidedAt: tx.now }).where(eq(bankFiles.id, fileId));
    const act = { actorId: actor.userId, action: "bank_file_voided", facts: { fileId } };
    await recordHistory(tx, "organisation", orgId, act);
    refreshScreens(tx, { orgId }, ["payouts"]);
    return readBankFile(tx, actor, fileId);
  });
}
