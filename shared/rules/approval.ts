import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import type { Reckoning } from "@/shared/rules/hours";
import { minutesBetween } from "@/shared/rules/pay";
import type { Refusal } from "@/shared/rules/refusal";
import { scheduledMinutes, type Schedule } from "@/shared/rules/schedule";
import { hoursCaseKinds, type AllocationStatus, type CaseKind } from "@/shared/rules/vocabulary";

export const autoApproveAfterHours = 72;

/** Counted from when the server received the check-out, so that a late sync never shortens the manager's time. */
export function autoApproveAt(receivedAt: Date): Date {
  return new Date(receivedAt.getTime() + autoApproveAfterHours * millisecondsInHour);
}

export const approvalWarningHours = 24;
export const contestDays = 7;

export function isHoursCase(kind: CaseKind): boolean {
  return hoursCaseKinds.some((hoursKind) => hoursKind === kind);
}

export const mostShortMinutes = 30;
export const lateEvidenceMinutes = 15;

/** Such hours are left out of bulk approval, for a manager to look at. */
export function isMuchShortened(schedule: Schedule, minutesWorked: number): boolean {
  return scheduledMinutes(schedule) - minutesWorked > mostShortMinutes;
}

/**
 * How many more minutes the times would pay than were awarded, or below zero how many fewer. With no leaving time yet,
 * she is taken to have stayed until the end.
 */
export function minutesUnawarded(schedule: Schedule, times: Reckoning, awardedMinutes: number): number {
  if (!times.arrival) return 0;
  const paid = (minutes: number): number => Math.min(minutes, scheduledMinutes(schedule));
  return paid(times.recorded?.minutes ?? minutesBetween(times.arrival.at, schedule.endsAt)) - paid(awardedMinutes);
}

/** A reviewer keeps the agreed part, unless a late time or her own request shows it to be too much. */
export function decidableMinutes(
  schedule: Schedule,
  times: Reckoning,
  awardedMinutes: number | null,
): { least: number; most: number } {
  const [agreed, scheduled] = [awardedMinutes ?? 0, scheduledMinutes(schedule)];
  const least = Math.min(agreed, scheduled);
  const shownWrong = minutesUnawarded(schedule, times, agreed) < -lateEvidenceMinutes;
  return {
    least: shownWrong ? 0 : Math.min(least, times.requested?.minutes ?? least),
    most: Math.max(scheduled, times.recorded?.minutes ?? 0, agreed),
  };
}

interface Contestable {
  status: AllocationStatus;
  awardedMinutes: number | null;
  cancelledAt: Date | string | null;
  checkOutAt: Date | string | null;
  openCases: CaseKind[];
  shift: { startsAt: Date | string; endsAt: Date | string };
}

const timeOf = (at: Date | string): number => new Date(at).getTime();

/**
 * A no-show, or hours that nobody has decided on, can be contested for a week. So can a release after the start, which
 * is how a no-show looks once the manager has reopened the slot.
 */
export function contestRefusal(allocation: Contestable, now: Date): Refusal | undefined {
  const { status, cancelledAt, checkOutAt, shift } = allocation;
  const releasedLate = status === "cancelled" && cancelledAt !== null && timeOf(cancelledAt) > timeOf(shift.startsAt);
  const undecided = allocation.awardedMinutes === null && !allocation.openCases.some(isHoursCase);
  if (!undecided || !(status === "no_show" || status === "checked_out" || releasedLate)) {
    return { code: "not_contestable" };
  }
  const closedAt = Math.max(timeOf(shift.endsAt), timeOf(checkOutAt ?? shift.endsAt));
  return now.getTime() > closedAt + contestDays * millisecondsInDay
    ? { code: "contest_too_late", details: { days: contestDays } }
    : undefined;
}
