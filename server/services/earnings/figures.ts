import { sql, type Placeholder, type SQL, type SQLWrapper } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { allocations } from "@/drizzle/allocations";
import { payouts } from "@/drizzle/payouts";
import { figureNames, type Figures } from "@/shared/rules/earnings";

/** From check-out on, or once minutes or an extra are awarded. */
export const hasAmount = sql`(${allocations.amountCents} is not null or ${allocations.extraCents} > 0)`;

const centsWhere = (which: SQL): SQL => sql`coalesce(sum(${payouts.amountCents}) filter (where ${which}), 0)::int`;

/**
 * Join this laterally to `allocations` to use `allocationFigures`. A paid allocation's payouts are all paid, so years of
 * settled work need no look at them.
 */
export function payoutSums(now: Placeholder | string): SQL {
  return sql`(select ${centsWhere(sql`${payouts.status} = 'paid'`)} as paid,
      ${centsWhere(sql`${payouts.status} = 'processing'`)} as on_the_way,
      ${centsWhere(sql`${payouts.status} = 'pending'`)} as owed,
      ${centsWhere(sql`${payouts.status} = 'failed'`)} as failed,
      ${centsWhere(sql`${payouts.overdueAt} < ${now}`)} as overdue
    from ${payouts} where ${payouts.allocationId} = ${allocations.id} and ${allocations.status} <> 'paid') as sums`;
}

const worth = sql<number>`coalesce(${allocations.amountCents}, 0) + ${allocations.extraCents}`;
const notAwarded = sql`${worth} - ${allocations.awardedCents}`;

/** One allocation's figures. Every screen and document adds up these, which is why they agree. */
export const allocationFigures: Record<keyof Figures, SQL<number>> = {
  totalCents: worth,
  paidCents: sql`case when ${allocations.status} = 'paid'
    then ${allocations.awardedCents} + ${allocations.overpaidCents} + ${allocations.returnedCents} else sums.paid end`,
  onTheWayCents: sql`sums.on_the_way`,
  owedCents: sql`sums.owed`,
  failedCents: sql`sums.failed`,
  awaitingCents: sql`case when ${allocations.status} = 'checked_out' then ${notAwarded} else 0 end`,
  disputedCents: sql`case when ${allocations.status} = 'checked_out' then 0 else ${notAwarded} end`,
  overpaidCents: sql`${allocations.overpaidCents}`,
  returnedCents: sql`${allocations.returnedCents}`,
  extraCents: sql`${allocations.extraCents}`,
  overdueCents: sql`sums.overdue`,
  minutes: sql`coalesce(case when ${allocations.status} in ('approved', 'paid') then ${allocations.awardedMinutes} end,
    ${allocations.minutesWorked}, 0)`,
  shifts: sql`(${allocations.amountCents} is not null)::int`,
};

/** Makes a column of each figure. */
export function eachFigure<Column>(make: (name: keyof Figures) => Column): Record<keyof Figures, Column> {
  return Object.fromEntries(figureNames.map((name) => [name, make(name)])) as Record<keyof Figures, Column>;
}

export const total = (cents: SQLWrapper): SQL<number> => sql`coalesce(sum(${cents}), 0)::float8`;

export const summedFigures = eachFigure((name) => total(allocationFigures[name]));

export const countOf = (which: SQL): SQL<number> => sql`(count(*) filter (where ${which}))::int`;

/** The first day of a date's month. Grouping by it is much quicker than by the month's name. */
export const monthOf = (date: PgColumn): SQL => sql`${date} - (date_part('day', ${date})::int - 1)`;

export const monthOfWork = monthOf(allocations.siteDate);

/** `2027-02`. */
export const monthName = (month: SQLWrapper): SQL<string> => sql`left((${month})::text, 7)`;
