import { useMutation, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import { useRead } from "@/hooks/requests";
import { type Answer, call } from "@/lib/api/call";
import { listTowns, proposePoint, readPlace } from "@/shared/contracts/places";
import type { Point } from "@/shared/rules/vocabulary";

export function useTowns(name: string): UseQueryResult<Answer<typeof listTowns>> {
  return useRead(listTowns, "organisations", { query: { name } }, { keepPrevious: true, staleTime: Infinity });
}

export function usePlace(point: Point | null | undefined): UseQueryResult<Answer<typeof readPlace>> {
  const query = point ?? { lat: 0, lng: 0 };
  return useRead(readPlace, "organisations", { query }, { enabled: Boolean(point), keepPrevious: true, staleTime: Infinity });
}

/** Fails with the cause unless the point is in Brazil. */
export function useCheckPoint(): UseMutationResult<Answer<typeof readPlace>, Error, Point> {
  return useMutation({ mutationFn: (query) => call(readPlace, { query }) });
}

export function useProposePoint(): UseMutationResult<Answer<typeof proposePoint>, Error, string> {
  return useMutation({ mutationFn: (address) => call(proposePoint, { query: { address } }) });
}
