import { millisecondsInDay } from "date-fns/constants";
import type { Hours, Terms } from "@/shared/rules/hours";
import { proRataCents } from "@/shared/rules/pay";
import type { Refusal } from "@/shared/rules/refusal";
import { scheduledMinutes } from "@/shared/rules/schedule";

export const extraKinds = ["overtime", "cancellation", "bonus"] as const;
export type ExtraKind = (typeof extraKinds)[number];

export const extraStatuses = ["asked", "awarded", "declined"] as const;
export type ExtraStatus = (typeof extraStatuses)[number];

/**
 * `hours` and `correction` add up to the hours' pay. The rest add up to `extraCents`; `forgiven` is an overpayment
 * that the organisation lets her keep.
 */
export const awardKinds = ["hours", "correction", ...extraKinds, "forgiven"] as const;
export type AwardKind = (typeof awardKinds)[number];

export const leastOvertimeMinutes = 15;
export const overtimeAskDays = 7;

/** The minutes beyond the scheduled length, at the shift's hourly rate, if they are enough to ask for. */
export function overtimeOf(terms: Terms, minutesWorked: number | null): Hours | undefined {
  const scheduled = scheduledMinutes(terms);
  const minutes = (minutesWorked ?? 0) - scheduled;
  if (minutes < leastOvertimeMinutes) return undefined;
  return { minutes, amountCents: proRataCents(terms.payCents, minutes, scheduled) };
}

/** Why the professional cannot ask for overtime now. */
export function overtimeAskRefusal(
  worked: Terms & { minutesWorked: number | null; checkOutAt: Date | null },
  now: Date,
): Refusal | undefined {
  if (!worked.checkOutAt || !overtimeOf(worked, worked.minutesWorked)) {
    return { code: "no_overtime", details: { minutes: leastOvertimeMinutes } };
  }
  const closedMs = Math.max(worked.endsAt.getTime(), worked.checkOutAt.getTime());
  const tooLate = now.getTime() > closedMs + overtimeAskDays * millisecondsInDay;
  return tooLate ? { code: "overtime_too_late", details: { days: overtimeAskDays } } : undefined;
}

/** Why a manager cannot award this kind of extra. */
export function extraAwardRefusal(
  kind: ExtraKind,
  allocation: { minutesWorked: number | null; awardedMinutes: number | null; cancelledAt: Date | string | null },
): Refusal | undefined {
  if (kind === "overtime" && !allocation.minutesWorked && !allocation.awardedMinutes) {
    return { code: "overtime_needs_hours" };
  }
  return kind === "cancellation" && !allocation.cancelledAt ? { code: "not_cancelled" } : undefined;
}
