import { eq } from "drizzle-orm";
import fc from "fast-check";
import { expect, it } from "vitest";
import { attendanceEvents } from "@/drizzle/attendance";
import { attending } from "../support/attendance";
import { dayBefore, fixAt, metresFromHospital, usualShift } from "../support/cast";
import { night } from "../support/night";
import { withStandIn } from "../support/stand-in";

const world = withStandIn();
const minuteMs = 60_000;
const minutes = fc.oneof(fc.integer({ min: 0, max: 45 }), fc.integer({ min: 0, max: 500 }));
const step = (name, fields = {}) => fc.record({ name: fc.constant(name), ...fields });
const tap = (route) =>
  step("tap", {
    route: fc.constant(route),
    awayM: fc.constantFrom(0, 50, 200, 900),
    // Below zero, the phone's clock went back between the tap and the sending.
    delayMinutes: fc.oneof(fc.constant(0), minutes, fc.integer({ min: -120, max: 0 })),
    phoneAheadMinutes: fc.integer({ min: -3000, max: 3000 }),
  });
const steps = fc.array(
  fc.oneof(
    { weight: 5, arbitrary: tap("check-in") },
    { weight: 4, arbitrary: tap("check-out") },
    { weight: 5, arbitrary: step("wait", { minutes }) },
    { weight: 3, arbitrary: step("repeat", { index: fc.nat() }) },
    { weight: 2, arbitrary: step("ask", { kind: fc.constantFrom("check_in", "check_out"), minutes }) },
    { weight: 2, arbitrary: step("answer", { verb: fc.constantFrom("confirm", "decline") }) },
    { weight: 1, arbitrary: step("release") },
  ),
  { minLength: 4, maxLength: 16, size: "max" },
);

async function play(script) {
  await world.cast.setClock(dayBefore);
  const job = await attending(world);
  const taps = [];
  let nowMs = Date.parse(night("18:20"));
  await world.cast.setClock(nowMs);
  const iso = (minutesLater) => new Date(nowMs + minutesLater * minuteMs).toISOString();

  const moves = {
    wait: ({ minutes }) => world.cast.setClock((nowMs += minutes * minuteMs)),
    async tap({ route, awayM, delayMinutes, phoneAheadMinutes }) {
      const times = { capturedAt: iso(phoneAheadMinutes - delayMinutes), sentAt: iso(phoneAheadMinutes) };
      const body = fixAt(metresFromHospital(awayM), times);
      const answer = await job.professional.send("post", `${job.path}/${route}`, body);
      expect([200, 409, 422]).toContain(answer.status);
      taps.push({ route, body, status: answer.status, code: answer.body.code });
    },
    async repeat({ index }) {
      if (taps.length === 0) return;
      const { route, body, status, code } = taps[index % taps.length];
      const before = await job.read();
      const answer = await job.professional.send("post", `${job.path}/${route}`, body);
      expect([answer.status, answer.body.code]).toEqual([status, code]);
      expect(await job.read()).toEqual(before);
    },
    ask: ({ kind, minutes }) => job.refused("time-requests", { kind, at: iso(-minutes), reason: "No GPS" }),
    async answer({ verb }) {
      const [request] = (await job.manager.get("/time-requests")).items;
      if (request) await job.manager.post(`/time-requests/${request.id}/${verb}`, { reason: "Not seen" });
    },
    release: () => job.manager.send("post", `${job.path}/release`, { reason: "Not needed" }),
  };

  let standingCheckInAt = null;
  for (const move of script) {
    await moves[move.name](move);
    const { checkInAt, checkOutAt, minutesWorked, amountCents } = await job.read();
    // Only a manager's answer, or a tap that happened earlier, may move a check-in.
    const earlierTap = move.name === "tap" && checkInAt < standingCheckInAt;
    if (!standingCheckInAt || move.name === "answer" || earlierTap) standingCheckInAt = checkInAt;
    expect(checkInAt).toBe(standingCheckInAt);
    expect([checkInAt, checkOutAt].filter((time) => time > iso(0))).toEqual([]);
    expect(minutesWorked ?? 0).toBeGreaterThanOrEqual(0);
    expect(amountCents ?? 0).toBeLessThanOrEqual(usualShift.payCents);
  }

  const own = eq(attendanceEvents.allocationId, job.allocation.id);
  expect(await world.ctx.db.$count(attendanceEvents, own)).toBe(taps.length);
  expect((await job.lines()).filter((line) => line.startsWith("checked_in")).length).toBeLessThanOrEqual(1);

  // Left alone, the timed rules must bring every allocation to an end or to a reviewer.
  for (const days of [4, 8]) await world.cast.setClock(iso(days * 24 * 60));
  const end = await job.read();
  const settled = end.checkInAt ? ["approved", "paid"] : ["no_show", "cancelled"];
  if (end.openCases.length === 0) expect(settled).toContain(end.status);
  expect(end.shift.status).toBe("completed");
  return end;
}

it("survives any order of taps, repeats, delays and clock moves", { timeout: 600_000 }, async () => {
  const endings = new Set();
  const property = fc.asyncProperty(steps, async (script) => void endings.add((await play(script)).status));
  await fc.assert(property, { seed: 20270210, numRuns: 40 });
  // Otherwise the scripts never reached the states that matter.
  expect([...endings]).toEqual(expect.arrayContaining(["paid", "no_show", "cancelled"]));
});
