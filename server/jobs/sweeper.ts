import { setImmediate as yieldToRequests } from "node:timers/promises";
import { describeError } from "@/server/log";
import type { Context } from "@/server/services/context";

/** A timed rule. It handles one batch of what is due by the clock, and answers how many it handled. */
export type Sweep = (ctx: Context) => Promise<number>;

const everyMs = 10_000;

/** Runs the sweeps on a timer and when woken, one pass at a time. Due work lives in rows, so downtime loses none. */
export class Sweeper {
  private running: Promise<unknown> = Promise.resolve();
  private waiting?: Promise<void>;
  private timer?: NodeJS.Timeout;
  private stopped = false;

  constructor(
    private readonly ctx: Context,
    private readonly sweeps: Sweep[],
  ) {}

  start(): void {
    this.timer = setInterval(() => this.wake(), everyMs);
    this.wake();
  }

  /** Failures are already logged, and the next turn tries again. */
  wake(): void {
    if (this.timer) this.runDueWork().catch(() => undefined);
  }

  /** Resolves when all that is due has been done, and rejects if a sweep failed. */
  runDueWork(): Promise<void> {
    this.waiting ??= this.running.then(() => {
      this.waiting = undefined;
      return this.sweepUntilIdle();
    });
    this.running = this.waiting.catch(() => undefined);
    return this.waiting;
  }

  async stop(): Promise<void> {
    this.stopped = true;
    clearInterval(this.timer);
    await this.running;
  }

  /** One rule's work can make another's due, so passes repeat. A failing rule does not hold up the rest. */
  private async sweepUntilIdle(): Promise<void> {
    const failures = new Map<Sweep, unknown>();
    for (let handled = 1; handled > 0;) {
      handled = 0;
      for (const sweep of this.sweeps) {
        if (this.stopped || failures.has(sweep)) continue;
        try {
          handled += await sweep(this.ctx);
        } catch (error) {
          failures.set(sweep, error);
          this.ctx.log.error({ sweep: sweep.name, error: describeError(error) }, "sweep failed");
        }
        await yieldToRequests();
      }
    }
    if (failures.size > 0) throw new AggregateError(failures.values(), "A sweep failed");
  }
}
