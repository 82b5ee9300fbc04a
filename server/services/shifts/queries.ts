import { and, eq, isNotNull, sql, type SQL } from "drizzle-orm";
import { applications } from "@/drizzle/applications";
import { organisations, sites } from "@/drizzle/organisations";
import { shifts } from "@/drizzle/shifts";
import { orgIdOf, type Actor } from "@/server/services/actor";
import type { Context } from "@/server/services/context";
import { found } from "@/server/services/refused";
import { shiftSummaryColumns, toShiftSummary } from "@/server/services/shifts/summary";
import type { ShiftView } from "@/shared/contracts/shifts";

const hasStarted = sql<boolean>`exists (select from allocations holder where holder.shift_id = ${shifts.id}
  and holder.cancelled_at is null and holder.status not in ('confirmed', 'no_show'))`;

export const waitingOnShift = and(eq(applications.shiftId, shifts.id), eq(applications.status, "applied"));

/** Managers see their organisation's shifts, and professionals any that was ever published. */
export async function selectShifts(
  ctx: Context,
  actor: Actor,
  where: SQL | undefined,
  { order = [], limit = 1 }: { order?: SQL[]; limit?: number } = {},
): Promise<ShiftView[]> {
  const manages = actor.role === "org_manager";
  const rows = await ctx.db
    .select({
      ...shiftSummaryColumns,
      details: {
        description: shifts.description,
        requirements: shifts.requirements,
        version: shifts.version,
        publishedAt: shifts.publishedAt,
      },
      started: hasStarted,
      waiting: sql<number>`(select count(*)::int from ${applications} where ${waitingOnShift})`,
    })
    .from(shifts)
    .innerJoin(sites, eq(sites.id, shifts.siteId))
    .innerJoin(organisations, eq(organisations.id, shifts.orgId))
    .where(and(manages ? eq(shifts.orgId, orgIdOf(actor)) : isNotNull(shifts.publishedAt), where))
    .orderBy(...order)
    .limit(limit);
  return rows.map((row) => ({
    ...toShiftSummary(row),
    ...row.details,
    ...(manages && { applicantsWaiting: row.waiting, started: row.started }),
  }));
}

export async function readShift(ctx: Context, actor: Actor, shiftId: string): Promise<ShiftView> {
  return found((await selectShifts(ctx, actor, eq(shifts.id, shiftId)))[0]);
}
