import { describe, expect, it } from "vitest";
import { monthsAfter } from "./months";
import { copiedDates, periodAfter, periodOf, rotaSpans } from "./rota";
import { readHours } from "./typed-hours";

it("runs a week from Sunday, across a year's end", () => {
  expect(periodOf("week", "2027-01-01")).toEqual({ from: "2026-12-27", to: "2027-01-02" });
  expect(periodAfter("month", "2027-01-31", 1)).toEqual({ from: "2027-02-01", to: "2027-02-28" });
});

describe("copying forward", () => {
  it.each([
    ["weekdays", 7],
    ["12x36", 2],
  ] as const)("keeps %s for every length of period", (rhythm, cycle) => {
    for (const span of rotaSpans) {
      for (let months = 0; months < 15; months++) {
        const date = `${monthsAfter("2027-01", months)}-10`;
        const { from, to } = periodOf(span, date);
        const pairs = copiedDates(span, date, rhythm);
        expect({ from: pairs[0]?.target, to: pairs.at(-1)?.target }).toEqual(periodAfter(span, date, 1));
        for (const { source, target } of pairs) {
          expect(source >= from && source <= to).toBe(true);
          expect(((Date.parse(target) - Date.parse(source)) / 86_400_000) % cycle).toBe(0);
        }
      }
    }
  });

  it("gives the first Saturday to the first Saturday, and the fourth to a fifth", () => {
    const sourceOf = Object.fromEntries(
      copiedDates("month", "2027-04-01", "weekdays").map((one) => [one.target, one.source]),
    );
    expect(sourceOf).toMatchObject({
      "2027-05-01": "2027-04-03",
      "2027-05-22": "2027-04-24",
      "2027-05-29": "2027-04-24",
    });
  });
});

it.each([
  ["19:30-07:30", "19:30-07:30"],
  ["das 7 às 19", "07:00-19:00"],
  ["7H30 AS 13H", "07:30-13:00"],
  ["0700/1900", "07:00-19:00"],
  ["7pm to 7am", "19:00-07:00"],
  ["07:00:00 – 24:00:00", "07:00-00:00"],
  ["Leitos 1-10 (07-13)", "07:00-13:00"],
  ["12x36", undefined],
  ["UTI 2 - 12h", undefined],
  ["07-13 / 19-07", undefined],
  ["2027-04-05", undefined],
  ["7-25", undefined],
])("reads the hours in %s", (text, hours) => {
  expect(readHours(text).value).toBe(hours);
});
