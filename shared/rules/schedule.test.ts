import { expect, test } from "vitest";
import {
  isUrgent,
  repeatDates,
  scheduleAt,
  scheduledMinutes,
  scheduleRefusal,
  siteDate,
  siteMonth,
} from "@/shared/rules/schedule";

test.each([
  ["a night in Manaus", "2027-02-10", "19:00", "07:00", "America/Manaus", "2027-02-10T23:00Z", "2027-02-11T11:00Z"],
  ["a day shift", "2027-02-10", "07:00", "19:00", "America/Sao_Paulo", "2027-02-10T10:00Z", "2027-02-10T22:00Z"],
  [
    "equal times as 24 h",
    "2027-12-31",
    "07:00",
    "07:00",
    "America/Rio_Branco",
    "2027-12-31T12:00Z",
    "2028-01-01T12:00Z",
  ],
  ["an end at midnight", "2028-02-28", "18:00", "00:00", "America/Noronha", "2028-02-28T20:00Z", "2028-02-29T02:00Z"],
  [
    "a start at midnight",
    "2027-02-10",
    "00:00",
    "06:00",
    "America/Sao_Paulo",
    "2027-02-10T03:00Z",
    "2027-02-10T09:00Z",
  ],
  [
    "a change to summer time",
    "2018-11-03",
    "19:00",
    "02:00",
    "America/Sao_Paulo",
    "2018-11-03T22:00Z",
    "2018-11-04T04:00Z",
  ],
])("places %s on the site's clock", (_, date, startTime, endTime, timeZone, startsAt, endsAt) => {
  expect(scheduleAt(date, startTime, endTime, timeZone)).toEqual({
    startsAt: new Date(startsAt),
    endsAt: new Date(endsAt),
  });
});

test("an instant belongs to the site's date and month", () => {
  const at = new Date("2027-02-01T03:30Z");
  expect([siteDate(at, "America/Sao_Paulo"), siteMonth(at, "America/Sao_Paulo")]).toEqual(["2027-02-01", "2027-02"]);
  expect([siteDate(at, "America/Manaus"), siteMonth(at, "America/Manaus")]).toEqual(["2027-01-31", "2027-01"]);
});

const startsAt = new Date("2027-02-10T22:00Z");
const after = (ms: number) => new Date(startsAt.getTime() + ms);
const hourMs = 3_600_000;

test("counts the scheduled minutes across midnight", () => {
  expect(scheduledMinutes({ startsAt, endsAt: after(12 * hourMs) })).toBe(720);
});

test.each([
  [-1, "schedule_ends_first"],
  [0, "schedule_ends_first"],
  [59_999, "schedule_too_short"],
  [60_000, undefined],
  [24 * hourMs, undefined],
  [24 * hourMs + 1, "schedule_too_long"],
])("a length of %i ms gives %s", (lengthMs, code) => {
  expect(scheduleRefusal({ startsAt, endsAt: after(lengthMs) })?.code).toBe(code);
});

test.each([
  ["flagged and days away", true, -100 * hourMs, true],
  ["just over 12 h away", false, -12 * hourMs - 1, false],
  ["exactly 12 h away", false, -12 * hourMs, true],
  ["already under way", false, hourMs, true],
])("urgency of a shift that is %s", (_, urgent, nowMs, expected) => {
  expect(isUrgent({ urgent, startsAt }, after(nowMs))).toBe(expected);
});

test.each([
  ["daily", ["2027-02-27", "2027-02-28", "2027-03-01"]],
  ["12x36", ["2027-02-27", "2027-03-01", "2027-03-03"]],
  ["weekly", ["2027-02-27", "2027-03-06", "2027-03-13"]],
] as const)("repeats %s past the end of a month", (pattern, dates) => {
  expect(repeatDates("2027-02-27", pattern, 3)).toEqual(dates);
});
