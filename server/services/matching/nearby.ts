import { and, between, eq, gte, isNull, or, sql, type SQL } from "drizzle-orm";
import { professionals } from "@/drizzle/accounts";
import { credentials } from "@/drizzle/credentials";
import { cellsAround, homeCell } from "@/drizzle/grid";
import { requiredCouncil } from "@/shared/rules/coverage";
import { boundingBox } from "@/shared/rules/distance";
import type { Point, Specialty } from "@/shared/rules/vocabulary";

/**
 * The indexed filter that comes before the exact distance: the map's `cells` within reach, to select from, and the
 * condition that a professional is verified and lives `inCell`.
 */
export function verifiedAround(center: Point, radiusM: number): { cells: SQL; inCell: SQL | undefined } {
  const { minLat, maxLat, minLng, maxLng } = boundingBox(center, radiusM);
  return {
    cells: sql`unnest(${sql.param(cellsAround(center, radiusM))}::int[]) as cells (cell)`,
    inCell: and(
      sql`${professionals.verification} = 'verified' and ${homeCell} = cells.cell`,
      between(professionals.homeLat, minLat, maxLat),
      between(professionals.homeLng, minLng, maxLng),
    ),
  };
}

/** In a query over professionals: they chose this specialty, and `coverageRefusal` would admit them to it on that date. */
export function worksAs(specialty: Specialty | undefined, siteDate: string): SQL | undefined {
  const needsCouncil = specialty && requiredCouncil[specialty] !== "NONE";
  const covering = and(
    eq(credentials.userId, professionals.userId),
    sql`${credentials.status} = 'approved'`,
    or(isNull(credentials.validUntil), gte(credentials.validUntil, siteDate)),
    needsCouncil ? sql`${specialty} = any(${credentials.specialties})` : undefined,
  );
  // Unlike `exists`, this cannot become a join, so it runs last and only for those who pass the other filters.
  const covered = sql`(select true from ${credentials} where ${covering} limit 1)`;
  return and(specialty && sql`${specialty} = any(${professionals.specialties})`, covered);
}
