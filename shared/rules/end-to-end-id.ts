import type { Reading } from "@/shared/rules/refusal";
import { visibleText } from "@/shared/rules/typed-text";

const idLength = 32;

/** A Pix's id as copied from a receipt: alone, broken over lines, or with its label. Letter case is kept. */
export function readEndToEndId(text: string): Reading<string> {
  const visible = visibleText(text);
  if (visible.startsWith("000201")) return { refusal: { code: "end_to_end_is_code" } };
  const id = /\bE[a-z\d]{31}\b/i.exec(visible)?.[0] ?? visible.replace(/^.*:/, "").replace(/[ .-]/g, "");
  if (!/^E[a-z\d]*$/i.test(id)) return { refusal: { code: "end_to_end_form" } };
  if (id.length !== idLength) return { refusal: { code: "end_to_end_length", details: { length: id.length } } };
  return { value: `E${id.slice(1)}` };
}
