import { v7 } from "uuid";
import { attendanceEvents, type AttendanceEventRow } from "@/drizzle/attendance";
import { rowInserter } from "@/server/db/insert-row";
import type { Actor } from "@/server/services/actor";
import { noteOnAllocation, type AllocationAct } from "@/server/services/allocations/changes";
import { lockWithFacts, type LockedWithFacts } from "@/server/services/allocations/facts";
import { readAllocation, type AllocationView } from "@/server/services/allocations/queries";
import { lastKnownContact } from "@/server/services/attendance/last-contact";
import { reworkHours } from "@/server/services/attendance/rework";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { badValue, conflict, type Refused } from "@/server/services/refused";
import { isVeiledAfterRelease } from "@/server/services/visibility/released";
import type { SentEvent } from "@/shared/contracts/attendance";
import { judgeEvent } from "@/shared/rules/attendance";
import { distanceToSiteM, fenceFor, isOffSite } from "@/shared/rules/check-in";
import { happenedAt, timeFlags } from "@/shared/rules/event-time";
import type { EventKind } from "@/shared/rules/hours";
import type { Refusal } from "@/shared/rules/refusal";

interface Arrived extends SentEvent {
  kind: EventKind;
  receivedAt: Date;
}

const insertEvent = rowInserter(attendanceEvents);

async function judgeAndStore(
  tx: Transaction,
  actor: Actor,
  locked: LockedWithFacts,
  sent: Arrived,
): Promise<AttendanceEventRow> {
  const { allocation, site, requests } = locked;
  const { kind, receivedAt } = sent;
  const at = happenedAt(sent, receivedAt);
  const current = { point: { lat: site.lat, lng: site.lng }, geofenceM: site.geofenceM };
  const fence = fenceFor(current, site.formerFences, sent, at);

  const lastContactAt = sent.lastContactAt ?? (at < receivedAt ? await lastKnownContact(tx, actor) : undefined);
  const checkInAt = kind === "check_out" ? allocation.checkInAt : null;
  const flags = timeFlags(sent, receivedAt, [lastContactAt, allocation.confirmedAt, checkInAt]);
  if (kind === "check_out" && isOffSite(allocation, fence, sent, at)) flags.push("off_site");

  const arrivalAsked = requests.some((request) => request.kind === "check_in");
  const event = { kind, fix: sent, at, queued: flags.includes("offline") };
  const { outcome, refusal } = judgeEvent({ ...allocation, arrivalAsked }, fence, event, receivedAt);
  // Three distances would give away a home that she may no longer see.
  const veiled = isVeiledAfterRelease(site, allocation);
  return insertEvent(tx.db, {
    ...sent,
    outcome,
    refusal: veiled && refusal ? { code: "attendance_cancelled" } : refusal,
    id: v7(),
    allocationId: allocation.id,
    happenedAt: at,
    distanceM: veiled ? null : sent.point && distanceToSiteM(fence, sent.point),
    flags,
  });
}

function timelineAction(
  { allocation }: LockedWithFacts,
  { kind, outcome }: AttendanceEventRow,
  isFirst: boolean,
): AllocationAct["action"] {
  if (outcome !== "counted") return `${kind}_${outcome}`;
  if (!isFirst) return `${kind}_further`;
  if (allocation.awardedMinutes !== null) return `${kind}_late`;
  if (allocation.status === "cancelled") return `${kind}_for_review`;
  if (kind === "check_in") return allocation.status === "no_show" ? "checked_in_after_no_show" : "checked_in";
  return allocation.flags.includes("auto_closed") ? "check_out_replaced" : "checked_out";
}

function apply(tx: Transaction, locked: LockedWithFacts, event: AttendanceEventRow): Promise<void> {
  const { happenedAt, distanceM, accuracyM, flags, refusal } = event;
  const isFirst = !locked.events.some(({ kind, outcome }) => kind === event.kind && outcome === "counted");
  const act: AllocationAct = {
    actorId: locked.allocation.professionalId,
    action: timelineAction(locked, event, isFirst),
    facts: { happenedAt, distanceM, accuracyM, flags, refusal: refusal?.code, refusalDetails: refusal?.details },
  };
  locked.events.push(event);
  return event.outcome === "counted"
    ? reworkHours(tx, locked, act, { isNews: isFirst })
    : noteOnAllocation(tx, locked, act);
}

function asRefused(refusal: Refusal): Refused {
  const byState = refusal.code === "not_checked_in" || refusal.code === "attendance_cancelled";
  return byState ? conflict(refusal.code) : badValue(refusal);
}

/** A refused event is committed before it is answered. The shift's lock puts racing repeats in line. */
export async function receiveEvent(
  ctx: Context,
  actor: Actor,
  allocationId: string,
  sent: Arrived,
): Promise<AllocationView> {
  const refusal = await transact(ctx, async (tx) => {
    const locked = await lockWithFacts(tx, allocationId, actor);
    const first = locked.events.find(
      ({ kind, eventId }) => kind === sent.kind && eventId === sent.eventId.toLowerCase(),
    );
    if (first) return first.refusal;

    const event = await judgeAndStore(tx, actor, locked, sent);
    await apply(tx, locked, event);
    return event.refusal;
  });
  if (refusal) throw asRefused(refusal);
  return readAllocation(ctx, actor, allocationId);
}
