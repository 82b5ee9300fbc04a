import { addHours } from "date-fns/addHours";
import { subMinutes } from "date-fns/subMinutes";
import { and, count, eq, exists, gt, inArray, isNotNull, isNull, lte, ne, not, or, sql, type SQL } from "drizzle-orm";
import { allocations } from "@/drizzle/allocations";
import { applications } from "@/drizzle/applications";
import { payouts } from "@/drizzle/payouts";
import { shifts } from "@/drizzle/shifts";
import { idsOf } from "@/server/db/by-ids";
import { onlyRow } from "@/server/db/database";
import { orgIdOf, type Actor } from "@/server/services/actor";
import type { Context } from "@/server/services/context";
import { isCovered } from "@/server/services/credentials/covered";
import { cutPage, keyset } from "@/server/services/paging";
import { readShifts, stillHiring, waitingOnShift } from "@/server/services/shifts/queries";
import type { Page } from "@/shared/contracts/fields";
import {
  lateAfterMinutes,
  unfilledSoonHours,
  type Dashboard,
  type OwnShiftsQuery,
  type ShiftView,
} from "@/shared/contracts/shifts";

const countWhere = (condition: SQL | undefined): SQL<number> => sql`(count(*) filter (where ${condition}))::int`;
const isActive = inArray(allocations.status, ["confirmed", "checked_in"]);
const unfilledSoon = (now: Date): SQL | undefined =>
  and(stillHiring(now), lte(shifts.startsAt, addHours(now, unfilledSoonHours)));

export async function listOwnShifts(ctx: Context, actor: Actor, query: OwnShiftsQuery): Promise<Page<ShiftView>> {
  const now = ctx.clock.now();
  const uncovered = and(eq(allocations.orgId, orgIdOf(actor)), isActive, not(isCovered));
  const needs = {
    applicants: and(stillHiring(now), exists(ctx.db.select().from(applications).where(waitingOnShift))),
    unfilled: unfilledSoon(now),
    uncovered: inArray(shifts.id, ctx.db.select({ id: allocations.shiftId }).from(allocations).where(uncovered)),
  };
  const isOver = !query.need && (query.status === "completed" || query.status === "cancelled");
  const page = keyset(query, isOver ? "desc" : "asc", shifts.startsAt, shifts.id);
  const wanted = query.need ? needs[query.need] : eq(shifts.status, query.status);
  const onPage = await ctx.db
    .select({ id: shifts.id })
    .from(shifts)
    .where(and(eq(shifts.orgId, orgIdOf(actor)), wanted, page.after))
    .orderBy(...page.order)
    .limit(page.limit);
  return cutPage(await readShifts(ctx, actor, idsOf(onPage)), query.limit, (row) => row.startsAt);
}

export async function readDashboard(ctx: Context, actor: Actor): Promise<Dashboard> {
  const orgId = orgIdOf(actor);
  const now = ctx.clock.now();
  const shiftCounts = ctx.db
    .select({
      draft: countWhere(eq(shifts.status, "draft")),
      open: countWhere(eq(shifts.status, "open")),
      filled: countWhere(eq(shifts.status, "filled")),
      in_progress: countWhere(eq(shifts.status, "in_progress")),
    })
    .from(shifts)
    .where(and(eq(shifts.orgId, orgId), inArray(shifts.status, ["draft", "open", "filled", "in_progress"])));
  const applicants = ctx.db
    .select({ applicantsWaiting: count() })
    .from(shifts)
    .innerJoin(applications, waitingOnShift)
    .where(and(eq(shifts.orgId, orgId), stillHiring(now)));
  const awaited = inArray(allocations.status, ["confirmed", "no_show"]);
  const overdue = and(lte(allocations.startsAt, subMinutes(now, lateAfterMinutes)), gt(allocations.endsAt, now));
  const allocationCounts = ctx.db
    .select({
      activeAllocations: countWhere(isActive),
      uncovered: countWhere(not(isCovered)),
      checkedIn: countWhere(eq(allocations.status, "checked_in")),
      late: countWhere(and(awaited, overdue)),
      hoursToApprove: countWhere(eq(allocations.status, "checked_out")),
    })
    .from(allocations)
    .where(
      and(
        eq(allocations.orgId, orgId),
        inArray(allocations.status, ["confirmed", "checked_in", "checked_out", "no_show"]),
      ),
    );
  const isDue = or(isNull(payouts.payDayAt), lte(payouts.payDayAt, now));
  const [byStatus, soon, waiting, attendance, payoutsToPay] = await Promise.all([
    shiftCounts.then(onlyRow),
    ctx.db.$count(shifts, and(eq(shifts.orgId, orgId), unfilledSoon(now))),
    applicants.then(onlyRow),
    allocationCounts.then(onlyRow),
    ctx.db.$count(
      payouts,
      and(eq(payouts.orgId, orgId), ne(payouts.status, "paid"), isNotNull(payouts.waitingSince), isDue),
    ),
  ]);
  return { ...waiting, ...attendance, payoutsToPay, unfilledSoon: soon, shifts: byStatus };
}
