import { queryOptions, type InfiniteData } from "@tanstack/react-query";
import { call } from "@/lib/api/call";
import { refreshChanged } from "@/lib/api/live-refresh";
import { queryClient, saveQueryCache } from "@/lib/offline/query-cache";
import { listAllocations, readAllocation, type Allocation } from "@/shared/contracts/allocations";
import type { Page } from "@/shared/contracts/fields";

// Declared here and not through `useRead`, because the queue and the background check write them with no screen open.
const keptOffline = { meta: { offline: true }, gcTime: Infinity };
const current = { query: { phase: "current", order: "asc", limit: 100 } } as const;

/** What a professional can still check in to or out of, soonest first. */
export const currentAllocations = queryOptions({
  ...keptOffline,
  queryKey: ["allocations", listAllocations.path, current],
  queryFn: ({ signal }) => call(listAllocations, current, { signal }),
});

/** The newest copy of an allocation in any list that has been read, so that it opens offline without having been opened. */
export function listedCopy(id: string): { data: Allocation; dataUpdatedAt: number } | undefined {
  const lists = queryClient.getQueryCache().findAll({ queryKey: ["allocations", listAllocations.path] });
  const copies = lists.flatMap(({ state: { data: list, dataUpdatedAt } }) => {
    const read = list as Page<Allocation> | InfiniteData<Page<Allocation>> | undefined;
    const pages = read && "pages" in read ? read.pages : [read];
    const data = pages.flatMap((page) => page?.items ?? []).find((item) => item.id === id);
    return data ? { data, dataUpdatedAt } : [];
  });
  return copies.sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt)[0];
}

/** Stores an answer before its event leaves the queue, so the clock never steps back if the signal goes again. */
export async function cacheAllocation(allocation: Allocation): Promise<void> {
  await queryClient.cancelQueries({ queryKey: ["allocations"] });
  queryClient.setQueryData(["allocations", readAllocation.path, { params: { id: allocation.id } }], allocation);
  queryClient.setQueryData(
    currentAllocations.queryKey,
    (page) => page && { ...page, items: page.items.map((item) => (item.id === allocation.id ? allocation : item)) },
  );
  refreshChanged(["allocations", "applications", "shifts", "earnings"]);
  await saveQueryCache();
}
