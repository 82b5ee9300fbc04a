import { expect, test } from "vitest";
import { attending } from "../support/attendance";
import { metresFromHospital, usualShift } from "../support/cast";
import { night, queued } from "../support/night";
import { withStandIn } from "../support/stand-in";

const world = withStandIn();

async function edit({ manager, shift }, fields) {
  const { version, siteId } = await manager.get(`/shifts/${shift.id}`);
  return manager.put(`/shifts/${shift.id}`, { ...usualShift, siteId, version, ...fields });
}

/** Released after the start, and then the shift is offered again: later, longer, elsewhere and for a tenth of the pay. */
async function releasedAndReworked() {
  const job = await attending(world);
  await world.cast.setClock(night("20:30"));
  await job.manager.post(`${job.path}/release`, { reason: "Nobody came" });
  const place = { name: "Anexo", address: "Rua Augusta, 900, São Paulo, SP", point: metresFromHospital(3000) };
  await edit(job, {
    siteId: (await job.manager.post("/sites", place)).id,
    specialty: "elderly_caregiver",
    startsAt: "2027-03-01T07:00:00-03:00",
    endsAt: "2027-03-02T07:00:00-03:00",
    payCents: 2400,
  });
  await world.cast.setClock(night("07:10"));
  return job;
}

async function decide({ allocation }, minutes) {
  const reviewer = await world.cast.reviewer();
  return reviewer.post(`/review/disputes/${allocation.id}/resolve`, { minutes, reason: "The ward's book agrees." });
}

test("a night queued without signal is judged and paid on the terms that were agreed", async () => {
  const job = await releasedAndReworked();
  const { professional, manager } = job;
  await job.checkIn(queued(night("18:55"), night("07:10")));
  await job.checkOut(queued(night("07:00"), night("07:10")));
  const { siteId, specialty, startsAt, endsAt, siteDate, payCents } = job.shift;
  const shift = { siteId, specialty, startsAt, endsAt, siteDate, payCents, site: { name: "Hospital Aurora" } };
  expect(await decide(job, 720)).toMatchObject({ awardedCents: 24_000, shift });

  expect((await professional.get("/payouts?from=2027-02-10&to=2027-02-10")).items).toMatchObject([{ shift }]);
  expect((await professional.get("/allocations?specialty=nursing")).items).toMatchObject([{ shift }]);
  expect((await manager.get("/statements?year=2027")).months).toMatchObject([
    { month: "2027-02", sites: [{ id: siteId, totalCents: 24_000 }] },
  ]);
  expect(`${await professional.get("/earnings/export?year=2027")}`).toMatch(/Hospital Aurora;.*Nursing/);
});

test("moving the shift does not take away the right to contest a release", async () => {
  const job = await releasedAndReworked();
  await job.professional.post(`${job.path}/contest`, { reason: "I was in the basement." });
  expect(await decide(job, 360)).toMatchObject({ awardedCents: 12_000 });
});

test("a raise reaches whoever is confirmed, and not whoever was released", async () => {
  const released = await attending(world, { slots: 2 });
  const nurse = await world.cast.professional();
  const application = await nurse.post(`/shifts/${released.shift.id}/applications`);
  const kept = await released.manager.post(`/applications/${application.id}/confirm`);
  await released.manager.post(`${released.path}/release`, { reason: "Asked to swap" });
  await edit(released, { slots: 2, payCents: 30_000 });
  expect((await released.read()).shift.payCents).toBe(24_000);
  expect((await nurse.get(`/allocations/${kept.id}`)).shift.payCents).toBe(30_000);
  expect((await nurse.get("/earnings")).expected.cents).toBe(30_000);
});
