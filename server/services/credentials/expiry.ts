import { and, eq, gt, gte, isNull, lt, lte, or, type SQL } from "drizzle-orm";
import { credentials } from "@/drizzle/credentials";
import type { Context, Transaction } from "@/server/services/context";
import type { CredentialRow } from "@/server/services/credentials/held";
import { changeCredential, lockHolder, settleVerification, type Holder } from "@/server/services/credentials/holder";
import { sendCredentialNotice } from "@/server/services/credentials/notices";
import { sweepBatch, sweepEach } from "@/server/services/sweep-each";
import { credentialDate, daysAfter, reminderDays } from "@/shared/rules/credential-validity";

async function sweepApproved(
  ctx: Context,
  condition: SQL | undefined,
  act: (tx: Transaction, credential: CredentialRow, holder: Holder) => Promise<void>,
): Promise<number> {
  const isDue = and(eq(credentials.status, "approved"), condition);
  const due = await ctx.db
    .select({ id: credentials.id, userId: credentials.userId })
    .from(credentials)
    .where(isDue)
    .limit(sweepBatch);
  return sweepEach(ctx, due, async (tx, { id, userId }) => {
    const holder = await lockHolder(tx, userId);
    const [credential] = await tx.db
      .select()
      .from(credentials)
      .where(and(eq(credentials.id, id), isDue));
    if (!holder || !credential) return false;
    await act(tx, credential, holder);
    return true;
  });
}

export function expireCredentials(ctx: Context): Promise<number> {
  const past = lt(credentials.validUntil, credentialDate(ctx.clock.now()));
  return sweepApproved(ctx, past, async (tx, { id }, holder) => {
    const expired = await changeCredential(tx, id, { status: "expired" }, { actorId: null, action: "expired" });
    await settleVerification(tx, holder);
    await sendCredentialNotice(tx, expired, "credential_expired");
  });
}

/** The nearest reminder goes first, so that after downtime a person gets one and not both. */
export async function remindOfExpiry(ctx: Context): Promise<number> {
  const today = credentialDate(ctx.clock.now());
  for (const days of reminderDays.toReversed()) {
    const near = and(
      gte(credentials.validUntil, today),
      lte(credentials.validUntil, daysAfter(today, days)),
      or(isNull(credentials.remindedDays), gt(credentials.remindedDays, days)),
    );
    const reminded = await sweepApproved(ctx, near, async (tx, credential, holder) => {
      await tx.db.update(credentials).set({ remindedDays: days }).where(eq(credentials.id, credential.id));
      const renewing = holder.credentials.some(
        ({ lineageId, status }) => lineageId === credential.lineageId && status === "pending",
      );
      if (!renewing) await sendCredentialNotice(tx, credential, "credential_expiring");
    });
    if (reminded > 0) return reminded;
  }
  return 0;
}
