import fc from "fast-check";
import { expect, test } from "vitest";
import { formatMoney } from "@/shared/locales/format";
import { moneyAsTyped, readMoney } from "@/shared/rules/money";

// The cases are model-labelled.
test.each([
  ["R$ 1.234,56", 123_456],
  ["R$\u00a01.234,56", 123_456],
  ["1 234,56", 123_456],
  ["1.234.567,89", 123_456_789],
  ["1.200", 120_000],
  ["1200", 120_000],
  ["1200,5", 120_050],
  ["r$400", 40_000],
  ["400 reais", 40_000],
  ["400,", 40_000],
  ["400.50", 40_050],
  ["19,99", 1999],
  [",50", 50],
  ["0,01", 1],
])("reads %j as %i cents", (text, value) => {
  expect(readMoney(text)).toEqual({ value });
});

test.each([
  ["1,200", "money_ambiguous"],
  ["1,234.56", "money_ambiguous"],
  ["0.500", "money_format"],
  ["12.34,56", "money_format"],
  ["400 50", "money_format"],
  ["1e3", "money_format"],
  ["1,5 mil", "money_format"],
  ["", "money_format"],
  ["0,00", "money_not_positive"],
  ["-50,00", "money_not_positive"],
  ["\u2212R$ 50,00", "money_not_positive"],
  ["9".repeat(20), "money_too_large"],
])("refuses %j as %s", (text, code) => {
  expect(readMoney(text).refusal?.code).toBe(code);
});

test("writes cents with a decimal comma and no grouping", () => {
  expect([0, 5, 40_000, 123_456].map(moneyAsTyped)).toEqual(["0,00", "0,05", "400,00", "1234,56"]);
});

test("reads back every amount that the app writes", () => {
  const roundTrip = fc.property(fc.integer({ min: 1, max: 1_000_000_000 }), (cents) => {
    expect(readMoney(moneyAsTyped(cents)).value).toBe(cents);
    expect(readMoney(formatMoney(cents)).value).toBe(cents);
  });
  fc.assert(roundTrip, { seed: 1, numRuns: 1000 });
});
