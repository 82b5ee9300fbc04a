import { eq } from "drizzle-orm";
import { professionals, users } from "@/drizzle/accounts";
import { payouts } from "@/drizzle/payouts";
import { onlyRow } from "@/server/db/database";
import type { Locked } from "@/server/services/allocations/changes";
import type { Transaction } from "@/server/services/context";
import { wakeSweeps } from "@/server/services/signals";

/** Records a debt. The allocation's `awardedCents` must already include it. */
export async function createPayout(tx: Transaction, { allocation }: Locked, amountCents: number): Promise<void> {
  const { id: allocationId, orgId, professionalId } = allocation;
  const payee = onlyRow(
    await tx.db
      .select({
        payeeName: users.name,
        payeeCpf: professionals.cpf,
        pixKeyType: professionals.pixKeyType,
        pixKey: professionals.pixKey,
      })
      .from(professionals)
      .innerJoin(users, eq(users.id, professionals.userId))
      .where(eq(professionals.userId, professionalId)),
  );
  await tx.db.insert(payouts).values({ ...payee, allocationId, orgId, professionalId, amountCents, createdAt: tx.now });
  await wakeSweeps(tx);
}
