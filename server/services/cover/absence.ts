import { subDays } from "date-fns/subDays";
import { and, eq, gt, inArray, isNotNull } from "drizzle-orm";
import { allocations } from "@/drizzle/allocations";
import { idsOf } from "@/server/db/by-ids";
import { orgIdOf, type Actor } from "@/server/services/actor";
import { changeAllocation, sendAllocationNotice, type Locked } from "@/server/services/allocations/changes";
import { onAllocation } from "@/server/services/allocations/facts";
import { readAllocations, type AllocationView } from "@/server/services/allocations/queries";
import type { Context, Transaction } from "@/server/services/context";
import { conflict } from "@/server/services/refused";
import type { Page } from "@/shared/contracts/fields";
import { canGiveNotice } from "@/shared/rules/absence";

const listedAtMost = 50;

/** Gives notice with a reason, and takes it back without one. Saying again what already stands tells nobody. */
async function setAbsence(tx: Transaction, locked: Locked, reason: string | undefined): Promise<void> {
  const { allocation } = locked;
  if (!canGiveNotice(allocation, tx.now))
    throw conflict(allocation.cancelledAt ? "absence_answered" : "absence_too_late");
  if (Boolean(allocation.absenceAt) === Boolean(reason)) return;
  const personId = allocation.professionalId;
  const action = reason ? "absence_reported" : "absence_withdrawn";
  const changes = { absenceAt: reason ? tx.now : null, absenceReason: reason ?? null };
  await changeAllocation(tx, locked, changes, { actorId: personId, action, note: reason });
  await sendAllocationNotice(tx, locked, "organisation", { kind: "attendance", notice: action, personId });
}

export function reportAbsence(
  ctx: Context,
  actor: Actor,
  allocationId: string,
  reason: string,
): Promise<AllocationView> {
  return onAllocation(ctx, actor, allocationId, (tx, locked) => setAbsence(tx, locked, reason));
}

export function withdrawAbsence(ctx: Context, actor: Actor, allocationId: string): Promise<AllocationView> {
  return onAllocation(ctx, actor, allocationId, (tx, locked) => setAbsence(tx, locked, undefined));
}

export async function listAbsences(ctx: Context, actor: Actor): Promise<Page<AllocationView>> {
  const now = ctx.clock.now();
  const waiting = await ctx.db
    .select({ id: allocations.id })
    .from(allocations)
    .where(
      and(
        eq(allocations.orgId, orgIdOf(actor)),
        inArray(allocations.status, ["confirmed", "no_show"]),
        // No shift lasts more than a day, and the index is by the start.
        gt(allocations.startsAt, subDays(now, 2)),
        gt(allocations.endsAt, now),
        isNotNull(allocations.absenceAt),
      ),
    )
    .orderBy(allocations.startsAt, allocations.id)
    .limit(listedAtMost);
  return { items: await readAllocations(ctx, actor, idsOf(waiting)), nextCursor: null };
}
