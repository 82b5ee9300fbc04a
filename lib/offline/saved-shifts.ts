// The copies of shifts that the query cache holds, which a phone with no signal goes on showing.
import type { InfiniteData, Query } from "@tanstack/react-query";
import { queryClient } from "@/lib/offline/query-cache";
import type { FeedKey, SavedFeed } from "@/lib/offline/saved-feed";
import type { Application } from "@/shared/contracts/applications";
import { listFeed } from "@/shared/contracts/feed";
import type { Read } from "@/shared/contracts/route";
import { readShift, type Shift } from "@/shared/contracts/shifts";

type FeedPages = InfiniteData<Read<typeof listFeed, "output">>;

const readsOf = ({ path }: { path: string }): Query[] =>
  queryClient.getQueryCache().findAll({ queryKey: ["shifts", path], predicate: ({ state }) => !!state.data });

/** Newest first. */
export function savedFeeds(): SavedFeed[] {
  const feeds = readsOf(listFeed).map(({ queryKey, state }) => {
    const { pages } = state.data as FeedPages;
    return {
      key: queryKey[2] as FeedKey,
      savedAtMs: state.dataUpdatedAt,
      items: pages.flatMap((page) => page.items),
      hasMore: !!pages.at(-1)?.nextCursor,
    };
  });
  return feeds.sort((a, b) => b.savedAtMs - a.savedAtMs);
}

/** Corrects the reads that a write has outdated. They keep their age, and are still read again when next shown. */
function amendOutdated<Data>(contract: { path: string }, amend: (data: Data) => Data): void {
  for (const query of readsOf(contract).filter(({ state }) => state.isInvalidated)) {
    queryClient.setQueryData(query.queryKey, amend(query.state.data as Data), { updatedAt: query.state.dataUpdatedAt });
    query.invalidate();
  }
}

/** Puts the answer to applying or withdrawing on every saved copy of the shift. */
export function noteApplication({ id, status, shiftId }: Application): void {
  const noted = <Copy extends { id: string }>(shift: Copy): Copy =>
    shift.id === shiftId ? { ...shift, application: { id, status } } : shift;
  amendOutdated<Shift>(readShift, noted);
  amendOutdated<FeedPages>(listFeed, (feed) => ({
    ...feed,
    pages: feed.pages.map((page) => ({ ...page, items: page.items.map(noted) })),
  }));
}
