import { factsOf, requestKey, termsOf, type AskedTime } from "@/lib/allocation-times";
import { isUnsent, type QueuedEvent } from "@/lib/offline/attendance-queue";
import type { Allocation } from "@/shared/contracts/allocations";
import { allocationMoves } from "@/shared/rules/allocation-status";
import { attendanceMove, hoursOf, type Fact } from "@/shared/rules/hours";
import { afterMove, canMove } from "@/shared/rules/moves";

/** An allocation as it will be once the phone's queue has been received. */
export interface CurrentAllocation extends Allocation {
  /** It shows something that is only on this phone so far. */
  unsent: boolean;
}

function requestsAfter(requests: AskedTime[], event: QueuedEvent): AskedTime[] {
  if (event.type === "withdrawal") {
    return requests.map((request) =>
      requestKey(request) === event.requestKey && request.status === "pending"
        ? { ...request, status: "withdrawn" }
        : request,
    );
  }
  // The server may already have a request whose answer was lost.
  if (event.type !== "request" || requests.some(({ eventId }) => eventId === event.eventId)) return requests;
  const { eventId, allocationId, kind, at, reason } = event;
  const askedAt = new Date(event.serverMs).toISOString();
  return [
    ...requests,
    { id: eventId, eventId, allocationId, kind, at, reason, askedAt, status: "pending", escalatedAt: null },
  ];
}

function withTaps(allocation: Allocation, taps: Fact[]): Allocation {
  const times = hoursOf(termsOf(allocation), [...factsOf(allocation), ...taps]);
  const recorded = {
    ...allocation,
    flags: times.flags,
    checkInAt: times.arrival?.at.toISOString() ?? null,
    checkOutAt: times.leaving?.at.toISOString() ?? null,
    minutesWorked: times.recorded?.minutes ?? null,
  };
  const { status, approvedAt, decidedAt, cancelledAt } = allocation;
  if (approvedAt || decidedAt || cancelledAt) return recorded;
  const move = attendanceMove(times);
  return {
    ...recorded,
    status: move && canMove(allocationMoves, status, move) ? afterMove(allocationMoves, status, move) : status,
    amountCents: times.recorded?.amountCents ?? null,
  };
}

export function withQueued(allocation: Allocation, events: QueuedEvent[]): CurrentAllocation {
  const unsent = events.filter((event) => event.allocationId === allocation.id && isUnsent(event));
  const asked = { ...allocation, timeRequests: unsent.reduce(requestsAfter, allocation.timeRequests) };
  const taps = unsent
    .filter(({ type }) => type === "gps")
    .map(({ kind, serverMs }): Fact => ({ type: "gps", kind, at: new Date(serverMs), flags: [] }));
  return { ...(taps.length > 0 ? withTaps(asked, taps) : asked), unsent: unsent.length > 0 };
}
