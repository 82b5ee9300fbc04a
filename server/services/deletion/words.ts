import { and, eq, inArray, isNotNull, ne, not, or, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgColumn } from "drizzle-orm/pg-core";
import { users } from "@/drizzle/accounts";
import { allocations } from "@/drizzle/allocations";
import { timeRequests } from "@/drizzle/attendance";
import { awardLines, extras } from "@/drizzle/awards";
import { cases } from "@/drizzle/cases";
import { history } from "@/drizzle/history";
import { ratings } from "@/drizzle/ratings";
import { shifts } from "@/drizzle/shifts";
import type { Transaction } from "@/server/services/context";

interface Words {
  text: PgColumn;
  author: SQLWrapper;
  allocationId: PgColumn;
}

const requester = sql`(select professional_id from allocations where allocations.id = time_requests.allocation_id)`;

/** Every place in which people's own words about an allocation are kept. */
const wordsOnAllocations: Words[] = [
  { text: history.note, author: history.actorId, allocationId: history.recordId },
  { text: cases.reason, author: cases.openedBy, allocationId: cases.allocationId },
  { text: cases.decision, author: cases.closedBy, allocationId: cases.allocationId },
  { text: allocations.cancelReason, author: allocations.cancelledBy, allocationId: allocations.id },
  { text: allocations.absenceReason, author: allocations.professionalId, allocationId: allocations.id },
  { text: timeRequests.reason, author: requester, allocationId: timeRequests.allocationId },
  { text: extras.reason, author: extras.createdBy, allocationId: extras.allocationId },
  { text: awardLines.reason, author: awardLines.awardedBy, allocationId: awardLines.allocationId },
  { text: ratings.comment, author: ratings.fromUserId, allocationId: ratings.allocationId },
];

const matches = (column: PgColumn, pattern: string): SQL => sql`${column} ~ ${pattern}`;
const struck = (column: PgColumn, pattern: string): SQL => sql`regexp_replace(${column}, ${pattern}, '[…]', 'g')`;

export const hasOpenCase = (allocationId: SQLWrapper): SQL =>
  sql`exists (select from cases undecided where undecided.allocation_id = ${allocationId} and undecided.closed_at is null)`;

async function rewrite(tx: Transaction, text: PgColumn, value: SQL | null, which: SQL | undefined): Promise<void> {
  await tx.db.execute(
    sql`update ${text.table} set ${sql.identifier(toSnakeCase(text.name))} = ${value} where ${which}`,
  );
}

/**
 * Erases what the person wrote, but for the evidence in a case that is still open. `within` picks the allocations that
 * they could write on. A reviewer's decisions keep their reasons.
 */
export async function eraseWordsBy(tx: Transaction, userId: string, within: SQL): Promise<void> {
  if ((await tx.db.$count(users, and(eq(users.id, userId), ne(users.role, "reviewer")))) === 0) return;
  const ids = tx.db.select({ id: allocations.id }).from(allocations).where(within);
  // A line that awards what she asked for repeats her reason.
  const quotesThem = sql`(allocation_id, reason) in (select allocation_id, reason from extras where created_by = ${userId})`;
  await rewrite(tx, awardLines.reason, null, and(quotesThem, not(hasOpenCase(awardLines.allocationId))));
  for (const { text, author, allocationId } of wordsOnAllocations) {
    // History also holds notes on records that are not allocations. A rating is never evidence.
    const scope = text === history.note ? undefined : inArray(allocationId, ids);
    const free = text === ratings.comment ? undefined : not(hasOpenCase(allocationId));
    await rewrite(tx, text, null, and(scope, isNotNull(text), eq(author, userId), free));
  }
}

/** Strikes the person from what others wrote on these allocations, and leaves the rest of each text. */
export async function strikeFromAllocations(tx: Transaction, pattern: string, within: SQL): Promise<void> {
  const ids = tx.db.select({ id: allocations.id }).from(allocations).where(within);
  for (const { text, allocationId } of wordsOnAllocations) {
    await rewrite(tx, text, struck(text, pattern), and(inArray(allocationId, ids), matches(text, pattern)));
  }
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
