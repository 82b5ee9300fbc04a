// What a viewer may know of a site. Every reply, notice and export takes a site's name, address and point from here.
import { sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { SelectResultFields } from "drizzle-orm/query-builders/select.types";
import { allocations } from "@/drizzle/allocations";
import { publicSitePoint } from "@/drizzle/grid";
import { sites } from "@/drizzle/organisations";
import { shifts } from "@/drizzle/shifts";
import type { Actor, Viewer } from "@/server/services/actor";
import type { Audience } from "@/server/services/signals";
import type { ShiftSummary } from "@/shared/contracts/shift-summary";

type SiteRow = typeof sites.$inferSelect;
export type SeenSite = ShiftSummary["site"];

/** Who may know a home: those confirmed on the shift, and those who worked on it although they were released. */
function letIn(shiftId: PgColumn): SQL {
  return sql`array(select let_in.professional_id from allocations let_in
    where let_in.shift_id = ${shiftId} and let_in.site_id = ${sites.id}
    and (let_in.cancelled_at is null or let_in.check_in_at is not null or let_in.awarded_minutes > 0))`;
}

interface Veil {
  lat: number;
  lng: number;
  letIn: string[];
}

/** Null for a facility, which hides nothing. */
function veilOf(shiftId: PgColumn): SQL<Veil | null> {
  return sql`case when ${sites.kind} <> 'facility' then json_build_object('letIn', ${letIn(shiftId)},
    'lat', ${publicSitePoint.lat}, 'lng', ${publicSitePoint.lng}) end`;
}

const { id, kind, name, address, neighbourhood, town, uf, timeZone, lat, lng, geofenceM } = sites;

/** All that `siteLabel` needs. */
export const siteLabelColumns = { kind, name, neighbourhood, town };

const siteColumns = { ...siteLabelColumns, id, address, uf, timeZone, lat, lng, geofenceM };

/** Select one of these, in a query that joins the site to its shift or its allocation, and pass it to `siteSeenBy`. */
export const siteOfShift = { ...siteColumns, veil: veilOf(shifts.id) };
export const siteOfAllocation = { ...siteColumns, veil: veilOf(allocations.shiftId) };

/**
 * What a notice calls the site. A home keeps its name only in a notice for its managers alone: a professional's notices
 * show on a locked screen, go out by e-mail, and stay in her inbox after she is released.
 */
export function siteLabel(site: Pick<SiteRow, keyof typeof siteLabelColumns>, audience?: Audience): string {
  const forStaffAlone = audience !== undefined && !audience.userIds?.length;
  if (site.kind === "facility" || forStaffAlone) return site.name;
  return site.neighbourhood ? `${site.neighbourhood}, ${site.town}` : site.town;
}

/** Managers and reviewers reach only sites that are theirs to see, so only a professional is ever shown less. */
export function siteSeenBy(
  viewer: Pick<Actor, "role" | "userId">,
  site: SelectResultFields<typeof siteOfShift>,
): SeenSite {
  const { veil } = site;
  const rough = veil !== null && viewer.role === "professional" && !veil.letIn.includes(viewer.userId);
  const place = rough ? veil : site;
  return {
    id: site.id,
    kind: site.kind,
    rough,
    name: rough ? siteLabel(site) : site.name,
    address: rough ? `${siteLabel(site)} - ${site.uf}` : site.address,
    neighbourhood: site.neighbourhood,
    town: site.town,
    uf: site.uf,
    timeZone: site.timeZone,
    point: { lat: place.lat, lng: place.lng },
    geofenceM: site.geofenceM,
  };
}

interface Contact {
  name: string | null;
  phone: string | null;
}

/** A home's contact is a member of the household, and is hidden whenever its address is. */
export function contactSeenAt(site: SeenSite, contact: Contact): Contact {
  return site.rough ? { name: null, phone: null } : contact;
}

/** In a query that joins shifts to sites. A home's texts describe a patient, so they are empty for the unverified. */
export function shiftTextsSeenBy({ role, userId }: Viewer): Record<"description" | "requirements", SQL<string>> {
  const mayRead =
    role === "professional"
      ? sql`${sites.kind} = 'facility' or ${userId}::uuid = any(${letIn(shifts.id)})
        or exists (select from professionals reader where reader.user_id = ${userId} and reader.verification = 'verified')`
      : sql`true`;
  const seen = (text: PgColumn): SQL<string> => sql`case when ${mayRead} then ${text} else '' end`;
  return { description: seen(shifts.description), requirements: seen(shifts.requirements) };
}
