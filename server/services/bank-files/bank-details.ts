import { getBankByCode } from "@brazilian-utils/brazilian-utils/get-bank-by-code";
import { eq } from "drizzle-orm";
import { bankDetails } from "@/drizzle/bank-files";
import { onlyRow } from "@/server/db/database";
import { orgIdOf, type Actor } from "@/server/services/actor";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { recordHistory } from "@/server/services/history/record";
import { refreshScreens } from "@/server/services/signals";
import type { BankDetails } from "@/shared/contracts/bank-files";
import type { BankAccount } from "@/shared/rules/bank-account";

type Row = typeof bankDetails.$inferSelect;

export function bankNameOf(bankCode: string): string | null {
  return getBankByCode(bankCode)?.name ?? null;
}

function shown({ account, nextFileNumber }: Row): BankDetails {
  return { ...account, bankName: bankNameOf(account.bankCode), nextFileNumber };
}

export async function readBankDetails(ctx: Context, actor: Actor): Promise<{ details: BankDetails | null }> {
  const [row] = await ctx.db
    .select()
    .from(bankDetails)
    .where(eq(bankDetails.orgId, orgIdOf(actor)));
  return { details: row ? shown(row) : null };
}

/** Taken before any payout's lock, so that an organisation's files are made, voided and answered one at a time. */
export async function lockBankDetails(tx: Transaction, orgId: string): Promise<Row | undefined> {
  const [row] = await tx.db.select().from(bankDetails).where(eq(bankDetails.orgId, orgId)).for("no key update");
  return row;
}

/** Files that were already made keep the account that they were made with. */
export function saveBankDetails(
  ctx: Context,
  actor: Actor,
  { nextFileNumber, ...account }: BankAccount & { nextFileNumber?: number },
): Promise<BankDetails> {
  const orgId = orgIdOf(actor);
  return transact(ctx, async (tx) => {
    const saved = await tx.db
      .insert(bankDetails)
      .values({ orgId, account, nextFileNumber: nextFileNumber ?? 1 })
      .onConflictDoUpdate({ target: bankDetails.orgId, set: { account, nextFileNumber } })
      .returning();
    await recordHistory(tx, "organisation", orgId, { actorId: actor.userId, action: "bank_details_saved" });
    refreshScreens(tx, { orgId }, ["payouts"]);
    return shown(onlyRow(saved));
  });
}
