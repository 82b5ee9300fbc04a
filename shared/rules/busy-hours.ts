import { millisecondsInDay } from "date-fns/constants";
import { repeatDates, scheduleAt, type Schedule } from "@/shared/rules/schedule";

export const busyRepeats = ["once", "weekly", "12x36"] as const;
export type BusyRepeat = (typeof busyRepeats)[number];

/** No Brazilian zone has summer time, so whole days of 24 hours keep a pattern at its time on the clock. */
export const busyEveryDays = { weekly: 7, "12x36": 2 } as const;

/** The first occurrence, and how it repeats from then on. */
export interface BusyHours extends Schedule {
  repeat: BusyRepeat;
}

interface TypedBusyHours {
  repeat: BusyRepeat;
  date: string;
  startTime: string;
  endTime: string;
  /** Without any, a weekly pattern keeps the weekday of `date`. */
  weekdays?: number[];
}

/** 1 is Monday. */
export const weekdays = [1, 2, 3, 4, 5, 6, 7] as const;
type Weekday = (typeof weekdays)[number];

export const weekdayOf = (date: string): Weekday => (new Date(date).getUTCDay() || 7) as Weekday;

/** What a form's answer stands for: a weekly pattern gives one entry for each weekday, from `date` on. */
export function busyHoursFrom(typed: TypedBusyHours, timeZone: string): BusyHours[] {
  const { repeat, date, startTime, endTime, weekdays = [] } = typed;
  const firstDates =
    repeat === "weekly" && weekdays.length > 0
      ? repeatDates(date, "daily", 7).filter((day) => weekdays.includes(weekdayOf(day)))
      : [date];
  return firstDates.map((first) => ({ repeat, ...scheduleAt(first, startTime, endTime, timeZone) }));
}

/** The first occurrence that ends after an instant or, for hours that do not repeat, the only one. */
export function nextBusy({ repeat, startsAt, endsAt }: BusyHours, after: Date): Schedule {
  if (repeat === "once" || endsAt > after) return { startsAt, endsAt };
  const everyMs = busyEveryDays[repeat] * millisecondsInDay;
  const laterMs = (Math.floor((after.getTime() - endsAt.getTime()) / everyMs) + 1) * everyMs;
  return { startsAt: new Date(startsAt.getTime() + laterMs), endsAt: new Date(endsAt.getTime() + laterMs) };
}

/** The occurrences that overlap a span of time. Those that only touch it do not. */
export function busyWithin(busy: BusyHours, span: Schedule): Schedule[] {
  const next = nextBusy(busy, span.startsAt);
  if (next.endsAt <= span.startsAt || next.startsAt >= span.endsAt) return [];
  return [next, ...busyWithin(busy, { ...span, startsAt: next.endsAt })];
}
