import { and, eq, gt, inArray, isNull, sql, type SQL } from "drizzle-orm";
import { notifications, shiftInvitations } from "@/drizzle/notifications";
import { shifts } from "@/drizzle/shifts";
import { idsOf } from "@/server/db/by-ids";
import { onlyRow } from "@/server/db/database";
import { statement, type Given } from "@/server/db/statement";
import type { Actor } from "@/server/services/actor";
import { applyToShift } from "@/server/services/applications/apply";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { fitOf, ownHours } from "@/server/services/matching/own-hours";
import { awaitsInvitee } from "@/server/services/notifications/questions";
import { cutPage, keyset } from "@/server/services/paging";
import { Refused } from "@/server/services/refused";
import { readShifts } from "@/server/services/shifts/queries";
import { refreshScreens } from "@/server/services/signals";
import type { Page, PageQuery } from "@/shared/contracts/fields";
import type { OfferedShiftView, TakenOffer } from "@/shared/contracts/offers";

const hoursFrom = statement((db, given: Given<{ userId: string; now: string }>) =>
  db.select(ownHours(given("userId"), given("now"))).from(sql`(select) as one_row`),
);

export async function listOffers(ctx: Context, actor: Actor, page: PageQuery): Promise<Page<OfferedShiftView>> {
  const { after, order, limit } = keyset(page, "asc", shifts.startsAt, shifts.id);
  const now = ctx.clock.now();
  const held = await ctx.db
    .select({ id: shifts.id, by: shiftInvitations.preConfirmedBy })
    .from(shiftInvitations)
    .innerJoin(shifts, eq(shifts.id, shiftInvitations.shiftId))
    .where(and(eq(shiftInvitations.professionalId, actor.userId), awaitsInvitee, gt(shifts.endsAt, now), after))
    .orderBy(...order)
    .limit(limit);
  if (held.length === 0) return { items: [], nextCursor: null };
  const hers = onlyRow(await hoursFrom(ctx.db, { userId: actor.userId, now: now.toISOString() }));
  const read = new Map((await readShifts(ctx, actor, idsOf(held))).map((shift) => [shift.id, shift]));
  const offers = held.flatMap(({ id, by }): OfferedShiftView[] => {
    const shift = read.get(id);
    return shift ? [{ ...shift, ...fitOf(shift, hers), invitation: by ? "pre_confirmed" : "plain" }] : [];
  });
  return cutPage(offers, page.limit, (offer) => offer.startsAt);
}

export function takeOffers(
  ctx: Context,
  actor: Actor,
  wanted: { id: string; version?: number }[],
): Promise<{ items: TakenOffer[] }> {
  return transact(ctx, async (tx) => {
    // Colleagues who take the same shifts at once lock them in one order, whatever order they asked in.
    const locking = tx.db.select({ id: shifts.id }).from(shifts);
    await locking
      .where(inArray(shifts.id, idsOf(wanted)))
      .orderBy(shifts.id)
      .for("no key update");
    const items: TakenOffer[] = [];
    for (const { id: shiftId, version } of wanted) {
      try {
        const { status } = await applyToShift(tx, actor, shiftId, { version });
        items.push({ shiftId, outcome: status === "confirmed" ? status : "applied", refusal: null });
      } catch (error) {
        if (!(error instanceof Refused)) throw error;
        items.push({ shiftId, outcome: "refused", refusal: error.refusal });
      }
    }
    return { items };
  });
}

const hersAmong = ({ userId }: Actor, shiftIds: string[]): SQL | undefined =>
  and(eq(shiftInvitations.professionalId, userId), inArray(shiftInvitations.shiftId, shiftIds));

async function refreshManagers(tx: Transaction, answered: { id: string }[]): Promise<void> {
  if (answered.length === 0) return;
  const owners = tx.db.selectDistinct({ orgId: shifts.orgId }).from(shifts);
  for (const audience of await owners.where(inArray(shifts.id, idsOf(answered)))) {
    refreshScreens(tx, audience, ["applications", "shifts"]);
  }
}

export function declineOffers(ctx: Context, actor: Actor, shiftIds: string[]): Promise<void> {
  return transact(ctx, async (tx) => {
    const declined = await tx.db
      .update(shiftInvitations)
      .set({ declinedAt: tx.now })
      .where(and(hersAmong(actor, shiftIds), isNull(shiftInvitations.declinedAt)))
      .returning({ id: shiftInvitations.shiftId });
    await refreshManagers(tx, declined);
    refreshScreens(tx, { userIds: [actor.userId] }, ["shifts"]);
  });
}

/** Opening an alert refreshes no manager's screen, since thousands may do it within a minute. */
export function markOffersOpened(ctx: Context, actor: Actor, shiftIds: string[]): Promise<void> {
  return transact(ctx, async (tx) => {
    const opened = await tx.db
      .update(shiftInvitations)
      .set({ openedAt: tx.now })
      .where(and(hersAmong(actor, shiftIds), isNull(shiftInvitations.openedAt)))
      .returning({ id: shiftInvitations.shiftId });
    await refreshManagers(tx, opened);
    await tx.db
      .update(notifications)
      .set({ openedAt: tx.now, readAt: sql`coalesce(${notifications.readAt}, ${tx.now.toISOString()})` })
      .where(
        and(
          eq(notifications.userId, actor.userId),
          inArray(notifications.recordId, shiftIds),
          isNull(notifications.openedAt),
        ),
      );
  });
}
