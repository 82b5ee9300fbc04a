import { and, eq, getTableColumns, isNull, sql } from "drizzle-orm";
import { sites } from "@/drizzle/organisations";
import { onlyRow } from "@/server/db/database";
import { type Actor, orgIdOf } from "@/server/services/actor";
import { type Context, transact } from "@/server/services/context";
import { siteContact } from "@/server/services/organisations/site-contact";
import { cutPage, keyset } from "@/server/services/paging";
import { locate, proposePoint } from "@/server/services/places/places";
import { badValue, found } from "@/server/services/refused";
import { refreshScreens } from "@/server/services/signals";
import type { Page } from "@/shared/contracts/fields";
import type * as contracts from "@/shared/contracts/organisations";
import type { Read, Written } from "@/shared/contracts/route";
import { samePoint } from "@/shared/rules/coordinates";
import type { Point, Uf } from "@/shared/rules/vocabulary";

export type SiteRow = typeof sites.$inferSelect;
export type SiteView = Written<typeof contracts.readSite, "output">;
type Placement = Pick<SiteRow, "lat" | "lng" | "town" | "uf" | "timeZone">;

const siteColumns = {
  ...getTableColumns(sites),
  ...siteContact,
  point: { lat: sites.lat, lng: sites.lng },
  hasOwnPhone: sql<boolean>`${sites.contactPhone} is not null`,
};

/**
 * A chosen state must be possible at the point. An earlier correction of the state stands for as long as it is possible,
 * and one of the time zone until the point leaves the zone that was corrected.
 */
export async function placementAt(
  ctx: Context,
  { lat, lng }: Point,
  chosen: { uf?: Uf; timeZone?: string },
  former?: SiteRow,
): Promise<Placement> {
  const { uf, town, timeZone, nearbyUfs } = await locate(ctx, { lat, lng });
  if (chosen.uf && !nearbyUfs.includes(chosen.uf)) throw badValue({ code: "state_elsewhere", details: { uf } }, "uf");
  const formerUf = former?.pointConfirmed || (former && samePoint(former, { lat, lng })) ? former.uf : undefined;
  const staysInZone = former && (await locate(ctx, former)).timeZone === timeZone;
  return {
    lat,
    lng,
    town,
    uf: chosen.uf ?? nearbyUfs.find((near) => near === formerUf) ?? uf,
    timeZone: chosen.timeZone ?? (staysInZone ? former.timeZone : timeZone),
  };
}

export async function readSite(ctx: Context, actor: Actor, id: string): Promise<SiteView> {
  const [site] = await ctx.db
    .select(siteColumns)
    .from(sites)
    .where(and(eq(sites.id, id), eq(sites.orgId, orgIdOf(actor))));
  return found(site);
}

export async function listSites(
  ctx: Context,
  actor: Actor,
  page: Read<typeof contracts.listSites, "query">,
): Promise<Page<SiteView>> {
  const { after, order, limit } = keyset(page, "asc", sites.createdAt, sites.id);
  const rows = await ctx.db
    .select(siteColumns)
    .from(sites)
    .where(and(eq(sites.orgId, orgIdOf(actor)), page.archived ? undefined : isNull(sites.archivedAt), after))
    .orderBy(...order)
    .limit(limit);
  return cutPage(rows, page.limit, (row) => row.createdAt);
}

export async function createSite(
  ctx: Context,
  actor: Actor,
  { point, uf, timeZone, ...details }: Read<typeof contracts.createSite, "body">,
): Promise<SiteView> {
  const orgId = orgIdOf(actor);
  const placement = await placementAt(ctx, point ?? (await proposePoint(ctx, details.address)).point, { uf, timeZone });
  return transact(ctx, async (tx) => {
    const values = { ...details, ...placement, orgId, pointConfirmed: point !== undefined, createdAt: tx.now };
    const { id } = onlyRow(await tx.db.insert(sites).values(values).returning());
    refreshScreens(tx, { orgId }, ["organisations", "me"]);
    return readSite(tx, actor, id);
  });
}
