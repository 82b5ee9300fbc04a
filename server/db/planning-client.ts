import pg from "pg";

/** Each one holds its plan in every connection's memory. Statements past the limit are planned on every call. */
const mostStatements = 1000;

const names = new Map<string, string>();

function nameOf(text: string): string | undefined {
  if (!names.has(text) && names.size < mostStatements) names.set(text, `s${names.size}`);
  return names.get(text);
}

/**
 * Names each of Drizzle's statements after its text, so that a connection parses it once and reuses its plan where one
 * plan suits all values. Planning a join costs several times more than running it.
 */
export class PlanningClient extends pg.Client {
  override query(...[config, values, callback]: unknown[]): never {
    const { text } = config as Partial<pg.QueryConfig>;
    const reusable = text && Array.isArray(values) && values.length > 0;
    const named = reusable ? { ...(config as pg.QueryConfig), name: nameOf(text) } : config;
    return Reflect.apply(super.query, this, [named, values, callback]) as never;
  }
}
