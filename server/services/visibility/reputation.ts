import { sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";

/** Selects `ratingAvg` and `ratingCount` of a professional or an organisation. The average is null until someone rates. */
export function reputationOf<Count extends PgColumn>(rated: {
  ratingSum: PgColumn;
  ratingCount: Count;
}): { ratingAvg: SQL<number | null>; ratingCount: Count } {
  return {
    ratingAvg: sql`round(${rated.ratingSum}::numeric / nullif(${rated.ratingCount}, 0), 2)::float8`,
    ratingCount: rated.ratingCount,
  };
}
