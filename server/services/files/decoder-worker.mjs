// The process in which files are decoded. Plain JavaScript, so that it starts from the sources as well as the bundle.
// Decoders run on a second thread, which leaves the first free to watch the memory that they take.
import { getPriority, setPriority } from "node:os";
import { isMainThread, parentPort, Worker } from "node:worker_threads";

const watchEveryMs = 4;
const niceness = 5;
const collectAfterBytes = 8 * 2 ** 20;

function watch(mostBytes) {
  const stop = () => process.kill(process.pid, "SIGKILL");
  const thread = new Worker(new URL(import.meta.url));
  let watching;
  process.on("message", (task) => {
    watching = setInterval(() => process.memoryUsage.rss() > mostBytes && stop(), watchEveryMs);
    thread.postMessage(task);
  });
  thread.on("message", (outcome) => {
    clearInterval(watching);
    process.send(outcome);
  });
  process.on("disconnect", stop);
}

function work() {
  // Check-ins get the processor first. At the lowest priority, a busy server would time out ordinary files.
  setPriority(Math.max(getPriority(), niceness));
  let keptBytes = 0;
  parentPort.on("message", async ({ module, name, input }) => {
    const decoders = await import(module);
    try {
      parentPort.postMessage({ value: await decoders[name](input) });
    } catch (error) {
      parentPort.postMessage({ error: String(error?.message) });
    }
    if (process.memoryUsage.rss() < keptBytes + collectAfterBytes) return;
    globalThis.gc();
    keptBytes = process.memoryUsage.rss();
  });
}

if (isMainThread) watch(Number(process.argv[2]));
else work();
