import { and, eq, sql } from "drizzle-orm";
import { applications } from "@/drizzle/applications";
import type { ShiftRow } from "@/drizzle/shifts";
import { idsOf } from "@/server/db/by-ids";
import { startRound, sendNoticeInRound, toldInRound } from "@/server/services/alerts/rounds";
import type { Transaction } from "@/server/services/context";
import { isFreeFor } from "@/server/services/matching/free";
import { aboutShift } from "@/server/services/shifts/changes";
import { lockShift, updateShiftRow } from "@/server/services/shifts/status";
import { wakeSweeps } from "@/server/services/signals";
import { isUrgent } from "@/shared/rules/schedule";
import { isHiring } from "@/shared/rules/vacancy";

async function sendReopenedNotice(tx: Transaction, shift: ShiftRow): Promise<void> {
  const waiting = await tx.db
    .select({ id: applications.professionalId })
    .from(applications)
    .where(
      and(
        eq(applications.shiftId, shift.id),
        eq(applications.status, "applied"),
        sql`${applications.professionalId} not in ${toldInRound(shift.id)}`,
        isFreeFor(applications.professionalId, shift),
      ),
    );
  if (waiting.length === 0) return;
  const message = { kind: "application_update", notice: "slot_reopened", ...(await aboutShift(tx, shift)) } as const;
  await sendNoticeInRound(tx, [shift.id], idsOf(waiting), message);
}

/**
 * Starts a new round for a slot that has just been freed. Whoever `offerFirst` reaches is told nothing more; then come
 * the earlier applicants and, on an urgent shift, everyone near. A sweep alerts those, so the caller does not wait.
 */
export async function startNewRound(
  tx: Transaction,
  shiftId: string,
  offerFirst?: (shift: ShiftRow) => Promise<unknown>,
): Promise<void> {
  const shift = await lockShift(tx, shiftId);
  if (!isHiring(shift, tx.now)) return;
  await startRound(tx, shiftId);
  await offerFirst?.(shift);
  const urgent = isUrgent(shift, tx.now);
  const wasFull = shift.taken === shift.slots - 1;
  if (urgent || wasFull) await sendReopenedNotice(tx, shift);
  if (!urgent) return;
  await updateShiftRow(tx.db, shiftId, { alertsDueAt: tx.now });
  wakeSweeps(tx);
}
