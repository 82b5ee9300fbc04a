import { once } from "node:events";
import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import type { Response } from "express";
import type { Download } from "@/server/http/serve";

const stalledAfterMs = 60_000;

/** Sandboxed and marked as an attachment, so that a file can never run as a page of ours. */
export async function sendDownload(response: Response, { content, contentType, fileName }: Download): Promise<void> {
  const begin = (): Response =>
    response.attachment(fileName).type(contentType).set("Content-Security-Policy", "sandbox");
  if (typeof content === "string" || Buffer.isBuffer(content)) return void begin().send(content);

  const chunks = Readable.from(content, { objectMode: false });
  await once(chunks, "readable");
  // A later failure cuts the connection, so that half a file is never taken for the whole.
  await pipeline(chunks, begin().setTimeout(stalledAfterMs)).catch((error: NodeJS.ErrnoException) => {
    const readerLeft = error.code === "ERR_STREAM_PREMATURE_CLOSE";
    if (!readerLeft) throw error;
  });
}
