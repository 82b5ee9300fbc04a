import { shifts, type ShiftRow } from "@/drizzle/shifts";
import { idsOf } from "@/server/db/by-ids";
import { onlyRow } from "@/server/db/database";
import type { Actor } from "@/server/services/actor";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { publishAt } from "@/server/services/posting/publish";
import { holdOpenSite, placedAt, type SiteRow } from "@/server/services/posting/site";
import { badValue } from "@/server/services/refused";
import { holdActiveOrganisation, refreshShiftScreens } from "@/server/services/shifts/changes";
import { readShift, readShifts } from "@/server/services/shifts/queries";
import type { Page } from "@/shared/contracts/fields";
import type { ShiftSeries, ShiftTerms, ShiftView } from "@/shared/contracts/shifts";
import { instantAt, siteDate, siteTime } from "@/shared/rules/schedule";

export async function insertDrafts(tx: Transaction, site: SiteRow, each: ShiftTerms[]): Promise<ShiftRow[]> {
  const values = each.map((terms) => ({ ...terms, ...placedAt(site, terms.startsAt), createdAt: tx.now }));
  return values.length === 0 ? [] : tx.db.insert(shifts).values(values).returning();
}

/** The rest of a series. Each further date gets the first shift's time on the site's clock, and its length. */
export function furtherShifts(
  { alsoOn, publish, ...terms }: ShiftSeries,
  { timeZone }: SiteRow,
  now: Date,
): ShiftTerms[] {
  const lengthMs = terms.endsAt.getTime() - terms.startsAt.getTime();
  const [firstDate, time] = [siteDate(terms.startsAt, timeZone), siteTime(terms.startsAt, timeZone)];
  return [...new Set(alsoOn.filter((date) => date !== firstDate))].map((date) => {
    const startsAt = instantAt(date, time, timeZone);
    const endsAt = new Date(startsAt.getTime() + lengthMs);
    if (publish && now >= endsAt) throw badValue({ code: "series_date_past", details: { date } }, "alsoOn", 409);
    return { ...terms, startsAt, endsAt };
  });
}

export function createShift(ctx: Context, actor: Actor, terms: ShiftTerms): Promise<ShiftView> {
  return transact(ctx, async (tx) => {
    const draft = onlyRow(await insertDrafts(tx, await holdOpenSite(tx, actor, terms.siteId), [terms]));
    await refreshShiftScreens(tx, draft, []);
    return readShift(tx, actor, draft.id);
  });
}

export function createSeries(ctx: Context, actor: Actor, series: ShiftSeries): Promise<Page<ShiftView>> {
  const { alsoOn, publish, ...terms } = series;
  return transact(ctx, async (tx) => {
    if (publish) await holdActiveOrganisation(tx, actor);
    const site = await holdOpenSite(tx, actor, terms.siteId);
    const drafts = await insertDrafts(tx, site, [terms, ...furtherShifts(series, site, tx.now)]);
    if (publish) await publishAt(tx, actor, site, drafts);
    else await refreshShiftScreens(tx, onlyRow(drafts), []);
    const byStart = drafts.toSorted((a, b) => a.startsAt.getTime() - b.startsAt.getTime());
    return { items: await readShifts(tx, actor, idsOf(byStart)), nextCursor: null };
  });
}
