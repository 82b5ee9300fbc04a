import { and, eq, isNull } from "drizzle-orm";
import { allocations } from "@/drizzle/allocations";
import { applications } from "@/drizzle/applications";
import { shifts, type ShiftRow } from "@/drizzle/shifts";
import type { Actor } from "@/server/services/actor";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { recordHistory } from "@/server/services/history/record";
import { badValue, conflict } from "@/server/services/refused";
import {
  refreshShiftScreens,
  applicantIds,
  holdActiveOrganisation,
  lockOwnShift,
  sendShiftNotice,
} from "@/server/services/shifts/changes";
import { callForAlerts, checkPublishable, holdSite, openDrafts, placedAt } from "@/server/services/posting/post";
import { readShift } from "@/server/services/shifts/queries";
import { settleShiftStatus, updateShiftRow } from "@/server/services/shifts/status";
import type { ShiftEdit, ShiftView } from "@/shared/contracts/shifts";
import { isUrgent } from "@/shared/rules/schedule";
import { editRefusal, withdrawsApplicants } from "@/shared/rules/shift-edit";
import { closedRefusal } from "@/shared/rules/vacancy";

function termsOnRecord({ siteId, specialty, startsAt, endsAt, payCents, slots }: ShiftRow): Record<string, unknown> {
  return { siteId, specialty, startsAt, endsAt, payCents, slots };
}

async function followPublishedEdit(tx: Transaction, actor: Actor, before: ShiftRow, after: ShiftRow): Promise<void> {
  const facts = { from: termsOnRecord(before), to: termsOnRecord(after) };
  await recordHistory(tx, "shift", after.id, { actorId: actor.userId, action: "edited", facts });
  await settleShiftStatus(tx, after.id);
  const userIds = await applicantIds(tx, after.id, ["applied", "confirmed"]);
  const isNewOffer = withdrawsApplicants(before, after);
  if (isNewOffer) {
    const waiting = and(eq(applications.shiftId, after.id), eq(applications.status, "applied"));
    await tx.db.update(applications).set({ status: "withdrawn" }).where(waiting);
    // By the old site and start, which are the ones they know it by.
    await sendShiftNotice(tx, before, { userIds }, "shift_changed");
  } else if (after.payCents > before.payCents) {
    const held = and(eq(allocations.shiftId, after.id), isNull(allocations.cancelledAt));
    await tx.db.update(allocations).set({ payCents: after.payCents }).where(held);
    await sendShiftNotice(tx, after, { userIds }, "pay_raised");
  }
  if (isUrgent(after, tx.now) && (isNewOffer || (after.urgent && !before.urgent))) await callForAlerts(tx, after.id);
  await refreshShiftScreens(tx, after, userIds);
}

export function updateShift(ctx: Context, actor: Actor, shiftId: string, edit: ShiftEdit): Promise<ShiftView> {
  const { version, publish, ...terms } = edit;
  return transact(ctx, async (tx) => {
    await holdActiveOrganisation(tx, actor);
    const site = await holdSite(tx, actor, terms.siteId);
    const before = await lockOwnShift(tx, actor, shiftId);
    if (before.version !== version) throw conflict("shift_stale");
    const isDraft = before.status === "draft";
    if (!isDraft) {
      const closed = closedRefusal(before, tx.now);
      if (closed) throw conflict(closed.code);
      const refused = editRefusal(await readShift(tx, actor, shiftId), terms);
      if (refused) throw badValue(refused.refusal, refused.field, 409);
      checkPublishable(site, terms, tx.now);
    }

    const changes = { ...terms, ...placedAt(site, terms.startsAt), version: version + 1 };
    const after = await updateShiftRow(tx.db, shiftId, changes);
    if (isDraft) {
      if (publish) await openDrafts(tx, actor, site, [after]);
      await refreshShiftScreens(tx, after, []);
    } else {
      await followPublishedEdit(tx, actor, before, after);
    }
    return readShift(tx, actor, shiftId);
  });
}

export function deleteDraft(ctx: Context, actor: Actor, shiftId: string): Promise<void> {
  return transact(ctx, async (tx) => {
    const shift = await lockOwnShift(tx, actor, shiftId);
    if (shift.status !== "draft") throw conflict("shift_not_draft");
    await tx.db.delete(shifts).where(eq(shifts.id, shiftId));
    await refreshShiftScreens(tx, shift, []);
  });
}
