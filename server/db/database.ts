import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";

interface RowsResult extends PgQueryResultHKT {
  type: Record<"rows", this["row"][]>;
}

/** What both engines, and a transaction on either, can do. */
export type Database = PgDatabase<RowsResult>;

export interface Connection {
  db: Database;
  migrate(): Promise<void>;
  /** `onResume` runs after a lost connection is restored, since messages sent meanwhile are gone. */
  listen(channel: string, onMessage: (payload: string) => void, onResume: () => void): Promise<void>;
  close(): Promise<void>;
}

/** The row of a statement that cannot fail to return one, such as an insert. */
export function onlyRow<Row>(rows: Row[]): Row {
  if (rows[0] === undefined) throw new Error("The statement returned no row");
  return rows[0];
}

/** The driver's error behind Drizzle's wrapper, whose own message holds the query's values. */
export function driverError(error: unknown): { code?: string; constraint?: string; message?: string } {
  return error instanceof Error && error.cause instanceof Error ? error.cause : {};
}
