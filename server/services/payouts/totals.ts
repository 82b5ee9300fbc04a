import { subDays } from "date-fns/subDays";
import { and, eq, gt, gte, inArray, isNull, lte, or, sql, type SQL } from "drizzle-orm";
import { organisations } from "@/drizzle/organisations";
import { payouts } from "@/drizzle/payouts";
import { onlyRow } from "@/server/db/database";
import { orgIdOf, type Actor } from "@/server/services/actor";
import type { Context } from "@/server/services/context";
import { isOverdue } from "@/server/services/payouts/overdue";
import type * as contracts from "@/shared/contracts/payments";
import type { Written } from "@/shared/contracts/route";
import { siteDate } from "@/shared/rules/schedule";

const paidWindowDays = 30;

/** Written out, as the indexes of unpaid payouts need it. */
export const isUnpaid = sql`${payouts.status} <> 'paid'`;

/** Of the payouts that can be sent, those whose pay date has come and those that would be paid early. */
export function payableAt(now: Date): Record<"isDue" | "isLater", SQL | undefined> {
  const isPayable = inArray(payouts.step, ["pay", "send"]);
  return {
    isDue: and(isPayable, or(isNull(payouts.payDayAt), lte(payouts.payDayAt, now))),
    isLater: and(isPayable, gt(payouts.payDayAt, now)),
  };
}

export function workedIn(month: string): SQL {
  const first = sql`${`${month}-01`}::date`;
  return sql`${payouts.siteDate} >= ${first} and ${payouts.siteDate} < ${first} + interval '1 month'`;
}

/** The first date of payment that "paid in 30 days" covers, in the total and in its list. */
export function paidLatelyFrom(ctx: Context): string {
  return siteDate(subDays(ctx.clock.now(), paidWindowDays), "America/Sao_Paulo");
}

export function centsOf(which: SQL | undefined): SQL<number> {
  return sql`coalesce(sum(${payouts.amountCents}) filter (where ${which}), 0)::float8`;
}

function totalOf(which: SQL | undefined): { count: SQL<number>; cents: SQL<number> } {
  return { count: sql<number>`(count(*) filter (where ${which}))::int`, cents: centsOf(which) };
}

export async function readPaymentTotals(
  ctx: Context,
  actor: Actor,
): Promise<Written<typeof contracts.readPaymentTotals, "output">> {
  const now = ctx.clock.now();
  const from = paidLatelyFrom(ctx);
  // Nothing is recorded before its date of payment, so the index on `paidAt` narrows the search.
  const paidLately = and(
    sql`${payouts.status} = 'paid'`,
    gte(payouts.paidAt, new Date(from)),
    gte(payouts.paidOn, from),
  );
  const { isDue } = payableAt(now);
  const people = sql<number>`(count(distinct ${payouts.professionalId}) filter (where ${isDue}))::int`;
  return onlyRow(
    await ctx.db
      .select({
        pending: totalOf(eq(payouts.status, "pending")),
        processing: totalOf(eq(payouts.status, "processing")),
        failed: totalOf(eq(payouts.status, "failed")),
        paid: totalOf(paidLately),
        overdue: totalOf(isOverdue(now)),
        due: { ...totalOf(isDue), people },
      })
      .from(payouts)
      .where(and(eq(payouts.orgId, orgIdOf(actor)), or(isUnpaid, paidLately))),
  );
}

export async function listPayers(ctx: Context, actor: Actor): Promise<Written<typeof contracts.listPayers, "output">> {
  const items = await ctx.db
    .selectDistinct({ id: organisations.id, legalName: organisations.legalName })
    .from(payouts)
    .innerJoin(organisations, eq(organisations.id, payouts.orgId))
    .where(eq(payouts.professionalId, actor.userId))
    .orderBy(organisations.legalName);
  return { items, nextCursor: null };
}
