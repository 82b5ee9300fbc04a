import { and, eq, inArray, isNull } from "drizzle-orm";
import { cases } from "@/drizzle/cases";
import { noteOnAllocation, type Locked } from "@/server/services/allocations/changes";
import type { Transaction } from "@/server/services/context";
import { sendNotice } from "@/server/services/notifications/send-notice";
import { refreshScreens } from "@/server/services/signals";
import { siteLabel } from "@/server/services/visibility/site";
import type { CaseKind } from "@/shared/rules/vocabulary";

/** Where the open cases were read with the lock, they are kept current. */
type WithCases = Locked & { openCases?: CaseKind[] };

interface NewCase {
  kind: CaseKind;
  payoutId?: string;
  transferId?: string;
  openedBy?: string;
  reason?: string;
}

/** Puts a matter in the reviewers' queue, unless the same one is already open there. */
export async function openCase(tx: Transaction, locked: WithCases, matter: NewCase): Promise<void> {
  const [opened] = await tx.db
    .insert(cases)
    .values({ ...matter, allocationId: locked.allocation.id, openedAt: tx.now })
    .onConflictDoNothing()
    .returning();
  if (!opened) return;
  const { kind, reason } = matter;
  locked.openCases?.push(kind);
  await noteOnAllocation(tx, locked, {
    actorId: opened.openedBy,
    action: "case_opened",
    facts: { kind },
    note: reason,
  });
  const payload = { site: siteLabel(locked.site), kind };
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
  transferId?: string;
  /** Absent when events made the case moot. */
  closedBy?: string;
  decision?: string;
}

/** Closes the allocation's open cases of these kinds, and answers how many there were. */
export async function closeCases(tx: Transaction, locked: WithCases, closing: Closing): Promise<number> {
  const { kinds, payoutId, transferId, closedBy, decision } = closing;
  const closed = await tx.db
    .update(cases)
    .set({ closedAt: tx.now, closedBy, decision })
    .where(
      and(
        eq(cases.allocationId, locked.allocation.id),
        inArray(cases.kind, kinds),
        payoutId ? eq(cases.payoutId, payoutId) : undefined,
        transferId ? eq(cases.transferId, transferId) : undefined,
        isNull(cases.closedAt),
      ),
    )
    .returning({ kind: cases.kind });
  locked.openCases &&= locked.openCases.filter((open) => !closed.some(({ kind }) => kind === open));
  if (closed.length > 0) refreshScreens(tx, { reviewers: true }, ["cases"]);
  return closed.length;
}
