import { eq } from "drizzle-orm";
import { professionals } from "@/drizzle/accounts";
import { given, prepared } from "@/server/db/database";
import type { Actor } from "@/server/services/actor";
import type { Context } from "@/server/services/context";
import { feedPage, feedValues } from "@/server/services/feed/feed-query";
import { cutPage } from "@/server/services/paging";
import { badValue, forbidden } from "@/server/services/refused";
import { toShiftSummary } from "@/server/services/shifts/summary";
import type * as contracts from "@/shared/contracts/feed";
import type { Written } from "@/shared/contracts/route";
import { distanceM } from "@/shared/rules/distance";

const searchDefaults = prepared((db) =>
  db
    .select({
      lat: professionals.homeLat,
      lng: professionals.homeLng,
      radiusKm: professionals.radiusKm,
      specialties: professionals.specialties,
    })
    .from(professionals)
    .where(eq(professionals.userId, given("userId"))),
);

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
  const specialties = query.specialty ? [query.specialty] : profile.specialties;
  const search = { ...query, userId, origin, radiusM, specialties };
  const rows = await feedPage(ctx.db).execute(feedValues(search, ctx.clock.now()));
  const items = rows.map((row) =>
    Object.assign(toShiftSummary(row, { userId, role: "professional" }), {
      description: row.description,
      requirements: row.requirements,
      application: row.application,
      distanceM: Math.round(distanceM(origin, row.site.veil ?? row.site)),
    }),
  );
  return { ...cutPage(items, query.limit, (shift) => shift.startsAt), origin };
}
