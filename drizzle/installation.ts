import { sql } from "drizzle-orm";
import { boolean, check, pgTable, text } from "drizzle-orm/pg-core";
import { instant } from "@/drizzle/columns";

export type DatabaseUse = "demo" | "live";

/** One row, written by whichever of the demo and the live server opens the database first. The other then refuses it. */
export const installation = pgTable(
  "installation",
  {
    onlyRow: boolean().primaryKey().default(true),
    use: text().$type<DatabaseUse>().notNull(),
    /** PostgreSQL's own numbers for this database and table. A restored copy is given others, which gives it away. */
    fingerprint: text(),
    /** When a restore was noticed. Payments are held until the operator clears it. */
    restoredAt: instant(),
  },
  () => [check("installation_one_row", sql`only_row`)],
);
