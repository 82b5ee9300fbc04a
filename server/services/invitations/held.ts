import { and, eq, isNull, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { shiftInvitations } from "@/drizzle/notifications";
import type { ShiftRow } from "@/drizzle/shifts";
import { statement, type Given } from "@/server/db/statement";
import type { Transaction } from "@/server/services/context";
import { refreshShiftScreens, sendShiftNotice } from "@/server/services/shifts/changes";
import type { InvitationKind } from "@/shared/rules/team";
import { fullRefusal } from "@/shared/rules/vacancy";

/** The invitation to a shift that a professional holds and has not declined, or null. */
export function invitationHeld(shiftId: SQLWrapper, professionalId: SQLWrapper | string): SQL<InvitationKind | null> {
  const hers = sql`invited.shift_id = ${shiftId} and invited.professional_id = ${professionalId}`;
  return sql`(select case when invited.pre_confirmed_by is null then 'plain' else 'pre_confirmed' end
    from ${shiftInvitations} invited where ${hers} and invited.declined_at is null)`;
}

const standingInvitation = statement((db, given: Given<{ shiftId: string; professionalId: string }>) =>
  db
    .select({ managerId: shiftInvitations.preConfirmedBy })
    .from(shiftInvitations)
    .where(
      and(
        eq(shiftInvitations.professionalId, given("professionalId")),
        eq(shiftInvitations.shiftId, given("shiftId")),
        isNull(shiftInvitations.declinedAt),
      ),
    ),
);

/** The manager who confirmed this professional for the shift in advance, if one did. Ask under the shift's lock. */
export async function preConfirmedBy(tx: Transaction, shiftId: string, professionalId: string): Promise<string | null> {
  const [invitation] = await standingInvitation(tx.db, { shiftId, professionalId });
  return invitation?.managerId ?? null;
}

/**
 * Ends the invitations to a locked shift whose terms changed or which was cancelled, so that new ones can be sent.
 * Pass the shift as its holders knew it. They are told, except those in `alreadyTold`.
 */
export async function endInvitations(tx: Transaction, shift: ShiftRow, alreadyTold: string[] = []): Promise<void> {
  const ended = await tx.db.delete(shiftInvitations).where(eq(shiftInvitations.shiftId, shift.id)).returning();
  const userIds = ended
    .filter(({ professionalId, declinedAt }) => !declinedAt && !alreadyTold.includes(professionalId))
    .map(({ professionalId }) => professionalId);
  // On a full shift the invitations offered nothing any more, so their end is no news.
  if (userIds.length === 0 || fullRefusal(shift)) return;
  await sendShiftNotice(tx, shift, { userIds }, "invitation_ended");
  await refreshShiftScreens(tx, shift, userIds);
}
