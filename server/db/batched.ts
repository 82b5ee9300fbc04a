import { setImmediate as afterOtherRequests } from "node:timers/promises";
import type { Database } from "@/server/db/database";

/**
 * Makes one query of the look-ups that are asked for in one turn of the event loop. It starts after the last of them
 * was asked for and is not kept, so each gets an answer as fresh as a query of its own would give.
 */
export function batched<Row>(
  read: (db: Database, ids: string[]) => Promise<Row[]>,
  idOf: (row: Row) => string,
): (db: Database, id: string) => Promise<Row | undefined> {
  const gathering = new Map<Database, { ids: string[]; rows: Promise<Row[]> }>();
  return async (db, id) => {
    let batch = gathering.get(db);
    if (!batch) {
      const ids: string[] = [];
      const rows = afterOtherRequests().then(() => {
        gathering.delete(db);
        return read(db, ids);
      });
      gathering.set(db, (batch = { ids, rows }));
    }
    batch.ids.push(id);
    return (await batch.rows).find((row) => idOf(row) === id);
  };
}
