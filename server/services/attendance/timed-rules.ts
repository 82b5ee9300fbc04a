import { subHours } from "date-fns/subHours";
import { subMilliseconds } from "date-fns/subMilliseconds";
import { and, eq, lte, notExists, sql } from "drizzle-orm";
import { allocations } from "@/drizzle/allocations";
import { timeRequests, type TimeRequestRow } from "@/drizzle/attendance";
import { changeAllocation, sendAllocationNotice } from "@/server/services/allocations/changes";
import {
  changeRequests,
  lockWithFacts,
  waitingRequests,
  type LockedWithFacts,
} from "@/server/services/allocations/facts";
import { reworkHours } from "@/server/services/attendance/rework";
import { openCase } from "@/server/services/cases/open-case";
import type { Context, Transaction } from "@/server/services/context";
import { sweepBatch, sweepEach } from "@/server/services/sweep-each";
import { autoCloseAfterMs, noShowAfterMs, requestAnswerHours } from "@/shared/rules/attendance";

const unanswered = sql`${timeRequests.status} = 'pending' and ${timeRequests.escalatedAt} is null`;

/** Someone who has told the manager that they are there is not marked absent while the manager can still answer. */
export async function markNoShows(ctx: Context): Promise<number> {
  const dueBy = subMilliseconds(ctx.clock.now(), noShowAfterMs);
  const asked = ctx.db
    .select({ id: timeRequests.id })
    .from(timeRequests)
    .where(and(eq(timeRequests.allocationId, allocations.id), eq(timeRequests.kind, "check_in"), unanswered));
  const late = and(lte(allocations.startsAt, dueBy), lte(allocations.confirmedAt, dueBy));
  const due = await ctx.db
    .select({ id: allocations.id })
    .from(allocations)
    .where(and(sql`${allocations.status} = 'confirmed'`, late, notExists(asked)))
    .limit(sweepBatch);
  return sweepEach(ctx, due, async (tx, { id }) => {
    const locked = await lockWithFacts(tx, id);
    const arrival = waitingRequests(locked).find(({ kind }) => kind === "check_in");
    if (locked.allocation.status !== "confirmed" || (arrival && !arrival.escalatedAt)) return false;
    await changeAllocation(tx, locked, { move: "miss" }, { actorId: null, action: "marked_no_show" });
    await sendAllocationNotice(tx, locked, "professional", { kind: "attendance", notice: "you_no_show" });
    await sendAllocationNotice(tx, locked, "organisation", { kind: "attendance", notice: "no_show" });
    return true;
  });
}

export async function closeForgottenCheckOuts(ctx: Context): Promise<number> {
  const dueBy = subMilliseconds(ctx.clock.now(), autoCloseAfterMs);
  const due = await ctx.db
    .select({ id: allocations.id })
    .from(allocations)
    .where(and(sql`${allocations.status} = 'checked_in'`, lte(allocations.endsAt, dueBy)))
    .limit(sweepBatch);
  return sweepEach(ctx, due, async (tx, { id }) => {
    const locked = await lockWithFacts(tx, id);
    const { status, endsAt } = locked.allocation;
    if (status !== "checked_in") return false;
    const act = { actorId: null, action: "closed_automatically", facts: { at: endsAt } } as const;
    await reworkHours(tx, locked, act, { unstored: [{ type: "auto_close" }] });
    await sendAllocationNotice(tx, locked, "professional", { kind: "attendance", notice: "you_forgot_check_out" });
    return true;
  });
}

export async function escalateRequests(
  tx: Transaction,
  locked: LockedWithFacts,
  requests: TimeRequestRow[],
): Promise<void> {
  const fresh = requests.filter(({ escalatedAt }) => !escalatedAt);
  if (!fresh[0]) return;
  await changeRequests(tx, fresh, { escalatedAt: tx.now });
  await openCase(tx, locked, { kind: "unanswered_request" });
  await sendAllocationNotice(tx, locked, "both", {
    kind: "case",
    notice: "time_unanswered",
    payload: { at: fresh[0].at },
  });
}

/** Releasing the slot is not an answer, so such a request goes to the reviewers too. */
export async function escalateUnansweredRequests(ctx: Context): Promise<number> {
  const due = await ctx.db
    .select()
    .from(timeRequests)
    .where(and(unanswered, lte(timeRequests.askedAt, subHours(ctx.clock.now(), requestAnswerHours))))
    .limit(sweepBatch);
  return sweepEach(ctx, due, async (tx, { id, allocationId }) => {
    const locked = await lockWithFacts(tx, allocationId);
    const stillDue = waitingRequests(locked).filter((request) => request.id === id && !request.escalatedAt);
    await escalateRequests(tx, locked, stillDue);
    return stillDue.length > 0;
  });
}
