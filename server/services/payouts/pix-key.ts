import { and, desc, eq } from "drizzle-orm";
import { professionals } from "@/drizzle/accounts";
import { payeeCompanies, payouts } from "@/drizzle/payouts";
import { transferLines } from "@/drizzle/transfers";
import { confirmPassword } from "@/server/services/accounts/passwords";
import type { Actor } from "@/server/services/actor";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { recordHistory } from "@/server/services/history/record";
import { sendNotice } from "@/server/services/notifications/send-notice";
import { freeFromRetries, lockTransfersOf } from "@/server/services/payouts/call-off";
import { lockTransfer, lockUnpaid, type PayoutLock } from "@/server/services/payouts/lock";
import { eraseCompany, type PixKey } from "@/server/services/payouts/payee";
import { queuePayouts, sendDueNotice, startRound } from "@/server/services/payouts/queue";
import { referToReviewers } from "@/server/services/payouts/referrals";
import { changePayouts, changeTransfer } from "@/server/services/payouts/state";
import { noteOnPayouts, refreshBothSides, sendTransferNotice } from "@/server/services/payouts/notices";
import { badValue, forbidden } from "@/server/services/refused";
import { refreshScreens } from "@/server/services/signals";
import type { PaidAs } from "@/shared/contracts/payouts";

export async function readPaidAs(ctx: Context, professionalId: string): Promise<PaidAs> {
  const [row] = await ctx.db
    .select({ own: { pixKeyType: professionals.pixKeyType, pixKey: professionals.pixKey }, company: payeeCompanies })
    .from(professionals)
    .leftJoin(payeeCompanies, eq(payeeCompanies.professionalId, professionals.userId))
    .where(eq(professionals.userId, professionalId));
  if (!row) throw forbidden("onboarding_needed");
  const { pixKeyType, pixKey } = row.company ?? row.own;
  return { pixKeyType, pixKey, company: row.company };
}

/** With no word about a company, the key is her own, and whoever is paid stays the same. */
type KeyChange = PixKey & { company?: PaidAs["company"] };

async function store(
  tx: Transaction,
  professionalId: string,
  { company, pixKeyType, pixKey }: KeyChange,
): Promise<void> {
  const hers = eq(professionals.userId, professionalId);
  const [profile] = await tx.db.select({ cpf: professionals.cpf }).from(professionals).where(hers).for("no key update");
  if (!profile) throw forbidden("onboarding_needed");
  if (company !== undefined) await eraseCompany(tx, professionalId);
  if (company) await tx.db.insert(payeeCompanies).values({ ...company, professionalId, pixKeyType, pixKey });
  else if (pixKeyType === "cnpj") throw badValue({ code: "cnpj_key_needs_company" }, "pixKeyType");
  // A deleted profile that was emptied stays so.
  else if (profile.cpf) await tx.db.update(professionals).set({ pixKeyType, pixKey }).where(hers);
}

/** A transfer under way is never redirected, but its code is no longer shown, nor its file offered. */
async function withdrawOldKey(tx: Transaction, unpaid: PayoutLock[], pixKey: string): Promise<void> {
  for (const locked of await lockTransfersOf(tx, unpaid, ["code_open", "in_file"])) {
    const { state, keyReplacedAt } = locked.transfer;
    const isReplaced = locked.transfer.pixKey !== pixKey;
    if (isReplaced === (keyReplacedAt !== null)) continue;
    await changeTransfer(tx, locked, { keyReplacedAt: isReplaced ? tx.now : null });
    if (isReplaced && state === "code_open") await sendTransferNotice(tx, locked, "organisation", "pix_code_withdrawn");
  }
}

/** Every payout that is neither paid nor in flight follows the new key. Answers all that are unpaid. */
export async function replaceKey(
  tx: Transaction,
  professionalId: string,
  change: KeyChange,
  actorId: string,
): Promise<PayoutLock[]> {
  const hers = eq(payouts.professionalId, professionalId);
  // Once for the order of locks, and again for any payout that was made while this waited.
  await lockUnpaid(tx, hers);
  await store(tx, professionalId, change);
  const unpaid = await lockUnpaid(tx, hers);
  const paidAs = await readPaidAs(tx, professionalId);
  const { pixKeyType, pixKey } = paidAs.company ? paidAs : change;

  await freeFromRetries(tx, unpaid);
  const idle = unpaid.filter(({ payout }) => !payout.transferId);
  await changePayouts(tx, idle, { pixKeyType, pixKey });
  // The automatic rail may be able to pay a person and not a company.
  const queued = idle.filter(({ payout }) => payout.status === "pending" && !payout.failureReason);
  const wereAutomatic = queued.filter(({ payout }) => payout.step === "send");
  await queuePayouts(tx, queued);
  await sendDueNotice(tx, wereAutomatic);
  await withdrawOldKey(tx, unpaid, pixKey);
  await recordHistory(tx, "user", professionalId, { actorId, action: "pix_key_changed" });
  refreshBothSides(tx, unpaid);
  return unpaid;
}

/** Giving the same key again also starts a fresh round, since its owner may have put it right at their bank. */
export async function changePixKey(
  ctx: Context,
  actor: Actor,
  { password, ...change }: KeyChange & { password: string },
): Promise<void> {
  await confirmPassword(ctx, actor, password);
  const { userId } = actor;
  await transact(ctx, async (tx) => {
    const unpaid = await replaceKey(tx, userId, change, userId);
    const waiting = unpaid.filter(({ payout }) => payout.step === "correct_key");
    await startRound(tx, waiting);
    await noteOnPayouts(tx, waiting, { actorId: userId, action: "payout_key_corrected" });
    const owner = { userIds: [userId] };
    await sendNotice(tx, owner, { kind: "payout", notice: "pix_key_changed", recordType: "user", recordId: userId });
    refreshScreens(tx, owner, ["me", "payouts"]);
  });
}

/** For account deletion: nobody is left to correct a refused key, so reviewers take over. */
export async function referRefusedKeys(tx: Transaction, professionalId: string): Promise<void> {
  const refused = await tx.db
    .selectDistinctOn([payouts.id], { transferId: transferLines.transferId })
    .from(payouts)
    .innerJoin(transferLines, eq(transferLines.payoutId, payouts.id))
    .where(and(eq(payouts.professionalId, professionalId), eq(payouts.step, "correct_key")))
    .orderBy(payouts.id, desc(transferLines.transferId));
  for (const transferId of new Set(refused.map((row) => row.transferId))) {
    const locked = await lockTransfer(tx, transferId);
    const waiting = locked.payouts.filter(({ payout }) => payout.step === "correct_key");
    if (waiting.length > 0) await referToReviewers(tx, locked, waiting);
  }
}
