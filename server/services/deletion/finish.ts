import { subMinutes } from "date-fns/subMinutes";
import { and, eq, inArray, lte, or, sql, type SQL } from "drizzle-orm";
import { resetCodes, unfinishedDeletions } from "@/drizzle/accounts";
import { allocations } from "@/drizzle/allocations";
import { mailRequests, notifications, shiftInvitations, urgentAlertDays } from "@/drizzle/notifications";
import { answeredWrites } from "@/drizzle/requests";
import { plannedPeople } from "@/drizzle/rota";
import { busyHours, teamStandings } from "@/drizzle/teams";
import { idsOf } from "@/server/db/by-ids";
import { eraseAnswersMentioning } from "@/server/services/accounts/stored-answers";
import type { Context, Transaction } from "@/server/services/context";
import { eraseWordsBy, hasOpenCase } from "@/server/services/deletion/words";
import { sweepBatch, sweepEach } from "@/server/services/sweep-each";

/** Longer than any transaction that began before the deletion can last. */
const settlingMinutes = 2;

/**
 * Erases what the person wrote on these allocations, and what was addressed to them. It answers the allocations on
 * which an open case keeps their words. It can be run again, and `finishDeletions` does.
 */
export async function eraseTraces(tx: Transaction, userId: string, within: SQL): Promise<string[]> {
  // Read first: a case that closes from here on is then still looked at again.
  const kept = await tx.db
    .select({ id: allocations.id })
    .from(allocations)
    .where(and(within, hasOpenCase(allocations.id)));
  await eraseWordsBy(tx, userId, within);
  await eraseAddressedTo(tx, userId);
  return idsOf(kept);
}

async function eraseAddressedTo(tx: Transaction, userId: string): Promise<void> {
  const owners = [
    notifications.userId,
    mailRequests.userId,
    urgentAlertDays.userId,
    shiftInvitations.professionalId,
    teamStandings.professionalId,
    busyHours.professionalId,
    plannedPeople.professionalId,
    resetCodes.userId,
    answeredWrites.userId,
  ];
  for (const owner of owners) await tx.db.delete(owner.table).where(eq(owner, userId));
  await eraseAnswersMentioning(tx, [userId]);
}

/** Erases the words whose case has closed, and whatever others sent to an account while it was being deleted. */
export async function finishDeletions(ctx: Context): Promise<number> {
  const { userId, deletedAt, keptOn } = unfinishedDeletions;
  const settledBy = subMinutes(ctx.clock.now(), settlingMinutes);
  const isDue = or(
    sql`exists (select from unnest(${keptOn}) as kept(id) where not ${hasOpenCase(sql`kept.id`)})`,
    sql`exists (select from notifications where notifications.user_id = unfinished_deletions.user_id)`,
    and(lte(deletedAt, settledBy), sql`cardinality(${keptOn}) = 0`),
  );
  const due = await ctx.db.select({ id: userId }).from(unfinishedDeletions).where(isDue).limit(sweepBatch);
  return sweepEach(ctx, due, async (tx, { id }) => {
    const thisOne = eq(userId, id);
    const [deletion] = await tx.db.select().from(unfinishedDeletions).where(and(thisOne, isDue)).for("update");
    if (!deletion) return false;
    const stillKept = await eraseTraces(tx, id, inArray(allocations.id, deletion.keptOn));
    if (stillKept.length === 0 && deletion.deletedAt <= settledBy)
      await tx.db.delete(unfinishedDeletions).where(thisOne);
    else await tx.db.update(unfinishedDeletions).set({ keptOn: stillKept }).where(thisOne);
    return true;
  });
}
