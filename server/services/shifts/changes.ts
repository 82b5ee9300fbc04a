import { and, eq, inArray } from "drizzle-orm";
import { applications } from "@/drizzle/applications";
import { organisations, sites } from "@/drizzle/organisations";
import type { ShiftRow } from "@/drizzle/shifts";
import { onlyRow } from "@/server/db/database";
import { orgIdOf, type Actor } from "@/server/services/actor";
import type { Transaction } from "@/server/services/context";
import { notify, type Message } from "@/server/services/notifications/notify";
import { forbidden, notFound } from "@/server/services/refused";
import { lockShift } from "@/server/services/shifts/status";
import { announce, type Audience } from "@/server/services/signals";
import type { ApplicationStatus } from "@/shared/rules/vocabulary";

const usersInOneSignal = 100;

export async function lockOwnShift(tx: Transaction, actor: Actor, shiftId: string): Promise<ShiftRow> {
  const shift = await lockShift(tx, shiftId);
  if (shift.orgId !== orgIdOf(actor)) throw notFound();
  return shift;
}

/** Call it before locking a shift. A suspension then waits for this transaction, and so sees what it made. */
export async function holdActiveOrganisation(tx: Transaction, actor: Actor): Promise<void> {
  const thisOne = eq(organisations.id, orgIdOf(actor));
  const { suspendedAt } = onlyRow(await tx.db.select().from(organisations).where(thisOne).for("share"));
  if (suspendedAt) throw forbidden("hiring_suspended");
}

export async function applicantIds(tx: Transaction, shiftId: string, statuses: ApplicationStatus[]): Promise<string[]> {
  const rows = await tx.db
    .select({ id: applications.professionalId })
    .from(applications)
    .where(and(eq(applications.shiftId, shiftId), inArray(applications.status, statuses)));
  return rows.map((row) => row.id);
}

/** Refreshes the screens of the shift's managers and of these professionals: by default, all who have a stake in it. */
export async function announceShift(tx: Transaction, shift: ShiftRow, professionalIds?: string[]): Promise<void> {
  const userIds = professionalIds ?? (await applicantIds(tx, shift.id, ["applied", "confirmed"]));
  for (let from = 0; from === 0 || from < userIds.length; from += usersInOneSignal) {
    const audience = { orgId: shift.orgId, userIds: userIds.slice(from, from + usersInOneSignal) };
    announce(tx, audience, ["shifts", "applications", "allocations"]);
  }
}

/** A message's subject, for a notice that uses `{{site}}`, `{{specialty}}`, `{{startsAt, moment}}` or `{{payCents, money}}`. */
export async function aboutShift(tx: Transaction, shift: ShiftRow): Promise<Omit<Message, "kind" | "notice">> {
  const site = onlyRow(await tx.db.select().from(sites).where(eq(sites.id, shift.siteId)));
  const { id: shiftId, specialty, startsAt, payCents } = shift;
  const payload = { shiftId, site: site.name, specialty, startsAt, timeZone: site.timeZone, payCents };
  return { recordType: "shift", recordId: shiftId, payload };
}

export async function tellAboutShift(
  tx: Transaction,
  shift: ShiftRow,
  audience: Audience,
  notice: Message["notice"],
): Promise<void> {
  await notify(tx, audience, { kind: "application_update", notice, ...(await aboutShift(tx, shift)) });
}
