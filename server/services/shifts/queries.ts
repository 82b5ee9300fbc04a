import { and, eq, isNotNull, sql, type SQL } from "drizzle-orm";
import { applications } from "@/drizzle/applications";
import { organisations, sites } from "@/drizzle/organisations";
import { shifts } from "@/drizzle/shifts";
import { amongGivenIds, inGivenOrder } from "@/server/db/by-ids";
import { prepared } from "@/server/db/database";
import { givenViewer, orgIdOf, type Actor, type Viewer } from "@/server/services/actor";
import type { Context } from "@/server/services/context";
import { found } from "@/server/services/refused";
import { shiftSummaryColumns, toShiftSummary } from "@/server/services/shifts/summary";
import type { ShiftView } from "@/shared/contracts/shifts";
import type { Role } from "@/shared/rules/vocabulary";

const hasStarted = sql<boolean>`exists (select from allocations holder where holder.shift_id = ${shifts.id}
  and holder.cancelled_at is null and holder.status not in ('confirmed', 'no_show'))`;

export const waitingOnShift = and(eq(applications.shiftId, shifts.id), eq(applications.status, "applied"));

/** Managers see their organisation's shifts, and professionals any that was ever published. */
function shiftsVisibleTo(viewer: Viewer): SQL {
  return viewer.role === "org_manager" ? eq(shifts.orgId, orgIdOf(viewer)) : isNotNull(shifts.publishedAt);
}

const shiftRows = prepared((db, role: Role) =>
  db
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
    .where(and(shiftsVisibleTo(givenViewer(role)), amongGivenIds(shifts.id)))
    .orderBy(inGivenOrder(shifts.id)),
);

/** Those of these shifts that the actor may see, in the same order. */
export async function readShifts(ctx: Context, actor: Actor, ids: string[]): Promise<ShiftView[]> {
  const manages = actor.role === "org_manager";
  const rows = await shiftRows(ctx.db, actor.role).execute({ ids, orgId: manages ? orgIdOf(actor) : null });
  return rows.map((row) =>
    Object.assign(
      toShiftSummary(row),
      row.details,
      manages ? { applicantsWaiting: row.waiting, started: row.started } : {},
    ),
  );
}

export async function readShift(ctx: Context, actor: Actor, shiftId: string): Promise<ShiftView> {
  return found((await readShifts(ctx, actor, [shiftId]))[0]);
}
