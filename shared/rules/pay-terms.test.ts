import { expect, test } from "vitest";
import { payDateOf } from "./pay-terms";

test("paying on approval has no pay date", () => {
  expect(payDateOf({ every: "approval" }, "2027-02-10")).toBeNull();
});

test.each([
  ["2027-02-10", 5, "2027-02-12"],
  ["2027-02-12", 5, "2027-02-19"],
  ["2027-02-14", 1, "2027-02-15"],
  ["2027-02-14", 7, "2027-02-21"],
  ["2027-02-13", 7, "2027-02-14"],
  ["2027-12-30", 2, "2028-01-04"],
])("a shift on %s is paid on the first weekday %i after it, %s", (siteDate, weekday, payDate) => {
  expect(payDateOf({ every: "week", weekday }, siteDate)).toBe(payDate);
});

test.each([
  ["2027-02-01", 5, "2027-03-05"],
  ["2027-01-31", 28, "2027-02-28"],
  ["2027-12-31", 1, "2028-01-01"],
])("a shift on %s is paid on day %i of the next month, %s", (siteDate, day, payDate) => {
  expect(payDateOf({ every: "month", day }, siteDate)).toBe(payDate);
});
