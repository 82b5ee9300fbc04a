import { isValidEmail } from "@brazilian-utils/brazilian-utils/is-valid-email";
import { formatCpf, maskCpf, readCpf } from "@/shared/rules/cpf";
import { formatPhone, isMobile, readPhone } from "@/shared/rules/phone";
import type { Reading } from "@/shared/rules/refusal";
import { visibleText } from "@/shared/rules/typed-text";
import type { PixKeyType } from "@/shared/rules/vocabulary";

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

const readers = { cpf: readCpf, phone: readMobileKey, email: readEmailKey, random: readRandomKey };

/** A key in the central bank's form. Eleven digits can be both a CPF and a mobile, so the chosen type decides. */
export function readPixKey(type: PixKeyType, text: string): Reading<string> {
  const visible = visibleText(text);
  if (/^000201.*br\.gov\.bcb\.pix/i.test(visible)) return { refusal: { code: "pix_key_is_code" } };
  return readers[type](visible);
}

/** A stored key as its owner would write it. */
export function formatPixKey(type: PixKeyType, key: string): string {
  if (type === "cpf") return formatCpf(key);
  return type === "phone" ? formatPhone(key) : key;
}

/** Enough of a stored key for its owner to recognise it, and too little for anyone else to use. */
export function maskPixKey(type: PixKeyType, key: string): string {
  switch (type) {
    case "cpf":
      return maskCpf(key);
    case "phone":
      return formatPhone(key).replace(/\d+-/, "*****-");
    case "email":
      return key.replace(/^(.)[^@]*/, "$1***");
    case "random":
      return `${key.slice(0, 4)}****${key.slice(-4)}`;
  }
}
