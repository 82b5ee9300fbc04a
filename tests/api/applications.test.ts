import { setTimeout as pause } from "node:timers/promises";
import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { credentials } from "@/drizzle/credentials";
import { fixAt, usualShift } from "../support/cast";
import { withStandIn } from "../support/stand-in";

const world = withStandIn();
const apply = (professional, shift) => professional.post(`/shifts/${shift.id}/applications`);
const refusalToApply = (professional, shift) => professional.refusal("post", `/shifts/${shift.id}/applications`);
const confirm = (manager, application) => manager.send("post", `/applications/${application.id}/confirm`);
const outcomes = (answers) => answers.map(({ status, body }) => (status === 200 ? "confirmed" : body.code)).sort();

async function openShift(fields = {}) {
  const [manager, nurse] = await Promise.all([world.cast.manager(), world.cast.professional()]);
  return { manager, nurse, shift: await world.cast.publishedShift(manager, fields) };
}

describe("applying", () => {
  it("needs a credential that covers the specialty on the shift's date, and says so beforehand", async () => {
    const { cast } = world;
    const { shift } = await openShift();
    const pending = await cast.professional({ verified: false });
    const technician = await cast.professional({ credential: { councilNumber: "445566-TE" } });
    const expiring = await cast.professional({ verified: false });
    await cast.approveCredential(expiring.credential, { validUntil: "2027-02-09" });
    const byCategory = { context: "category", category: "TE", specialty: "nursing" };
    for (const [person, refusal, words] of [
      [pending, { code: "not_verified" }, /approved credential/],
      [
        technician,
        { code: "credential_mismatch", details: byCategory },
        /category, Nursing technician, does not cover/,
      ],
      [
        expiring,
        { code: "credential_mismatch", details: { context: "date", validUntil: "2027-02-09" } },
        /valid until/,
      ],
    ] as const) {
      expect((await person.get(`/shifts/${shift.id}`)).refusal).toEqual(refusal);
      const message = expect.stringMatching(words);
      expect(await refusalToApply(person, shift)).toMatchObject({ status: 403, code: refusal.code, message });
    }
    expect(await refusalToApply(await cast.newcomer("professional"), shift)).toMatchObject({ status: 403 });
  });

  it("gives one application however often it is sent", async () => {
    const { manager, nurse, shift } = await openShift();
    const answers = await Promise.all([1, 2, 3].map(() => apply(nurse, shift)));
    expect(new Set(answers.map(({ id }) => id)).size).toBe(1);
    expect((await manager.get("/notifications")).items).toMatchObject([{ notice: "application_received" }]);
  });

  it("may be repeated after a withdrawal, but not after a decline", async () => {
    const { manager, nurse, shift } = await openShift();
    const { id } = await apply(nurse, shift);
    expect(await nurse.post(`/applications/${id}/withdraw`)).toMatchObject({ status: "withdrawn", available: false });
    expect((await confirm(manager, { id })).body.code).toBe("application_withdrawn");
    expect(await apply(nurse, shift)).toMatchObject({ id, status: "applied", available: true });

    expect(await manager.post(`/applications/${id}/decline`)).toMatchObject({ status: "declined" });
    expect((await nurse.send("post", `/applications/${id}/withdraw`)).status).toBe(409);
    expect(await refusalToApply(nurse, shift)).toMatchObject({ status: 409, code: "application_declined" });
    expect((await nurse.get("/applications?status=applied,confirmed")).items).toEqual([]);
    expect((await nurse.get("/applications?status=declined")).items).toMatchObject([{ id, shift: { id: shift.id } }]);
  });

  it("stays open after the start and closes at the end", async () => {
    const { manager, nurse, shift } = await openShift();
    const latecomer = await world.cast.professional();
    await world.cast.setClock("2027-02-10T22:00:00-03:00");
    const application = await apply(nurse, shift);
    await world.cast.setClock(usualShift.endsAt);
    expect(await refusalToApply(latecomer, shift)).toMatchObject({ status: 409, code: "shift_ended" });
    expect((await confirm(manager, application)).body.code).toBe("shift_ended");
  });

  it("shows both sides a registration from another state, without blocking it", async () => {
    const { manager, nurse, shift } = await openShift();
    const visitor = await world.cast.professional({ credential: { councilUf: "RJ" } });
    expect((await nurse.get(`/shifts/${shift.id}`)).otherStateUf).toBeNull();
    expect((await visitor.get(`/shifts/${shift.id}`)).otherStateUf).toBe("RJ");
    const application = await apply(visitor, shift);
    expect((await manager.get(`/shifts/${shift.id}/applications`)).items).toMatchObject([{ otherStateUf: "RJ" }]);
    expect((await confirm(manager, application)).status).toBe(200);
  });

  it("shows the manager an applicant's record, and nothing private", async () => {
    const { manager, shift } = await openShift();
    const { cast } = world;
    const from = (hour) => ({
      startsAt: `2027-02-09T${hour}:00:00-03:00`,
      endsAt: `2027-02-09T${hour + 2}:00:00-03:00`,
    });
    const { professional } = await cast.worked(from(10));
    await cast.worked({ manager, professional, ...from(12) });
    const release = ({ allocation }) => manager.post(`/allocations/${allocation.id}/release`, { reason: "Swapped" });
    await release(await cast.confirmed({ manager, professional, ...from(14) }));
    await cast.confirmed({ professional, ...from(16) });
    const missed = await cast.confirmed({ manager, professional, ...from(18) });
    await cast.setClock("2027-02-09T19:30:00-03:00");
    await release(missed);
    const experience = "Six years in an adult ICU.";
    await professional.patch("/me/professional", { experience });
    await apply(professional, shift);
    const { items } = await manager.get(`/shifts/${shift.id}/applications`);
    expect(items).toMatchObject([{ name: "Ana Souza", verification: "verified", ratingAvg: null, experience }]);
    expect(items).toMatchObject([{ completedShifts: 2, workedHere: 1, noShows: 2 }]);
    const { cpf, pixKey } = professional.profile;
    expect(JSON.stringify(items)).not.toMatch(new RegExp(`${cpf}|${pixKey}|home|phone`, "i"));
  });

  it("is nobody else's to decide", async () => {
    const { nurse, shift } = await openShift();
    const other = await openShift();
    const path = `/applications/${(await apply(nurse, shift)).id}`;
    expect((await other.manager.send("post", `${path}/confirm`)).status).toBe(404);
    expect((await other.manager.send("post", `${path}/decline`)).status).toBe(404);
    expect((await other.nurse.send("post", `${path}/withdraw`)).status).toBe(404);
    expect((await nurse.send("post", `${path}/confirm`)).status).toBe(403);
    expect((await other.nurse.get("/applications")).items).toEqual([]);
  });
});

describe("the terms that she saw", () => {
  const edit = (manager, shift, changes) => manager.put(`/shifts/${shift.id}`, { ...shift, ...changes });
  const applyTo = (nurse, { id, version }) => nurse.refusal("post", `/shifts/${id}/applications`, { version });

  it("refuses a fall in pay, and says from what to what", async () => {
    const { manager, nurse, shift } = await openShift({ payCents: 90_000 });
    const lowered = await edit(manager, shift, { payCents: 15_000 });
    expect(await applyTo(nurse, shift)).toMatchObject({
      status: 409,
      code: "shift_changed",
      message: expect.stringMatching(/from R\$\s900,00 to R\$\s150,00/),
      details: { changed: "pay", version: lowered.version },
    });
    expect((await nurse.get("/applications")).items).toEqual([]);
    expect(await applyTo(nurse, { ...lowered, version: 99 })).toMatchObject({ code: "shift_changed" });
    expect(await applyTo(nurse, lowered)).toMatchObject({ status: 200 });
  });

  it("refuses other hours, another site or specialty, however many edits lie between", async () => {
    const { manager, nurse, shift } = await openShift();
    const { id: siteId } = await manager.post("/sites", {
      name: "Annex",
      address: "Rua B, 2",
      point: manager.site.point,
    });
    const reworded = await edit(manager, shift, { description: "Twelve beds." });
    await edit(manager, reworded, { siteId, specialty: "nursing_technician", endsAt: "2027-02-11T08:00:00-03:00" });
    expect(await applyTo(nurse, shift)).toMatchObject({ status: 409, details: { changed: "hours,site,specialty" } });
  });

  it("accepts new words, more slots, and a pay that ends no lower", async () => {
    const { manager, nurse, shift } = await openShift();
    const dipped = await edit(manager, shift, { payCents: 100, slots: 2, description: "Twelve beds." });
    await edit(manager, dipped, { payCents: 30_000 });
    expect(await applyTo(nurse, shift)).toMatchObject({ status: 200, shift: { payCents: 30_000 } });
  });

  it("shows the pay date before she applies, and keeps the one that she was confirmed on", async () => {
    const { manager, nurse, shift } = await openShift({ slots: 2 });
    expect((await nurse.get(`/shifts/${shift.id}`)).payDate).toBeNull();
    await manager.put("/payments/terms", { every: "week", weekday: 5 });
    expect((await nurse.get("/shifts")).items).toMatchObject([{ payDate: "2027-02-12" }]);
    const allocation = (await confirm(manager, await apply(nurse, shift))).body;
    await manager.put("/payments/terms", { every: "month", day: 20 });
    const agreed = { payDate: "2027-02-12" };
    expect(await nurse.get(`/allocations/${allocation.id}`)).toMatchObject({ ...agreed, shift: agreed });
    expect(await nurse.get(`/shifts/${shift.id}`)).toMatchObject(agreed);
    expect((await nurse.get("/applications")).items).toMatchObject([{ shift: agreed }]);
    expect((await manager.get(`/shifts/${shift.id}`)).payDate).toBe("2027-03-20");
  });

  it("warns both sides of more than 24 h in a row, and blocks nothing", async () => {
    const { professional } = await world.cast.confirmed({
      startsAt: "2027-02-09T14:00:00-03:00",
      endsAt: "2027-02-10T14:00:00-03:00",
    });
    const { manager, shift } = await openShift();
    expect(await professional.get(`/shifts/${shift.id}`)).toMatchObject({ longRunMinutes: 36 * 60, refusal: null });
    const application = await apply(professional, shift);
    expect((await manager.get(`/shifts/${shift.id}/applications`)).items).toMatchObject([{ longRun: true }]);
    expect((await confirm(manager, application)).status).toBe(200);
  });
});

describe("invitations and blocks", () => {
  const invite = (manager, shift, { id }, preConfirmed = true) =>
    manager.post(`/shifts/${shift.id}/invitations`, { professionalId: id, preConfirmed });

  it("gives one allocation when many take an offer at once, and a kind refusal to the rest", async () => {
    const { manager, nurse, shift } = await openShift();
    await invite(manager, shift, nurse, false);
    expect(await apply(nurse, shift)).toMatchObject({ status: "applied" });
    const offered = await Promise.all(Array.from({ length: 6 }, () => world.cast.professional()));
    for (const one of offered) await invite(manager, shift, one);
    expect((await offered[0].get(`/shifts/${shift.id}`)).invitation).toBe("pre_confirmed");

    const answers = await Promise.all(offered.map((one) => one.send("post", `/shifts/${shift.id}/applications`)));
    expect(outcomes(answers)).toEqual(["confirmed", ...Array(5).fill("shift_full")]);
    expect(answers.find(({ status }) => status === 409).body.message).toMatch(/before you/);
    const { items } = await manager.get("/allocations");
    expect(answers.find(({ status }) => status === 200).body).toMatchObject({
      status: "confirmed",
      allocation: { id: items[0].id },
      shift: { status: "filled" },
    });
    expect(items).toHaveLength(1);
    expect((await manager.get("/notifications")).items[0].notice).toBe("offer_taken");
  });

  it("holds an offer to the ordinary rules", async () => {
    const { manager, nurse, shift } = await openShift();
    await invite(manager, shift, nurse);
    await world.cast.confirmed({ professional: nurse });
    const message = expect.stringMatching(/^You are already/);
    expect(await refusalToApply(nurse, shift)).toMatchObject({ status: 409, code: "overlap", message });
    expect((await manager.get(`/shifts/${shift.id}/applications`)).items).toEqual([]);
  });

  it("hides an organisation's shifts from someone whom it blocked, except those that she holds", async () => {
    const { manager, professional, shift: held } = await world.cast.confirmed();
    const shift = await world.cast.publishedShift(manager, {
      startsAt: "2027-02-15T07:00:00-03:00",
      endsAt: "2027-02-15T19:00:00-03:00",
    });
    const application = await apply(professional, shift);
    await manager.put(`/team/${professional.id}`, { standing: "blocked" });

    const absent = await professional.refusal("get", `/shifts/${application.id}`);
    expect(await professional.refusal("get", `/shifts/${shift.id}`)).toEqual(absent);
    expect(await refusalToApply(professional, shift)).toEqual(absent);
    expect((await professional.get("/shifts")).items).toEqual([]);
    expect((await professional.get("/applications")).items).toMatchObject([{ shiftId: held.id }]);
    expect(await professional.get(`/shifts/${held.id}`)).toMatchObject({ id: held.id });
    expect((await confirm(manager, application)).status).toBe(409);

    await manager.put(`/team/${professional.id}`, { standing: "none" });
    expect((await professional.get("/shifts")).items).toMatchObject([{ id: shift.id }]);
  });
});

describe("those who are not chosen", () => {
  const told = async (person, notice) =>
    (await person.get("/notifications")).items.filter((one) => one.notice === notice);
  const current = async (person) => (await person.get("/applications?current=true")).items;

  it("are told once when the last slot goes, and leave the list when the shift ends", async () => {
    const { manager, nurse, shift } = await openShift({ slots: 2 });
    const [first, second] = [await world.cast.professional(), await world.cast.professional()];
    await apply(nurse, shift);
    await confirm(manager, await apply(first, shift));
    expect(await told(nurse, "shift_filled")).toEqual([]);
    const allocation = (await confirm(manager, await apply(second, shift))).body;
    expect(await told(nurse, "shift_filled")).toMatchObject([{ recordId: shift.id }]);
    await manager.post(`/allocations/${allocation.id}/release`, { reason: "A mistake" });
    await confirm(manager, await apply(second, shift));
    expect([(await told(nurse, "shift_filled")).length, (await told(second, "shift_filled")).length]).toEqual([1, 0]);

    expect(await current(nurse)).toMatchObject([{ status: "applied", available: false }]);
    await world.cast.setClock(shift.endsAt);
    expect(await current(nurse)).toEqual([]);
    expect(await told(nurse, "application_unanswered")).toEqual([]);
  });

  it("hear of a shift that ended with no answer, and lose a cancelled one from the list", async () => {
    const { manager, nurse, shift } = await openShift();
    const cancelled = await world.cast.publishedShift(manager);
    for (const one of [shift, cancelled]) await apply(nurse, one);
    await manager.post(`/shifts/${cancelled.id}/cancel`);
    expect(await current(nurse)).toMatchObject([{ shiftId: shift.id }]);
    await world.cast.setClock(shift.endsAt);
    expect(await told(nurse, "application_unanswered")).toMatchObject([{ recordId: shift.id }]);
  });
});

describe("confirming", () => {
  it("fills the shift, and a release revives the other applications", async () => {
    const { manager, nurse, shift } = await openShift();
    const [second, third] = await Promise.all([world.cast.professional(), world.cast.professional()]);
    const [chosen, waiting] = [await apply(nurse, shift), await apply(second, shift)];
    const allocation = (await confirm(manager, chosen)).body;
    expect(await nurse.get(`/shifts/${shift.id}`)).toMatchObject({
      status: "filled",
      allocationId: allocation.id,
      refusal: null,
    });
    expect((await second.get("/applications")).items).toMatchObject([{ status: "applied", available: false }]);
    expect(await confirm(manager, waiting)).toMatchObject({ status: 409, body: { code: "shift_full" } });
    expect(await refusalToApply(third, shift)).toMatchObject({ status: 409, code: "shift_full" });
    expect((await confirm(manager, chosen)).body.code).toBe("application_confirmed");
    expect((await nurse.refusal("post", `/applications/${chosen.id}/withdraw`)).code).toBe("application_confirmed");

    const release = `/allocations/${allocation.id}/release`;
    expect((await manager.refusal("post", release, { reason: " " })).status).toBe(422);
    expect(await manager.post(release, { reason: "Ill" })).toMatchObject({
      status: "cancelled",
      cancelReason: "Ill",
      shift: { status: "open" },
    });
    expect((await manager.refusal("post", release, { reason: "Ill" })).code).toBe("not_releasable");
    expect((await nurse.get("/notifications")).items[0].notice).toBe("allocation_released");
    expect((await second.get("/applications")).items).toMatchObject([{ available: true }]);

    const again = (await confirm(manager, await apply(nurse, shift))).body;
    expect((await nurse.get("/applications")).items).toMatchObject([
      { allocation: { id: again.id, status: "confirmed" } },
    ]);
  });

  it("releases someone absent, but not someone at work", async () => {
    const [absent, present] = [await world.cast.confirmed(), await world.cast.confirmed()];
    await world.cast.setClock("2027-02-10T20:30:00-03:00");
    await present.professional.post(`/allocations/${present.allocation.id}/check-in`, fixAt());
    const release = (manager, { allocation }) =>
      manager.send("post", `/allocations/${allocation.id}/release`, { reason: "Absent" });
    expect((await release(present.manager, absent)).status).toBe(404);
    expect((await release(absent.manager, absent)).body.shift).toMatchObject({ status: "open", taken: 0 });
    expect((await release(present.manager, present)).status).toBe(409);
  });

  it("leaves one winner when twenty confirmations race for one slot", async () => {
    const { manager, shift } = await openShift();
    const nurses = await Promise.all(Array.from({ length: 20 }, () => world.cast.professional()));
    const applications = await Promise.all(nurses.map((nurse) => apply(nurse, shift)));
    const answers = await Promise.all(applications.map((application) => confirm(manager, application)));
    expect(outcomes(answers)).toEqual(["confirmed", ...Array(19).fill("shift_full")]);
    expect((await manager.get("/allocations")).items).toHaveLength(1);
    expect((await manager.get(`/shifts/${shift.id}/applications?status=applied`)).items).toHaveLength(19);
  }, 120_000);

  it("leaves one winner when organisations race for the same hours, and names neither", async () => {
    const { cast } = world;
    const nurse = await cast.professional();
    const managers = await Promise.all([1, 2, 3, 4].map((n) => cast.manager({ legalName: `Clínica Rival ${n}` })));
    const applications = await Promise.all(
      managers.map(async (manager) => apply(nurse, await cast.publishedShift(manager))),
    );
    const answers = await Promise.all(managers.map((manager, index) => confirm(manager, applications[index])));
    expect(outcomes(answers)).toEqual(["confirmed", "overlap", "overlap", "overlap"]);
    expect(JSON.stringify(answers.filter(({ status }) => status === 409))).not.toContain("Rival");
    const { items } = await nurse.get("/applications?status=applied");
    expect(items).toMatchObject(Array(3).fill({ available: false, refusal: { code: "overlap" } }));
  });

  it("compares instants: shifts that touch do not overlap, whatever their zones", async () => {
    const { cast } = world;
    const { professional } = await cast.confirmed();
    const manaus = await cast.manager({ site: { point: { lat: -3.119, lng: -60.0217 } } });
    const from = (startsAt) => cast.publishedShift(manaus, { startsAt, endsAt: "2027-02-11T12:00:00-04:00" });
    const [overlapping, touching] = [await from("2027-02-11T05:59:00-04:00"), await from("2027-02-11T06:00:00-04:00")];
    expect((await professional.get(`/shifts/${overlapping.id}`)).refusal).toEqual({ code: "overlap" });
    expect(await confirm(manaus, await apply(professional, overlapping))).toMatchObject({
      status: 409,
      body: { code: "overlap" },
    });
    expect((await confirm(manaus, await apply(professional, touching))).status).toBe(200);
  });

  it("waits for a suspension that is under way, and then refuses", async () => {
    const { manager, nurse, shift } = await openShift();
    const application = await apply(nurse, shift);
    let answer;
    await world.ctx.db.transaction(async (db) => {
      await db.update(credentials).set({ status: "suspended" }).where(eq(credentials.userId, nurse.id));
      answer = confirm(manager, application);
      // Lets the request reach the lock. The outcome is the same if it has not.
      await pause(200);
    });
    expect(await answer).toMatchObject({ status: 403, body: { code: "not_verified" } });
    expect(await manager.get(`/shifts/${shift.id}`)).toMatchObject({ status: "open", applicantsWaiting: 1 });
  });
});
