import { millisecondsInMinute, minutesInHour } from "date-fns/constants";
import type { Schedule } from "@/shared/rules/schedule";

/** Whole-number division, half up, with no fraction on the way. */
function divideHalfUp(dividend: number, divisor: number): number {
  const remainder = dividend % divisor;
  return (dividend - remainder) / divisor + (2 * remainder >= divisor ? 1 : 0);
}

const spanMs = (fromMs: number, toMs: number): number => Math.max(0, toMs - fromMs);

/** The minutes worked: the exact span, rounded once to the nearest minute, and never negative. */
export function minutesBetween(checkIn: Date, checkOut: Date): number {
  return divideHalfUp(spanMs(checkIn.getTime(), checkOut.getTime()), millisecondsInMinute);
}

/** What these minutes come to at the shift's rate. */
export function proRataCents(payCents: number, minutes: number, scheduledMinutes: number): number {
  return divideHalfUp(payCents * minutes, scheduledMinutes);
}

/** The share of the pay for the minutes worked, and never more than all of it. */
export function amountCents(payCents: number, minutesWorked: number, scheduledMinutes: number): number {
  return proRataCents(payCents, Math.min(minutesWorked, scheduledMinutes), scheduledMinutes);
}

/** For comparing shifts of different lengths. No payment is computed from it. */
export function hourlyCents(payCents: number, scheduledMinutes: number): number {
  return proRataCents(payCents, minutesInHour, scheduledMinutes);
}

/** How many of the minutes worked fell before the start or after the end. */
export function minutesOutsideSchedule({ startsAt, endsAt }: Schedule, checkIn: Date, checkOut: Date): number {
  const [inMs, outMs] = [checkIn.getTime(), checkOut.getTime()];
  const insideMs = spanMs(Math.max(inMs, startsAt.getTime()), Math.min(outMs, endsAt.getTime()));
  return divideHalfUp(spanMs(inMs, outMs) - insideMs, millisecondsInMinute);
}
