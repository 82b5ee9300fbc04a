import { once } from "node:events";
import { connect, createServer } from "node:net";

/** The phone's own way to the server. Cutting it ends its requests, uploads and live connection, and nobody else's. */
export async function openSignal(serverUrl) {
  const server = new URL(serverUrl);
  const sockets = new Set();
  let lost = false;
  const relay = createServer((phone) => {
    if (lost) return phone.destroy();
    const upstream = connect(Number(server.port), server.hostname);
    for (const [from, to] of [
      [phone, upstream],
      [upstream, phone],
    ]) {
      sockets.add(from);
      from.on("error", () => to.destroy()).on("close", () => sockets.delete(from));
      from.pipe(to);
    }
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");

  function lose() {
    lost = true;
    for (const socket of sockets) socket.destroy();
  }
  return {
    url: `http://127.0.0.1:${relay.address().port}`,
    lose,
    regain: () => void (lost = false),
    close() {
      lose();
      relay.close();
    },
  };
}
