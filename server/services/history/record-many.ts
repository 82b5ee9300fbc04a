import { v7 } from "uuid";
import { history } from "@/drizzle/history";
import { rowsInserter } from "@/server/db/many-rows";
import type { Transaction } from "@/server/services/context";
import type { Act } from "@/server/services/history/record";
import type { RecordType } from "@/shared/rules/vocabulary";

const addLines = rowsInserter(history);

/** A line for each of many records, in one statement. */
export function recordHistories(
  tx: Transaction,
  recordType: RecordType,
  acts: (Act & { recordId: string })[],
): Promise<void> {
  const lines = acts.map(({ facts = {}, note = null, ...act }) => ({
    ...act,
    id: v7(),
    recordType,
    facts,
    note,
    at: tx.now,
  }));
  return addLines(tx.db, lines);
}
