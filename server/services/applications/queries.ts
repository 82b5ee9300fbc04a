import { and, eq, inArray, sql, type SQL } from "drizzle-orm";
import { professionals, users } from "@/drizzle/accounts";
import { applications } from "@/drizzle/applications";
import { organisations, sites } from "@/drizzle/organisations";
import { shifts } from "@/drizzle/shifts";
import { orgIdOf, type Actor } from "@/server/services/actor";
import { isBusy, slotRefusal, workedUnder } from "@/server/services/applications/standing";
import type { Context } from "@/server/services/context";
import { credentialsOf } from "@/server/services/credentials/held";
import { cutPage, keyset } from "@/server/services/paging";
import { reputationOf } from "@/server/services/ratings/reputation";
import { found } from "@/server/services/refused";
import { readShift } from "@/server/services/shifts/queries";
import { shiftSummaryColumns, toShiftSummary } from "@/server/services/shifts/summary";
import type { ApplicantView, ApplicationsQuery, ApplicationView } from "@/shared/contracts/applications";
import type { Page } from "@/shared/contracts/fields";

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
export function applicationsVisibleTo(actor: Actor): SQL {
  return actor.role === "professional"
    ? eq(applications.professionalId, actor.userId)
    : eq(shifts.orgId, orgIdOf(actor));
}

export async function selectApplications(
  ctx: Context,
  actor: Actor,
  where: SQL | undefined,
  { order = [], limit = 1 }: { order?: SQL[]; limit?: number } = {},
): Promise<FullView[]> {
  const manages = actor.role === "org_manager";
  const rows = await ctx.db
    .select({
      ...shiftSummaryColumns,
      record: applications,
      name: users.name,
      verification: professionals.verification,
      ...reputationOf(professionals),
      completedShifts: manages ? completedShifts : sql<number>`0`,
      allocation: latestAllocation,
      busy: isBusy(applications.professionalId),
    })
    .from(applications)
    .innerJoin(shifts, eq(shifts.id, applications.shiftId))
    .innerJoin(sites, eq(sites.id, shifts.siteId))
    .innerJoin(organisations, eq(organisations.id, shifts.orgId))
    .innerJoin(professionals, eq(professionals.userId, applications.professionalId))
    .innerJoin(users, eq(users.id, applications.professionalId))
    .where(and(applicationsVisibleTo(actor), where))
    .orderBy(...order)
    .limit(limit);
  const credentials = await credentialsOf(ctx, [...new Set(rows.map((row) => row.record.professionalId))]);
  return rows.map(({ record, ...row }) => {
    const shift = toShiftSummary(row);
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
  return found((await selectApplications(ctx, actor, eq(applications.id, applicationId)))[0]);
}

async function pageOfApplications(
  ctx: Context,
  actor: Actor,
  query: ApplicationsQuery,
  direction: "asc" | "desc",
  where?: SQL,
): Promise<Page<FullView>> {
  const page = keyset(query, direction, applications.createdAt, applications.id);
  const ofStatus = query.status && inArray(applications.status, query.status);
  const rows = await selectApplications(ctx, actor, and(where, ofStatus, page.after), page);
  return cutPage(rows, query.limit, (row) => row.createdAt);
}

export function listApplications(ctx: Context, actor: Actor, query: ApplicationsQuery): Promise<Page<ApplicationView>> {
  return pageOfApplications(ctx, actor, query, "desc");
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
