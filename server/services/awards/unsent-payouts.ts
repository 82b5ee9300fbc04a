import { and, eq } from "drizzle-orm";
import { payouts } from "@/drizzle/payouts";
import type { Locked } from "@/server/services/allocations/changes";
import type { Transaction } from "@/server/services/context";

const unsent = ({ allocation }: Locked) => and(eq(payouts.allocationId, allocation.id), eq(payouts.status, "pending"));

export async function reducePayouts(tx: Transaction, locked: Locked, cents: number): Promise<number> {
  let left = cents;
  for (const { id, amountCents } of await tx.db.select().from(payouts).where(unsent(locked))) {
    const taken = Math.min(left, amountCents);
    if (taken === amountCents) await tx.db.delete(payouts).where(eq(payouts.id, id));
    else
      await tx.db
        .update(payouts)
        .set({ amountCents: amountCents - taken })
        .where(eq(payouts.id, id));
    left -= taken;
  }
  return left;
}

export async function holdPayouts(tx: Transaction, locked: Locked): Promise<void> {
  await tx.db.update(payouts).set({ dueAt: null }).where(unsent(locked));
}

export async function releasePayouts(tx: Transaction, locked: Locked): Promise<void> {
  await tx.db
    .update(payouts)
    .set({ dueAt: tx.now })
    .where(and(unsent(locked), eq(payouts.rail, "automatic")));
}
