import { and, eq, gt, inArray, ne, or, sql, type SQL } from "drizzle-orm";
import { professionals, users } from "@/drizzle/accounts";
import { applications, type ApplicationRow } from "@/drizzle/applications";
import { organisations, sites } from "@/drizzle/organisations";
import { shifts } from "@/drizzle/shifts";
import { amongGivenIds, idsOf, inGivenOrder } from "@/server/db/by-ids";
import { statement, type Given } from "@/server/db/statement";
import { givenViewer, orgIdOf, type Actor, type Viewer } from "@/server/services/actor";
import { candidacyColumns, candidacyRefusal, type CandidacyRow } from "@/server/services/applications/candidacy";
import type { Context } from "@/server/services/context";
import { credentialsOf, type HeldCredential } from "@/server/services/credentials/held";
import { fitOf } from "@/server/services/matching/own-hours";
import { workedUnder } from "@/server/services/matching/standing";
import { cutPage, keyset } from "@/server/services/paging";
import { found } from "@/server/services/refused";
import { readShift } from "@/server/services/shifts/queries";
import { toShiftSummary } from "@/server/services/shifts/summary";
import { notBlockedBy } from "@/server/services/teams/standing";
import { nameSeenBy } from "@/server/services/visibility/person";
import { reputationOf } from "@/server/services/visibility/reputation";
import type {
  ApplicantView,
  ApplicationsQuery,
  ApplicationView,
  OwnApplicationsQuery,
} from "@/shared/contracts/applications";
import type { Page } from "@/shared/contracts/fields";
import type { Role } from "@/shared/rules/vocabulary";

/** Each route's contract keeps the part that its caller is to see. */
type FullView = ApplicationView & ApplicantView;

/** A no-show counts also once the manager has released the slot, so it is read from the timeline. */
const trackRecord = sql<Pick<ApplicantView, "completedShifts" | "workedHere" | "noShows">>`(
  select json_build_object('completedShifts', count(*) filter (where worked),
    'workedHere', count(*) filter (where worked and past.org_id = ${applications.orgId}),
    'noShows', count(*) filter (where past.status = 'no_show' or past.status = 'cancelled'
      and exists (select from history line where line.record_id = past.id and line.action = 'marked_no_show')))
  from allocations past, lateral (select past.status in ('checked_out', 'approved', 'disputed', 'paid') as worked) outcome
  where past.professional_id = ${applications.professionalId})`;

const noTrackRecord: typeof trackRecord = sql`'{"completedShifts": 0, "workedHere": 0, "noShows": 0}'::json`;

export function applicationsVisibleTo(viewer: Viewer): SQL {
  return viewer.role === "professional"
    ? eq(applications.professionalId, viewer.userId)
    : eq(applications.orgId, orgIdOf(viewer));
}

const applicationRows = statement((db, given: Given<Actor & { ids: string[] }>, role: Role) =>
  db
    .select({
      ...candidacyColumns(applications.professionalId),
      application: applications,
      person: {
        name: nameSeenBy(givenViewer(role, given)),
        verification: professionals.verification,
        experience: professionals.experience,
        ...reputationOf(professionals),
      },
      trackRecord: role === "org_manager" ? trackRecord : noTrackRecord,
    })
    .from(applications)
    .innerJoin(shifts, eq(shifts.id, applications.shiftId))
    .innerJoin(sites, eq(sites.id, shifts.siteId))
    .innerJoin(organisations, eq(organisations.id, shifts.orgId))
    .innerJoin(professionals, eq(professionals.userId, applications.professionalId))
    .innerJoin(users, eq(users.id, applications.professionalId))
    .where(and(applicationsVisibleTo(givenViewer(role, given)), amongGivenIds(applications.id, given)))
    .orderBy(inGivenOrder(applications.id, given)),
);

export function toApplication(
  row: CandidacyRow & { application: ApplicationRow },
  held: HeldCredential[],
  actor: Actor,
  now: Date,
): ApplicationView & Pick<ApplicantView, "credential"> {
  const { application, allocation } = row;
  const shift = toShiftSummary(row, actor);
  if (allocation && application.status === "confirmed") shift.payDate = allocation.payDate;
  const waiting = application.status === "applied";
  const refusal = waiting ? candidacyRefusal(row, held, actor.role, now) : undefined;
  const available = waiting ? !refusal : application.status === "confirmed";
  const longRun = available && now < shift.endsAt && fitOf(shift, row.hours).longRunMinutes !== null;
  const standing = { allocation, available, longRun, refusal: refusal ?? null };
  return { ...application, ...standing, shift, ...workedUnder(shift, held) };
}

/** Those of these applications that the actor may see, in the same order. */
export async function readApplications(ctx: Context, actor: Actor, ids: string[]): Promise<FullView[]> {
  const rows = await applicationRows(ctx.db, { ...actor, ids }, actor.role);
  const credentials = await credentialsOf(ctx, [...new Set(rows.map((row) => row.application.professionalId))]);
  return rows.map((row) => ({
    ...toApplication(row, credentials.get(row.application.professionalId) ?? [], actor, ctx.clock.now()),
    ...row.person,
    ...row.trackRecord,
  }));
}

export async function readApplication(ctx: Context, actor: Actor, applicationId: string): Promise<FullView> {
  return found((await readApplications(ctx, actor, [applicationId]))[0]);
}

async function pageOfApplications(
  ctx: Context,
  actor: Actor,
  query: ApplicationsQuery,
  direction: "asc" | "desc",
  where: SQL | undefined,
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

export function listApplications(
  ctx: Context,
  actor: Actor,
  query: OwnApplicationsQuery,
): Promise<Page<ApplicationView>> {
  const ahead = and(eq(shifts.id, applications.shiftId), gt(shifts.endsAt, ctx.clock.now()));
  const notClosed = and(ahead, ne(shifts.status, "cancelled"), ne(shifts.status, "completed"));
  const where = and(
    eq(applications.professionalId, actor.userId),
    or(eq(applications.status, "confirmed"), notBlockedBy(applications.orgId, actor.userId)),
    query.current ? sql`(select true from ${shifts} where ${notClosed})` : undefined,
  );
  return pageOfApplications(ctx, actor, query, "desc", where);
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
