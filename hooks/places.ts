import { useMutation, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import { useRead } from "@/hooks/requests";
import { type Answer, call } from "@/lib/api/call";
import { Refused } from "@/lib/api/errors";
import { freshFix, roughFix } from "@/lib/device/location";
import type { Located } from "@/lib/device/position";
import { listTowns, proposePoint, readPlace } from "@/shared/contracts/places";
import type { Point } from "@/shared/rules/vocabulary";

export function useTowns(name: string): UseQueryResult<Answer<typeof listTowns>> {
  return useRead(listTowns, "organisations", { query: { name } }, { keepPrevious: true, staleTime: Infinity });
}

export function usePlace(point: Point | null | undefined): UseQueryResult<Answer<typeof readPlace>> {
  const query = point ?? { lat: 0, lng: 0 };
  return useRead(
    readPlace,
    "organisations",
    { query },
    { enabled: Boolean(point), keepPrevious: true, staleTime: Infinity },
  );
}

/** Fails with the cause unless the point is in Brazil. */
export function useCheckPoint(): UseMutationResult<Answer<typeof readPlace>, Error, Point> {
  return useMutation({ mutationFn: (query) => call(readPlace, { query }) });
}

export type Proposal = Answer<typeof proposePoint>;

async function proposalFor(address: string): Promise<Proposal | undefined> {
  try {
    return await call(proposePoint, { query: { address } });
  } catch (error) {
    if (error instanceof Refused && error.code === "town_not_found") return undefined;
    throw error;
  }
}

/** Gives nothing for an address with no known town, which leaves the manager to place the point. */
export function useProposePoint(): UseMutationResult<Proposal | undefined, Error, string> {
  return useMutation({ mutationFn: proposalFor });
}

/** The device's real position, even in the demo. Fails with the cause if that is outside Brazil. */
export function useLocateMe(precision: "precise" | "rough"): UseMutationResult<Located, Error, void> {
  return useMutation({
    async mutationFn(): Promise<Located> {
      const located = await (precision === "precise" ? freshFix() : roughFix());
      if (located.fix) await call(readPlace, { query: located.fix.point });
      return located;
    },
  });
}
