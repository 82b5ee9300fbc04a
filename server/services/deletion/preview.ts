import { addHours } from "date-fns/addHours";
import { and, eq, gt, max, sql, type SQL } from "drizzle-orm";
import { allocations } from "@/drizzle/allocations";
import { applications } from "@/drizzle/applications";
import { suspensions } from "@/drizzle/credentials";
import { orgMembers } from "@/drizzle/organisations";
import { shifts } from "@/drizzle/shifts";
import { onlyRow } from "@/server/db/database";
import {
  atWork,
  claimDays,
  mayYetBeClaimed,
  publishedAhead,
  stillAhead,
  unsettledOf,
} from "@/server/services/deletion/standing";
import type { Actor } from "@/server/services/actor";
import type { Context } from "@/server/services/context";
import type * as contracts from "@/shared/contracts/accounts";
import type { Written } from "@/shared/contracts/route";

type DeletionPreview = Written<typeof contracts.previewDeletion, "output">;

const nothingAtStake: DeletionPreview = {
  blocker: null,
  blockedUntil: null,
  owedCents: 0,
  allocationsCancelled: 0,
  applicationsWithdrawn: 0,
  shiftsCancelled: 0,
  closesOrganisation: false,
  keepsCpfHash: false,
};

async function debtsOn(ctx: Context, unsettled: SQL): Promise<{ owedCents: number; unsettledCount: number }> {
  const paidCents = sql`(select coalesce(sum(payouts.amount_cents), 0) from payouts
    where payouts.allocation_id = allocations.id and payouts.status = 'paid')`;
  const worthCents = sql`greatest(allocations.amount_cents, allocations.awarded_cents)`;
  return onlyRow(
    await ctx.db
      .select({
        owedCents: sql<number>`coalesce(sum(${worthCents} - ${paidCents}), 0)::float8`,
        unsettledCount: sql<number>`count(*)::int`,
      })
      .from(allocations)
      .where(unsettled),
  );
}

async function forProfessional(ctx: Context, userId: string): Promise<DeletionPreview> {
  const now = ctx.clock.now();
  const theirs = eq(allocations.professionalId, userId);
  const waiting = await ctx.db
    .select({ id: applications.id })
    .from(applications)
    .innerJoin(shifts, eq(shifts.id, applications.shiftId))
    .where(and(eq(applications.professionalId, userId), eq(applications.status, "applied"), gt(shifts.endsAt, now)));
  return {
    ...nothingAtStake,
    blocker: (await ctx.db.$count(allocations, and(theirs, atWork(now)))) > 0 ? "checked_in_now" : null,
    owedCents: (await debtsOn(ctx, unsettledOf("professionalId", userId))).owedCents,
    allocationsCancelled: await ctx.db.$count(allocations, and(theirs, stillAhead(now))),
    applicationsWithdrawn: waiting.length,
    keepsCpfHash: (await ctx.db.$count(suspensions, eq(suspensions.userId, userId))) > 0,
  };
}

async function forManager(ctx: Context, orgId: string): Promise<DeletionPreview> {
  if ((await ctx.db.$count(orgMembers, eq(orgMembers.orgId, orgId))) > 1) return nothingAtStake;
  const { owedCents, unsettledCount } = await debtsOn(ctx, unsettledOf("orgId", orgId));
  const unsettled = owedCents > 0 ? "organisation_owes" : "organisation_unsettled";
  const { lastEnd } = onlyRow(
    await ctx.db
      .select({ lastEnd: max(allocations.endsAt) })
      .from(allocations)
      .where(and(eq(allocations.orgId, orgId), mayYetBeClaimed(ctx.clock.now()))),
  );
  return {
    ...nothingAtStake,
    blocker: unsettledCount > 0 ? unsettled : lastEnd && "no_show_open",
    blockedUntil: lastEnd && addHours(lastEnd, claimDays * 24),
    owedCents,
    shiftsCancelled: await ctx.db.$count(shifts, publishedAhead(orgId, ctx.clock.now())),
    closesOrganisation: true,
  };
}

export async function previewDeletion(ctx: Context, { role, userId, orgId }: Actor): Promise<DeletionPreview> {
  if (role === "professional") return forProfessional(ctx, userId);
  return orgId ? forManager(ctx, orgId) : nothingAtStake;
}
