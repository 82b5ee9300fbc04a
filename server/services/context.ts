import { createHmac } from "node:crypto";
import { PgTransaction } from "drizzle-orm/pg-core";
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
}

/** A function that takes this, not `Context`, is one step of its caller's transaction. Make no network call in one. */
export interface Transaction extends Context {
  now: Date;
  /** Sent in one statement when the work is done. Add to them with `signal`. */
  signals: Signal[];
}

const deadlock = "40P01";
const triesOnDeadlock = 3;

/**
 * Runs `work` all or nothing; inside another transaction it is a savepoint. `violations` says how to refuse when the
 * database rejects a write, by the constraint's name.
 */
export async function transact<Result>(
  ctx: Context,
  work: (tx: Transaction) => Promise<Result>,
  violations: Record<string, () => Refused> = {},
): Promise<Result> {
  for (let tries = 1; ; tries++) {
    try {
      return await ctx.db.transaction(async (db) => {
        const tx: Transaction = { ...ctx, db, now: ctx.clock.now(), signals: [] };
        const result = await work(tx);
        await sendSignals(tx);
        return result;
      });
    } catch (error) {
      const { code, constraint = "" } = driverError(error);
      // Only the outermost transaction can let go of the locks that caused the deadlock.
      if (code === deadlock && tries < triesOnDeadlock && !(ctx.db instanceof PgTransaction)) continue;
      throw violations[constraint]?.() ?? error;
    }
  }
}

/** A hash that cannot be reversed by guessing without the server's secret. `purpose` keeps its uses apart. */
export function keyedHash(ctx: Context, purpose: string, value: string): string {
  return createHmac("sha256", ctx.secret).update(`${purpose}:${value}`).digest("base64url");
}
