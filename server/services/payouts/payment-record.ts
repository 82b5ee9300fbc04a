import { subYears } from "date-fns/subYears";
import { and, desc, eq, sql } from "drizzle-orm";
import { allocations } from "@/drizzle/allocations";
import { organisations, sites } from "@/drizzle/organisations";
import { payouts } from "@/drizzle/payouts";
import { statement, type Given } from "@/server/db/statement";
import type { Context } from "@/server/services/context";
import { found } from "@/server/services/refused";
import type * as contracts from "@/shared/contracts/payments";
import type { Written } from "@/shared/contracts/route";

const sample = { least: 3, most: 50 };

const readPayer = statement((db, given: Given<{ orgId: string; now: string; aYearAgo: string }>) =>
  db
    .select({
      terms: organisations.payTerms,
      overdueCount: sql<number>`(select count(*)::int from payouts
        where org_id = ${given("orgId")} and overdue_at < ${given("now")})`,
      voidedCount: sql<number>`(select count(*)::int from transfers join transfer_attempts on transfer_id = transfers.id
        where org_id = ${given("orgId")} and failure_reason = 'not_received' and ended_at >= ${given("aYearAgo")})`,
    })
    .from(organisations)
    .where(eq(organisations.id, given("orgId"))),
);

const lastPaid = statement((db, given: Given<{ orgId: string }>) => {
  // Hours that were approved after the pay date could not have been paid on it.
  const promisedOn = sql`greatest(${payouts.payDate}, (${payouts.createdAt} at time zone ${sites.timeZone})::date)`;
  return db
    .select({
      payDate: payouts.payDate,
      daysLate: sql<number>`${payouts.paidOn} - ${promisedOn}`,
      minutes: sql<number | null>`(extract(epoch from least(${payouts.paidAt},
        (${payouts.paidOn} + 1)::timestamp at time zone ${sites.timeZone}) - ${allocations.checkOutAt}) / 60)::float8`,
    })
    .from(payouts)
    .innerJoin(allocations, eq(allocations.id, payouts.allocationId))
    .innerJoin(sites, eq(sites.id, allocations.siteId))
    .where(and(eq(payouts.orgId, given("orgId")), sql`${payouts.status} = 'paid' and ${payouts.paidAt} is not null`))
    .orderBy(desc(payouts.paidAt))
    .limit(sample.most);
});

function median(values: number[]): number {
  const sorted = values.toSorted((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return Math.max(0, Math.round(((sorted[Math.floor(middle)] ?? 0) + (sorted[Math.ceil(middle)] ?? 0)) / 2));
}

/** Where a pay date was promised, lateness is measured against that day. Otherwise the time runs from the check-out. */
export async function readPaymentRecord(
  ctx: Context,
  orgId: string,
): Promise<Written<typeof contracts.readPaymentRecord, "output">> {
  const now = ctx.clock.now();
  const [payer] = await readPayer(ctx.db, { orgId, now: now.toISOString(), aYearAgo: subYears(now, 1).toISOString() });
  const recent = await lastPaid(ctx.db, { orgId });
  const minutes = recent.flatMap((payout) => (payout.payDate ? [] : (payout.minutes ?? [])));
  const promised = recent.filter(({ payDate }) => payDate);
  const delays = promised.map(({ daysLate }) => daysLate).filter((days) => days > 0);
  const payDays = { count: promised.length, lateCount: delays.length, typicalDaysLate: median(delays) };
  return {
    ...found(payer),
    sampleSize: minutes.length + promised.length,
    typicalMinutes: minutes.length >= sample.least ? median(minutes) : null,
    payDays: promised.length >= sample.least ? payDays : null,
  };
}
