import { expect, test } from "vitest";
import { monthRange, monthsAfter, monthsBetween, weeksOf } from "@/shared/rules/months";

test("months are counted across years, both ways", () => {
  expect([-14, -2, 0, 11].map((count) => monthsAfter("2027-02", count))).toEqual([
    "2025-12",
    "2026-12",
    "2027-02",
    "2028-01",
  ]);
  expect(monthsBetween("2025-12", "2027-02")).toBe(14);
});

test("a month ends on its own last day", () => {
  expect(["2027-02", "2028-02", "2027-12"].map((month) => monthRange(month).to)).toEqual([
    "2027-02-28",
    "2028-02-29",
    "2027-12-31",
  ]);
});

test("weeks start on Sunday", () => {
  const weeks = weeksOf("2027-01");
  expect(weeks[0]).toEqual([null, null, null, null, null, "2027-01-01", "2027-01-02"]);
  expect(weeks[5]).toEqual(["2027-01-31", null, null, null, null, null, null]);
  expect(weeksOf("2026-02")).toHaveLength(4);
});
