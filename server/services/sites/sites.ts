import { and, eq, getTableColumns, gt, inArray, ne, or, sql } from "drizzle-orm";
import { allocations } from "@/drizzle/allocations";
import { sites } from "@/drizzle/organisations";
import { shifts } from "@/drizzle/shifts";
import { onlyRow } from "@/server/db/database";
import { type Actor, orgIdOf } from "@/server/services/actor";
import { type Context, transact, type Transaction } from "@/server/services/context";
import { recordHistory } from "@/server/services/history/record";
import { locate, proposePoint } from "@/server/services/places/places";
import { siteContact } from "@/server/services/organisations/site-contact";
import { cutPage, keyset } from "@/server/services/paging";
import { badValue, found } from "@/server/services/refused";
import { refreshScreens } from "@/server/services/signals";
import type { Page, PageQuery } from "@/shared/contracts/fields";
import type * as contracts from "@/shared/contracts/organisations";
import type { Read } from "@/shared/contracts/route";
import { samePoint } from "@/shared/rules/coordinates";
import type { FormerFence } from "@/shared/rules/sites";
import type { Point, Uf } from "@/shared/rules/vocabulary";

type SiteRow = typeof sites.$inferSelect;
type Placement = Pick<SiteRow, "lat" | "lng" | "town" | "uf" | "timeZone">;

const siteColumns = {
  ...getTableColumns(sites),
  ...siteContact,
  point: { lat: sites.lat, lng: sites.lng },
  hasOwnPhone: sql<boolean>`${sites.contactPhone} is not null`,
};

/** `chosenUf` must be possible at the point. `formerUf`, an earlier correction, stands for as long as it is. */
async function placementAt(ctx: Context, point: Point, chosenUf?: Uf, formerUf?: Uf): Promise<Placement> {
  const { uf, town, timeZone, nearbyUfs } = await locate(ctx, point);
  if (chosenUf && !nearbyUfs.includes(chosenUf)) throw badValue({ code: "state_elsewhere", details: { uf } }, "uf");
  return { ...point, town, timeZone, uf: chosenUf ?? nearbyUfs.find((near) => near === formerUf) ?? uf };
}

export async function readSite(ctx: Context, actor: Actor, id: string): Promise<contracts.Site> {
  const [site] = await ctx.db
    .select(siteColumns)
    .from(sites)
    .where(and(eq(sites.id, id), eq(sites.orgId, orgIdOf(actor))));
  return found(site);
}

export async function listSites(ctx: Context, actor: Actor, page: PageQuery): Promise<Page<contracts.Site>> {
  const { after, order, limit } = keyset(page, "asc", sites.createdAt, sites.id);
  const rows = await ctx.db
    .select(siteColumns)
    .from(sites)
    .where(and(eq(sites.orgId, orgIdOf(actor)), after))
    .orderBy(...order)
    .limit(limit);
  return cutPage(rows, page.limit, (row) => row.createdAt);
}

export async function createSite(
  ctx: Context,
  actor: Actor,
  { point, uf, ...details }: Read<typeof contracts.createSite, "body">,
): Promise<contracts.Site> {
  const orgId = orgIdOf(actor);
  const placement = await placementAt(ctx, point ?? (await proposePoint(ctx, details.address)).point, uf);
  return transact(ctx, async (tx) => {
    const values = { ...details, ...placement, orgId, pointConfirmed: point !== undefined, createdAt: tx.now };
    const { id } = onlyRow(await tx.db.insert(sites).values(values).returning());
    refreshScreens(tx, { orgId }, ["organisations", "me"]);
    return readSite(tx, actor, id);
  });
}

const unfinishedAt = (siteId: string): ReturnType<typeof and> =>
  and(eq(shifts.siteId, siteId), inArray(shifts.status, ["draft", "open", "filled", "in_progress"]));

/** Whether someone may still check in or out here. The shifts stay locked, so nobody is confirmed meanwhile. */
async function expectsPeople(tx: Transaction, siteId: string): Promise<boolean> {
  await tx.db.select({ id: shifts.id }).from(shifts).where(unfinishedAt(siteId)).orderBy(shifts.id).for("update");
  const mayStillArrive = and(eq(allocations.status, "no_show"), gt(allocations.endsAt, tx.now));
  const expected = await tx.db
    .select({ id: allocations.id })
    .from(allocations)
    .innerJoin(shifts, eq(shifts.id, allocations.shiftId))
    .where(and(unfinishedAt(siteId), or(inArray(allocations.status, ["confirmed", "checked_in"]), mayStillArrive)))
    .limit(1);
  return expected.length > 0;
}

async function moveShifts(tx: Transaction, site: SiteRow, { lat, lng, timeZone }: Placement): Promise<void> {
  // Another zone would change the hours that every published shift, past ones too, is shown with.
  const published = and(eq(shifts.siteId, site.id), ne(shifts.status, "draft"));
  if (timeZone !== site.timeZone && (await tx.db.$count(shifts, published)) > 0) {
    throw badValue({ code: "site_zone_fixed" }, "point", 409);
  }
  const siteDate = sql`(${shifts.startsAt} at time zone ${timeZone})::date`;
  await tx.db.update(shifts).set({ lat, lng, siteDate }).where(unfinishedAt(site.id));
}

/** A queued check-in may be 7 days old when it arrives. */
const fencesKeptMs = 8 * 86_400_000;

function fencesUntil({ lat, lng, geofenceM, formerFences }: SiteRow, now: Date): FormerFence[] {
  const recent = formerFences.filter(({ until }) => now.getTime() - Date.parse(until) <= fencesKeptMs);
  return [...recent, { point: { lat, lng }, geofenceM, until: now.toISOString() }];
}

export function updateSite(
  ctx: Context,
  actor: Actor,
  id: string,
  { point, uf, ...details }: Read<typeof contracts.updateSite, "body">,
): Promise<contracts.Site> {
  const orgId = orgIdOf(actor);
  return transact(ctx, async (tx) => {
    const [row] = await tx.db
      .select()
      .from(sites)
      .where(and(eq(sites.id, id), eq(sites.orgId, orgId)))
      .for("no key update");
    const site = found(row);
    const former = { lat: site.lat, lng: site.lng };
    const placement = await placementAt(tx, point ?? former, uf, site.pointConfirmed ? site.uf : undefined);
    const geofenceM = details.geofenceM ?? site.geofenceM;
    const moves = !samePoint(placement, former);

    if ((moves || geofenceM < site.geofenceM) && (await expectsPeople(tx, id))) {
      throw moves
        ? badValue({ code: "site_point_in_use" }, "point", 409)
        : badValue({ code: "site_fence_in_use" }, "geofenceM", 409);
    }
    if (moves) await moveShifts(tx, site, placement);
    if (moves || geofenceM !== site.geofenceM) {
      const facts = {
        siteId: id,
        from: { ...former, geofenceM: site.geofenceM },
        to: { ...(point ?? former), geofenceM },
      };
      await recordHistory(tx, "organisation", orgId, { actorId: actor.userId, action: "fence_changed", facts });
    }

    const pointConfirmed = site.pointConfirmed || point !== undefined;
    await tx.db
      .update(sites)
      .set({
        ...details,
        ...placement,
        pointConfirmed,
        kindUnanswered: site.kindUnanswered && !details.kind,
        formerFences: moves || geofenceM !== site.geofenceM ? fencesUntil(site, tx.now) : site.formerFences,
        version: site.version + 1,
      })
      .where(eq(sites.id, id));
    refreshScreens(tx, { orgId }, ["organisations", "shifts"]);
    return readSite(tx, actor, id);
  });
}
