import { once } from "node:events";
import { connect, createServer, type AddressInfo } from "node:net";

/** A line to a test database on loopback that can go silent: it then loses what is sent, and closes nothing. */
export async function databaseLine(databaseUrl) {
  const address = new URL(databaseUrl);
  const [port, host] = [Number(address.port || 5432), address.hostname];
  const sockets = new Set<ReturnType<typeof connect>>();
  const server = createServer({ noDelay: true }, (near) => {
    const far = connect({ port, host, noDelay: true });
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from.on("data", (bytes) => line.silent || to.write(bytes)).on("error", () => undefined);
      from.on("close", () => to.destroy());
    }
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  address.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  const line = {
    url: address.href,
    silent: false,
    close() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
  };
  return line;
}
