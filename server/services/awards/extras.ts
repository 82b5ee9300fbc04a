import { subHours } from "date-fns/subHours";
import { and, eq, isNull, lte, sql } from "drizzle-orm";
import type { z } from "zod";
import { allocations } from "@/drizzle/allocations";
import { extras, type ExtraRow } from "@/drizzle/awards";
import { onlyRow } from "@/server/db/database";
import { rowUpdater } from "@/server/db/update-row";
import type { Actor } from "@/server/services/actor";
import {
  lockAllocation,
  noteOnAllocation,
  sendAllocationNotice,
  type Locked,
} from "@/server/services/allocations/changes";
import { onAllocation } from "@/server/services/allocations/facts";
import {
  allocationsVisibleTo,
  readAllocation,
  withAllocations,
  type AllocationView,
} from "@/server/services/allocations/queries";
import { awardExtra, closeOverpayment } from "@/server/services/awards/award";
import { closeCases, openCase } from "@/server/services/cases/open-case";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { cutPage, keyset } from "@/server/services/paging";
import { badValue, conflict, found } from "@/server/services/refused";
import { sweepBatch, sweepEach } from "@/server/services/sweep-each";
import type * as contracts from "@/shared/contracts/extras";
import type { Page, PageQuery } from "@/shared/contracts/fields";
import type { Read } from "@/shared/contracts/route";
import { requestAnswerHours } from "@/shared/rules/attendance";
import { extraAwardRefusal, overtimeAskRefusal } from "@/shared/rules/extras";
import { maxPayCents } from "@/shared/rules/shift-terms";

type ExtraView = z.input<typeof contracts.extra>;
type NewExtra = Read<typeof contracts.addExtra, "body">;

const updateExtra = rowUpdater(extras);
const isAsked = sql`${extras.status} = 'asked'`;

async function store(tx: Transaction, actor: Actor, locked: Locked, sent: NewExtra): Promise<ExtraRow> {
  const made = { allocationId: locked.allocation.id, createdBy: actor.userId, createdAt: tx.now };
  return onlyRow(
    await tx.db
      .insert(extras)
      .values({ ...sent, ...made, status: "asked" })
      .returning(),
  );
}

async function grant(
  tx: Transaction,
  actor: Actor,
  locked: Locked,
  asked: ExtraRow,
  { amountCents = asked.amountCents, reason }: Read<typeof contracts.acceptExtra, "body">,
): Promise<ExtraRow> {
  if (locked.allocation.extraCents + amountCents > maxPayCents) {
    throw badValue({ code: "extras_too_large", details: { amountCents: maxPayCents } }, "amountCents");
  }
  const { id, kind, escalatedAt } = asked;
  if (escalatedAt)
    await closeCases(tx, locked, { kinds: ["unanswered_extra"], closedBy: actor.userId, decision: reason });
  await awardExtra(tx, locked, { kind, amountCents }, { actorId: actor.userId, note: reason });
  const told = actor.role === "reviewer" ? "both" : "professional";
  await sendAllocationNotice(tx, locked, told, {
    kind: "attendance",
    notice: "extra_awarded",
    payload: { kind, amountCents },
  });
  return updateExtra(tx.db, id, { status: "awarded", amountCents });
}

async function askForOvertime(tx: Transaction, actor: Actor, locked: Locked, sent: NewExtra): Promise<ExtraRow> {
  const refusal = overtimeAskRefusal(locked.allocation, tx.now);
  if (refusal) throw badValue(refusal, "kind");
  const facts = { amountCents: sent.amountCents };
  await noteOnAllocation(tx, locked, { actorId: actor.userId, action: "overtime_asked", facts, note: sent.reason });
  await sendAllocationNotice(tx, locked, "organisation", {
    kind: "attendance",
    notice: "overtime_asked",
    payload: facts,
  });
  return store(tx, actor, locked, sent);
}

/** An allocation has one overtime and one cancellation extra at most. A manager's overtime answers hers. */
export async function placeExtra(tx: Transaction, actor: Actor, locked: Locked, sent: NewExtra): Promise<ExtraRow> {
  const asking = actor.role === "professional";
  if (asking && sent.kind !== "overtime") throw badValue({ code: "only_overtime_asked" }, "kind");
  const ofKind = and(eq(extras.allocationId, locked.allocation.id), eq(extras.kind, sent.kind));
  const standing = (await tx.db.select().from(extras).where(ofKind)).filter(({ status }) => status !== "declined");

  const asked = standing.find(({ status }) => status === "asked");
  if (asked && !asking) return grant(tx, actor, locked, asked, sent);
  const repeated = standing.find(
    ({ amountCents, reason }) => amountCents === sent.amountCents && reason === sent.reason,
  );
  if (repeated) return repeated;
  if (standing.length > 0 && sent.kind !== "bonus")
    throw conflict(asked ? "overtime_already_asked" : "extra_already_given");
  if (asking) return askForOvertime(tx, actor, locked, sent);

  const refusal = extraAwardRefusal(sent.kind, locked.allocation);
  if (refusal) throw badValue(refusal, "kind");
  return grant(tx, actor, locked, await store(tx, actor, locked, sent), sent);
}

export function addExtra(ctx: Context, actor: Actor, allocationId: string, sent: NewExtra): Promise<ExtraView> {
  return transact(ctx, async (tx) => {
    const extra = await placeExtra(tx, actor, await lockAllocation(tx, allocationId, actor), sent);
    return { ...extra, allocation: await readAllocation(tx, actor, allocationId) };
  });
}

async function readExtra(ctx: Context, id: string): Promise<ExtraRow> {
  return found((await ctx.db.select().from(extras).where(eq(extras.id, id)))[0]);
}

async function answer(
  ctx: Context,
  actor: Actor,
  extraId: string,
  decide: (tx: Transaction, locked: Locked, asked: ExtraRow) => Promise<unknown>,
): Promise<AllocationView> {
  return onAllocation(ctx, actor, (await readExtra(ctx, extraId)).allocationId, async (tx, locked) => {
    const asked = await readExtra(tx, extraId);
    if (asked.status !== "asked") throw conflict("extra_answered");
    await decide(tx, locked, asked);
  });
}

export function acceptExtra(
  ctx: Context,
  actor: Actor,
  extraId: string,
  decision: Read<typeof contracts.acceptExtra, "body">,
): Promise<AllocationView> {
  return answer(ctx, actor, extraId, (tx, locked, asked) => grant(tx, actor, locked, asked, decision));
}

export function declineExtra(ctx: Context, actor: Actor, extraId: string, reason: string): Promise<AllocationView> {
  return answer(ctx, actor, extraId, async (tx, locked, { id, amountCents }) => {
    await updateExtra(tx.db, id, { status: "declined" });
    await closeCases(tx, locked, { kinds: ["unanswered_extra"], closedBy: actor.userId, decision: reason });
    const facts = { amountCents };
    await noteOnAllocation(tx, locked, { actorId: actor.userId, action: "overtime_declined", facts, note: reason });
    const told = actor.role === "reviewer" ? "both" : "professional";
    await sendAllocationNotice(tx, locked, told, { kind: "attendance", notice: "overtime_declined", payload: facts });
  });
}

export async function listAskedExtras(ctx: Context, actor: Actor, query: PageQuery): Promise<Page<ExtraView>> {
  const page = keyset(query, "asc", extras.createdAt, extras.id);
  const rows = await ctx.db
    .select({ extra: extras })
    .from(extras)
    .innerJoin(allocations, eq(allocations.id, extras.allocationId))
    .where(and(isAsked, allocationsVisibleTo(actor), page.after))
    .orderBy(...page.order)
    .limit(page.limit);
  const asked = rows.map(({ extra }) => extra);
  return cutPage(await withAllocations(ctx, actor, asked), query.limit, (extra) => extra.createdAt);
}

export async function escalateUnansweredExtras(ctx: Context): Promise<number> {
  const askedBy = subHours(ctx.clock.now(), requestAnswerHours);
  const isDue = and(isAsked, isNull(extras.escalatedAt), lte(extras.createdAt, askedBy));
  const due = await ctx.db.select().from(extras).where(isDue).limit(sweepBatch);
  return sweepEach(ctx, due, async (tx, { id, allocationId, amountCents }) => {
    const locked = await lockAllocation(tx, allocationId);
    const escalated = await tx.db
      .update(extras)
      .set({ escalatedAt: tx.now })
      .where(and(eq(extras.id, id), isDue))
      .returning();
    if (escalated.length === 0) return false;
    await openCase(tx, locked, { kind: "unanswered_extra" });
    await sendAllocationNotice(tx, locked, "both", {
      kind: "case",
      notice: "overtime_unanswered",
      payload: { amountCents },
    });
    return true;
  });
}

export function settleOverpayment(
  ctx: Context,
  actor: Actor,
  allocationId: string,
  { outcome, reason }: Read<typeof contracts.settleOverpayment, "body">,
): Promise<AllocationView> {
  return onAllocation(ctx, actor, allocationId, async (tx, locked) => {
    const payload = { amountCents: locked.allocation.overpaidCents };
    if (payload.amountCents === 0) throw conflict("nothing_overpaid");
    await closeOverpayment(tx, locked, outcome, { actorId: actor.userId, note: reason });
    await sendAllocationNotice(tx, locked, "professional", {
      kind: "attendance",
      notice: `overpayment_${outcome}`,
      payload,
    });
  });
}
