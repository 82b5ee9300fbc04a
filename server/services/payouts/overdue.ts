import { addDays } from "date-fns/addDays";
import { and, eq, lt, lte, ne, type SQL } from "drizzle-orm";
import { payouts } from "@/drizzle/payouts";
import type { Context } from "@/server/services/context";
import { lockPayout } from "@/server/services/payouts/lock";
import { noteOnPayout, sendPayoutNotice, updatePayout } from "@/server/services/payouts/state";
import { conflict } from "@/server/services/refused";
import { sweepBatch, sweepEach } from "@/server/services/sweep-each";
import { overdueAfterDays, overdueAfterMs } from "@/shared/rules/payouts";

const remindEveryDays = 7;

/** The last instant at which paying is still on time. */
export function payBy(waitingSince: Date): Date {
  return new Date(waitingSince.getTime() + overdueAfterMs);
}

export function isOverdue(now: Date): SQL | undefined {
  return and(ne(payouts.status, "paid"), lt(payouts.waitingSince, new Date(now.getTime() - overdueAfterMs)));
}

export function countOverdue(ctx: Context, orgId: string): Promise<number> {
  return ctx.db.$count(payouts, and(eq(payouts.orgId, orgId), isOverdue(ctx.clock.now())));
}

/** An organisation that has kept someone waiting for more than 14 days cannot publish until it pays. */
export async function refuseIfOverdue(ctx: Context, orgId: string): Promise<void> {
  if ((await countOverdue(ctx, orgId)) > 0) throw conflict("payouts_overdue", { days: overdueAfterDays });
}

/** Reminds the organisation halfway to the deadline, when it passes, and weekly from then on. */
export async function remindOfDebts(ctx: Context): Promise<number> {
  const due = await ctx.db
    .select({ id: payouts.id })
    .from(payouts)
    .where(lte(payouts.remindAt, ctx.clock.now()))
    .limit(sweepBatch);
  return sweepEach(ctx, due, async (tx, { id }) => {
    const locked = await lockPayout(tx, id);
    const { remindAt, waitingSince } = locked.payout;
    if (!remindAt || !waitingSince || remindAt > tx.now) return false;
    const overdueAt = new Date(payBy(waitingSince).getTime() + 1);
    const overdue = tx.now >= overdueAt;
    await updatePayout(tx, locked, { remindAt: overdue ? addDays(tx.now, remindEveryDays) : overdueAt });
    await sendPayoutNotice(tx, locked, "organisation", overdue ? "payout_overdue" : "payout_reminder");
    if (overdue && remindAt <= overdueAt) await noteOnPayout(tx, locked, { actorId: null, action: "payout_overdue" });
    return true;
  });
}
