import type { InfiniteData } from "@tanstack/react-query";
import { useEffect, useMemo, useState } from "react";
import { useMe } from "@/hooks/accounts";
import { useOnline } from "@/hooks/connection";
import { useRoughPosition, type LocationProblem } from "@/hooks/location";
import { usePages, type Pages } from "@/hooks/requests";
import { useShift } from "@/hooks/shifts";
import { queryClient } from "@/lib/offline/query-cache";
import { listFeed, type FeedShift } from "@/shared/contracts/feed";
import type { Page } from "@/shared/contracts/fields";
import { radiusLimitsKm } from "@/shared/contracts/professional-profile";
import type { Shift } from "@/shared/contracts/shifts";
import type { Point, Specialty } from "@/shared/rules/vocabulary";

export interface FeedFilters {
  specialty?: Specialty;
  date?: string;
  urgent?: true;
}

export type Feed = Omit<Pages<typeof listFeed>, "error"> & {
  error: Error | null;
  radiusKm: number;
  /** Where the distances on screen were measured from. */
  origin?: Point;
  fromHome: boolean;
  locationProblem?: LocationProblem;
  refresh: () => Promise<unknown>;
};

/** Shifts come within 12 hours, or fill, with no message to this phone. */
const feedRefreshMs = 120_000;

const samePoint = (a?: Point, b?: Point): boolean => a?.lat === b?.lat && a?.lng === b?.lng;

/** Loads from home at once, and again from the phone's position when that is known, so a slow GPS holds nothing up. */
export function useFeed(filters: FeedFilters, now: Date): Feed {
  const { professional } = useMe();
  const online = useOnline();
  const home = professional?.homePoint ?? undefined;
  const radiusKm = professional?.radiusKm ?? radiusLimitsKm.max;
  const position = useRoughPosition({ home });
  const wanted = position.point ?? home;
  const pages = usePages(
    listFeed,
    "shifts",
    { query: { ...filters, ...wanted, radiusKm } },
    {
      offline: true,
      // The position stays out of the key, so that the saved list is found wherever the phone is.
      key: { ...filters, radiusKm, specialties: professional?.specialties },
      enabled: wanted !== undefined || !position.isPending,
      refetchInterval: feedRefreshMs,
    },
  );

  const { refetch } = pages;
  const origin = pages.data?.pages[0]?.origin;
  const moved = pages.isSuccess && !pages.isFetching && !position.isPending && wanted && !samePoint(origin, wanted);
  useEffect(() => {
    if (moved) void refetch();
  }, [moved, refetch]);

  // A saved list outlives some of its shifts.
  const items = useMemo(
    () => pages.items.filter((shift) => Date.parse(shift.endsAt) > now.getTime()),
    [pages.items, now],
  );

  return {
    ...pages,
    items,
    // The offline banner already says why a saved list could not be refreshed.
    error: !online && pages.data ? null : pages.error,
    radiusKm,
    origin,
    fromHome: samePoint(origin ?? wanted, home),
    locationProblem: position.problem,
    refresh: () => {
      position.refresh();
      return refetch();
    },
  };
}

function findInSavedFeeds(id: string): FeedShift | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<FeedShift>>>({ queryKey: ["shifts", listFeed.path] })
    .flatMap(([, feed]) => feed?.pages.flatMap((page) => page.items) ?? [])
    .find((shift) => shift.id === id);
}

/** A shift as a professional sees it. One taken from the feed does not yet say whether they may apply. */
export type OfferedShift = Omit<Shift, "version" | "publishedAt">;

interface Offer {
  data: OfferedShift | undefined;
  isPending: boolean;
  isFetching: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Opens at once, and offline, on the feed's copy of the shift. */
export function useOfferedShift(id: string): Offer {
  const home = useMe().professional?.homePoint ?? undefined;
  const online = useOnline();
  const { data: read, isPending, isFetching, error, refetch } = useShift(id, useRoughPosition({ home }).point);
  const [listed] = useState(() => findInSavedFeeds(id));
  const data = read ?? listed;
  return { data, isPending, isFetching, refetch, error: !online && data ? null : error };
}
