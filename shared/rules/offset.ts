import type { Point } from "@/shared/rules/vocabulary";

/** Where one point lies from another, on a flat map centred there. True to a drawing's precision within a state. */
export interface Offset {
  eastM: number;
  northM: number;
}

const metresPerDegree = 111_195;

function metresPerDegreeEast({ lat }: Point): number {
  return metresPerDegree * Math.cos((lat * Math.PI) / 180);
}

export function offsetFrom(origin: Point, point: Point): Offset {
  return {
    eastM: (point.lng - origin.lng) * metresPerDegreeEast(origin),
    northM: (point.lat - origin.lat) * metresPerDegree,
  };
}

export function movedBy(origin: Point, { eastM, northM }: Offset): Point {
  return { lat: origin.lat + northM / metresPerDegree, lng: origin.lng + eastM / metresPerDegreeEast(origin) };
}
