import { minutesInDay } from "date-fns/constants";
import { once, plainText, type Cell } from "@/server/services/rota/reading/cells";
import { timeAfterDay } from "@/server/services/rota/reading/days";
import { isFreeSlot, isNoShift } from "@/server/services/rota/reading/words";
import type { Reading } from "@/shared/rules/refusal";
import { readPay } from "@/shared/rules/shift-terms";
import { readHours, readRotaTime, type ClockHours } from "@/shared/rules/typed-hours";
import { visibleText } from "@/shared/rules/typed-text";

export const hoursIn = once(({ plain }: Cell): ClockHours | undefined => readHours(plain).value);

export function timeAtMinute(minutes: number): string {
  return new Date((minutes % minutesInDay) * 60_000).toISOString().slice(11, 16);
}

export const timeIn = once((cell: Cell): Reading<string> => {
  // A time that has lost its format shows as a fraction of a day.
  const isFraction =
    typeof cell.value === "number" ? cell.value > 0 && cell.value < 1 : /^0[,.]\d{3,}$/.test(cell.text);
  if (isFraction) return { value: timeAtMinute(Math.round(Number(cell.text.replace(",", ".")) * minutesInDay)) };
  return readRotaTime(timeAfterDay(cell) ?? cell.plain);
});

export const payIn = once(({ value, plain }: Cell): Reading<number> =>
  readPay(typeof value === "number" ? value.toFixed(2) : plain),
);

export const countIn = once(({ plain }: Cell): Reading<number> => {
  const digits = /^(\d{1,3})(?:[,.]00?)?(?: ?vag[ao]s?)?$/.exec(plain)?.[1];
  if (digits) return { value: Number(digits) };
  if (isFreeSlot(plain)) return { value: 1 };
  return isNoShift(plain) ? { value: 0 } : { refusal: { code: "not_a_count" } };
});

export interface People {
  slots: number;
  names: string[];
}

/** "Ana e Bruno" are two people, and "Maria de Souza e Silva" is one. */
function splitAtAnd(text: string): string[] {
  const parts = text.split(/ (?:e|&) /i);
  const isSurname = parts.length === 2 && parts[0]?.includes(" ") && !parts[1]?.includes(" ");
  return isSurname ? [text] : parts;
}

// Not inside brackets, where "Ana (troca c/ Bia)" is a note about one person.
const betweenNames = /[\r\n;,/+](?![^()]{0,100}\))/;

function namesIn(text: string): string[] {
  return text.trimEnd().endsWith(";") ? text.split(";") : text.split(betweenNames).map(visibleText).flatMap(splitAtAnd);
}

const longestName = 120;

/** A count, or names and "vago", one slot each. */
export const peopleIn = once((cell: Cell): Reading<People> => {
  const count = countIn(cell).value;
  if (count !== undefined) return { value: { slots: count, names: [] } };
  const people: People = { slots: 0, names: [] };
  if (!/\p{L}/u.test(cell.text)) return { refusal: { code: "rota_not_people" } };
  for (const name of namesIn(String(cell.value)).map((part) => visibleText(part).normalize())) {
    const plain = plainText(name);
    const free = plain === "x" ? 1 : countIn({ ...cell, plain }).value;
    if (name.length > longestName) return { refusal: { code: "rota_not_people" } };
    people.slots += free ?? 1;
    if (free === undefined) people.names.push(name);
  }
  return { value: people };
});
