import { setImmediate as yieldToRequests, setTimeout as delay } from "node:timers/promises";
import { describeError } from "@/server/log";
import type { Context } from "@/server/services/context";

/** A timed rule. It handles one batch of what is due by the clock, and answers how many it handled. */
export type Sweep = (ctx: Context) => Promise<number>;

const everyMs = 10_000;
const patienceMs = 250;

/**
 * Runs the sweeps on a timer and when woken. Due work lives in rows, so downtime loses none. They go one after another,
 * which leaves the pool to requests, but a slow one is left to finish by itself while the rest go on.
 */
export class Sweeper {
  private readonly running = new Map<Sweep, Promise<void>>();
  /** Those that were still running when their turn came again. */
  private readonly passedOver = new Set<Sweep>();
  /** A sweep that failed sits out until the next waking. */
  private readonly failures = new Map<Sweep, unknown>();
  private passes?: Promise<void>;
  private passWanted = false;
  private waitingForAll = 0;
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

  wake(): void {
    if (!this.timer) return;
    this.failures.clear();
    this.passAgain();
  }

  /** Resolves when all that is due has been done, strictly in order, and rejects if a sweep failed. */
  async runDueWork(): Promise<void> {
    this.waitingForAll++;
    this.failures.clear();
    this.passAgain();
    await this.idle();
    this.waitingForAll--;
    if (this.failures.size > 0) throw new AggregateError(this.failures.values(), "A sweep failed");
  }

  async stop(): Promise<void> {
    this.stopped = true;
    clearInterval(this.timer);
    await this.idle();
  }

  private async idle(): Promise<void> {
    while (this.passes || this.running.size > 0) await Promise.all([this.passes, ...this.running.values()]);
  }

  private passAgain(): void {
    this.passWanted = true;
    this.passes ??= this.passUntilIdle();
  }

  private async passUntilIdle(): Promise<void> {
    await yieldToRequests();
    while (this.passWanted) {
      this.passWanted = false;
      for (const sweep of this.sweeps) if (!this.stopped && !this.failures.has(sweep)) await this.visit(sweep);
    }
    this.passes = undefined;
  }

  private async visit(sweep: Sweep): Promise<void> {
    if (this.running.has(sweep)) return void this.passedOver.add(sweep);
    const ended = this.run(sweep).then((handled) => {
      this.running.delete(sweep);
      // One rule's work can make another's due.
      if (this.passedOver.delete(sweep) || handled > 0) this.passAgain();
    });
    this.running.set(sweep, ended);
    await Promise.race([ended, delay(patienceMs, undefined, { ref: false })]);
    if (this.waitingForAll > 0) await ended;
    await yieldToRequests();
  }

  private async run(sweep: Sweep): Promise<number> {
    try {
      return await sweep(this.ctx);
    } catch (error) {
      this.failures.set(sweep, error);
      this.ctx.log.error({ sweep: sweep.name, error: describeError(error) }, "sweep failed");
      return 0;
    }
  }
}
