import { sql, type Placeholder } from "drizzle-orm";
import type { Database } from "@/server/db/database";
import { withCompiledRows } from "@/server/db/row-mapper";

/** Names one of the values that a statement is given when it runs. */
export type Given<Values> = ((name: keyof Values & string) => Placeholder) & { readonly values?: Values };

interface Preparable<Result> {
  prepare(name: string): { execute(values: Record<string, unknown>): Promise<Result> };
}

let statementCount = 0;

/**
 * Builds and plans a hot query once for each connection, and for each variant if it has some: both take longer than
 * running a short statement. Annotate `given` with the values' type, which then holds for the query and its callers.
 * PostgreSQL may keep one plan for all values, so use it only for a query that one plan suits, never one with optional
 * filters that choose between indexes.
 */
export function statement<Values extends object, Result, Variant extends string | void = void>(
  build: (db: Database, given: Given<Values>, variant: Variant) => Preparable<Result>,
): (db: Database, values: Values, variant: Variant) => Promise<Result> {
  type Prepared = ReturnType<Preparable<Result>["prepare"]>;
  const built = new WeakMap<object, Map<Variant, Prepared>>();
  return (db, values, variant) => {
    const variants = built.get(db._.session) ?? new Map<Variant, Prepared>();
    const query =
      variants.get(variant) ?? withCompiledRows(build(db, sql.placeholder, variant).prepare(`q${++statementCount}`));
    built.set(db._.session, variants.set(variant, query));
    return query.execute(values as Record<string, unknown>);
  };
}
