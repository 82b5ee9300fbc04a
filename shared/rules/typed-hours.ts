import { readTime } from "@/shared/rules/calendar";
import type { Reading } from "@/shared/rules/refusal";
import { visibleText } from "@/shared/rules/typed-text";

/** A start and an end on the site's clock, as `07:00-19:00`. An end at or before the start is on the next day. */
export type ClockHours = string;

export function timesOf(hours: ClockHours): [start: string, end: string] {
  return [hours.slice(0, 5), hours.slice(6)];
}

/** `07–19`, or `07:30–19:30` when the minutes matter. */
export function shortHours(hours: ClockHours): string {
  return (/:00-..:00/.test(hours) ? hours.replace(/:00/g, "") : hours).replace("-", "–");
}

/** A time as rotas write it: any that `readTime` takes, `24:00` for midnight, or with am or pm. */
export function readRotaTime(text: string): Reading<string> {
  const [, clock = "", half] = /^(.*?)(?: ?([ap])\.?m\.?)?$/i.exec(visibleText(text)) ?? [];
  const reading = readTime(clock.replace(/^24(?=\D*(00\D*)*$)/, "00"));
  if (!half || reading.refusal) return reading;
  const hour = (Number(reading.value.slice(0, 2)) % 12) + (half.toLowerCase() === "p" ? 12 : 0);
  return { value: String(hour).padStart(2, "0") + reading.value.slice(2) };
}

const time = String.raw`\d{4}|\d\d?(?:[h:.]\d\d(?::00|min)?)?(?: ?(?:horas?|hrs?|hs?|[ap]m))?`;
// A lookahead, so that "12h - 07h às 19h" offers both of its overlapping pairs.
const pairs = new RegExp(
  String.raw`(?:^|[^\d:.h])(?=(${time})( ?(?:[-/]|[aàá]s?|at[eé]|to) ?)(${time})(?![\d:]))`,
  "gi",
);
const dates = /\d{4}-\d\d-\d\d|\b\d\d?([./-])\d\d?\1\d{4}|\b\d\d?\/\d\d?(?:\/\d\d| (?=\d))/g;
const numberedRooms = /(?:leitos?|salas?|box(?:es)?|quartos?) \d+ ?(?:-|ao?) ?\d+/gi;

/**
 * The hours in `19:30-07:30`, `das 7 às 19` or `Diurno (07h às 19h)`. Of several pairs of numbers, the one written
 * most like hours counts. Two that are equally so are refused.
 */
export function readHours(typedText: string): Reading<ClockHours> {
  const text = visibleText(typedText).replace(dates, "").replace(numberedRooms, "");
  const found = Array.from(text.matchAll(pairs)).flatMap(([, from = "", joint = "", to = ""]) => {
    const [start, end] = [readRotaTime(from).value, readRotaTime(to).value];
    const isLoose = /^ [-/] $/.test(joint);
    const isNumberedPost = isLoose && from.length === 1 && !text.startsWith(from);
    if (!start || !end || isNumberedPost) return [];
    const likeness = 2 * [from, to].filter((side) => /\D/.test(side)).length + (isLoose ? 0 : 1);
    return [{ hours: `${start}-${end}`, likeness }];
  });
  const [best, second] = found.sort((one, other) => other.likeness - one.likeness);
  const isClear = best && best.likeness !== second?.likeness;
  return isClear ? { value: best.hours } : { refusal: { code: "hours_format" } };
}
