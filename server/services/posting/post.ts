import { and, eq, inArray } from "drizzle-orm";
import { sites } from "@/drizzle/organisations";
import { shifts, type ShiftRow } from "@/drizzle/shifts";
import { idsOf } from "@/server/db/by-ids";
import { onlyRow } from "@/server/db/database";
import { orgIdOf, type Actor } from "@/server/services/actor";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { recordHistory } from "@/server/services/history/record";
import { refuseIfOverdue } from "@/server/services/payouts/overdue";
import { badValue, conflict, found } from "@/server/services/refused";
import { refreshShiftScreens, holdActiveOrganisation, lockOwnShift } from "@/server/services/shifts/changes";
import { readShift, readShifts } from "@/server/services/shifts/queries";
import { updateShiftRow } from "@/server/services/shifts/status";
import { wakeSweeps } from "@/server/services/signals";
import type { Page } from "@/shared/contracts/fields";
import type { ShiftSeries, ShiftTerms, ShiftView } from "@/shared/contracts/shifts";
import { isUrgent, scheduleAt, siteDate, siteTime } from "@/shared/rules/schedule";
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

function insertDrafts(tx: Transaction, site: SiteRow, each: ShiftTerms[]): Promise<ShiftRow[]> {
  const values = each.map((terms) => ({ ...terms, ...placedAt(site, terms.startsAt), createdAt: tx.now }));
  return tx.db.insert(shifts).values(values).returning();
}

/** The alerts' sweep sends them once this commits, and skips whoever the shift has alerted before. */
export async function callForAlerts(tx: Transaction, shiftId: string): Promise<void> {
  await updateShiftRow(tx.db, shiftId, { alertsDueAt: tx.now });
  wakeSweeps(tx);
}

export async function openDrafts(tx: Transaction, actor: Actor, site: SiteRow, drafts: ShiftRow[]): Promise<void> {
  await refuseIfOverdue(tx, site.orgId);
  for (const draft of drafts) checkPublishable(site, draft, tx.now);
  await tx.db
    .update(shifts)
    .set({ status: "open", publishedAt: tx.now })
    .where(inArray(shifts.id, idsOf(drafts)));
  for (const draft of drafts) {
    await recordHistory(tx, "shift", draft.id, { actorId: actor.userId, action: "published" });
    if (isUrgent(draft, tx.now)) await callForAlerts(tx, draft.id);
  }
}

export function createShift(ctx: Context, actor: Actor, terms: ShiftTerms): Promise<ShiftView> {
  return transact(ctx, async (tx) => {
    const draft = onlyRow(await insertDrafts(tx, await holdSite(tx, actor, terms.siteId), [terms]));
    await refreshShiftScreens(tx, draft, []);
    return readShift(tx, actor, draft.id);
  });
}

/** Publishing again changes nothing and alerts nobody. */
export function publishShift(ctx: Context, actor: Actor, shiftId: string): Promise<ShiftView> {
  return transact(ctx, async (tx) => {
    await holdActiveOrganisation(tx, actor);
    const shift = await lockOwnShift(tx, actor, shiftId);
    if (shift.status === "draft") {
      await openDrafts(tx, actor, await holdSite(tx, actor, shift.siteId), [shift]);
      await refreshShiftScreens(tx, shift, []);
    } else {
      const closed = closedRefusal(shift, tx.now);
      if (closed) throw conflict(closed.code);
    }
    return readShift(tx, actor, shiftId);
  });
}

/** Each further date gets the first shift's time on the site's clock, and its length. */
export function createSeries(ctx: Context, actor: Actor, series: ShiftSeries): Promise<Page<ShiftView>> {
  const { alsoOn, publish, ...terms } = series;
  const lengthMs = terms.endsAt.getTime() - terms.startsAt.getTime();
  return transact(ctx, async (tx) => {
    if (publish) await holdActiveOrganisation(tx, actor);
    const site = await holdSite(tx, actor, terms.siteId);
    const [firstDate, time] = [siteDate(terms.startsAt, site.timeZone), siteTime(terms.startsAt, site.timeZone)];
    const further = [...new Set(alsoOn.filter((date) => date !== firstDate))].map((date) => {
      const { startsAt } = scheduleAt(date, time, time, site.timeZone);
      const endsAt = new Date(startsAt.getTime() + lengthMs);
      if (publish && tx.now >= endsAt) throw badValue({ code: "series_date_past", details: { date } }, "alsoOn", 409);
      return { ...terms, startsAt, endsAt };
    });
    const drafts = await insertDrafts(tx, site, [terms, ...further]);
    if (publish) await openDrafts(tx, actor, site, drafts);
    await refreshShiftScreens(tx, onlyRow(drafts), []);
    const byStart = drafts.toSorted((a, b) => a.startsAt.getTime() - b.startsAt.getTime());
    return { items: await readShifts(tx, actor, idsOf(byStart)), nextCursor: null };
  });
}
