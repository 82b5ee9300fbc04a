import type { Reading } from "@/shared/rules/refusal";
import { visibleText } from "@/shared/rules/typed-text";

/**
 * The account that an organisation pays from. `branch` is `1234` or `1234-5`, and `account` is `12345-6`. What its
 * bank does not ask for is empty.
 */
export interface BankAccount {
  bankCode: string;
  branch: string;
  account: string;
  agreement: string;
}

export interface Payer extends BankAccount {
  legalName: string;
  cnpj: string;
}

/** Banks keep Brasília's calendar, wherever the payer is. */
export const bankTimeZone = "America/Sao_Paulo";

const withoutDots = (text: string): string => visibleText(text).replaceAll(".", "").toUpperCase();

/** `341`, `1` or `341 - Itaú`, as three digits. */
export function readBankCode(text: string): Reading<string> {
  const [, code] = /^0*([1-9]\d{0,2})(?:[ -]+\p{L}.*)?$/u.exec(visibleText(text)) ?? [];
  return code ? { value: code.padStart(3, "0") } : { refusal: { code: "bank_code_format" } };
}

/** Five digits with no hyphen are refused: the last may or may not be a check digit. */
export function readBranch(text: string): Reading<string> {
  const typed = withoutDots(text);
  const [, number, digit] = /^(\d{1,4})$/.exec(typed) ?? /^0?(\d{1,4})(?:[ /-]+|(?=[XP]))([\dXP])$/.exec(typed) ?? [];
  if (!number) return { refusal: { code: "branch_format" } };
  return { value: number.padStart(4, "0") + (digit ? `-${digit}` : "") };
}

/** The check digit must be set apart, since one guessed from a bare number would name another account. */
export function readAccount(text: string): Reading<string> {
  const [, number, digit] = /^0*([1-9]\d{0,11})(?:[ /-]+|(?=[XP]))([\dXP])$/.exec(withoutDots(text)) ?? [];
  return number ? { value: `${number}-${digit}` } : { refusal: { code: "account_format" } };
}

/** Leading zeros stay, because banks read this code by position. */
export function readAgreement(text: string): Reading<string> {
  const value = withoutDots(text).replace(/[/-]/g, "");
  return /^( *[A-Z\d]){0,20}$/.test(value) ? { value } : { refusal: { code: "agreement_format" } };
}
