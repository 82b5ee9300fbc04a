import { and, desc, eq, inArray, sql } from "drizzle-orm";
import { allocations } from "@/drizzle/allocations";
import { organisations, sites } from "@/drizzle/organisations";
import { payouts } from "@/drizzle/payouts";
import { shifts } from "@/drizzle/shifts";
import { onlyRow } from "@/server/db/database";
import { orgIdOf, type Actor } from "@/server/services/actor";
import { allocationsVisibleTo, workedBetween } from "@/server/services/allocations/queries";
import type { Context } from "@/server/services/context";
import {
  dateOfPayment,
  groupsOf,
  hasAmount,
  monthOfWork,
  payoutSums,
  summedFigures,
} from "@/server/services/earnings/figures";
import type * as contracts from "@/shared/contracts/earnings";
import type { Written } from "@/shared/contracts/route";
import { addUp, type Figures } from "@/shared/rules/earnings";
import { yearOf, yearRange } from "@/shared/rules/months";

type Earnings = Written<typeof contracts.readEarnings, "output">;

/** One organisation's figures for one month. */
type Cell = Figures & { month: string; orgId: string };

function periodOf(cells: Cell[]): contracts.Period {
  const shares = groupsOf(cells, (cell) => cell.orgId).map(([id, own]) => ({ id, totalCents: addUp(own).totalCents }));
  return { ...addUp(cells), organisations: shares };
}

function periodsOf(cells: Cell[]): contracts.Periods {
  return {
    months: groupsOf(cells, (cell) => cell.month).map(([month, own]) => ({ month, ...periodOf(own) })),
    years: groupsOf(cells, (cell) => yearOf(cell.month)).map(([year, own]) => ({ year, ...periodOf(own) })),
  };
}

function workCells(ctx: Context, actor: Actor): Promise<(Cell & { legalName: string })[]> {
  const legalName = sql<string>`(select ${organisations.legalName} from ${organisations}
    where ${eq(organisations.id, allocations.orgId)})`;
  return ctx.db
    .select({ month: monthOfWork, orgId: allocations.orgId, legalName, ...summedFigures })
    .from(allocations)
    .crossJoinLateral(payoutSums)
    .where(and(allocationsVisibleTo(actor), hasAmount))
    .groupBy(monthOfWork, allocations.orgId)
    .orderBy(desc(monthOfWork), allocations.orgId);
}

async function paymentCells(ctx: Context, actor: Actor): Promise<Cell[]> {
  const month = sql<string>`left(${dateOfPayment}, 7)`;
  const rows = await ctx.db
    .select({ month, orgId: payouts.orgId, cents: sql<number>`sum(${payouts.amountCents})::float8` })
    .from(payouts)
    .innerJoin(allocations, and(eq(allocations.id, payouts.allocationId), allocationsVisibleTo(actor)))
    .innerJoin(shifts, eq(shifts.id, allocations.shiftId))
    .innerJoin(sites, eq(sites.id, shifts.siteId))
    .where(and(eq(payouts.professionalId, actor.userId), eq(payouts.status, "paid")))
    .groupBy(month, payouts.orgId)
    .orderBy(desc(month), payouts.orgId);
  return rows.map(({ cents, ...cell }) => ({ ...addUp([]), ...cell, totalCents: cents, paidCents: cents }));
}

async function nextApprovals(ctx: Context, actor: Actor): Promise<Earnings["approvals"]> {
  const rows = await ctx.db
    .selectDistinctOn([monthOfWork], { month: monthOfWork, at: allocations.autoApproveAt, timeZone: sites.timeZone })
    .from(allocations)
    .innerJoin(shifts, eq(shifts.id, allocations.shiftId))
    .innerJoin(sites, eq(sites.id, shifts.siteId))
    .where(and(allocationsVisibleTo(actor), eq(allocations.status, "checked_out")))
    .orderBy(monthOfWork, allocations.autoApproveAt);
  return rows.flatMap(({ at, ...row }) => (at ? [{ ...row, at }] : []));
}

async function expectedPay(ctx: Context, actor: Actor): Promise<Earnings["expected"]> {
  return onlyRow(
    await ctx.db
      .select({ cents: sql<number>`coalesce(sum(${shifts.payCents}), 0)::float8`, shifts: sql<number>`count(*)::int` })
      .from(allocations)
      .innerJoin(shifts, eq(shifts.id, allocations.shiftId))
      .where(and(allocationsVisibleTo(actor), inArray(allocations.status, ["confirmed", "checked_in"]))),
  );
}

export async function readEarnings(ctx: Context, actor: Actor): Promise<Earnings> {
  const [work, payments, approvals, expected] = await Promise.all([
    workCells(ctx, actor),
    paymentCells(ctx, actor),
    nextApprovals(ctx, actor),
    expectedPay(ctx, actor),
  ]);
  return {
    ...periodsOf(work),
    byPayment: periodsOf(payments),
    organisations: groupsOf(work, (cell) => cell.orgId).map(([id, own]) => ({
      id,
      legalName: own[0].legalName,
      ...addUp(own),
    })),
    approvals,
    expected,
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
