import type { FeedEvents, WatchedFeed } from "@/shared/contracts/feed";

interface Connection {
  connected: boolean;
  on(event: "connect" | keyof FeedEvents, listener: () => void): unknown;
  emit(event: "watch", feed: WatchedFeed | null): unknown;
}

/** In a large city something is listed or filled all the time, and each reading costs mobile data. */
const leastGapMs = 5000;

let connection: Connection | undefined;
let watch: { feed: WatchedFeed; onNews: () => void } | undefined;

function sayWhatIsWatched(): void {
  if (connection?.connected) connection.emit("watch", watch?.feed ?? null);
}

/** Lets the live connection carry news of the feed. The server forgets a watch when the connection drops. */
export function carryFeedNews(socket: Connection): void {
  connection = socket;
  socket.on("connect", sayWhatIsWatched);
  socket.on("listed", () => watch?.onNews());
}

/** Calls `readAgain` when a shift enters, leaves or changes in this feed, until the returned function is called. */
export function watchFeed(feed: WatchedFeed, readAgain: () => void): () => void {
  let due: ReturnType<typeof setTimeout> | undefined;
  let lastReadAt = -Infinity;
  const read = (): void => {
    [due, lastReadAt] = [undefined, performance.now()];
    readAgain();
  };
  const onNews = (): void => void (due ??= setTimeout(read, Math.max(0, lastReadAt + leastGapMs - performance.now())));
  watch = { feed, onNews };
  sayWhatIsWatched();
  return () => {
    clearTimeout(due);
    watch = undefined;
    sayWhatIsWatched();
  };
}
