import { sql, type SQL } from "drizzle-orm";
import { boundingBox, distanceM } from "@/shared/rules/distance";
import type { Point } from "@/shared/rules/vocabulary";

// A cell is about 22 km across. Changing either number needs a migration, since indexes are built on them.
const cellsADegree = 5;
const cellsARow = 2000;

function cellOf(lat: string, lng: string): SQL {
  return sql.raw(`(floor(${lat} * ${cellsADegree})::int * ${cellsARow} + floor(${lng} * ${cellsADegree})::int)`);
}

/** The cell of the map in which a shift lies, and that of a professional's home. */
export const shiftCell = cellOf("shifts.lat", "shifts.lng");
export const homeCell = cellOf("professionals.home_lat", "professionals.home_lng");

/** The point of a site that anyone may know: a facility's own, or the middle of a home's square. */
export const publicSitePoint = {
  lat: sql`public_degrees(sites.kind, sites.lat)`,
  lng: sql`public_degrees(sites.kind, sites.lng)`,
};

/** The rows, or columns, that a span of degrees crosses, each with its degree nearest to `aim`. */
function strips(from: number, to: number, aim: number): { index: number; nearest: number }[] {
  const first = Math.floor(from * cellsADegree);
  return Array.from({ length: Math.floor(to * cellsADegree) - first + 1 }, (_, step) => {
    const index = first + step;
    return { index, nearest: Math.min(Math.max(aim, index / cellsADegree), (index + 1) / cellsADegree) };
  });
}

/** Every cell that the circle touches. The margin covers a meridian's bend towards the centre. */
export function cellsAround(center: Point, radiusM: number): number[] {
  const { minLat, maxLat, minLng, maxLng } = boundingBox(center, radiusM);
  const columns = strips(minLng, maxLng, center.lng);
  return strips(minLat, maxLat, center.lat).flatMap((row) =>
    columns
      .filter((column) => distanceM(center, { lat: row.nearest, lng: column.nearest }) <= radiusM * 1.01)
      .map((column) => row.index * cellsARow + column.index),
  );
}
