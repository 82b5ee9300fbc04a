import type { Actor } from "@/server/services/actor";
import { changeAllocation, sendAllocationNotice } from "@/server/services/allocations/changes";
import { changeRequests, lockWithFacts, timesOf, waitingRequests } from "@/server/services/allocations/facts";
import { readAllocation, type AllocationView } from "@/server/services/allocations/queries";
import { awardHours } from "@/server/services/awards/award";
import { closeCases } from "@/server/services/cases/open-case";
import { transact, type Context } from "@/server/services/context";
import { releasePayouts } from "@/server/services/payouts/corrections";
import { badValue, conflict } from "@/server/services/refused";
import { decidableMinutes, isHoursCase } from "@/shared/rules/approval";
import { awaitsArrival } from "@/shared/rules/attendance";
import { hoursFor } from "@/shared/rules/hours";
import { hoursCaseKinds } from "@/shared/rules/vocabulary";

export function resolveHours(
  ctx: Context,
  actor: Actor,
  allocationId: string,
  { minutes, reason }: { minutes: number; reason: string },
): Promise<AllocationView> {
  return transact(ctx, async (tx) => {
    const locked = await lockWithFacts(tx, allocationId);
    const before = locked.allocation;
    if (!locked.openCases.some(isHoursCase)) throw conflict("no_open_dispute");
    const { least, most } = decidableMinutes(before, timesOf(locked), before.awardedMinutes);
    if (minutes < least) throw badValue({ code: "less_than_agreed", details: { minutes: least } }, "minutes");
    if (minutes > most) throw badValue({ code: "more_than_possible", details: { minutes: most } }, "minutes");

    const wasHeld = locked.openCases.includes("late_evidence");
    await closeCases(tx, locked, { kinds: hoursCaseKinds, closedBy: actor.userId, decision: reason });
    await changeRequests(tx, waitingRequests(locked), { status: "lapsed" });
    const act = { actorId: actor.userId, note: reason };
    if (minutes === 0 && (awaitsArrival(before) || before.status === "cancelled")) {
      await changeAllocation(
        tx,
        locked,
        { awardedMinutes: 0, decidedAt: tx.now },
        { ...act, action: "nothing_awarded" },
      );
    } else {
      await awardHours(tx, locked, { minutes, final: true }, { ...act, action: "hours_decided" });
    }
    if (wasHeld) await releasePayouts(tx, locked);

    const { overpaidCents } = locked.allocation;
    const notice = overpaidCents > before.overpaidCents ? "hours_overpaid" : "hours_decided";
    await sendAllocationNotice(tx, locked, "both", {
      kind: "case",
      notice,
      payload: { ...hoursFor(before, minutes), overpaidCents },
    });
    return readAllocation(tx, actor, allocationId);
  });
}
