import { and, eq } from "drizzle-orm";
import { sites } from "@/drizzle/organisations";
import type { ShiftRow } from "@/drizzle/shifts";
import { orgIdOf, type Actor } from "@/server/services/actor";
import type { Transaction } from "@/server/services/context";
import { badValue, found } from "@/server/services/refused";
import { siteDate } from "@/shared/rules/schedule";

export type SiteRow = typeof sites.$inferSelect;

/** Locks the site, so that it is neither moved nor archived while shifts are being put there. */
export async function holdOpenSite(tx: Transaction, actor: Actor, siteId: string): Promise<SiteRow> {
  const own = and(eq(sites.id, siteId), eq(sites.orgId, orgIdOf(actor)));
  const site = found((await tx.db.select().from(sites).where(own).for("share"))[0]);
  if (site.archivedAt) throw badValue({ code: "site_archived" }, "siteId", 409);
  return site;
}

/** The same lock on all of the organisation's sites, by their ids. */
export async function holdSitesOf(tx: Transaction, actor: Actor): Promise<Map<string, SiteRow>> {
  const own = await tx.db
    .select()
    .from(sites)
    .where(eq(sites.orgId, orgIdOf(actor)))
    .for("share");
  return new Map(own.map((site) => [site.id, site]));
}

export function placedAt(site: SiteRow, startsAt: Date): Pick<ShiftRow, "orgId" | "lat" | "lng" | "siteDate"> {
  return { orgId: site.orgId, lat: site.lat, lng: site.lng, siteDate: siteDate(startsAt, site.timeZone) };
}
