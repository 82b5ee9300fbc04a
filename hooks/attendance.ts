import { useQuery } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { AppState } from "react-native";
import { useAllocation } from "@/hooks/allocations";
import { currentAllocations, listedCopy } from "@/lib/offline/allocation-cache";
import { openQueue, sendQueue, useAttendanceQueue } from "@/lib/offline/attendance-queue";
import { withQueued, type CurrentAllocation } from "@/lib/offline/attendance-view";
import { useSession } from "@/lib/session";

export type { CurrentAllocation };

interface Loading {
  isPending: boolean;
  isFetching: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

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
  const list = useQuery({ ...currentAllocations, enabled });
  const events = useAttendanceQueue((queue) => queue.events);
  const data = useMemo(() => list.data?.items.map((allocation) => withQueued(allocation, events)), [list.data, events]);
  const { isPending, isFetching, error, refetch, dataUpdatedAt } = list;
  return { data, items: data ?? [], isPending, isFetching, error, refetch, dataUpdatedAt };
}

/** One allocation, from its newest copy on the phone, with queued events applied. */
export function useAttendance(id: string): Loading & { data: CurrentAllocation | undefined; dataUpdatedAt: number } {
  // Draws again when that list changes, since it may then hold the newest copy.
  useCurrentAllocations();
  const record = useAllocation(id);
  const events = useAttendanceQueue((queue) => queue.events);
  const listed = listedCopy(id);
  const { data, dataUpdatedAt } = listed && listed.dataUpdatedAt > record.dataUpdatedAt ? listed : record;
  const { isPending, isFetching, refetch } = record;
  // The offline banner already says why a cached allocation could not be refreshed.
  const error = data ? null : record.error;
  return { data: data && withQueued(data, events), dataUpdatedAt, isPending, isFetching, refetch, error };
}

/** While a professional is signed in, on any screen: keeps their shifts cached and their queue going out. */
export function useAttendanceSync(): void {
  const userId = useProfessionalId();
  useCurrentAllocations();
  useEffect(() => {
    if (!userId) return undefined;
    const close = openQueue(userId);
    const resumes = AppState.addEventListener("change", (state) => state === "active" && void sendQueue());
    return () => {
      resumes.remove();
      close();
    };
  }, [userId]);
}
