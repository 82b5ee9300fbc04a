// A list finds its ids with a narrow query, planned for its filters, and then reads them with a wide, prepared one.
// Planning the wide joins on every call took longer than running both.
import { sql, type Placeholder, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";

type GivenIds = (name: "ids") => Placeholder;

/** As a subquery, their number is hidden from the planner, which then keeps one plan. */
const ids = (given: GivenIds): SQL => sql`(select ${given("ids")}::uuid[])::uuid[]`;

export const amongGivenIds = (id: PgColumn, given: GivenIds): SQL => sql`${id} = any(${ids(given)})`;

export const inGivenOrder = (id: PgColumn, given: GivenIds): SQL => sql`array_position(${ids(given)}, ${id})`;

export const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);
