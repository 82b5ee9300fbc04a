import type { Transaction } from "@/server/services/context";
import { changeCredential, retire, settleVerification, type Holder } from "@/server/services/credentials/holder";
import type { Act } from "@/server/services/history/record";

/** Its specialties and valid-until date stay, as what the next approval grants unless the reviewer says otherwise. */
const undecided = { reviewedBy: null, reviewedAt: null, councilCheck: null };

/** Sends approved credentials back to the queue, and makes stale whatever a reviewer has open of the pending ones. */
export async function reviewAgain(tx: Transaction, holder: Holder, act: Act): Promise<void> {
  const pending = holder.credentials.filter(({ status }) => status === "pending");
  for (const { id, version } of pending) await changeCredential(tx, id, { version: version + 1 }, act);

  const approved = holder.credentials.filter(({ status }) => status === "approved");
  for (const credential of approved) {
    const { id, version, lineageId } = credential;
    if (pending.some((renewal) => renewal.lineageId === lineageId)) await retire(tx, credential);
    else
      await changeCredential(
        tx,
        id,
        { ...undecided, status: "pending", version: version + 1, submittedAt: tx.now },
        act,
      );
  }
  await settleVerification(tx, holder);
}
