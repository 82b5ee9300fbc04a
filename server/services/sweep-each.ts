import { setImmediate as yieldToRequests } from "node:timers/promises";
import { describeError } from "@/server/log";
import { transact, type Context, type Transaction } from "@/server/services/context";

export const sweepBatch = 200;

/**
 * Handles each due row in a transaction of its own, so that one bad row holds up no other. `handle` locks the row,
 * checks that it is still due, since another process may have got there first, and answers whether it acted.
 */
export async function sweepEach<Row>(
  ctx: Context,
  due: Row[],
  handle: (tx: Transaction, row: Row) => Promise<boolean>,
): Promise<number> {
  let handled = 0;
  for (const row of due) {
    try {
      if (await transact(ctx, (tx) => handle(tx, row))) handled++;
    } catch (error) {
      ctx.log.error({ error: describeError(error) }, "a timed rule failed for one row");
    }
    await yieldToRequests();
  }
  return handled;
}
