import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { allocations } from "@/drizzle/allocations";
import { organisations } from "@/drizzle/organisations";
import { payouts } from "@/drizzle/payouts";
import { fixAt, metresFromHospital, usualShift } from "../support/cast";
import { withStandIn } from "../support/stand-in";

const world = withStandIn();
const termsAt = (manager, fields = {}) => ({ ...usualShift, siteId: manager.site.id, ...fields });
const notices = async (person) => (await person.get("/notifications")).items.map(({ notice }) => notice);
const edit = (manager, shift, fields) =>
  manager.send("put", `/shifts/${shift.id}`, termsAt(manager, { version: shift.version, ...fields }));

describe("posting", () => {
  it("keeps a draft from professionals and other organisations until it is published", async () => {
    const { cast } = world;
    const [manager, rival, nurse] = await Promise.all([cast.manager(), cast.manager(), cast.professional()]);
    const draft = await manager.post("/shifts", termsAt(manager));
    const path = `/shifts/${draft.id}`;
    expect(draft).toMatchObject({ status: "draft", siteDate: "2027-02-10", startsAt: "2027-02-10T22:00:00.000Z" });
    expect((await nurse.send("get", path)).status).toBe(404);
    expect((await nurse.send("post", `${path}/applications`)).status).toBe(404);

    expect(await manager.post(`${path}/publish`)).toMatchObject({ status: "open" });
    expect(await manager.post(`${path}/publish`)).toMatchObject({ status: "open" });
    expect(await nurse.get(path)).toMatchObject({ distanceM: 2000, refusal: null, application: null });
    const { lat, lng } = metresFromHospital(500);
    expect(await nurse.get(`${path}?lat=${lat}&lng=${lng}`)).toMatchObject({ distanceM: 500 });
    expect(await nurse.get(path)).not.toHaveProperty("applicantsWaiting");

    for (const [method, suffix] of [
      ["get", ""],
      ["delete", ""],
      ["get", "/applications"],
      ["post", "/publish"],
      ["post", "/cancel"],
    ]) {
      expect((await rival.send(method, path + suffix)).status).toBe(404);
    }
    expect((await edit(rival, draft, {})).status).toBe(404);
    expect((await rival.send("post", "/shifts", termsAt(manager))).status).toBe(404);
    expect((await nurse.send("post", "/shifts", termsAt(manager))).status).toBe(403);
  });

  it("refuses each bad value beside its field, and accepts the limits", async () => {
    const manager = await world.cast.manager();
    const bad = [
      { payCents: 0 },
      { payCents: 10_000_001 },
      { payCents: 1.5 },
      { slots: 0 },
      { slots: 21 },
      { endsAt: usualShift.startsAt },
      { endsAt: "2027-02-11T19:01:00-03:00" },
      { startsAt: "tomorrow" },
      { specialty: "dentist" },
      { description: "a".repeat(5001) },
      { requirements: "a\0" },
    ];
    for (const fields of bad) {
      const refusal = await manager.refusal("post", "/shifts", termsAt(manager, fields));
      expect([refusal.status, Object.keys(refusal.fields)]).toEqual([422, Object.keys(fields)]);
    }
    const limits = { payCents: 10_000_000, slots: 20, description: "a".repeat(5000) };
    const wholeDay = termsAt(manager, { ...limits, endsAt: "2027-02-11T19:00:00-03:00" });
    expect(await manager.post("/shifts", wholeDay)).toMatchObject(limits);
  });

  it("publishes nothing that has ended, at an unconfirmed site, or for a suspended organisation", async () => {
    const manager = await world.cast.manager();
    const publish = async (fields) => {
      const draft = await manager.post("/shifts", termsAt(manager, fields));
      return manager.refusal("post", `/shifts/${draft.id}/publish`);
    };
    const ended = { startsAt: "2027-02-09T07:00:00-03:00", endsAt: "2027-02-09T09:00:00-03:00" };
    expect(await publish(ended)).toMatchObject({ status: 409, code: "shift_in_past" });
    const site = await manager.post("/sites", { name: "Anexo", address: "Rua Augusta, 10, São Paulo, SP" });
    expect(await publish({ siteId: site.id })).toMatchObject({ status: 409, code: "site_unconfirmed" });
    const own = eq(organisations.id, manager.organisation.id);
    await world.ctx.db.update(organisations).set({ suspendedAt: new Date() }).where(own);
    expect(await publish({})).toMatchObject({ status: 403, code: "hiring_suspended" });
  });

  it("takes drafts but publishes nothing while a payout is overdue", async () => {
    const early = { startsAt: "2027-02-09T10:00:00-03:00", endsAt: "2027-02-09T16:00:00-03:00" };
    const { manager, professional, allocation } = await world.cast.worked(early);
    await world.ctx.db.update(allocations).set({ awardedCents: 100 });
    await world.ctx.db.insert(payouts).values({
      allocationId: allocation.id,
      orgId: manager.organisation.id,
      professionalId: professional.id,
      siteDate: allocation.shift.siteDate,
      amountCents: 100,
      payeeName: professional.name,
      payeeCpf: professional.profile.cpf,
      pixKeyType: "email",
      pixKey: professional.profile.pixKey,
      createdAt: new Date("2027-01-01"),
      waitingSince: new Date("2027-01-01"),
      overdueAt: new Date("2027-01-15"),
      step: "pay",
    });
    const draft = await manager.post("/shifts", termsAt(manager));
    const series = termsAt(manager, { alsoOn: [], publish: true });
    expect((await manager.refusal("post", `/shifts/${draft.id}/publish`)).code).toBe("payouts_overdue");
    expect((await manager.refusal("post", "/shift-series", series)).code).toBe("payouts_overdue");
    expect((await edit(manager, draft, { publish: true })).body.code).toBe("payouts_overdue");
    expect((await manager.get("/organisation/dashboard")).payoutsToPay).toBe(1);
  });

  it("deletes drafts only", async () => {
    const manager = await world.cast.manager();
    const draft = await manager.post("/shifts", termsAt(manager));
    await manager.delete(`/shifts/${draft.id}`);
    expect((await manager.send("get", `/shifts/${draft.id}`)).status).toBe(404);
    const shift = await world.cast.publishedShift(manager);
    expect(await manager.refusal("delete", `/shifts/${shift.id}`)).toMatchObject({ code: "shift_not_draft" });
  });

  it("repeats a shift on the site's clock, on every date or on none", async () => {
    const manager = await world.cast.manager();
    const series = (alsoOn) => termsAt(manager, { alsoOn, publish: true });
    const refusal = await manager.refusal("post", "/shift-series", series(["2027-02-12", "2027-02-01"]));
    expect(refusal).toMatchObject({ status: 409, fields: { alsoOn: expect.stringContaining("01/02/2027") } });
    expect((await manager.get("/organisation/dashboard")).shifts).toMatchObject({ draft: 0, open: 0 });

    const { items } = await manager.post(
      "/shift-series",
      series(["2027-02-14", "2027-02-12", "2027-02-12", "2027-02-10"]),
    );
    expect(items.map(({ status, startsAt, endsAt }) => [status, startsAt, endsAt])).toEqual([
      ["open", "2027-02-10T22:00:00.000Z", "2027-02-11T10:00:00.000Z"],
      ["open", "2027-02-12T22:00:00.000Z", "2027-02-13T10:00:00.000Z"],
      ["open", "2027-02-14T22:00:00.000Z", "2027-02-15T10:00:00.000Z"],
    ]);
  });
});

describe("editing", () => {
  it("tells someone confirmed that the requirements changed", async () => {
    const { manager, professional, shift } = await world.cast.confirmed();
    expect((await edit(manager, shift, { requirements: "Bring your own scrubs." })).body.confirmedNames).toEqual([
      "Ana Souza",
    ]);
    expect(await notices(professional)).toContain("shift_texts_changed");
  });

  it("ends an invitation when the terms change, so that a new one can be sent", async () => {
    const [manager, nurse] = await Promise.all([world.cast.manager(), world.cast.professional()]);
    const shift = await world.cast.publishedShift(manager);
    const invite = () =>
      manager.post(`/shifts/${shift.id}/invitations`, { professionalId: nurse.id, preConfirmed: true });
    await invite();
    const raised = (await edit(manager, shift, { payCents: 30_000 })).body;
    expect(await invite()).toEqual({ outcome: "invited" });
    await edit(manager, raised, { payCents: 20_000 });
    expect(await notices(nurse)).toContain("invitation_ended");
    expect(await invite()).toEqual({ outcome: "sent" });
  });

  it("repeats a saved draft, and not a published shift", async () => {
    const manager = await world.cast.manager();
    const draft = await manager.post("/shifts", termsAt(manager));
    const { body: open } = await edit(manager, draft, { alsoOn: ["2027-02-12", "2027-02-14"], publish: true });
    expect((await edit(manager, open, { alsoOn: ["2027-02-16"] })).body.code).toBe("repeat_needs_draft");
    const { items } = await manager.get("/organisation/shifts");
    expect(items.map(({ siteDate }) => siteDate)).toEqual(["2027-02-10", "2027-02-12", "2027-02-14"]);
  });

  it("refuses a stale save", async () => {
    const manager = await world.cast.manager();
    const shift = await world.cast.publishedShift(manager);
    expect((await edit(manager, shift, { payCents: 30_000 })).body).toMatchObject({ payCents: 30_000, version: 2 });
    expect(await edit(manager, shift, { slots: 2 })).toMatchObject({ status: 409, body: { code: "shift_stale" } });
  });

  it("saves and publishes a draft together, or does neither", async () => {
    const manager = await world.cast.manager();
    const draft = await manager.post("/shifts", termsAt(manager));
    const ended = { startsAt: "2027-02-01T07:00:00-03:00", endsAt: "2027-02-01T19:00:00-03:00" };
    expect((await edit(manager, draft, { ...ended, publish: true })).status).toBe(409);
    expect((await edit(manager, draft, { slots: 3, publish: true })).body).toMatchObject({ status: "open", slots: 3 });
  });

  it.each([
    [{ startsAt: "2027-02-10T20:00:00-03:00" }, "withdrawn", ["shift_changed"]],
    [{ specialty: "nursing_technician" }, "withdrawn", ["shift_changed"]],
    [{ payCents: 23_999 }, "withdrawn", ["shift_changed"]],
    [{ payCents: 24_001 }, "applied", ["pay_raised"]],
    [{ description: "Twelve beds." }, "applied", ["shift_texts_changed"]],
    [{ slots: 2 }, "applied", []],
  ])("with %o leaves an application %s", async (fields, status, told) => {
    const [manager, nurse] = await Promise.all([world.cast.manager(), world.cast.professional()]);
    const shift = await world.cast.publishedShift(manager);
    await nurse.post(`/shifts/${shift.id}/applications`);
    const before = await notices(nurse);
    await edit(manager, shift, fields);
    expect((await nurse.get("/applications")).items).toMatchObject([{ status }]);
    expect((await notices(nurse)).filter((notice) => !before.includes(notice))).toEqual(told);
  });

  it("freezes the terms once someone is confirmed, and the pay at the first check-in", async () => {
    const { manager, professional, shift, allocation } = await world.cast.confirmed();
    const other = await manager.post("/sites", { name: "Anexo", address: "Rua A, 1", point: metresFromHospital(900) });
    for (const fields of [
      { siteId: other.id },
      { specialty: "doctor" },
      { endsAt: "2027-02-11T08:00:00-03:00" },
      { payCents: 1 },
    ]) {
      const { status, body } = await edit(manager, shift, fields);
      expect([status, Object.keys(body.fields)]).toEqual([409, Object.keys(fields)]);
    }
    const raised = (await edit(manager, shift, { payCents: 30_000, slots: 2 })).body;
    expect(raised).toMatchObject({ status: "open", payCents: 30_000 });
    expect((await edit(manager, raised, { payCents: 30_000, slots: 1 })).body.code).toBe("only_rises");

    await world.cast.setClock(shift.startsAt);
    await professional.post(`/allocations/${allocation.id}/check-in`, fixAt());
    expect((await edit(manager, raised, { payCents: 31_000, slots: 2 })).body.code).toBe("pay_frozen");
    expect((await edit(manager, raised, { payCents: 30_000, slots: 3 })).body).toMatchObject({
      status: "in_progress",
      slots: 3,
    });
  });
});

describe("cancelling and ending", () => {
  it.each([
    ["2027-02-10T07:00:00-03:00", 12_000],
    ["2027-02-10T06:59:00-03:00", 0],
  ])("at %s, awards %i for the short notice, once", async (now, extraCents) => {
    const { manager, professional, shift, allocation } = await world.cast.confirmed();
    await world.cast.setClock(now);
    const cancel = () =>
      manager.post(`/shifts/${shift.id}/cancel`, { extra: { amountCents: 12_000, reason: "Ward closed" } });
    await cancel().then(cancel);
    expect(await professional.get(`/allocations/${allocation.id}`)).toMatchObject({ status: "cancelled", extraCents });
  });

  it("cancels the allocations, frees their hours and tells everyone once", async () => {
    const { cast } = world;
    const { manager, professional, shift, allocation } = await cast.confirmed({ slots: 2 });
    const waiting = await cast.professional();
    await waiting.post(`/shifts/${shift.id}/applications`);
    expect(await manager.post(`/shifts/${shift.id}/cancel`)).toMatchObject({ status: "cancelled", taken: 0 });
    await manager.post(`/shifts/${shift.id}/cancel`);

    expect(await professional.get(`/allocations/${allocation.id}`)).toMatchObject({ status: "cancelled" });
    const cancellations = async (person) => (await notices(person)).filter((notice) => notice.includes("cancelled"));
    expect(await cancellations(professional)).toEqual(["allocation_shift_cancelled"]);
    expect(await cancellations(waiting)).toEqual(["shift_cancelled"]);
    expect((await waiting.get("/applications")).items).toMatchObject([{ available: false }]);
    expect((await manager.refusal("post", `/shifts/${shift.id}/publish`)).code).toBe("shift_cancelled");
    expect((await cast.confirmed({ professional })).allocation.status).toBe("confirmed");
  });

  it("never shows a cancelled draft to professionals", async () => {
    const [manager, nurse] = await Promise.all([world.cast.manager(), world.cast.professional()]);
    const draft = await manager.post("/shifts", termsAt(manager));
    await manager.post(`/shifts/${draft.id}/cancel`);
    expect((await nurse.send("get", `/shifts/${draft.id}`)).status).toBe(404);
  });

  it("cannot be cancelled after a check-in", async () => {
    const { manager, professional, shift, allocation } = await world.cast.confirmed();
    await world.cast.setClock(shift.startsAt);
    await professional.post(`/allocations/${allocation.id}/check-in`, fixAt());
    expect(await manager.refusal("post", `/shifts/${shift.id}/cancel`)).toMatchObject({
      status: 409,
      code: "shift_started",
    });
  });

  it("completes at its end when nobody was confirmed, or nobody came", async () => {
    const { manager, shift: deserted } = await world.cast.confirmed();
    const unfilled = await world.cast.publishedShift(manager);
    await world.cast.setClock("2027-02-11T06:59:00-03:00");
    expect((await manager.get(`/shifts/${unfilled.id}`)).status).toBe("open");
    await world.cast.setClock(usualShift.endsAt);
    expect(await manager.get(`/shifts/${unfilled.id}`)).toMatchObject({ status: "completed", taken: 0 });
    expect(await manager.get(`/shifts/${deserted.id}`)).toMatchObject({ status: "completed", taken: 1 });
    expect((await edit(manager, unfilled, {})).body.code).toBe("shift_ended");
  });
});

describe("the dashboard", () => {
  it("counts what needs this organisation's manager, and lists the shifts behind the counts", async () => {
    const { cast } = world;
    const manager = await cast.manager();
    await cast.worked({ manager, startsAt: "2027-02-09T10:00:00-03:00", endsAt: "2027-02-09T16:00:00-03:00" });
    const filled = await cast.confirmed({ manager });
    await cast.confirmed();
    const soon = await cast.publishedShift(manager);
    const later = await cast.publishedShift(manager, {
      startsAt: "2027-02-20T07:00:00-03:00",
      endsAt: "2027-02-20T19:00:00-03:00",
    });
    await filled.professional.post(`/shifts/${later.id}/applications`);
    await manager.post("/shifts", termsAt(manager));
    await cast.setClock("2027-02-10T19:20:00-03:00");

    expect(await manager.get("/organisation/dashboard")).toEqual({
      applicantsWaiting: 1,
      unfilledSoon: 1,
      uncovered: 0,
      activeAllocations: 1,
      checkedIn: 0,
      late: 1,
      hoursToApprove: 1,
      payoutsToPay: 0,
      shifts: { draft: 1, open: 2, filled: 1, in_progress: 0 },
    });
    const list = (query) => manager.get(`/organisation/shifts?${query}`);
    expect((await list("need=applicants")).items).toMatchObject([{ id: later.id, applicantsWaiting: 1 }]);
    expect((await list("need=unfilled")).items).toMatchObject([{ id: soon.id }]);
    expect((await list("status=filled")).items).toMatchObject([{ id: filled.shift.id }]);
    const first = await list("status=open&limit=1");
    expect(first.items).toMatchObject([{ id: soon.id }]);
    expect(await list(`status=open&cursor=${first.nextCursor}`)).toMatchObject({
      items: [{ id: later.id }],
      nextCursor: null,
    });
  });
});
