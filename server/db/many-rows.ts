// Many rows go to the database as one JSON value. As parameters, a month's payouts would pass the limit of 65,535,
// and building the statement would take longer than running it.
import { getTableColumns, sql, type SQL } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { amongGivenIds, idsOf } from "@/server/db/by-ids";
import type { Database } from "@/server/db/database";
import { statement, type Given } from "@/server/db/statement";

const typeOf = (table: PgTable, name: string): SQL => sql.raw(getTableColumns(table)[name]?.getSQLType() ?? "");

/** Makes the table's "add these rows". Defaults do not apply, so each row has every column. */
export function rowsInserter<Row extends object>(
  table: PgTable & { $inferSelect: Row },
): (db: Database, rows: Row[]) => Promise<void> {
  const fields = Object.keys(getTableColumns(table)).map((name) => sql`${sql.identifier(name)} ${typeOf(table, name)}`);
  const insert = statement((db, given: Given<{ rows: string }>) =>
    db
      .insert<PgTable>(table)
      .select(
        sql`select * from json_to_recordset(${given("rows")}::text::json) as given(${sql.join(fields, sql`, `)})`,
      ),
  );
  return async (db, rows) => {
    if (rows.length > 0) await insert(db, { rows: JSON.stringify(rows) });
  };
}

/** Makes the table's "store these columns of these rows", for any but array columns. Each set of columns is prepared. */
export function rowsUpdater<Row extends { id: string }>(
  table: PgTable & { id: PgColumn; $inferSelect: Row },
): (db: Database, rows: Row[], names: (keyof Row & string)[]) => Promise<void> {
  const update = statement((db, given: Given<{ byId: string; ids: string[] }>, joinedNames: string) => {
    // Each row looks its values up. For a join the planner would guess their number, and may read the whole table.
    const valueOf = (name: string): SQL =>
      sql`(given.by_id -> ${table.id}::text ->> ${sql.raw(`'${name}'`)})::${typeOf(table, name)}`;
    return (
      db
        .update<PgTable>(table)
        .set(Object.fromEntries(joinedNames.split(",").map((name) => [name, valueOf(name)])))
        // The inner select and `offset 0` have the text parsed once, not for each row and column.
        .from(sql`(select (select ${given("byId")}::text::jsonb) as by_id offset 0) as given`)
        .where(amongGivenIds(table.id, given))
    );
  });
  return async (db, rows, names) => {
    if (rows.length === 0) return;
    const stored = rows.map((row) => [row.id, Object.fromEntries(names.map((name) => [name, row[name]]))]);
    await update(db, { byId: JSON.stringify(Object.fromEntries(stored)), ids: idsOf(rows) }, names.toSorted().join());
  };
}
