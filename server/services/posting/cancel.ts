import type { ShiftRow } from "@/drizzle/shifts";
import type { Actor } from "@/server/services/actor";
import { lockAllocation } from "@/server/services/allocations/changes";
import { cancelAllocation } from "@/server/services/allocations/release";
import { placeExtra } from "@/server/services/awards/extras";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { recordHistory } from "@/server/services/history/record";
import { endInvitations } from "@/server/services/invitations/held";
import { conflict } from "@/server/services/refused";
import { applicantIds, lockOwnShift, refreshShiftScreens, sendShiftNotice } from "@/server/services/shifts/changes";
import { holdersOf, readShift } from "@/server/services/shifts/queries";
import { updateShiftRow } from "@/server/services/shifts/status";
import type { Cancellation, ShiftView } from "@/shared/contracts/shifts";
import type { Refusal } from "@/shared/rules/refusal";
import { isShortNotice } from "@/shared/rules/schedule";
import { canRelease } from "@/shared/rules/vacancy";

/**
 * Cancels a locked shift with its allocations, and tells everyone confirmed, applying or invited. Once someone has
 * worked on it, it changes nothing and answers false.
 */
export async function cancelLockedShift(tx: Transaction, shift: ShiftRow, actorId: string): Promise<boolean> {
  const holders = await holdersOf(tx.db, { shiftId: shift.id });
  if (!holders.every(canRelease)) return false;

  await updateShiftRow(tx.db, shift.id, { status: "cancelled", alertsDueAt: null });
  await recordHistory(tx, "shift", shift.id, { actorId, action: "cancelled" });
  const userIds = await applicantIds(tx, shift.id, ["applied"]);
  await sendShiftNotice(tx, shift, { userIds }, "shift_cancelled");
  await endInvitations(tx, shift, [...userIds, ...holders.map(({ professionalId }) => professionalId)]);
  for (const { id } of holders) {
    await cancelAllocation(tx, await lockAllocation(tx, id), { actorId, cause: "shift_cancelled" });
  }
  await refreshShiftScreens(tx, shift);
  return true;
}

/** A manager's cancellation of a locked shift, or why it cannot be. Cancelling again changes nothing. */
export async function callOffShift(
  tx: Transaction,
  actor: Actor,
  shift: ShiftRow,
  { extra }: Cancellation,
): Promise<Refusal | undefined> {
  if (shift.status === "completed") return { code: "shift_ended" };
  if (shift.status === "cancelled") return undefined;
  const holders = await holdersOf(tx.db, { shiftId: shift.id });
  if (!(await cancelLockedShift(tx, shift, actor.userId))) return { code: "shift_started" };
  if (!extra || !isShortNotice(shift, tx.now)) return undefined;
  for (const { id } of holders.filter(({ status }) => status === "confirmed")) {
    await placeExtra(tx, actor, await lockAllocation(tx, id), { ...extra, kind: "cancellation" });
  }
  return undefined;
}

export function cancelShift(ctx: Context, actor: Actor, shiftId: string, terms: Cancellation): Promise<ShiftView> {
  return transact(ctx, async (tx) => {
    const refusal = await callOffShift(tx, actor, await lockOwnShift(tx, actor, shiftId), terms);
    if (refusal) throw conflict(refusal.code);
    return readShift(tx, actor, shiftId);
  });
}
