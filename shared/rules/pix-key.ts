import { isValidEmail } from "@brazilian-utils/brazilian-utils/is-valid-email";
import { formatCnpj, readCnpj } from "@/shared/rules/cnpj";
import { formatCpf, maskCpf, readCpf } from "@/shared/rules/cpf";
import { formatPhone, isMobile, readPhone } from "@/shared/rules/phone";
import type { Reading } from "@/shared/rules/refusal";
import { visibleText } from "@/shared/rules/typed-text";
import { pixKeyTypes } from "@/shared/rules/vocabulary";

/** A person's kinds of key, and the one that only a company can have. */
export const payeeKeyTypes = [...pixKeyTypes, "cnpj"] as const;
export type PayeeKeyType = (typeof payeeKeyTypes)[number];

const longestEmailKey = 77;

function readMobileKey(text: string): Reading<string> {
  const phone = readPhone(text);
  return phone.refusal || isMobile(phone.value) ? phone : { refusal: { code: "pix_key_landline" } };
}

function readEmailKey(text: string): Reading<string> {
  if (text.length > longestEmailKey) {
    return { refusal: { code: "pix_key_email_too_long", details: { maximum: longestEmailKey } } };
  }
  return isValidEmail(text) ? { value: text.toLowerCase() } : { refusal: { code: "pix_key_email" } };
}

/** A UUID of any version: the central bank's own example is not version 4. */
function readRandomKey(text: string): Reading<string> {
  const hex = text.replace(/[ -]/g, "").toLowerCase();
  if (!/^[\da-f]{32}$/.test(hex)) return { refusal: { code: "pix_key_random" } };
  return { value: hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-") };
}

const readers = { cpf: readCpf, cnpj: readCnpj, phone: readMobileKey, email: readEmailKey, random: readRandomKey };

/** A key in the central bank's form. Eleven digits can be both a CPF and a mobile, so the chosen type decides. */
export function readPixKey(type: PayeeKeyType, text: string): Reading<string> {
  const visible = visibleText(text);
  if (/^000201.*br\.gov\.bcb\.pix/i.test(visible)) return { refusal: { code: "pix_key_is_code" } };
  return readers[type](visible);
}

/** The same for a key that must be a person's or, given its CNPJ, a company's. */
export function readPayeeKey(type: PayeeKeyType, text: string, companyCnpj?: string): Reading<string> {
  if (type === "cnpj" && !companyCnpj) return { refusal: { code: "cnpj_key_needs_company" } };
  const key = readPixKey(type, text);
  const isAnothers = companyCnpj && (type === "cpf" || (type === "cnpj" && key.value && key.value !== companyCnpj));
  return isAnothers ? { refusal: { code: "key_not_companys" } } : key;
}

/** A stored key as its owner would write it. */
export function formatPixKey(type: PayeeKeyType, key: string): string {
  if (type === "cpf") return formatCpf(key);
  if (type === "cnpj") return formatCnpj(key);
  return type === "phone" ? formatPhone(key) : key;
}

/** Enough of a stored key for its owner to recognise it, and too little for anyone else to use. */
export function maskPixKey(type: PayeeKeyType, key: string): string {
  switch (type) {
    case "cpf":
      return maskCpf(key);
    // A CNPJ is public.
    case "cnpj":
      return formatCnpj(key);
    case "phone":
      return formatPhone(key).replace(/\d+-/, "*****-");
    case "email":
      return key.replace(/^(.)[^@]*/, "$1***");
    case "random":
      return `${key.slice(0, 4)}****${key.slice(-4)}`;
  }
}

/** A payee's document is a CPF, or a company's CNPJ. */
export function isCnpj(document: string): boolean {
  return document.length === 14;
}
