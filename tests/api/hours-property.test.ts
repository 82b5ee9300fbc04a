import fc from "fast-check";
import { expect, it } from "vitest";
import { hoursOf } from "@/shared/rules/hours";
import { day, dayShift } from "../support/attendance";
import { dayBefore } from "../support/cast";
import { queued } from "../support/night";
import { withStandIn } from "../support/stand-in";

const world = withStandIn();
const terms = { startsAt: new Date(day("08:00")), endsAt: new Date(day("16:00")), payCents: 40_000 };
const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);

const timeAtEnd = (kind, firstMinute, lastMinute) =>
  fc
    .integer({ min: firstMinute, max: lastMinute })
    .map((minutes) => ({ kind, at: new Date(+terms.startsAt + minutes * 60_000) }));
const arrival = timeAtEnd("check_in", -20, 200);
const leaving = timeAtEnd("check_out", 220, 560);
const gps = (time) => time.map((fields) => ({ ...fields, type: "gps", flags: [] }));
const request = (time) =>
  fc
    .tuple(time, fc.constantFrom("confirmed", "confirmed", "declined", "withdrawn"))
    .map(([fields, status]) => ({ ...fields, type: "request", status }));
const few = (item, maxLength) => fc.array(item, { maxLength });
const factSets = fc
  .tuple(gps(arrival), few(gps(arrival), 1), few(gps(leaving), 2), few(request(arrival), 1), few(request(leaving), 1))
  .map((parts) => [...parts.flat(), { type: "auto_close" }]);
const acts = fc.subarray(
  [{ type: "approve" }, { type: "approve" }, { type: "dispute" }, { type: "bonus" }, { type: "wait" }],
  { minLength: 3 },
);
const shuffled = (steps) => fc.shuffledSubarray(steps, { minLength: steps.length });

/** Sends each step as its person would, checking after each that nothing is lost and that the money adds up. */
async function play(steps, people) {
  await world.cast.setClock(dayBefore);
  const job = await dayShift(world, people);
  let nowMs = Date.parse(day("17:30"));
  const wait = (hours) => world.cast.setClock((nowMs += hours * 3_600_000));
  await wait(0);
  const lately = (at) => queued(at.toISOString(), new Date(nowMs).toISOString());
  const send = {
    gps: ({ kind, at }) => (kind === "check_in" ? job.checkIn : job.checkOut)(lately(at)),
    async request({ kind, at, status }) {
      const asked = await job.professional.post(`${job.path}/time-requests`, {
        ...lately(at),
        kind,
        at,
        reason: "No GPS",
      });
      if (status === "withdrawn") return job.professional.post(`/time-requests/${asked.id}/withdraw`);
      return job.answer(asked, status === "confirmed" ? "confirm" : "decline");
    },
    auto_close: () => wait(1),
    wait: () => wait(73),
    approve: () => job.manager.send("post", `${job.path}/approve`),
    dispute: () => job.manager.send("post", `${job.path}/dispute`, { reason: "Short", agreedMinutes: 200 }),
    bonus: () => job.manager.post(`${job.path}/extras`, { kind: "bonus", amountCents: 1234, reason: "Thanks" }),
    async review() {
      const { openCases, minutesWorked, awardedMinutes } = await job.read();
      if (openCases.length > 0)
        await job.decide(openCases.includes("late_evidence") ? minutesWorked : Math.max(minutesWorked, awardedMinutes));
    },
  };

  let timeline = [];
  let allocation;
  for (const step of [...steps, { type: "auto_close" }, { type: "review" }]) {
    await send[step.type](step);
    const lines = await job.lines();
    expect(lines.slice(0, timeline.length)).toEqual(timeline);
    if (step.kind) expect(lines.length).toBeGreaterThan(timeline.length);
    timeline = lines;
    allocation = await job.read();
    expect(sum(allocation.awardLines.map((line) => line.amountCents))).toBe(allocation.awardedCents);
    expect(sum(await job.payouts())).toBe(allocation.awardedCents + allocation.overpaidCents);
  }
  return allocation;
}

it("gives the same hours for the same facts in any order, and pays what it awards", { timeout: 600_000 }, async () => {
  const people = { manager: await world.cast.manager() };
  const plays = fc
    .tuple(factSets, acts)
    .chain(([facts, among]) => fc.tuple(shuffled(facts), shuffled(facts), shuffled([...facts, ...among])));
  const kinds = new Set();
  const property = fc.asyncProperty(plays, async (orders) => {
    const { arrival, leaving, hours } = hoursOf(terms, orders[0]);
    for (const steps of orders) {
      const end = await play(steps, people);
      expect(end).toMatchObject({
        checkInAt: arrival.at.toISOString(),
        checkOutAt: leaving.at.toISOString(),
        minutesWorked: hours.minutes,
      });
      // An award stands against later facts that move it by 15 minutes or less, which here is R$ 12,50.
      expect(Math.abs(end.amountCents - hours.amountCents)).toBeLessThanOrEqual(end.awardedMinutes === null ? 0 : 1250);
      for (const line of end.awardLines) kinds.add(line.kind);
      if (end.overpaidCents > 0) kinds.add("overpaid");
    }
  });
  await fc.assert(property, { seed: 20270210, numRuns: 20, endOnFailure: true });
  // Otherwise the orders never reached the states that matter.
  expect([...kinds].sort()).toEqual(["bonus", "correction", "hours", "overpaid"]);
});
