import { and, eq, isNull, type SQLWrapper } from "drizzle-orm";
import type { PgSelect } from "drizzle-orm/pg-core";
import { allocations } from "@/drizzle/allocations";
import { shifts, type ShiftRow } from "@/drizzle/shifts";
import { onlyRow } from "@/server/db/database";
import { statement, type Given } from "@/server/db/statement";
import { rowUpdater } from "@/server/db/update-row";
import type { Transaction } from "@/server/services/context";
import { found } from "@/server/services/refused";
import { shiftStatus } from "@/shared/rules/shift-status";

/** The shift's row is the lock for everything under it. Take it before any of its allocations or payouts. */
export function lockingShift<Query extends PgSelect>(ofShifts: Query, shiftId: SQLWrapper): Query {
  return ofShifts.where(eq(shifts.id, shiftId)).for("no key update");
}

const lockById = statement((db, given: Given<{ shiftId: string }>) =>
  lockingShift(db.select().from(shifts).$dynamic(), given("shiftId")),
);

export async function lockShift(tx: Transaction, shiftId: string): Promise<ShiftRow> {
  return found((await lockById(tx.db, { shiftId }))[0]);
}

export const updateShiftRow = rowUpdater(shifts);

const shiftWithHolders = statement((db, given: Given<{ shiftId: string }>) =>
  db
    .select({
      shift: { status: shifts.status, slots: shifts.slots, endsAt: shifts.endsAt },
      holder: { status: allocations.status, checkInAt: allocations.checkInAt },
    })
    .from(shifts)
    .leftJoin(allocations, and(eq(allocations.shiftId, shifts.id), isNull(allocations.cancelledAt)))
    .where(eq(shifts.id, given("shiftId"))),
);

/** Brings a locked shift's status in line with its allocations, and answers whether it changed. */
export async function settleShiftStatus(tx: Transaction, shiftId: string): Promise<boolean> {
  const rows = await shiftWithHolders(tx.db, { shiftId });
  const { shift } = onlyRow(rows);
  const holders = rows.flatMap(({ holder }) => holder ?? []);
  const status = shiftStatus(shift, holders, tx.now);
  if (status !== shift.status) await updateShiftRow(tx.db, shiftId, { status });
  return status !== shift.status;
}
