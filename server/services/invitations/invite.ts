import { and, eq, inArray, ne } from "drizzle-orm";
import { professionals } from "@/drizzle/accounts";
import { applications } from "@/drizzle/applications";
import { shiftInvitations } from "@/drizzle/notifications";
import type { Actor } from "@/server/services/actor";
import { refuseSlot, slotRefusal } from "@/server/services/matching/standing";
import { transact, type Context } from "@/server/services/context";
import { credentialsOf } from "@/server/services/credentials/held";
import { conflict, found } from "@/server/services/refused";
import { holdActiveOrganisation, lockOwnShift, sendShiftNotice } from "@/server/services/shifts/changes";
import { refreshScreens } from "@/server/services/signals";

type Standing = "invited" | "applied";

/** Which of these professionals have been invited to the shift, or have applied for it. */
export async function standingWith(ctx: Context, shiftId: string, userIds: string[]): Promise<Map<string, Standing>> {
  const invited = await ctx.db
    .select({ id: shiftInvitations.professionalId })
    .from(shiftInvitations)
    .where(and(eq(shiftInvitations.shiftId, shiftId), inArray(shiftInvitations.professionalId, userIds)));
  const applied = await ctx.db
    .select({ id: applications.professionalId })
    .from(applications)
    .where(
      and(
        eq(applications.shiftId, shiftId),
        inArray(applications.professionalId, userIds),
        ne(applications.status, "withdrawn"),
      ),
    );
  return new Map<string, Standing>([
    ...invited.map(({ id }) => [id, "invited"] as const),
    ...applied.map(({ id }) => [id, "applied"] as const),
  ]);
}

export function inviteProfessional(
  ctx: Context,
  actor: Actor,
  shiftId: string,
  professionalId: string,
): Promise<{ outcome: "sent" | Standing }> {
  return transact(ctx, async (tx) => {
    await holdActiveOrganisation(tx, actor);
    const shift = await lockOwnShift(tx, actor, shiftId);
    if (shift.status === "draft") throw conflict("invitation_needs_publishing");
    // Whoever a search would not show is answered as absent.
    const [invitee] = await tx.db
      .select({ id: professionals.userId })
      .from(professionals)
      .where(
        and(
          eq(professionals.userId, professionalId),
          eq(professionals.findable, true),
          eq(professionals.verification, "verified"),
        ),
      );
    const userIds = [found(invitee).id];
    const [standing] = (await standingWith(tx, shift.id, userIds)).values();
    if (standing) return { outcome: standing };
    const refusal = slotRefusal(shift, (await credentialsOf(tx, userIds)).get(professionalId) ?? [], tx.now);
    if (refusal) throw refuseSlot(refusal);

    await tx.db.insert(shiftInvitations).values({ shiftId, professionalId, sentAt: tx.now });
    await sendShiftNotice(tx, shift, { userIds }, "invited_to_apply");
    refreshScreens(tx, { orgId: shift.orgId }, ["applications"]);
    return { outcome: "sent" };
  });
}
