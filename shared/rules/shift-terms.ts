import { readMoney } from "@/shared/rules/money";
import type { Reading } from "@/shared/rules/refusal";

export const maxPayCents = 10_000_000;
export const maxSlots = 20;
export const maxShiftTextLength = 5000;

/** A shift's pay for each professional, as typed, in cents. */
export function readPay(text: string): Reading<number> {
  const reading = readMoney(text);
  return (reading.value ?? 0) > maxPayCents ? { refusal: { code: "pay_too_high", details: { maxPayCents } } } : reading;
}
