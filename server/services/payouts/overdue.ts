import { addDays } from "date-fns/addDays";
import { addMilliseconds } from "date-fns/addMilliseconds";
import { and, eq, lt, lte, type SQL } from "drizzle-orm";
import { payouts, type PayoutRow } from "@/drizzle/payouts";
import { onlyRow } from "@/server/db/database";
import type { Context } from "@/server/services/context";
import { lockUnpaid } from "@/server/services/payouts/lock";
import { groupPayouts } from "@/server/services/payouts/queue";
import { changePayouts } from "@/server/services/payouts/state";
import { noteOnPayouts, sendDebtNotice } from "@/server/services/payouts/notices";
import { conflict, found } from "@/server/services/refused";
import { refreshScreens } from "@/server/services/signals";
import { sweepBatch, sweepEach } from "@/server/services/sweep-each";
import { overdueAfterDays } from "@/shared/rules/payouts";

const remindEveryDays = 7;

export function isOverdue(now: Date): SQL {
  return lt(payouts.overdueAt, now);
}

export function countOverdue(ctx: Context, orgId: string): Promise<number> {
  return ctx.db.$count(payouts, and(eq(payouts.orgId, orgId), isOverdue(ctx.clock.now())));
}

/** An organisation with an overdue payout cannot publish until it pays. */
export async function refuseIfOverdue(ctx: Context, orgId: string): Promise<void> {
  if ((await countOverdue(ctx, orgId)) > 0) throw conflict("payouts_overdue", { days: overdueAfterDays });
}

/** Reminds each organisation, of all its debts at once: on the pay day or halfway, when time is up, and weekly after. */
export async function remindOfDebts(ctx: Context): Promise<number> {
  const payers = await ctx.db
    .selectDistinct({ orgId: payouts.orgId })
    .from(payouts)
    .where(lte(payouts.remindAt, ctx.clock.now()))
    .limit(sweepBatch);
  return sweepEach(ctx, payers, async (tx, { orgId }) => {
    const due = await lockUnpaid(tx, eq(payouts.orgId, orgId), lte(payouts.remindAt, tx.now));
    const lateFrom = ({ overdueAt }: PayoutRow): Date => addMilliseconds(found(overdueAt), 1);
    const isLate = (payout: PayoutRow): boolean => lateFrom(payout) <= tx.now;
    const noticeFor = (payout: PayoutRow): "payout_overdue" | "pay_day" | "payout_reminder" => {
      if (isLate(payout)) return "payout_overdue";
      return payout.payDate ? "pay_day" : "payout_reminder";
    };
    for (const debts of groupPayouts(due, noticeFor)) await sendDebtNotice(tx, debts, noticeFor(onlyRow(debts).payout));
    const newlyLate = due.filter(({ payout }) => isLate(payout) && found(payout.remindAt) <= lateFrom(payout));
    await noteOnPayouts(tx, newlyLate, { actorId: null, action: "payout_overdue" });
    await changePayouts(tx, due, (payout) => ({
      remindAt: isLate(payout) ? addDays(tx.now, remindEveryDays) : lateFrom(payout),
    }));
    refreshScreens(tx, { orgId }, ["payouts"]);
    return due.length > 0;
  });
}
