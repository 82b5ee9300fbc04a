import { sql } from "drizzle-orm";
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

/** Stands for a value that a `prepared` query is given when it runs. */
export const given = sql.placeholder;

let statementCount = 0;

/**
 * Builds and plans a hot query once for each connection, and for each variant if it has some: both take longer than
 * running a short statement. Its values are `given`. PostgreSQL may keep one plan for all values, so prepare only a
 * query that one plan suits, never one with optional filters that choose between indexes.
 */
export function prepared<Query, Variant extends string | void = void>(
  build: (db: Database, variant: Variant) => { prepare(name: string): Query },
): (db: Database, variant: Variant) => Query {
  const built = new WeakMap<object, Map<Variant, Query>>();
  return (db, variant) => {
    const variants = built.get(db._.session) ?? new Map<Variant, Query>();
    const query = variants.get(variant) ?? build(db, variant).prepare(`s${++statementCount}`);
    built.set(db._.session, variants.set(variant, query));
    return query;
  };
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
