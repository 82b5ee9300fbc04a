import { and, eq, sql } from "drizzle-orm";
import { v7 } from "uuid";
import { applications, type ApplicationRow } from "@/drizzle/applications";
import { history } from "@/drizzle/history";
import type { ShiftRow } from "@/drizzle/shifts";
import { onlyRow } from "@/server/db/database";
import { statement, type Given } from "@/server/db/statement";
import type { Actor } from "@/server/services/actor";
import { candidacyRefusal, readCandidacy } from "@/server/services/applications/candidacy";
import { giveSlot } from "@/server/services/applications/give-slot";
import { holdApplicant } from "@/server/services/applications/locks";
import { sendCandidacyNotice } from "@/server/services/applications/notices";
import { readApplication, toApplication } from "@/server/services/applications/queries";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { preConfirmedBy } from "@/server/services/invitations/held";
import { refuseSlot } from "@/server/services/matching/standing";
import { conflict, notFound } from "@/server/services/refused";
import { refreshShiftScreens } from "@/server/services/shifts/changes";
import { lockShift } from "@/server/services/shifts/status";
import type { ApplicationView } from "@/shared/contracts/applications";
import type { Shift } from "@/shared/contracts/shifts";
import { changedTerms } from "@/shared/rules/changed-terms";
import { scheduleOf } from "@/shared/rules/schedule";

type RecordedTerms = Pick<Shift, "siteId" | "specialty" | "startsAt" | "endsAt" | "payCents" | "slots">;

const saveApplication = statement((db, given: Given<Omit<ApplicationRow, "status" | "toldFilled">>) =>
  db
    .insert(applications)
    .values({
      id: given("id"),
      shiftId: given("shiftId"),
      orgId: given("orgId"),
      professionalId: given("professionalId"),
      createdAt: given("createdAt"),
    })
    .onConflictDoUpdate({
      target: [applications.shiftId, applications.professionalId],
      set: { status: "applied", toldFilled: false, createdAt: sql`excluded.created_at` },
    })
    .returning(),
);

/** Each edit's line of history keeps the terms that it replaced, which is where an older version is read from. */
async function refuseUnseenTerms(tx: Transaction, shift: ShiftRow, seenVersion = shift.version): Promise<void> {
  if (seenVersion === shift.version) return;
  const [edit] = await tx.db
    .select({ seen: sql<RecordedTerms>`${history.facts} -> 'from'` })
    .from(history)
    .where(and(eq(history.recordId, shift.id), sql`${history.facts} -> 'from' ->> 'version' = ${String(seenVersion)}`));
  const { version, payCents } = shift;
  if (!edit) throw conflict("shift_changed", { version });
  const changed = changedTerms({ ...edit.seen, ...scheduleOf(edit.seen) }, shift);
  if (!changed[0]) return;
  const pay = { payCents, seenPayCents: edit.seen.payCents };
  throw conflict("shift_changed", { context: changed[0], changed: changed.join(), version, ...pay });
}

/**
 * With a pre-confirmed invitation it confirms at once. Without one, hours that overlap another shift do not stop it:
 * it waits, unavailable, in case that shift is released. A refusal undoes only this call, so it can be made in bulk.
 */
export function applyToShift(
  ctx: Context,
  actor: Actor,
  shiftId: string,
  { version }: { version?: number } = {},
): Promise<ApplicationView> {
  const professionalId = actor.userId;
  const apply = async (tx: Transaction): Promise<ApplicationView> => {
    const held = await holdApplicant(tx, actor);
    const shift = await lockShift(tx, shiftId);
    const candidacy = await readCandidacy(tx, shiftId, professionalId);
    const { application: earlier, invitation, team, suspendedAt } = candidacy;
    const answer = (application: ApplicationRow): ApplicationView =>
      toApplication({ ...candidacy, application }, held, actor, tx.now);
    if (earlier?.status === "confirmed") return answer(earlier);
    if (!shift.publishedAt || team === "blocked") throw notFound();
    if (earlier?.status === "declined") throw conflict("application_declined");
    const isOffered = invitation === "pre_confirmed" && !suspendedAt;
    const managerId = isOffered ? await preConfirmedBy(tx, shiftId, professionalId) : null;
    if (earlier?.status === "applied" && !managerId) return answer(earlier);

    const refusal = candidacyRefusal(candidacy, held, actor.role, tx.now);
    await refuseUnseenTerms(tx, shift, version);
    if (refusal && (managerId || refusal.code !== "overlap")) throw refuseSlot(refusal);
    const { orgId } = shift;
    const saved = onlyRow(
      await saveApplication(tx.db, { id: v7(), shiftId, orgId, professionalId, createdAt: tx.now }),
    );
    if (!managerId) {
      await sendCandidacyNotice(tx, candidacy, { orgId }, { notice: "application_received" });
      await refreshShiftScreens(tx, shift, [professionalId]);
      return answer(saved);
    }

    const { otherIds } = await giveSlot(tx, candidacy, saved, managerId);
    await sendCandidacyNotice(tx, candidacy, { orgId }, { notice: "offer_taken", personId: professionalId });
    await refreshShiftScreens(tx, shift, [professionalId, ...otherIds]);
    return readApplication(tx, actor, saved.id);
  };
  return transact(ctx, apply, { allocations_no_overlap: () => conflict("overlap") });
}
