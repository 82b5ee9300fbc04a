import { usePages } from "@/hooks/requests";
import { useAllocationsWithQuestions } from "@/hooks/time-requests";
import { waitingRequests } from "@/lib/allocation-times";
import { listAllocations, type Allocation } from "@/shared/contracts/allocations";
import { lateAfterMinutes } from "@/shared/contracts/shifts";
import { minutesBetween } from "@/shared/rules/pay";

/** In the order of the list. Those who cannot come also have a card of their own above it. */
const presences = ["asking", "late", "working", "expected", "absent"] as const;
export type Presence = (typeof presences)[number];

export function presenceOf(allocation: Allocation, now: Date): Presence {
  if (waitingRequests(allocation).length > 0) return "asking";
  if (allocation.status === "checked_in") return "working";
  if (allocation.absence) return "absent";
  return minutesBetween(new Date(allocation.shift.startsAt), now) >= lateAfterMinutes ? "late" : "expected";
}

interface LiveAllocations {
  items: Allocation[];
  isPending: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

const current = { phase: "current", order: "asc", limit: 100 } as const;

/** Those at work are read apart, so that nobody late is ever on a later page. */
export function useLiveAllocations(now: Date): LiveAllocations {
  const awaited = usePages(listAllocations, "allocations", { query: { ...current, status: "confirmed,no_show" } });
  const working = usePages(listAllocations, "allocations", { query: { ...current, status: "checked_in" } });
  const asking = useAllocationsWithQuestions().filter((allocation) => presenceOf(allocation, now) === "asking");
  // The reads land moments apart, and in between several may hold the same person.
  const everyone = [
    ...new Map([...asking, ...awaited.items, ...working.items].map((each) => [each.id, each])).values(),
  ];
  const inOrder = presences.flatMap((presence) => everyone.filter((each) => presenceOf(each, now) === presence));
  const isPending = awaited.isPending || working.isPending;
  const next = working.hasNextPage ? working : awaited;
  return {
    items: isPending ? [] : inOrder,
    isPending,
    error: awaited.error ?? working.error,
    refetch: () => Promise.all([awaited.refetch(), working.refetch()]),
    hasNextPage: next.hasNextPage,
    isFetchingNextPage: next.isFetchingNextPage,
    fetchNextPage: next.loadMore,
  };
}
