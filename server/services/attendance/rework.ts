// A command stores its fact and calls `reworkHours`. What follows from the fact is decided here and nowhere else.
import type { AllocationRow } from "@/drizzle/allocations";
import {
  changeAllocation,
  sendAllocationNotice,
  type AllocationAct,
  type AllocationChanges,
} from "@/server/services/allocations/changes";
import { timesOf, waitingRequests, type LockedWithFacts } from "@/server/services/allocations/facts";
import { awardHours } from "@/server/services/awards/award";
import { closeCases, openCase } from "@/server/services/cases/open-case";
import type { Transaction } from "@/server/services/context";
import { holdPayouts, releasePayouts } from "@/server/services/payouts/corrections";
import { allocationMoves } from "@/shared/rules/allocation-status";
import { autoApproveAt, isHoursCase, lateEvidenceMinutes, minutesUnawarded } from "@/shared/rules/approval";
import { attendanceMove, type Fact, type Reckoning } from "@/shared/rules/hours";
import { canMove } from "@/shared/rules/moves";

type Times = Pick<AllocationRow, "checkInAt" | "checkOutAt" | "flags">;

const sameInstant = (a: Date | null, b: Date | null): boolean => a?.getTime() === b?.getTime();

function sameLeaving(a: Times, b: Times): boolean {
  return sameInstant(a.checkOutAt, b.checkOutAt) && a.flags.includes("auto_closed") === b.flags.includes("auto_closed");
}

function changesFor(before: AllocationRow, times: Reckoning, now: Date): AllocationChanges {
  const { arrival, leaving, recorded, flags } = times;
  const record = {
    flags,
    checkInAt: arrival?.at ?? null,
    checkInPoint: arrival?.point ?? null,
    checkInDistanceM: arrival?.distanceM ?? null,
    checkOutAt: leaving?.at ?? null,
    checkOutPoint: leaving?.point ?? null,
    checkOutDistanceM: leaving?.distanceM ?? null,
    minutesWorked: recorded?.minutes ?? null,
  };
  // Once the hours are final, or on a cancelled allocation, times are evidence and set no amount.
  if (before.approvedAt || before.decidedAt || before.cancelledAt) return record;

  const called = attendanceMove(times);
  const move = called && canMove(allocationMoves, before.status, called) ? called : undefined;
  const newLeaving = move === "leave" || (before.status === "checked_out" && !sameLeaving(before, record));
  return {
    ...record,
    move,
    amountCents: recorded?.amountCents,
    autoApproveAt: newLeaving ? autoApproveAt(now) : undefined,
  };
}

/** One message, for the gravest new flag. */
async function reportNewFlag(tx: Transaction, locked: LockedWithFacts, before: AllocationRow): Promise<void> {
  const { flags } = locked.allocation;
  const byGravity = ["clock_suspect", "off_site", "auto_closed", "offline"] as const;
  const flag = byGravity.find((candidate) => flags.includes(candidate) && !before.flags.includes(candidate));
  if (!flag) return;
  await sendAllocationNotice(tx, locked, "organisation", {
    kind: "attendance",
    notice: `flagged_${flag}`,
    payload: { flags },
  });
}

async function followUnawarded(tx: Transaction, locked: LockedWithFacts, before: AllocationRow): Promise<void> {
  const { status, checkInAt, professionalId } = locked.allocation;
  const hasArrived = checkInAt && !before.checkInAt;
  if (status !== "cancelled") await reportNewFlag(tx, locked, before);
  if (hasArrived && status === "cancelled") {
    await openCase(tx, locked, { kind: "cancelled_check_in", openedBy: professionalId });
    await sendAllocationNotice(tx, locked, "both", { kind: "case", notice: "checked_in_after_cancellation" });
  }
  if (hasArrived && before.status === "no_show") {
    await closeCases(tx, locked, { kinds: ["contest"] });
    await sendAllocationNotice(tx, locked, "both", { kind: "attendance", notice: "no_show_undone" });
  }
}

/** The case is open for as long as the times disagree with the award. Hours above a disputed award are in a case already. */
async function weighLateEvidence(tx: Transaction, locked: LockedWithFacts, times: Reckoning): Promise<void> {
  const { allocation } = locked;
  const unawarded = minutesUnawarded(allocation, times, allocation.awardedMinutes ?? 0);
  const matters = (allocation.status === "disputed" ? -unawarded : Math.abs(unawarded)) > lateEvidenceMinutes;
  if (matters) {
    await openCase(tx, locked, { kind: "late_evidence" });
    await holdPayouts(tx, locked);
  } else if (locked.openCases.includes("late_evidence")) {
    await closeCases(tx, locked, { kinds: ["late_evidence"] });
    await releasePayouts(tx, locked);
  }
  const message = matters
    ? ({ kind: "case", notice: "late_evidence" } as const)
    : ({ kind: "attendance", notice: "late_time" } as const);
  await sendAllocationNotice(tx, locked, "both", message);
}

/** Hours that were approved in part, for a reviewer to decide the rest, become final when nothing is left to decide. */
async function finishPartAward(tx: Transaction, locked: LockedWithFacts): Promise<void> {
  const { status, awardedMinutes, minutesWorked } = locked.allocation;
  if (status !== "disputed" || locked.openCases.some(isHoursCase)) return;
  const minutes = Math.max(awardedMinutes ?? 0, minutesWorked ?? 0);
  await awardHours(tx, locked, { minutes, final: true }, { actorId: null, action: "hours_approved" });
  const payload = { amountCents: locked.allocation.amountCents };
  await sendAllocationNotice(tx, locked, "both", { kind: "attendance", notice: "hours_approved", payload });
}

/**
 * Works the allocation out again from all its facts. `unstored` is a fact that has no row of its own. `isNews` says
 * that a late fact is worth telling of, even if a time of higher rank hides it.
 */
export async function reworkHours(
  tx: Transaction,
  locked: LockedWithFacts,
  act: AllocationAct,
  { unstored = [], isNews = false }: { unstored?: Fact[]; isNews?: boolean } = {},
): Promise<void> {
  const before = locked.allocation;
  const times = timesOf(locked, ...unstored);
  await changeAllocation(tx, locked, changesFor(before, times, tx.now), act);
  const after = locked.allocation;

  if (
    locked.openCases.includes("unanswered_request") &&
    !waitingRequests(locked).some(({ escalatedAt }) => escalatedAt)
  ) {
    await closeCases(tx, locked, { kinds: ["unanswered_request"] });
  }
  if (before.awardedMinutes === null) return followUnawarded(tx, locked, before);
  if (isNews || !sameInstant(before.checkInAt, after.checkInAt) || !sameLeaving(before, after)) {
    await weighLateEvidence(tx, locked, times);
  }
  await finishPartAward(tx, locked);
}
