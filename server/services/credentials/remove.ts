import { eq } from "drizzle-orm";
import { credentialDocuments, credentials } from "@/drizzle/credentials";
import { history } from "@/drizzle/history";
import type { Actor } from "@/server/services/actor";
import { transact, type Context } from "@/server/services/context";
import { changeCredential, lockHolder, settleVerification } from "@/server/services/credentials/holder";
import { conflict, found } from "@/server/services/refused";

/** Its documents are erased. What reviewers decided about it stays on record for them. */
export function removeCredential(ctx: Context, { userId }: Actor, id: string): Promise<void> {
  return transact(ctx, async (tx) => {
    const holder = found(await lockHolder(tx, userId));
    const { status, approvedCpf } = found(holder.credentials.find((each) => each.id === id));
    if (holder.suspended) throw conflict("professional_suspended");
    if (holder.credentials.length === 1) throw conflict("last_credential");

    await tx.db.delete(credentialDocuments).where(eq(credentialDocuments.credentialId, id));
    const neverDecided = status === "pending" && approvedCpf === null;
    if (neverDecided) {
      await tx.db.delete(credentials).where(eq(credentials.id, id));
      await tx.db.update(history).set({ note: null }).where(eq(history.recordId, id));
    } else {
      const ended = { status: status === "rejected" ? status : "expired", replacedAt: tx.now } as const;
      await changeCredential(tx, id, ended, { actorId: userId, action: "removed" });
    }
    await settleVerification(tx, holder);
  });
}
