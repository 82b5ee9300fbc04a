import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { checkInRefusal, checkInWindowRefusal, checkOutRefusal, type Fence, type Fix } from "@/shared/rules/check-in";
import { tooOldRefusal } from "@/shared/rules/event-time";
import { amountCents, minutesBetween } from "@/shared/rules/pay";
import type { Refusal } from "@/shared/rules/refusal";
import { scheduledMinutes, type Schedule } from "@/shared/rules/schedule";
import type { AllocationFlag, AllocationStatus } from "@/shared/rules/vocabulary";

export const eventKinds = ["check_in", "check_out"] as const;
export type EventKind = (typeof eventKinds)[number];

export const noShowAfterMs = 60 * millisecondsInMinute;
export const autoCloseAfterMs = 2 * millisecondsInHour;
export const requestAnswerHours = 72;

/** What the rules need to know of an allocation. */
export interface Attendance extends Schedule {
  status: AllocationStatus;
  flags: AllocationFlag[];
  checkInAt: Date | null;
  checkOutAt: Date | null;
  cancelledAt: Date | null;
  /** An arrival time is waiting for the manager's answer. */
  arrivalAsked: boolean;
}

export interface AttendanceEvent {
  kind: EventKind;
  fix: Fix;
  at: Date;
  /** It waited on the phone, so the professional may not have known what happened meanwhile. */
  queued: boolean;
}

export type Verdict =
  | { outcome: "refused"; refusal: Refusal }
  /**
   * `counted` sets the time. `surplus` changes nothing, as the time is set or the hours are decided. `for_review`
   * belongs to a cancelled allocation. `for_manager` is a check-out whose arrival the manager has yet to confirm.
   */
  | { outcome: "counted" | "surplus" | "for_review" | "for_manager"; refusal?: undefined };

export function awaitsArrival({ status }: Pick<Attendance, "status">): boolean {
  return status === "confirmed" || status === "no_show";
}

/** A check-out that the server made up stands only until the real time is known or the hours are decided. */
export function awaitsLeaving({ status, flags }: Pick<Attendance, "status" | "flags">): boolean {
  return status === "checked_in" || (status === "checked_out" && flags.includes("auto_closed"));
}

function autoCloseAt({ endsAt }: Pick<Schedule, "endsAt">): Date {
  return new Date(endsAt.getTime() + autoCloseAfterMs);
}

export function workedBetween(
  terms: Schedule & { payCents: number },
  checkInAt: Date,
  checkOutAt: Date,
): { minutesWorked: number; amountCents: number } {
  const minutesWorked = minutesBetween(checkInAt, checkOutAt);
  return { minutesWorked, amountCents: amountCents(terms.payCents, minutesWorked, scheduledMinutes(terms)) };
}

function unless(refusal: Refusal | undefined, outcome: Exclude<Verdict["outcome"], "refused">): Verdict {
  return refusal ? { outcome: "refused", refusal } : { outcome };
}

const cancelled: Verdict = { outcome: "refused", refusal: { code: "attendance_cancelled" } };

function judgeCheckIn(attendance: Attendance, fence: Fence, { fix, at, queued }: AttendanceEvent): Verdict {
  const refusal = checkInRefusal(attendance, fence, fix, at);
  if (awaitsArrival(attendance)) return unless(refusal, "counted");
  if (attendance.checkInAt || attendance.status !== "cancelled") return { outcome: "surplus" };
  const unaware = queued || (attendance.cancelledAt !== null && at < attendance.cancelledAt);
  return unaware ? unless(refusal, "for_review") : cancelled;
}

function judgeCheckOut(attendance: Attendance, fence: Fence, { fix, at, queued }: AttendanceEvent): Verdict {
  const refusal = checkOutRefusal(attendance, fence, fix, at);
  if (attendance.status === "checked_in") return unless(refusal, "counted");
  if (awaitsLeaving(attendance) && (queued || at < autoCloseAt(attendance))) return unless(refusal, "counted");
  if (awaitsArrival(attendance)) {
    return unless(attendance.arrivalAsked ? refusal : { code: "not_checked_in" }, "for_manager");
  }
  if (attendance.checkOutAt || attendance.status !== "cancelled") return { outcome: "surplus" };
  return attendance.checkInAt ? unless(refusal, "for_review") : cancelled;
}

/** What a check-in or check-out does to an allocation. The phone runs it to answer at once, and the server to decide. */
export function judgeEvent(attendance: Attendance, fence: Fence, event: AttendanceEvent, now: Date): Verdict {
  const refusal = tooOldRefusal(event.at, now);
  if (refusal) return { outcome: "refused", refusal };
  return (event.kind === "check_in" ? judgeCheckIn : judgeCheckOut)(attendance, fence, event);
}

/** Why a manager cannot be asked to confirm this time. `arrivalAt` is the check-in, or the arrival asked for. */
export function askedTimeRefusal(
  schedule: Schedule,
  { kind, at, arrivalAt }: { kind: EventKind; at: Date; arrivalAt?: Date | null },
  now: Date,
): Refusal | undefined {
  if (at > now) return { code: "time_in_future" };
  if (kind === "check_in" && checkInWindowRefusal(schedule, at)) return { code: "arrival_outside_shift" };
  if (kind === "check_out" && arrivalAt && at < arrivalAt) return { code: "leaving_before_arrival" };
  return tooOldRefusal(at, now);
}
