import cluster, { type Worker } from "node:cluster";
import { once } from "node:events";
import type { Logger } from "pino";
import { refereeFor } from "@/server/cluster/messages";
import { referee, workerNumberVariable } from "@/server/cluster/shared-limits";
import { StartupError, type Settings } from "@/server/settings";

const replaceAfterMs = 1000;
/** Without it, glibc keeps the memory of large freed buffers, and each worker would stay as big as its largest upload. */
const returnLargeBlocks = { MALLOC_MMAP_THRESHOLD_: 4 * 2 ** 20, MALLOC_TRIM_THRESHOLD_: 8 * 2 ** 20 };

export interface Workers {
  url: string;
  close(): Promise<void>;
}

/** Runs the server as several workers behind one port, replaces any that dies, and keeps the limits that they share. */
export async function startWorkers({ host, workers: count }: Settings, log: Logger): Promise<Workers> {
  const alive = new Set<Worker>();
  let serving = false;

  /** Answers the port once the worker listens, or nothing if it ended first. */
  const start = (number: number): Promise<number | undefined> =>
    new Promise((resolve) => {
      const worker = cluster.fork({ [workerNumberVariable]: number, WORKERS: count, ...returnLargeBlocks });
      alive.add(worker);
      refereeFor(worker, referee);
      worker.on("error", ({ message }) => log.warn({ worker: number, reason: message }, "a worker cannot be reached"));
      worker.once("listening", ({ port }) => resolve(port));
      worker.once("exit", (code, signal) => {
        alive.delete(worker);
        resolve(undefined);
        if (!serving) return;
        log.error({ worker: number, code, signal }, "a worker ended, and will be replaced");
        setTimeout(() => serving && void start(number), replaceAfterMs);
      });
    });

  const stopAll = async (): Promise<boolean> => {
    serving = false;
    const exits = [...alive].map((worker) => once(worker.process, "exit"));
    for (const worker of alive) worker.process.kill("SIGTERM");
    return (await Promise.all(exits)).every(([code]) => !code);
  };

  // The first goes alone, so that a bad setting or a failed migration is reported once.
  const port = await start(0);
  if (port) await Promise.all(Array.from({ length: count - 1 }, (_, index) => start(index + 1)));
  if (alive.size < count) {
    await stopAll();
    throw new StartupError("The server did not start.");
  }
  serving = true;
  return {
    url: `http://${host}:${port}`,
    async close() {
      if (!(await stopAll())) throw new Error("A worker did not stop cleanly");
    },
  };
}
