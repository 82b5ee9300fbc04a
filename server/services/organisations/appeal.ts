import { eq } from "drizzle-orm";
import { organisations } from "@/drizzle/organisations";
import { onlyRow } from "@/server/db/database";
import { orgIdOf, type Actor } from "@/server/services/actor";
import { transact, type Context } from "@/server/services/context";
import { recordHistory } from "@/server/services/history/record";
import { sendNotice } from "@/server/services/notifications/send-notice";
import { conflict, notFound } from "@/server/services/refused";
import { refreshScreens } from "@/server/services/signals";

const betweenAppealsMs = 24 * 3_600_000;

/** Asks the reviewers to look at a suspension again. */
export function appealSuspension(ctx: Context, actor: Actor, orgId: string, reason: string): Promise<void> {
  if (orgId !== orgIdOf(actor)) throw notFound();
  return transact(ctx, async (tx) => {
    const thisOne = eq(organisations.id, orgId);
    const { legalName, suspendedAt, appealedAt } = onlyRow(
      await tx.db.select().from(organisations).where(thisOne).for("no key update"),
    );
    // The suspension may have ended while the manager was typing, which is what she was asking for.
    if (!suspendedAt) return;
    if (appealedAt && tx.now.getTime() - appealedAt.getTime() < betweenAppealsMs) throw conflict("already_appealed");
    await tx.db.update(organisations).set({ appealedAt: tx.now }).where(thisOne);
    await recordHistory(tx, "organisation", orgId, { actorId: actor.userId, action: "appealed", note: reason });
    const about = { recordType: "organisation", recordId: orgId, payload: { organisation: legalName } } as const;
    await sendNotice(tx, { reviewers: true }, { kind: "credential", notice: "organisation_appealed", ...about });
    refreshScreens(tx, { orgId, reviewers: true }, ["me", "organisations"]);
  });
}
