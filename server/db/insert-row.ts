import { getTableColumns, sql } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import { onlyRow, type Database } from "@/server/db/database";
import { statement, type Given } from "@/server/db/statement";

/** Makes the table's prepared "add this row, and answer it". A column that is left out is null, not its default. */
export function rowInserter<Row, New extends object>(
  table: PgTable & { $inferSelect: Row; $inferInsert: New },
): (db: Database, row: New & { id: string }) => Promise<Row> {
  const columns = Object.entries(getTableColumns<PgTable>(table));
  const insert = statement((db, given: Given<Record<string, unknown>>) =>
    db
      .insert<PgTable>(table)
      .values(Object.fromEntries(columns.map(([name]) => [name, sql`${given(name)}`])))
      .returning(),
  );
  return async (db, row) => {
    const values = columns.map(([name, column]) => {
      const value = row[name as keyof New];
      return [name, value == null ? null : column.mapToDriverValue(value)];
    });
    return onlyRow(await insert(db, Object.fromEntries(values))) as Row;
  };
}
