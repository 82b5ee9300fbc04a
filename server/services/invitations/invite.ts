import { and, eq, isNull } from "drizzle-orm";
import { shiftInvitations } from "@/drizzle/notifications";
import { onlyRow } from "@/server/db/database";
import type { Actor } from "@/server/services/actor";
import { transact, type Context } from "@/server/services/context";
import { inviteToShifts, shiftRefusal } from "@/server/services/invitations/offer";
import { standingsWith } from "@/server/services/invitations/prospects";
import { refuseSlot } from "@/server/services/matching/standing";
import { conflict, notFound } from "@/server/services/refused";
import {
  holdActiveOrganisation,
  lockOwnShift,
  refreshShiftScreens,
  sendShiftNotice,
} from "@/server/services/shifts/changes";
import type { InvitationOutcome } from "@/shared/contracts/professional-search";
import type { RefusalCode } from "@/shared/rules/refusal";

/** These are answers and not errors: the manager's screen was only behind. */
const outcomes: Partial<Record<RefusalCode, InvitationOutcome>> = {
  invitee_invited: "invited",
  invitee_applied: "applied",
  invitee_confirmed: "confirmed",
  invitee_declined: "declined",
  invitee_turned_down: "turned_down",
};

export function inviteProfessional(
  ctx: Context,
  actor: Actor,
  shiftId: string,
  { professionalId, preConfirmed }: { professionalId: string; preConfirmed: boolean },
): Promise<{ outcome: InvitationOutcome }> {
  return transact(ctx, async (tx) => {
    await holdActiveOrganisation(tx, actor);
    const offer = { shift: await lockOwnShift(tx, actor, shiftId), to: [professionalId.toLowerCase()] };
    const { refusal } = onlyRow(await inviteToShifts(tx, actor, [offer], { preConfirmed }));
    if (!refusal) return { outcome: "sent" };
    const outcome = outcomes[refusal.code];
    if (outcome) return { outcome };
    throw refusal.code === "not_found" ? notFound() : refuseSlot(refusal);
  });
}

export function offerToTeam(ctx: Context, actor: Actor, shiftId: string): Promise<{ sent: number }> {
  return transact(ctx, async (tx) => {
    await holdActiveOrganisation(tx, actor);
    const shift = await lockOwnShift(tx, actor, shiftId);
    const refusal = shiftRefusal(shift, tx.now);
    if (refusal) throw refuseSlot(refusal);
    const invited = await inviteToShifts(tx, actor, [{ shift, to: "team" }], { preConfirmed: true });
    return { sent: invited.filter((one) => !one.refusal).length };
  });
}

export function withdrawInvitation(ctx: Context, actor: Actor, shiftId: string, professionalId: string): Promise<void> {
  return transact(ctx, async (tx) => {
    const shift = await lockOwnShift(tx, actor, shiftId);
    const [standing] = (await standingsWith(tx, shift.id, [{ id: professionalId }])).values();
    if (standing === "confirmed") throw conflict("invitee_confirmed");
    const hers = and(eq(shiftInvitations.shiftId, shift.id), eq(shiftInvitations.professionalId, professionalId));
    const ended = await tx.db
      .delete(shiftInvitations)
      .where(and(hers, isNull(shiftInvitations.declinedAt)))
      .returning();
    const userIds = ended.map((invitation) => invitation.professionalId);
    await sendShiftNotice(tx, shift, { userIds }, "invitation_withdrawn");
    await refreshShiftScreens(tx, shift, userIds);
  });
}
