import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { checkInRefusal, checkInWindowRefusal, checkOutRefusal, type Fence, type Fix } from "@/shared/rules/check-in";
import { tooOldRefusal } from "@/shared/rules/event-time";
import type { EventKind } from "@/shared/rules/hours";
import type { Refusal } from "@/shared/rules/refusal";
import type { Schedule } from "@/shared/rules/schedule";
import type { AllocationFlag, AllocationStatus } from "@/shared/rules/vocabulary";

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
  /** She has asked for an arrival time, whatever the answer. */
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
  /** `counted` is a fact for `hoursOf`. `surplus` is a further tap that proves nothing, and needs no refusal. */
  | { outcome: "counted" | "surplus"; refusal?: undefined };

export function awaitsArrival({ status }: Pick<Attendance, "status">): boolean {
  return status === "confirmed" || status === "no_show";
}

/** A check-out that the server made up stands only until the real time is known. */
export function awaitsLeaving({ status, flags }: Pick<Attendance, "status" | "flags">): boolean {
  return status === "checked_in" || (status === "checked_out" && flags.includes("auto_closed"));
}

/** Told only to someone who taps with a connection. A queued event is kept, since facts can arrive in any order. */
function standingRefusal(attendance: Attendance, { kind, at }: AttendanceEvent): Refusal | undefined {
  const { checkInAt, cancelledAt, arrivalAsked } = attendance;
  if (checkInAt || (kind === "check_out" && arrivalAsked)) return undefined;
  if (cancelledAt && at >= cancelledAt) return { code: "attendance_cancelled" };
  return kind === "check_out" ? { code: "not_checked_in" } : undefined;
}

/** Whether a check-in or check-out is a fact. The phone runs it to answer at once, and the server to decide. */
export function judgeEvent(attendance: Attendance, fence: Fence, event: AttendanceEvent, now: Date): Verdict {
  const { kind, fix, at, queued } = event;
  const barred = tooOldRefusal(at, now) ?? (queued ? undefined : standingRefusal(attendance, event));
  if (barred) return { outcome: "refused", refusal: barred };

  const refusal = (kind === "check_in" ? checkInRefusal : checkOutRefusal)(attendance, fence, fix, at);
  if (!refusal) return { outcome: "counted" };
  const { checkInAt, checkOutAt, flags } = attendance;
  const alreadyKnown = kind === "check_in" ? checkInAt : checkOutAt && !flags.includes("auto_closed");
  return alreadyKnown ? { outcome: "surplus" } : { outcome: "refused", refusal };
}

/** Why a manager cannot be asked to confirm this time. `arrivalAt` is the arrival asked for, or else the check-in. */
export function askedTimeRefusal(
  schedule: Schedule,
  { kind, at, arrivalAt, madeAt }: { kind: EventKind; at: Date; arrivalAt?: Date | null; madeAt?: Date },
  now: Date,
): Refusal | undefined {
  if (at > now) return { code: "time_in_future" };
  if (kind === "check_in" && checkInWindowRefusal(schedule, at)) return { code: "arrival_outside_shift" };
  if (kind === "check_out" && arrivalAt && at < arrivalAt) return { code: "leaving_before_arrival" };
  return tooOldRefusal(at, madeAt ?? now);
}
