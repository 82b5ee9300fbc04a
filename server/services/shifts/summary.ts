import type { SelectResultFields } from "drizzle-orm/query-builders/select.types";
import type { z } from "zod";
import { allocations } from "@/drizzle/allocations";
import { organisations } from "@/drizzle/organisations";
import { shifts } from "@/drizzle/shifts";
import type { Actor } from "@/server/services/actor";
import { reputationOf } from "@/server/services/visibility/reputation";
import { siteOfAllocation, siteOfShift, siteSeenBy } from "@/server/services/visibility/site";
import type { shiftSummary } from "@/shared/contracts/shift-summary";
import { payDateOf } from "@/shared/rules/pay-terms";

/** Spread into a select that joins shifts, sites and organisations; `toShiftSummary` shapes each row. */
export const shiftSummaryColumns = {
  shift: {
    id: shifts.id,
    orgId: shifts.orgId,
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
  site: siteOfShift,
  organisation: {
    legalName: organisations.legalName,
    payTerms: organisations.payTerms,
    ...reputationOf(organisations),
  },
};

const { specialty, startsAt, endsAt, siteDate, payCents, payDate } = allocations;

/** The same for a query on allocations, with the terms that were agreed. Join the allocation's site. */
export const agreedShiftColumns = {
  ...shiftSummaryColumns,
  shift: { ...shiftSummaryColumns.shift, specialty, startsAt, endsAt, siteDate, payCents, payDate },
  site: siteOfAllocation,
};

type SummaryRow = SelectResultFields<typeof shiftSummaryColumns> & { shift: { payDate?: string | null } };

export function toShiftSummary(
  { shift, site, organisation }: SummaryRow,
  viewer: Pick<Actor, "role" | "userId">,
): z.input<typeof shiftSummary> {
  // Completes the row in place: copying thirty of them by spreading took a tenth of the feed's time.
  return Object.assign(shift, {
    siteId: site.id,
    payDate: shift.payDate === undefined ? payDateOf(organisation.payTerms, shift.siteDate) : shift.payDate,
    site: siteSeenBy(viewer, site),
    organisation: Object.assign(organisation, { id: shift.orgId }),
  });
}
