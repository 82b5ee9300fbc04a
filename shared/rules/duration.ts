import type { Reading } from "@/shared/rules/refusal";

const hoursAndMinutes = /^(\d{1,2})(?:(?:h|:|horas?|hours?)(?:([0-5]?\d)(?:m|min)?)?)?$/;
const minutesAlone = /^(\d{1,4})(?:m|min|minutos?|minutes?)$/;
const andAHalf = /^(\d{1,2})[.,]5h?$/;

/** Minutes from `6`, `6h30`, `6:30`, `6,5` or `390 min`. Other decimals are refused: `6,30` could be 18 or 30 minutes. */
export function readDuration(typedText: string): Reading<number> {
  const text = typedText.toLowerCase().replace(/[\s\p{Cf}]/gu, "");
  const [, hours, minutes = 0] = hoursAndMinutes.exec(text) ?? [];
  if (hours) return { value: Number(hours) * 60 + Number(minutes) };
  const [, wholeHours] = andAHalf.exec(text) ?? [];
  if (wholeHours) return { value: Number(wholeHours) * 60 + 30 };
  const [, allMinutes] = minutesAlone.exec(text) ?? [];
  return allMinutes ? { value: Number(allMinutes) } : { refusal: { code: "bad_duration" } };
}
