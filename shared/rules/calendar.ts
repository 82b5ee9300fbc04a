import { isExists } from "date-fns/isExists";
import type { Reading } from "@/shared/rules/refusal";
import { visibleText } from "@/shared/rules/typed-text";

const separatedDate = /^(\d\d?)[ ./-]+(\d\d?)[ ./-]+(\d{4}|\d\d)$/;
const bareDate = /^(\d\d)(\d\d)(\d{4}|\d\d)$/;
const clockTime = /^(\d\d?)(?: ?[h:.,]? ?(\d\d)(?::00| ?min| ?m)?)? ?(?:hs?|hrs?|horas?)?$/i;

/** A date with the day first, or already in ISO form, as `YYYY-MM-DD`. */
export function readDate(text: string): Reading<string> {
  const dayFirst = visibleText(text).replace(/^(\d{4})-(\d\d)-(\d\d)$/, "$3/$2/$1");
  const [, day, month, typedYear] = separatedDate.exec(dayFirst) ?? bareDate.exec(dayFirst) ?? [];
  if (!day || !month || !typedYear) return { refusal: { code: "date_format" } };

  const year = typedYear.padStart(4, "20");
  if (!year.startsWith("20")) return { refusal: { code: "date_year" } };
  if (!isExists(Number(year), Number(month) - 1, Number(day))) return { refusal: { code: "date_not_in_calendar" } };
  return { value: `${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}` };
}

/** A time on the 24-hour clock (`19h`, `19h30`, `19:00`, `1900`, `7`) as `HH:mm`. */
export function readTime(text: string): Reading<string> {
  const [, hours, minutes = "00"] = clockTime.exec(visibleText(text)) ?? [];
  if (!hours || Number(hours) > 23 || Number(minutes) > 59) return { refusal: { code: "time_format" } };
  return { value: `${hours.padStart(2, "0")}:${minutes}` };
}
