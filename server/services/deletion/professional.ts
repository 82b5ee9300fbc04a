import { and, eq, inArray, type SQL } from "drizzle-orm";
import { professionals } from "@/drizzle/accounts";
import { allocations } from "@/drizzle/allocations";
import { applications } from "@/drizzle/applications";
import { ratings } from "@/drizzle/ratings";
import { shifts } from "@/drizzle/shifts";
import { onlyRow } from "@/server/db/database";
import { anyMention, clearMention, type Identity } from "@/server/services/deletion/patterns";
import { erasePayeeIfSettled } from "@/server/services/deletion/payee";
import { atWork, stillAhead } from "@/server/services/deletion/standing";
import { strikeFromAllocations, strikeFromShifts } from "@/server/services/deletion/words";
import { eraseAnswersMentioning } from "@/server/services/accounts/stored-answers";
import { lockAllocation } from "@/server/services/allocations/changes";
import { cancelAllocation } from "@/server/services/allocations/release";
import { eraseAttendanceOf } from "@/server/services/attendance/erase";
import type { Transaction } from "@/server/services/context";
import { eraseCredentialsOf } from "@/server/services/credentials/erase";
import { referRefusedKeys } from "@/server/services/payouts/pix-key";
import { conflict } from "@/server/services/refused";
import { refreshScreens } from "@/server/services/signals";
import { credentialTimeZone } from "@/shared/rules/credential-validity";

const shiftsOf = (tx: Transaction, theirs: SQL): SQL =>
  inArray(shifts.id, tx.db.select({ id: allocations.shiftId }).from(allocations).where(theirs));

async function leaveShifts(tx: Transaction, userId: string): Promise<void> {
  const theirs = eq(allocations.professionalId, userId);
  const ahead = tx.db
    .select({ id: allocations.id })
    .from(allocations)
    .where(and(theirs, stillAhead(tx.now)))
    .orderBy(allocations.shiftId);
  // Every act on an allocation locks its shift first. So a racing check-in either refuses the deletion or finds its
  // shift cancelled, and a racing approval cannot deadlock with it.
  await tx.db
    .select({ id: shifts.id })
    .from(shifts)
    .where(shiftsOf(tx, theirs))
    .orderBy(shifts.id)
    .for("no key update");
  if ((await tx.db.$count(allocations, and(theirs, atWork(tx.now)))) > 0) throw conflict("checked_in_now");
  for (const { id } of await ahead) {
    await cancelAllocation(tx, await lockAllocation(tx, id), { actorId: userId, cause: "account_deleted" });
  }
  await tx.db
    .update(applications)
    .set({ status: "withdrawn" })
    .where(and(eq(applications.professionalId, userId), eq(applications.status, "applied")));
}

/** Open screens of every organisation that they applied to read their lists again, without the name. */
async function refreshOrganisations(tx: Transaction, userId: string): Promise<void> {
  const known = await tx.db
    .selectDistinct({ orgId: shifts.orgId })
    .from(applications)
    .innerJoin(shifts, eq(shifts.id, applications.shiftId))
    .where(eq(applications.professionalId, userId));
  for (const { orgId } of known) {
    refreshScreens(tx, { orgId }, ["shifts", "applications", "allocations", "payouts", "earnings"]);
  }
}

/** Keeps the name, CPF and key on the profile only while something can still be owed. Answers their allocations. */
export async function eraseProfessional(tx: Transaction, userId: string, { name, contacts }: Identity): Promise<SQL> {
  const theirs = eq(allocations.professionalId, userId);
  await leaveShifts(tx, userId);
  await referRefusedKeys(tx, userId);
  await eraseCredentialsOf(tx, userId);
  const thisOne = eq(professionals.userId, userId);
  if ((await tx.db.$count(professionals, thisOne)) === 0) return theirs;
  const noHome = { homeLat: null, homeLng: null, homeTimeZone: credentialTimeZone };
  const { cpf, pixKey } = onlyRow(
    await tx.db
      .update(professionals)
      .set({ ...noHome, payeeName: name, specialties: [], experience: null, findable: false })
      .where(thisOne)
      .returning(),
  );
  await eraseAttendanceOf(tx, userId);
  await tx.db.update(ratings).set({ comment: null }).where(eq(ratings.targetId, userId));

  const identity = { name, contacts: [...contacts, cpf, pixKey] };
  await strikeFromAllocations(tx, anyMention(identity), theirs);
  await eraseAnswersMentioning(tx, [
    userId,
    ...(await strikeFromShifts(tx, clearMention(identity), shiftsOf(tx, theirs))),
  ]);
  await erasePayeeIfSettled(tx, userId);
  await refreshOrganisations(tx, userId);
  return theirs;
}
