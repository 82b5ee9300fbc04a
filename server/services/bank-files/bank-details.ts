import { getBankByCode } from "@brazilian-utils/brazilian-utils/get-bank-by-code";
import { eq } from "drizzle-orm";
import { bankDetails } from "@/drizzle/bank-files";
import { onlyRow } from "@/server/db/database";
import { orgIdOf, type Actor } from "@/server/services/actor";
import type { Dialect } from "@/server/services/bank-files/dialect";
import { checkAccount, dialectOf, dialects } from "@/server/services/bank-files/dialects";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { recordHistory } from "@/server/services/history/record";
import { conflict, Refused } from "@/server/services/refused";
import { refreshScreens } from "@/server/services/signals";
import type { Bank, BankDetails } from "@/shared/contracts/bank-files";
import type { BankAccount } from "@/shared/rules/bank-account";

type Row = typeof bankDetails.$inferSelect;

export function bankNameOf(bankCode: string): string | null {
  return dialectOf(bankCode)?.name ?? getBankByCode(bankCode)?.name ?? null;
}

function shown({ account, nextFileNumber }: Row): BankDetails {
  const { refusals } = checkAccount(account);
  const problem = refusals ? (refusals.bankCode ? "unsupported" : "incomplete") : null;
  return { ...account, bankName: bankNameOf(account.bankCode), nextFileNumber, problem };
}

export function usableAccount(stored: BankAccount): { dialect: Dialect; account: BankAccount } {
  const checked = checkAccount(stored);
  if (checked.refusals) throw conflict(checked.refusals.bankCode ? "bank_not_supported" : "bank_details_needed");
  return checked;
}

const banks: Bank[] = dialects.map(({ code, name, service, branch = null, agreement }) => ({
  ...{ code, name, service, branch },
  agreement: agreement ? { term: agreement.term, length: agreement.length } : null,
}));

export async function readBankDetails(
  ctx: Context,
  actor: Actor,
): Promise<{ details: BankDetails | null; banks: Bank[] }> {
  const [row] = await ctx.db
    .select()
    .from(bankDetails)
    .where(eq(bankDetails.orgId, orgIdOf(actor)));
  return { details: row ? shown(row) : null, banks };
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
  { nextFileNumber, ...typed }: BankAccount & { nextFileNumber?: number },
): Promise<BankDetails> {
  const orgId = orgIdOf(actor);
  const checked = checkAccount(typed);
  if (checked.refusals) throw new Refused(422, { code: "invalid" }, checked.refusals);
  const { account } = checked;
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
