import { and, eq, isNull, type SQLWrapper } from "drizzle-orm";
import type { PgSelect } from "drizzle-orm/pg-core";
import { allocations } from "@/drizzle/allocations";
import { shifts, type ShiftRow } from "@/drizzle/shifts";
import { given, onlyRow, prepared } from "@/server/db/database";
import { rowUpdater } from "@/server/db/update-row";
import type { Transaction } from "@/server/services/context";
import { found } from "@/server/services/refused";
import { shiftStatus } from "@/shared/rules/shift-status";

/** The shift's row is the lock for everything under it. Take it before any of its allocations or payouts. */
export function lockingShift<Query extends PgSelect>(ofShifts: Query, shiftId: SQLWrapper): Query {
  return ofShifts.where(eq(shifts.id, shiftId)).for("no key update");
}

const lockById = prepared((db) => lockingShift(db.select().from(shifts).$dynamic(), given("shiftId")));

export async function lockShift(tx: Transaction, shiftId: string): Promise<ShiftRow> {
  return found((await lockById(tx.db).execute({ shiftId }))[0]);
}

export const updateShiftRow = rowUpdater(shifts);

const shiftWithHolders = prepared((db) =>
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
  const rows = await shiftWithHolders(tx.db).execute({ shiftId });
  const { shift } = onlyRow(rows);
  const holders = rows.flatMap(({ holder }) => holder ?? []);
  const status = shiftStatus(shift, holders, tx.now);
  if (status !== shift.status) await updateShiftRow(tx.db, shiftId, { status });
  return status !== shift.status;
}
