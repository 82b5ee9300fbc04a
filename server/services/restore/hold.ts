import { isNull, max, sql } from "drizzle-orm";
import { resetCodes, signIns } from "@/drizzle/accounts";
import { history } from "@/drizzle/history";
import { installation } from "@/drizzle/installation";
import { onlyRow } from "@/server/db/database";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { signal, wakeSweeps } from "@/server/services/signals";

const fingerprint = sql<string>`(select oid from pg_database where datname = current_database()) || '/' || 'installation'::regclass::oid`;

/** Holds payments, and ends every sign-in, since some of those in the backup were ended after it. */
export function markAsRestored(ctx: Context): Promise<void> {
  return transact(ctx, async (tx) => {
    await tx.db.update(installation).set({ fingerprint });
    await tx.db.update(installation).set({ restoredAt: tx.now }).where(isNull(installation.restoredAt));
    await tx.db.delete(signIns);
    await tx.db.delete(resetCodes);
    signal(tx, { type: "resumed" });
  });
}

/** A dump that was loaded by other means than `plantonista restore` gets the same care. */
export async function noticeRestoredCopy(ctx: Context): Promise<void> {
  await ctx.db.update(installation).set({ fingerprint }).where(isNull(installation.fingerprint));
  if ((await ctx.db.$count(installation, sql`${installation.fingerprint} <> ${fingerprint}`)) > 0)
    await markAsRestored(ctx);
}

export async function liftHold(tx: Transaction): Promise<void> {
  await tx.db.update(installation).set({ restoredAt: null });
  wakeSweeps(tx);
}

/** When the last thing that the backup knows of happened. */
export async function lastRecordedAt(ctx: Context): Promise<Date | null> {
  const beforeRestore = sql`${history.at} < (select restored_at from installation)`;
  return onlyRow(
    await ctx.db
      .select({ at: max(history.at) })
      .from(history)
      .where(beforeRestore),
  ).at;
}
