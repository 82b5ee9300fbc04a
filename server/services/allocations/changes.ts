import { and, eq, sql, type SQL } from "drizzle-orm";
import { allocations, type AllocationRow } from "@/drizzle/allocations";
import { sites } from "@/drizzle/organisations";
import { shifts, type ShiftRow } from "@/drizzle/shifts";
import { onlyRow } from "@/server/db/database";
import { rowsUpdater } from "@/server/db/many-rows";
import { statement, type Given } from "@/server/db/statement";
import { rowUpdater } from "@/server/db/update-row";
import { givenViewer, type Actor } from "@/server/services/actor";
import { allocationsVisibleTo } from "@/server/services/allocations/queries";
import type { Transaction } from "@/server/services/context";
import type { Act } from "@/server/services/history/record";
import { recordHistories } from "@/server/services/history/record-many";
import { sendNotice, type Message } from "@/server/services/notifications/send-notice";
import { found } from "@/server/services/refused";
import { lockingShift, settleShiftStatus } from "@/server/services/shifts/status";
import { refreshScreens } from "@/server/services/signals";
import { siteLabel } from "@/server/services/visibility/site";
import type english from "@/shared/locales/en";
import { allocationMoves, type AllocationMove } from "@/shared/rules/allocation-status";
import { afterMove } from "@/shared/rules/moves";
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

const lockItsShift = statement(
  (db, given: Given<Partial<Actor> & { allocationId: string }>, role: Role | "timed_rule") => {
    const visible = role === "timed_rule" ? undefined : allocationsVisibleTo(givenViewer(role, given));
    const thisOne = and(eq(allocations.id, given("allocationId")), visible);
    return lockingShift(
      db.select().from(shifts).$dynamic(),
      db.select({ id: allocations.shiftId }).from(allocations).where(thisOne),
    );
  },
);

/** Refuses an allocation that the actor may not see. A timed rule passes no actor. */
export async function lockShiftOf(tx: Transaction, allocationId: string, actor?: Actor): Promise<ShiftRow> {
  return found((await lockItsShift(tx.db, { ...actor, allocationId }, actor?.role ?? "timed_rule"))[0]);
}

const allocationAtSite = statement((db, given: Given<{ allocationId: string }>) =>
  db
    .select({ allocation: allocations, site: sites })
    .from(allocations)
    .innerJoin(sites, eq(sites.id, allocations.siteId))
    .where(eq(allocations.id, given("allocationId"))),
);

export async function lockAllocation(tx: Transaction, allocationId: string, actor?: Actor): Promise<Locked> {
  const shift = await lockShiftOf(tx, allocationId, actor);
  // A statement of its own, so that it sees what the lock's last holder wrote.
  return { ...onlyRow(await allocationAtSite(tx.db, { allocationId })), shift };
}

/** Adds a line to each one's timeline, and refreshes both sides' screens. */
async function noteOnAllocations(tx: Transaction, notes: { locked: Locked; act: AllocationAct }[]): Promise<void> {
  const lines = notes.map(({ locked, act }) => ({ ...act, recordId: locked.allocation.id }));
  await recordHistories(tx, "allocation", lines);
  for (const { locked } of notes) {
    const bothSides = { userIds: [locked.allocation.professionalId], orgId: locked.allocation.orgId };
    refreshScreens(tx, bothSides, ["allocations", "shifts", "applications", "earnings", "payouts"]);
  }
}

export function noteOnAllocation(tx: Transaction, locked: Locked, act: AllocationAct): Promise<void> {
  return noteOnAllocations(tx, [{ locked, act }]);
}

/** A status is never set: it follows from a move in `allocationMoves`. */
export type AllocationChanges = Partial<Omit<AllocationRow, "id" | "status">> & { move?: AllocationMove };

export interface AllocationChange {
  locked: Locked;
  changes: AllocationChanges;
  /** Bookkeeping that nobody sees has none. */
  act?: AllocationAct;
}

const updateRow = rowUpdater(allocations);
const updateRows = rowsUpdater(allocations);

async function store(tx: Transaction, all: { locked: Locked; columns: Partial<AllocationRow> }[]): Promise<void> {
  if (all.length === 1) {
    const { locked, columns } = onlyRow(all);
    locked.allocation = await updateRow(tx.db, locked.allocation.id, columns);
    return;
  }
  const rows = all.map(({ locked, columns }) => (locked.allocation = { ...locked.allocation, ...columns }));
  const names = new Set(all.flatMap(({ columns }) => Object.keys(columns) as (keyof AllocationRow)[]));
  await updateRows(tx.db, rows, [...names]);
}

/** The one way that allocations change, so that their timelines, their shifts' statuses and open screens always follow. */
export async function changeAllocations(tx: Transaction, all: AllocationChange[]): Promise<void> {
  const planned = all.map(({ locked, changes: { move, ...fields } }) => {
    const from = locked.allocation.status;
    const shapesItsShift = move && (from === "confirmed" || from === "no_show" || from === "checked_in");
    return {
      locked,
      shapesItsShift,
      columns: { ...fields, ...(move && { status: afterMove(allocationMoves, from, move) }) },
    };
  });
  await store(tx, planned);
  for (const { locked, shapesItsShift } of planned) if (shapesItsShift) await settleShiftStatus(tx, locked.shift.id);
  const notes = all.flatMap(({ locked, act }) => (act ? { locked, act } : []));
  await noteOnAllocations(tx, notes);
}

export function changeAllocation(
  tx: Transaction,
  locked: Locked,
  changes: AllocationChanges,
  act?: AllocationAct,
): Promise<void> {
  return changeAllocations(tx, [{ locked, changes, act }]);
}

/** For account deletion, which empties points and words on many allocations and changes nothing else. */
export async function eraseFromAllocations(
  tx: Transaction,
  columns: ("checkInPoint" | "checkOutPoint" | "cancelReason" | "absenceReason")[],
  which: SQL | undefined,
): Promise<void> {
  await tx.db
    .update(allocations)
    .set(Object.fromEntries(columns.map((name) => [name, null])))
    .where(which ?? sql`false`);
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
  const payload = {
    site: siteLabel(site, audience),
    startsAt: allocation.startsAt,
    timeZone: site.timeZone,
    ...message.payload,
  };
  return sendNotice(tx, audience, { recordType: "allocation", recordId: allocation.id, ...message, payload });
}
