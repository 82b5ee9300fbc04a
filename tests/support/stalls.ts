import { once } from "node:events";
import { createServer, request } from "node:http";
import type { AddressInfo } from "node:net";
import { json } from "node:stream/consumers";

/** A server on loopback that takes every request and answers none until told to, as a hung geocoder or bank does. */
export async function hungServer() {
  const waiting = [];
  const server = createServer((_request, response) => waiting.push(response));
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    waiting,
    answerAll: (body) => waiting.splice(0).forEach((response) => response.end(JSON.stringify(body))),
    close: () => server.close().closeAllConnections(),
  };
}

/** Sends the first `files` of a credential's documents, and then nothing more. */
export function stalledUpload(person, files) {
  const part = `--cut\r\nContent-Disposition: form-data; name="document"; filename="file"\r\n\r\n`;
  const sending = request(`${person.base}/credentials`, {
    method: "POST",
    agent: false,
    headers: { authorization: `Bearer ${person.accessToken}`, "content-type": "multipart/form-data; boundary=cut" },
  });
  for (const piece of files.flatMap((file) => ["\r\n", part, file])) sending.write(piece);
  const answer = once(sending, "response").then(
    async ([response]) => ({ ...((await json(response)) as object), status: response.statusCode }),
    () => undefined,
  );
  return { answer, abandon: () => void sending.on("error", () => undefined).destroy() };
}
