// The phone's own queue against the stand-in. The device's stores and clocks are played by the test.
import { randomUUID } from "node:crypto";
import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { stageOf, timesOf } from "@/lib/allocation-times";
import { remindersFor } from "@/lib/reminders";
import { signIn } from "@/shared/contracts/accounts";
import { attending } from "../support/attendance";
import { hospitalPoint, metresFromHospital } from "../support/cast";
import { night } from "../support/night";
import { device, launch, resetDevice } from "../support/phone";
import { withStandIn } from "../support/stand-in";

const world = withStandIn();
const fault = (fields) => world.cast.controls.post("/faults", fields);
const loseSignal = () => fault({ path: "/", status: 200 });
const regainSignal = () => world.cast.controls.delete("/faults");
const storedEvents = () => [...device.storage.keys()].filter((key) => key.startsWith("attendance:"));
let closeQueue;

/** The server's clock and the phone's reach this time together, the phone asleep. */
async function at(time) {
  await world.cast.setClock(night(time));
  vi.setSystemTime(night(time));
}

/** Starts the app afresh, signs `person` in if given, and opens the queue as the app's frame does. */
async function start(person?) {
  closeQueue?.();
  const app = { ...(await launch(world.url)), ...(await import("@/lib/offline/attendance-queue")) };
  const { withQueued } = await import("@/lib/offline/attendance-view");
  if (person) await app.enter(await app.call(signIn, { body: person.account }));
  closeQueue = app.openQueue(app.useSession.getState().account.id);
  await app.sendQueue();
  return {
    ...app,
    events: () => app.useAttendanceQueue.getState().events,
    async tap({ allocation }, kind, point = hospitalPoint) {
      await app.enqueue({ type: "gps", allocationId: allocation.id, kind, fix: { point, accuracyM: 10 } });
      await app.sendQueue();
    },
    async ask({ allocation }, kind, time) {
      await app.askForTime({ allocationId: allocation.id, kind, at: night(time), reason: "No GPS in the basement" });
      await app.sendQueue();
    },
    async withdraw(request) {
      await app.withdrawRequest(request);
      await app.sendQueue();
    },
    shown: (allocation) => withQueued(allocation, app.useAttendanceQueue.getState().events),
  };
}

async function checkedInWithoutSignal() {
  const job = await attending(world);
  await at("18:50");
  const app = await start(job.professional);
  await loseSignal();
  await at("18:55");
  await app.tap(job, "check_in");
  return { job, app };
}

beforeEach(() => {
  resetDevice();
  vi.useFakeTimers({ toFake: ["Date", "setInterval", "clearInterval"] });
});
afterEach(() => {
  closeQueue?.();
  closeQueue = undefined;
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

it("keeps a night behind a Wi-Fi login page through a restart and an expired token, and is paid in full", async () => {
  const { job } = await checkedInWithoutSignal();
  await at("07:00");
  const app = await start();
  await app.tap(job, "check_out");
  expect(storedEvents()).toHaveLength(2);
  await at("07:10");
  await regainSignal();
  await app.sendQueue();
  const times = { checkInAt: night("18:55"), checkOutAt: night("07:00") };
  expect(await job.read()).toMatchObject({ ...times, status: "checked_out", amountCents: 24_000, flags: ["offline"] });
  expect(storedEvents()).toEqual([]);
});

it("sends on a timer while the app still believes that it is offline", async () => {
  const { job, app } = await checkedInWithoutSignal();
  await regainSignal();
  expect(app.useConnection.getState().online).toBe(false);
  vi.advanceTimersByTime(15_000);
  await expect.poll(storedEvents, { timeout: 20_000 }).toEqual([]);
  expect((await job.read()).status).toBe("checked_in");
});

it("sends a check-in again after the app died with it in flight, before the check-out", async () => {
  const job = await attending(world);
  await at("19:00");
  const killed = await start(job.professional);
  await fault({ path: `${job.path}/check-in`, drop: true });
  await killed.tap(job, "check_in");
  await at("07:00");
  const app = await start();
  await app.tap(job, "check_out");
  expect(await job.lines()).toEqual(["checked_in"]);
  await regainSignal();
  await app.sendQueue();
  expect(await job.lines()).toEqual(["checked_in", "checked_out"]);
  expect(await job.read()).toMatchObject({ checkInAt: night("19:00"), amountCents: 24_000 });
});

it.each([500, 503, 429, 408, 401])("drops nothing on a %i", async (status) => {
  const { job, app } = await checkedInWithoutSignal();
  await at("07:00");
  await app.tap(job, "check_out");
  await regainSignal();
  await fault({ path: `${job.path}/check-out`, status });
  await app.sendQueue();
  expect(app.events()).toMatchObject([{ kind: "check_out" }]);
  await regainSignal();
  await start(job.professional);
  expect(await job.read()).toMatchObject({ status: "checked_out", amountCents: 24_000 });
});

it("waits while the secure store throws, and after it is emptied sends for the same user only", async () => {
  const { job } = await checkedInWithoutSignal();
  await regainSignal();
  device.keychainBroken = true;
  expect((await start()).events()).toHaveLength(1);
  device.keychainBroken = false;
  device.keychain.clear();
  expect((await start()).useSession.getState()).toMatchObject({ account: undefined, endedBy: "expired" });
  expect((await start(await world.cast.professional())).events()).toEqual([]);
  expect((await job.read()).status).toBe("confirmed");
  await start(job.professional);
  expect(await job.read()).toMatchObject({ status: "checked_in", checkInAt: night("18:55") });
});

it("keeps the real time, flagged, when a dead battery resets the phone's clock", async () => {
  const { job } = await checkedInWithoutSignal();
  await at("07:10");
  vi.setSystemTime("1970-01-02T00:00:00Z");
  await regainSignal();
  await start();
  expect(await job.read()).toMatchObject({ checkInAt: night("18:55"), flags: ["offline", "clock_suspect"] });
});

it("is flagged when the clock is set back for the tap and restored for the sending", async () => {
  const job = await attending(world);
  await at("19:50");
  const app = await start(job.professional);
  await loseSignal();
  vi.setSystemTime(night("19:00"));
  await app.tap(job, "check_in");
  await at("19:51");
  await regainSignal();
  await app.sendQueue();
  expect((await job.read()).flags).toEqual(["offline", "clock_suspect"]);
});

it("remembers the server's refusal through a restart, without its point, until it is dismissed", async () => {
  const job = await attending(world);
  await at("19:00");
  await (await start(job.professional)).tap(job, "check_in", metresFromHospital(500));
  const app = await start();
  expect(app.events()).toEqual([expect.objectContaining({ fix: {}, refusedByServer: expect.stringContaining("500") })]);
  expect(app.signOutWarnings()).toEqual([]);
  await app.dismissRefusals(job.allocation.id);
  expect(storedEvents()).toEqual([]);
});

it("still sends when the phone's storage is full, and says that it could not save", async () => {
  const job = await attending(world);
  await at("19:00");
  const app = await start(job.professional);
  await loseSignal();
  device.storageFull = true;
  await app.tap(job, "check_in");
  expect(app.useAttendanceQueue.getState().storageFailed).toBe(true);
  await regainSignal();
  await app.sendQueue();
  expect((await job.read()).status).toBe("checked_in");
});

it("reads past a damaged entry", async () => {
  const { job } = await checkedInWithoutSignal();
  device.storage.set(`attendance:${job.professional.id}:v1:damaged`, "{");
  await regainSignal();
  await start();
  expect((await job.read()).status).toBe("checked_in");
});

it("warns before a sign-out, which then erases the queue", async () => {
  const { app } = await checkedInWithoutSignal();
  expect(app.signOutWarnings()).toEqual([expect.stringContaining("saved only on this phone")]);
  await app.leave();
  expect(storedEvents()).toEqual([]);
});

it("sends a night that version 0.1 left in the queue", async () => {
  const job = await attending(world);
  for (const [sequence, kind, time] of [
    [1, "check_in", "19:00"],
    [2, "check_out", "01:00"],
  ]) {
    const [eventId, ms] = [randomUUID(), Date.parse(night(time))];
    const fix = { point: hospitalPoint, accuracyM: 10, mocked: false };
    const times = { phoneMs: ms, serverMs: ms, awakeMs: 0, lastContactMs: Date.parse(night("18:50")) };
    const stored = { allocationId: job.allocation.id, kind, fix, eventId, sequence, ...times };
    device.storage.set(`attendance:${job.professional.id}:v1:${eventId}`, JSON.stringify(stored));
  }
  await at("07:10");
  await start(job.professional);
  expect(await job.read()).toMatchObject({
    checkInAt: night("19:00"),
    checkOutAt: night("01:00"),
    amountCents: 12_000,
  });
  expect(storedEvents()).toEqual([]);
});

it("shows offline what the server then works out from a request and two taps", async () => {
  const job = await attending(world);
  await at("18:50");
  await start(job.professional);
  await loseSignal();
  await at("19:10");
  await (await start()).ask(job, "check_in", "19:00");
  await at("23:00");
  const app = await start();
  await app.tap(job, "check_in");
  await at("07:00");
  await app.tap(job, "check_out");

  const summary = (allocation) => ({
    status: allocation.status,
    amountCents: allocation.amountCents,
    requested: timesOf(allocation).requested,
    questions: timesOf(allocation).openQuestions.map(({ kind, at }) => [kind, at.toISOString()]),
  });
  const offline = summary(app.shown(job.allocation));
  expect(offline).toEqual({
    status: "checked_out",
    amountCents: 16_000,
    requested: { minutes: 720, amountCents: 24_000 },
    questions: [["check_in", night("19:00")]],
  });
  await regainSignal();
  await app.sendQueue();
  expect(summary(await job.read())).toEqual(offline);
});

it("takes her as having left, with no reminder to check out, once she has asked for a leaving time", async () => {
  const { job, app } = await checkedInWithoutSignal();
  await at("01:05");
  const standing = () => {
    const shown = app.shown(job.allocation);
    return [stageOf(shown, new Date()), remindersFor([shown], new Date(), app.translator.t).length];
  };
  expect(standing()).toEqual(["working", 1]);
  await app.ask(job, "check_out", "01:00");
  expect(standing()).toEqual(["waiting", 0]);
  await app.withdraw(app.shown(job.allocation).timeRequests[0]);
  expect(standing()).toEqual(["working", 1]);

  await regainSignal();
  await app.sendQueue();
  expect(await job.lines()).toEqual(["marked_no_show", "checked_in_after_no_show"]);
  expect(storedEvents()).toEqual([]);
});

it.each([
  ["withdrawn", undefined],
  ["confirmed", "This request has already been settled."],
])("withdraws a request whose reply was lost, and says so if it ends %s", async (status, refusal) => {
  const job = await attending(world);
  await at("19:10");
  const app = await start(job.professional);
  await fault({ path: `${job.path}/time-requests`, drop: true });
  await app.ask(job, "check_in", "19:00");
  const { timeRequests } = app.shown(await job.read());
  expect(timeRequests).toHaveLength(1);

  if (status === "confirmed") await job.manager.post(`/time-requests/${timeRequests[0].id}/confirm`);
  await app.withdraw(app.shown(job.allocation).timeRequests[0]);
  expect((await job.read()).timeRequests).toMatchObject([{ status }]);
  expect(app.events()[0]?.refusedByServer).toBe(refusal);
});
