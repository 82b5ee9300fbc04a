import { useEffect, useMemo } from "react";
import { AppState } from "react-native";
import { useAllocation } from "@/hooks/allocations";
import { readKey, refreshTopics, useRead } from "@/hooks/requests";
import { openQueue, sendQueue, useAttendanceQueue } from "@/lib/offline/attendance-queue";
import { withQueued, type CurrentAllocation } from "@/lib/offline/attendance-view";
import { queryClient } from "@/lib/offline/query-cache";
import { useSession } from "@/lib/session";
import { listAllocations, readAllocation, type Allocation } from "@/shared/contracts/allocations";
import type { Page } from "@/shared/contracts/fields";

export type { CurrentAllocation };
export { termsOf } from "@/lib/offline/attendance-view";

interface Loading {
  isPending: boolean;
  isFetching: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

const current = { query: { phase: "current", order: "asc", limit: 100 } } as const;

function useProfessionalId(): string | undefined {
  return useSession(({ account }) => (account?.role === "professional" ? account.id : undefined));
}

/** What can still be checked in to or out of, soonest first. It shows offline, with queued events applied. */
export function useCurrentAllocations(): Loading & {
  data?: CurrentAllocation[];
  items: CurrentAllocation[];
  dataUpdatedAt: number;
} {
  const enabled = useProfessionalId() !== undefined;
  const list = useRead(listAllocations, "allocations", current, { offline: true, enabled });
  const events = useAttendanceQueue((queue) => queue.events);
  const data = useMemo(() => list.data?.items.map((allocation) => withQueued(allocation, events)), [list.data, events]);
  const { isPending, isFetching, error, refetch, dataUpdatedAt } = list;
  return { data, items: data ?? [], isPending, isFetching, error, refetch, dataUpdatedAt };
}

/** One allocation for the Check-in screen. Offline it comes from the cached list, so it need never have been opened. */
export function useAttendance(id: string): Loading & { data: CurrentAllocation | undefined } {
  const list = useCurrentAllocations();
  const record = useAllocation(id);
  const events = useAttendanceQueue((queue) => queue.events);
  const listed = list.items.find((allocation) => allocation.id === id);
  const read = record.data && withQueued(record.data, events);
  const data = listed && list.dataUpdatedAt > record.dataUpdatedAt ? listed : read;
  const { isPending, isFetching, error, refetch } = record;
  // The offline banner already says why a cached allocation could not be refreshed.
  return { data, isPending, isFetching, refetch, error: data ? null : error };
}

/** Caches the answer before its event leaves the queue, so the clock never steps back if the signal goes again. */
async function cacheAccepted(allocation: Allocation): Promise<void> {
  await queryClient.cancelQueries({ queryKey: ["allocations"] });
  queryClient.setQueryData(readKey(readAllocation, "allocations", { params: { id: allocation.id } }), allocation);
  queryClient.setQueryData<Page<Allocation>>(
    readKey(listAllocations, "allocations", current),
    (page) => page && { ...page, items: page.items.map((item) => (item.id === allocation.id ? allocation : item)) },
  );
  void refreshTopics(["allocations", "applications", "shifts", "earnings"]);
}

/** While a professional is signed in, on any screen: keeps their shifts cached and their queue going out. */
export function useAttendanceSync(): void {
  const userId = useProfessionalId();
  useCurrentAllocations();
  useEffect(() => {
    if (!userId) return undefined;
    const close = openQueue(userId, cacheAccepted);
    const resumes = AppState.addEventListener("change", (state) => state === "active" && void sendQueue());
    return () => {
      resumes.remove();
      close();
    };
  }, [userId]);
}
