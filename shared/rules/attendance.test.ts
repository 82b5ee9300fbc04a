import { describe, expect, it } from "vitest";
import { askedTimeRefusal, judgeEvent } from "./attendance";
import { fenceFor } from "./check-in";
import { pointAt } from "./distance";

const day = (time, date = 10) => new Date(`2027-02-${date}T${time}-03:00`);
const schedule = { startsAt: day("08:00"), endsAt: day("16:00") };
const fence = { point: { lat: -23.5572, lng: -46.6692 }, geofenceM: 200 };
const onSite = { point: fence.point, accuracyM: 10 };
const away = { point: pointAt(fence.point, 900, 90), accuracyM: 10 };

describe("an event", () => {
  const confirmed = {
    ...schedule,
    status: "confirmed",
    flags: [],
    checkInAt: null,
    checkOutAt: null,
    cancelledAt: null,
  };
  const released = { cancelledAt: day("09:00") };
  const arrived = { checkInAt: day("08:00") };
  it.each([
    ["check_in", {}, {}, "counted"],
    ["check_in", {}, { fix: away }, "outside_geofence"],
    ["check_in", arrived, {}, "counted"],
    ["check_in", arrived, { fix: away }, "surplus"],
    ["check_in", released, {}, "attendance_cancelled"],
    ["check_in", released, { queued: true }, "counted"],
    ["check_in", released, { at: day("08:59") }, "counted"],
    ["check_out", {}, {}, "not_checked_in"],
    ["check_out", {}, { queued: true }, "counted"],
    ["check_out", { arrivalAsked: true }, {}, "counted"],
    ["check_out", arrived, { fix: away }, "outside_geofence"],
    ["check_out", { ...arrived, checkOutAt: day("09:00") }, { fix: away }, "surplus"],
    ["check_out", arrived, { at: day("09:59", "03") }, "event_too_old"],
  ])("%s on %j with %j is %s", (kind, standing, fields, expected) => {
    const event = { kind, fix: onSite, at: day("10:00"), queued: false, ...fields };
    const verdict = judgeEvent({ ...confirmed, ...standing }, fence, event, day("10:00"));
    expect(verdict.refusal?.code ?? verdict.outcome).toBe(expected);
  });

  it("is judged by the fence of its own time or today's, and by no other", () => {
    const moved = { ...fence, point: away.point };
    const former = [{ ...fence, until: day("09:00").toISOString() }];
    expect(fenceFor(moved, former, onSite, day("08:00"))).toBe(former[0]);
    expect(fenceFor(moved, former, away, day("08:00"))).toBe(moved);
    expect(fenceFor(moved, former, onSite, day("09:01"))).toBe(moved);
  });
});

it("counts a request's week to when it was made", () => {
  const asked = { kind: "check_in", at: day("08:00") } as const;
  expect(askedTimeRefusal(schedule, asked, day("08:01", 17))?.code).toBe("event_too_old");
  expect(askedTimeRefusal(schedule, { ...asked, madeAt: day("08:00", 17) }, day("08:01", 18))).toBeUndefined();
});
