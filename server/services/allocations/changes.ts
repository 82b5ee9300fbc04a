import { and, eq } from "drizzle-orm";
import { allocations, type AllocationRow } from "@/drizzle/allocations";
import { sites } from "@/drizzle/organisations";
import { shifts, type ShiftRow } from "@/drizzle/shifts";
import { given, onlyRow, prepared } from "@/server/db/database";
import { rowUpdater } from "@/server/db/update-row";
import { givenViewer, type Actor } from "@/server/services/actor";
import { allocationsVisibleTo } from "@/server/services/allocations/queries";
import type { Transaction } from "@/server/services/context";
import { recordHistory, type Act } from "@/server/services/history/record";
import { sendNotice, type Message } from "@/server/services/notifications/send-notice";
import { found } from "@/server/services/refused";
import { lockingShift, settleShiftStatus } from "@/server/services/shifts/status";
import { refreshScreens } from "@/server/services/signals";
import type english from "@/shared/locales/en";
import type { Role } from "@/shared/rules/vocabulary";

/** An allocation under its shift's lock. `changeAllocation` keeps `allocation` current. */
export interface Locked {
  allocation: AllocationRow;
  /** As it is offered now. Pay and hours follow the allocation's own terms. */
  shift: ShiftRow;
  site: typeof sites.$inferSelect;
}

export interface AllocationAct extends Act {
  /** Names the timeline's sentence in the locales, which the facts fill in. */
  action: keyof typeof english.lines;
}

const thisOne = eq(allocations.id, given("allocationId"));

const lockItsShift = prepared((db, role: Role | "timed_rule") => {
  const visible = role === "timed_rule" ? undefined : allocationsVisibleTo(givenViewer(role));
  const shiftId = db.select({ id: allocations.shiftId }).from(allocations).where(and(thisOne, visible));
  return lockingShift(db.select().from(shifts).$dynamic(), shiftId);
});

const allocationAtSite = prepared((db) =>
  db
    .select({ allocation: allocations, site: sites })
    .from(allocations)
    .innerJoin(sites, eq(sites.id, allocations.siteId))
    .where(thisOne),
);

/** Refuses an allocation that the actor may not see. A timed rule passes no actor. */
export async function lockAllocation(tx: Transaction, allocationId: string, actor?: Actor): Promise<Locked> {
  const shift = found((await lockItsShift(tx.db, actor?.role ?? "timed_rule").execute({ ...actor, allocationId }))[0]);
  // A statement of its own, so that it sees what the lock's last holder wrote.
  return { ...onlyRow(await allocationAtSite(tx.db).execute({ allocationId })), shift };
}

/** Adds a line to the timeline, and refreshes both sides' screens. */
export async function noteOnAllocation(tx: Transaction, { allocation }: Locked, act: AllocationAct): Promise<void> {
  await recordHistory(tx, "allocation", allocation.id, act);
  const bothSides = { userIds: [allocation.professionalId], orgId: allocation.orgId };
  refreshScreens(tx, bothSides, ["allocations", "shifts", "applications", "earnings", "payouts"]);
}

const updateRow = rowUpdater(allocations);

/** The one way that an allocation changes, so that its timeline, its shift's status and open screens always follow. */
export async function changeAllocation(
  tx: Transaction,
  locked: Locked,
  changes: Partial<AllocationRow>,
  act: AllocationAct,
): Promise<void> {
  locked.allocation = await updateRow(tx.db, locked.allocation.id, changes);
  await settleShiftStatus(tx, locked.shift.id);
  await noteOnAllocation(tx, locked, act);
}

/** Notifies one side, or both. Its notice can use `{{site}}` and `{{startsAt, moment}}` besides the payload given. */
export function sendAllocationNotice(
  tx: Transaction,
  { allocation, site }: Locked,
  side: "professional" | "organisation" | "both",
  message: Pick<Message, "kind" | "notice"> & Partial<Message>,
): Promise<void> {
  const audience = {
    userIds: side === "organisation" ? [] : [allocation.professionalId],
    orgId: side === "professional" ? undefined : allocation.orgId,
  };
  const payload = { site: site.name, startsAt: allocation.startsAt, timeZone: site.timeZone, ...message.payload };
  return sendNotice(tx, audience, { recordType: "allocation", recordId: allocation.id, ...message, payload });
}
