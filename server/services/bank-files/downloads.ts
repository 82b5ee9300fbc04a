import { eq } from "drizzle-orm";
import { bankFiles } from "@/drizzle/bank-files";
import { orgIdOf, type Actor } from "@/server/services/actor";
import { lockBankDetails, usableAccount } from "@/server/services/bank-files/bank-details";
import { fileWithPayments, withholdReason, type WholeFile } from "@/server/services/bank-files/queries";
import { writeRemittance } from "@/server/services/bank-files/write-remittance";
import { transact, type Context } from "@/server/services/context";
import { recordHistory } from "@/server/services/history/record";
import { refuseWhilePaymentsHeld } from "@/server/services/payment-hold";
import { conflict } from "@/server/services/refused";
import { refreshScreens } from "@/server/services/signals";

export interface CnabFile {
  content: string;
  contentType: string;
  fileName: string;
}

/** Dated `now` until its first download. From then on its bytes never change. */
export function remittanceOf({ file, payments }: WholeFile, now: Date): CnabFile {
  const { dialect, account } = usableAccount(file.payer);
  const heading = { number: file.number, payer: { ...file.payer, ...account }, datedAt: file.downloadedAt ?? now };
  const lines = payments.map(({ attempt, transfer: { netCents, payeeDocument, pixKeyType, pixKey }, shownName }) => ({
    ...{ reference: attempt.id, amountCents: netCents, payeeName: shownName ?? "" },
    ...{ payeeDocument, pixKeyType, pixKey },
  }));
  return {
    content: writeRemittance(dialect, heading, lines),
    // As text, browsers and share sheets would add `.txt` to its name.
    contentType: "application/octet-stream",
    fileName: `PX${String(file.number).padStart(6, "0")}.REM`,
  };
}

/** Recorded, because whoever has the file may send it, and a colleague must not send it again. */
export function downloadRemittance(ctx: Context, actor: Actor, fileId: string): Promise<CnabFile> {
  const orgId = orgIdOf(actor);
  return transact(ctx, async (tx) => {
    await lockBankDetails(tx, orgId);
    const whole = await fileWithPayments(tx, actor, fileId);
    const reason = withholdReason(whole, tx.now);
    if (reason) throw conflict(`bank_file_${reason}`);
    await refuseWhilePaymentsHeld(tx);

    if (!whole.file.downloadedAt) {
      const first = { downloadedAt: tx.now, downloadedBy: actor.userId };
      await tx.db.update(bankFiles).set(first).where(eq(bankFiles.id, fileId));
      refreshScreens(tx, { orgId }, ["payouts"]);
    }
    const act = { actorId: actor.userId, action: "bank_file_downloaded", facts: { fileId } };
    await recordHistory(tx, "organisation", orgId, act);
    return remittanceOf(whole, tx.now);
  });
}
