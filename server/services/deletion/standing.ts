import { addMinutes } from "date-fns/addMinutes";
import { subHours } from "date-fns/subHours";
import { and, between, eq, gt, gte, inArray, or, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { allocations } from "@/drizzle/allocations";
import { payouts } from "@/drizzle/payouts";
import { shifts } from "@/drizzle/shifts";
import { contestDays } from "@/shared/rules/approval";
import { checkInLeadMinutes } from "@/shared/rules/check-in";
import { oldestEventDays } from "@/shared/rules/event-time";

// Conditions over `allocations` and `shifts`, shared by the preview and the deletion so that they cannot disagree.

const awaitsManager = sql`exists (select from time_requests
  where time_requests.allocation_id = allocations.id and time_requests.status = 'pending')`;

/** One of theirs on which money is owed, or may yet be. It starts from what is open, however long their history. */
export function unsettledOf(side: "professionalId" | "orgId", id: string | PgColumn): SQL {
  const theirs = eq(allocations[side], id);
  return sql`${theirs} and allocations.id = any(array(
    select id from allocations where ${theirs} and status in ('checked_in', 'checked_out', 'disputed')
    union all select allocation_id from payouts where ${eq(payouts[side], id)} and status <> 'paid'
    union all select allocation_id from time_requests where status = 'pending'
    union all select allocation_id from extras where status = 'asked'
    union all select allocation_id from cases where closed_at is null))`;
}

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

/** How long after a shift's end a queued check-in, a time request or a contest can still arrive. */
export const claimDays = Math.max(oldestEventDays, contestDays);

/** Looks unattended, but may have been worked with no signal: missed, released after the start, or open for check-in. */
export function mayYetBeClaimed(now: Date): SQL | undefined {
  return and(
    or(
      inArray(allocations.status, ["confirmed", "no_show"]),
      and(eq(allocations.status, "cancelled"), gt(allocations.cancelledAt, allocations.startsAt)),
    ),
    between(allocations.startsAt, subHours(now, (claimDays + 1) * 24), addMinutes(now, checkInLeadMinutes)),
    gte(allocations.endsAt, subHours(now, claimDays * 24)),
    sql`exists (select from users where users.id = allocations.professional_id and deleted_at is null)`,
  );
}

export function publishedAhead(orgId: string, now: Date): SQL | undefined {
  return and(
    eq(shifts.orgId, orgId),
    inArray(shifts.status, ["open", "filled", "in_progress"]),
    gt(shifts.endsAt, now),
    // A shift lasts a day at most. Saying so lets the organisation's own index narrow the search.
    gt(shifts.startsAt, subHours(now, 24)),
  );
}
