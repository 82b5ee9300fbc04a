import { and, desc, eq, sql } from "drizzle-orm";
import { allocations } from "@/drizzle/allocations";
import { organisations, sites } from "@/drizzle/organisations";
import { payouts } from "@/drizzle/payouts";
import { shifts } from "@/drizzle/shifts";
import { given, onlyRow, prepared } from "@/server/db/database";
import { givenViewer, orgIdOf, type Actor } from "@/server/services/actor";
import { allocationsVisibleTo, workedBetween } from "@/server/services/allocations/queries";
import type { Context } from "@/server/services/context";
import { groupsOf, hasAmount, monthOf, payoutSums, summedFigures } from "@/server/services/earnings/figures";
import type * as contracts from "@/shared/contracts/earnings";
import type { Written } from "@/shared/contracts/route";
import { addUp, type Figures } from "@/shared/rules/earnings";
import { yearOf, yearRange } from "@/shared/rules/months";

type Earnings = Written<typeof contracts.readEarnings, "output">;

/** One organisation's figures for one month. */
type Cell = Figures & { month: string; orgId: string };

const monthOfWork = monthOf(allocations.siteDate);
const ownAllocation = allocationsVisibleTo(givenViewer("professional"));

function periodOf(cells: Cell[]): contracts.Period {
  const shares = groupsOf(cells, (cell) => cell.orgId).map(([id, own]) => ({
    id,
    totalCents: own.reduce((sum, cell) => sum + cell.totalCents, 0),
  }));
  return { ...addUp(cells), organisations: shares };
}

function periodsOf(cells: Cell[]): contracts.Periods {
  return {
    months: groupsOf(cells, (cell) => cell.month).map(([month, own]) => ({ month, ...periodOf(own) })),
    years: groupsOf(cells, (cell) => yearOf(cell.month)).map(([year, own]) => ({ year, ...periodOf(own) })),
  };
}

const workCells = prepared((db) => {
  const legalName = sql<string>`(select ${organisations.legalName} from ${organisations}
    where ${eq(organisations.id, allocations.orgId)})`;
  return db
    .select({ month: monthOfWork, orgId: allocations.orgId, legalName, ...summedFigures })
    .from(allocations)
    .crossJoinLateral(payoutSums)
    .where(and(ownAllocation, hasAmount))
    .groupBy(monthOfWork, allocations.orgId)
    .orderBy(desc(monthOfWork), allocations.orgId);
});

const paymentCells = prepared((db) => {
  const month = monthOf(payouts.paidOn);
  return db
    .select({ month, orgId: payouts.orgId, cents: sql<number>`sum(${payouts.amountCents})::float8` })
    .from(payouts)
    .where(and(eq(payouts.professionalId, given("userId")), eq(payouts.status, "paid")))
    .groupBy(month, payouts.orgId)
    .orderBy(desc(month), payouts.orgId);
});

const nextApprovals = prepared((db) =>
  db
    .selectDistinctOn([monthOfWork], { month: monthOfWork, at: allocations.autoApproveAt, timeZone: sites.timeZone })
    .from(allocations)
    .innerJoin(shifts, eq(shifts.id, allocations.shiftId))
    .innerJoin(sites, eq(sites.id, shifts.siteId))
    .where(and(ownAllocation, sql`${allocations.status} = 'checked_out'`))
    .orderBy(monthOfWork, allocations.autoApproveAt),
);

const expectedPay = prepared((db) =>
  db
    .select({ cents: sql<number>`coalesce(sum(${shifts.payCents}), 0)::float8`, shifts: sql<number>`count(*)::int` })
    .from(allocations)
    .innerJoin(shifts, eq(shifts.id, allocations.shiftId))
    .where(and(ownAllocation, sql`${allocations.status} in ('confirmed', 'checked_in')`)),
);

export async function readEarnings({ db }: Context, { userId }: Actor): Promise<Earnings> {
  const [work, payments, approvals, expected] = await Promise.all([
    workCells(db).execute({ userId }),
    paymentCells(db).execute({ userId }),
    nextApprovals(db).execute({ userId }),
    expectedPay(db).execute({ userId }),
  ]);
  const nothing = addUp([]);
  return {
    ...periodsOf(work),
    byPayment: periodsOf(
      payments.map(({ month, orgId, cents }) => ({ ...nothing, month, orgId, totalCents: cents, paidCents: cents })),
    ),
    organisations: groupsOf(work, (cell) => cell.orgId).map(([id, own]) => ({
      id,
      legalName: own[0].legalName,
      ...addUp(own),
    })),
    approvals: approvals.flatMap(({ at, ...row }) => (at ? [{ ...row, at }] : [])),
    expected: onlyRow(expected),
  };
}

export async function listStatements(
  ctx: Context,
  actor: Actor,
  year: number,
): Promise<Written<typeof contracts.listStatements, "output">> {
  const worked = and(eq(allocations.orgId, orgIdOf(actor)), hasAmount);
  const cells = await ctx.db
    .select({ month: monthOfWork, id: sites.id, name: sites.name, ...summedFigures })
    .from(allocations)
    .innerJoin(shifts, eq(shifts.id, allocations.shiftId))
    .innerJoin(sites, eq(sites.id, shifts.siteId))
    .crossJoinLateral(payoutSums)
    .where(and(worked, workedBetween(yearRange(year))))
    .groupBy(monthOfWork, sites.id)
    .orderBy(desc(monthOfWork), sites.name, sites.id);
  const [first] = await ctx.db
    .select({ date: allocations.siteDate })
    .from(allocations)
    .where(worked)
    .orderBy(allocations.startsAt)
    .limit(1);
  return {
    months: groupsOf(cells, (cell) => cell.month).map(([month, own]) => ({ month, ...addUp(own), sites: own })),
    firstYear: first ? yearOf(first.date) : null,
  };
}
