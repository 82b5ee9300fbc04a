import { formatCnpj as withMask } from "@brazilian-utils/brazilian-utils/format-cnpj";
import { isValidCnpj } from "@brazilian-utils/brazilian-utils/is-valid-cnpj";
import type { Reading } from "@/shared/rules/refusal";
import { withoutMask } from "@/shared/rules/typed-text";

// A CNPJ may hold letters since July 2026, and the library drops them unless it is told so.
const withLetters = { version: 2 } as const;

/** A CNPJ as its 14 characters, in upper case. */
export function readCnpj(text: string): Reading<string> {
  const bare = withoutMask(text);
  if (/^\d{11}$/.test(bare)) return { refusal: { code: "cnpj_is_cpf" } };
  if (!/^[\da-z]{12}\d\d$/i.test(bare)) return { refusal: { code: "cnpj_format" } };
  const cnpj = bare.toUpperCase();
  return isValidCnpj(cnpj, withLetters) ? { value: cnpj } : { refusal: { code: "cnpj_check_digits" } };
}

/** `12.ABC.345/01DE-35`. */
export function formatCnpj(cnpj: string): string {
  return withMask(cnpj, withLetters);
}
