import { and, eq, inArray, isNotNull, or, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { allocations } from "@/drizzle/allocations";
import { timeRequests } from "@/drizzle/attendance";
import { cases } from "@/drizzle/cases";
import { history } from "@/drizzle/history";
import { ratings } from "@/drizzle/ratings";
import { shifts } from "@/drizzle/shifts";
import type { Transaction } from "@/server/services/context";

const matches = (column: PgColumn, pattern: string): SQL => sql`${column} ~ ${pattern}`;
const struck = (column: PgColumn, pattern: string): SQL => sql`regexp_replace(${column}, ${pattern}, '[…]', 'g')`;

/** Erases what the person wrote. `within` picks the allocations that they could write on. */
export async function eraseWordsBy(tx: Transaction, userId: string, within: SQL): Promise<void> {
  const allocationIds = tx.db.select({ id: allocations.id }).from(allocations).where(within);
  await tx.db
    .update(history)
    .set({ note: null })
    .where(and(eq(history.actorId, userId), isNotNull(history.note)));
  await tx.db
    .update(cases)
    .set({ reason: null })
    .where(and(inArray(cases.allocationId, allocationIds), eq(cases.openedBy, userId)));
  await tx.db
    .update(allocations)
    .set({ cancelReason: null })
    .where(and(within, eq(allocations.cancelledBy, userId)));
  await tx.db.update(ratings).set({ comment: null }).where(eq(ratings.fromUserId, userId));
}

/** Strikes the person from what others wrote on these allocations, and leaves the rest of each text. */
export async function strikeFromAllocations(tx: Transaction, pattern: string, within: SQL): Promise<void> {
  const ids = tx.db.select({ id: allocations.id }).from(allocations).where(within);
  await tx.db
    .update(history)
    .set({ note: struck(history.note, pattern) })
    .where(and(inArray(history.recordId, ids), matches(history.note, pattern)));
  await tx.db
    .update(cases)
    .set({ reason: struck(cases.reason, pattern), decision: struck(cases.decision, pattern) })
    .where(and(inArray(cases.allocationId, ids), or(matches(cases.reason, pattern), matches(cases.decision, pattern))));
  await tx.db
    .update(allocations)
    .set({ cancelReason: struck(allocations.cancelReason, pattern) })
    .where(and(within, matches(allocations.cancelReason, pattern)));
  await tx.db
    .update(timeRequests)
    .set({ reason: struck(timeRequests.reason, pattern) })
    .where(and(inArray(timeRequests.allocationId, ids), matches(timeRequests.reason, pattern)));
  await tx.db
    .update(ratings)
    .set({ comment: struck(ratings.comment, pattern) })
    .where(and(inArray(ratings.allocationId, ids), matches(ratings.comment, pattern)));
}

/** Answers the ids of the shifts that it changed. Their version rises, so that an open editor cannot put the name back. */
export async function strikeFromShifts(tx: Transaction, pattern: string, within: SQL): Promise<string[]> {
  const changed = await tx.db
    .update(shifts)
    .set({
      description: struck(shifts.description, pattern),
      requirements: struck(shifts.requirements, pattern),
      version: sql`${shifts.version} + 1`,
    })
    .where(and(within, or(matches(shifts.description, pattern), matches(shifts.requirements, pattern))))
    .returning({ id: shifts.id });
  return changed.map(({ id }) => id);
}
