import { and, eq, inArray } from "drizzle-orm";
import { timeRequests, type TimeRequestRow } from "@/drizzle/attendance";
import { given, prepared } from "@/server/db/database";
import type { Locked } from "@/server/services/allocations/changes";
import { closeCases } from "@/server/services/cases/open-case";
import type { Transaction } from "@/server/services/context";
import type { EventKind } from "@/shared/rules/attendance";

const pendingOn = prepared((db) =>
  db
    .select()
    .from(timeRequests)
    .where(and(eq(timeRequests.allocationId, given("allocationId")), eq(timeRequests.status, "pending"))),
);

/** At most one of each kind. */
export async function pendingRequests(
  tx: Transaction,
  { allocation }: Locked,
): Promise<Partial<Record<EventKind, TimeRequestRow>>> {
  const pending = await pendingOn(tx.db).execute({ allocationId: allocation.id });
  return Object.fromEntries(pending.map((request) => [request.kind, request]));
}

/** Ends the pending requests of these kinds, and their case once no unanswered request is left in it. */
export async function endRequests(
  tx: Transaction,
  locked: Locked,
  kinds: EventKind[],
  status: Exclude<TimeRequestRow["status"], "pending">,
): Promise<void> {
  const ended = await tx.db
    .update(timeRequests)
    .set({ status })
    .where(
      and(
        eq(timeRequests.allocationId, locked.allocation.id),
        eq(timeRequests.status, "pending"),
        inArray(timeRequests.kind, kinds),
      ),
    )
    .returning();
  if (!ended.some((request) => request.escalatedAt)) return;
  const left = Object.values(await pendingRequests(tx, locked));
  if (!left.some((request) => request.escalatedAt)) await closeCases(tx, locked, { kinds: ["unanswered_request"] });
}
