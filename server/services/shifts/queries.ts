import { and, eq, gt, isNotNull, isNull, sql, type SQL } from "drizzle-orm";
import { users } from "@/drizzle/accounts";
import { allocations } from "@/drizzle/allocations";
import { applications } from "@/drizzle/applications";
import { organisations, sites } from "@/drizzle/organisations";
import { plannedPeople } from "@/drizzle/rota";
import { isListed, shifts } from "@/drizzle/shifts";
import { amongGivenIds, inGivenOrder } from "@/server/db/by-ids";
import { statement, type Given } from "@/server/db/statement";
import { givenViewer, orgIdOf, type Actor, type Viewer } from "@/server/services/actor";
import type { Context } from "@/server/services/context";
import { found } from "@/server/services/refused";
import { shiftSummaryColumns, toShiftSummary } from "@/server/services/shifts/summary";
import { nameSeenBy } from "@/server/services/visibility/person";
import { shiftTextsSeenBy } from "@/server/services/visibility/site";
import type { ShiftView } from "@/shared/contracts/shifts";
import type { Role } from "@/shared/rules/vocabulary";

const hasStarted = sql<boolean>`exists (select from allocations holder where holder.shift_id = ${shifts.id}
  and holder.cancelled_at is null and holder.status not in ('confirmed', 'no_show'))`;

export const waitingOnShift = and(eq(applications.shiftId, shifts.id), eq(applications.status, "applied"));

export const waitingCount = sql<number>`(select count(*)::int from ${applications} where ${waitingOnShift})`;

export const stillHiring = (now: Date): SQL | undefined => and(isListed, gt(shifts.endsAt, now));

/** The allocations that hold the shift's slots. */
export const holdersOf = statement((db, given: Given<{ shiftId: string }>) =>
  db
    .select({ id: allocations.id, status: allocations.status, professionalId: allocations.professionalId })
    .from(allocations)
    .where(and(eq(allocations.shiftId, given("shiftId")), isNull(allocations.cancelledAt))),
);

/** Managers see their organisation's shifts, and professionals any that was ever published. */
function shiftsVisibleTo(viewer: Viewer): SQL {
  return viewer.role === "org_manager" ? eq(shifts.orgId, orgIdOf(viewer)) : isNotNull(shifts.publishedAt);
}

function namesAmong(ids: SQL, viewer: Viewer): SQL<string[]> {
  if (viewer.role !== "org_manager") return sql`'{}'::text[]`;
  return sql`array_remove(array(select ${nameSeenBy(viewer)} from ${users} where users.id = any(array(${ids})) order by 1), null)`;
}

const confirmedIds = sql`select professional_id from ${allocations} where shift_id = shifts.id and cancelled_at is null`;
const plannedIds = sql`select professional_id from ${plannedPeople} where shift_id = shifts.id`;

const shiftRows = statement((db, given: Given<{ ids: string[]; userId: string; orgId: string | null }>, role: Role) =>
  db
    .select({
      ...shiftSummaryColumns,
      details: {
        ...shiftTextsSeenBy(givenViewer(role, given)),
        version: shifts.version,
        publishedAt: shifts.publishedAt,
      },
      staffing: {
        started: hasStarted,
        applicantsWaiting: waitingCount,
        confirmedNames: namesAmong(confirmedIds, givenViewer(role, given)),
        plannedNames: namesAmong(plannedIds, givenViewer(role, given)),
      },
    })
    .from(shifts)
    .innerJoin(sites, eq(sites.id, shifts.siteId))
    .innerJoin(organisations, eq(organisations.id, shifts.orgId))
    .where(and(shiftsVisibleTo(givenViewer(role, given)), amongGivenIds(shifts.id, given)))
    .orderBy(inGivenOrder(shifts.id, given)),
);

/** Those of these shifts that the actor may see, in the same order. */
export async function readShifts(ctx: Context, actor: Actor, ids: string[]): Promise<ShiftView[]> {
  const manages = actor.role === "org_manager";
  const rows = await shiftRows(
    ctx.db,
    { ids, userId: actor.userId, orgId: manages ? orgIdOf(actor) : null },
    actor.role,
  );
  return rows.map((row) => Object.assign(toShiftSummary(row, actor), row.details, manages ? row.staffing : {}));
}

export async function readShift(ctx: Context, actor: Actor, shiftId: string): Promise<ShiftView> {
  return found((await readShifts(ctx, actor, [shiftId]))[0]);
}
