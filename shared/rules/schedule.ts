import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import type { Refusal } from "@/shared/rules/refusal";

export interface Schedule {
  startsAt: Date;
  endsAt: Date;
}

/** A shift that starts this soon is urgent even without the flag. */
export const urgentWithinMs = 12 * millisecondsInHour;

export const repeatPatterns = ["daily", "weekly", "12x36"] as const;
export type RepeatPattern = (typeof repeatPatterns)[number];

// Twelve hours on and thirty-six off comes round every second day.
const repeatStepDays: Record<RepeatPattern, number> = { daily: 1, weekly: 7, "12x36": 2 };

const siteClocks = new Map<string, Intl.DateTimeFormat>();

/** What the site's clock and calendar show, as `YYYY-MM-DDTHH:mm`. On Hermes, @date-fns/tz would need polyfills. */
function siteClock(at: Date | string, timeZone: string): string {
  let clock = siteClocks.get(timeZone);
  if (!clock) {
    clock = new Intl.DateTimeFormat("en-GB", {
      timeZone,
      hourCycle: "h23",
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
    });
    siteClocks.set(timeZone, clock);
  }
  const [day, month, year, hour, minute] = clock.format(new Date(at)).match(/\d+/g) ?? [];
  return `${year}-${month}-${day}T${hour}:${minute}`;
}

export function instantAt(date: string, time: string, timeZone: string): Date {
  const wantedMs = Date.parse(`${date}T${time}Z`);
  const corrected = (guess: Date): Date =>
    new Date(guess.getTime() + wantedMs - Date.parse(`${siteClock(guess, timeZone)}Z`));
  // Twice, in case the zone's offset changes between the first guess and the answer.
  return corrected(corrected(new Date(wantedMs)));
}

export function daysAfter(date: string, days: number): string {
  return new Date(Date.parse(date) + days * millisecondsInDay).toISOString().slice(0, 10);
}

/** The instants of a date and two `HH:mm` times at the site. An end at or before the start is on the next day. */
export function scheduleAt(date: string, startTime: string, endTime: string, timeZone: string): Schedule {
  return {
    startsAt: instantAt(date, startTime, timeZone),
    endsAt: instantAt(endTime > startTime ? date : daysAfter(date, 1), endTime, timeZone),
  };
}

/** `YYYY-MM-DD` at the site. */
export function siteDate(at: Date | string, timeZone: string): string {
  return siteClock(at, timeZone).slice(0, 10);
}

/** `HH:mm` at the site. */
export function siteTime(at: Date | string, timeZone: string): string {
  return siteClock(at, timeZone).slice(11);
}

/** `YYYY-MM` at the site. */
export function siteMonth(at: Date | string, timeZone: string): string {
  return siteClock(at, timeZone).slice(0, 7);
}

/** The schedule of a shift as the API sends it. */
export function scheduleOf({ startsAt, endsAt }: { startsAt: string; endsAt: string }): Schedule {
  return { startsAt: new Date(startsAt), endsAt: new Date(endsAt) };
}

export function scheduledMinutes({ startsAt, endsAt }: Schedule): number {
  return Math.round((endsAt.getTime() - startsAt.getTime()) / millisecondsInMinute);
}

export function scheduleRefusal({ startsAt, endsAt }: Schedule): Refusal | undefined {
  const lengthMs = endsAt.getTime() - startsAt.getTime();
  if (lengthMs <= 0) return { code: "schedule_ends_first" };
  // Pay is divided by the scheduled minutes, so there must be one.
  if (lengthMs < millisecondsInMinute) return { code: "schedule_too_short" };
  return lengthMs > millisecondsInDay ? { code: "schedule_too_long" } : undefined;
}

/** Whether the start is so near that finding someone is urgent, and calling someone off costs them the day. */
export function isShortNotice({ startsAt }: { startsAt: Date }, now: Date): boolean {
  return startsAt.getTime() - now.getTime() <= urgentWithinMs;
}

/** The one meaning of "urgent", for the badge, the filter and the alerts. */
export function isUrgent({ urgent, startsAt }: { urgent: boolean; startsAt: Date }, now: Date): boolean {
  return urgent || isShortNotice({ startsAt }, now);
}

/** Whether publishing should ask first. A shift that was set to start now has not lost any time to speak of. */
export function isUnderWay({ startsAt, endsAt }: Schedule, now: Date): boolean {
  return now.getTime() - startsAt.getTime() > 10 * millisecondsInMinute && now < endsAt;
}

/** The dates of a series of `count` shifts, beginning with `firstDate`. */
export function repeatDates(firstDate: string, pattern: RepeatPattern, count: number): string[] {
  return Array.from({ length: count }, (_, index) => daysAfter(firstDate, index * repeatStepDays[pattern]));
}
