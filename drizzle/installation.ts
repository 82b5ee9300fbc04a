import { sql } from "drizzle-orm";
import { boolean, check, pgTable, text } from "drizzle-orm/pg-core";

export type DatabaseUse = "demo" | "live";

/** One row, written by whichever of the demo and the live server opens the database first. The other then refuses it. */
export const installation = pgTable(
  "installation",
  {
    onlyRow: boolean().primaryKey().default(true),
    use: text().$type<DatabaseUse>().notNull(),
  },
  () => [check("installation_one_row", sql`only_row`)],
);
