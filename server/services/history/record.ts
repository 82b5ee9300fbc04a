import { v7 } from "uuid";
import { history } from "@/drizzle/history";
import { given, prepared } from "@/server/db/database";
import type { Transaction } from "@/server/services/context";
import type { RecordType } from "@/shared/rules/vocabulary";

export interface Act {
  /** Null for a timed rule. */
  actorId: string | null;
  action: string;
  facts?: Record<string, unknown>;
  note?: string;
}

const insertLine = prepared((db) =>
  db.insert(history).values({
    id: given("id"),
    actorId: given("actorId"),
    action: given("action"),
    recordType: given("recordType"),
    recordId: given("recordId"),
    facts: given("facts"),
    note: given("note"),
    at: given("at"),
  }),
);

export async function recordHistory(
  tx: Transaction,
  recordType: RecordType,
  recordId: string,
  { actorId, action, facts = {}, note }: Act,
): Promise<void> {
  await insertLine(tx.db).execute({ id: v7(), actorId, action, recordType, recordId, facts, note, at: tx.now });
}
