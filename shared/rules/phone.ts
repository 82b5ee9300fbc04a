import { getAreaCodeInfo } from "@brazilian-utils/brazilian-utils/get-area-code-info";
import type { Reading } from "@/shared/rules/refusal";
import { visibleText } from "@/shared/rules/typed-text";

/** Drops what is dialled before the area code: the country code, the trunk zero and a carrier's code. */
function nationalNumber(dialled: string): string {
  // 55 is also an area code, so with no plus sign only the length shows that it is the country's.
  const inBrazil = dialled.replace(/^(?:\+55|0055|55(?=\d{10}))/, "");
  return inBrazil.replace(/^0(?:xx|\d\d(?=\d{10}))?/i, "");
}

/** A Brazilian mobile or landline, as `+5511987654321`. */
export function readPhone(text: string): Reading<string> {
  const dialled = visibleText(text).replace(/[ ().-]/g, "");
  if (/^(?:\+|00)(?!55)\d/.test(dialled)) return { refusal: { code: "phone_foreign" } };
  if (/^0[3589]00/.test(dialled)) return { refusal: { code: "phone_service_number" } };

  const national = nationalNumber(dialled);
  if (/^\d{8,9}$/.test(national)) return { refusal: { code: "phone_no_area_code" } };
  if (!/^\d{10,11}$/.test(national)) return { refusal: { code: "phone_format" } };

  const areaCode = national.slice(0, 2);
  if (!getAreaCodeInfo(areaCode)) return { refusal: { code: "phone_unknown_area_code", details: { areaCode } } };

  const subscriber = national.slice(2);
  if (/^(?:9\d{8}|[2-5]\d{7})$/.test(subscriber)) return { value: `+55${national}` };
  return { refusal: { code: "phone_ninth_digit" } };
}

/** Whether a stored phone is a mobile. */
export function isMobile(phone: string): boolean {
  return /^\+55\d\d9\d{8}$/.test(phone);
}

/** A stored phone as `(11) 98765-4321`. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+55(\d\d)(\d{4,5})(\d{4})$/, "($1) $2-$3");
}
