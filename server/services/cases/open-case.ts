import { and, eq, inArray, isNull } from "drizzle-orm";
import { cases } from "@/drizzle/cases";
import { given, prepared } from "@/server/db/database";
import { noteOnAllocation, type Locked } from "@/server/services/allocations/changes";
import type { Transaction } from "@/server/services/context";
import { sendNotice } from "@/server/services/notifications/send-notice";
import { refreshScreens } from "@/server/services/signals";
import type { CaseKind } from "@/shared/rules/vocabulary";

interface NewCase {
  kind: CaseKind;
  payoutId?: string;
  openedBy?: string;
  reason?: string;
}

/** Puts a matter in the reviewers' queue, unless the same one is already open there. */
export async function openCase(tx: Transaction, locked: Locked, matter: NewCase): Promise<void> {
  const [opened] = await tx.db
    .insert(cases)
    .values({ ...matter, allocationId: locked.allocation.id, openedAt: tx.now })
    .onConflictDoNothing()
    .returning();
  if (!opened) return;
  const { kind, reason } = matter;
  await noteOnAllocation(tx, locked, {
    actorId: opened.openedBy,
    action: "case_opened",
    facts: { kind },
    note: reason,
  });
  const payload = { site: locked.site.name, kind };
  await sendNotice(
    tx,
    { reviewers: true },
    { kind: "case", notice: "case_opened", recordType: "case", recordId: opened.id, payload },
  );
  refreshScreens(tx, { reviewers: true }, ["cases"]);
}

interface Closing {
  kinds: readonly CaseKind[];
  payoutId?: string;
  /** Absent when events made the case moot. */
  closedBy?: string;
  decision?: string;
}

/** Closes the allocation's open cases of these kinds, and answers how many there were. */
export async function closeCases(tx: Transaction, locked: Locked, closing: Closing): Promise<number> {
  const { kinds, payoutId, closedBy, decision } = closing;
  const closed = await tx.db
    .update(cases)
    .set({ closedAt: tx.now, closedBy, decision })
    .where(
      and(
        eq(cases.allocationId, locked.allocation.id),
        inArray(cases.kind, kinds),
        payoutId ? eq(cases.payoutId, payoutId) : undefined,
        isNull(cases.closedAt),
      ),
    )
    .returning({ id: cases.id });
  if (closed.length > 0) refreshScreens(tx, { reviewers: true }, ["cases"]);
  return closed.length;
}

const openKinds = prepared((db) =>
  db
    .select({ kind: cases.kind })
    .from(cases)
    .where(and(eq(cases.allocationId, given("allocationId")), isNull(cases.closedAt))),
);

export async function openCaseKinds(tx: Transaction, { allocation }: Locked): Promise<CaseKind[]> {
  return (await openKinds(tx.db).execute({ allocationId: allocation.id })).map((row) => row.kind);
}
