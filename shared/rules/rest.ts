import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import type { Schedule } from "@/shared/rules/schedule";

const longestRunMs = 24 * millisecondsInHour;

/** A shorter break is no rest: the work on both sides of it counts as one run. */
const leastRestMs = 6 * millisecondsInHour;

/** Shifts that only touch do not overlap. */
export function overlaps(a: Schedule, b: Schedule): boolean {
  return a.startsAt.getTime() < b.endsAt.getTime() && b.startsAt.getTime() < a.endsAt.getTime();
}

/**
 * The minutes that someone would work in a row by adding this shift to the others that she holds, when that is more
 * than 24 h. `held` is in order of start. Any that overlap the shift are left out, since she cannot work both.
 */
export function longRunMinutes(shift: Schedule, held: readonly Schedule[]): number | null {
  let [fromMs, toMs] = [shift.startsAt.getTime(), shift.endsAt.getTime()];
  let workedMs = toMs - fromMs;
  for (const { startsAt, endsAt } of held) {
    const breakMs = startsAt.getTime() - toMs;
    if (breakMs < 0 || breakMs >= leastRestMs) continue;
    toMs = endsAt.getTime();
    workedMs += toMs - startsAt.getTime();
  }
  for (const { startsAt, endsAt } of [...held].reverse()) {
    const breakMs = fromMs - endsAt.getTime();
    if (breakMs < 0 || breakMs >= leastRestMs) continue;
    fromMs = startsAt.getTime();
    workedMs += endsAt.getTime() - fromMs;
  }
  return workedMs > longestRunMs ? Math.round(workedMs / millisecondsInMinute) : null;
}
