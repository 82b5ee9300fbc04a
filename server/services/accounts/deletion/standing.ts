import { and, eq, gt, inArray, sql, type SQL } from "drizzle-orm";
import { allocations } from "@/drizzle/allocations";
import { shifts } from "@/drizzle/shifts";

// Conditions over `allocations` and `shifts`, shared by the preview and the deletion so that they cannot disagree.

const awaitsManager = sql`exists (select from time_requests
  where time_requests.allocation_id = allocations.id and time_requests.status = 'pending')`;

/** Money is owed on it, or may yet be. */
export const unsettled = sql`(allocations.status in ('checked_in', 'checked_out', 'disputed') or ${awaitsManager}
  or exists (select from payouts where payouts.allocation_id = allocations.id and payouts.status <> 'paid')
  or exists (select from cases where cases.allocation_id = allocations.id and cases.closed_at is null))`;

/** Held by someone who has neither arrived nor said that they have. */
export function stillAhead(now: Date): SQL | undefined {
  const unattended = inArray(allocations.status, ["confirmed", "no_show"]);
  return and(unattended, gt(allocations.endsAt, now), sql`not ${awaitsManager}`);
}

/** Checked in, or at work with an arrival that waits for the manager's word. */
export function atWork(now: Date): SQL {
  const arrivalAsked = and(
    inArray(allocations.status, ["confirmed", "no_show"]),
    gt(allocations.endsAt, now),
    awaitsManager,
  );
  return sql`(allocations.status = 'checked_in' or ${arrivalAsked})`;
}

export function publishedAhead(orgId: string, now: Date): SQL | undefined {
  return and(
    eq(shifts.orgId, orgId),
    inArray(shifts.status, ["open", "filled", "in_progress"]),
    gt(shifts.endsAt, now),
  );
}
