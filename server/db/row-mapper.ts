// Drizzle works out again, for every value of every row, where it goes and how it is decoded. For a page of the feed
// that cost more than the query. This does it once for each prepared statement, through fields that Drizzle does not
// publish: row-mapper.test.ts fails if an upgrade changes them.
import { Column, getTableName, is, SQL, Subquery } from "drizzle-orm";

interface Decoder {
  mapFromDriverValue(value: unknown): unknown;
}

interface Field {
  path: string[];
  field: Column | SQL | SQL.Aliased | Subquery;
}

interface Internals {
  fields?: Field[];
  joinsNotNullableMap?: Record<string, boolean>;
  customResultMapper?: (rows: unknown[][]) => unknown;
}

type Placed = Field & { at: number };

function decoderOf({ field }: Field): Decoder {
  if (is(field, Column)) return field;
  const expression = is(field, SQL) ? field : is(field, Subquery) ? field._.sql : field.sql;
  return (expression as unknown as { decoder: Decoder }).decoder;
}

/** The source of an object literal that holds these fields. Its only names are the query's own keys, quoted. */
function literalOf(fields: Placed[], depth: number, alwaysJoined: Internals["joinsNotNullableMap"]): string {
  const [first] = fields;
  if (first?.path.length === depth) {
    return `row[${first.at}] === null ? null : decoders[${first.at}].mapFromDriverValue(row[${first.at}])`;
  }
  const members = [...new Set(fields.map(({ path }) => path[depth]))].map((key) => {
    const inner = fields.filter(({ path }) => path[depth] === key);
    return `${JSON.stringify(key)}: ${literalOf(inner, depth + 1, alwaysJoined)}`;
  });
  // As in Drizzle, a group of one left-joined table's columns is null when its first column is.
  const columns = fields.flatMap(({ path, field, at }) =>
    depth === 1 && path.length === 2 && is(field, Column) ? { at, table: getTableName(field.table) } : [],
  );
  const [lead] = columns;
  const mayBeAbsent =
    lead && alwaysJoined && !alwaysJoined[lead.table] && columns.every(({ table }) => table === lead.table);
  return `${mayBeAbsent ? `row[${lead.at}] === null ? null : ` : ""}{ ${members.join(", ")} }`;
}

/** Gives a prepared query a mapper of its own, which answers the same rows as Drizzle's. */
export function withCompiledRows<Prepared extends object>(prepared: Prepared): Prepared {
  const query = prepared as Internals;
  if (!query.fields || query.customResultMapper) return prepared;
  const placed = query.fields.map((field, at) => ({ ...field, at }));
  const source = `return (rows) => rows.map((row) => (${literalOf(placed, 0, query.joinsNotNullableMap)}))`;
  query.customResultMapper = new Function("decoders", source)(placed.map(decoderOf)) as Internals["customResultMapper"];
  return prepared;
}
