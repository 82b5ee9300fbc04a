import type { UseQueryResult } from "@tanstack/react-query";
import { usePages, useRead, useWrite, type Pages, type Write } from "@/hooks/requests";
import * as contracts from "@/shared/contracts/cases";
import type { Written } from "@/shared/contracts/route";

export function useCases(query: Written<typeof contracts.listCases, "query">): Pages<typeof contracts.listCases> {
  return usePages(contracts.listCases, "cases", { query });
}

export function useCase(id: string): UseQueryResult<contracts.ReviewCase> {
  return useRead(contracts.readCase, "cases", { params: { id } });
}

/** Under the allocations topic, which is the one that both sides hear when a case opens or closes. */
export function useAllocationCases(id: string): Pages<typeof contracts.listAllocationCases> {
  return usePages(contracts.listAllocationCases, "allocations", { params: { id } });
}

export function useResolveHours(): Write<typeof contracts.resolveHours> {
  return useWrite(contracts.resolveHours, { refreshes: ["cases", "allocations", "payouts"] });
}
