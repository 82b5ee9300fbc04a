import { and, eq, ne, sql } from "drizzle-orm";
import { v7 } from "uuid";
import { allocations, type AllocationRow } from "@/drizzle/allocations";
import { applications } from "@/drizzle/applications";
import { shifts } from "@/drizzle/shifts";
import { statement, type Given } from "@/server/db/statement";
import type { Candidacy } from "@/server/services/applications/candidacy";
import { sendCandidacyNotice } from "@/server/services/applications/notices";
import type { Transaction } from "@/server/services/context";
import { recordHistory } from "@/server/services/history/record";
import { payDateOf } from "@/shared/rules/pay-terms";

type Terms = "orgId" | "siteId" | "specialty" | "startsAt" | "endsAt" | "siteDate" | "payCents" | "payDate";
type Slot = Pick<AllocationRow, "id" | "shiftId" | "applicationId" | "professionalId" | "confirmedAt" | Terms>;

/** All of a confirmation's writes in one statement. It answers the other applicants, as they were before it. */
const writeSlot = statement((db, given: Given<Slot & { fills: boolean }>) => {
  const fills = sql`${given("fills")}::boolean`;
  const isOther = and(
    eq(applications.shiftId, given("shiftId")),
    sql`${applications.status} = 'applied'`,
    ne(applications.id, given("applicationId")),
  );
  const writes = {
    allocated: db.insert(allocations).values({
      id: given("id"),
      shiftId: given("shiftId"),
      applicationId: given("applicationId"),
      professionalId: given("professionalId"),
      confirmedAt: given("confirmedAt"),
      orgId: given("orgId"),
      siteId: given("siteId"),
      specialty: given("specialty"),
      startsAt: given("startsAt"),
      endsAt: given("endsAt"),
      siteDate: given("siteDate"),
      payCents: given("payCents"),
      payDate: given("payDate"),
    }),
    confirmed: db
      .update(applications)
      .set({ status: "confirmed" })
      .where(eq(applications.id, given("applicationId"))),
    // The only change that `shiftStatus` makes when a slot is taken.
    filled: db
      .update(shifts)
      .set({ status: "filled" })
      .where(and(fills, eq(shifts.id, given("shiftId")), eq(shifts.status, "open"))),
    told: db.update(applications).set({ toldFilled: true }).where(and(fills, isOther)),
  };
  return db
    .with(...Object.entries(writes).map(([name, write]) => db.$with(name, {}).as(write.getSQL())))
    .select({ userId: applications.professionalId, toldFilled: applications.toldFilled })
    .from(applications)
    .where(isOther);
});

/**
 * Confirms an application that has passed every check, under its shift's lock, on the terms that the shift has now.
 * Answers the allocation's id, and the applicants who are left waiting.
 */
export async function giveSlot(
  tx: Transaction,
  candidacy: Candidacy,
  { id: applicationId, professionalId }: { id: string; professionalId: string },
  managerId: string,
): Promise<{ allocationId: string; otherIds: string[] }> {
  const { shift, site, organisation } = candidacy;
  const id = v7();
  const fills = shift.taken + 1 === shift.slots;
  const terms = { ...shift, siteId: site.id, payDate: payDateOf(organisation.payTerms, shift.siteDate) };
  const slot = { id, shiftId: shift.id, applicationId, professionalId, confirmedAt: tx.now };
  const others = await writeSlot(tx.db, { ...terms, ...slot, fills });
  await recordHistory(tx, "allocation", id, { actorId: managerId, action: "allocation_confirmed" });
  const userIds = others.filter(({ toldFilled }) => fills && !toldFilled).map(({ userId }) => userId);
  await sendCandidacyNotice(tx, candidacy, { userIds }, { notice: "shift_filled" });
  return { allocationId: id, otherIds: others.map(({ userId }) => userId) };
}
