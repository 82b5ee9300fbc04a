import type { MapContent, Pin, Size } from "@/components/map/map-types";
import { bearingDeg, distanceM, earthRadiusM, pointAt } from "@/shared/rules/distance";
import type { Point } from "@/shared/rules/vocabulary";

/** A position in the drawing, in layout points from its top left. */
export interface Spot {
  x: number;
  y: number;
}

/** How the ground maps onto the drawing: true bearing and distance from the centre, north up. */
export interface Frame extends Size {
  center: Point;
  metresPerPoint: number;
}

export interface PinGroup {
  spot: Spot;
  /** The first stands for the group. */
  pins: [Pin, ...Pin[]];
}

const leastReachM = 150;
const edgeMargin = 30;
const touchSize = 44;
const taggedWidth = 88;

/** A pin with the name of its place under it. */
export const placedSize = { width: 100, height: 52 };

/** The frame that shows every pin and the whole ring, unless a reach is given. */
export function frameFor({ center, pins, ring, reachM }: MapContent, size: Size): Frame {
  const ringReachM = ring ? distanceM(center, ring.center ?? center) + ring.radiusM : 0;
  const farthestM = reachM ?? Math.max(leastReachM, ringReachM, ...pins.map((pin) => distanceM(center, pin.point)));
  const room = Math.max(1, Math.min(size.width, size.height) / 2 - edgeMargin);
  return { ...size, center, metresPerPoint: farthestM / room };
}

export function spotOf(frame: Frame, point: Point): Spot {
  const away = distanceM(frame.center, point) / frame.metresPerPoint;
  const bearing = (bearingDeg(frame.center, point) * Math.PI) / 180;
  return { x: frame.width / 2 + away * Math.sin(bearing), y: frame.height / 2 - away * Math.cos(bearing) };
}

export function pointOf(frame: Frame, { x, y }: Spot): Point {
  const [east, north] = [x - frame.width / 2, frame.height / 2 - y];
  return pointAt(
    frame.center,
    Math.hypot(east, north) * frame.metresPerPoint,
    (Math.atan2(east, north) * 180) / Math.PI,
  );
}

/** The viewer's dot comes first, so that it is drawn under the others. */
const precedence = ({ tone, value = 0 }: Pin): number => (tone === "self" ? Number.MAX_SAFE_INTEGER : value);

function roomFor({ tag, place }: Pin): Size {
  return place ? placedSize : { width: tag ? taggedWidth : touchSize, height: touchSize };
}

/** Joins pins that would cover each other, so that each can be reached. The viewer's dot stays apart. */
export function groupPins(frame: Frame, pins: readonly Pin[], mergeNeighbours = true): PinGroup[] {
  const groups: PinGroup[] = [];
  for (const pin of [...pins].sort((a, b) => precedence(b) - precedence(a))) {
    const spot = spotOf(frame, pin.point);
    const { width, height } = mergeNeighbours ? roomFor(pin) : { width: 0, height: 0 };
    const covering = groups.find(
      (group) =>
        pin.tone !== "self" &&
        group.pins[0].tone !== "self" &&
        Math.abs(group.spot.x - spot.x) <= width &&
        Math.abs(group.spot.y - spot.y) <= height,
    );
    if (covering) covering.pins.push(pin);
    else groups.push({ spot, pins: [pin] });
  }
  return groups;
}

/** The longest round distance (1, 2 or 5 times a power of ten) that fits in `maxWidth`. */
export function scaleBarM(frame: Frame, maxWidth: number): number {
  const fitsM = frame.metresPerPoint * maxWidth;
  const power = 10 ** Math.floor(Math.log10(fitsM));
  return power * ([5, 2].find((step) => step * power <= fitsM) ?? 1);
}

/** Mapbox's order: longitude first. */
export function lngLat({ lat, lng }: Point): [number, number] {
  return [lng, lat];
}

/** The Mapbox camera that shows the same ground as the frame. Its world is 512 points wide at zoom 0. */
export function cameraFor({ center, metresPerPoint }: Frame): {
  centerCoordinate: [number, number];
  zoomLevel: number;
} {
  const parallelM = 2 * Math.PI * earthRadiusM * Math.cos((center.lat * Math.PI) / 180);
  return { centerCoordinate: lngLat(center), zoomLevel: Math.log2(parallelM / 512 / metresPerPoint) };
}

export function ringShape(center: Point, radiusM: number): GeoJSON.Polygon {
  const corners = Array.from({ length: 73 }, (_, step) => lngLat(pointAt(center, radiusM, (step % 72) * 5)));
  return { type: "Polygon", coordinates: [corners] };
}
