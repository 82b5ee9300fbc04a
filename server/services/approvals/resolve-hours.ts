import type { Actor } from "@/server/services/actor";
import { changeAllocation, lockAllocation, sendAllocationNotice } from "@/server/services/allocations/changes";
import { readAllocation, type AllocationView } from "@/server/services/allocations/queries";
import { award } from "@/server/services/approvals/award";
import { closeCases } from "@/server/services/cases/open-case";
import { transact, type Context } from "@/server/services/context";
import { badValue, conflict } from "@/server/services/refused";
import { scheduledMinutes } from "@/shared/rules/schedule";
import { hoursCaseKinds } from "@/shared/rules/vocabulary";

export function resolveHours(
  ctx: Context,
  actor: Actor,
  allocationId: string,
  { minutes, reason }: { minutes: number; reason: string },
): Promise<AllocationView> {
  return transact(ctx, async (tx) => {
    const locked = await lockAllocation(tx, allocationId);
    const closing = { kinds: hoursCaseKinds, closedBy: actor.userId, decision: reason };
    if ((await closeCases(tx, locked, closing)) === 0) throw conflict("no_open_dispute");

    const { status, awardedMinutes, minutesWorked } = locked.allocation;
    const least = awardedMinutes ?? 0;
    const most = Math.max(scheduledMinutes(locked.allocation), minutesWorked ?? 0);
    if (minutes < least) throw badValue({ code: "less_than_agreed", details: { minutes: least } }, "minutes");
    if (minutes > most) throw badValue({ code: "more_than_possible", details: { minutes: most } }, "minutes");

    const act = { actorId: actor.userId, note: reason };
    if (minutes === 0 && (status === "no_show" || status === "cancelled")) {
      await changeAllocation(tx, locked, { awardedMinutes: 0 }, { ...act, action: "nothing_awarded" });
    } else {
      await award(tx, locked, { minutes, final: true }, { ...act, action: "hours_decided" });
    }
    const payload = { minutes, amountCents: locked.allocation.awardedCents };
    await sendAllocationNotice(tx, locked, "both", { kind: "case", notice: "hours_decided", payload });
    return readAllocation(tx, actor, allocationId);
  });
}
