import { addHours } from "date-fns/addHours";
import { and, asc, eq, gt, lte, sql, type SQL } from "drizzle-orm";
import { allocations } from "@/drizzle/allocations";
import { cases } from "@/drizzle/cases";
import { lockAllocation, sendAllocationNotice, type Locked } from "@/server/services/allocations/changes";
import { approveRecorded, withoutOpenCase } from "@/server/services/approvals/approve";
import type { Context, Transaction } from "@/server/services/context";
import { sweepBatch, sweepEach } from "@/server/services/sweep-each";
import { approvalWarningHours } from "@/shared/rules/approval";

/** Hours whose times are themselves with a reviewer, after an unanswered request, wait for that decision. */
async function sweepAwaiting(
  ctx: Context,
  deadline: SQL | undefined,
  handle: (tx: Transaction, locked: Locked) => Promise<void>,
): Promise<number> {
  const timesKnown = withoutOpenCase(ctx, eq(cases.kind, "unanswered_request"));
  const isDue = and(sql`${allocations.status} = 'checked_out'`, deadline, timesKnown);
  const due = await ctx.db
    .select({ id: allocations.id })
    .from(allocations)
    .where(isDue)
    .orderBy(asc(allocations.autoApproveAt))
    .limit(sweepBatch);
  return sweepEach(ctx, due, async (tx, { id }) => {
    const locked = await lockAllocation(tx, id);
    if ((await tx.db.$count(allocations, and(eq(allocations.id, id), isDue))) === 0) return false;
    await handle(tx, locked);
    return true;
  });
}

export function approveOverdueHours(ctx: Context): Promise<number> {
  const passed = lte(allocations.autoApproveAt, ctx.clock.now());
  return sweepAwaiting(ctx, passed, (tx, locked) => approveRecorded(tx, locked, null));
}

export function warnOfAutomaticApproval(ctx: Context): Promise<number> {
  const now = ctx.clock.now();
  const near = and(
    gt(allocations.autoApproveAt, now),
    lte(allocations.autoApproveAt, addHours(now, approvalWarningHours)),
    sql`${allocations.warnedOfDeadline} is distinct from ${allocations.autoApproveAt}`,
  );
  return sweepAwaiting(ctx, near, async (tx, locked) => {
    const { id, autoApproveAt, amountCents, flags } = locked.allocation;
    await tx.db.update(allocations).set({ warnedOfDeadline: autoApproveAt }).where(eq(allocations.id, id));
    const notice = flags.length > 0 ? "flagged_approval_near" : "approval_near";
    await sendAllocationNotice(tx, locked, "organisation", {
      kind: "attendance",
      notice,
      payload: { autoApproveAt, amountCents },
    });
  });
}
