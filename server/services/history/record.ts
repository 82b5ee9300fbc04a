import { history } from "@/drizzle/history";
import type { Transaction } from "@/server/services/context";
import type { RecordType } from "@/shared/rules/vocabulary";

export interface Act {
  /** Null for a timed rule. */
  actorId: string | null;
  action: string;
  facts?: Record<string, unknown>;
  note?: string;
}

export async function recordHistory(
  tx: Transaction,
  recordType: RecordType,
  recordId: string,
  act: Act,
): Promise<void> {
  await tx.db.insert(history).values({ ...act, facts: act.facts ?? {}, recordType, recordId, at: tx.now });
}
