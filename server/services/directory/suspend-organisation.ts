import { and, asc, eq, gt, inArray } from "drizzle-orm";
import { organisations } from "@/drizzle/organisations";
import { shifts } from "@/drizzle/shifts";
import type { Actor } from "@/server/services/actor";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { recordHistory } from "@/server/services/history/record";
import { sendNotice } from "@/server/services/notifications/send-notice";
import { conflict, found } from "@/server/services/refused";
import { cancelLockedShift } from "@/server/services/posting/cancel";
import { refreshScreens } from "@/server/services/signals";

async function setSuspended(
  tx: Transaction,
  actor: Actor,
  orgId: string,
  note: string,
  suspended: boolean,
): Promise<void> {
  const thisOne = eq(organisations.id, orgId);
  const [organisation] = await tx.db.select().from(organisations).where(thisOne).for("no key update");
  if (Boolean(found(organisation).suspendedAt) === suspended) {
    throw conflict(suspended ? "already_suspended" : "not_suspended");
  }
  await tx.db
    .update(organisations)
    .set({ suspendedAt: suspended ? tx.now : null, suspensionReason: suspended ? note : null, appealedAt: null })
    .where(thisOne);
  const action = suspended ? "suspended" : "reinstated";
  await recordHistory(tx, "organisation", orgId, { actorId: actor.userId, action, note });
  const notice = suspended ? "organisation_suspended" : "account_reinstated";
  await sendNotice(tx, { orgId }, { kind: "credential", notice, recordType: "organisation", recordId: orgId });
  refreshScreens(tx, { orgId, reviewers: true }, ["me", "organisations"]);
}

/** Frees the CNPJ, and cancels every published shift that nobody has begun. What is owed stays owed. */
export function suspendOrganisation(ctx: Context, actor: Actor, orgId: string, reason: string): Promise<void> {
  return transact(ctx, async (tx) => {
    // First, since publishing holds this row: no shift can then appear behind the list below.
    await setSuspended(tx, actor, orgId, reason, true);
    const ahead = await tx.db
      .select()
      .from(shifts)
      .where(and(eq(shifts.orgId, orgId), inArray(shifts.status, ["open", "filled"]), gt(shifts.endsAt, tx.now)))
      .orderBy(asc(shifts.id))
      .for("no key update");
    for (const shift of ahead) await cancelLockedShift(tx, shift, actor.userId);
  });
}

export function reinstateOrganisation(ctx: Context, actor: Actor, orgId: string, reason: string): Promise<void> {
  return transact(ctx, (tx) => setSuspended(tx, actor, orgId, reason, false), {
    organisations_cnpj: () => conflict("cnpj_registered_since"),
  });
}
