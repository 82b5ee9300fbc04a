import { and, asc, eq, gt, inArray, ne, or, sql, type SQL } from "drizzle-orm";
import { allocations } from "@/drizzle/allocations";
import { applications } from "@/drizzle/applications";
import { sites } from "@/drizzle/organisations";
import { shifts, type ShiftRow } from "@/drizzle/shifts";
import { type Actor, orgIdOf } from "@/server/services/actor";
import { type Context, transact, type Transaction } from "@/server/services/context";
import { recordHistory } from "@/server/services/history/record";
import type { Message } from "@/server/services/notifications/send-notice";
import { badValue, conflict, found } from "@/server/services/refused";
import { refreshShiftScreens, sendShiftNotice } from "@/server/services/shifts/changes";
import { refreshScreens } from "@/server/services/signals";
import { placementAt, readSite, type SiteRow, type SiteView } from "@/server/services/sites/sites";
import { relabelPastNotices } from "@/server/services/visibility/past-notices";
import type * as contracts from "@/shared/contracts/organisations";
import type { Read } from "@/shared/contracts/route";
import { samePoint } from "@/shared/rules/coordinates";
import { sameWords } from "@/shared/rules/plain-words";
import type { FormerFence } from "@/shared/rules/sites";
import { clockOf } from "@/shared/rules/time-zones";

type Change = Read<typeof contracts.updateSite, "body">;

/** A queued check-in may be 7 days old when it arrives. */
const fencesKeptMs = 8 * 86_400_000;

const unfinishedAt = (siteId: string): SQL | undefined =>
  and(eq(shifts.siteId, siteId), inArray(shifts.status, ["draft", "open", "filled", "in_progress"]));

const isPublished = ne(shifts.status, "draft");

const fenceOf = ({ lat, lng, geofenceM }: SiteRow): Pick<SiteRow, "lat" | "lng" | "geofenceM"> => ({
  lat,
  lng,
  geofenceM,
});

const sameFence = (a: SiteRow, b: SiteRow): boolean => samePoint(a, b) && a.geofenceM === b.geofenceM;

function fencesUntil({ lat, lng, geofenceM, formerFences }: SiteRow, now: Date): FormerFence[] {
  const recent = formerFences.filter(({ until }) => now.getTime() - Date.parse(until) <= fencesKeptMs);
  return [...recent, { point: { lat, lng }, geofenceM, until: now.toISOString() }];
}

async function changed(tx: Transaction, site: SiteRow, change: Change): Promise<SiteRow> {
  const { point, uf, timeZone, archived = Boolean(site.archivedAt), ...details } = change;
  const placement = await placementAt(tx, point ?? site, { uf, timeZone }, site);
  const next = { ...site, ...details, ...placement };
  return {
    ...next,
    pointConfirmed: point !== undefined || (site.pointConfirmed && sameWords(site.address, next.address)),
    kindUnanswered: site.kindUnanswered && !details.kind,
    formerFences: sameFence(site, next) ? site.formerFences : fencesUntil(site, tx.now),
    archivedAt: archived ? (site.archivedAt ?? tx.now) : null,
    version: site.version + 1,
  };
}

async function hasAllocation(tx: Transaction, siteId: string, condition: SQL | undefined): Promise<boolean> {
  const rows = await tx.db
    .select({ id: allocations.id })
    .from(allocations)
    .innerJoin(shifts, eq(shifts.id, allocations.shiftId))
    .where(and(unfinishedAt(siteId), condition))
    .limit(1);
  return rows.length > 0;
}

/** A fence never moves from around someone who is at work, nor shrinks under someone who is expected. */
async function checkFence(tx: Transaction, before: SiteRow, after: SiteRow): Promise<void> {
  const notOver = gt(allocations.endsAt, tx.now);
  const atWork = and(eq(allocations.status, "checked_in"), notOver);
  if (!samePoint(before, after) && (await hasAllocation(tx, before.id, atWork))) {
    throw badValue({ code: "site_point_in_use" }, "point", 409);
  }
  const mayStillArrive = and(eq(allocations.status, "no_show"), notOver);
  const expected = or(inArray(allocations.status, ["confirmed", "checked_in"]), mayStillArrive);
  if (after.geofenceM < before.geofenceM && (await hasAllocation(tx, before.id, expected))) {
    throw badValue({ code: "site_fence_in_use" }, "geofenceM", 409);
  }
}

async function moveShifts(tx: Transaction, before: SiteRow, { id, timeZone }: SiteRow): Promise<void> {
  // Past shifts were worked at the old place, and another clock would show them with the wrong hours.
  const changesClock = clockOf(timeZone) !== clockOf(before.timeZone);
  if (changesClock && (await tx.db.$count(shifts, and(eq(shifts.siteId, id), isPublished))) > 0) {
    throw badValue({ code: "site_zone_fixed" }, "point", 409);
  }
  const siteDate = sql`(${shifts.startsAt} at time zone ${timeZone})::date`;
  await tx.db.update(shifts).set({ siteDate }).where(unfinishedAt(id));
}

/** Drafts keep the hours that were typed for them. Published hours are what people agreed to, so they cannot move. */
async function correctClock(tx: Transaction, before: SiteRow, after: SiteRow): Promise<void> {
  const count = await tx.db.$count(shifts, and(unfinishedAt(after.id), isPublished));
  if (count > 0) throw badValue({ code: "site_zone_in_use", details: { shifts: count } }, "timeZone", 409);
  const [startsAt, endsAt] = [shifts.startsAt, shifts.endsAt].map(
    (column) => sql`${column} at time zone ${before.timeZone} at time zone ${after.timeZone}`,
  );
  await tx.db
    .update(shifts)
    .set({ startsAt, endsAt, version: sql`${shifts.version} + 1` })
    .where(unfinishedAt(after.id));
}

async function checkArchivable(tx: Transaction, siteId: string): Promise<void> {
  const count = await tx.db.$count(shifts, and(unfinishedAt(siteId), isPublished, gt(shifts.endsAt, tx.now)));
  if (count > 0) throw conflict("site_has_shifts", { shifts: count });
}

function noticesOf(before: SiteRow, after: SiteRow): Message["notice"][] {
  const notices: Message["notice"][] = [];
  if (!sameWords(before.address, after.address)) notices.push("site_address_changed");
  else if (!samePoint(before, after)) notices.push("site_point_changed");
  if (before.contactName !== after.contactName || before.contactPhone !== after.contactPhone) {
    notices.push("site_contact_changed");
  }
  return notices;
}

/** Each person is told once, by their next shift here, however many they hold. */
async function sendSiteNotices(tx: Transaction, siteId: string, notices: Message["notice"][]): Promise<void> {
  const people = await tx.db
    .selectDistinctOn([applications.professionalId], { userId: applications.professionalId, shift: shifts })
    .from(applications)
    .innerJoin(shifts, eq(shifts.id, applications.shiftId))
    .where(and(unfinishedAt(siteId), gt(shifts.endsAt, tx.now), inArray(applications.status, ["applied", "confirmed"])))
    .orderBy(applications.professionalId, asc(shifts.startsAt));
  const byShift = new Map<string, { shift: ShiftRow; userIds: string[] }>();
  for (const { shift, userId } of people) {
    byShift.set(shift.id, { shift, userIds: [...(byShift.get(shift.id)?.userIds ?? []), userId] });
  }
  for (const { shift, userIds } of byShift.values()) {
    for (const notice of notices) await sendShiftNotice(tx, shift, { userIds }, notice);
    await refreshShiftScreens(tx, shift, userIds);
  }
}

export function updateSite(ctx: Context, actor: Actor, id: string, change: Change): Promise<SiteView> {
  const orgId = orgIdOf(actor);
  return transact(ctx, async (tx) => {
    const own = and(eq(sites.id, id), eq(sites.orgId, orgId));
    const before = found((await tx.db.select().from(sites).where(own).for("no key update"))[0]);
    if (change.version !== undefined && change.version !== before.version) throw conflict("site_stale");
    const after = await changed(tx, before, change);
    // Nobody is confirmed or checked in behind the checks and notices below.
    await tx.db.select({ id: shifts.id }).from(shifts).where(unfinishedAt(id)).orderBy(shifts.id).for("no key update");

    await checkFence(tx, before, after);
    if (after.archivedAt && !before.archivedAt) await checkArchivable(tx, id);
    await tx.db
      .update(sites)
      .set({ ...after, id: undefined })
      .where(own);
    if (!samePoint(before, after)) await moveShifts(tx, before, after);
    else if (clockOf(before.timeZone) !== clockOf(after.timeZone)) await correctClock(tx, before, after);

    if (!sameFence(before, after)) {
      const facts = { siteId: id, from: fenceOf(before), to: fenceOf(after) };
      await recordHistory(tx, "organisation", orgId, { actorId: actor.userId, action: "fence_changed", facts });
    }
    if (after.kind === "home" && before.kind !== "home") await relabelPastNotices(tx, after);
    await sendSiteNotices(tx, id, noticesOf(before, after));
    refreshScreens(tx, { orgId }, ["organisations", "shifts"]);
    return readSite(tx, actor, id);
  });
}
