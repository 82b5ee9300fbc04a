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
  /** 1 is Monday. Without any, a weekly pattern keeps the weekday of `date`. */
  weekdays?: number[];
}

const weekdayOf = (date: string): number => new Date(date).getUTCDay() || 7;

/** What a form's answer stands for: a weekly pattern gives one entry for each weekday, from `date` on. */
export function busyHoursFrom(typed: TypedBusyHours, timeZone: string): BusyHours[] {
  const { repeat, date, startTime, endTime, weekdays = [] } = typed;
  const firstDates =
    repeat === "weekly" && weekdays.length > 0
      ? repeatDates(date, "daily", 7).filter((day) => weekdays.includes(weekdayOf(day)))
      : [date];
  return firstDates.map((first) => ({ repeat, ...scheduleAt(first, startTime, endTime, timeZone) }));
}

/** The occurrences that overlap a span of time. Those that only touch it do not. */
export function busyWithin(busy: BusyHours, span: Schedule): Schedule[] {
  if (busy.repeat === "once") {
    return busy.startsAt < span.endsAt && busy.endsAt > span.startsAt
      ? [{ startsAt: busy.startsAt, endsAt: busy.endsAt }]
      : [];
  }
  const everyMs = busyEveryDays[busy.repeat] * millisecondsInDay;
  const first = Math.max(0, Math.floor((span.startsAt.getTime() - busy.endsAt.getTime()) / everyMs) + 1);
  const afterLast = Math.ceil((span.endsAt.getTime() - busy.startsAt.getTime()) / everyMs);
  return Array.from({ length: Math.max(0, afterLast - first) }, (_, index) => ({
    startsAt: new Date(busy.startsAt.getTime() + (first + index) * everyMs),
    endsAt: new Date(busy.endsAt.getTime() + (first + index) * everyMs),
  }));
}
