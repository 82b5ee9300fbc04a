import { and, eq, getTableColumns, gte, inArray, lte, not, sql, type SQL } from "drizzle-orm";
import type { z } from "zod";
import { users } from "@/drizzle/accounts";
import { allocations } from "@/drizzle/allocations";
import { timeRequests } from "@/drizzle/attendance";
import { awardLines, extras } from "@/drizzle/awards";
import { cases } from "@/drizzle/cases";
import { organisations, sites } from "@/drizzle/organisations";
import { payouts } from "@/drizzle/payouts";
import { ratings } from "@/drizzle/ratings";
import { shifts } from "@/drizzle/shifts";
import { amongGivenIds, idsOf, inGivenOrder } from "@/server/db/by-ids";
import { nestedRows } from "@/server/db/nested-rows";
import { statement, type Given } from "@/server/db/statement";
import { givenViewer, type Actor, type Viewer } from "@/server/services/actor";
import type { Context } from "@/server/services/context";
import { isCovered } from "@/server/services/credentials/covered";
import { siteContact } from "@/server/services/organisations/site-contact";
import { cutPage, keyset } from "@/server/services/paging";
import { found } from "@/server/services/refused";
import { agreedShiftColumns, toShiftSummary } from "@/server/services/shifts/summary";
import { phoneSeenBy } from "@/server/services/visibility/person";
import { contactSeenAt } from "@/server/services/visibility/site";
import type { allocation, listAllocations as listContract } from "@/shared/contracts/allocations";
import type { Page } from "@/shared/contracts/fields";
import type { Read } from "@/shared/contracts/route";
import type { CaseKind, PayoutStatus, Role } from "@/shared/rules/vocabulary";

export type AllocationView = z.input<typeof allocation>;

/** A professional's own, an organisation's own, and for reviewers those that have come to them as a case. */
export function allocationsVisibleTo({ role, userId, orgId }: Viewer): SQL {
  if (role === "professional") return eq(allocations.professionalId, userId);
  if (role === "org_manager") return eq(allocations.orgId, orgId ?? sql`null`);
  return sql`exists (select from ${cases} where ${cases.allocationId} = ${allocations.id})`;
}

export const itsRequests = nestedRows(
  getTableColumns(timeRequests),
  sql`${timeRequests} where ${timeRequests.allocationId} = ${allocations.id}`,
);

export const itsOpenCases = sql<CaseKind[]>`array(select ${cases.kind} from ${cases}
  where ${cases.allocationId} = ${allocations.id} and ${cases.closedAt} is null)`;

const itsExtras = nestedRows(getTableColumns(extras), sql`${extras} where ${extras.allocationId} = ${allocations.id}`);

const itsAwardLines = nestedRows(
  { ...getTableColumns(awardLines), awardedByRole: users.role },
  sql`${awardLines} left join ${users} on ${users.id} = ${awardLines.awardedBy}
    where ${awardLines.allocationId} = ${allocations.id}`,
);

const allocationRows = statement((db, given: Given<Actor & { ids: string[]; now: string }>, role: Role) => {
  const viewer = givenViewer(role, given);
  const ratedSide = role === "professional" ? "organisation" : "professional";
  const itsPayouts = sql`${payouts} where ${payouts.allocationId} = ${allocations.id}`;
  const centsThatAre = (status: PayoutStatus): SQL<number> =>
    sql`(select coalesce(sum(${payouts.amountCents}) filter (where ${payouts.status} = ${status}), 0)::int from ${itsPayouts})`;
  const rating = and(eq(ratings.allocationId, allocations.id), eq(ratings.targetType, ratedSide));
  return db
    .select({
      ...agreedShiftColumns,
      record: allocations,
      professional: {
        id: users.id,
        name: sql<string | null>`nullif(${users.name}, '')`,
        phone: phoneSeenBy(viewer, given("now")),
      },
      contact: { name: sites.contactName, phone: siteContact.contactPhone },
      paidCents: centsThatAre("paid"),
      onTheWayCents: centsThatAre("processing"),
      overdue: sql<boolean>`(select bool_or(${payouts.overdueAt} < ${given("now")}::timestamptz) from ${itsPayouts}) is true`,
      rated: sql<boolean>`(select true from ${ratings} where ${rating}) is not null`,
      covered: isCovered,
      openCases: itsOpenCases,
      timeRequests: itsRequests,
      extras: itsExtras,
      awardLines: itsAwardLines,
    })
    .from(allocations)
    .innerJoin(shifts, eq(shifts.id, allocations.shiftId))
    .innerJoin(sites, eq(sites.id, allocations.siteId))
    .innerJoin(organisations, eq(organisations.id, allocations.orgId))
    .innerJoin(users, eq(users.id, allocations.professionalId))
    .where(and(allocationsVisibleTo(viewer), amongGivenIds(allocations.id, given)))
    .orderBy(inGivenOrder(allocations.id, given));
});

/** Those of these allocations that the actor may see, in the same order. */
export async function readAllocations(ctx: Context, actor: Actor, ids: string[]): Promise<AllocationView[]> {
  const rows = await allocationRows(ctx.db, { ...actor, ids, now: ctx.clock.now().toISOString() }, actor.role);
  return rows.map((row) => {
    const { record, shift: terms, site, organisation, contact, ...parts } = row;
    const shift = toShiftSummary(row, actor);
    const absence = record.absenceAt && { at: record.absenceAt, reason: record.absenceReason };
    return Object.assign(record, parts, { shift, absence, contact: contactSeenAt(shift.site, contact) });
  });
}

/** Gives each of these records its allocation. */
export async function withAllocations<Row extends { allocationId: string }>(
  ctx: Context,
  actor: Actor,
  rows: Row[],
): Promise<(Row & { allocation: AllocationView })[]> {
  const ids = rows.map((row) => row.allocationId);
  const views = await readAllocations(ctx, actor, ids);
  return rows.map((row) => ({ ...row, allocation: found(views.find(({ id }) => id === row.allocationId)) }));
}

export async function readAllocation(ctx: Context, actor: Actor, allocationId: string): Promise<AllocationView> {
  return found((await readAllocations(ctx, actor, [allocationId]))[0]);
}

/** Dates at the site, both included. The instants, a day wider than any zone needs, let the index narrow the search. */
export function workedBetween({ from, to }: { from?: string; to?: string }): SQL | undefined {
  return and(
    from ? and(gte(allocations.siteDate, from), gte(allocations.startsAt, new Date(from))) : undefined,
    to ? and(lte(allocations.siteDate, to), sql`${allocations.startsAt} < ${to}::date + 2`) : undefined,
  );
}

export function allocationsMatching(ctx: Context, query: Partial<Read<typeof listContract, "query">>): SQL | undefined {
  const notEnded = gte(allocations.endsAt, ctx.clock.now());
  const current = sql`(${allocations.status} in ('confirmed', 'checked_in', 'no_show')
    and (${allocations.status} <> 'no_show' or ${notEnded}))`;
  const filters = [
    query.status && inArray(allocations.status, query.status),
    query.phase && (query.phase === "current" ? current : not(current)),
    query.flagged !== undefined && sql`(cardinality(${allocations.flags}) > 0) = ${query.flagged}`,
    query.overpaid !== undefined && sql`(${allocations.overpaidCents} > 0) = ${query.overpaid}`,
    query.withOpenCase !== undefined && sql`(cardinality(${itsOpenCases}) > 0) = ${query.withOpenCase}`,
    query.shiftId && eq(allocations.shiftId, query.shiftId),
    query.orgId && eq(allocations.orgId, query.orgId),
    query.siteId && eq(allocations.siteId, query.siteId),
    query.specialty && eq(allocations.specialty, query.specialty),
  ].map((filter) => filter || undefined);
  return and(...filters, workedBetween(query));
}

export async function listAllocations(
  ctx: Context,
  actor: Actor,
  query: Read<typeof listContract, "query">,
): Promise<Page<AllocationView>> {
  const page = keyset(query, query.order, allocations.startsAt, allocations.id);
  const onPage = await ctx.db
    .select({ id: allocations.id })
    .from(allocations)
    .where(and(allocationsVisibleTo(actor), page.after, allocationsMatching(ctx, query)))
    .orderBy(...page.order)
    .limit(page.limit);
  return cutPage(await readAllocations(ctx, actor, idsOf(onPage)), query.limit, (row) => row.shift.startsAt);
}
