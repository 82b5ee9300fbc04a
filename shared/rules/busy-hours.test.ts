import { expect, test } from "vitest";
import { busyHoursFrom, busyWithin } from "@/shared/rules/busy-hours";
import { scheduleAt, siteDate } from "@/shared/rules/schedule";

const zone = "America/Manaus";
const nights = { date: "2027-02-10", startTime: "19:00", endTime: "07:00" };

function datesInFebruary(typed) {
  const month = { startsAt: new Date("2027-02-01T00:00-04:00"), endsAt: new Date("2027-03-01T00:00-04:00") };
  const occurrences = busyHoursFrom(typed, zone).flatMap((busy) => busyWithin(busy, month));
  return occurrences.map(({ startsAt }) => Number(siteDate(startsAt, zone).slice(8))).sort((a, b) => a - b);
}

test("a pattern runs from its date on, and never before", () => {
  expect(datesInFebruary({ ...nights, repeat: "once" })).toEqual([10]);
  expect(datesInFebruary({ ...nights, repeat: "12x36" })).toEqual([10, 12, 14, 16, 18, 20, 22, 24, 26, 28]);
  expect(datesInFebruary({ ...nights, repeat: "weekly" })).toEqual([10, 17, 24]);
  expect(datesInFebruary({ ...nights, repeat: "weekly", weekdays: [1, 7] })).toEqual([14, 15, 21, 22, 28]);
});

test.each([
  ["the day before one of her nights", "2027-03-02", "07:00", "19:00", 0],
  ["the day after", "2027-03-03", "07:00", "19:00", 0],
  ["the night between two", "2027-03-03", "19:00", "07:00", 0],
  ["its last minute", "2027-03-03", "06:59", "12:00", 1],
  ["its first minute", "2027-03-02", "12:00", "19:01", 1],
])("12x36 nights against %s", (_name, date, start, end, overlapping) => {
  const [busy] = busyHoursFrom({ ...nights, repeat: "12x36" }, zone);
  expect(busyWithin(busy, scheduleAt(date, start, end, zone))).toHaveLength(overlapping);
});
