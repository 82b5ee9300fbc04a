import type { Actor } from "@/server/services/actor";
import {
  lockAllocation,
  noteOnAllocation,
  sendAllocationNotice,
  type Locked,
} from "@/server/services/allocations/changes";
import { readAllocation, type AllocationView } from "@/server/services/allocations/queries";
import { award } from "@/server/services/approvals/award";
import { closeCases, openCase, openCaseKinds } from "@/server/services/cases/open-case";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { badValue, conflict } from "@/server/services/refused";
import { refreshScreens } from "@/server/services/signals";
import { contestRefusal, isHoursCase } from "@/shared/rules/approval";
import { hoursCaseKinds } from "@/shared/rules/vocabulary";

function onAllocation(
  ctx: Context,
  actor: Actor,
  allocationId: string,
  act: (tx: Transaction, locked: Locked) => Promise<void>,
): Promise<AllocationView> {
  return transact(ctx, async (tx) => {
    await act(tx, await lockAllocation(tx, allocationId, actor));
    return readAllocation(tx, actor, allocationId);
  });
}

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
    const actorId = actor.userId;
    await award(tx, locked, { minutes: agreedMinutes, final: false }, { actorId, action: "hours_disputed" });
    await openCase(tx, locked, { kind: "dispute", openedBy: actorId, reason });
    const payload = { amountCents: locked.allocation.awardedCents };
    await sendAllocationNotice(tx, locked, "professional", { kind: "case", notice: "hours_disputed", payload });
  });
}

export function acceptDispute(ctx: Context, actor: Actor, allocationId: string): Promise<AllocationView> {
  return onAllocation(ctx, actor, allocationId, async (tx, locked) => {
    if (!(await openCaseKinds(tx, locked)).includes("dispute")) throw conflict("no_open_dispute");
    await closeCases(tx, locked, { kinds: hoursCaseKinds, closedBy: actor.userId });
    const agreed = { minutes: locked.allocation.awardedMinutes ?? 0, final: true };
    await award(tx, locked, agreed, { actorId: actor.userId, action: "dispute_accepted" });
    const payload = { amountCents: locked.allocation.awardedCents };
    await sendAllocationNotice(tx, locked, "organisation", { kind: "case", notice: "dispute_accepted", payload });
  });
}

export function answerCase(ctx: Context, actor: Actor, allocationId: string, answer: string): Promise<AllocationView> {
  return onAllocation(ctx, actor, allocationId, async (tx, locked) => {
    if (!(await openCaseKinds(tx, locked)).some(isHoursCase)) throw conflict("no_open_dispute");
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
    const openCases = await openCaseKinds(tx, locked);
    const refusal = contestRefusal({ ...locked.allocation, shift: locked.allocation, openCases }, tx.now);
    if (refusal) throw conflict(refusal.code, refusal.details);
    await openCase(tx, locked, { kind: "contest", openedBy: actor.userId, reason });
    await sendAllocationNotice(tx, locked, "organisation", { kind: "case", notice: "hours_contested" });
  });
}
