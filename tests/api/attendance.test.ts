import { describe, expect, it } from "vitest";
import { attendanceEvents } from "@/drizzle/attendance";
import { eraseAttendanceOf } from "@/server/services/attendance/erase";
import { closeForgottenCheckOuts, markNoShows } from "@/server/services/attendance/timed-rules";
import { transact } from "@/server/services/context";
import { attending } from "../support/attendance";
import { fixAt, hospitalPoint, metresFromHospital } from "../support/cast";
import { night, queued } from "../support/night";
import { withStandIn } from "../support/stand-in";

const world = withStandIn();
const at = (...when: Parameters<typeof night>) => world.cast.setClock(night(...when));
const events = () => world.ctx.db.select().from(attendanceEvents).orderBy(attendanceEvents.id);

async function checkedInAt(time, fields = {}) {
  const job = await attending(world, fields);
  await at(time);
  await job.checkIn();
  return job;
}

describe("check-in", () => {
  it("keeps each refused event, with its reason, and then accepts one on the fence", async () => {
    const job = await attending(world);
    await at("18:29");
    expect(await job.refused("check-in", fixAt())).toMatchObject({ status: 422, code: "too_early" });
    await at("18:30");
    const far = await job.refused("check-in", fixAt(metresFromHospital(500)));
    expect(far).toMatchObject({ status: 422, code: "outside_geofence", details: { distanceM: 500 } });
    for (const [fields, code] of [
      [{ accuracyM: 100.5 }, "poor_accuracy"],
      [{ accuracyM: undefined }, "poor_accuracy"],
      [{ point: null }, "poor_accuracy"],
      [{ mocked: true }, "mocked_location"],
    ]) {
      expect(await job.refused("check-in", fixAt(hospitalPoint, fields))).toMatchObject({ status: 422, code });
    }
    expect(await job.checkIn(fixAt(metresFromHospital(200), { accuracyM: 100 }))).toMatchObject({
      status: "checked_in",
      checkInAt: night("18:30"),
      checkInDistanceM: 200,
      flags: [],
      shift: { status: "in_progress" },
    });
    expect(await job.lines()).toEqual([...Array(6).fill("check_in_refused"), "checked_in"]);
    expect(await events()).toHaveLength(7);
  });

  it("is only for the allocation's own professional, and only until the end", async () => {
    const job = await attending(world);
    const stranger = await world.cast.professional();
    await at("19:00");
    expect((await stranger.refusal("post", `${job.path}/check-in`, fixAt())).status).toBe(404);
    expect((await job.manager.refusal("post", `${job.path}/check-in`, fixAt())).status).toBe(403);
    await at("07:01");
    expect(await job.refused("check-in", fixAt())).toMatchObject({ status: 422, code: "too_late" });
  });

  it("makes one check-in, at the first time, of three taps whose first reply is lost", async () => {
    const job = await attending(world);
    const first = fixAt();
    await at("18:55");
    await job.professional.signIn();
    await world.cast.controls.post("/faults", { path: `${job.path}/check-in`, drop: true, times: 1 });
    await expect(job.checkIn(first)).rejects.toThrow();
    await at("18:56");
    for (const tap of [first, fixAt(), fixAt()]) {
      expect(await job.checkIn(tap)).toMatchObject({ status: "checked_in", checkInAt: night("18:55") });
    }
    expect(await job.lines()).toEqual(["checked_in", "check_in_further", "check_in_further"]);
  });

  it("counts one of many racing taps, and stores each id once", async () => {
    const job = await attending(world);
    await at("19:00");
    await job.professional.signIn();
    const taps = [fixAt(), fixAt(), fixAt()];
    await Promise.all([...taps, ...taps, ...taps].map((tap) => job.checkIn(tap)));
    expect(await events()).toHaveLength(3);
    expect(await job.lines()).toEqual(["checked_in", "check_in_further", "check_in_further"]);
  });

  it("repeats a refusal for the same id, even when the tap would now pass", async () => {
    const job = await attending(world);
    const tap = fixAt();
    await at("18:00");
    const first = await job.refused("check-in", tap);
    await at("19:00");
    expect(await job.refused("check-in", tap)).toEqual(first);
    expect(await events()).toHaveLength(1);
  });
});

describe("the time of an event", () => {
  it("stores 19:50 when the phone's clock was set to 19:00, online", async () => {
    const job = await attending(world);
    await at("19:50");
    const answer = await job.checkIn(queued(night("19:00"), night("19:00")));
    expect(answer).toMatchObject({ checkInAt: night("19:50"), flags: [] });
  });

  it("is never in the future", async () => {
    const job = await attending(world);
    await at("19:00");
    const answer = await job.checkIn(queued(night("23:00"), night("19:00")));
    expect(answer).toMatchObject({ checkInAt: night("19:00"), flags: ["clock_suspect"] });
  });

  it("needs both of the phone's times, and at most 7 days between them", async () => {
    const job = await attending(world);
    await at("19:01", 7);
    const unpaired = await job.refused("check-in", fixAt(hospitalPoint, { capturedAt: night("19:00") }));
    expect(unpaired).toMatchObject({ status: 422, fields: { sentAt: expect.stringContaining("together") } });
    const old = await job.refused("check-in", queued(night("19:00"), night("19:01", 7)));
    expect(old).toMatchObject({ status: 422, code: "event_too_old" });
    expect((await job.checkIn(queued(night("19:01"), night("19:01", 7)))).checkInAt).toBe(night("19:01"));
  });

  it("is suspect when the sign-in was in contact after it", async () => {
    const job = await attending(world);
    await at("19:45");
    await job.professional.signIn();
    await at("19:58");
    const answer = await job.checkIn(queued(night("19:00"), night("19:58")));
    expect(answer.flags).toEqual(["offline", "clock_suspect"]);
    expect(await job.noticesOf(job.manager)).toEqual(["flagged_clock_suspect"]);
  });

  it.each([
    ["18:50", ["offline"]],
    ["19:45", ["offline", "clock_suspect"]],
  ])("goes by the phone's own last contact, at %s, where it reports one", async (contact, flags) => {
    const job = await attending(world);
    await at("19:45");
    await job.professional.signIn();
    await at("19:58");
    const tap = queued(night("19:00"), night("19:58"), hospitalPoint, { lastContactAt: night(contact) });
    expect((await job.checkIn(tap)).flags).toEqual(flags);
  });
});

describe("check-out", () => {
  it("pays R$ 321,88 for 618 of 720 minutes of R$ 375, once", async () => {
    const job = await checkedInAt("19:00", { payCents: 37_500 });
    await at("05:18");
    const recorded = { status: "checked_out", checkOutAt: night("05:18"), minutesWorked: 618, amountCents: 32_188 };
    expect(await job.checkOut()).toMatchObject({ ...recorded, shift: { status: "completed" } });
    await at("07:00");
    expect(await job.checkOut()).toMatchObject({ ...recorded, autoApproveAt: night("05:18", 3) });
    expect(await job.checkIn()).toMatchObject(recorded);
  });

  it("needs a check-in", async () => {
    const job = await attending(world);
    await at("19:30");
    expect(await job.refused("check-out", fixAt())).toMatchObject({ status: 409, code: "not_checked_in" });
  });

  it.each([
    [{ point: metresFromHospital(900) }, "outside_geofence"],
    [{ point: undefined, accuracyM: undefined }, "poor_accuracy"],
  ])("with %j is refused until the end, and flagged after it", async (fields, code) => {
    const job = await checkedInAt("19:00");
    await at("07:00");
    expect(await job.refused("check-out", fixAt(hospitalPoint, fields))).toMatchObject({ status: 422, code });
    await at("07:20");
    const answer = await job.checkOut(fixAt(hospitalPoint, fields));
    expect(answer).toMatchObject({ flags: ["off_site"], minutesWorked: 740, amountCents: 24_000 });
    expect(await job.noticesOf(job.manager)).toEqual(["flagged_off_site"]);
  });

  it("gives no minutes, and a flag, when it claims to precede the check-in", async () => {
    const job = await checkedInAt("19:30");
    await at("19:35");
    const answer = await job.checkOut(queued(night("19:00"), night("19:35")));
    expect(answer).toMatchObject({ checkOutAt: night("19:30"), minutesWorked: 0, amountCents: 0 });
    expect(answer.flags).toContain("clock_suspect");
  });
});

describe("timed rules", () => {
  it("pays a night spent offline in full, with no absence, and counts 72 h from the sync", async () => {
    const job = await attending(world);
    await at("19:59");
    expect((await job.read()).status).toBe("confirmed");
    await at("20:00");
    expect((await job.read()).status).toBe("no_show");
    await at("07:10");
    await job.professional.get("/allocations");
    await job.checkIn(queued(night("18:55"), night("07:10")));
    expect(await job.checkOut(queued(night("07:00"), night("07:10")))).toMatchObject({
      status: "checked_out",
      checkInAt: night("18:55"),
      checkOutAt: night("07:00"),
      amountCents: 24_000,
      flags: ["offline"],
      autoApproveAt: night("07:10", 3),
      shift: { status: "completed" },
    });
    expect(await job.noticesOf(job.professional)).toEqual(["you_no_show", "no_show_undone"]);
  });

  it("counts the no-show's hour from a confirmation made after the start", async () => {
    await at("21:00");
    const job = await attending(world);
    await at("21:59");
    expect((await job.read()).status).toBe("confirmed");
    await at("22:00");
    expect((await job.read()).status).toBe("no_show");
    expect((await job.checkIn()).status).toBe("checked_in");
  });

  it("closes Tuesday's forgotten check-out at 07:00, and takes Wednesday's check-in meanwhile", async () => {
    const job = await checkedInAt("19:00");
    const { manager, professional } = job;
    const next = await attending(world, { manager, professional, startsAt: night("07:30"), endsAt: night("13:00", 1) });
    await at("07:30");
    expect((await next.checkIn()).status).toBe("checked_in");
    await at("08:59");
    expect((await job.read()).status).toBe("checked_in");
    await at("09:00");
    const closed = { status: "checked_out", checkOutAt: night("07:00"), amountCents: 24_000, flags: ["auto_closed"] };
    expect(await job.read()).toMatchObject(closed);
    expect(await job.noticesOf(manager)).toEqual(["flagged_auto_closed"]);
    await at("11:00");
    expect(await job.checkOut(fixAt(metresFromHospital(5000)))).toMatchObject({
      ...closed,
      checkOutAt: night("11:00"),
      flags: ["off_site"],
    });
  });

  it("replaces an automatic close with the real, queued check-out", async () => {
    const job = await checkedInAt("19:00");
    await at("10:00");
    expect(await job.checkOut(queued(night("01:00"), night("10:00")))).toMatchObject({
      checkOutAt: night("01:00"),
      amountCents: 12_000,
      flags: ["offline"],
    });
    expect(await job.lines()).toEqual(["checked_in", "closed_automatically", "check_out_replaced"]);
  });

  it("fires once when several processes catch up together", async () => {
    const absent = await attending(world);
    const forgetful = await checkedInAt("19:00");
    const later = { ...world.ctx, clock: { now: () => new Date(night("11:00")) } };
    await Promise.all([1, 2, 3].flatMap(() => [markNoShows(later), closeForgottenCheckOuts(later)]));
    expect(await absent.lines()).toEqual(["marked_no_show"]);
    expect(await forgetful.lines()).toEqual(["checked_in", "closed_automatically"]);
  });
});

describe("a released allocation", () => {
  it("refuses a live check-in, but keeps a valid queued night and opens a case", async () => {
    const job = await attending(world);
    await at("20:30");
    await job.manager.post(`${job.path}/release`, { reason: "Nobody came" });
    await at("20:40");
    expect(await job.refused("check-in", fixAt())).toMatchObject({ status: 409, code: "attendance_cancelled" });
    await at("07:10");
    const far = await job.refused("check-in", queued(night("18:50"), night("07:10"), metresFromHospital(900)));
    expect(far.code).toBe("outside_geofence");
    expect((await job.read()).openCases).toEqual([]);
    await job.checkIn(queued(night("18:55"), night("07:10")));
    expect(await job.checkOut(queued(night("07:00"), night("07:10")))).toMatchObject({
      status: "cancelled",
      minutesWorked: 725,
      amountCents: null,
      openCases: ["cancelled_check_in"],
    });
  });
});

it("erases one professional's points, and keeps the times", async () => {
  const [leaving, staying] = [await attending(world), await attending(world)];
  await at("19:00");
  for (const job of [leaving, staying]) await job.checkIn();
  await transact(world.ctx, (tx) => eraseAttendanceOf(tx, leaving.professional.id));
  expect(await leaving.read()).toMatchObject({ checkInPoint: null, checkInAt: night("19:00") });
  expect((await events()).map(({ point }) => point)).toEqual([null, hospitalPoint]);
});
