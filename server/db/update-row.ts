import { eq, getTableColumns, sql } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { onlyRow, type Database } from "@/server/db/database";
import { statement, type Given } from "@/server/db/statement";

/** Makes the table's "change this row, and answer it". A statement is prepared for each set of columns that changes. */
export function rowUpdater<Row extends object>(
  table: PgTable & { id: PgColumn; $inferSelect: Row },
): (db: Database, id: string, changes: Partial<Row>) => Promise<Row> {
  const columns = getTableColumns<PgTable>(table);
  const update = statement((db, given: Given<Record<string, unknown>>, names: string) =>
    db
      .update<PgTable>(table)
      .set(Object.fromEntries(names.split(",").map((name) => [name, sql`${given(name)}`])))
      .where(eq(table.id, given("id")))
      .returning(),
  );
  return async (db, id, changes) => {
    const values = Object.fromEntries(
      Object.entries(changes)
        .filter(([, value]) => value !== undefined)
        .map(([name, value]) => [name, value === null ? null : columns[name]?.mapToDriverValue(value)]),
    );
    return onlyRow(await update(db, { ...values, id }, Object.keys(values).join())) as Row;
  };
}
