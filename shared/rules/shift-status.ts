import type { AllocationStatus, ShiftStatus } from "@/shared/rules/vocabulary";

interface SlotHolder {
  status: AllocationStatus;
  checkInAt: Date | null;
}

/** A no-show stays open until the end, since a late check-in can still undo it. */
function isClosed({ status }: SlotHolder, ended: boolean): boolean {
  return status === "no_show" ? ended : status !== "confirmed" && status !== "checked_in";
}

/**
 * A published shift's status follows from the allocations that hold its slots, so a check-in that arrives late
 * corrects it. Drafts and cancelled shifts keep theirs.
 */
export function shiftStatus(
  shift: { status: ShiftStatus; slots: number; endsAt: Date },
  holders: SlotHolder[],
  now: Date,
): ShiftStatus {
  if (shift.status === "draft" || shift.status === "cancelled") return shift.status;
  const ended = now >= shift.endsAt;
  const started = holders.some((holder) => holder.checkInAt !== null);
  if ((ended || started) && holders.every((holder) => isClosed(holder, ended))) return "completed";
  if (started) return "in_progress";
  return holders.length >= shift.slots ? "filled" : "open";
}
