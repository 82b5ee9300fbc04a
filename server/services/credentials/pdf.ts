import { once } from "node:events";
import { Worker } from "node:worker_threads";
import pLimit from "p-limit";

export interface DrawnPage {
  pages: number;
  /** RGBA. */
  pixels: Uint8Array;
  width: number;
  height: number;
}

const timeLimitMs = 10_000;
const inTurn = pLimit(2);

/** Draws a page on a thread of its own, which is ended afterwards: no PDF can stall the server or keep its memory. */
export function drawPdfPage(file: Buffer, page: number, sidePx: number): Promise<DrawnPage> {
  return inTurn(async () => {
    const workerData = { file, pageIndex: page - 1, sidePx };
    const worker = new Worker(new URL("./pdf-worker.mjs", import.meta.url), { workerData, execArgv: [] });
    try {
      const [drawn] = await once(worker, "message", { signal: AbortSignal.timeout(timeLimitMs) });
      return drawn as DrawnPage;
    } finally {
      await worker.terminate();
    }
  });
}
