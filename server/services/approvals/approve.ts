import { and, asc, eq, inArray, isNull, notExists, sql, type SQL } from "drizzle-orm";
import { allocations } from "@/drizzle/allocations";
import { cases } from "@/drizzle/cases";
import { payouts } from "@/drizzle/payouts";
import { onlyRow } from "@/server/db/database";
import { orgIdOf, type Actor } from "@/server/services/actor";
import { lockAllocation, sendAllocationNotice, type Locked } from "@/server/services/allocations/changes";
import { readAllocation, type AllocationView } from "@/server/services/allocations/queries";
import { award } from "@/server/services/approvals/award";
import { closeCases, openCaseKinds } from "@/server/services/cases/open-case";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { conflict } from "@/server/services/refused";
import type { approvalSummary } from "@/shared/contracts/approvals";
import type { Written } from "@/shared/contracts/route";
import { isHoursCase } from "@/shared/rules/approval";

type Summary = Written<typeof approvalSummary, "output">;
type Batch = Summary["unflagged"];

const largestBatch = 100;

/** Pays the recorded hours. If the professional has asked a reviewer for more, that case stays open. */
export async function approveRecorded(tx: Transaction, locked: Locked, actorId: string | null): Promise<void> {
  await closeCases(tx, locked, { kinds: ["dispute"], closedBy: actorId ?? undefined });
  const final = !(await openCaseKinds(tx, locked)).some(isHoursCase);
  const action = actorId ? "hours_approved" : "hours_approved_automatically";
  await award(tx, locked, { minutes: locked.allocation.minutesWorked ?? 0, final }, { actorId, action });
  const payload = { amountCents: locked.allocation.awardedCents };
  await sendAllocationNotice(tx, locked, actorId ? "professional" : "both", {
    kind: "attendance",
    notice: action,
    payload,
  });
}

export function approveHours(
  ctx: Context,
  actor: Actor,
  allocationId: string,
  seen: { amountCents?: number },
): Promise<AllocationView & { payoutToPayId: string | null }> {
  return transact(ctx, async (tx) => {
    const locked = await lockAllocation(tx, allocationId, actor);
    const { status, amountCents } = locked.allocation;
    const withdrawsDispute = status === "disputed" && (await openCaseKinds(tx, locked)).includes("dispute");
    if (status !== "checked_out" && !withdrawsDispute) throw conflict("not_awaiting_approval");
    if (seen.amountCents !== undefined && seen.amountCents !== amountCents) throw conflict("hours_changed");
    await approveRecorded(tx, locked, actor.userId);
    const [toPay] = await tx.db
      .select({ id: payouts.id })
      .from(payouts)
      .where(and(eq(payouts.allocationId, allocationId), eq(payouts.step, "pay")));
    return { ...(await readAllocation(tx, actor, allocationId)), payoutToPayId: toPay?.id ?? null };
  });
}

export function withoutOpenCase(ctx: Context, narrowedTo?: SQL): SQL {
  const open = and(eq(cases.allocationId, allocations.id), isNull(cases.closedAt), narrowedTo);
  return notExists(ctx.db.select({ id: cases.id }).from(cases).where(open));
}

function unflaggedBatch(ctx: Context, orgId: string): Promise<{ id: string; amountCents: number | null }[]> {
  const unflagged = and(sql`cardinality(${allocations.flags}) = 0`, withoutOpenCase(ctx));
  return ctx.db
    .select({ id: allocations.id, amountCents: allocations.amountCents })
    .from(allocations)
    .where(and(eq(allocations.orgId, orgId), eq(allocations.status, "checked_out"), unflagged))
    .orderBy(asc(allocations.startsAt), asc(allocations.shiftId), asc(allocations.id))
    .limit(largestBatch);
}

function sizeOf(rows: { amountCents: number | null }[]): Batch {
  return { count: rows.length, totalCents: rows.reduce((sum, row) => sum + (row.amountCents ?? 0), 0) };
}

export async function summariseApprovals(ctx: Context, actor: Actor): Promise<Summary> {
  const orgId = orgIdOf(actor);
  const awaiting = eq(allocations.status, "checked_out");
  const { count, totalCents, ...counts } = onlyRow(
    await ctx.db
      .select({
        count: sql<number>`count(*) filter (where ${awaiting})::int`,
        totalCents: sql<number>`coalesce(sum(${allocations.amountCents}) filter (where ${awaiting}), 0)::float8`,
        flaggedCount: sql<number>`count(*) filter (where ${awaiting} and cardinality(${allocations.flags}) > 0)::int`,
        disputedCount: sql<number>`count(*) filter (where not ${awaiting})::int`,
      })
      .from(allocations)
      .where(and(eq(allocations.orgId, orgId), inArray(allocations.status, ["checked_out", "disputed"]))),
  );
  return { ...counts, awaiting: { count, totalCents }, unflagged: sizeOf(await unflaggedBatch(ctx, orgId)) };
}

export function approveUnflagged(ctx: Context, actor: Actor, seen: Batch): Promise<Batch> {
  return transact(ctx, async (tx) => {
    const batch: Locked[] = [];
    for (const { id } of await unflaggedBatch(tx, orgIdOf(actor))) batch.push(await lockAllocation(tx, id));
    const stillClean = batch.map((locked) => locked.allocation).filter((row) => row.status === "checked_out");
    const size = sizeOf(stillClean);
    if (size.count !== batch.length || size.count !== seen.count || size.totalCents !== seen.totalCents) {
      throw conflict("hours_changed");
    }
    for (const locked of batch) await approveRecorded(tx, locked, actor.userId);
    return size;
  });
}
