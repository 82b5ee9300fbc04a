import { io } from "socket.io-client";
import { onTestFinished } from "vitest";
import { livePath } from "@/shared/contracts/live";

/** Opens the live connection with a token, and keeps all that it hears. Rejects with the server's reason. */
export async function listen(url, token) {
  const socket = io(url, {
    path: livePath,
    transports: ["websocket"],
    auth: { token },
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.disconnect());
  const heard = { topics: [], messages: [], moves: 0, socket };
  socket.on("changed", (topics) => heard.topics.push(...topics));
  socket.on("notified", (message) => heard.messages.push(message));
  socket.on("moved", () => heard.moves++);
  await new Promise<void>((resolve, reject) => socket.once("connect", resolve).once("connect_error", reject));
  return heard;
}
