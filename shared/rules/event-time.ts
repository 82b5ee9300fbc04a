import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import type { Refusal } from "@/shared/rules/refusal";
import type { AllocationFlag } from "@/shared/rules/vocabulary";

/** Slow networks and drifting clocks stay within this, and raise no flag. */
export const liveWithinMs = 2 * millisecondsInMinute;
export const oldestEventDays = 7;

/** Two readings of the phone's clock. Only their difference is believed. */
export interface PhoneTimes {
  capturedAt?: Date | null;
  sentAt?: Date | null;
  /** The phone saw its clock go back between the two. */
  clockChanged?: boolean | null;
}

function elapsedMs({ capturedAt, sentAt }: PhoneTimes): number {
  return capturedAt && sentAt ? sentAt.getTime() - capturedAt.getTime() : 0;
}

export function happenedAt(times: PhoneTimes, receivedAt: Date): Date {
  return new Date(receivedAt.getTime() - Math.max(0, elapsedMs(times)));
}

export function tooOldRefusal(at: Date, now: Date): Refusal | undefined {
  const tooOld = now.getTime() - at.getTime() > oldestEventDays * millisecondsInDay;
  return tooOld ? { code: "event_too_old", details: { days: oldestEventDays } } : undefined;
}

/** `notBefore` lists moments that the event is known to have followed, such as the phone's last contact. */
export function timeFlags(
  times: PhoneTimes,
  receivedAt: Date,
  notBefore: (Date | null | undefined)[],
): AllocationFlag[] {
  const atMs = happenedAt(times, receivedAt).getTime();
  const backdated = notBefore.some((known) => known && known.getTime() - atMs > liveWithinMs);
  const flags: AllocationFlag[] = [];
  if (elapsedMs(times) > liveWithinMs) flags.push("offline");
  if (backdated || times.clockChanged || elapsedMs(times) < -liveWithinMs) flags.push("clock_suspect");
  return flags;
}
