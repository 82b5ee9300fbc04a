import { v7 } from "uuid";
import { history } from "@/drizzle/history";
import { rowInserter } from "@/server/db/insert-row";
import type { Transaction } from "@/server/services/context";
import type { RecordType } from "@/shared/rules/vocabulary";

export interface Act {
  /** Null for a timed rule. */
  actorId: string | null;
  action: string;
  facts?: Record<string, unknown>;
  note?: string;
}

const insertLine = rowInserter(history);

export async function recordHistory(
  tx: Transaction,
  recordType: RecordType,
  recordId: string,
  { actorId, action, facts = {}, note }: Act,
): Promise<void> {
  await insertLine(tx.db, { id: v7(), actorId, action, recordType, recordId, facts, note, at: tx.now });
}
