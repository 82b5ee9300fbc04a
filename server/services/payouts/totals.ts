import { subDays } from "date-fns/subDays";
import { subYears } from "date-fns/subYears";
import { and, count, desc, eq, gte, isNotNull, ne, or, sql, type SQL } from "drizzle-orm";
import { allocations } from "@/drizzle/allocations";
import { organisations } from "@/drizzle/organisations";
import { payoutAttempts, payouts } from "@/drizzle/payouts";
import { onlyRow } from "@/server/db/database";
import { orgIdOf, type Actor } from "@/server/services/actor";
import type { Context } from "@/server/services/context";
import { countOverdue, isOverdue } from "@/server/services/payouts/overdue";
import { notFound } from "@/server/services/refused";
import type * as contracts from "@/shared/contracts/payments";
import type { Written } from "@/shared/contracts/route";

const paidWindowDays = 30;
const recordSample = { least: 3, most: 50 };

function totalOf(which: SQL | undefined): { count: SQL<number>; cents: SQL<number> } {
  return {
    count: sql<number>`(count(*) filter (where ${which}))::int`,
    cents: sql<number>`coalesce(sum(${payouts.amountCents}) filter (where ${which}), 0)::float8`,
  };
}

export async function readPaymentTotals(
  ctx: Context,
  actor: Actor,
): Promise<Written<typeof contracts.readPaymentTotals, "output">> {
  const now = ctx.clock.now();
  const paidLately = and(eq(payouts.status, "paid"), gte(payouts.paidAt, subDays(now, paidWindowDays)));
  return onlyRow(
    await ctx.db
      .select({
        pending: totalOf(eq(payouts.status, "pending")),
        processing: totalOf(eq(payouts.status, "processing")),
        failed: totalOf(eq(payouts.status, "failed")),
        paid: totalOf(paidLately),
        overdue: totalOf(isOverdue(now)),
      })
      .from(payouts)
      .where(and(eq(payouts.orgId, orgIdOf(actor)), or(ne(payouts.status, "paid"), paidLately))),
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

export async function readPaymentRecord(
  ctx: Context,
  orgId: string,
): Promise<Written<typeof contracts.readPaymentRecord, "output">> {
  if ((await ctx.db.$count(organisations, eq(organisations.id, orgId))) === 0) throw notFound();
  const recent = ctx.db
    .select({ minutes: sql`extract(epoch from ${payouts.paidAt} - ${allocations.checkOutAt}) / 60`.as("minutes") })
    .from(payouts)
    .innerJoin(allocations, eq(allocations.id, payouts.allocationId))
    .where(and(eq(payouts.orgId, orgId), eq(payouts.status, "paid"), isNotNull(allocations.checkOutAt)))
    .orderBy(desc(payouts.paidAt))
    .limit(recordSample.most)
    .as("recent");
  const median = sql<number>`greatest(0, round(percentile_cont(0.5) within group (order by ${recent.minutes})))::int`;
  const { sampleSize, medianMinutes } = onlyRow(
    await ctx.db.select({ sampleSize: count(), medianMinutes: median }).from(recent),
  );
  const voidedThisYear = and(
    eq(payoutAttempts.status, "reversed"),
    gte(payoutAttempts.endedAt, subYears(ctx.clock.now(), 1)),
  );
  const voided = await ctx.db
    .select({ voidedCount: count() })
    .from(payoutAttempts)
    .innerJoin(payouts, eq(payouts.id, payoutAttempts.payoutId))
    .where(and(voidedThisYear, eq(payouts.orgId, orgId)));
  return {
    typicalMinutes: sampleSize >= recordSample.least ? medianMinutes : null,
    sampleSize,
    overdueCount: await countOverdue(ctx, orgId),
    ...onlyRow(voided),
  };
}
