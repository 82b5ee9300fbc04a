import { sql } from "drizzle-orm";
import { given, prepared } from "@/server/db/database";
import type { Transaction } from "@/server/services/context";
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
  | { type: "work_due" }
  /** Raised locally after a break in which signals may have been missed. */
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

const notifyOfEach = prepared((db) =>
  db
    .select({ sent: sql`count(pg_notify(${signalChannel}, message))` })
    .from(sql`unnest(${given("messages")}::text[]) as message`),
);

export async function sendSignals({ db, signals }: Transaction): Promise<void> {
  if (signals.length > 0) await notifyOfEach(db).execute({ messages: signals.map((one) => JSON.stringify(one)) });
}
