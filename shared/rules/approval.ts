import type { Refusal } from "@/shared/rules/refusal";
import { hoursCaseKinds, type AllocationStatus, type CaseKind } from "@/shared/rules/vocabulary";

import { millisecondsInHour } from "date-fns/constants";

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
  return now.getTime() > closedAt + contestDays * 86_400_000
    ? { code: "contest_too_late", details: { days: contestDays } }
    : undefined;
}
