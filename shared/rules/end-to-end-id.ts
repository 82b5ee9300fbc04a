import type { Reading } from "@/shared/rules/refusal";
import { visibleText } from "@/shared/rules/typed-text";

const idLength = 32;

/** `E`, the paying institution's 8 characters, a UTC time as `yyyyMMddHHmm`, and 11 letters and digits. */
const idForm = /^E[a-z\d]{8}(20\d\d)(\d\d)(\d\d)(\d\d)(\d\d)[a-z\d]{11}$/i;

/** The time inside an id, which is near that of the payment. Undefined if it holds no real one. */
export function timeInEndToEndId(id: string): Date | undefined {
  if (!idForm.test(id)) return undefined;
  const written = id.replace(idForm, "$1-$2-$3T$4:$5:00.000Z");
  const time = new Date(written);
  return time.toJSON() === written ? time : undefined;
}

/** A Pix's id as copied from a receipt: alone, broken over lines, or with its label. Letter case is kept. */
export function readEndToEndId(text: string): Reading<string> {
  const visible = visibleText(text);
  if (visible.startsWith("000201")) return { refusal: { code: "end_to_end_is_code" } };
  const id = /\bE[a-z\d]{31}\b/i.exec(visible)?.[0] ?? visible.replace(/^.*:/, "").replace(/[ .-]/g, "");
  if (!/^E[a-z\d]*$/i.test(id)) return { refusal: { code: "end_to_end_form" } };
  if (id.length !== idLength) return { refusal: { code: "end_to_end_length", details: { length: id.length } } };
  return timeInEndToEndId(id) ? { value: `E${id.slice(1)}` } : { refusal: { code: "end_to_end_form" } };
}
