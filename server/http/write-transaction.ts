import type { Database } from "@/server/db/database";
import type { Context } from "@/server/services/context";
import type { Signal } from "@/server/services/signals";

interface Steps<Result> {
  /** Runs first in the transaction. */
  open(db: Database): Promise<void>;
  act(ctx: Context): Promise<Result>;
  /** Runs last in the transaction, or by itself if `act` wrote nothing. */
  close(db: Database, result: Result, signals: Signal[]): Promise<void>;
}

/**
 * Gives a request one transaction, which begins at its first `transact` and commits once it has its result. Slow work
 * before that, such as decoding a file or asking the geocoder, holds no connection. If that first `transact` fails, the
 * transaction is rolled back whole, which saves it a savepoint.
 */
export async function inOneTransaction<Result>(ctx: Context, { open, act, close }: Steps<Result>): Promise<Result> {
  const signals: Signal[] = [];
  let committed: Promise<void> | undefined;

  // Stands for the pool until the transaction begins, and for the transaction from then on.
  const db: Database = Object.create(ctx.db);
  db.transaction = (work) =>
    new Promise((resolve, reject) => {
      const whole = ctx.db.transaction(async (begun) => {
        await open(begun);
        const firstStep = await work(begun);
        Object.setPrototypeOf(db, begun);
        db.transaction = (laterWork) => begun.transaction(laterWork);
        committed = whole;
        resolve(firstStep);
        await close(begun, await acting, signals);
      });
      whole.catch(reject);
    });

  const acting = act({ ...ctx, db, signals });
  const result = await acting.finally(() => committed);
  if (!committed) await close(ctx.db, result, signals);
  return result;
}
