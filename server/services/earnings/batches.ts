// A hospital's month has 10,000 rows. Its documents are read and written a little at a time, so that a check-in that
// arrives meanwhile waits for one step and not for the whole.
import { setImmediate } from "node:timers/promises";

const rowsInBatch = 100;
const longestStepMs = 0.5;

/** The rows with these ids, in their order. */
export async function readInBatches<Row extends { id: string }>(
  ids: string[],
  read: (ids: string[]) => Promise<Row[]>,
): Promise<Row[]> {
  const rows = new Map<string, Row>();
  for (let first = 0; first < ids.length; first += rowsInBatch) {
    for (const row of await read(ids.slice(first, first + rowsInBatch))) rows.set(row.id, row);
    // The embedded database answers without letting other requests in.
    await setImmediate();
  }
  return ids.flatMap((id) => rows.get(id) ?? []);
}

/** Passes the items on, and lets other requests in whenever making and using them has taken a step's time. */
export async function* inSteps<Item>(items: Iterable<Item>): AsyncGenerator<Item> {
  let began = performance.now();
  for (const item of items) {
    yield item;
    if (performance.now() - began < longestStepMs) continue;
    await setImmediate();
    began = performance.now();
  }
}
