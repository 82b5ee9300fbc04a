/* eslint-disable @typescript-eslint/explicit-module-boundary-types -- Drizzle infers each row's type from these builders. */
import { customType, integer, jsonb, timestamp, uuid } from "drizzle-orm/pg-core";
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

/** The average is `ratingSum / ratingCount`, so that concurrent ratings add up instead of overwriting each other. */
export const ratingTotals = () => ({
  ratingSum: integer().notNull().default(0),
  ratingCount: integer().notNull().default(0),
});
