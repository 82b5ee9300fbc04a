import { and, eq } from "drizzle-orm";
import { sites } from "@/drizzle/organisations";
import { shifts, type ShiftRow } from "@/drizzle/shifts";
import { onlyRow } from "@/server/db/database";
import { orgIdOf, type Actor } from "@/server/services/actor";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { recordHistory } from "@/server/services/history/record";
import { badValue, conflict, found } from "@/server/services/refused";
import { announceShift, holdActiveOrganisation, lockOwnShift } from "@/server/services/shifts/changes";
import { readShift } from "@/server/services/shifts/queries";
import { wakeSweeps } from "@/server/services/signals";
import type { ShiftTerms, ShiftView } from "@/shared/contracts/shifts";
import { isUrgent, siteDate } from "@/shared/rules/schedule";
import { closedRefusal } from "@/shared/rules/vacancy";

type SiteRow = typeof sites.$inferSelect;

/** The site cannot move until the transaction ends, so the point copied from it stays true. */
export async function holdSite(tx: Transaction, actor: Actor, siteId: string): Promise<SiteRow> {
  const own = and(eq(sites.id, siteId), eq(sites.orgId, orgIdOf(actor)));
  return found((await tx.db.select().from(sites).where(own).for("share"))[0]);
}

export function placedAt(site: SiteRow, startsAt: Date): Pick<ShiftRow, "orgId" | "lat" | "lng" | "siteDate"> {
  return { orgId: site.orgId, lat: site.lat, lng: site.lng, siteDate: siteDate(startsAt, site.timeZone) };
}

/** What any shift must satisfy to be shown to professionals. */
export function checkPublishable(site: SiteRow, shift: Pick<ShiftRow, "endsAt">, now: Date): void {
  if (!site.pointConfirmed) throw badValue({ code: "site_unconfirmed" }, "siteId", 409);
  if (now >= shift.endsAt) throw badValue({ code: "shift_in_past" }, "endsAt", 409);
}

async function insertDraft(tx: Transaction, site: SiteRow, terms: ShiftTerms): Promise<ShiftRow> {
  const values = { ...terms, ...placedAt(site, terms.startsAt), createdAt: tx.now };
  return onlyRow(await tx.db.insert(shifts).values(values).returning());
}

async function openDraft(tx: Transaction, actor: Actor, site: SiteRow, draft: ShiftRow): Promise<void> {
  checkPublishable(site, draft, tx.now);
  const alertsDueAt = isUrgent(draft, tx.now) ? tx.now : null;
  await tx.db.update(shifts).set({ status: "open", publishedAt: tx.now, alertsDueAt }).where(eq(shifts.id, draft.id));
  await recordHistory(tx, "shift", draft.id, { actorId: actor.userId, action: "published" });
  if (alertsDueAt) await wakeSweeps(tx);
}

export function createShift(ctx: Context, actor: Actor, terms: ShiftTerms): Promise<ShiftView> {
  return transact(ctx, async (tx) => {
    const draft = await insertDraft(tx, await holdSite(tx, actor, terms.siteId), terms);
    await announceShift(tx, draft, []);
    return readShift(tx, actor, draft.id);
  });
}

/** Publishing again changes nothing and alerts nobody. */
export function publishShift(ctx: Context, actor: Actor, shiftId: string): Promise<ShiftView> {
  return transact(ctx, async (tx) => {
    await holdActiveOrganisation(tx, actor);
    const shift = await lockOwnShift(tx, actor, shiftId);
    if (shift.status === "draft") {
      await openDraft(tx, actor, await holdSite(tx, actor, shift.siteId), shift);
      await announceShift(tx, shift, []);
    } else {
      const closed = closedRefusal(shift, tx.now);
      if (closed) throw conflict(closed.code);
    }
    return readShift(tx, actor, shiftId);
  });
}
