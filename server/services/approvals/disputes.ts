import type { Actor } from "@/server/services/actor";
import { noteOnAllocation, sendAllocationNotice } from "@/server/services/allocations/changes";
import { changeRequests, onAllocation, timesOf, waitingRequests } from "@/server/services/allocations/facts";
import type { AllocationView } from "@/server/services/allocations/queries";
import { refuseOpenQuestion } from "@/server/services/approvals/approve";
import { awardHours } from "@/server/services/awards/award";
import { closeCases, openCase } from "@/server/services/cases/open-case";
import type { Context } from "@/server/services/context";
import { badValue, conflict } from "@/server/services/refused";
import { refreshScreens } from "@/server/services/signals";
import { contestRefusal, isHoursCase } from "@/shared/rules/approval";
import { hoursFor } from "@/shared/rules/hours";

export function disputeHours(
  ctx: Context,
  actor: Actor,
  allocationId: string,
  { reason, agreedMinutes }: { reason: string; agreedMinutes: number },
): Promise<AllocationView> {
  return onAllocation(ctx, actor, allocationId, async (tx, locked) => {
    if (locked.allocation.status !== "checked_out") throw conflict("not_awaiting_approval");
    const minutes = locked.allocation.minutesWorked ?? 0;
    if (agreedMinutes > minutes) throw badValue({ code: "more_than_recorded", details: { minutes } }, "agreedMinutes");
    // The agreed part is paid at once, so it cannot be more than she herself says that she worked.
    if (agreedMinutes > (timesOf(locked).requested?.minutes ?? minutes)) refuseOpenQuestion(locked);
    const actorId = actor.userId;
    await awardHours(tx, locked, { minutes: agreedMinutes, final: false }, { actorId, action: "hours_disputed" });
    await openCase(tx, locked, { kind: "dispute", openedBy: actorId, reason });
    const payload = { amountCents: hoursFor(locked.allocation, agreedMinutes).amountCents };
    await sendAllocationNotice(tx, locked, "professional", { kind: "case", notice: "hours_disputed", payload });
  });
}

export function acceptDispute(ctx: Context, actor: Actor, allocationId: string): Promise<AllocationView> {
  return onAllocation(ctx, actor, allocationId, async (tx, locked) => {
    if (!locked.openCases.includes("dispute")) throw conflict("no_open_dispute");
    const minutes = locked.allocation.awardedMinutes ?? 0;
    await closeCases(tx, locked, { kinds: ["dispute", "contest"], closedBy: actor.userId });
    // She gives up any claim to more. What shows the agreed part to be too much is not hers to end.
    if ((timesOf(locked).requested?.minutes ?? minutes) >= minutes) {
      await changeRequests(tx, waitingRequests(locked), { status: "lapsed" });
      await closeCases(tx, locked, { kinds: ["unanswered_request"], closedBy: actor.userId });
    }
    const agreed = { minutes, final: !locked.openCases.some(isHoursCase) };
    await awardHours(tx, locked, agreed, { actorId: actor.userId, action: "dispute_accepted" });
    const payload = { amountCents: hoursFor(locked.allocation, minutes).amountCents };
    await sendAllocationNotice(tx, locked, "organisation", { kind: "case", notice: "dispute_accepted", payload });
  });
}

export function answerCase(ctx: Context, actor: Actor, allocationId: string, answer: string): Promise<AllocationView> {
  return onAllocation(ctx, actor, allocationId, async (tx, locked) => {
    if (!locked.openCases.some(isHoursCase)) throw conflict("no_open_dispute");
    await noteOnAllocation(tx, locked, { actorId: actor.userId, action: "case_answered", note: answer });
    const otherSide = actor.role === "professional" ? "organisation" : "professional";
    await sendAllocationNotice(tx, locked, otherSide, { kind: "case", notice: "case_answered" });
    refreshScreens(tx, { reviewers: true }, ["cases", "allocations"]);
  });
}

export function contestHours(
  ctx: Context,
  actor: Actor,
  allocationId: string,
  reason: string,
): Promise<AllocationView> {
  return onAllocation(ctx, actor, allocationId, async (tx, locked) => {
    const { openCases } = locked;
    const refusal = contestRefusal({ ...locked.allocation, shift: locked.allocation, openCases }, tx.now);
    if (refusal) throw conflict(refusal.code, refusal.details);
    await openCase(tx, locked, { kind: "contest", openedBy: actor.userId, reason });
    await sendAllocationNotice(tx, locked, "organisation", { kind: "case", notice: "hours_contested" });
  });
}
