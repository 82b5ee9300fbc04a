import { usePages } from "@/hooks/requests";
import { listAllocations, type Allocation } from "@/shared/contracts/allocations";
import { lateAfterMinutes } from "@/shared/contracts/shifts";
import { minutesBetween } from "@/shared/rules/pay";

export type Presence = "late" | "working" | "expected";

export function presenceOf({ status, shift }: Allocation, now: Date): Presence {
  if (status === "checked_in") return "working";
  return minutesBetween(new Date(shift.startsAt), now) >= lateAfterMinutes ? "late" : "expected";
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

/** Late people, then those at work, then those expected. Two reads, so that nobody late is ever on a later page. */
export function useLiveAllocations(now: Date): LiveAllocations {
  const awaited = usePages(listAllocations, "allocations", { query: { ...current, status: "confirmed,no_show" } });
  const working = usePages(listAllocations, "allocations", { query: { ...current, status: "checked_in" } });
  // The two reads land moments apart, and in between both may hold the same person.
  const arrived = new Set(working.items.map(({ id }) => id));
  const absent = (presence: Presence): Allocation[] =>
    awaited.items.filter((allocation) => !arrived.has(allocation.id) && presenceOf(allocation, now) === presence);
  const isPending = awaited.isPending || working.isPending;
  const next = working.hasNextPage ? working : awaited;
  return {
    items: isPending ? [] : [...absent("late"), ...working.items, ...absent("expected")],
    isPending,
    error: awaited.error ?? working.error,
    refetch: () => Promise.all([awaited.refetch(), working.refetch()]),
    hasNextPage: next.hasNextPage,
    isFetchingNextPage: next.isFetchingNextPage,
    fetchNextPage: next.loadMore,
  };
}
