import { isUnsent, type QueuedEvent } from "@/lib/offline/attendance-queue";
import type { Allocation } from "@/shared/contracts/allocations";
import { awaitsArrival, awaitsLeaving, workedBetween, type Attendance } from "@/shared/rules/attendance";
import { scheduleOf, type Schedule } from "@/shared/rules/schedule";

/** An allocation as it will be once the phone's queue has been received. */
export interface CurrentAllocation extends Allocation {
  /** It shows a check-in or check-out that is only on this phone so far. */
  unsent: boolean;
}

const dateOrNull = (iso: string | null): Date | null => (iso === null ? null : new Date(iso));

export function termsOf({ shift }: Allocation): Schedule & { payCents: number } {
  return { ...scheduleOf(shift), payCents: shift.payCents };
}

export function attendanceOf(allocation: Allocation, arrivalAsked: boolean): Attendance {
  return {
    ...termsOf(allocation),
    status: allocation.status,
    flags: allocation.flags,
    checkInAt: dateOrNull(allocation.checkInAt),
    checkOutAt: dateOrNull(allocation.checkOutAt),
    cancelledAt: dateOrNull(allocation.cancelledAt),
    arrivalAsked,
  };
}

function after(allocation: Allocation, { kind, serverMs }: QueuedEvent): Allocation {
  const at = new Date(serverMs);
  if (kind === "check_in") {
    return awaitsArrival(allocation)
      ? { ...allocation, status: "checked_in", checkInAt: at.toISOString() }
      : allocation;
  }
  if (!awaitsLeaving(allocation) || !allocation.checkInAt) return allocation;
  return {
    ...allocation,
    ...workedBetween(termsOf(allocation), new Date(allocation.checkInAt), at),
    status: "checked_out",
    flags: allocation.flags.filter((flag) => flag !== "auto_closed"),
    checkOutAt: at.toISOString(),
  };
}

export function withQueued(allocation: Allocation, events: QueuedEvent[]): CurrentAllocation {
  const unsent = events.filter((event) => event.allocationId === allocation.id && isUnsent(event));
  return { ...unsent.reduce(after, allocation), unsent: unsent.length > 0 };
}
