import { and, eq } from "drizzle-orm";
import { attendanceEvents, timeRequests } from "@/drizzle/attendance";
import { given, prepared } from "@/server/db/database";
import type { Actor } from "@/server/services/actor";
import {
  changeAllocation,
  lockAllocation,
  noteOnAllocation,
  sendAllocationNotice,
  type AllocationAct,
  type Locked,
} from "@/server/services/allocations/changes";
import { readAllocation, type AllocationView } from "@/server/services/allocations/queries";
import { lastKnownContact } from "@/server/services/attendance/last-contact";
import { endRequests, pendingRequests } from "@/server/services/attendance/pending-requests";
import { recordArrival, recordLeaving, withFlags, type CountedTime } from "@/server/services/attendance/record-times";
import { openCase } from "@/server/services/cases/open-case";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { badValue, conflict, type Refused } from "@/server/services/refused";
import type { SentEvent } from "@/shared/contracts/attendance";
import { judgeEvent, type EventKind, type Verdict } from "@/shared/rules/attendance";
import { distanceToSiteM, isOffSite, type Fence } from "@/shared/rules/check-in";
import { happenedAt, timeFlags } from "@/shared/rules/event-time";
import { minutesBetween } from "@/shared/rules/pay";
import type { Refusal } from "@/shared/rules/refusal";

interface Received extends CountedTime {
  kind: EventKind;
  verdict: Verdict;
}

async function examine(
  tx: Transaction,
  actor: Actor,
  locked: Locked,
  kind: EventKind,
  sent: SentEvent,
): Promise<Received> {
  const { allocation, site } = locked;
  const fence: Fence = { point: { lat: site.lat, lng: site.lng }, geofenceM: site.geofenceM };
  const at = happenedAt(sent, tx.now);
  const lastContactAt = sent.lastContactAt ?? (at < tx.now ? await lastKnownContact(tx, actor) : undefined);
  const checkInAt = kind === "check_out" ? allocation.checkInAt : null;
  const flags = timeFlags(sent, tx.now, [lastContactAt, allocation.confirmedAt, checkInAt]);
  if (kind === "check_out" && isOffSite(allocation, fence, sent, at)) flags.push("off_site");

  const arrivalAsked = "check_in" in (await pendingRequests(tx, locked));
  const event = { kind, fix: sent, at, queued: flags.includes("offline") };
  const verdict = judgeEvent({ ...allocation, arrivalAsked }, fence, event, tx.now);
  return { kind, at, flags, verdict, point: sent.point, distanceM: sent.point && distanceToSiteM(fence, sent.point) };
}

/** The times are recorded as evidence, but no amount: only a reviewer can award one on a cancelled allocation. */
async function keepForReview(tx: Transaction, locked: Locked, event: Received, act: AllocationAct): Promise<void> {
  const { at, point = null, distanceM = null } = event;
  const { checkInAt, professionalId } = locked.allocation;
  const flags = withFlags(locked.allocation.flags, event.flags);
  if (checkInAt) {
    const leaving = { checkOutAt: at, checkOutPoint: point, checkOutDistanceM: distanceM };
    return changeAllocation(tx, locked, { ...leaving, flags, minutesWorked: minutesBetween(checkInAt, at) }, act);
  }
  await changeAllocation(tx, locked, { checkInAt: at, checkInPoint: point, checkInDistanceM: distanceM, flags }, act);
  await openCase(tx, locked, { kind: "cancelled_check_in", openedBy: professionalId });
  await sendAllocationNotice(tx, locked, "both", { kind: "case", notice: "checked_in_after_cancellation" });
}

async function passToManager(tx: Transaction, locked: Locked, event: Received, act: AllocationAct): Promise<void> {
  const { id, flags } = locked.allocation;
  const request = { allocationId: id, kind: event.kind, at: event.at, askedAt: tx.now };
  await tx.db.insert(timeRequests).values(request).onConflictDoNothing();
  await changeAllocation(tx, locked, { flags: withFlags(flags, event.flags) }, act);
}

async function apply(tx: Transaction, locked: Locked, event: Received, sent: SentEvent): Promise<void> {
  const { kind, at, distanceM, flags, verdict } = event;
  const facts = {
    happenedAt: at.toISOString(),
    distanceM,
    accuracyM: sent.accuracyM,
    flags,
    refusal: verdict.refusal?.code,
    refusalDetails: verdict.refusal?.details,
  };
  const act = (action: AllocationAct["action"]): AllocationAct => ({
    actorId: locked.allocation.professionalId,
    action,
    facts,
  });
  switch (verdict.outcome) {
    case "refused":
    case "surplus":
      return noteOnAllocation(tx, locked, act(`${kind}_${verdict.outcome}`));
    case "for_review":
      return keepForReview(tx, locked, event, act(`${kind}_for_review`));
    case "for_manager":
      return passToManager(tx, locked, event, act("check_out_for_manager"));
    case "counted": {
      const { status } = locked.allocation;
      // Someone whose GPS starts working hours into the shift must not lose the arrival that they asked for.
      const asked = (await pendingRequests(tx, locked))[kind];
      if (asked && (kind === "check_out" || asked.at >= at)) await endRequests(tx, locked, [kind], "lapsed");
      return kind === "check_in"
        ? recordArrival(tx, locked, event, act(status === "no_show" ? "checked_in_after_no_show" : "checked_in"))
        : recordLeaving(tx, locked, event, act(status === "checked_out" ? "check_out_replaced" : "checked_out"));
    }
  }
}

function asRefused(refusal: Refusal): Refused {
  const byState = refusal.code === "not_checked_in" || refusal.code === "attendance_cancelled";
  return byState ? conflict(refusal.code) : badValue(refusal);
}

const firstVerdict = prepared((db) =>
  db
    .select({ refusal: attendanceEvents.refusal })
    .from(attendanceEvents)
    .where(
      and(
        eq(attendanceEvents.allocationId, given("allocationId")),
        eq(attendanceEvents.kind, given("kind")),
        eq(attendanceEvents.eventId, given("eventId")),
      ),
    ),
);

/** A refused event is committed before it is answered. The shift's lock puts racing repeats in line. */
export async function receiveEvent(
  ctx: Context,
  actor: Actor,
  allocationId: string,
  kind: EventKind,
  sent: SentEvent,
): Promise<AllocationView> {
  const refusal = await transact(ctx, async (tx) => {
    const locked = await lockAllocation(tx, allocationId, actor);
    const [first] = await firstVerdict(tx.db).execute({ allocationId, kind, eventId: sent.eventId });
    if (first) return first.refusal;

    const event = await examine(tx, actor, locked, kind, sent);
    await tx.db
      .insert(attendanceEvents)
      .values({ ...sent, ...event, ...event.verdict, allocationId, happenedAt: event.at, receivedAt: tx.now });
    await apply(tx, locked, event, sent);
    return event.verdict.refusal;
  });
  if (refusal) throw asRefused(refusal);
  return readAllocation(ctx, actor, allocationId);
}
