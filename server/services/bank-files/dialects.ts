import { bancoDoBrasil } from "@/server/services/bank-files/banks/banco-do-brasil";
import { bradesco } from "@/server/services/bank-files/banks/bradesco";
import { inter } from "@/server/services/bank-files/banks/inter";
import { itau } from "@/server/services/bank-files/banks/itau";
import { santander } from "@/server/services/bank-files/banks/santander";
import { sicoob } from "@/server/services/bank-files/banks/sicoob";
import { standardCodes, type CodeTable, type Dialect } from "@/server/services/bank-files/dialect";
import type { BankAccount } from "@/shared/rules/bank-account";
import type { CodeMeaning, ReadCode } from "@/shared/rules/bank-codes";
import type { Refusal } from "@/shared/rules/refusal";

export const dialects: Dialect[] = [bancoDoBrasil, bradesco, inter, itau, santander, sicoob];

export const dialectOf = (bankCode: string): Dialect | undefined => dialects.find(({ code }) => code === bankCode);

/** A bank that we write no files for can still answer one that an earlier version made. */
export const codeTablesOf = (bankCode: string): CodeTable[] => dialectOf(bankCode)?.codes ?? [standardCodes];

export function readCodes(bankCode: string, codes: string[]): ReadCode[] {
  const rows = codeTablesOf(bankCode).flatMap((table) => Object.entries(table)) as [CodeMeaning, string][];
  return codes.map((code) => ({
    code,
    meaning: rows.find(([, listed]) => listed.split(" ").includes(code))?.[0] ?? null,
  }));
}

type CheckedAccount =
  | { dialect: Dialect; account: BankAccount; refusals?: undefined }
  | { refusals: Partial<Record<keyof BankAccount, Refusal>> };

/** The account with only what its bank needs, or why each field will not do for that bank. */
export function checkAccount({ bankCode, branch, account, agreement }: BankAccount): CheckedAccount {
  const dialect = dialectOf(bankCode);
  if (!dialect) return { refusals: { bankCode: { code: "bank_not_supported" } } };

  const refusals: Partial<Record<keyof BankAccount, Refusal>> = {};
  const details = { bank: dialect.name, length: dialect.agreement?.length ?? 0 };
  if (dialect.branch?.needsDigit && !branch.includes("-")) refusals.branch = { code: "branch_digit_needed", details };
  if (dialect.branch && !branch) refusals.branch = { code: "required" };
  const number = dialect.agreement && (dialect.agreement.form ?? /(.+)/).exec(agreement.replaceAll(" ", ""))?.[1];
  if (dialect.agreement && !number) refusals.agreement = { code: agreement ? "agreement_digits" : "required", details };

  if (Object.keys(refusals).length > 0) return { refusals };
  return { dialect, account: { bankCode, account, branch: dialect.branch ? branch : "", agreement: number ?? "" } };
}
