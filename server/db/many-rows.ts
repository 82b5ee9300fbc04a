// Many rows go to the database as one JSON value. As parameters, a month's payouts would pass the limit of 65,535,
// and building the statement would take longer than running it.
import { getTableColumns, sql, type SQL } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import type { Database } from "@/server/db/database";
import { statement, type Given } from "@/server/db/statement";

type Rows = Given<{ rows: string }>;

const fieldOf = (name: string): SQL => sql`given.${sql.identifier(name)}`;

function givenRows(table: PgTable, names: string[], given: Rows): SQL {
  const columns = getTableColumns(table);
  const fields = names.map((name) => sql`${sql.identifier(name)} ${sql.raw(columns[name]?.getSQLType() ?? "")}`);
  return sql`json_to_recordset(${given("rows")}::text::json) as given(${sql.join(fields, sql`, `)})`;
}

/** Makes the table's "add these rows". Defaults do not apply, so each row has every column. */
export function rowsInserter<Row extends object>(
  table: PgTable & { $inferSelect: Row },
): (db: Database, rows: Row[]) => Promise<void> {
  const insert = statement((db, given: Rows) =>
    db
      .insert<PgTable>(table)
      .select(sql`select * from ${givenRows(table, Object.keys(getTableColumns(table)), given)}`),
  );
  return async (db, rows) => {
    if (rows.length > 0) await insert(db, { rows: JSON.stringify(rows) });
  };
}

/** Makes the table's "store these columns of these rows". A statement is prepared for each set of columns. */
export function rowsUpdater<Row extends { id: string }>(
  table: PgTable & { id: PgColumn; $inferSelect: Row },
): (db: Database, rows: Row[], names: (keyof Row & string)[]) => Promise<void> {
  const update = statement((db, given: Rows, joinedNames: string) => {
    const names = joinedNames.split(",");
    return db
      .update<PgTable>(table)
      .set(Object.fromEntries(names.map((name) => [name, fieldOf(name)])))
      .from(givenRows(table, ["id", ...names], given))
      .where(sql`${table.id} = given.id`);
  });
  return async (db, rows, names) => {
    if (rows.length === 0) return;
    const stored = rows.map((row) => Object.fromEntries([["id", row.id], ...names.map((name) => [name, row[name]])]));
    await update(db, { rows: JSON.stringify(stored) }, names.toSorted().join());
  };
}
