import { sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { SelectResultFields } from "drizzle-orm/query-builders/select.types";

/** A row's few children as one field of its query, in order of id. `source` is what follows `from`. */
export function nestedRows<Fields extends { id: PgColumn } & Record<string, PgColumn>>(
  fields: Fields,
  source: SQL,
): SQL<SelectResultFields<Fields>[]> {
  const columns = Object.entries<PgColumn>(fields);
  const values = sql.join(Object.values(fields), sql`, `);
  const toRow = (row: unknown[]): unknown =>
    Object.fromEntries(
      columns.map(([name, column], at) => [name, row[at] === null ? null : column.mapFromDriverValue(row[at])]),
    );
  return sql`(select coalesce(json_agg(json_build_array(${values}) order by ${fields.id}), '[]') from ${source})`.mapWith(
    (rows: unknown[][]) => rows.map(toRow) as SelectResultFields<Fields>[],
  );
}
