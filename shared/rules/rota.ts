import { millisecondsInDay } from "date-fns/constants";
import { monthRange, monthsAfter, weeksOf, type DateRange } from "@/shared/rules/months";
import { daysAfter } from "@/shared/rules/schedule";
import type { ClockHours } from "@/shared/rules/typed-hours";

export const maxRotaFileBytes = 5 * 2 ** 20;
export const maxRotaShifts = 5000;

/** The hours of each letter code. Null is a day off. */
export type Legend = Record<string, ClockHours | null>;

export const rotaSpans = ["month", "week"] as const;
export type RotaSpan = (typeof rotaSpans)[number];

export const rhythms = ["weekdays", "12x36"] as const;
export type Rhythm = (typeof rhythms)[number];

/** `planned` is named on a draft, and `unmatched` is a name in a file that is not yet anyone on the team. */
export const rotaStandings = ["confirmed", "invited", "planned", "unmatched"] as const;

export const rotaWarnings = ["absence", "no_show", "uncovered", "declined", "unavailable", "site_unconfirmed"] as const;
export type RotaWarning = (typeof rotaWarnings)[number];

/** The month, or the week from Sunday, that holds the date. */
export function periodOf(span: RotaSpan, date: string): DateRange {
  if (span === "month") return monthRange(date.slice(0, 7));
  const from = daysAfter(date, -new Date(date).getUTCDay());
  return { from, to: daysAfter(from, 6) };
}

/** The period `count` months or weeks later; earlier when negative. */
export function periodAfter(span: RotaSpan, date: string, count: number): DateRange {
  return periodOf(span, span === "month" ? `${monthsAfter(date.slice(0, 7), count)}-01` : daysAfter(date, 7 * count));
}

export function datesIn({ from, to }: DateRange): string[] {
  const length = (Date.parse(to) - Date.parse(from)) / millisecondsInDay + 1;
  return Array.from({ length }, (_, index) => daysAfter(from, index));
}

/** The period as a calendar's rows, with null for other months' days. */
export function weeksIn(span: RotaSpan, date: string): (string | null)[][] {
  return span === "month" ? weeksOf(date.slice(0, 7)) : [datesIn(periodOf(span, date))];
}

/**
 * Each date of the next period, with the date of this one whose shifts it gets. Keeping weekdays, the second Monday
 * copies the second Monday, and a fifth copies the fourth. Keeping 12x36, the two are an even number of days apart.
 */
export function copiedDates(span: RotaSpan, date: string, rhythm: Rhythm): { source: string; target: string }[] {
  const period = periodOf(span, date);
  const days = datesIn(period).length;
  const cycle = rhythm === "weekdays" ? 7 : 2;
  return datesIn(periodAfter(span, date, 1)).map((target, index) => {
    const sameTurn = index - (index % cycle) + ((index + days) % cycle);
    const cyclesBack = Math.max(0, Math.ceil((sameTurn - days + 1) / cycle));
    return { target, source: daysAfter(period.from, sameTurn - cyclesBack * cycle) };
  });
}

interface Application {
  professionalId: string;
  available: boolean;
  shift: { id: string; slots: number; taken: number; startsAt: string; endsAt: string };
}

/** The earliest applicants who could all be confirmed together: one for each free slot, and nobody in two places. */
export function firstForEachSlot<Waiting extends Application>(waiting: readonly Waiting[]): Waiting[] {
  const chosen: Waiting[] = [];
  for (const application of waiting) {
    const { professionalId, available, shift } = application;
    const filled = chosen.filter((other) => other.shift.id === shift.id).length;
    const clashes = chosen.some(
      (other) =>
        other.professionalId === professionalId &&
        other.shift.startsAt < shift.endsAt &&
        shift.startsAt < other.shift.endsAt,
    );
    if (available && !clashes && shift.taken + filled < shift.slots) chosen.push(application);
  }
  return chosen;
}
