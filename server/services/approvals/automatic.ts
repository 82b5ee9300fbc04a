import { addHours } from "date-fns/addHours";
import { and, asc, eq, gt, lte, sql, type SQL } from "drizzle-orm";
import { allocations } from "@/drizzle/allocations";
import { changeAllocation, sendAllocationNotice } from "@/server/services/allocations/changes";
import {
  changeRequests,
  lockWithFacts,
  timesOf,
  waitingRequests,
  type LockedWithFacts,
} from "@/server/services/allocations/facts";
import { approveRecorded } from "@/server/services/approvals/approve";
import { reworkHours } from "@/server/services/attendance/rework";
import { escalateRequests } from "@/server/services/attendance/timed-rules";
import type { Context, Transaction } from "@/server/services/context";
import { sweepBatch, sweepEach } from "@/server/services/sweep-each";
import { approvalWarningHours } from "@/shared/rules/approval";

async function sweepAwaiting(
  ctx: Context,
  deadline: SQL | undefined,
  handle: (tx: Transaction, locked: LockedWithFacts) => Promise<void>,
): Promise<number> {
  const isDue = and(sql`${allocations.status} = 'checked_out'`, deadline);
  const due = await ctx.db
    .select({ id: allocations.id })
    .from(allocations)
    .where(isDue)
    .orderBy(asc(allocations.autoApproveAt))
    .limit(sweepBatch);
  return sweepEach(ctx, due, async (tx, { id }) => {
    const locked = await lockWithFacts(tx, id);
    if ((await tx.db.$count(allocations, and(eq(allocations.id, id), isDue))) === 0) return false;
    await handle(tx, locked);
    return true;
  });
}

/** Her own word is taken where it lowers the hours. Where it raises them, a reviewer decides. */
async function settleOpenQuestions(tx: Transaction, locked: LockedWithFacts): Promise<void> {
  const { recorded, requested } = timesOf(locked);
  if (!recorded || !requested) return;
  if (requested.minutes > recorded.minutes) return escalateRequests(tx, locked, waitingRequests(locked));
  await changeRequests(tx, waitingRequests(locked), { status: "accepted" });
  await reworkHours(tx, locked, { actorId: null, action: "asked_times_accepted" });
}

export function approveOverdueHours(ctx: Context): Promise<number> {
  return sweepAwaiting(ctx, lte(allocations.autoApproveAt, ctx.clock.now()), async (tx, locked) => {
    await settleOpenQuestions(tx, locked);
    await approveRecorded(tx, locked, null);
  });
}

export function warnOfAutomaticApproval(ctx: Context): Promise<number> {
  const now = ctx.clock.now();
  const near = and(
    gt(allocations.autoApproveAt, now),
    lte(allocations.autoApproveAt, addHours(now, approvalWarningHours)),
    sql`${allocations.warnedOfDeadline} is distinct from ${allocations.autoApproveAt}`,
  );
  return sweepAwaiting(ctx, near, async (tx, locked) => {
    const { autoApproveAt, flags } = locked.allocation;
    const recordedCents = locked.allocation.amountCents ?? 0;
    const amountCents = Math.min(recordedCents, timesOf(locked).requested?.amountCents ?? recordedCents);
    await changeAllocation(tx, locked, { warnedOfDeadline: autoApproveAt });
    const notice = flags.length > 0 ? "flagged_approval_near" : "approval_near";
    await sendAllocationNotice(tx, locked, "organisation", {
      kind: "attendance",
      notice,
      payload: { autoApproveAt, amountCents },
    });
  });
}
