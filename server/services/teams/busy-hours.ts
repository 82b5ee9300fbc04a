import { and, eq, lte, not, sql, type SQL } from "drizzle-orm";
import { professionals } from "@/drizzle/accounts";
import { busyHours } from "@/drizzle/teams";
import type { Actor } from "@/server/services/actor";
import { transact, type Context } from "@/server/services/context";
import { badValue, conflict, forbidden, found } from "@/server/services/refused";
import { refreshScreens } from "@/server/services/signals";
import type { addBusyHours as addContract, BusyEntryView } from "@/shared/contracts/busy-hours";
import type { Page } from "@/shared/contracts/fields";
import type { Read } from "@/shared/contracts/route";
import { busyHoursFrom, busyWithin, type BusyHours } from "@/shared/rules/busy-hours";

/** Every alert looks at every entry of everyone near, so their number is bounded. */
const mostEntries = 100;

const isOver = (now: Date): SQL => sql`(${busyHours.repeat} = 'once' and ${lte(busyHours.endsAt, now)})`;

export async function listBusyHours(ctx: Context, { userId }: Actor): Promise<Page<BusyEntryView>> {
  const items = await ctx.db
    .select()
    .from(busyHours)
    .where(and(eq(busyHours.professionalId, userId), not(isOver(ctx.clock.now()))))
    .orderBy(busyHours.startsAt, busyHours.id);
  return { items, nextCursor: null };
}

function alreadyMarks(stored: BusyHours, added: BusyHours): boolean {
  const covers = busyWithin(stored, added).some((one) => one.startsAt <= added.startsAt && one.endsAt >= added.endsAt);
  return covers && stored.repeat === added.repeat;
}

export function addBusyHours(
  ctx: Context,
  actor: Actor,
  typed: Read<typeof addContract, "body">,
): Promise<Page<BusyEntryView>> {
  const professionalId = actor.userId;
  return transact(ctx, async (tx) => {
    const [home] = await tx.db
      .select({ timeZone: professionals.homeTimeZone })
      .from(professionals)
      .where(eq(professionals.userId, professionalId))
      .for("no key update");
    if (!home) throw forbidden("onboarding_needed");
    const entries = busyHoursFrom(typed, home.timeZone);
    if (entries.some(({ repeat, endsAt }) => repeat === "once" && endsAt <= tx.now)) {
      throw badValue({ code: "busy_hours_past" }, "date");
    }

    await tx.db.delete(busyHours).where(and(eq(busyHours.professionalId, professionalId), isOver(tx.now)));
    const { items: stored } = await listBusyHours(tx, actor);
    const fresh = entries.filter((entry) => !stored.some((one) => alreadyMarks(one, entry)));
    if (stored.length + fresh.length > mostEntries) throw conflict("busy_hours_too_many", { most: mostEntries });
    if (fresh.length > 0)
      await tx.db.insert(busyHours).values(fresh.map((one) => ({ ...one, ...home, professionalId })));
    refreshScreens(tx, { userIds: [professionalId] }, ["teams", "shifts"]);
    return listBusyHours(tx, actor);
  });
}

export function removeBusyHours(ctx: Context, { userId }: Actor, entryId: string): Promise<void> {
  return transact(ctx, async (tx) => {
    const hers = and(eq(busyHours.id, entryId), eq(busyHours.professionalId, userId));
    found((await tx.db.delete(busyHours).where(hers).returning({ id: busyHours.id }))[0]);
    refreshScreens(tx, { userIds: [userId] }, ["teams", "shifts"]);
  });
}
