import { fixTimeLimitMs, type Located, roughTimeLimitMs } from "@/lib/device/position";
import { positionSource } from "@/lib/device/position-source";

/** The platforms throw when no provider can give a position, which the user mends as they would location being off. */
const unavailable = (): Located => ({ problem: "off" });

async function within(limitMs: number, read: (signal: AbortSignal) => Promise<Located>): Promise<Located> {
  const reading = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const limit = new Promise<Located>((resolve) => {
    timer = setTimeout(() => resolve({ problem: "timeout" }), limitMs);
  });
  try {
    return await Promise.race([read(reading.signal), limit]);
  } finally {
    clearTimeout(timer);
    reading.abort();
  }
}

/** For a check-in or a site's point: high accuracy, taken now, or the reason that there is none. */
export function freshFix(): Promise<Located> {
  return positionSource
    .obstacle(true)
    .then((problem) => (problem ? { problem } : within(fixTimeLimitMs, positionSource.precise)))
    .catch(unavailable);
}

/** For the feed, where a quick answer matters more than an exact one and approximate location is enough. */
export function roughFix({ mayAsk = true } = {}): Promise<Located> {
  return positionSource
    .obstacle(mayAsk)
    .then((problem) =>
      problem && problem !== "approximate" ? { problem } : within(roughTimeLimitMs, positionSource.rough),
    )
    .catch(unavailable);
}

/** Reports each new fix, and `timeout` if the first is slow to come, until the returned function is called. */
export function watchFix(report: (located: Located) => void, { mayAsk = true } = {}): () => void {
  const watching = new AbortController();
  let firstFixTimer: ReturnType<typeof setTimeout> | undefined;

  function pass(located: Located): void {
    clearTimeout(firstFixTimer);
    if (!watching.signal.aborted) report(located);
  }

  async function start(): Promise<void> {
    const problem = await positionSource.obstacle(mayAsk);
    if (problem) return pass({ problem });
    if (watching.signal.aborted) return;
    firstFixTimer = setTimeout(() => pass({ problem: "timeout" }), fixTimeLimitMs);
    await positionSource.follow(pass, watching.signal);
  }

  start().catch(() => pass(unavailable()));
  return () => {
    clearTimeout(firstFixTimer);
    watching.abort();
  };
}

export const openLocationSettings = positionSource.openSettings;
