import { eq } from "drizzle-orm";
import { applications } from "@/drizzle/applications";
import type { ShiftRow } from "@/drizzle/shifts";
import type { Actor } from "@/server/services/actor";
import { readAllocation, type AllocationView } from "@/server/services/allocations/queries";
import { candidacyRefusal, readCandidacy, type Candidacy } from "@/server/services/applications/candidacy";
import { giveSlot } from "@/server/services/applications/give-slot";
import { holdApplicant, lockApplication } from "@/server/services/applications/locks";
import { sendCandidacyNotice } from "@/server/services/applications/notices";
import { readApplication } from "@/server/services/applications/queries";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { refuseSlot } from "@/server/services/matching/standing";
import { conflict, forbidden, found } from "@/server/services/refused";
import { refreshShiftScreens } from "@/server/services/shifts/changes";
import type { ApplicationView } from "@/shared/contracts/applications";

interface Waiting {
  shift: ShiftRow;
  professionalId: string;
  candidacy: Candidacy;
}

/** Refuses an application that has had its answer. */
async function lockWaiting(tx: Transaction, actor: Actor, applicationId: string): Promise<Waiting> {
  const { shift, professionalId } = await lockApplication(tx, actor, applicationId);
  const candidacy = await readCandidacy(tx, shift.id, professionalId);
  const { status } = found(candidacy.application);
  if (status !== "applied") throw conflict(`application_${status}`);
  return { shift, professionalId, candidacy };
}

/** A refusal undoes only this call, so it can be made in bulk. */
export function confirmApplication(ctx: Context, actor: Actor, id: string): Promise<AllocationView> {
  const confirm = async (tx: Transaction): Promise<AllocationView> => {
    const held = await holdApplicant(tx, actor, id);
    const { shift, professionalId, candidacy } = await lockWaiting(tx, actor, id);
    if (candidacy.suspendedAt) throw forbidden("hiring_suspended");
    const refusal = candidacyRefusal(candidacy, held, actor.role, tx.now);
    if (refusal) throw refuseSlot(refusal);

    const { allocationId, otherIds } = await giveSlot(tx, candidacy, { id, professionalId }, actor.userId);
    const message = { notice: "application_confirmed", recordType: "allocation", recordId: allocationId } as const;
    await sendCandidacyNotice(tx, candidacy, { userIds: [professionalId] }, message);
    await refreshShiftScreens(tx, shift, [professionalId, ...otherIds]);
    return readAllocation(tx, actor, allocationId);
  };
  return transact(ctx, confirm, { allocations_no_overlap: () => conflict("overlap", { context: "applicant" }) });
}

function endApplication(
  ctx: Context,
  actor: Actor,
  id: string,
  status: "declined" | "withdrawn",
): Promise<ApplicationView> {
  return transact(ctx, async (tx) => {
    const { shift, professionalId, candidacy } = await lockWaiting(tx, actor, id);
    await tx.db.update(applications).set({ status }).where(eq(applications.id, id));
    const userIds = [professionalId];
    if (status === "declined")
      await sendCandidacyNotice(tx, candidacy, { userIds }, { notice: "application_declined" });
    await refreshShiftScreens(tx, shift, userIds);
    return readApplication(tx, actor, id);
  });
}

export function declineApplication(ctx: Context, actor: Actor, applicationId: string): Promise<ApplicationView> {
  return endApplication(ctx, actor, applicationId, "declined");
}

export function withdrawApplication(ctx: Context, actor: Actor, applicationId: string): Promise<ApplicationView> {
  return endApplication(ctx, actor, applicationId, "withdrawn");
}
