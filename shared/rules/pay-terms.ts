import { millisecondsInDay } from "date-fns/constants";

/** Every month has this day. */
export const lastMonthlyPayDay = 28;

/** When an organisation pays. Weekday 1 is Monday and 7 is Sunday. */
export type PayTerms = { every: "approval" } | { every: "week"; weekday: number } | { every: "month"; day: number };

/** The day on which a shift of this date is paid, as `YYYY-MM-DD`. Null when it is paid on approval. */
export function payDateOf(terms: PayTerms, siteDate: string): string | null {
  if (terms.every === "approval") return null;
  const worked = new Date(siteDate);
  const payDayMs =
    terms.every === "week"
      ? worked.getTime() + (((terms.weekday - worked.getUTCDay() + 6) % 7) + 1) * millisecondsInDay
      : Date.UTC(worked.getUTCFullYear(), worked.getUTCMonth() + 1, terms.day);
  return new Date(payDayMs).toISOString().slice(0, 10);
}
