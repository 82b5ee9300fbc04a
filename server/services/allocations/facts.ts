import { eq, getTableColumns, inArray, sql } from "drizzle-orm";
import { allocations } from "@/drizzle/allocations";
import { attendanceEvents, timeRequests, type AttendanceEventRow, type TimeRequestRow } from "@/drizzle/attendance";
import { sites } from "@/drizzle/organisations";
import { onlyRow } from "@/server/db/database";
import { nestedRows } from "@/server/db/nested-rows";
import { statement, type Given } from "@/server/db/statement";
import type { Actor } from "@/server/services/actor";
import { lockShiftOf, type Locked } from "@/server/services/allocations/changes";
import { itsOpenCases, itsRequests, readAllocation, type AllocationView } from "@/server/services/allocations/queries";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { isPrecise } from "@/shared/rules/check-in";
import { hoursOf, type Fact, type Reckoning, type RequestStatus } from "@/shared/rules/hours";
import type { CaseKind } from "@/shared/rules/vocabulary";

/** A locked allocation with all that its hours rest on. Whoever stores a fact adds it here too. */
export interface LockedWithFacts extends Locked {
  events: AttendanceEventRow[];
  requests: TimeRequestRow[];
  openCases: CaseKind[];
}

const withFacts = statement((db, given: Given<{ allocationId: string }>) =>
  db
    .select({
      allocation: allocations,
      site: sites,
      events: nestedRows(
        getTableColumns(attendanceEvents),
        sql`${attendanceEvents} where ${attendanceEvents.allocationId} = ${allocations.id}`,
      ),
      requests: itsRequests,
      openCases: itsOpenCases,
    })
    .from(allocations)
    .innerJoin(sites, eq(sites.id, allocations.siteId))
    .where(eq(allocations.id, given("allocationId"))),
);

export async function lockWithFacts(tx: Transaction, allocationId: string, actor?: Actor): Promise<LockedWithFacts> {
  const shift = await lockShiftOf(tx, allocationId, actor);
  return { ...onlyRow(await withFacts(tx.db, { allocationId })), shift };
}

/** Runs a command on one allocation, and answers the allocation as it then stands. */
export function onAllocation(
  ctx: Context,
  actor: Actor,
  allocationId: string,
  act: (tx: Transaction, locked: LockedWithFacts) => Promise<void>,
): Promise<AllocationView> {
  return transact(ctx, async (tx) => {
    await act(tx, await lockWithFacts(tx, allocationId, actor));
    return readAllocation(tx, actor, allocationId);
  });
}

/** The distance of a poor fix says nothing of where she was. */
function asFact(event: AttendanceEventRow): Fact {
  return { ...event, type: "gps", at: event.happenedAt, distanceM: isPrecise(event) ? event.distanceM : null };
}

export function timesOf({ allocation, events, requests }: LockedWithFacts, ...more: Fact[]): Reckoning {
  const facts: Fact[] = [
    ...events.filter(({ outcome }) => outcome === "counted").map(asFact),
    ...requests.map((request): Fact => ({ ...request, type: "request" })),
    ...more,
  ];
  if (allocation.flags.includes("auto_closed")) facts.push({ type: "auto_close" });
  if (allocation.decidedAt) facts.push({ type: "decision", minutes: allocation.awardedMinutes ?? 0 });
  return hoursOf(allocation, facts);
}

export function waitingRequests({ requests }: LockedWithFacts): TimeRequestRow[] {
  return requests.filter(({ status }) => status === "pending");
}

export async function changeRequests(
  tx: Transaction,
  requests: TimeRequestRow[],
  changes: { status: RequestStatus } | { escalatedAt: Date },
): Promise<void> {
  if (requests.length === 0) return;
  const ids = requests.map(({ id }) => id);
  await tx.db.update(timeRequests).set(changes).where(inArray(timeRequests.id, ids));
  for (const request of requests) Object.assign(request, changes);
}
