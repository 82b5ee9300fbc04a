import { eq, inArray, isNotNull, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { allocations } from "@/drizzle/allocations";
import { payouts } from "@/drizzle/payouts";
import type { Figures } from "@/shared/rules/earnings";
import type { PayoutStatus } from "@/shared/rules/vocabulary";

/** From check-out on, or once a reviewer has awarded minutes. */
export const hasAmount = isNotNull(allocations.amountCents);

const inPayouts = (...statuses: PayoutStatus[]): SQL =>
  sql`coalesce(sum(${payouts.amountCents}) filter (where ${inArray(payouts.status, statuses)}), 0)::int`;

/** Such an allocation's payouts are all paid, and add up to its award. So years of settled work need no look at them. */
const settled = sql`${allocations.status} = 'paid'`;

/** To be cross-joined laterally to `allocations`: one look at the payouts of each that is not settled. */
export const payoutSums = sql`(select ${inPayouts("paid")} as paid, ${inPayouts("pending", "processing")} as on_the_way,
  ${inPayouts("failed")} as failed from ${payouts} where ${eq(payouts.allocationId, allocations.id)} and not ${settled}) as sums`;

const notAwarded = sql`${allocations.amountCents} - ${allocations.awardedCents}`;

/** One allocation's figures. Every screen and document adds up these, which is why they agree. */
export const allocationFigures: Record<keyof Figures, SQL<number>> = {
  totalCents: sql`${allocations.amountCents}`,
  paidCents: sql`case when ${settled} then ${allocations.awardedCents} else sums.paid end`,
  onTheWayCents: sql`sums.on_the_way`,
  failedCents: sql`sums.failed`,
  awaitingCents: sql`case when ${allocations.status} = 'checked_out' then ${notAwarded} else 0 end`,
  disputedCents: sql`case when ${allocations.status} = 'checked_out' then 0 else ${notAwarded} end`,
  minutes: sql`coalesce(case when ${allocations.status} in ('approved', 'paid') then ${allocations.awardedMinutes} end,
    ${allocations.minutesWorked}, 0)`,
  shifts: sql`1`,
};

export const summedFigures = Object.fromEntries(
  Object.entries(allocationFigures).map(([name, figure]) => [name, sql<number>`sum(${figure})::float8`]),
) as typeof allocationFigures;

export const monthOf = (date: PgColumn): SQL<string> => sql`left(${date}::text, 7)`;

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
