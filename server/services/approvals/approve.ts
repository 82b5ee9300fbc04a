import { and, asc, eq, inArray, isNull, notExists, sql } from "drizzle-orm";
import { allocations } from "@/drizzle/allocations";
import { timeRequests } from "@/drizzle/attendance";
import { cases } from "@/drizzle/cases";
import { payouts } from "@/drizzle/payouts";
import { onlyRow } from "@/server/db/database";
import { statement, type Given } from "@/server/db/statement";
import { orgIdOf, type Actor } from "@/server/services/actor";
import { sendAllocationNotice } from "@/server/services/allocations/changes";
import { lockWithFacts, waitingRequests, type LockedWithFacts } from "@/server/services/allocations/facts";
import { readAllocation, type AllocationView } from "@/server/services/allocations/queries";
import { awardHours } from "@/server/services/awards/award";
import { closeCases } from "@/server/services/cases/open-case";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { conflict } from "@/server/services/refused";
import type { approvalSummary, approveHours as approveContract } from "@/shared/contracts/approvals";
import type { Read, Written } from "@/shared/contracts/route";
import { isHoursCase, mostShortMinutes } from "@/shared/rules/approval";
import { hoursFor } from "@/shared/rules/hours";
import { hoursCaseKinds } from "@/shared/rules/vocabulary";

type Summary = Written<typeof approvalSummary, "output">;
type Batch = Summary["unflagged"];

const largestBatch = 100;

/** Pays the recorded hours. While a case about them stays open, the award is not final. */
export async function approveRecorded(tx: Transaction, locked: LockedWithFacts, actorId: string | null): Promise<void> {
  const { minutesWorked, awardedMinutes } = locked.allocation;
  // Only a reviewer goes below what was agreed.
  const minutes = Math.max(minutesWorked ?? 0, awardedMinutes ?? 0);
  const action = actorId ? "hours_approved" : "hours_approved_automatically";
  await awardHours(tx, locked, { minutes, final: !locked.openCases.some(isHoursCase) }, { actorId, action });
  const payload = { amountCents: hoursFor(locked.allocation, minutes).amountCents };
  await sendAllocationNotice(tx, locked, actorId ? "professional" : "both", {
    kind: "attendance",
    notice: action,
    payload,
  });
}

export function refuseOpenQuestion(locked: LockedWithFacts): void {
  const [question] = waitingRequests(locked);
  if (question) throw conflict("open_question", { requestId: question.id });
}

export function approveHours(
  ctx: Context,
  actor: Actor,
  allocationId: string,
  seen: Read<typeof approveContract, "body">,
): Promise<AllocationView & { payoutToPayId: string | null }> {
  return transact(ctx, async (tx) => {
    const locked = await lockWithFacts(tx, allocationId, actor);
    const { status, amountCents } = locked.allocation;
    const isDisputed = locked.openCases.includes("dispute");
    if (isDisputed && !seen.withdrawDispute) throw conflict("in_dispute");
    if (!isDisputed && status !== "checked_out") throw conflict("not_awaiting_approval");
    refuseOpenQuestion(locked);
    if (seen.amountCents !== undefined && seen.amountCents !== amountCents) throw conflict("hours_changed");

    if (isDisputed) await closeCases(tx, locked, { kinds: ["dispute"], closedBy: actor.userId });
    await approveRecorded(tx, locked, actor.userId);
    const [toPay] = await newestToPay(tx.db, { allocationId });
    return { ...(await readAllocation(tx, actor, allocationId)), payoutToPayId: toPay?.id ?? null };
  });
}

const newestToPay = statement((db, given: Given<{ allocationId: string }>) =>
  db
    .select({ id: payouts.id })
    .from(payouts)
    .where(and(eq(payouts.allocationId, given("allocationId")), eq(payouts.step, "pay")))
    .orderBy(sql`${payouts.id} desc`),
);

const plainHours = statement((db, given: Given<{ orgId: string }>) => {
  const inCase = and(
    eq(cases.allocationId, allocations.id),
    isNull(cases.closedAt),
    inArray(cases.kind, [...hoursCaseKinds]),
  );
  const asked = and(eq(timeRequests.allocationId, allocations.id), sql`${timeRequests.status} = 'pending'`);
  const scheduled = sql`round(extract(epoch from ${allocations.endsAt} - ${allocations.startsAt}) / 60)`;
  return db
    .select({ id: allocations.id, amountCents: allocations.amountCents })
    .from(allocations)
    .where(
      and(
        eq(allocations.orgId, given("orgId")),
        sql`${allocations.status} = 'checked_out' and cardinality(${allocations.flags}) = 0`,
        sql`${scheduled} - ${allocations.minutesWorked} <= ${mostShortMinutes}`,
        notExists(db.select({ id: cases.id }).from(cases).where(inCase)),
        notExists(db.select({ id: timeRequests.id }).from(timeRequests).where(asked)),
      ),
    )
    .orderBy(asc(allocations.startsAt), asc(allocations.shiftId), asc(allocations.id))
    .limit(largestBatch);
});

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
  return { ...counts, awaiting: { count, totalCents }, unflagged: sizeOf(await plainHours(ctx.db, { orgId })) };
}

export function approveUnflagged(ctx: Context, actor: Actor, seen: Batch): Promise<Batch> {
  return transact(ctx, async (tx) => {
    const own = { orgId: orgIdOf(actor) };
    const batch: LockedWithFacts[] = [];
    for (const { id } of await plainHours(tx.db, own)) batch.push(await lockWithFacts(tx, id));
    // Read again under the locks, since a request or a colleague may have got there first.
    const still = await plainHours(tx.db, own);
    const size = sizeOf(still);
    const unchanged = still.length === batch.length && still.every(({ id }, at) => id === batch[at]?.allocation.id);
    if (!unchanged || size.count !== seen.count || size.totalCents !== seen.totalCents) throw conflict("hours_changed");
    for (const locked of batch) await approveRecorded(tx, locked, actor.userId);
    return size;
  });
}
