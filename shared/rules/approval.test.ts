import { expect, it } from "vitest";
import { allocationMoves } from "./allocation-status";
import { autoApproveAt, contestRefusal, decidableMinutes, isMuchShortened, minutesUnawarded } from "./approval";
import { overtimeAskRefusal, overtimeOf } from "./extras";
import { hoursOf } from "./hours";
import { afterMove } from "./moves";

const day = (time, date = 10) => new Date(`2027-02-${date}T${time}-03:00`);
const terms = { startsAt: day("08:00"), endsAt: day("16:00"), payCents: 40_000 };
const between = (...times) =>
  hoursOf(
    terms,
    times.map((time, at) => ({ type: "gps", kind: at ? "check_out" : "check_in", at: day(time), flags: [] })),
  );

it("approves 72 hours after the receipt, and takes over 30 minutes as much shortened", () => {
  expect(autoApproveAt(day("16:10"))).toEqual(day("16:10", 13));
  expect([450, 449].map((minutes) => isMuchShortened(terms, minutes))).toEqual([false, true]);
});

it("compares late times with an award by the minutes that they pay", () => {
  expect(minutesUnawarded(terms, between("08:00", "12:00"), 480)).toBe(-240);
  expect(minutesUnawarded(terms, between("08:00", "19:00"), 480)).toBe(0);
  expect(minutesUnawarded(terms, between("10:00"), 0)).toBe(360);
  expect(minutesUnawarded(terms, between(), 480)).toBe(0);
});

it("lets a reviewer go below the agreed part only where the times do", () => {
  expect(decidableMinutes(terms, between("08:00", "17:00"), 300)).toEqual({ least: 300, most: 540 });
  expect(decidableMinutes(terms, between("08:00", "12:45"), 300).least).toBe(300);
  expect(decidableMinutes(terms, between("08:00", "12:44"), 300).least).toBe(0);
});

it.each([
  [{ status: "no_show" }, day("16:00", 17), undefined],
  [{ status: "no_show" }, day("16:01", 17), "contest_too_late"],
  [{ status: "no_show", awardedMinutes: 0 }, day("17:00"), "not_contestable"],
  [{ status: "checked_out", openCases: ["contest"] }, day("17:00"), "not_contestable"],
  [{ status: "cancelled", cancelledAt: day("09:30") }, day("17:00"), undefined],
  [{ status: "cancelled", cancelledAt: day("07:00") }, day("17:00"), "not_contestable"],
])("contesting %j at %s", (fields, now, code) => {
  const standing = { awardedMinutes: null, cancelledAt: null, checkOutAt: null, openCases: [], shift: terms };
  expect(contestRefusal({ ...standing, ...fields }, now)?.code).toBe(code);
});

it("proposes overtime at the hourly rate, from 15 minutes and for 7 days", () => {
  expect(overtimeOf(terms, 494)).toBeUndefined();
  expect(overtimeOf(terms, 605)).toEqual({ minutes: 125, amountCents: 10_417 });
  const worked = { ...terms, minutesWorked: 495, checkOutAt: day("16:15") };
  expect(overtimeAskRefusal(worked, day("16:15", 17))).toBeUndefined();
  expect(overtimeAskRefusal(worked, day("16:16", 17))?.code).toBe("overtime_too_late");
});

it("releases nobody who has worked, and disputes nothing that is final", () => {
  expect(afterMove(allocationMoves, "no_show", "release")).toBe("cancelled");
  expect(() => afterMove(allocationMoves, "checked_in", "release")).toThrow();
  expect(() => afterMove(allocationMoves, "approved", "award_part")).toThrow();
});
