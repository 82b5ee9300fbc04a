import { millisecondsInMinute } from "date-fns/constants";
import { distanceM } from "@/shared/rules/distance";
import type { Refusal } from "@/shared/rules/refusal";
import type { Schedule } from "@/shared/rules/schedule";
import type { Point } from "@/shared/rules/vocabulary";

/** What the phone reported of its position, which may be nothing. */
export interface Fix {
  point?: Point | null;
  accuracyM?: number | null;
  mocked?: boolean | null;
}

export interface Fence {
  point: Point;
  geofenceM: number;
}

export const checkInLeadMinutes = 30;
export const worstAccuracyM = 100;

export function checkInOpensAt({ startsAt }: Pick<Schedule, "startsAt">): Date {
  return new Date(startsAt.getTime() - checkInLeadMinutes * millisecondsInMinute);
}

/** Whole metres, both shown and judged, so that nobody is refused at "200 m" from a 200 m fence. */
export function distanceToSiteM(fence: Fence, point: Point): number {
  return Math.round(distanceM(fence.point, point));
}

/** Why it is not the time to check in, wherever the professional is. */
export function checkInWindowRefusal(schedule: Schedule, at: Date): Refusal | undefined {
  if (at < checkInOpensAt(schedule)) return { code: "too_early", details: { minutes: checkInLeadMinutes } };
  return at > schedule.endsAt ? { code: "too_late" } : undefined;
}

function mockedFix({ mocked }: Fix): Refusal | undefined {
  return mocked ? { code: "mocked_location" } : undefined;
}

/** iOS reports a position that it does not trust with a negative accuracy. */
export function isPrecise({ accuracyM }: Fix): boolean {
  return accuracyM != null && accuracyM >= 0 && accuracyM <= worstAccuracyM;
}

/** Accuracy comes first: an approximate position says nothing about being far away. */
function notShownOnSite(fence: Fence, { point, accuracyM }: Fix): Refusal | undefined {
  if (!point || !isPrecise({ accuracyM })) return { code: "poor_accuracy" };

  const awayM = distanceToSiteM(fence, point);
  if (awayM <= fence.geofenceM) return undefined;
  return { code: "outside_geofence", details: { distanceM: awayM, geofenceM: fence.geofenceM } };
}

export function checkInRefusal(schedule: Schedule, fence: Fence, fix: Fix, at: Date): Refusal | undefined {
  return checkInWindowRefusal(schedule, at) ?? mockedFix(fix) ?? notShownOnSite(fence, fix);
}

/** After the end, someone who has already left can still check out; `isOffSite` then flags it. */
export function checkOutRefusal(schedule: Schedule, fence: Fence, fix: Fix, at: Date): Refusal | undefined {
  return mockedFix(fix) ?? (at > schedule.endsAt ? undefined : notShownOnSite(fence, fix));
}

/** Whether an accepted check-out is to be flagged `off_site`. */
export function isOffSite(schedule: Schedule, fence: Fence, fix: Fix, at: Date): boolean {
  return at > schedule.endsAt && notShownOnSite(fence, fix) !== undefined;
}

/**
 * The fence by which an event is judged: today's, unless the event is inside only the one that stood at its time.
 * `former` is oldest first.
 */
export function fenceFor(current: Fence, former: readonly (Fence & { until: string })[], fix: Fix, at: Date): Fence {
  const then = former.find(({ until }) => new Date(until) >= at);
  return then && notShownOnSite(current, fix) && !notShownOnSite(then, fix) ? then : current;
}
