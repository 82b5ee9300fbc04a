// A list finds its ids with a narrow query, planned for its filters, and then reads them with a wide, prepared one.
// Planning the wide joins on every call took longer than running both.
import { sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";

/** The statement's value `ids`. As a subquery, their number is hidden from the planner, which then keeps one plan. */
const ids = sql`(select ${sql.placeholder("ids")}::uuid[])::uuid[]`;

export const amongGivenIds = (id: PgColumn): SQL => sql`${id} = any(${ids})`;

export const inGivenOrder = (id: PgColumn): SQL => sql`array_position(${ids}, ${id})`;

export const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);
