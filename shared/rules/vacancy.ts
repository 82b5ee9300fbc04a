import type { Refusal } from "@/shared/rules/refusal";
import type { AllocationStatus, ShiftStatus } from "@/shared/rules/vocabulary";

/** Why a shift is over for good. The end counts at once, without waiting for the sweep that completes it. */
export function closedRefusal(shift: { status: ShiftStatus; endsAt: Date }, now: Date): Refusal | undefined {
  if (shift.status === "cancelled") return { code: "shift_cancelled" };
  return shift.status === "completed" || now >= shift.endsAt ? { code: "shift_ended" } : undefined;
}

export function fullRefusal(shift: { slots: number; taken: number }): Refusal | undefined {
  return shift.taken >= shift.slots ? { code: "shift_full" } : undefined;
}

/** A slot can be taken back until its holder has worked. */
export function canRelease({ status }: { status: AllocationStatus }): boolean {
  return status === "confirmed" || status === "no_show";
}

/** Whether a shift can still take someone. */
export function isHiring(
  shift: { status: ShiftStatus; endsAt: Date; slots: number; taken: number },
  now: Date,
): boolean {
  return shift.status !== "draft" && !closedRefusal(shift, now) && !fullRefusal(shift);
}
