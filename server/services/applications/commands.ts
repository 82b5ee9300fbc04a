import { and, eq, isNull } from "drizzle-orm";
import { users } from "@/drizzle/accounts";
import { allocations } from "@/drizzle/allocations";
import { applications } from "@/drizzle/applications";
import { credentials } from "@/drizzle/credentials";
import { shifts, type ShiftRow } from "@/drizzle/shifts";
import { given, onlyRow, prepared } from "@/server/db/database";
import { givenViewer, orgIdOf, type Actor } from "@/server/services/actor";
import { lockAllocation, noteOnAllocation, sendAllocationNotice } from "@/server/services/allocations/changes";
import { readAllocation, type AllocationView } from "@/server/services/allocations/queries";
import { applicationsVisibleTo, readApplication } from "@/server/services/applications/queries";
import { credentialsHeldBy, refuseSlot, slotRefusal } from "@/server/services/matching/standing";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { conflict, found, notFound } from "@/server/services/refused";
import { refreshShiftScreens, holdActiveOrganisation, sendShiftNotice } from "@/server/services/shifts/changes";
import { readShift } from "@/server/services/shifts/queries";
import { lockShift, settleShiftStatus } from "@/server/services/shifts/status";
import type { ApplicationView } from "@/shared/contracts/applications";
import type { ApplicationStatus, Role } from "@/shared/rules/vocabulary";

type ApplicationRow = typeof applications.$inferSelect;

const holdUser = prepared((db) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, given("userId")), isNull(users.deletedAt)))
    .for("share"),
);

const holdCredentials = prepared((db) =>
  db
    .select({ id: credentials.id })
    .from(credentials)
    .where(eq(credentials.userId, given("userId")))
    .for("share"),
);

/**
 * Call it before locking the shift. A deletion or a credential's suspension then either came first and is seen, or
 * waits for this transaction and sees what it made.
 */
async function holdProfessional(tx: Transaction, userId: string): Promise<void> {
  const [user] = await holdUser(tx.db).execute({ userId });
  if (!user) throw conflict("application_withdrawn");
  await holdCredentials(tx.db).execute({ userId });
}

const applicationById = prepared((db, role: Role) =>
  db
    .select({ application: applications })
    .from(applications)
    .innerJoin(shifts, eq(shifts.id, applications.shiftId))
    .where(and(eq(applications.id, given("applicationId")), applicationsVisibleTo(givenViewer(role)))),
);

async function findApplication(tx: Transaction, actor: Actor, applicationId: string): Promise<ApplicationRow> {
  const orgId = actor.role === "org_manager" ? orgIdOf(actor) : null;
  const [row] = await applicationById(tx.db, actor.role).execute({ ...actor, orgId, applicationId });
  return found(row).application;
}

/** Ends a waiting application in `status`, under its shift's lock. */
async function decide(
  tx: Transaction,
  actor: Actor,
  seen: ApplicationRow,
  status: ApplicationStatus,
): Promise<ShiftRow> {
  const shift = await lockShift(tx, seen.shiftId);
  const current = await findApplication(tx, actor, seen.id);
  if (current.status !== "applied") throw conflict(`application_${current.status}`);
  await tx.db.update(applications).set({ status }).where(eq(applications.id, seen.id));
  return shift;
}

/** Hours that overlap another shift do not stop an application: it waits, unavailable, in case that one is released. */
export function applyToShift(ctx: Context, actor: Actor, shiftId: string): Promise<ApplicationView> {
  const professionalId = actor.userId;
  return transact(ctx, async (tx) => {
    await holdProfessional(tx, professionalId);
    const shift = await lockShift(tx, shiftId);
    if (!shift.publishedAt) throw notFound();
    const [earlier] = await tx.db
      .select()
      .from(applications)
      .where(and(eq(applications.shiftId, shiftId), eq(applications.professionalId, professionalId)));
    if (earlier?.status === "declined") throw conflict("application_declined");
    if (earlier && earlier.status !== "withdrawn") return readApplication(tx, actor, earlier.id);

    const refusal = slotRefusal(shift, await credentialsHeldBy(tx, professionalId), tx.now);
    if (refusal) throw refuseSlot(refusal);
    const fresh = { status: "applied", createdAt: tx.now } as const;
    const { id } = onlyRow(
      await tx.db
        .insert(applications)
        .values({ shiftId, orgId: shift.orgId, professionalId, ...fresh })
        .onConflictDoUpdate({ target: [applications.shiftId, applications.professionalId], set: fresh })
        .returning({ id: applications.id }),
    );
    await sendShiftNotice(tx, shift, { orgId: shift.orgId }, "application_received");
    await refreshShiftScreens(tx, shift, [professionalId]);
    return readApplication(tx, actor, id);
  });
}

export function confirmApplication(ctx: Context, actor: Actor, applicationId: string): Promise<AllocationView> {
  const confirm = async (tx: Transaction): Promise<AllocationView> => {
    const application = await findApplication(tx, actor, applicationId);
    const { professionalId, shiftId } = application;
    await holdActiveOrganisation(tx, actor);
    await holdProfessional(tx, professionalId);
    const shift = await decide(tx, actor, application, "confirmed");
    const refusal = slotRefusal(shift, await credentialsHeldBy(tx, professionalId), tx.now);
    if (refusal) throw refuseSlot(refusal);

    const { orgId, siteId, specialty, startsAt, endsAt, siteDate, payCents } = shift;
    const terms = { orgId, siteId, specialty, startsAt, endsAt, siteDate, payCents };
    const { payDate } = await readShift(tx, actor, shiftId);
    const values = { ...terms, payDate, shiftId, applicationId, professionalId, confirmedAt: tx.now };
    const { id } = onlyRow(await tx.db.insert(allocations).values(values).returning({ id: allocations.id }));
    await settleShiftStatus(tx, shiftId);
    const locked = await lockAllocation(tx, id);
    await noteOnAllocation(tx, locked, { actorId: actor.userId, action: "allocation_confirmed" });
    const message = { kind: "application_update", notice: "application_confirmed", payload: { shiftId } } as const;
    await sendAllocationNotice(tx, locked, "professional", message);
    await refreshShiftScreens(tx, shift);
    return readAllocation(tx, actor, id);
  };
  return transact(ctx, confirm, {
    allocations_no_overlap: () => conflict("overlap"),
    shifts_not_oversold: () => conflict("shift_full"),
  });
}

export function declineApplication(ctx: Context, actor: Actor, applicationId: string): Promise<ApplicationView> {
  return transact(ctx, async (tx) => {
    const application = await findApplication(tx, actor, applicationId);
    const shift = await decide(tx, actor, application, "declined");
    const userIds = [application.professionalId];
    await sendShiftNotice(tx, shift, { userIds }, "application_declined");
    await refreshShiftScreens(tx, shift, userIds);
    return readApplication(tx, actor, applicationId);
  });
}

export function withdrawApplication(ctx: Context, actor: Actor, applicationId: string): Promise<ApplicationView> {
  return transact(ctx, async (tx) => {
    const shift = await decide(tx, actor, await findApplication(tx, actor, applicationId), "withdrawn");
    await refreshShiftScreens(tx, shift, [actor.userId]);
    return readApplication(tx, actor, applicationId);
  });
}
