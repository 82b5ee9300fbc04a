import { onlyRow } from "@/server/db/database";
import { sendAllocationNotice, type AllocationAct } from "@/server/services/allocations/changes";
import type { Transaction } from "@/server/services/context";
import { recordHistories } from "@/server/services/history/record-many";
import { sendNotice, type Message } from "@/server/services/notifications/send-notice";
import type { LockedTransfer, PayoutLock } from "@/server/services/payouts/lock";
import { refreshScreens } from "@/server/services/signals";
import { sumCents } from "@/shared/rules/withholdings";

export function refreshBothSides(tx: Transaction, locks: PayoutLock[]): void {
  const orgIds = new Set(locks.map(({ payout }) => payout.orgId));
  const payeeIds = new Set(locks.map(({ payout }) => payout.professionalId));
  const audiences = [...[...orgIds].map((orgId) => ({ orgId })), ...[...payeeIds].map((id) => ({ userIds: [id] }))];
  for (const audience of audiences) refreshScreens(tx, audience, ["allocations", "earnings", "payouts"]);
}

/** Adds a line to the timeline of each payout's allocation. Its sentence can use the payout's `{{amountCents}}`. */
export async function noteOnPayouts(tx: Transaction, locks: PayoutLock[], act: AllocationAct): Promise<void> {
  const lines = locks.map(({ payout: { id: payoutId, allocationId, amountCents } }) => ({
    ...act,
    recordId: allocationId,
    facts: { payoutId, amountCents, ...act.facts },
  }));
  await recordHistories(tx, "allocation", lines);
  refreshBothSides(tx, locks);
}

/** The notice can use the Pix's `{{amountCents}}`, the `{{count}}` of its shifts and the first one's `{{site}}`. */
export function sendTransferNotice(
  tx: Transaction,
  { transfer, payouts }: LockedTransfer,
  side: "professional" | "organisation" | "both",
  notice: Message["notice"],
): Promise<void> {
  const first = onlyRow(payouts);
  const count = new Set(payouts.map(({ payout }) => payout.allocationId)).size;
  const payload = {
    payoutId: first.payout.id,
    allocationId: first.allocation.id,
    amountCents: transfer.netCents,
    count,
  };
  const subject = { recordType: "transfer", recordId: transfer.id } as const;
  return sendAllocationNotice(tx, first, side, { kind: "payout", notice, ...subject, payload });
}

/** One notice to an organisation about these of its debts. It opens the payee's page, or Payments if they are several. */
export async function sendDebtNotice(tx: Transaction, locks: PayoutLock[], notice: Message["notice"]): Promise<void> {
  const debts = locks.map(({ payout }) => payout);
  const [first] = debts;
  if (!first) return;
  const { id: payoutId, orgId, allocationId } = first;
  const count = new Set(debts.map(({ professionalId }) => professionalId)).size;
  await sendNotice(
    tx,
    { orgId },
    {
      kind: "payout",
      notice,
      ...(count === 1 ? { recordType: "payout", recordId: payoutId } : { recordType: "organisation", recordId: orgId }),
      payload: { payoutId, allocationId, amountCents: sumCents(debts), count },
    },
  );
}
