import { and, between, eq, exists, gte, isNull, or, sql, type SQL } from "drizzle-orm";
import { professionals } from "@/drizzle/accounts";
import { credentials } from "@/drizzle/credentials";
import type { Context } from "@/server/services/context";
import { requiredCouncil } from "@/shared/rules/coverage";
import { boundingBox } from "@/shared/rules/distance";
import type { Point, Specialty } from "@/shared/rules/vocabulary";

/** Verified professionals whose home may be this near: the indexed filter that comes before the exact distance. */
export function verifiedAround(center: Point, radiusM: number): SQL | undefined {
  const { minLat, maxLat, minLng, maxLng } = boundingBox(center, radiusM);
  return and(
    sql`${professionals.verification} = 'verified'`,
    between(professionals.homeLat, minLat, maxLat),
    between(professionals.homeLng, minLng, maxLng),
  );
}

/** In a query over professionals: they chose this specialty, and `coverageRefusal` would admit them to it on that date. */
export function worksAs(ctx: Context, specialty: Specialty | undefined, siteDate: string): SQL | undefined {
  const needsCouncil = specialty && requiredCouncil[specialty] !== "NONE";
  const covering = ctx.db
    .select({ userId: credentials.userId })
    .from(credentials)
    .where(
      and(
        eq(credentials.userId, professionals.userId),
        eq(credentials.status, "approved"),
        or(isNull(credentials.validUntil), gte(credentials.validUntil, siteDate)),
        needsCouncil ? sql`${specialty} = any(${credentials.specialties})` : undefined,
      ),
    );
  return and(specialty && sql`${specialty} = any(${professionals.specialties})`, exists(covering));
}
