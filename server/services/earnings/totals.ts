import { and, desc, eq, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { allocations } from "@/drizzle/allocations";
import { organisations, sites } from "@/drizzle/organisations";
import { payouts } from "@/drizzle/payouts";
import { given, onlyRow, prepared } from "@/server/db/database";
import { givenViewer, type Actor } from "@/server/services/actor";
import { allocationsVisibleTo } from "@/server/services/allocations/queries";
import type { Context } from "@/server/services/context";
import {
  allocationFigures,
  eachFigure,
  groupsOf,
  hasAmount,
  monthName,
  monthOf,
  monthOfWork,
  total,
} from "@/server/services/earnings/figures";
import type * as contracts from "@/shared/contracts/earnings";
import type { Written } from "@/shared/contracts/route";
import { addUp } from "@/shared/rules/earnings";
import { yearOf } from "@/shared/rules/months";

type Earnings = Written<typeof contracts.readEarnings, "output">;
type Months = contracts.Periods["months"];
type Shares = contracts.Period["organisations"];

const ownAllocation = allocationsVisibleTo(givenViewer("professional"));

const sharesOf = (orgId: SQLWrapper, cents: SQLWrapper): SQL<Shares> =>
  sql`json_agg(json_build_object('id', ${orgId}, 'totalCents', ${cents}))`;

/** By month and by organisation in one statement, so that the two agree. */
const workTotals = prepared((db) => {
  const cells = db.$with("cells").as(
    db
      .select({
        month: sql`${monthOfWork}`.as("month"),
        orgId: allocations.orgId,
        ...eachFigure((name) => total(allocationFigures[name]).as(name)),
      })
      .from(allocations)
      .where(and(ownAllocation, hasAmount))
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

const paymentTotals = prepared((db) => {
  const cells = db
    .select({
      month: monthOf(payouts.paidOn).as("month"),
      orgId: payouts.orgId,
      cents: total(payouts.amountCents).as("cents"),
    })
    .from(payouts)
    .where(and(eq(payouts.professionalId, given("userId")), sql`${payouts.status} = 'paid'`))
    .groupBy(monthOf(payouts.paidOn), payouts.orgId)
    .as("cells");
  return db
    .select({
      month: monthName(cells.month),
      totalCents: total(cells.cents),
      organisations: sharesOf(cells.orgId, cells.cents),
    })
    .from(cells)
    .groupBy(sql`cells.month`)
    .orderBy(desc(sql`cells.month`));
});

const nextApprovals = prepared((db) =>
  db
    .selectDistinctOn([monthOfWork], {
      month: monthName(monthOfWork),
      at: allocations.autoApproveAt,
      timeZone: sites.timeZone,
    })
    .from(allocations)
    .innerJoin(sites, eq(sites.id, allocations.siteId))
    .where(and(ownAllocation, sql`${allocations.status} = 'checked_out'`))
    .orderBy(monthOfWork, allocations.autoApproveAt),
);

const expectedPay = prepared((db) =>
  db
    .select({
      cents: sql<number>`coalesce(sum(${allocations.payCents}), 0)::float8`,
      shifts: sql<number>`count(*)::int`,
    })
    .from(allocations)
    .where(and(ownAllocation, sql`${allocations.status} in ('confirmed', 'checked_in')`)),
);

function withYears(months: Months): contracts.Periods {
  const years = groupsOf(months, ({ month }) => yearOf(month)).map(([year, own]) => {
    const shares = groupsOf(
      own.flatMap((month) => month.organisations),
      ({ id }) => id,
    ).map(([id, parts]) => ({ id, totalCents: parts.reduce((sum, part) => sum + part.totalCents, 0) }));
    return { year, organisations: shares, ...addUp(own) };
  });
  return { months, years };
}

export async function readEarnings({ db }: Context, { userId }: Actor): Promise<Earnings> {
  const [work, payments, approvals, expected] = await Promise.all([
    workTotals(db).execute({ userId }).then(onlyRow),
    paymentTotals(db).execute({ userId }),
    nextApprovals(db).execute({ userId }),
    expectedPay(db).execute({ userId }).then(onlyRow),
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
