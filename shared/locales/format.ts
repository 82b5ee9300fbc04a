import { siteTime } from "@/shared/rules/schedule";

type Instant = Date | string;

const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** Building a format costs far more than using one, and lists format hundreds of rows. */
function formatIn(at: Instant, timeZone: string, language: string, parts: Intl.DateTimeFormatOptions): string {
  const key = `${language} ${timeZone} ${JSON.stringify(parts)}`;
  let format = dateFormats.get(key);
  if (!format) {
    // British English keeps the day first and the 24-hour clock, as Brazilian rotas do.
    format = new Intl.DateTimeFormat(language === "en" ? "en-GB" : language, { timeZone, hourCycle: "h23", ...parts });
    dateFormats.set(key, format);
  }
  return format.format(new Date(at));
}

const numberFormats = new Map<string, Intl.NumberFormat>();

/** A number with exactly `decimals` places, or with `optional` only those that are not zero. */
export function formatNumber(value: number, language: string, decimals: number, optional = false): string {
  const key = `${language} ${decimals} ${optional}`;
  let format = numberFormats.get(key);
  if (!format) {
    const digits = { minimumFractionDigits: optional ? 0 : decimals, maximumFractionDigits: decimals };
    numberFormats.set(key, (format = new Intl.NumberFormat(language, digits)));
  }
  return format.format(value);
}

let reais: Intl.NumberFormat | undefined;

/** `R$ 1.234,56` in every language: it is how the amount stands in the bank's app, and how it is typed. */
export function formatMoney(cents: number): string {
  reais ??= new Intl.NumberFormat("pt-BR", { style: "currency", currency: "BRL" });
  return reais.format(cents / 100);
}

/** `480 m`, `4,8 km`, `48 km`. */
export function formatDistance(metres: number, language: string): string {
  if (Math.round(metres) < 1000) return `${Math.round(metres)}\u00a0m`;
  return `${formatNumber(metres / 1000, language, metres < 10_000 ? 1 : 0, true)}\u00a0km`;
}

/** `45 min`, `6 h`, `10 h 18 min`. */
export function formatDuration(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  const rest = minutes % 60;
  if (hours === 0) return `${rest}\u00a0min`;
  return rest === 0 ? `${hours}\u00a0h` : `${hours}\u00a0h ${rest}\u00a0min`;
}

/** A calendar date (`2027-02-10`) as `10/02/2027`. */
export function formatDate(date: string, language: string): string {
  return formatIn(date, "UTC", language, { day: "2-digit", month: "2-digit", year: "numeric" });
}

/** A calendar month (`2027-02`) as `February 2027`. */
export function formatMonth(month: string, language: string): string {
  return formatIn(`${month}-01`, "UTC", language, { month: "long", year: "numeric" });
}

/** `Feb`, or with `narrow` `F`. */
export function formatMonthName(month: string, language: string, length: "short" | "narrow"): string {
  return formatIn(`${month}-01`, "UTC", language, { month: length }).replace(".", "");
}

/** A calendar date's weekday as one letter. */
export function formatWeekdayLetter(date: string, language: string): string {
  return formatIn(date, "UTC", language, { weekday: "narrow" });
}

/** `Wed 10 Feb` on the site's calendar. */
export function formatSiteDay(at: Instant, timeZone: string, language: string): string {
  return formatIn(at, timeZone, language, { weekday: "short", day: "numeric", month: "short" });
}

/** `Wed 10 Feb, 19:00` at the site. */
export function formatSiteMoment(at: Instant, timeZone: string, language: string): string {
  return `${formatSiteDay(at, timeZone, language)}, ${siteTime(at, timeZone)}`;
}
