import { expect, test } from "vitest";
import { addUp, heldParts, payStandingOf, toReceiveCents } from "./earnings";
import { monthToClose } from "./months";

test("an overpayment on one shift hides nothing that is owed on another, and the parts still add up", () => {
  const overpaid = { ...addUp([]), totalCents: 200, paidCents: 400, overpaidCents: 200 };
  const both = addUp([overpaid, { ...addUp([]), totalCents: 150, owedCents: 150 }]);
  expect(toReceiveCents(both)).toBe(150);
  expect(heldParts(both).reduce((sum, [, cents]) => sum + cents, 0)).toBe(350);
});

test.each([
  [0, 0, false, undefined],
  [100, 0, false, "owed"],
  [100, 60, false, "owed"],
  [100, 100, false, "on_the_way"],
  [100, 100, true, "overdue"],
])("%i unpaid with %i sent (overdue: %s) is %s", (unpaidCents, onTheWayCents, overdue, word) => {
  expect(payStandingOf({ unpaidCents, onTheWayCents, overdue })).toBe(word);
});

test("the month to close is the last one until the 15th", () => {
  expect(["2027-01-15", "2027-01-16"].map(monthToClose)).toEqual(["2026-12", "2027-01"]);
});
