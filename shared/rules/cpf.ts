import { formatCpf as withMask } from "@brazilian-utils/brazilian-utils/format-cpf";
import { isValidCpf } from "@brazilian-utils/brazilian-utils/is-valid-cpf";
import type { Reading } from "@/shared/rules/refusal";
import { withoutMask } from "@/shared/rules/typed-text";

/** A CPF as its 11 digits. A lost leading zero is never guessed, since the result could be someone else's number. */
export function readCpf(text: string): Reading<string> {
  const cpf = withoutMask(text);
  if (/^\d{14}$/.test(cpf)) return { refusal: { code: "cpf_is_cnpj" } };
  if (!/^\d{11}$/.test(cpf)) return { refusal: { code: "cpf_format" } };
  return isValidCpf(cpf) ? { value: cpf } : { refusal: { code: "cpf_check_digits" } };
}

/** `123.456.789-09`. */
export function formatCpf(cpf: string): string {
  return withMask(cpf);
}

/** `***.456.789-**`, as banks show a payee, so that the two can be compared. */
export function maskCpf(cpf: string): string {
  return withMask(cpf, { obfuscate: true });
}
