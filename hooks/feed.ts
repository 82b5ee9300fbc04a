import { useIsFocused } from "@react-navigation/native";
import { useEffect, useMemo, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { useMe } from "@/hooks/accounts";
import { useOnline } from "@/hooks/connection";
import { useRoughPosition, type LocationProblem } from "@/hooks/location";
import { usePages, type Pages } from "@/hooks/requests";
import { useShift } from "@/hooks/shifts";
import { Refused } from "@/lib/api/errors";
import { watchFeed } from "@/lib/api/feed-watch";
import { queryClient } from "@/lib/offline/query-cache";
import { feedFromSaved, type FeedKey } from "@/lib/offline/saved-feed";
import { savedFeeds } from "@/lib/offline/saved-shifts";
import { listFeed } from "@/shared/contracts/feed";
import { radiusLimitsKm } from "@/shared/contracts/professional-profile";
import type { Shift } from "@/shared/contracts/shifts";
import type { FeedChoices } from "@/shared/rules/feed";
import type { Point, Specialty } from "@/shared/rules/vocabulary";

export type Feed = Omit<Pages<typeof listFeed>, "error"> & {
  error: Error | null;
  radiusKm: number;
  /** Where the distances on screen were measured from. */
  origin?: Point;
  fromHome: boolean;
  locationProblem?: LocationProblem;
  refresh: () => Promise<unknown>;
};

/** A shift becomes urgent by the clock alone, with no news of it. */
const feedRefreshMs = 120_000;

const noSpecialties: Specialty[] = [];

const samePoint = (a?: Point, b?: Point): boolean => a?.lat === b?.lat && a?.lng === b?.lng;

function useFeedPages(key: FeedKey, from: Point | undefined, enabled: boolean): Pages<typeof listFeed> {
  const { specialties: _, ...asked } = key;
  const options = { offline: true, key, enabled, refetchInterval: feedRefreshMs };
  return usePages(listFeed, "shifts", { query: { ...asked, ...from } }, options);
}

function onAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/** Follows the feed only while it is in sight, and catches up when it comes back. */
function useFeedNews(key: FeedKey, { lat, lng }: Partial<Point> = {}): void {
  const inFront = useSyncExternalStore(onAppState, () => AppState.currentState !== "background");
  const inSight = useIsFocused() && inFront;
  useEffect(() => {
    if (!inSight || lat === undefined || lng === undefined) return;
    const queryKey = ["shifts", listFeed.path];
    void queryClient.refetchQueries({ queryKey, type: "active", stale: true }, { cancelRefetch: false });
    const watched = { origin: { lat, lng }, radiusKm: key.radiusKm, specialties: key.specialties };
    return watchFeed(watched, () => void queryClient.invalidateQueries({ queryKey }));
  }, [inSight, key, lat, lng]);
}

/**
 * Loads from home at once, and again from the phone's position when that is known, so a slow GPS holds nothing up.
 * Until the server answers, or if it cannot, the list is made from the saved ones. Keep `choices` the same object.
 */
export function useFeed(choices: FeedChoices, now: Date): Feed {
  const { professional } = useMe();
  const online = useOnline();
  const home = professional?.homePoint ?? undefined;
  const { radiusKm = radiusLimitsKm.max, specialties = noSpecialties } = professional ?? {};
  const position = useRoughPosition({ home });
  const wanted = position.point ?? home;
  const enabled = wanted !== undefined || !position.isPending;
  const key = useMemo(
    () => ({ ...choices, radiusKm, specialties: choices.specialty ? [choices.specialty] : specialties }),
    [choices, radiusKm, specialties],
  );
  const pages = useFeedPages(key, wanted, enabled);
  // The whole feed is kept saved beside a filtered one, so that any other filter can be answered with no signal.
  const whole = useFeedPages({ radiusKm, specialties }, wanted, enabled);
  useFeedNews(key, wanted);

  const { refetch } = pages;
  const answeredFrom = pages.data?.pages[0]?.origin;
  const moved =
    pages.isSuccess && !pages.isFetching && !position.isPending && wanted && !samePoint(answeredFrom, wanted);
  useEffect(() => {
    if (moved) void queryClient.invalidateQueries({ queryKey: ["shifts", listFeed.path] });
  }, [moved]);

  const answered = pages.isFetchedAfterMount && !pages.isError;
  const items = useMemo(() => {
    const listed = answered || !(pages.data ?? whole.data) ? pages.items : feedFromSaved(savedFeeds(), key, now);
    return listed.filter((shift) => Date.parse(shift.endsAt) > now.getTime());
  }, [answered, pages.data, pages.items, whole.data, key, now]);

  const origin = answeredFrom ?? whole.data?.pages[0]?.origin;
  return {
    ...pages,
    items,
    hasNextPage: pages.hasNextPage && online,
    // The offline banner already says why a saved list could not be refreshed.
    error: !online && origin ? null : pages.error,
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

/** A shift as a professional sees it. One taken from the feed does not yet say whether they may apply. */
export type OfferedShift = Omit<Shift, "publishedAt">;

interface Offer {
  data: OfferedShift | undefined;
  isPending: boolean;
  isFetching: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Opens at once, and offline, on the newest saved copy of the shift. */
export function useOfferedShift(id: string): Offer {
  const home = useMe().professional?.homePoint ?? undefined;
  const online = useOnline();
  const read = useShift(id, useRoughPosition({ home }).point);
  const { isPending, isFetching, error, refetch } = read;
  const unanswered = error !== null || (isFetching && !read.isFetchedAfterMount && !read.isPlaceholderData);
  const newer = (unanswered ? savedFeeds() : [])
    .filter(({ savedAtMs }) => savedAtMs > read.dataUpdatedAt)
    .flatMap(({ items }) => items)
    .find((shift) => shift.id === id);
  const isGone = error instanceof Refused && error.status === 404;
  const data = isGone ? undefined : (newer ?? read.data);
  return { data, isPending, isFetching, refetch, error: !online && data ? null : error };
}
