import { payouts } from "@/drizzle/payouts";
import { onlyRow } from "@/server/db/database";
import type { Locked } from "@/server/services/allocations/changes";
import type { Transaction } from "@/server/services/context";
import { currentPayee, noteOnPayout, startRound } from "@/server/services/payouts/state";

/** Records a debt. The allocation's `awardedCents` must already include it. */
export async function createPayout(tx: Transaction, locked: Locked, amountCents: number): Promise<void> {
  const { id: allocationId, orgId, professionalId, siteDate } = locked.allocation;
  const { key, name, cpf } = await currentPayee(tx, professionalId);
  const debt = { allocationId, orgId, professionalId, siteDate, amountCents, createdAt: tx.now };
  const payout = onlyRow(
    await tx.db
      .insert(payouts)
      .values({ ...debt, ...key, payeeName: name, payeeCpf: cpf, step: "pay" })
      .returning(),
  );
  const created = { ...locked, payout };
  await startRound(tx, created);
  await noteOnPayout(tx, created, { actorId: null, action: "payout_created" });
}
