import type { SelectResultFields } from "drizzle-orm/query-builders/select.types";
import type { z } from "zod";
import { allocations } from "@/drizzle/allocations";
import { organisations, sites } from "@/drizzle/organisations";
import { shifts } from "@/drizzle/shifts";
import { reputationOf } from "@/server/services/visibility/reputation";
import type { shiftSummary } from "@/shared/contracts/shift-summary";

/** Spread into a select that joins shifts, sites and organisations; `toShiftSummary` shapes each row. */
export const shiftSummaryColumns = {
  shift: {
    id: shifts.id,
    orgId: shifts.orgId,
    siteId: shifts.siteId,
    specialty: shifts.specialty,
    startsAt: shifts.startsAt,
    endsAt: shifts.endsAt,
    siteDate: shifts.siteDate,
    payCents: shifts.payCents,
    slots: shifts.slots,
    taken: shifts.taken,
    urgent: shifts.urgent,
    status: shifts.status,
  },
  site: {
    name: sites.name,
    address: sites.address,
    town: sites.town,
    uf: sites.uf,
    timeZone: sites.timeZone,
    lat: sites.lat,
    lng: sites.lng,
    geofenceM: sites.geofenceM,
  },
  organisation: { legalName: organisations.legalName, ...reputationOf(organisations) },
};

const { siteId, specialty, startsAt, endsAt, siteDate, payCents } = allocations;

/** The same for a query on allocations, with the terms that were agreed. Join the allocation's site. */
export const agreedShiftColumns = {
  ...shiftSummaryColumns,
  shift: { ...shiftSummaryColumns.shift, siteId, specialty, startsAt, endsAt, siteDate, payCents },
};

export function toShiftSummary(row: SelectResultFields<typeof shiftSummaryColumns>): z.input<typeof shiftSummary> {
  const { shift, site, organisation } = row;
  // Completes the row in place: copying thirty of them by spreading took a tenth of the feed's time.
  return Object.assign(shift, {
    site: Object.assign(site, { id: shift.siteId, point: { lat: site.lat, lng: site.lng } }),
    organisation: Object.assign(organisation, { id: shift.orgId }),
  });
}
