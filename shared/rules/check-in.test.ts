import { describe, expect, test } from "vitest";
import { checkInOpensAt, checkInRefusal, checkOutRefusal, type Fix, isOffSite } from "@/shared/rules/check-in";
import { pointAt } from "@/shared/rules/distance";

const at = (dayAndTime: string) => new Date(`2027-02-${dayAndTime}-03:00`);
const night = { startsAt: at("10T19:00"), endsAt: at("11T07:00") };
const fence = { point: { lat: -23.5505, lng: -46.6333 }, geofenceM: 200 };
const fixAt = (awayM: number, rest: Fix = {}): Fix => ({
  point: pointAt(fence.point, awayM, 40),
  accuracyM: 10,
  ...rest,
});

test("check-in opens half an hour before the start", () => {
  expect(checkInOpensAt(night)).toEqual(at("10T18:30"));
});

test.each([
  ["10T18:29:59.999", "too_early"],
  ["10T18:30", undefined],
  ["11T00:30", undefined],
  ["11T07:00", undefined],
  ["11T07:00:00.001", "too_late"],
])("a check-in on site at %s gives %s", (time, code) => {
  expect(checkInRefusal(night, fence, fixAt(50), at(time))?.code).toBe(code);
});

test("the time is explained before the place", () => {
  expect(checkInRefusal(night, fence, fixAt(5000), at("10T12:00"))?.code).toBe("too_early");
});

test("a refusal outside the fence carries whole metres", () => {
  expect(checkInRefusal(night, fence, fixAt(500.3), night.startsAt)).toEqual({
    code: "outside_geofence",
    details: { distanceM: 500, geofenceM: 200 },
  });
});

describe.each([
  ["50 m away", fixAt(50), undefined],
  ["exactly on the fence", fixAt(200), undefined],
  ["a metre past the fence", fixAt(201), "outside_geofence"],
  ["accurate to exactly 100 m", fixAt(50, { accuracyM: 100 }), undefined],
  ["accurate to just over 100 m", fixAt(50, { accuracyM: 100.1 }), "poor_accuracy"],
  ["approximate and far away", fixAt(1500, { accuracyM: 2000 }), "poor_accuracy"],
  ["of unknown accuracy", fixAt(50, { accuracyM: null }), "poor_accuracy"],
  ["of negative accuracy", fixAt(50, { accuracyM: -1 }), "poor_accuracy"],
  ["without a point", { accuracyM: 10 }, "poor_accuracy"],
])("a fix %s", (_, fix, code) => {
  test("is judged alike at check-in and, until the end, at check-out", () => {
    expect(checkInRefusal(night, fence, fix, night.startsAt)?.code).toBe(code);
    expect(checkOutRefusal(night, fence, fix, night.endsAt)?.code).toBe(code);
    expect(isOffSite(night, fence, fix, night.endsAt)).toBe(false);
  });

  test("checks out after the end, flagged unless it is on site", () => {
    expect(checkOutRefusal(night, fence, fix, at("11T07:00:01"))).toBeUndefined();
    expect(isOffSite(night, fence, fix, at("11T07:00:01"))).toBe(code !== undefined);
  });
});

test("a mocked position is refused, even after the end", () => {
  const mocked = fixAt(0, { mocked: true });
  expect(checkInRefusal(night, fence, mocked, night.startsAt)?.code).toBe("mocked_location");
  expect(checkOutRefusal(night, fence, mocked, at("11T06:00"))?.code).toBe("mocked_location");
  expect(checkOutRefusal(night, fence, mocked, at("11T08:00"))?.code).toBe("mocked_location");
});
