import type { AllocationRow } from "@/drizzle/allocations";
import type { SiteKind } from "@/shared/rules/sites";

/** Whether she was released from a home before working there. Queries ask the same through `siteOfAllocation`. */
export function isVeiledAfterRelease(site: { kind: SiteKind }, allocation: AllocationRow): boolean {
  const { cancelledAt, checkInAt, awardedMinutes } = allocation;
  return site.kind !== "facility" && cancelledAt !== null && !checkInAt && !awardedMinutes;
}
