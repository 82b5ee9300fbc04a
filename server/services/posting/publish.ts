import { inArray } from "drizzle-orm";
import { plannedPeople } from "@/drizzle/rota";
import { shifts, type ShiftRow } from "@/drizzle/shifts";
import { idsOf } from "@/server/db/by-ids";
import { orgIdOf, type Actor } from "@/server/services/actor";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { recordOnEach } from "@/server/services/history/record-each";
import { inviteToShifts, type Invited } from "@/server/services/invitations/offer";
import { refuseIfOverdue } from "@/server/services/payouts/overdue";
import { holdOpenSite, type SiteRow } from "@/server/services/posting/site";
import { badValue, conflict } from "@/server/services/refused";
import { holdActiveOrganisation, lockOwnShift } from "@/server/services/shifts/changes";
import { readShift } from "@/server/services/shifts/queries";
import { refreshScreens, wakeSweeps } from "@/server/services/signals";
import type { ShiftView } from "@/shared/contracts/shifts";
import type { Refusal } from "@/shared/rules/refusal";
import { isUrgent } from "@/shared/rules/schedule";
import { closedRefusal } from "@/shared/rules/vacancy";

/** What keeps a shift from being shown to professionals, and the field at fault. */
export function publishRefusal(
  site: SiteRow,
  shift: Pick<ShiftRow, "endsAt">,
  now: Date,
): { field: keyof ShiftRow; refusal: Refusal } | undefined {
  if (site.archivedAt) return { field: "siteId", refusal: { code: "site_archived" } };
  if (!site.pointConfirmed) return { field: "siteId", refusal: { code: "site_unconfirmed" } };
  return now >= shift.endsAt ? { field: "endsAt", refusal: { code: "shift_in_past" } } : undefined;
}

export function checkPublishable(site: SiteRow, shift: Pick<ShiftRow, "endsAt">, now: Date): void {
  const refused = publishRefusal(site, shift, now);
  if (refused) throw badValue(refused.refusal, refused.field, 409);
}

/** The alerts' sweep sends them once this commits, and skips whoever has heard of a shift in its current round. */
export async function callForAlerts(tx: Transaction, shiftIds: string[]): Promise<void> {
  if (shiftIds.length === 0) return;
  await tx.db.update(shifts).set({ alertsDueAt: tx.now }).where(inArray(shifts.id, shiftIds));
  wakeSweeps(tx);
}

/** Publishes locked drafts that have no `publishRefusal`, and invites the people who were named on them. */
export async function openDrafts(tx: Transaction, actor: Actor, drafts: ShiftRow[]): Promise<Invited[]> {
  const [orgId, ids] = [orgIdOf(actor), idsOf(drafts)];
  await refuseIfOverdue(tx, orgId);
  const opening = { status: "open", publishedAt: tx.now } as const;
  await tx.db.update(shifts).set(opening).where(inArray(shifts.id, ids));
  await recordOnEach(tx, "shift", ids, { actorId: actor.userId, action: "published" });
  await callForAlerts(tx, idsOf(drafts.filter((draft) => isUrgent(draft, tx.now))));
  refreshScreens(tx, { orgId }, ["shifts"]);

  const named = await tx.db.delete(plannedPeople).where(inArray(plannedPeople.shiftId, ids)).returning();
  const offers = drafts.map((draft) => ({
    shift: { ...draft, ...opening },
    to: named.filter(({ shiftId }) => shiftId === draft.id).map(({ professionalId }) => professionalId),
  }));
  return inviteToShifts(tx, actor, offers, { preConfirmed: true });
}

/** Publishes all of these locked drafts at one site, or refuses. */
export async function publishAt(tx: Transaction, actor: Actor, site: SiteRow, drafts: ShiftRow[]): Promise<void> {
  for (const draft of drafts) checkPublishable(site, draft, tx.now);
  await openDrafts(tx, actor, drafts);
}

/** Publishing again changes nothing and alerts nobody. */
export function publishShift(ctx: Context, actor: Actor, shiftId: string): Promise<ShiftView> {
  return transact(ctx, async (tx) => {
    await holdActiveOrganisation(tx, actor);
    const shift = await lockOwnShift(tx, actor, shiftId);
    if (shift.status === "draft") {
      await publishAt(tx, actor, await holdOpenSite(tx, actor, shift.siteId), [shift]);
    } else {
      const closed = closedRefusal(shift, tx.now);
      if (closed) throw conflict(closed.code);
    }
    return readShift(tx, actor, shiftId);
  });
}
