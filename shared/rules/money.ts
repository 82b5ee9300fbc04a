import type { Reading } from "@/shared/rules/refusal";
import { visibleText } from "@/shared/rules/typed-text";

/** Each form gives the reais and then the cents. */
const amountForms = [
  // 1200 and 1200,5; also 1200.50, since some keypads have only a dot.
  /^(\d+)(?:[,.](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:[. ]\d{3})+)(?:,(\d{0,2}))?$/,
  /^()[,.](\d{1,2})$/,
];

const englishGrouping = /^\d{1,3}(?:,\d{3})+(?:\.\d+)?$/;

/** An amount of reais as whole cents. The digits are joined as text, so no fraction is ever computed. */
export function readMoney(text: string): Reading<number> {
  const figures = visibleText(text).replace(/^R?\$ ?| ?rea(?:is|l)$/gi, "");
  if (/^- ?(?:R\$ ?)?\d/i.test(figures)) return { refusal: { code: "money_not_positive" } };

  const match = amountForms.map((form) => form.exec(figures)).find(Boolean);
  if (!match) return { refusal: { code: englishGrouping.test(figures) ? "money_ambiguous" : "money_format" } };

  const [, reais = "", decimals = ""] = match;
  const cents = Number(reais.replace(/\D/g, "") + decimals.padEnd(2, "0"));
  if (!Number.isSafeInteger(cents)) return { refusal: { code: "money_too_large" } };
  return cents > 0 ? { value: cents } : { refusal: { code: "money_not_positive" } };
}

/** Cents, from zero up, as `1234,56`: for a field that is about to be edited, or a spreadsheet's cell. */
export function moneyAsTyped(cents: number): string {
  const digits = String(cents).padStart(3, "0");
  return `${digits.slice(0, -2)},${digits.slice(-2)}`;
}
