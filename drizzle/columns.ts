/* eslint-disable @typescript-eslint/explicit-module-boundary-types -- Drizzle infers each row's type from these builders. */
import { sql } from "drizzle-orm";
import { customType, integer, jsonb, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { v7 } from "uuid";
import type { Point } from "@/shared/rules/vocabulary";

/** Time-ordered, so that rows made in the same instant still list in the order that they were made. */
export const primaryId = () => uuid().primaryKey().$defaultFn(v7);

/** Never defaulted to SQL's `now()`: every time comes from the injected clock. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

export const geoPoint = () => jsonb().$type<Point>();

export const bytes = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => "bytea",
  fromDriver: (stored) => Buffer.from(stored),
});

const accented = "áàâãäéèêëíìîïóòôõöúùûüçñ";
const unaccented = "aaaaaeeeeiiiiooooouuuucn";

/**
 * A column's text in lower case and without accents, stored because working it out for each row makes a search a
 * hundred times slower. The database's lower() knows only ASCII under the C locale, so accented capitals are listed too.
 */
export const plainCopyOf = (column: string) =>
  text()
    .notNull()
    .generatedAlwaysAs(
      sql.raw(`lower(translate(${column}, '${accented}${accented.toUpperCase()}', '${unaccented.repeat(2)}'))`),
    );

/** The average is `ratingSum / ratingCount`, so that concurrent ratings add up instead of overwriting each other. */
export const ratingTotals = () => ({
  ratingSum: integer().notNull().default(0),
  ratingCount: integer().notNull().default(0),
});
