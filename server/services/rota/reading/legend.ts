import { plainText, textsOf, type Row } from "@/server/services/rota/reading/cells";
import { dayIn } from "@/server/services/rota/reading/days";
import { hoursIn } from "@/server/services/rota/reading/values";
import { isNoShift } from "@/server/services/rota/reading/words";
import type { Legend } from "@/shared/rules/rota";
import { readHours } from "@/shared/rules/typed-hours";

/** A code is the same in any case, and with or without accents. */
export const codeKey = (text: string): string => plainText(/^.{0,60}/su.exec(text)?.[0] ?? "").toUpperCase();

const heading = /^legenda?\b:? ?/i;
const betweenMeanings = /[,;|/] ?(?=[a-z]\w{0,2}(?:[ =:(-]))| (?=[a-z]\w{0,2} ?[=:])/i;
const meaning = /^([a-z]\w{0,2})(?: ?[=:-] ?| )(.+)$/i;

/** What a row such as "Legenda: D = 07h às 19h, F folga" says of each code. A meaning with no hours says nothing. */
export function legendIn(row: Row): Legend {
  const joined = textsOf(row)
    .map(({ text }) => text.slice(0, 1000).replace(heading, ""))
    .filter(Boolean)
    .reduce(
      (all, text) => all + (/^[a-z]\w{0,2}(?:$| ?[=:]| - )/i.test(text) && !/^dia$/i.test(text) ? ";" : " ") + text,
      "",
    );
  const legend: Legend = {};
  for (const part of joined.split(betweenMeanings)) {
    const [, code, said] = meaning.exec(part.trim()) ?? [];
    if (!code || !said) continue;
    const hours = readHours(said).value;
    if (hours || (/[a-z]/i.test(said) && isNoShift(plainText(said)))) legend[codeKey(code)] = hours ?? null;
  }
  return legend;
}

/** Whether a row under a table explains codes, where it could be taken for a person or a date. */
export function isLegend(row: Row): boolean {
  const [first, ...rest] = textsOf(row);
  if (heading.test(first?.plain ?? "")) return true;
  if (!/^[a-z]\w?(?:$| ?[=:]| - )/.test(first?.plain ?? "")) return false;
  const hasDate = rest.some((cell) => dayIn(cell) && (cell.plain.includes("/") || !hoursIn(cell)));
  return !hasDate && codeKey(first?.plain.split(/\W/)[0] ?? "") in legendIn(row);
}
