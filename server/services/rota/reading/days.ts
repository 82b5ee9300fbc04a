import { millisecondsInDay } from "date-fns/constants";
import { once, type Cell } from "@/server/services/rota/reading/cells";
import { anyMonth, anyWeekday, monthNumber } from "@/server/services/rota/reading/words";

/** As much of a date as a cell gives. It may not be in the calendar. */
export interface Day {
  day: number;
  month?: number;
  year?: number;
}

export interface NamedMonth {
  month: number;
  year?: number;
}

const spreadsheetEpochMs = Date.UTC(1899, 11, 30);
const timeAfterDate = /(?<=\d)(?:t|,? (?:as )?)(\d\d?[:h].*)$/;
const gap = "(?:[ ./-]+| de )";

/** A month is first only when it is spelled out. */
const dateForms = [
  String.raw`(?<year>20\d\d)[./-](?<month>\d\d?)[./-](?<day>\d\d?)`,
  String.raw`(?<day>\d\d?)(?:o|°|st|nd|rd|th)?(?:${gap}(?<month>\d\d?|${anyMonth})\.?(?:${gap}(?<year>\d{4}|\d\d))?)?`,
  String.raw`(?<month>${anyMonth})\.? (?<day>\d\d?)(?:st|nd|rd|th)?(?: (?<year>\d{4}))?`,
  String.raw`(?<day>\d\d)(?<month>0\d|1[0-2])(?<year>20\d\d)`,
  String.raw`(?<year>20\d\d)(?<month>\d\d)(?<day>\d\d)`,
].map((form) => new RegExp(`^${form}$`));

export const dayIn = once(({ plain }: Cell): Day | undefined => {
  // A date that has lost its format shows as its count of days.
  const serial = /^[4-6]\d{4}(?=$|[,.]0*$)/.exec(plain)?.[0];
  const written = serial
    ? new Date(spreadsheetEpochMs + Number(serial) * millisecondsInDay).toISOString().slice(0, 10)
    : plain
        .replace(timeAfterDate, "")
        .replace(anyWeekday, "")
        .replace(/[(), ]+/g, " ")
        .replace(/^[ /]+(- )?|[ /-]+$/g, "");
  const { day, month, year } = dateForms.map((form) => form.exec(written)).find(Boolean)?.groups ?? {};
  if (!day) return undefined;
  return {
    day: Number(day),
    month: month === undefined ? undefined : monthNumber(month),
    year: year === undefined ? undefined : Number(year.padStart(4, "20")),
  };
});

/** The time in a cell that holds a date and a time. */
export function timeAfterDay(cell: Cell): string | undefined {
  return dayIn(cell)?.month === undefined ? undefined : timeAfterDate.exec(cell.plain)?.[1];
}

// A month that follows a day, as in "revised on 20/03/2027", is not the rota's.
const monthInTitle = new RegExp(
  String.raw`(?<!\d[./-]|\d de )\b(?:(?<name>${anyMonth})\b\.?(?:${gap}(?<long>20\d\d)|[/-](?<short>\d\d))?|(?<number>0?[1-9]|1[0-2])[./-](?<of>20\d\d)|(?<typedYear>20\d\d)-(?<typed>0[1-9]|1[0-2])(?:-01)?(?!-))\b`,
  "g",
);

/** The month that a title names. Of several, the only one with a year. */
export function monthIn(plain: string): NamedMonth | undefined {
  const named = Array.from(plain.matchAll(monthInTitle), ({ groups = {} }) => {
    const year = groups.long ?? groups.short ?? groups.of ?? groups.typedYear;
    const month = monthNumber(groups.name ?? groups.number ?? groups.typed ?? "");
    return { month, year: year === undefined ? undefined : Number(year.padStart(4, "20")) };
  });
  const likely = named.length > 1 ? named.filter(({ year }) => year) : named;
  return likely.length === 1 ? likely[0] : undefined;
}

/** Whether a run of bare days has passed the end of a month, as from 31 to 1. */
export function startsNextMonth(before: Day | undefined, day: Day): boolean {
  return day.month === undefined && before !== undefined && before.day - day.day > 20;
}
