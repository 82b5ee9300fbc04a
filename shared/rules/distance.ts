import type { Point } from "@/shared/rules/vocabulary";

/** The mean radius. Any distance computed in SQL uses it too, so that the two agree. */
export const earthRadiusM = 6_371_008.8;

export interface BoundingBox {
  minLat: number;
  maxLat: number;
  minLng: number;
  maxLng: number;
}

const { abs, asin, atan2, cos, max, min, sin, sqrt, PI } = Math;
const radians = (angleDeg: number): number => (angleDeg * PI) / 180;
const degrees = (angleRad: number): number => (angleRad * 180) / PI;

/** The great-circle distance, by the haversine formula. Not rounded. */
export function distanceM(a: Point, b: Point): number {
  const haversine =
    sin(radians(b.lat - a.lat) / 2) ** 2 +
    cos(radians(a.lat)) * cos(radians(b.lat)) * sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * earthRadiusM * asin(min(1, sqrt(haversine)));
}

/** The direction in which to set out, clockwise from north, from 0 up to 360. */
export function bearingDeg(from: Point, to: Point): number {
  const [fromLat, toLat, lngStep] = [radians(from.lat), radians(to.lat), radians(to.lng - from.lng)];
  const east = sin(lngStep) * cos(toLat);
  const north = cos(fromLat) * sin(toLat) - sin(fromLat) * cos(toLat) * cos(lngStep);
  return (degrees(atan2(east, north)) + 360) % 360;
}

/** The point reached by going `awayM` from `origin` on a bearing. */
export function pointAt(origin: Point, awayM: number, towardsDeg: number): Point {
  const [arc, bearing, originLat] = [awayM / earthRadiusM, radians(towardsDeg), radians(origin.lat)];
  const lat = asin(sin(originLat) * cos(arc) + cos(originLat) * sin(arc) * cos(bearing));
  const lngStep = atan2(sin(bearing) * sin(arc) * cos(originLat), cos(arc) - sin(originLat) * sin(lat));
  return { lat: degrees(lat), lng: ((origin.lng + degrees(lngStep) + 540) % 360) - 180 };
}

/** A box around every point within the radius: the cheap filter that comes before the exact distance. */
export function boundingBox(center: Point, radiusM: number): BoundingBox {
  const arc = radiusM / earthRadiusM;
  const latReach = degrees(arc);
  const lngReach = degrees(asin(min(1, sin(arc) / cos(radians(center.lat)))));
  // A circle over a pole or the date line has no single range of longitudes.
  const wraps = abs(center.lat) + latReach >= 90 || abs(center.lng) + lngReach > 180;
  return {
    minLat: max(-90, center.lat - latReach),
    maxLat: min(90, center.lat + latReach),
    minLng: wraps ? -180 : center.lng - lngReach,
    maxLng: wraps ? 180 : center.lng + lngReach,
  };
}
