import { watchedFeed, type FeedEvents, type ListedNews, type WatchedFeed } from "@/shared/contracts/feed";
import { distanceM } from "@/shared/rules/distance";

interface Watcher {
  on(event: "watch" | "disconnect", listener: (said: unknown) => void): unknown;
  emit(event: keyof FeedEvents): unknown;
}

/** The connections whose owner has the feed on screen. Nobody else's phone is woken when a shift is listed. */
export class FeedWatchers {
  private readonly watching = new Map<Watcher, WatchedFeed>();

  welcome(socket: Watcher): void {
    socket.on("watch", (said) => {
      const { data: feed } = watchedFeed.safeParse(said);
      if (feed) this.watching.set(socket, feed);
      else this.watching.delete(socket);
    });
    socket.on("disconnect", () => this.watching.delete(socket));
  }

  /** The news says only that something changed. What each one may see is decided when the feed is read again. */
  hear(shift: ListedNews): void {
    for (const [socket, { origin, radiusKm, specialties }] of this.watching) {
      if (specialties.includes(shift.specialty) && distanceM(origin, shift) <= radiusKm * 1000) socket.emit("listed");
    }
  }
}
