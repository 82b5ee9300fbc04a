import { and, eq, inArray, isNotNull, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { allocations } from "@/drizzle/allocations";
import { payouts } from "@/drizzle/payouts";
import { figureNames, type Figures } from "@/shared/rules/earnings";
import type { PayoutStatus } from "@/shared/rules/vocabulary";

/** From check-out on, or once a reviewer has awarded minutes. */
export const hasAmount = isNotNull(allocations.amountCents);

/** A paid allocation's payouts are all paid and add up to its award, so years of settled work need no look at them. */
function inPayouts(statuses: PayoutStatus[], oncePaid: SQL | PgColumn = sql`0`): SQL<number> {
  const those = and(eq(payouts.allocationId, allocations.id), inArray(payouts.status, statuses));
  return sql`case when ${allocations.status} = 'paid' then ${oncePaid}
    else (select coalesce(sum(${payouts.amountCents}), 0)::int from ${payouts} where ${those}) end`;
}

const notAwarded = sql`${allocations.amountCents} - ${allocations.awardedCents}`;

/** One allocation's figures. Every screen and document adds up these, which is why they agree. */
export const allocationFigures: Record<keyof Figures, SQL<number>> = {
  totalCents: sql`${allocations.amountCents}`,
  paidCents: inPayouts(["paid"], allocations.awardedCents),
  onTheWayCents: inPayouts(["pending", "processing"]),
  failedCents: inPayouts(["failed"]),
  awaitingCents: sql`case when ${allocations.status} = 'checked_out' then ${notAwarded} else 0 end`,
  disputedCents: sql`case when ${allocations.status} = 'checked_out' then 0 else ${notAwarded} end`,
  minutes: sql`coalesce(case when ${allocations.status} in ('approved', 'paid') then ${allocations.awardedMinutes} end,
    ${allocations.minutesWorked}, 0)`,
  shifts: sql`1`,
};

/** Makes a column of each figure. */
export function eachFigure<Column>(make: (name: keyof Figures) => Column): Record<keyof Figures, Column> {
  return Object.fromEntries(figureNames.map((name) => [name, make(name)])) as Record<keyof Figures, Column>;
}

export const total = (cents: SQLWrapper): SQL<number> => sql`sum(${cents})::float8`;

/** The first day of a date's month. Grouping by it is much quicker than by the month's name. */
export const monthOf = (date: PgColumn): SQL => sql`${date} - (date_part('day', ${date})::int - 1)`;

export const monthOfWork = monthOf(allocations.siteDate);

/** `2027-02`. */
export const monthName = (month: SQLWrapper): SQL<string> => sql`left((${month})::text, 7)`;

/** Runs of rows with the same key, in the order in which each key first appears. */
export function groupsOf<Row, Key>(rows: readonly Row[], keyOf: (row: Row) => Key): [Key, [Row, ...Row[]]][] {
  const groups = new Map<Key, [Row, ...Row[]]>();
  for (const row of rows) {
    const group = groups.get(keyOf(row));
    if (group) group.push(row);
    else groups.set(keyOf(row), [row]);
  }
  return [...groups];
}
