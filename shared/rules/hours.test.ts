import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { attendanceMove, eventKinds, hoursOf, requestStatuses } from "./hours";

const day = (time) => new Date(`2027-02-10T${time}-03:00`);
const terms = { startsAt: day("08:00"), endsAt: day("16:00"), payCents: 40_000 };
const gps = (kind, time, flags = []) => ({ type: "gps", kind, at: day(time), flags });
const asked = (kind, time, status) => ({ type: "request", id: `${kind} ${time}`, kind, at: day(time), status });
const autoClose = { type: "auto_close" };
const reckon = (...facts) => hoursOf(terms, facts);

describe("each end of the shift", () => {
  const arrived = gps("check_in", "08:00");
  it.each([
    ["the automatic close", [autoClose], 40_000, ["auto_closed"]],
    ["GPS over the automatic close", [autoClose, gps("check_out", "14:00", ["offline"])], 30_000, ["offline"]],
    [
      "a confirmed time over GPS",
      [gps("check_out", "14:00"), asked("check_out", "12:00", "confirmed")],
      20_000,
      ["manager_confirmed"],
    ],
    ["a decision over all", [asked("check_out", "12:00", "accepted"), { type: "decision", minutes: 60 }], 5000, []],
    ["the first of two taps", [gps("check_out", "15:00"), gps("check_out", "10:00")], 10_000, []],
    ["a tap after the arrival over one before it", [gps("check_out", "07:45"), gps("check_out", "10:00")], 10_000, []],
    ["no minutes from a leaving before the arrival", [gps("check_out", "07:45")], 0, []],
  ])("takes %s", (_, facts, amountCents, flags) => {
    expect(reckon(arrived, ...facts)).toMatchObject({ hours: { amountCents }, flags });
  });

  it.each(["pending", "declined", "withdrawn", "lapsed"])("takes no time from a request that is %s", (status) => {
    expect(reckon(asked("check_in", "08:00", status)).arrival).toBeUndefined();
  });

  it("keeps a leaving time until there is an arrival", () => {
    const left = gps("check_out", "12:00");
    expect(attendanceMove(reckon(left))).toBeUndefined();
    expect(attendanceMove(reckon(arrived))).toBe("arrive");
    expect(attendanceMove(reckon(left, arrived))).toBe("leave");
  });
});

it("gives the recorded and the requested hours while a request waits, and no question after a decision", () => {
  const facts = [gps("check_in", "12:00"), gps("check_out", "16:00"), asked("check_in", "08:00", "pending")];
  expect(reckon(...facts)).toMatchObject({
    recorded: { minutes: 240, amountCents: 20_000 },
    requested: { minutes: 480, amountCents: 40_000 },
    openQuestions: [{ kind: "check_in" }],
  });
  expect(reckon(...facts, { type: "decision", minutes: 0 }).openQuestions).toEqual([]);
});

it("gives the same answer for the same facts in any order", () => {
  const kind = fc.constantFrom(...eventKinds);
  // Whole hours make ties common.
  const at = fc.integer({ min: 7, max: 19 }).map((hour) => day(`${hour}:00`.padStart(5, "0")));
  const flags = fc.subarray(["offline", "clock_suspect", "off_site"]);
  const taps = fc.array(fc.record({ type: fc.constant("gps"), kind, at, flags }), { maxLength: 5 });
  const request = fc.record({
    type: fc.constant("request"),
    id: fc.uuid(),
    kind,
    at,
    status: fc.constantFrom(...requestStatuses),
  });
  const requests = fc.uniqueArray(request, { maxLength: 5, selector: (one) => one.kind + one.status });
  const others = fc.nat(600).chain((minutes) => fc.subarray([autoClose, { type: "decision", minutes }]));
  const twoOrders = fc.tuple(taps, requests, others).chain((parts) => {
    const facts = parts.flat();
    return fc.tuple(fc.constant(facts), fc.shuffledSubarray(facts, { minLength: facts.length }));
  });
  fc.assert(
    fc.property(twoOrders, ([facts, shuffled]) => {
      const answer = reckon(...facts);
      expect(reckon(...shuffled)).toEqual(answer);
      expect(answer.hours?.amountCents ?? 0).toBeLessThanOrEqual(terms.payCents);
      expect(answer.hours?.minutes ?? 0).toBeGreaterThanOrEqual(0);
    }),
    { seed: 20270210, numRuns: 3000 },
  );
});
