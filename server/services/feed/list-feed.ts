import { millisecondsInDay } from "date-fns/constants";
import { eq, sql } from "drizzle-orm";
import { NIL } from "uuid";
import { professionals } from "@/drizzle/accounts";
import { prepared } from "@/server/db/database";
import type { Actor } from "@/server/services/actor";
import type { Context } from "@/server/services/context";
import { feedPage } from "@/server/services/feed/feed-query";
import { cutPage, readCursor } from "@/server/services/paging";
import { badValue, forbidden } from "@/server/services/refused";
import { toShiftSummary } from "@/server/services/shifts/summary";
import type * as contracts from "@/shared/contracts/feed";
import type { Written } from "@/shared/contracts/route";
import { boundingBox, distanceM } from "@/shared/rules/distance";
import { urgentWithinMs } from "@/shared/rules/schedule";

const searchDefaults = prepared((db) =>
  db
    .select({
      lat: professionals.homeLat,
      lng: professionals.homeLng,
      radiusKm: professionals.radiusKm,
      specialties: professionals.specialties,
    })
    .from(professionals)
    .where(eq(professionals.userId, sql.placeholder("userId"))),
);

const iso = (ms: number): string => new Date(ms).toISOString();

/** The stretch of the indexes to read. A shift lasts a day at most, and every Brazilian clock is behind UTC. */
function startRange({ cursor, date }: contracts.FeedQuery, now: Date): Record<string, string> {
  const earliestMs = Math.max(now.getTime() - millisecondsInDay, date ? Date.parse(date) : 0);
  const [lastAt, lastId] = cursor ? readCursor(cursor) : [new Date(earliestMs), NIL];
  return {
    afterStart: iso(Math.max(earliestMs, lastAt.getTime())),
    afterId: lastId,
    lastStart: date ? iso(Date.parse(date) + 2 * millisecondsInDay) : "infinity",
  };
}

export async function listFeed(
  ctx: Context,
  { userId }: Actor,
  query: contracts.FeedQuery,
): Promise<Written<typeof contracts.listFeed, "output">> {
  const [profile] = await searchDefaults(ctx.db).execute({ userId });
  if (!profile) throw forbidden("onboarding_needed");
  const lat = query.lat ?? profile.lat;
  const lng = query.lng ?? profile.lng;
  if (lat === null || lng === null) throw badValue({ code: "no_position" }, "lat");

  const origin = { lat, lng };
  const radiusM = (query.radiusKm ?? profile.radiusKm) * 1000;
  const now = ctx.clock.now();
  const rows = await feedPage(ctx.db).execute({
    ...origin,
    ...boundingBox(origin, radiusM),
    ...startRange(query, now),
    radiusM,
    userId,
    now: now.toISOString(),
    specialties: query.specialty ? [query.specialty] : profile.specialties,
    date: query.date ?? null,
    urgentUntil: query.urgent ? iso(now.getTime() + urgentWithinMs) : null,
    limit: query.limit + 1,
  });
  const items = rows.map(({ description, requirements, application, ...row }) => ({
    ...toShiftSummary(row),
    description,
    requirements,
    application,
    distanceM: Math.round(distanceM(origin, row.site)),
  }));
  return { ...cutPage(items, query.limit, (shift) => shift.startsAt), origin };
}
