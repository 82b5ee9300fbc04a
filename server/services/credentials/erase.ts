import { eq, inArray } from "drizzle-orm";
import { credentialDocuments, credentials, suspensions } from "@/drizzle/credentials";
import { history } from "@/drizzle/history";
import type { Transaction } from "@/server/services/context";
import { lockHolder, settleVerification } from "@/server/services/credentials/holder";

/** For account deletion. Of a suspension, only the CPF's keyed hash and the date stay. */
export async function eraseCredentialsOf(tx: Transaction, userId: string): Promise<void> {
  const holder = await lockHolder(tx, userId);
  if (!holder) return;
  const own = await tx.db.select({ id: credentials.id }).from(credentials).where(eq(credentials.userId, userId));
  const ids = own.map(({ id }) => id);
  await tx.db
    .update(history)
    .set({ note: null })
    .where(inArray(history.recordId, [userId, ...ids]));
  await tx.db.delete(credentialDocuments).where(inArray(credentialDocuments.credentialId, ids));
  await tx.db.delete(credentials).where(eq(credentials.userId, userId));
  await tx.db.update(suspensions).set({ reason: null }).where(eq(suspensions.userId, userId));
  // Deletion cancels her shifts and says so itself, so none is reported as having lost its cover.
  await settleVerification(tx, { ...holder, credentials: [] });
}
