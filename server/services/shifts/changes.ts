import { and, eq, sql } from "drizzle-orm";
import { applications } from "@/drizzle/applications";
import { organisations, sites } from "@/drizzle/organisations";
import type { ShiftRow } from "@/drizzle/shifts";
import { idsOf } from "@/server/db/by-ids";
import { onlyRow } from "@/server/db/database";
import { statement, type Given } from "@/server/db/statement";
import { orgIdOf, type Actor } from "@/server/services/actor";
import type { Transaction } from "@/server/services/context";
import { sendNotice, type Message } from "@/server/services/notifications/send-notice";
import { forbidden, notFound } from "@/server/services/refused";
import { lockShift } from "@/server/services/shifts/status";
import { refreshScreens, type Audience } from "@/server/services/signals";
import { siteLabel, siteLabelColumns } from "@/server/services/visibility/site";
import type { ApplicationStatus } from "@/shared/rules/vocabulary";

const usersInOneSignal = 100;

export async function lockOwnShift(tx: Transaction, actor: Actor, shiftId: string): Promise<ShiftRow> {
  const shift = await lockShift(tx, shiftId);
  if (shift.orgId !== orgIdOf(actor)) throw notFound();
  return shift;
}

const holdOrganisation = statement((db, given: Given<{ orgId: string }>) =>
  db
    .select({ suspendedAt: organisations.suspendedAt })
    .from(organisations)
    .where(eq(organisations.id, given("orgId")))
    .for("share"),
);

/** Call it before locking a shift. A suspension then waits for this transaction, and so sees what it made. */
export async function holdActiveOrganisation(tx: Transaction, actor: Actor): Promise<void> {
  const { suspendedAt } = onlyRow(await holdOrganisation(tx.db, { orgId: orgIdOf(actor) }));
  if (suspendedAt) throw forbidden("hiring_suspended");
}

const applicants = statement((db, given: Given<{ shiftId: string; statuses: ApplicationStatus[] }>) =>
  db
    .select({ id: applications.professionalId })
    .from(applications)
    .where(and(eq(applications.shiftId, given("shiftId")), sql`${applications.status} = any(${given("statuses")})`)),
);

export async function applicantIds(tx: Transaction, shiftId: string, statuses: ApplicationStatus[]): Promise<string[]> {
  return idsOf(await applicants(tx.db, { shiftId, statuses }));
}

/** Refreshes the screens of the shift's managers and of these professionals: by default, all who have a stake in it. */
export async function refreshShiftScreens(tx: Transaction, shift: ShiftRow, professionalIds?: string[]): Promise<void> {
  const userIds = professionalIds ?? (await applicantIds(tx, shift.id, ["applied", "confirmed"]));
  for (let from = 0; from === 0 || from < userIds.length; from += usersInOneSignal) {
    const audience = { orgId: shift.orgId, userIds: userIds.slice(from, from + usersInOneSignal) };
    refreshScreens(tx, audience, ["shifts", "applications", "allocations"]);
  }
}

const siteById = statement((db, given: Given<{ siteId: string }>) =>
  db
    .select({ ...siteLabelColumns, timeZone: sites.timeZone })
    .from(sites)
    .where(eq(sites.id, given("siteId"))),
);

/** A message's subject, for a notice that uses `{{site}}`, `{{specialty}}`, `{{startsAt, moment}}` or `{{payCents, money}}`. */
export async function aboutShift(
  tx: Transaction,
  shift: ShiftRow,
  audience?: Audience,
): Promise<Omit<Message, "kind" | "notice">> {
  const site = onlyRow(await siteById(tx.db, { siteId: shift.siteId }));
  const { id: shiftId, specialty, startsAt, payCents } = shift;
  const payload = { shiftId, site: siteLabel(site, audience), specialty, startsAt, timeZone: site.timeZone, payCents };
  return { recordType: "shift", recordId: shiftId, payload };
}

export async function sendShiftNotice(
  tx: Transaction,
  shift: ShiftRow,
  audience: Audience,
  notice: Message["notice"],
): Promise<void> {
  await sendNotice(tx, audience, { kind: "application_update", notice, ...(await aboutShift(tx, shift, audience)) });
}
