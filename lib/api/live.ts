import { io, type Socket } from "socket.io-client";
import { serverOrigin } from "@/lib/api/address";
import { onReconnect } from "@/lib/api/connection";
import { accessToken } from "@/lib/api/tokens";
import { livePath, type LiveEvents } from "@/shared/contracts/live";

export interface LiveHandlers extends Pick<LiveEvents, "changed" | "notified"> {
  /** Runs at every connection, the first included: whatever happened before it was not heard. */
  catchUp: () => void;
}

const firstRetryMs = 400;
const longestRetryMs = 30_000;

/**
 * Keeps the signed-in user connected until the returned function is called. It retries by itself, since socket.io
 * gives up when the server ends or refuses a connection, which ours does whenever a token expires.
 */
export function openLive({ changed, notified, catchUp }: LiveHandlers): () => void {
  const socket: Socket<LiveEvents> = io(serverOrigin, {
    path: livePath,
    transports: ["websocket"],
    autoConnect: false,
    reconnection: false,
    forceNew: true,
  });
  let token: string | undefined;
  let rejected: string | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let closed = false;

  async function connect(): Promise<void> {
    clearTimeout(retry);
    retry = undefined;
    try {
      token = await accessToken(rejected);
      rejected = undefined;
      socket.auth = { token };
      if (!closed) socket.connect();
    } catch {
      connectLater();
    }
  }

  function connectLater(): void {
    if (closed || retry) return;
    socket.disconnect();
    // Spread out, so that a restarted server is not met by every phone at once.
    const waitMs = Math.min(firstRetryMs * 2 ** failures++, longestRetryMs) * (0.5 + Math.random() / 2);
    retry = setTimeout(connect, waitMs);
  }

  socket.on("changed", changed).on("notified", notified).on("moved", catchUp).on("disconnect", connectLater);
  socket.on("connect", () => {
    failures = 0;
    catchUp();
  });
  socket.on("connect_error", ({ message }) => {
    if (message === "signed_out") rejected = token;
    connectLater();
  });
  const stopWatching = onReconnect(() => retry && void connect());
  void connect();

  return () => {
    closed = true;
    stopWatching();
    clearTimeout(retry);
    socket.disconnect();
  };
}
