import { and, eq } from "drizzle-orm";
import { applications } from "@/drizzle/applications";
import { shifts, type ShiftRow } from "@/drizzle/shifts";
import type { Actor } from "@/server/services/actor";
import { changeAllocation, lockAllocation } from "@/server/services/allocations/changes";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { recordHistory } from "@/server/services/history/record";
import { endInvitations } from "@/server/services/invitations/held";
import { furtherShifts, insertDrafts } from "@/server/services/posting/post";
import { callForAlerts, checkPublishable, publishAt } from "@/server/services/posting/publish";
import { holdOpenSite, placedAt } from "@/server/services/posting/site";
import { badValue, conflict } from "@/server/services/refused";
import {
  refreshShiftScreens,
  applicantIds,
  holdActiveOrganisation,
  lockOwnShift,
  sendShiftNotice,
} from "@/server/services/shifts/changes";
import { holdersOf, readShift } from "@/server/services/shifts/queries";
import { settleShiftStatus, updateShiftRow } from "@/server/services/shifts/status";
import type { ShiftEdit, ShiftView } from "@/shared/contracts/shifts";
import { isUrgent } from "@/shared/rules/schedule";
import { changesTexts, editRefusal, withdrawsApplicants } from "@/shared/rules/shift-edit";
import { closedRefusal } from "@/shared/rules/vacancy";

/** Applying reads these back, to show what has changed since the version that the professional saw. */
function termsOnRecord(shift: ShiftRow): Record<string, unknown> {
  const { siteId, specialty, startsAt, endsAt, payCents, slots, version } = shift;
  return { siteId, specialty, startsAt, endsAt, payCents, slots, version };
}

async function raiseAgreedPay(tx: Transaction, actor: Actor, { id: shiftId, payCents }: ShiftRow): Promise<void> {
  const act = { actorId: actor.userId, action: "pay_raised", facts: { amountCents: payCents } } as const;
  for (const { id } of await holdersOf(tx.db, { shiftId })) {
    await changeAllocation(tx, await lockAllocation(tx, id), { payCents }, act);
  }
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
    await endInvitations(tx, before, userIds);
  } else if (after.payCents > before.payCents) {
    await raiseAgreedPay(tx, actor, after);
    await sendShiftNotice(tx, after, { userIds }, "pay_raised");
  }
  if (!isNewOffer && changesTexts(before, after)) await sendShiftNotice(tx, after, { userIds }, "shift_texts_changed");
  if (isUrgent(after, tx.now) && (isNewOffer || (after.urgent && !before.urgent))) await callForAlerts(tx, [after.id]);
  await refreshShiftScreens(tx, after, userIds);
}

export function updateShift(ctx: Context, actor: Actor, shiftId: string, edit: ShiftEdit): Promise<ShiftView> {
  const { version, publish, alsoOn, ...terms } = edit;
  return transact(ctx, async (tx) => {
    await holdActiveOrganisation(tx, actor);
    const site = await holdOpenSite(tx, actor, terms.siteId);
    const before = await lockOwnShift(tx, actor, shiftId);
    if (before.version !== version) throw conflict("shift_stale");
    const isDraft = before.status === "draft";
    if (!isDraft) {
      const closed = closedRefusal(before, tx.now);
      if (closed) throw conflict(closed.code);
      if (alsoOn.length > 0) throw badValue({ code: "repeat_needs_draft" }, "alsoOn", 409);
      const refused = editRefusal(await readShift(tx, actor, shiftId), terms);
      if (refused) throw badValue(refused.refusal, refused.field, 409);
      checkPublishable(site, terms, tx.now);
    }

    const changes = { ...terms, ...placedAt(site, terms.startsAt), version: version + 1 };
    const after = await updateShiftRow(tx.db, shiftId, changes);
    if (isDraft) {
      const further = await insertDrafts(tx, site, furtherShifts({ ...terms, alsoOn, publish }, site, tx.now));
      if (publish) await publishAt(tx, actor, site, [after, ...further]);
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
