import { and, eq, inArray } from "drizzle-orm";
import { professionals } from "@/drizzle/accounts";
import { payouts } from "@/drizzle/payouts";
import { idsOf } from "@/server/db/by-ids";
import { readProfile, type Profile } from "@/server/services/accounts/me";
import { confirmPassword } from "@/server/services/accounts/passwords";
import type { Actor } from "@/server/services/actor";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { recordHistory } from "@/server/services/history/record";
import { sendNotice } from "@/server/services/notifications/send-notice";
import { referToReviewers } from "@/server/services/payouts/outcomes";
import { lockPayouts, type LockedPayout } from "@/server/services/payouts/lock";
import { noteOnPayout, startRound, type PixKey } from "@/server/services/payouts/state";
import { forbidden, found } from "@/server/services/refused";
import { refreshScreens } from "@/server/services/signals";

async function lockAwaitingKey(tx: Transaction, professionalId: string): Promise<LockedPayout[]> {
  const waiting = await tx.db
    .select({ id: payouts.id })
    .from(payouts)
    .where(and(eq(payouts.professionalId, professionalId), eq(payouts.step, "correct_key")));
  const all = await lockPayouts(tx, idsOf(waiting));
  return all.filter(({ payout }) => payout.step === "correct_key");
}

/** Every payout that is neither paid nor in flight follows the new key. */
export async function replaceKey(tx: Transaction, professionalId: string, key: PixKey, actorId: string): Promise<void> {
  const changed = await tx.db
    .update(professionals)
    .set(key)
    .where(eq(professionals.userId, professionalId))
    .returning();
  if (changed.length === 0) throw forbidden("onboarding_needed");
  await tx.db
    .update(payouts)
    .set(key)
    .where(and(eq(payouts.professionalId, professionalId), inArray(payouts.status, ["pending", "failed"])));
  await recordHistory(tx, "user", professionalId, { actorId, action: "pix_key_changed" });
}

/** Giving the same key again also starts a fresh round, since its owner may have put it right at their bank. */
export async function changePixKey(
  ctx: Context,
  actor: Actor,
  { password, ...key }: PixKey & { password: string },
): Promise<Profile> {
  await confirmPassword(ctx, actor, password);
  const { userId } = actor;
  return transact(ctx, async (tx) => {
    await replaceKey(tx, userId, key, userId);
    for (const locked of await lockAwaitingKey(tx, userId)) {
      await startRound(tx, locked);
      await noteOnPayout(tx, locked, { actorId: userId, action: "payout_key_corrected" });
    }
    const owner = { userIds: [userId] };
    await sendNotice(tx, owner, { kind: "payout", notice: "pix_key_changed", recordType: "user", recordId: userId });
    refreshScreens(tx, owner, ["me", "payouts"]);
    return found(await readProfile(tx, userId));
  });
}

/** For account deletion: nobody is left to correct a refused key, so reviewers take over. */
export async function referRefusedKeys(tx: Transaction, professionalId: string): Promise<void> {
  for (const locked of await lockAwaitingKey(tx, professionalId)) await referToReviewers(tx, locked);
}
