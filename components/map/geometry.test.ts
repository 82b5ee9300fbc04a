import { expect, test } from "vitest";
import { cameraFor, frameFor, groupPins, pointOf, ringShape, scaleBarM, spotOf } from "@/components/map/geometry";
import { distanceM, pointAt } from "@/shared/rules/distance";

const center = { lat: -23.5575, lng: -46.67 };
const size = { width: 360, height: 260 };
const pin = (id, awayM, bearing, tone?) => ({ id, label: id, point: pointAt(center, awayM, bearing), tone });
const frame = frameFor({ center, pins: [], ring: { radiusM: 1000 } }, size);

test("north is up, east is right, and a tap comes back as the same point", () => {
  expect(spotOf(frame, pointAt(center, 500, 0))).toEqual({ x: expect.closeTo(180), y: expect.closeTo(80) });
  expect(spotOf(frame, pointAt(center, 500, 90))).toEqual({ x: expect.closeTo(230), y: expect.closeTo(130) });
  const point = pointAt(center, 730, 215);
  expect(distanceM(pointOf(frame, spotOf(frame, point)), point)).toBeLessThan(0.01);
});

test("a pin beyond the ring widens the frame", () => {
  const far = pin("far", 40_000, 180);
  expect(spotOf(frameFor({ center, pins: [far], ring: { radiusM: 200 } }, size), far.point).y).toBeLessThan(
    size.height,
  );
});

test("pins that would cover each other are joined, except the viewer's", () => {
  const pins = [pin("me", 0, 0, "self"), pin("a", 0, 0), pin("b", 100, 90), pin("c", 900, 0), pin("d", 0, 0)];
  const ids = (groups) => groups.map((group) => group.pins.map(({ id }) => id).join(""));
  expect(ids(groupPins(frame, pins))).toEqual(["me", "abd", "c"]);
  expect(ids(groupPins(frame, pins, false))).toEqual(["me", "ad", "b", "c"]);
});

test("the scale bar is a round distance that fits", () => {
  expect([15, 25, 72, 120].map((width) => scaleBarM(frame, width))).toEqual([100, 200, 500, 1000]);
});

test("Mapbox gets longitude first, the frame's zoom and a closed ring", () => {
  expect(cameraFor(frame)).toEqual({ centerCoordinate: [-46.67, -23.5575], zoomLevel: expect.closeTo(12.8, 1) });
  const [corners] = ringShape(center, 200).coordinates;
  expect(corners.at(-1)).toEqual(corners[0]);
  for (const [lng, lat] of corners) expect(distanceM(center, { lat, lng })).toBeCloseTo(200);
});
