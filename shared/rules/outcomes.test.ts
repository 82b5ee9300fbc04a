import { expect, test } from "vitest";
import {
  dateOfPayment,
  effectOf,
  gistOf,
  type AttemptStatus,
  type DebtStanding,
  type Effect,
  type Outcome,
} from "./outcomes";

const paid = { type: "paid", providerRef: "E1", bankReference: "77", amountCents: 100 } as const;
const refused = { type: "rejected", reason: "refused_key", bankCode: "PJ" } as const;
const unknown = { type: "unclear", bankCode: "Q9" } as const;

function attemptThatIs(status: AttemptStatus): Parameters<typeof effectOf>[1] {
  return ["paid", "unmatched", "reversed"].includes(status)
    ? { status, providerRef: "E1", bankReference: "77", paidCents: 100, heard: [] }
    : { status, providerRef: null, bankReference: null, paidCents: null, heard: [] };
}

test.each<[AttemptStatus, DebtStanding, Outcome, Effect]>([
  ["live", "open", paid, "settles"],
  ["live", "open", refused, "rejects"],
  ["live", "open", unknown, "unclear"],
  ["live", "open", { type: "processing" }, "none"],
  ["live", "open", { ...paid, amountCents: 99 }, "amount_differs"],
  ["voided", "open", paid, "settles"],
  ["voided", "taken", paid, "paid_twice"],
  ["voided", "changed", paid, "amount_differs"],
  ["voided", "open", refused, "none"],
  ["rejected", "open", paid, "settles"],
  ["paid", "taken", paid, "none"],
  ["paid", "taken", { type: "paid", providerRef: "e1" }, "none"],
  ["paid", "taken", { ...paid, providerRef: "E2" }, "contradicts"],
  ["paid", "taken", { ...paid, bankReference: "78" }, "contradicts"],
  ["paid", "taken", refused, "contradicts"],
  ["paid", "taken", unknown, "contradicts"],
  ["reversed", "open", paid, "none"],
])("a %s attempt whose debt is %s, told %j: %s, and nothing if told again", (status, standing, outcome, effect) => {
  const [debt, attempt] = [{ netCents: 100, standing }, attemptThatIs(status)];
  expect(effectOf(debt, attempt, outcome)).toBe(effect);
  expect(effectOf(debt, { ...attempt, heard: [gistOf(outcome)] }, outcome)).toBe("none");
});

test.each([
  ["2026-12-30", "2026-12-30"],
  ["2026-11-01", "2026-12-29"],
  ["2027-06-01", "2027-01-04"],
  [undefined, "2027-01-04"],
])("the bank's date %s counts as %s", (banksDate, paidOn) => {
  expect(dateOfPayment(banksDate, "2026-12-29", "2027-01-04")).toBe(paidOn);
});
