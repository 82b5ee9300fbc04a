// An allocation as the API sends it, read in the terms of the shared rules.
import type { Allocation } from "@/shared/contracts/allocations";
import { autoCloseAfterMs, awaitsArrival, awaitsLeaving, type Attendance } from "@/shared/rules/attendance";
import { checkInOpensAt } from "@/shared/rules/check-in";
import { tooOldRefusal } from "@/shared/rules/event-time";
import { hoursOf, type EventKind, type Fact, type Hours, type Reckoning, type Terms } from "@/shared/rules/hours";
import { minutesBetween } from "@/shared/rules/pay";
import { scheduleOf } from "@/shared/rules/schedule";

export type AskedTime = Allocation["timeRequests"][number];

export const dateOrNull = (iso: string | null | undefined): Date | null => (iso ? new Date(iso) : null);

export function termsOf({ shift }: Allocation): Terms {
  return { ...scheduleOf(shift), payCents: shift.payCents };
}

/** Names a request both before and after the server has it. */
export function requestKey({ eventId, id }: AskedTime): string {
  return eventId ?? id;
}

export function waitingRequest({ timeRequests }: Allocation, kind: EventKind): AskedTime | undefined {
  return timeRequests.find((request) => request.kind === kind && request.status === "pending");
}

/** Arrival first. */
export function waitingRequests(allocation: Allocation): AskedTime[] {
  return [waitingRequest(allocation, "check_in"), waitingRequest(allocation, "check_out")].filter((each) => !!each);
}

/** The arrival that she has asked for, or else the recorded one. */
export function claimedArrival(allocation: Allocation): Date | null {
  return dateOrNull(waitingRequest(allocation, "check_in")?.at ?? allocation.checkInAt);
}

/** The recorded times stand for all the taps that the server has, since it has already chosen among those. */
export function factsOf(allocation: Allocation): Fact[] {
  const { checkInAt, checkOutAt, decidedAt, awardedMinutes } = allocation;
  const closedAutomatically = allocation.flags.includes("auto_closed");
  const flags = allocation.flags.filter((flag) => flag !== "auto_closed");
  const facts = allocation.timeRequests.map((asked): Fact => ({ ...asked, type: "request", at: new Date(asked.at) }));
  if (checkInAt) facts.push({ type: "gps", kind: "check_in", at: new Date(checkInAt), flags });
  if (closedAutomatically) facts.push({ type: "auto_close" });
  else if (checkOutAt) facts.push({ type: "gps", kind: "check_out", at: new Date(checkOutAt), flags });
  if (decidedAt) facts.push({ type: "decision", minutes: awardedMinutes ?? 0 });
  return facts;
}

export function timesOf(allocation: Allocation): Reckoning {
  return hoursOf(termsOf(allocation), factsOf(allocation));
}

/** The hours approved or agreed so far, without extras. */
export function awardedHours({ awardedMinutes, awardedCents, extraCents }: Allocation): Hours | undefined {
  return awardedMinutes === null ? undefined : { minutes: awardedMinutes, amountCents: awardedCents - extraCents };
}

export function attendanceOf(allocation: Allocation): Attendance {
  return {
    ...termsOf(allocation),
    status: allocation.status,
    flags: allocation.flags,
    checkInAt: dateOrNull(allocation.checkInAt),
    checkOutAt: dateOrNull(allocation.checkOutAt),
    cancelledAt: dateOrNull(allocation.cancelledAt),
    arrivalAsked: allocation.timeRequests.some(({ kind }) => kind === "check_in"),
  };
}

/** Where she stands by her own account, which counts a time that the manager has yet to confirm. */
export function stageOf(allocation: Allocation, now: Date): "expected" | "working" | "waiting" | "closed" {
  const { status, checkOutAt, decidedAt } = allocation;
  if (decidedAt || !(awaitsArrival(allocation) || awaitsLeaving(allocation))) return "closed";
  if (waitingRequest(allocation, "check_out")) return "waiting";
  if (!awaitsArrival(allocation)) return status === "checked_in" ? "working" : "closed";
  if (!waitingRequest(allocation, "check_in")) return "expected";
  const longOver = now.getTime() > termsOf(allocation).endsAt.getTime() + autoCloseAfterMs;
  return checkOutAt || longOver ? "waiting" : "working";
}

const longestStayMinutes = 13 * 60;

/** Someone whose relief never comes works the next shift too, well past the automatic close. */
export function mayStillBeWorking(allocation: Allocation, now: Date): boolean {
  const closedForHer = stageOf(allocation, now) === "closed" && awaitsLeaving(allocation);
  return closedForHer && minutesBetween(termsOf(allocation).endsAt, now) <= longestStayMinutes;
}

/** Whether she can ask the manager for this time now: one that the record lacks, or a correction of one that it has. */
export function askable(allocation: Allocation, kind: EventKind, now: Date): "missing" | "correction" | undefined {
  const { status, flags, checkInAt, checkOutAt, decidedAt, timeRequests } = allocation;
  const terms = termsOf(allocation);
  const inTime = now >= checkInOpensAt(terms) && !tooOldRefusal(terms.endsAt, now);
  const needsArrival = kind === "check_out" || status === "cancelled";
  const stands = timeRequests.some(
    (request) => request.kind === kind && ["pending", "confirmed", "accepted"].includes(request.status),
  );
  if (decidedAt || !inTime || stands || (needsArrival && !claimedArrival(allocation))) return undefined;
  const recorded = kind === "check_in" ? checkInAt : checkOutAt && !flags.includes("auto_closed");
  return recorded ? "correction" : "missing";
}
