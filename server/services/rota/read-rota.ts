import { and, between, eq, inArray, sql, type SQL } from "drizzle-orm";
import { users } from "@/drizzle/accounts";
import { allocations } from "@/drizzle/allocations";
import { shiftInvitations } from "@/drizzle/notifications";
import { sites } from "@/drizzle/organisations";
import { plannedPeople } from "@/drizzle/rota";
import { shifts, type ShiftRow } from "@/drizzle/shifts";
import { orgIdOf, type Actor } from "@/server/services/actor";
import type { Context } from "@/server/services/context";
import { isCovered } from "@/server/services/credentials/covered";
import { weighOffers } from "@/server/services/invitations/offer";
import type { SiteRow } from "@/server/services/posting/site";
import { found } from "@/server/services/refused";
import { waitingCount } from "@/server/services/shifts/queries";
import { nameSeenBy } from "@/server/services/visibility/person";
import type { RotaQuery, RotaShiftView } from "@/shared/contracts/rota";
import { periodOf, rotaWarnings, type RotaWarning } from "@/shared/rules/rota";
import { daysAfter, siteTime } from "@/shared/rules/schedule";
import { isHiring } from "@/shared/rules/vacancy";
import { shiftStatuses } from "@/shared/rules/vocabulary";

const shownStatuses = shiftStatuses.filter((status) => status !== "cancelled");

/** The statuses are listed so that the index on organisation, status and start serves a range of starts. */
export function onRota(orgId: string): SQL | undefined {
  return and(eq(shifts.orgId, orgId), inArray(shifts.status, shownStatuses));
}

const holders = sql`${allocations} where allocations.shift_id = shifts.id and allocations.cancelled_at is null`;
const invitations = sql`${shiftInvitations} invited where invited.shift_id = shifts.id`;

export const peopleColumns = {
  confirmedIds: sql<string[]>`array(select professional_id::text from ${holders} order by confirmed_at, id)`,
  // Whoever took the shift and was released from it holds an invitation still, but is not expected to answer it.
  invitedIds: sql<string[]>`array(select professional_id::text from ${invitations} and declined_at is null
    and not exists (select from applications answered where answered.shift_id = shifts.id
      and answered.professional_id = invited.professional_id and answered.status <> 'applied'
      and (answered.status <> 'withdrawn' or answered.created_at >= invited.sent_at)))`,
  plannedIds: sql<string[]>`array(select professional_id::text from ${plannedPeople} where shift_id = shifts.id)`,
};

const holderWarnings = sql<(RotaWarning | null)[]>`array(select case
  when allocations.status = 'no_show' then 'no_show'
  when allocations.status = 'confirmed' and allocations.absence_at is not null then 'absence'
  when not ${isCovered} then 'uncovered' end from ${holders})`;

/** Each person's name as this manager may see it. */
export async function namesOf(ctx: Context, actor: Actor, ids: string[]): Promise<Map<string, string | null>> {
  const rows = await ctx.db
    .select({ id: users.id, name: nameSeenBy(actor) })
    .from(users)
    .where(sql`${users.id} = any(${sql.param([...new Set(ids)])}::uuid[])`);
  return new Map(rows.map(({ id, name }) => [id, name]));
}

export type ShiftOnRota = RotaShiftView & ShiftRow & { site: SiteRow };

/** Soonest first. */
export async function readRota(
  ctx: Context,
  actor: Actor,
  query: RotaQuery,
): Promise<{ sites: SiteRow[]; shifts: ShiftOnRota[] }> {
  const orgId = orgIdOf(actor);
  const now = ctx.clock.now();
  const { from, to } = periodOf(query.span, query.date);
  const rows = await ctx.db
    .select({
      shift: shifts,
      ...peopleColumns,
      holderWarnings,
      waiting: waitingCount,
      wasDeclined: sql<boolean>`exists (select from ${invitations} and declined_at is not null)`,
    })
    .from(shifts)
    .where(
      and(
        onRota(orgId),
        between(shifts.startsAt, new Date(from), new Date(daysAfter(to, 2))),
        between(shifts.siteDate, from, to),
        query.siteId ? eq(shifts.siteId, query.siteId) : undefined,
        query.specialty && eq(shifts.specialty, query.specialty),
      ),
    )
    .orderBy(shifts.startsAt, shifts.siteId, shifts.specialty, shifts.id);
  const ownSites = await ctx.db.select().from(sites).where(eq(sites.orgId, orgId)).orderBy(sites.name);
  const siteById = new Map(ownSites.map((site) => [site.id, site]));
  const everyone = rows.flatMap((row) => [...row.confirmedIds, ...row.invitedIds, ...row.plannedIds]);
  const names = await namesOf(ctx, actor, everyone);
  const plans = rows.map(({ shift, plannedIds }) => ({ shift, to: plannedIds }));
  const weighed = await weighOffers(ctx, orgId, plans, { preConfirmed: true });
  const hasUnavailable = new Set(weighed.filter(({ refusal }) => refusal).map(({ shiftId }) => shiftId));

  const views = rows.map(({ shift, ...row }): ShiftOnRota => {
    const site = found(siteById.get(shift.siteId));
    const hiring = isHiring(shift, now);
    const invitedIds = hiring ? row.invitedIds : [];
    const free = shift.slots - shift.taken;
    const idsByStanding = [
      ["confirmed", row.confirmedIds],
      ["invited", invitedIds.length <= free ? invitedIds : []],
      ["planned", row.plannedIds],
    ] as const;
    const own: Partial<Record<RotaWarning, boolean>> = {
      declined: hiring && row.wasDeclined && invitedIds.length < free,
      unavailable: hasUnavailable.has(shift.id),
      site_unconfirmed: shift.status === "draft" && !site.pointConfirmed,
    };
    return Object.assign(shift, {
      site,
      hours: `${siteTime(shift.startsAt, site.timeZone)}-${siteTime(shift.endsAt, site.timeZone)}`,
      people: idsByStanding.flatMap(([standing, ids]) =>
        ids.map((id) => ({ id, standing, name: names.get(id) ?? null })),
      ),
      offeredTo: invitedIds.length,
      applicantsWaiting: hiring ? row.waiting : 0,
      warnings: rotaWarnings.filter((warning) => own[warning] ?? row.holderWarnings.includes(warning)),
    });
  });
  const used = new Set(views.map(({ site }) => site));
  return { sites: ownSites.filter((site) => used.has(site)), shifts: views };
}
