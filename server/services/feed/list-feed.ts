import { eq, sql } from "drizzle-orm";
import { professionals } from "@/drizzle/accounts";
import { batched } from "@/server/db/batched";
import { statement, type Given } from "@/server/db/statement";
import type { Actor } from "@/server/services/actor";
import type { Context } from "@/server/services/context";
import { feedPage } from "@/server/services/feed/feed-query";
import { cursorAfter, feedValues, type Search } from "@/server/services/feed/search";
import { fitOf, ownHours } from "@/server/services/matching/own-hours";
import { badValue, forbidden } from "@/server/services/refused";
import { toShiftSummary } from "@/server/services/shifts/summary";
import type * as contracts from "@/shared/contracts/feed";
import type { Written } from "@/shared/contracts/route";
import { boundingBox, distanceM } from "@/shared/rules/distance";
import { rankOf } from "@/shared/rules/feed";

/** Each is asked for by its user's id and the instant of the request, with a space between. */
const seekers = statement((db, given: Given<{ keys: string[] }>) =>
  db
    .select({
      key: sql<string>`asked.key`,
      lat: professionals.homeLat,
      lng: professionals.homeLng,
      radiusKm: professionals.radiusKm,
      specialties: professionals.specialties,
      // A listed shift may have started a day ago.
      hours: ownHours(professionals.userId, sql`(split_part(asked.key, ' ', 2)::timestamptz - interval '1 day')`),
    })
    .from(sql`unnest((select ${given("keys")}::text[])) as asked (key)`)
    .innerJoin(professionals, eq(professionals.userId, sql`split_part(asked.key, ' ', 1)::uuid`)),
);

const seeker = batched(
  (db, keys) => seekers(db, { keys }),
  ({ key }) => key,
);

async function searchOf(ctx: Context, { userId }: Actor, query: contracts.FeedQuery, now: Date): Promise<Search> {
  const profile = await seeker(ctx.db, `${userId} ${now.toISOString()}`);
  if (!profile) throw forbidden("onboarding_needed");
  const lat = query.lat ?? profile.lat;
  const lng = query.lng ?? profile.lng;
  if (lat === null || lng === null) throw badValue({ code: "no_position" }, "lat");
  return {
    ...query,
    userId,
    origin: { lat, lng },
    radiusM: (query.radiusKm ?? profile.radiusKm) * 1000,
    specialties: query.specialty ? [query.specialty] : profile.specialties,
    hours: profile.hours,
  };
}

/** The page's rows, with one to spare if there is more. */
async function readPage(ctx: Context, search: Search, now: Date): ReturnType<typeof feedPage> {
  const plan = search.free ? (`${search.sort} free` as const) : search.sort;
  const values = feedValues(search, now);
  // In a city the nearest shifts fill a page within a few blocks, which spares measuring to all its other sites.
  for (const aheadM of search.sort === "distance" ? [3000, 12_000] : []) {
    // Ending on half a metre, it never parts two shifts whose distances round to the same number.
    const radiusM = Math.max(0, values.afterRank) + aheadM + 0.5;
    if (radiusM >= search.radiusM) break;
    const rows = await feedPage(ctx.db, { ...values, ...boundingBox(search.origin, radiusM), radiusM }, plan);
    if (rows.length > search.limit) return rows;
  }
  return feedPage(ctx.db, values, plan);
}

export async function listFeed(
  ctx: Context,
  actor: Actor,
  query: contracts.FeedQuery,
): Promise<Written<typeof contracts.listFeed, "output">> {
  const now = ctx.clock.now();
  const search = await searchOf(ctx, actor, query, now);
  const { origin, sort, limit } = search;
  const rows = await readPage(ctx, search, now);
  const items = rows.slice(0, limit).map((row) =>
    Object.assign(toShiftSummary(row, actor), fitOf(row.shift, search.hours), {
      description: row.description,
      requirements: row.requirements,
      version: row.version,
      night: row.night,
      application: row.application,
      // To the rough point also for someone who may know the home, since the list is in that order.
      distanceM: Math.round(distanceM(origin, row.site.veil ?? row.site)),
    }),
  );
  const last = rows.length > limit ? items.at(-1) : undefined;
  return { items, origin, nextCursor: last ? cursorAfter(search, [rankOf(last, sort), last.startsAt, last.id]) : null };
}
