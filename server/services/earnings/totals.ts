import { and, desc, eq, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { allocations } from "@/drizzle/allocations";
import { organisations, sites } from "@/drizzle/organisations";
import { transfers } from "@/drizzle/transfers";
import { onlyRow } from "@/server/db/database";
import { statement, type Given } from "@/server/db/statement";
import type { Actor } from "@/server/services/actor";
import type { Context } from "@/server/services/context";
import {
  allocationFigures,
  eachFigure,
  hasAmount,
  monthName,
  monthOf,
  monthOfWork,
  payoutSums,
  total,
} from "@/server/services/earnings/figures";
import { isPaidTransfer } from "@/server/services/earnings/payments";
import type * as contracts from "@/shared/contracts/earnings";
import type { Written } from "@/shared/contracts/route";
import { addUp } from "@/shared/rules/earnings";
import { groupedBy } from "@/shared/rules/grouped";
import { yearOf } from "@/shared/rules/months";

type Earnings = Written<typeof contracts.readEarnings, "output">;
type Months = contracts.Periods["months"];
type Shares = contracts.Period["organisations"];
type Hers = Pick<Actor, "userId">;

const sharesOf = (orgId: SQLWrapper, cents: SQLWrapper): SQL<Shares> =>
  sql`json_agg(json_build_object('id', ${orgId}, 'totalCents', ${cents}))`;

/** By month and by organisation in one statement, so that the two agree. */
const workTotals = statement((db, given: Given<Hers & { now: string }>) => {
  const cells = db.$with("cells").as(
    db
      .select({
        month: sql`${monthOfWork}`.as("month"),
        orgId: allocations.orgId,
        ...eachFigure((name) => total(allocationFigures[name]).as(name)),
      })
      .from(allocations)
      .crossJoinLateral(payoutSums(given("now")))
      .where(and(eq(allocations.professionalId, given("userId")), hasAmount))
      .groupBy(monthOfWork, allocations.orgId),
  );
  const figures = eachFigure((name) => total(cells[name]).as(name));
  const months = db
    .select({
      month: monthName(cells.month).as("month"),
      ...figures,
      organisations: sharesOf(cells.orgId, cells.totalCents).as("organisations"),
    })
    .from(cells)
    .groupBy(sql`${cells.month}`);
  const legalName = sql`(select legal_name from ${organisations} where id = ${cells.orgId})`.as("legalName");
  const hirers = db
    .select({ id: sql`${cells.orgId}`.as("id"), legalName, ...figures })
    .from(cells)
    .groupBy(cells.orgId);
  return db
    .with(cells)
    .select({
      months: sql<Months>`(select coalesce(json_agg(one order by month desc), '[]') from ${months} as one)`,
      organisations: sql<
        Earnings["organisations"]
      >`(select coalesce(json_agg(one order by id), '[]') from ${hirers} as one)`,
    })
    .from(sql`(select) as once`);
});

const paymentTotals = statement((db, given: Given<Hers>) => {
  const cells = db
    .select({
      month: monthOf(transfers.paidOn).as("month"),
      orgId: transfers.orgId,
      cents: total(transfers.grossCents).as("cents"),
      withheld: total(sql`${transfers.grossCents} - ${transfers.netCents}`).as("withheld"),
    })
    .from(transfers)
    .where(and(eq(transfers.professionalId, given("userId")), isPaidTransfer))
    .groupBy(monthOf(transfers.paidOn), transfers.orgId)
    .as("cells");
  return db
    .select({
      month: monthName(cells.month),
      totalCents: total(cells.cents),
      withheldCents: total(cells.withheld),
      organisations: sharesOf(cells.orgId, cells.cents),
    })
    .from(cells)
    .groupBy(sql`cells.month`)
    .orderBy(desc(sql`cells.month`));
});

const nextApprovals = statement((db, given: Given<Hers>) =>
  db
    .selectDistinctOn([monthOfWork], {
      month: monthName(monthOfWork),
      at: allocations.autoApproveAt,
      timeZone: sites.timeZone,
    })
    .from(allocations)
    .innerJoin(sites, eq(sites.id, allocations.siteId))
    .where(and(eq(allocations.professionalId, given("userId")), sql`${allocations.status} = 'checked_out'`))
    .orderBy(monthOfWork, allocations.autoApproveAt),
);

const expectedPay = statement((db, given: Given<Hers>) =>
  db
    .select({
      cents: sql<number>`coalesce(sum(${allocations.payCents}), 0)::float8`,
      shifts: sql<number>`count(*)::int`,
    })
    .from(allocations)
    .where(
      and(eq(allocations.professionalId, given("userId")), sql`${allocations.status} in ('confirmed', 'checked_in')`),
    ),
);

function withYears(months: Months): contracts.Periods {
  const years = groupedBy(months, ({ month }) => month.slice(0, 4)).map((own) => {
    const shares = groupedBy(
      own.flatMap((month) => month.organisations),
      ({ id }) => id,
    ).map((parts) => ({ id: parts[0].id, totalCents: parts.reduce((sum, part) => sum + part.totalCents, 0) }));
    const withheld = own.flatMap(({ withheldCents }) => withheldCents ?? []);
    const withheldCents = withheld.length > 0 ? withheld.reduce((sum, cents) => sum + cents) : undefined;
    return { year: yearOf(own[0].month), organisations: shares, withheldCents, ...addUp(own) };
  });
  return { months, years };
}

export async function readEarnings({ db, clock }: Context, { userId }: Actor): Promise<Earnings> {
  const [work, payments, approvals, expected] = await Promise.all([
    workTotals(db, { userId, now: clock.now().toISOString() }).then(onlyRow),
    paymentTotals(db, { userId }),
    nextApprovals(db, { userId }),
    expectedPay(db, { userId }).then(onlyRow),
  ]);
  const nothing = addUp([]);
  return {
    ...withYears(work.months),
    byPayment: withYears(payments.map((month) => ({ ...nothing, paidCents: month.totalCents, ...month }))),
    organisations: work.organisations,
    approvals: approvals.flatMap(({ at, ...row }) => (at ? [{ ...row, at }] : [])),
    expected,
  };
}
