import type { UseQueryResult } from "@tanstack/react-query";
import { usePages, useRead, type Pages, type ReadOptions } from "@/hooks/requests";
import { listAllocations, readAllocation, type Allocation } from "@/shared/contracts/allocations";
import type { Written } from "@/shared/contracts/route";
import { readTimeline } from "@/shared/contracts/timeline";

export type AllocationFilters = Written<typeof listAllocations, "query">;

export function useAllocations(query: AllocationFilters, options?: ReadOptions): Pages<typeof listAllocations> {
  return usePages(listAllocations, "allocations", { query }, options);
}

export function useAllocation(id: string): UseQueryResult<Allocation> {
  return useRead(readAllocation, "allocations", { params: { id } }, { offline: true });
}

export function useTimeline(id: string): Pages<typeof readTimeline> {
  return usePages(readTimeline, "allocations", { params: { id } }, { offline: true });
}
