// A shift of 08:00 to 16:00 for R$ 400, whose facts arrive late or out of order.
import { describe, expect, it, vi } from "vitest";
import { transact } from "@/server/services/context";
import { lockShift } from "@/server/services/shifts/status";
import { day, dayShift } from "../support/attendance";
import { fixAt, metresFromHospital } from "../support/cast";
import { queued } from "../support/night";
import { withStandIn } from "../support/stand-in";

const world = withStandIn();
const at = (...when: Parameters<typeof day>) => world.cast.setClock(day(...when));

async function checkedIn(time = "08:00") {
  const job = await dayShift(world);
  await at(time);
  await job.checkIn();
  return job;
}

describe("a waiting request", () => {
  async function leftAtNoon() {
    const job = await checkedIn();
    await at("19:00");
    return { ...job, request: await job.ask("check_out", day("12:00")) };
  }

  it("stops approval by hand, and a dispute that agrees to more, until it is answered", async () => {
    const job = await leftAtNoon();
    const stopped = { status: 409, code: "open_question", details: { requestId: job.request.id } };
    expect(await job.manager.refusal("post", `${job.path}/approve`)).toMatchObject(stopped);
    expect(
      await job.manager.refusal("post", `${job.path}/dispute`, { reason: "Short", agreedMinutes: 420 }),
    ).toMatchObject(stopped);
    await job.answer(job.request, "confirm");
    expect((await job.approve()).awardedCents).toBe(20_000);
  });

  it("for fewer hours is what the timer approves, which ends it", async () => {
    const job = await leftAtNoon();
    await at("19:00", 3);
    expect(await job.read()).toMatchObject({
      status: "paid",
      amountCents: 20_000,
      checkOutAt: day("12:00"),
      openCases: [],
    });
    expect((await job.manager.get("/time-requests")).items).toEqual([]);
  });

  async function gpsOnlyAtNoon() {
    const job = await dayShift(world);
    await at("08:05");
    const request = await job.ask("check_in", day("08:00"));
    await at("12:00");
    await job.checkIn();
    await at("16:00");
    await job.checkOut();
    return { ...job, request };
  }

  it("is skipped by bulk approval", async () => {
    const job = await checkedIn("08:10");
    const request = await job.ask("check_in", day("08:00"));
    await at("16:00");
    await job.checkOut();
    expect((await job.manager.get("/approvals/summary")).unflagged.count).toBe(0);
    await job.professional.post(`/time-requests/${request.id}/withdraw`);
    expect((await job.manager.get("/approvals/summary")).unflagged.count).toBe(1);
  });

  it.each([
    ["confirm", [20_000, 20_000]],
    ["decline", [20_000]],
  ])(
    "for more hours has the recorded ones paid by the timer, and a late %s settles the rest",
    async (verb, payouts) => {
      const job = await gpsOnlyAtNoon();
      await at("16:00", 3);
      expect(await job.read()).toMatchObject({
        status: "disputed",
        paidCents: 20_000,
        openCases: ["unanswered_request"],
      });
      await job.answer(job.request, verb);
      await at("17:00", 3);
      expect(await job.read()).toMatchObject({ status: "paid", openCases: [] });
      expect(await job.payouts()).toEqual(payouts);
    },
  );

  it("leaves the GPS check-out standing when it is declined and another is confirmed", async () => {
    const job = await dayShift(world);
    await at("08:05");
    const first = await job.ask("check_in", day("08:00"));
    await at("12:00");
    await job.checkOut();
    await at("09:00", 1);
    await job.answer(first, "decline");
    const confirmed = await job.answer(await job.ask("check_in", day("09:00")), "confirm");
    expect(confirmed).toMatchObject({ status: "checked_out", checkOutAt: day("12:00"), amountCents: 15_000 });
  });

  it("outlives a later tap on Check out", async () => {
    const job = await checkedIn("08:05");
    await at("12:05");
    const request = await job.ask("check_out", day("12:00"));
    await at("16:01");
    await job.checkOut(fixAt(metresFromHospital(5000)));
    expect(await job.answer(request, "confirm")).toMatchObject({ amountCents: 19_583, flags: ["manager_confirmed"] });
  });

  it.each([
    [0, "no_show"],
    [480, "paid"],
  ])("ends with all others when a reviewer awards %i minutes", async (minutes, status) => {
    const job = await dayShift(world);
    await at("08:05");
    const arrival = await job.ask("check_in", day("08:00"));
    await at("16:05");
    await job.ask("check_out", day("16:00"));
    await at("08:05", 3);
    await job.decide(minutes);
    expect((await job.manager.refusal("post", `/time-requests/${arrival.id}/confirm`)).code).toBe(
      "time_request_closed",
    );
    expect((await job.ask("check_in", day("08:00"))).status).toBe("lapsed");
    await at("08:00", 8);
    expect(await job.read()).toMatchObject({ status, awardedMinutes: minutes, openCases: [] });
  });

  it("is stored once, however often the phone's queue sends it", async () => {
    const job = await checkedIn();
    await at("12:30", 8);
    const body = {
      ...queued(day("12:00", 6), day("12:30", 8)),
      kind: "check_out",
      at: day("12:00"),
      reason: "No signal",
    };
    const { id } = await job.professional.post(`${job.path}/time-requests`, body);
    await job.answer({ id }, "decline");
    expect(await job.professional.post(`${job.path}/time-requests`, body)).toMatchObject({ id, status: "declined" });
  });
});

it("leaves hours that are over 30 minutes short out of bulk approval", async () => {
  const manager = await world.cast.manager();
  const jobs = [await dayShift(world, { manager }), await dayShift(world, { manager })];
  await at("08:00");
  for (const job of jobs) await job.checkIn();
  for (const [index, time] of ["15:29", "15:30"].entries()) await at(time).then(() => jobs[index].checkOut());
  expect((await manager.get("/approvals/summary")).unflagged).toEqual({ count: 1, totalCents: 37_500 });
});

describe("late evidence", () => {
  async function approvedInFull(rail = "automatic") {
    const job = await checkedIn();
    await job.manager.put("/payments/rail", { rail });
    await at("19:00");
    await job.approve();
    await at("20:00");
    return { ...job, sync: (time) => job.checkOut(queued(day(time), day("20:00"))) };
  }

  it("within 15 minutes is recorded and told, and changes no amount", async () => {
    const job = await approvedInFull();
    expect(await job.sync("15:45")).toMatchObject({ checkOutAt: day("15:45"), amountCents: 40_000, openCases: [] });
    expect(await job.lines()).toContain("check_out_late");
    for (const person of [job.professional, job.manager]) expect(await job.noticesOf(person)).toContain("late_time");
  });

  it("holds a payout that is not yet sent, which the correction then reduces", async () => {
    const job = await approvedInFull("pix_code");
    expect((await job.sync("12:00")).openCases).toEqual(["late_evidence"]);
    const [{ id }] = (await job.manager.get("/payouts")).items;
    expect((await job.manager.refusal("post", `/payouts/${id}/pix-code`)).status).toBe(409);
    expect(await job.decide(240)).toMatchObject({
      awardedCents: 20_000,
      overpaidCents: 0,
      awardLines: [
        { kind: "hours", amountCents: 40_000, awardedByRole: "org_manager" },
        {
          kind: "correction",
          amountCents: -20_000,
          minutes: -240,
          awardedByRole: "reviewer",
          reason: "The ward's book",
        },
      ],
    });
    expect((await job.manager.post(`/payouts/${id}/pix-code`)).amountCents).toBe(20_000);
  });

  it.each([
    ["returned", { awardedCents: 20_000, returnedCents: 20_000 }],
    ["forgiven", { awardedCents: 40_000, extraCents: 20_000 }],
  ])("shows what was already sent as overpaid, until it is %s", async (outcome, figures) => {
    const job = await approvedInFull();
    await job.sync("12:00");
    expect(await job.decide(240)).toMatchObject({ status: "paid", amountCents: 20_000, overpaidCents: 20_000 });
    const path = `${job.path}/overpayment`;
    expect(await job.manager.post(path, { outcome })).toMatchObject({ ...figures, status: "paid", overpaidCents: 0 });
    expect((await job.manager.refusal("post", path, { outcome })).code).toBe("nothing_overpaid");
    expect(await job.payouts()).toEqual([40_000]);
  });

  it("reopens a reviewer's decision only with GPS events that it lacked, and only if they disagree", async () => {
    const [absent, half] = [await dayShift(world), await dayShift(world)];
    await at("20:00");
    for (const [job, minutes] of [
      [absent, 0],
      [half, 240],
    ] as const) {
      await job.professional.post(`${job.path}/contest`, { reason: "I was there" });
      await job.decide(minutes);
      await job.checkIn(queued(day("08:00"), day("20:00")));
      await job.checkOut(queued(day("12:00"), day("20:00")));
    }
    expect((await half.read()).openCases).toEqual([]);
    expect((await absent.read()).openCases).toEqual(["late_evidence"]);
    await absent.decide(240);
    await at("21:00");
    for (const job of [absent, half]) expect(await job.read()).toMatchObject({ status: "paid", paidCents: 20_000 });
  });
});

it("accepts a queued check-in at the point where the site was then", async () => {
  const job = await dayShift(world);
  await at("10:00");
  await job.manager.patch(`/sites/${job.manager.site.id}`, { point: metresFromHospital(900) });
  await at("11:00");
  expect((await job.refused("check-in", fixAt())).code).toBe("outside_geofence");
  expect(await job.checkIn(queued(day("08:00"), day("11:00")))).toMatchObject({
    status: "checked_in",
    checkInDistanceM: 0,
  });
});

it("times a check-in from its arrival, not from when the database got to it", async () => {
  const job = await dayShift(world);
  await at("08:00");
  await job.professional.signIn();
  const clock = vi.spyOn(world.ctx.clock, "now");
  const { answer } = await transact(world.ctx, async (tx) => {
    await lockShift(tx, job.shift.id);
    clock.mockClear();
    const answer = job.checkIn();
    await vi.waitFor(() => expect(clock).toHaveBeenCalled(), 4000);
    clock.mockReturnValue(new Date(day("08:10")));
    return { answer };
  });
  expect(await answer.finally(() => clock.mockRestore())).toMatchObject({ checkInAt: day("08:00"), flags: [] });
});

describe("extras", () => {
  const overtime = { kind: "overtime", amountCents: 10_417, reason: "My relief came late" };

  async function stayedLate() {
    const job = await checkedIn();
    await at("18:05");
    expect(await job.checkOut()).toMatchObject({ minutesWorked: 605, amountCents: 40_000, flags: [] });
    return { ...job, extras: `${job.path}/extras` };
  }

  it("pays overtime once, whatever repeats and races, and does not hold up the hours", async () => {
    const job = await stayedLate();
    const asked = await Promise.all([1, 2].map(() => job.professional.post(job.extras, overtime)));
    expect(asked).toMatchObject([{ status: "asked" }, { id: asked[0].id }]);
    await job.approve();
    await at("19:00");
    expect((await job.read()).status).toBe("paid");
    const accept = () => job.manager.send("post", `/extras/${asked[0].id}/accept`);
    await Promise.all([accept(), job.manager.send("post", job.extras, overtime), accept()]);
    await at("19:01");
    expect(await job.read()).toMatchObject({
      status: "paid",
      amountCents: 40_000,
      extraCents: 10_417,
      awardedCents: 50_417,
    });
    expect(await job.payouts()).toEqual([10_417, 40_000]);
  });

  it("goes to a reviewer after 72 hours, and is never awarded by a timer", async () => {
    const job = await stayedLate();
    const { id } = await job.professional.post(job.extras, overtime);
    await at("18:05", 3);
    expect(await job.read()).toMatchObject({ status: "paid", extraCents: 0, openCases: ["unanswered_extra"] });
    const decided = await (await world.cast.reviewer()).post(`/extras/${id}/accept`, { amountCents: 10_000 });
    expect(decided).toMatchObject({ status: "approved", extraCents: 10_000, openCases: [] });
  });

  it("pays a cancellation fee to someone who stays released", async () => {
    const job = await dayShift(world);
    const fee = { kind: "cancellation", amountCents: 8000, reason: "Short notice" };
    expect((await job.manager.refusal("post", `${job.path}/extras`, fee)).code).toBe("not_cancelled");
    await job.manager.post(`${job.path}/release`, { reason: "Ward closed" });
    await job.manager.post(`${job.path}/extras`, fee);
    expect((await job.manager.refusal("post", `${job.path}/extras`, { ...fee, amountCents: 9000 })).status).toBe(409);
    await at("08:00");
    expect(await job.read()).toMatchObject({ status: "cancelled", amountCents: null, paidCents: 8000 });
  });

  it("refuses bad input beside its field", async () => {
    const job = await stayedLate();
    const fieldsOf = async (fields) => Object.keys((await job.refused("extras", { ...overtime, ...fields })).fields);
    for (const fields of [{ amountCents: 0 }, { amountCents: 10_000_001 }, { reason: " " }, { kind: "bonus" }]) {
      expect(await fieldsOf(fields)).toEqual(Object.keys(fields));
    }
    await at("18:06", 7);
    expect(await job.refused("extras", overtime)).toMatchObject({
      status: 422,
      fields: { kind: expect.stringContaining("7 days") },
    });
  });
});
