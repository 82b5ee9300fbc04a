import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { earthRadiusM } from "@/shared/rules/distance";

interface Place {
  lat: SQLWrapper | number;
  lng: SQLWrapper | number;
}

/** `distanceM` of shared/rules/distance, in SQL. */
export function metresBetween(a: Place, b: Place): SQL<number> {
  return sql`(${sql.raw(String(2 * earthRadiusM))}::float8 * asin(least(1, sqrt(
    sin(radians(${b.lat} - ${a.lat}) / 2) ^ 2
    + cos(radians(${a.lat})) * cos(radians(${b.lat})) * sin(radians(${b.lng} - ${a.lng}) / 2) ^ 2))))`;
}
