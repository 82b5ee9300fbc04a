import { and, eq, gte, inArray, isNull, lte, not, sql, type SQL } from "drizzle-orm";
import type { z } from "zod";
import { users } from "@/drizzle/accounts";
import { allocations } from "@/drizzle/allocations";
import { cases } from "@/drizzle/cases";
import { organisations, sites } from "@/drizzle/organisations";
import { payouts } from "@/drizzle/payouts";
import { ratings } from "@/drizzle/ratings";
import { shifts } from "@/drizzle/shifts";
import { amongGivenIds, idsOf, inGivenOrder } from "@/server/db/by-ids";
import { prepared } from "@/server/db/database";
import { givenViewer, type Actor, type Viewer } from "@/server/services/actor";
import type { Context } from "@/server/services/context";
import { siteContact } from "@/server/services/organisations/site-contact";
import { cutPage, keyset } from "@/server/services/paging";
import { found } from "@/server/services/refused";
import { agreedShiftColumns, toShiftSummary } from "@/server/services/shifts/summary";
import type { allocation, listAllocations as listContract } from "@/shared/contracts/allocations";
import type { Page } from "@/shared/contracts/fields";
import type { Read } from "@/shared/contracts/route";
import type { CaseKind, Role } from "@/shared/rules/vocabulary";

export type AllocationView = z.input<typeof allocation>;

/** A professional's own, an organisation's own, and for reviewers those that have come to them as a case. */
export function allocationsVisibleTo({ role, userId, orgId }: Viewer): SQL {
  if (role === "professional") return eq(allocations.professionalId, userId);
  if (role === "org_manager") return eq(allocations.orgId, orgId ?? sql`null`);
  return sql`exists (select from ${cases} where ${cases.allocationId} = ${allocations.id})`;
}

const allocationRows = prepared((db, role: Role) => {
  const ratedSide = role === "professional" ? "organisation" : "professional";
  const paid = and(eq(payouts.allocationId, allocations.id), eq(payouts.status, "paid"));
  const open = and(eq(cases.allocationId, allocations.id), isNull(cases.closedAt));
  const rating = and(eq(ratings.allocationId, allocations.id), eq(ratings.targetType, ratedSide));
  return db
    .select({
      ...agreedShiftColumns,
      record: allocations,
      professionalName: users.name,
      contact: { name: sites.contactName, phone: siteContact.contactPhone },
      paidCents: sql<number>`(select coalesce(sum(${payouts.amountCents}), 0)::int from ${payouts} where ${paid})`,
      openCases: sql<CaseKind[]>`array(select ${cases.kind} from ${cases} where ${open})`,
      rated: sql<boolean>`(select true from ${ratings} where ${rating}) is not null`,
    })
    .from(allocations)
    .innerJoin(shifts, eq(shifts.id, allocations.shiftId))
    .innerJoin(sites, eq(sites.id, allocations.siteId))
    .innerJoin(organisations, eq(organisations.id, allocations.orgId))
    .innerJoin(users, eq(users.id, allocations.professionalId))
    .where(and(allocationsVisibleTo(givenViewer(role)), amongGivenIds(allocations.id)))
    .orderBy(inGivenOrder(allocations.id));
});

/** Those of these allocations that the actor may see, in the same order. */
export async function readAllocations(ctx: Context, actor: Actor, ids: string[]): Promise<AllocationView[]> {
  const rows = await allocationRows(ctx.db, actor.role).execute({ ...actor, ids });
  return rows.map((row) => {
    const { record, contact, paidCents, openCases, rated } = row;
    const professional = { id: record.professionalId, name: row.professionalName || null };
    return Object.assign(record, { contact, paidCents, openCases, rated, professional, shift: toShiftSummary(row) });
  });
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
