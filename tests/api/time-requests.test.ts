import { expect, it } from "vitest";
import { attending } from "../support/attendance";
import { night, queued } from "../support/night";
import { withStandIn } from "../support/stand-in";

const world = withStandIn();
const at = (...when: Parameters<typeof night>) => world.cast.setClock(night(...when));
const waitingFor = async (person) => (await person.get("/time-requests")).items;

async function arrivalAsked() {
  const job = await attending(world);
  await at("19:10");
  const request = await job.ask("check_in", night("19:00"));
  return { ...job, answerPath: `/time-requests/${request.id}` };
}

it("pays a night whose two times the manager confirms, in either order", async () => {
  const job = await arrivalAsked();
  await at("07:05");
  expect((await job.read()).status).toBe("confirmed");
  const leaving = `/time-requests/${(await job.ask("check_out", night("07:00"))).id}`;
  expect(await job.noticesOf(job.manager)).toEqual(["check_in_asked", "check_out_asked"]);
  await job.manager.post(`${leaving}/confirm`);
  expect(await job.manager.post(`${job.answerPath}/confirm`)).toMatchObject({
    status: "checked_out",
    minutesWorked: 720,
    amountCents: 24_000,
    flags: ["manager_confirmed"],
  });
  expect(await waitingFor(job.manager)).toEqual([]);
  expect((await job.manager.refusal("post", `${leaving}/confirm`)).code).toBe("time_request_closed");
});

it("holds a check-out by GPS until the arrival is confirmed", async () => {
  const job = await arrivalAsked();
  await at("07:00");
  expect(await job.checkOut()).toMatchObject({ status: "confirmed", checkOutAt: night("07:00"), amountCents: null });
  expect(await job.manager.post(`${job.answerPath}/confirm`)).toMatchObject({
    status: "checked_out",
    amountCents: 24_000,
  });
});

it("marks the absence once the arrival is declined, and lets the professional ask again", async () => {
  const job = await arrivalAsked();
  await at("21:00");
  await job.manager.post(`${job.answerPath}/decline`, { reason: "She came at 20:30" });
  await at("21:01");
  expect((await job.read()).status).toBe("no_show");
  const again = await job.ask("check_in", night("20:30"));
  const confirmed = await job.manager.post(`/time-requests/${again.id}/confirm`);
  expect(confirmed).toMatchObject({ status: "checked_in", checkInAt: night("20:30") });
});

it("keeps the arrival asked for when GPS works only hours later, and pays from it once confirmed", async () => {
  const job = await arrivalAsked();
  await at("22:00");
  await job.checkIn();
  await at("07:00");
  expect((await job.checkOut()).amountCents).toBe(18_000);
  const confirmed = await job.manager.post(`${job.answerPath}/confirm`);
  expect(confirmed).toMatchObject({ status: "checked_out", checkInAt: night("19:00"), amountCents: 24_000 });
});

it("keeps a request when an earlier check-in arrives, until she withdraws it", async () => {
  const job = await arrivalAsked();
  await job.checkIn(queued(night("18:55"), night("19:10")));
  expect(await waitingFor(job.professional)).toHaveLength(1);
  expect((await job.professional.post(`${job.answerPath}/withdraw`)).checkInAt).toBe(night("18:55"));
  expect((await job.manager.refusal("post", `${job.answerPath}/confirm`)).status).toBe(409);
});

it("opens a case after 72 h, which a late answer closes", async () => {
  const job = await arrivalAsked();
  await at("19:09", 3);
  expect((await job.read()).openCases).toEqual([]);
  await at("19:10", 3);
  expect(await job.read()).toMatchObject({ status: "no_show", openCases: ["unanswered_request"] });
  expect(await job.manager.post(`${job.answerPath}/confirm`)).toMatchObject({ status: "checked_in", openCases: [] });
});

it("opens the case also when the manager releases the slot instead of answering", async () => {
  const job = await arrivalAsked();
  await job.manager.post(`${job.path}/release`, { reason: "Not needed" });
  await at("19:10", 3);
  expect(await job.read()).toMatchObject({ status: "cancelled", openCases: ["unanswered_request"] });
});

it("replaces an automatic close with a confirmed leaving time", async () => {
  const job = await attending(world);
  await at("19:30");
  await job.checkIn();
  await at("10:00");
  const { id } = await job.ask("check_out", night("07:30"));
  const confirmed = await job.manager.post(`/time-requests/${id}/confirm`);
  expect(confirmed).toMatchObject({ amountCents: 24_000, flags: ["manager_confirmed"] });
});

it("refuses times that cannot be true, beside the field, and a second request", async () => {
  const job = await attending(world);
  const ask = (kind, time) => job.refused("time-requests", { kind, at: night(time), reason: "No GPS" });
  await at("19:10");
  expect(await ask("check_in", "19:11")).toMatchObject({ code: "time_in_future", fields: { at: expect.any(String) } });
  expect((await ask("check_in", "18:29")).code).toBe("arrival_outside_shift");
  expect((await ask("check_out", "19:05")).code).toBe("not_checked_in");
  await job.ask("check_in", night("19:00"));
  expect((await ask("check_in", "18:50")).code).toBe("time_already_asked");
  expect((await ask("check_out", "18:59")).code).toBe("leaving_before_arrival");
});

it("hides a request from other organisations, and lets no professional answer their own", async () => {
  const job = await arrivalAsked();
  const other = await world.cast.manager();
  expect(await waitingFor(other)).toEqual([]);
  expect((await other.refusal("post", `${job.answerPath}/confirm`)).status).toBe(404);
  expect((await job.professional.refusal("post", `${job.answerPath}/confirm`)).status).toBe(403);
});
