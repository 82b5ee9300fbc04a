import { expect, test } from "vitest";
import { shiftStatus } from "@/shared/rules/shift-status";

const endsAt = new Date("2027-02-11T10:00:00Z");
const before = new Date("2027-02-11T09:59:00Z");
const holder = (status) => ({ status, checkInAt: ["confirmed", "no_show"].includes(status) ? null : before });

test.each([
  [[], before, "open"],
  [["confirmed"], before, "open"],
  [["confirmed", "confirmed"], before, "filled"],
  [["no_show", "no_show"], before, "filled"],
  [["checked_in", "confirmed"], before, "in_progress"],
  [["checked_out", "no_show"], before, "in_progress"],
  [["checked_out", "paid"], before, "completed"],
  [["checked_out", "no_show"], endsAt, "completed"],
  [["checked_in"], endsAt, "in_progress"],
  [[], endsAt, "completed"],
])("two slots held by %j at %s are %s", (statuses, now, expected) => {
  expect(shiftStatus({ status: "open", slots: 2, endsAt }, statuses.map(holder), now)).toBe(expected);
});

test("a cancelled shift stays cancelled", () => {
  expect(shiftStatus({ status: "cancelled", slots: 1, endsAt }, [], endsAt)).toBe("cancelled");
});
