import { isExists } from "date-fns/isExists";

const DATE_FORMS = [
  /^(?<day>\d{1,2})[/.\- ](?<month>\d{1,2})[/.\- ](?<year>\d{4}|\d{2})$/,
  /^(?<day>\d{2})(?<month>\d{2})(?<year>\d{4}|\d{2})$/,
  /^(?<year>\d{4})-(?<month>\d{2})-(?<day>\d{2})$/,
];

/** `2027-02-10` as `10/02/2027`. */
export function showDate(date: string): string {
  return date.split("-").reverse().join("/");
}

/** `10/02/2027`, `10.2.27` or `10022027` as `2027-02-10`; empty when the text names no day. */
export function readDate(text: string): string {
  const { day, month, year } = DATE_FORMS.map((form) => form.exec(text.trim())?.groups).find(Boolean) ?? {};
  if (!day || !month || !year) return "";
  const fullYear = year.padStart(4, "20");
  if (!isExists(Number(fullYear), Number(month) - 1, Number(day))) return "";
  return `${fullYear}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
}

/** `7`, `7h`, `7h30`, `0730` or `07:30` as `HH:mm`; empty when the text names no time. */
export function readTime(text: string): string {
  const [, hour, minute = "00"] = /^([01]?\d|2[0-3])\s?[:h.]?\s?([0-5]\d)?$/i.exec(text.trim()) ?? [];
  return hour ? `${hour.padStart(2, "0")}:${minute}` : "";
}
