import { eq } from "drizzle-orm";
import { suspensions } from "@/drizzle/credentials";
import type { Actor } from "@/server/services/actor";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { approvedElsewhere } from "@/server/services/credentials/decide";
import { changeCredential, lockHolder, settleVerification } from "@/server/services/credentials/holder";
import { suspendedCpfHash } from "@/server/services/credentials/people";
import { reviewAgain } from "@/server/services/credentials/review-again";
import { sendCredentialNotice } from "@/server/services/credentials/notices";
import { recordHistory } from "@/server/services/history/record";
import { sendNotice } from "@/server/services/notifications/send-notice";
import { conflict, found } from "@/server/services/refused";
import { daysLeft } from "@/shared/rules/credential-validity";

function sendStandingNotice(
  tx: Transaction,
  userId: string,
  notice: "account_suspended" | "account_reinstated",
): Promise<void> {
  return sendNotice(tx, { userIds: [userId] }, { kind: "credential", notice, recordType: "user", recordId: userId });
}

export function suspendProfessional(ctx: Context, actor: Actor, userId: string, reason: string): Promise<void> {
  return transact(ctx, async (tx) => {
    const holder = found(await lockHolder(tx, userId));
    if (holder.suspended) throw conflict("already_suspended");
    const cpfHash = suspendedCpfHash(tx, holder.cpf);
    await tx.db.insert(suspensions).values({ userId, cpfHash, reason, suspendedAt: tx.now });
    const act = { actorId: actor.userId, action: "suspended", note: reason };
    await recordHistory(tx, "user", userId, act);
    const approved = holder.credentials.filter(({ status }) => status === "approved");
    for (const { id } of approved) await changeCredential(tx, id, { status: "suspended", reason }, act);
    await settleVerification(tx, holder);
    await sendStandingNotice(tx, userId, "account_suspended");
  });
}

export function reinstateProfessional(ctx: Context, actor: Actor, userId: string, reason: string): Promise<void> {
  const reinstate = async (tx: Transaction): Promise<void> => {
    const holder = found(await lockHolder(tx, userId));
    if (!holder.suspended) throw conflict("not_suspended");
    await tx.db.delete(suspensions).where(eq(suspensions.userId, userId));
    const act = { actorId: actor.userId, action: "reinstated", note: reason };
    await recordHistory(tx, "user", userId, act);
    for (const { id, validUntil } of holder.credentials.filter(({ status }) => status === "suspended")) {
      const status = validUntil && daysLeft(validUntil, tx.now) < 0 ? "expired" : "approved";
      await changeCredential(tx, id, { status, reason: null }, act);
    }
    await settleVerification(tx, holder);
    await sendStandingNotice(tx, userId, "account_reinstated");
  };
  return transact(ctx, reinstate, approvedElsewhere);
}

export function recheckProfessional(ctx: Context, actor: Actor, userId: string, reason: string): Promise<void> {
  return transact(ctx, async (tx) => {
    const holder = found(await lockHolder(tx, userId));
    const approved = holder.credentials.filter(({ status }) => status === "approved");
    if (approved.length === 0) throw conflict("nothing_to_recheck");
    const act = { actorId: actor.userId, action: "recheck", note: reason };
    await recordHistory(tx, "user", userId, act);
    await reviewAgain(tx, holder, act);
    for (const credential of approved) await sendCredentialNotice(tx, credential, "credential_recheck");
  });
}
