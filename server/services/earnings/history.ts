import { and, eq, inArray, notInArray } from "drizzle-orm";
import { allocations } from "@/drizzle/allocations";
import { organisations, sites } from "@/drizzle/organisations";
import { ratings } from "@/drizzle/ratings";
import { orgIdOf, type Actor } from "@/server/services/actor";
import { allocationsMatching, allocationsVisibleTo } from "@/server/services/allocations/queries";
import type { Context } from "@/server/services/context";
import { countOf } from "@/server/services/earnings/figures";
import { listPayouts, type PayoutView } from "@/server/services/payouts/queries";
import { notFound } from "@/server/services/refused";
import type { Page } from "@/shared/contracts/fields";
import type * as contracts from "@/shared/contracts/history";
import type { Read, Written } from "@/shared/contracts/route";
import { monthRange } from "@/shared/rules/months";
import type { AllocationStatus } from "@/shared/rules/vocabulary";

const ahead: AllocationStatus[] = ["confirmed", "checked_in"];
const missed: AllocationStatus[] = ["no_show", "cancelled"];

export function countDays(
  ctx: Context,
  actor: Actor,
  { month, ...filters }: Read<typeof contracts.readCalendar, "query">,
): Promise<contracts.CalendarDay[]> {
  return ctx.db
    .select({
      date: allocations.siteDate,
      worked: countOf(notInArray(allocations.status, [...ahead, ...missed])),
      ahead: countOf(inArray(allocations.status, ahead)),
      missed: countOf(inArray(allocations.status, missed)),
    })
    .from(allocations)
    .where(and(allocationsVisibleTo(actor), allocationsMatching(ctx, { ...filters, ...monthRange(month) })))
    .groupBy(allocations.siteDate)
    .orderBy(allocations.siteDate);
}

export function listHistoryPlaces(ctx: Context, actor: Actor): Promise<{ id: string; name: string }[]> {
  if (actor.role === "org_manager") {
    const own = eq(sites.orgId, orgIdOf(actor));
    return ctx.db.select({ id: sites.id, name: sites.name }).from(sites).where(own).orderBy(sites.name);
  }
  const hirers = ctx.db.select({ id: allocations.orgId }).from(allocations).where(allocationsVisibleTo(actor));
  return ctx.db
    .select({ id: organisations.id, name: organisations.legalName })
    .from(organisations)
    .where(inArray(organisations.id, hirers))
    .orderBy(organisations.legalName);
}

async function refuseUnlessVisible(ctx: Context, actor: Actor, allocationId: string): Promise<void> {
  const visible = and(eq(allocations.id, allocationId), allocationsVisibleTo(actor));
  if ((await ctx.db.$count(allocations, visible)) === 0) throw notFound();
}

/** One page holds them all: an allocation has one for its hours, and one for each rise or extra. */
export async function readAllocationPayouts(
  ctx: Context,
  actor: Actor,
  allocationId: string,
): Promise<Page<PayoutView>> {
  await refuseUnlessVisible(ctx, actor, allocationId);
  return listPayouts(ctx, actor, { allocationId, order: "asc", limit: 100 });
}

export async function readAllocationRatings(
  ctx: Context,
  actor: Actor,
  allocationId: string,
): Promise<Written<typeof contracts.readAllocationRatings, "output">> {
  await refuseUnlessVisible(ctx, actor, allocationId);
  return { ratings: await ctx.db.select().from(ratings).where(eq(ratings.allocationId, allocationId)) };
}
