import fc from "fast-check";
import { expect, test } from "vitest";
import { amountCents, hourlyCents, minutesBetween, minutesOutsideSchedule } from "@/shared/rules/pay";

const seeded = { seed: 1, numRuns: 2000 };
const pay = fc.integer({ min: 1, max: 10_000_000 });
const worked = fc.integer({ min: 0, max: 1600 });
const scheduled = fc.integer({ min: 1, max: 1440 });
const at = (dayAndTime: string) => new Date(`2027-02-${dayAndTime}-03:00`);

test.each([
  ["10T19:00:00", "11T07:00:00", 720],
  ["10T19:00:00", "10T19:00:29.999", 0],
  ["10T19:00:00", "10T19:00:30", 1],
  ["10T19:00:29", "10T19:10:31", 10],
  ["10T19:10:00", "10T19:00:00", 0],
])("from %s to %s is %i minutes, rounded once", (checkIn, checkOut, minutes) => {
  expect(minutesBetween(at(checkIn), at(checkOut))).toBe(minutes);
});

test.each([
  [40_000, 360, 480, 30_000],
  [37_500, 618, 720, 32_188],
  [24_000, 725, 720, 24_000],
  [24_000, 0, 720, 0],
  [1, 359, 720, 0],
  [1, 360, 720, 1],
])("%i cents for %i of %i minutes pays %i", (payCents, minutesWorked, scheduledMinutes, cents) => {
  expect(amountCents(payCents, minutesWorked, scheduledMinutes)).toBe(cents);
});

test("an amount matches exact arithmetic, half up", () => {
  const property = fc.property(pay, worked, scheduled, (payCents, minutes, total) => {
    const exact = (2n * BigInt(payCents) * BigInt(Math.min(minutes, total)) + BigInt(total)) / (2n * BigInt(total));
    expect(BigInt(amountCents(payCents, minutes, total))).toBe(exact);
  });
  fc.assert(property, seeded);
});

test("another minute never pays less, nor more than the whole", () => {
  const property = fc.property(pay, worked, scheduled, (payCents, minutes, total) => {
    const longer = amountCents(payCents, minutes + 1, total);
    expect(longer).toBeGreaterThanOrEqual(amountCents(payCents, minutes, total));
    expect(longer).toBeLessThanOrEqual(payCents);
  });
  fc.assert(property, seeded);
});

test("gives the hourly equivalent", () => {
  expect([hourlyCents(24_000, 720), hourlyCents(20_000, 720), hourlyCents(5000, 30)]).toEqual([2000, 1667, 10_000]);
});

test.each([
  ["10T19:10", "11T06:00", 0],
  ["10T18:40", "11T07:00", 20],
  ["10T18:30", "11T07:45", 75],
  ["10T18:30", "10T18:40", 10],
  ["11T07:10", "11T07:30", 20],
])("from %s to %s has %i minutes outside a night shift", (checkIn, checkOut, minutes) => {
  const night = { startsAt: at("10T19:00"), endsAt: at("11T07:00") };
  expect(minutesOutsideSchedule(night, at(checkIn), at(checkOut))).toBe(minutes);
});
