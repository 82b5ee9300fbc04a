import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { json } from "node:stream/consumers";
import { setTimeout as delay } from "node:timers/promises";
import { PixSimulator } from "@/server/gateways/pix/simulator";

/** Long enough for some kills to fall between the money moving and the server hearing of it. */
const answerAfterMs = 200;

/** The Pix simulator behind a loopback address. */
export async function startBank() {
  const simulator = new PixSimulator();
  const server = createServer(async (request, response) => {
    try {
      const state = await simulator[request.url === "/send" ? "send" : "ask"]((await json(request)) as never);
      await delay(answerAfterMs);
      response.end(JSON.stringify(state));
    } catch {
      response.destroy();
    }
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return { simulator, url: `http://127.0.0.1:${(server.address() as AddressInfo).port}` };
}
