import type { ShiftSummary } from "@/shared/contracts/shift-summary";
import { hourlyCents } from "@/shared/rules/pay";
import { isUrgent, scheduledMinutes } from "@/shared/rules/schedule";
import { closedRefusal } from "@/shared/rules/vacancy";

export interface ShiftTerms {
  minutes: number;
  hourlyCents: number;
  urgent: boolean;
  started: boolean;
}

/** What a professional weighs, beyond the shift's own fields. One that is over is neither urgent nor started. */
export function shiftTerms(shift: ShiftSummary, now: Date): ShiftTerms {
  const dated = { ...shift, startsAt: new Date(shift.startsAt), endsAt: new Date(shift.endsAt) };
  const minutes = scheduledMinutes(dated);
  const live = !closedRefusal(dated, now);
  return {
    minutes,
    hourlyCents: hourlyCents(shift.payCents, minutes),
    urgent: live && shift.taken < shift.slots && isUrgent(dated, now),
    started: live && dated.startsAt <= now,
  };
}
