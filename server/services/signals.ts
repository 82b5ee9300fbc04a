import { sql, type Placeholder, type SQL } from "drizzle-orm";
import type { Database } from "@/server/db/database";
import { statement, type Given } from "@/server/db/statement";
import type { Transaction } from "@/server/services/context";
import type { ListedNews } from "@/shared/contracts/feed";
import type { Topic } from "@/shared/rules/vocabulary";

export const signalChannel = "plantonista";

/** In a signal, which holds 8,000 bytes, keep `userIds` to a hundred or so. */
export interface Audience {
  userIds?: string[];
  orgId?: string;
  reviewers?: boolean;
}

/** What one process tells all of them, itself included. It is delivered when the transaction commits, or never. */
export type Signal =
  | { type: "changed"; audience: Audience; topics: Topic[] }
  | { type: "notified"; batchId: string }
  | { type: "access_changed"; userId: string }
  | { type: "account_deleted"; userId: string }
  /** Sent by the shifts_signal_listing trigger. */
  | ({ type: "listed" } & ListedNews)
  | { type: "work_due" }
  /** Signals may have been missed, as after a break in the connection or a restore. */
  | { type: "resumed" };

export function signal(tx: Transaction, message: Signal): void {
  tx.signals.push(message);
}

/** Has the audience's open screens read these topics again. */
export function refreshScreens(tx: Transaction, audience: Audience, topics: Topic[]): void {
  signal(tx, { type: "changed", audience, topics });
}

/** Starts the sweeps now, not at their next turn, for follow-up work that this transaction stored. */
export function wakeSweeps(tx: Transaction): void {
  signal(tx, { type: "work_due" });
}

export const encodeSignals = (signals: Signal[]): string[] => [...new Set(signals.map((one) => JSON.stringify(one)))];

/** A table of one row, whose column `sent` sends the encoded signals when it is selected. */
export const sendingSignals = (encoded: Placeholder): SQL =>
  sql`(select count(pg_notify(${signalChannel}, message)) as sent from unnest(${encoded}::text[]) as message) as signals`;

const sendEncoded = statement((db, given: Given<{ encoded: string[] }>) =>
  db.select({ sent: sql`sent` }).from(sendingSignals(given("encoded"))),
);

export async function sendSignals(db: Database, signals: Signal[]): Promise<void> {
  if (signals.length > 0) await sendEncoded(db, { encoded: encodeSignals(signals) });
}
