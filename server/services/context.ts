import { createHmac } from "node:crypto";
import type { Logger } from "pino";
import type { Clock } from "@/server/clock";
import { driverError, type Database } from "@/server/db/database";
import type { Gateways } from "@/server/gateways/gateways";
import type { Refused } from "@/server/services/refused";
import { sendSignals, type Signal } from "@/server/services/signals";

/** What every service is given. Inside a transaction, `db` is that transaction: the embedded database hangs on any other. */
export interface Context {
  db: Database;
  clock: Clock;
  gateways: Gateways;
  secret: string;
  log: Logger;
  /** Present when an enclosing transaction or request will send the signals, as it commits. */
  signals?: Signal[];
}

/** A function that takes this, not `Context`, is one step of its caller's transaction. Make no network call in one. */
export interface Transaction extends Context {
  now: Date;
  /** Sent in one statement when the work is done. Add to them with `signal`. */
  signals: Signal[];
}

const deadlock = "40P01";
const triesOnDeadlock = 3;

/** Only the outermost transaction can let go of the locks that caused a deadlock, so only that is run again. */
export async function againAfterDeadlock<Result>(transaction: () => Promise<Result>): Promise<Result> {
  for (let tries = 1; ; tries++) {
    try {
      return await transaction();
    } catch (error) {
      if (driverError(error).code !== deadlock || tries === triesOnDeadlock) throw error;
    }
  }
}

/**
 * Runs `work` all or nothing; inside another transaction it is a savepoint. `violations` says how to refuse when the
 * database rejects a write, by the constraint's name.
 */
export async function transact<Result>(
  ctx: Context,
  work: (tx: Transaction) => Promise<Result>,
  violations: Record<string, () => Refused> = {},
): Promise<Result> {
  const enclosing = ctx.signals;
  const run = (): Promise<Result> =>
    ctx.db.transaction(async (db) => {
      const tx: Transaction = { ...ctx, db, now: ctx.clock.now(), signals: [] };
      const result = await work(tx);
      if (enclosing) enclosing.push(...tx.signals);
      else await sendSignals(db, tx.signals);
      return result;
    });
  try {
    return await (enclosing ? run() : againAfterDeadlock(run));
  } catch (error) {
    throw violations[driverError(error).constraint ?? ""]?.() ?? error;
  }
}

/** A hash that cannot be reversed by guessing without the server's secret. `purpose` keeps its uses apart. */
export function keyedHash(ctx: Context, purpose: string, value: string): string {
  return createHmac("sha256", ctx.secret).update(`${purpose}:${value}`).digest("base64url");
}
