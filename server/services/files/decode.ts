// A small file can inflate to gigabytes, in libraries whose memory cannot be limited. So files are decoded one at a
// time in a process of their own, which is ended when it passes its limits and gives all its memory back.
import { fork, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { inTurn, workerNumber } from "@/server/cluster/shared-limits";

/** An exported function of a plain JavaScript module named `*-worker.mjs`, which the build keeps as a file of its own. */
export interface Task {
  module: URL;
  name: string;
  /** Copied to the decoder, where a Buffer is a Uint8Array. */
  input: unknown;
}

/** What the function returned or threw, or that it needed more memory or time than a file may take. */
export type Decoded<Value> =
  | { value: Value; error?: undefined; tooHeavy?: undefined }
  | { error: string; tooHeavy?: undefined }
  | { tooHeavy: true; error?: undefined };

interface Waiting {
  task: Task;
  resolve: (outcome: Decoded<unknown>) => void;
  reject: (error: unknown) => void;
}

export const mostDecoderBytes = 230 * 2 ** 20;
const timeLimitMs = 20_000;

/** Starting a decoder costs more than most files, so it stays for the next: briefly, if other processes may be waiting. */
const isAlone = workerNumber === undefined;
const idleMs = isAlone ? 15_000 : 100;
const longestTurnMs = isAlone ? Infinity : 2000;

const line: Waiting[] = [];
let serving = false;
let onArrival: (() => void) | undefined;

function start(): ChildProcess {
  const script = fileURLToPath(new URL("./decoder-worker.mjs", import.meta.url));
  const decoder = fork(script, [String(mostDecoderBytes)], {
    // It gets none of the server's secrets. The threshold makes glibc give large blocks back when they are freed.
    env: { NODE_ENV: "production", MALLOC_MMAP_THRESHOLD_: String(2 ** 20) },
    execArgv: ["--expose-gc"],
    serialization: "advanced",
    stdio: ["ignore", "ignore", "inherit", "ipc"],
  });
  decoder.unref();
  return decoder;
}

const isRunning = (decoder: ChildProcess): boolean => decoder.exitCode === null && decoder.signalCode === null;

async function stop(decoder: ChildProcess): Promise<void> {
  if (isRunning(decoder) && decoder.kill("SIGKILL")) await once(decoder, "exit");
}

async function ask(decoder: ChildProcess, task: Task): Promise<Decoded<unknown>> {
  const answered = new AbortController();
  const { signal } = answered;
  const timeLimit = setTimeout(() => decoder.kill("SIGKILL"), timeLimitMs);
  decoder.ref();
  // If the decoder has died, its exit says why.
  decoder.send({ ...task, module: task.module.href }, () => undefined);
  try {
    return await Promise.race([
      once(decoder, "message", { signal }).then(([outcome]) => outcome as Decoded<unknown>),
      once(decoder, "exit", { signal }).then(([code, killedBy]): Decoded<unknown> => {
        if (!killedBy) throw new Error(`The file decoder could not run: it ended with code ${code}`);
        return killedBy === "SIGKILL" ? { tooHeavy: true } : { error: `The decoder crashed with ${killedBy}` };
      }),
    ]);
  } finally {
    clearTimeout(timeLimit);
    answered.abort();
    decoder.unref();
  }
}

async function nextInLine(): Promise<Waiting | undefined> {
  if (line.length === 0) {
    await new Promise<void>((resolve) => {
      onArrival = resolve;
      setTimeout(resolve, idleMs).unref();
    });
  }
  return line.shift();
}

async function takeTurn(): Promise<void> {
  const endsAt = performance.now() + longestTurnMs;
  let decoder: ChildProcess | undefined;

  async function run(task: Task): Promise<Decoded<unknown>> {
    if (decoder && isRunning(decoder)) {
      const began = performance.now();
      const outcome = await ask(decoder, task);
      // Memory that earlier files left behind must not count against this one.
      if (!outcome.tooHeavy || performance.now() - began > timeLimitMs / 2) return outcome;
    }
    decoder = start();
    return ask(decoder, task);
  }

  while (performance.now() < endsAt) {
    const waiting = await nextInLine();
    if (!waiting) break;
    await run(waiting.task).then(waiting.resolve, waiting.reject);
  }
  if (decoder) await stop(decoder);
}

async function serve(): Promise<void> {
  serving = true;
  try {
    while (line.length > 0) await inTurn({ name: "decode", atOnce: 1 }, takeTurn);
  } catch (error) {
    for (const { reject } of line.splice(0)) reject(error);
  } finally {
    serving = false;
  }
}

/** Runs a task in bounded memory and time. Its input waits in memory, so callers limit how many they start. */
export function decode<Value>(task: Task): Promise<Decoded<Value>> {
  return new Promise((resolve, reject) => {
    line.push({ task, resolve: resolve as Waiting["resolve"], reject });
    if (serving) onArrival?.();
    else void serve();
  });
}
