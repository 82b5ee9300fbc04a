import fc from "fast-check";
import { expect, test } from "vitest";
import { bearingDeg, boundingBox, distanceM, earthRadiusM, pointAt } from "@/shared/rules/distance";

const seeded = { seed: 1, numRuns: 1000 };
const between = (min: number, max: number) => fc.integer({ min: min * 1000, max: max * 1000 }).map((n) => n / 1000);
const anywhere = fc.record({ lat: between(-89, 89), lng: between(-180, 180) });
const inBrazil = fc.record({ lat: between(-34, 6), lng: between(-74, -28) });
const bearing = between(0, 359);

test("measures known distances", () => {
  const [saoPaulo, rio] = [
    { lat: -23.5505, lng: -46.6333 },
    { lat: -22.9068, lng: -43.1729 },
  ];
  expect(Math.round(distanceM(saoPaulo, rio) / 1000)).toBe(361);
  expect(distanceM({ lat: 0, lng: -50 }, { lat: 1, lng: -50 })).toBeCloseTo(111_195, 0);
  expect(distanceM({ lat: 0, lng: 0 }, { lat: 0, lng: 180 })).toBeCloseTo(Math.PI * earthRadiusM);
  expect(distanceM(rio, rio)).toBe(0);
});

test("bearings run clockwise from north", () => {
  const compass = [
    { lat: 1, lng: 0 },
    { lat: 0, lng: 1 },
    { lat: -1, lng: 0 },
    { lat: 0, lng: -1 },
  ];
  expect(compass.map((to) => bearingDeg({ lat: 0, lng: 0 }, to))).toEqual([0, 90, 180, 270]);
});

test("a distance is the same both ways, and no detour is shorter", () => {
  const property = fc.property(inBrazil, inBrazil, inBrazil, (a, b, via) => {
    expect(distanceM(a, b)).toBeCloseTo(distanceM(b, a), 6);
    expect(distanceM(a, b)).toBeLessThanOrEqual(distanceM(a, via) + distanceM(via, b) + 0.001);
  });
  fc.assert(property, seeded);
});

test("a point set at a distance and bearing is found there", () => {
  const property = fc.property(inBrazil, between(1, 100_000), bearing, (origin, awayM, towardsDeg) => {
    const point = pointAt(origin, awayM, towardsDeg);
    expect(distanceM(origin, point)).toBeCloseTo(awayM, 3);
    expect(((bearingDeg(origin, point) - towardsDeg + 540) % 360) - 180).toBeCloseTo(0, 3);
  });
  fc.assert(property, seeded);
});

test("a box holds every point within its radius", () => {
  const property = fc.property(anywhere, between(1, 200_000), bearing, (center, radiusM, towardsDeg) => {
    const box = boundingBox(center, radiusM);
    const { lat, lng } = pointAt(center, radiusM - 0.01, towardsDeg);
    expect(lat >= box.minLat && lat <= box.maxLat && lng >= box.minLng && lng <= box.maxLng).toBe(true);
  });
  fc.assert(property, seeded);
});

test("a box is no larger than it must be", () => {
  const property = fc.property(inBrazil, between(1, 100_000), (center, radiusM) => {
    const box = boundingBox(center, radiusM);
    expect(distanceM(center, { ...center, lat: box.maxLat }) / radiusM).toBeCloseTo(1, 3);
    expect(distanceM(center, { ...center, lng: box.minLng }) / radiusM).toBeCloseTo(1, 3);
  });
  fc.assert(property, seeded);
});
