import { AppState } from "react-native";
import { io, type Socket } from "socket.io-client";
import { serverOrigin } from "@/lib/api/address";
import { onReconnect } from "@/lib/api/connection";
import { carryFeedNews } from "@/lib/api/feed-watch";
import { accessToken } from "@/lib/api/tokens";
import type { FeedEvents, FeedRequests } from "@/shared/contracts/feed";
import { livePath, type LiveEvents } from "@/shared/contracts/live";

export interface LiveHandlers extends Pick<LiveEvents, "changed" | "notified"> {
  /** Runs at every connection, the first included: whatever happened before it was not heard. */
  catchUp: () => void;
}

const firstRetryMs = 400;
const longestRetryMs = 30_000;
const steadyAfterMs = 60_000;

const hurries = new Set<() => void>();

/** Cuts short the wait between two attempts. A sleeping phone runs no timers, so whatever wakes it should call this. */
export function reconnectNow(): void {
  hurries.forEach((hurry) => hurry());
}

/**
 * Keeps the signed-in user connected until the returned function is called. It retries by itself, since socket.io
 * gives up when the server ends or refuses a connection, which ours does whenever a token expires.
 */
export function openLive({ changed, notified, catchUp }: LiveHandlers): () => void {
  const socket: Socket<LiveEvents & FeedEvents, FeedRequests> = io(serverOrigin, {
    path: livePath,
    transports: ["websocket"],
    autoConnect: false,
    reconnection: false,
    forceNew: true,
  });
  carryFeedNews(socket);
  let token: string | undefined;
  let rejected: string | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let connectedAtMs = 0;
  /** A refused token is replaced at once, but only once between two connections. */
  let renewed = false;
  let closed = false;

  async function connect(): Promise<void> {
    clearTimeout(retry);
    retry = undefined;
    try {
      token = await accessToken(rejected);
      rejected = undefined;
      socket.auth = { token };
      if (closed) return;
      // socket.io would wait out its 20 s limit on a line that is closed before the server's first word.
      const { engine } = socket.connect().io;
      if (engine.readyState === "opening")
        engine.once("close", connectLater).once("open", () => engine.off("close", connectLater));
    } catch {
      connectLater();
    }
  }

  function connectLater(): void {
    if (closed || retry) return;
    // Spread out, so that a restarted server is not met by every phone at once.
    const waitMs = Math.min(firstRetryMs * 2 ** failures++, longestRetryMs) * (0.5 + Math.random() / 2);
    retry = setTimeout(connect, waitMs);
    socket.disconnect();
  }

  socket.on("changed", changed).on("notified", notified).on("moved", catchUp);
  socket.on("disconnect", (reason) => {
    // The server ends a connection when its token expires. A phone in a pocket may be asleep again before a timer fires.
    const cannotWait = AppState.currentState === "background" && Date.now() - connectedAtMs >= steadyAfterMs;
    if (reason === "io server disconnect" && cannotWait) void connect();
    else connectLater();
  });
  socket.on("connect", () => {
    connectedAtMs = Date.now();
    failures = 0;
    renewed = false;
    catchUp();
  });
  socket.on("connect_error", ({ message }) => {
    if (message !== "signed_out") return connectLater();
    rejected = token;
    if (renewed) return connectLater();
    renewed = true;
    void connect();
  });
  const hurry = (): void => void (retry && connect());
  const stopWatching = onReconnect(hurry);
  hurries.add(hurry);
  void connect();

  return () => {
    closed = true;
    stopWatching();
    hurries.delete(hurry);
    clearTimeout(retry);
    socket.disconnect();
  };
}
