import { and, eq, inArray, sql, type SQL } from "drizzle-orm";
import { professionals, users } from "@/drizzle/accounts";
import { applications } from "@/drizzle/applications";
import { organisations, sites } from "@/drizzle/organisations";
import { shifts } from "@/drizzle/shifts";
import { amongGivenIds, idsOf, inGivenOrder } from "@/server/db/by-ids";
import { prepared } from "@/server/db/database";
import { givenViewer, orgIdOf, type Actor, type Viewer } from "@/server/services/actor";
import { isBusy, slotRefusal, workedUnder } from "@/server/services/matching/standing";
import type { Context } from "@/server/services/context";
import { credentialsOf } from "@/server/services/credentials/held";
import { cutPage, keyset } from "@/server/services/paging";
import { reputationOf } from "@/server/services/visibility/reputation";
import { found } from "@/server/services/refused";
import { readShift } from "@/server/services/shifts/queries";
import { shiftSummaryColumns, toShiftSummary } from "@/server/services/shifts/summary";
import type { ApplicantView, ApplicationsQuery, ApplicationView } from "@/shared/contracts/applications";
import type { Page } from "@/shared/contracts/fields";
import type { Role } from "@/shared/rules/vocabulary";

/** Each route's contract keeps the part that its caller is to see. */
type FullView = ApplicationView & ApplicantView;

const latestAllocation = sql<FullView["allocation"]>`(
  select json_build_object('id', own.id, 'status', own.status) from allocations own
  where own.shift_id = ${applications.shiftId} and own.application_id = ${applications.id}
  order by own.cancelled_at desc nulls first limit 1)`;

const completedShifts = sql<number>`(select count(*)::int from allocations worked
  where worked.professional_id = ${applications.professionalId}
  and worked.status in ('checked_out', 'approved', 'disputed', 'paid'))`;

/** For a query that joins applications to their shifts. */
export function applicationsVisibleTo(viewer: Viewer): SQL {
  return viewer.role === "professional"
    ? eq(applications.professionalId, viewer.userId)
    : eq(shifts.orgId, orgIdOf(viewer));
}

const applicationRows = prepared((db, role: Role) =>
  db
    .select({
      ...shiftSummaryColumns,
      record: applications,
      name: users.name,
      verification: professionals.verification,
      ...reputationOf(professionals),
      completedShifts: role === "org_manager" ? completedShifts : sql<number>`0`,
      allocation: latestAllocation,
      busy: isBusy(applications.professionalId),
    })
    .from(applications)
    .innerJoin(shifts, eq(shifts.id, applications.shiftId))
    .innerJoin(sites, eq(sites.id, shifts.siteId))
    .innerJoin(organisations, eq(organisations.id, shifts.orgId))
    .innerJoin(professionals, eq(professionals.userId, applications.professionalId))
    .innerJoin(users, eq(users.id, applications.professionalId))
    .where(and(applicationsVisibleTo(givenViewer(role)), amongGivenIds(applications.id)))
    .orderBy(inGivenOrder(applications.id)),
);

/** Those of these applications that the actor may see, in the same order. */
export async function readApplications(ctx: Context, actor: Actor, ids: string[]): Promise<FullView[]> {
  const rows = await applicationRows(ctx.db, actor.role).execute({ ...actor, ids });
  const credentials = await credentialsOf(ctx, [...new Set(rows.map((row) => row.record.professionalId))]);
  return rows.map(({ record, ...row }) => {
    const shift = toShiftSummary(row, actor);
    const held = credentials.get(record.professionalId) ?? [];
    const waiting = record.status === "applied";
    const refusal = waiting ? slotRefusal(shift, held, ctx.clock.now(), row.busy) : undefined;
    return {
      ...row,
      ...record,
      shift,
      name: row.name || null,
      available: waiting ? !refusal : record.status === "confirmed",
      refusal: refusal ?? null,
      ...workedUnder(shift, held),
    };
  });
}

export async function readApplication(ctx: Context, actor: Actor, applicationId: string): Promise<FullView> {
  return found((await readApplications(ctx, actor, [applicationId]))[0]);
}

async function pageOfApplications(
  ctx: Context,
  actor: Actor,
  query: ApplicationsQuery,
  direction: "asc" | "desc",
  where: SQL,
): Promise<Page<FullView>> {
  const page = keyset(query, direction, applications.createdAt, applications.id);
  const ofStatus = query.status && inArray(applications.status, query.status);
  const onPage = await ctx.db
    .select({ id: applications.id })
    .from(applications)
    .where(and(where, ofStatus, page.after))
    .orderBy(...page.order)
    .limit(page.limit);
  return cutPage(await readApplications(ctx, actor, idsOf(onPage)), query.limit, (row) => row.createdAt);
}

export function listApplications(ctx: Context, actor: Actor, query: ApplicationsQuery): Promise<Page<ApplicationView>> {
  return pageOfApplications(ctx, actor, query, "desc", eq(applications.professionalId, actor.userId));
}

export async function listApplicants(
  ctx: Context,
  actor: Actor,
  shiftId: string,
  query: ApplicationsQuery,
): Promise<Page<ApplicantView>> {
  await readShift(ctx, actor, shiftId);
  return pageOfApplications(ctx, actor, query, "asc", eq(applications.shiftId, shiftId));
}
