import type { QueuedEvent } from "@/lib/offline/attendance-store";
import { serverNow } from "@/lib/server-clock";
import type { checkIn } from "@/shared/contracts/attendance";
import type { Written } from "@/shared/contracts/route";

/** An event that leaves this soon is sent as happening now. */
const immediateMs = 5_000;

/** More than two healthy clocks drift apart in a week. */
const driftMs = 60_000;

/** For each event seen in this run of the app, the monotonic clock's reading at its tap. */
const monotonicOrigins = new Map<string, number>();

/** The least time that can have passed. The monotonic clock stops while the phone sleeps or the app is closed. */
export function awakeMsSince({ eventId, awakeMs }: QueuedEvent): number {
  const origin = monotonicOrigins.get(eventId) ?? performance.now() - awakeMs;
  monotonicOrigins.set(eventId, origin);
  return performance.now() - origin;
}

/** A clock set forward looks just like a phone that slept, so only one set back can be told. */
export function clockWentBack(event: QueuedEvent): boolean {
  return Date.now() - event.phoneMs < awakeMsSince(event) - driftMs;
}

type SentTimes = Pick<Written<typeof checkIn, "body">, "capturedAt" | "sentAt" | "lastContactAt" | "clockChanged">;

/**
 * The times to send with an event now. They are given on the server's clock, as the phone's may be in any year.
 * After the clock went back, as when a battery dies, the server's clock at the tap and now stands in for it.
 */
export function sentTimes(event: QueuedEvent): SentTimes {
  const sentMs = serverNow().getTime();
  const clockChanged = clockWentBack(event);
  const measuredMs = clockChanged ? sentMs - event.serverMs : Date.now() - event.phoneMs;
  const elapsedMs = Math.max(measuredMs, awakeMsSince(event));
  if (elapsedMs < immediateMs) return { clockChanged };
  return {
    capturedAt: new Date(sentMs - elapsedMs).toISOString(),
    sentAt: new Date(sentMs).toISOString(),
    lastContactAt: event.lastContactMs === undefined ? undefined : new Date(event.lastContactMs).toISOString(),
    clockChanged,
  };
}
