import { addDays } from "date-fns/addDays";
import { addHours } from "date-fns/addHours";
import { describe, expect, it, vi } from "vitest";
import { shifts } from "@/drizzle/shifts";
import { transact } from "@/server/services/context";
import { inviteToShifts } from "@/server/services/invitations/offer";
import { fixAt, password, usualShift } from "../support/cast";
import { listen } from "../support/listener";
import { withStandIn } from "../support/stand-in";

const world = withStandIn();
const reason = "I am ill";
/** Four hours before the usual shift. */
const thatAfternoon = "2027-02-10T15:00:00-03:00";

const settle = () => world.cast.setClock(world.ctx.clock.now());
const onDay = (days) => ({ startsAt: addDays(usualShift.startsAt, days), endsAt: addDays(usualShift.endsAt, days) });
const edit = (manager, shift, changes) =>
  manager.put(`/shifts/${shift.id}`, { ...usualShift, siteId: shift.siteId, version: shift.version, ...changes });

/** What the person was told of shifts, oldest first. */
async function told(person) {
  const { items } = await person.get("/notifications");
  return items
    .map(({ notice }) => notice)
    .filter((notice) => !/^(credential|team)_/.test(notice))
    .reverse();
}

async function member(manager, fields = {}) {
  const person = await world.cast.professional(fields);
  await person.post(`/team-links/${(await manager.post("/team-link")).id}/join`);
  return person;
}

describe("I can't come", () => {
  it("tells the managers once and by name, changes nothing, and can be taken back", async () => {
    const { manager, professional, allocation } = await world.cast.confirmed();
    const path = `/allocations/${allocation.id}`;
    const heard = await listen(world.url, manager.accessToken);
    await professional.post(`${path}/absence`, { reason });
    expect(await professional.post(`${path}/absence`, { reason })).toMatchObject({
      status: "confirmed",
      absence: { reason },
      shift: { taken: 1 },
    });
    expect((await manager.get("/absences")).items).toMatchObject([{ professional: { phone: "+5511987654321" } }]);
    expect((await manager.get("/notifications?needsAnswer=true")).items).toMatchObject([
      { title: "Ana Souza can't come" },
    ]);
    await vi.waitFor(() =>
      expect(heard.messages).toMatchObject([{ wording: { en: { title: "Ana Souza can't come" } } }]),
    );

    expect(await professional.delete(`${path}/absence`)).toMatchObject({ absence: null });
    expect([await manager.get("/absences"), await manager.get("/notifications?needsAnswer=true")]).toMatchObject([
      { items: [] },
      { items: [] },
    ]);
    const staleTap = await manager.refusal("post", `${path}/release`, { reason, answersAbsence: true });
    expect(staleTap).toMatchObject({ status: 409, code: "absence_taken_back" });
  });

  it("stays on the no-show that follows when nobody answers, and is refused once she has arrived", async () => {
    const { professional, allocation, shift } = await world.cast.confirmed();
    const path = `/allocations/${allocation.id}`;
    const { absence } = await professional.post(`${path}/absence`, { reason });
    await world.cast.setClock(addHours(shift.startsAt, 2));
    expect(await professional.get(path)).toMatchObject({ status: "no_show", absence });
    await professional.post(`${path}/check-in`, fixAt());
    expect(await professional.refusal("post", `${path}/absence`, { reason })).toMatchObject({ status: 409 });
  });
});

describe("a reopened slot", () => {
  it("starts a round that reaches each person who could take it once, and nobody else", async () => {
    const { cast } = world;
    const [manager, ill, near, earlier] = [
      await cast.manager(),
      await cast.professional(),
      await cast.professional(),
      await cast.professional(),
    ];
    const [colleague, busy, booked] = [await member(manager), await member(manager), await member(manager)];
    const technician = await member(manager, { credential: { councilNumber: "765432-TE" } });
    await busy.post("/me/busy-hours", { repeat: "12x36", date: "2027-02-09", startTime: "06:00", endTime: "18:00" });
    await cast.confirmed({ professional: booked });
    const shift = await cast.publishedShift(manager, { urgent: true });
    await settle();
    await earlier.post(`/shifts/${shift.id}/applications`);
    const allocation = await manager.post(
      `/applications/${(await ill.post(`/shifts/${shift.id}/applications`)).id}/confirm`,
    );
    await manager.put(`/team/${ill.id}`, { standing: "member" });

    await cast.setClock(thatAfternoon);
    await manager.post(`/allocations/${allocation.id}/release`, { reason, offerToTeam: true });
    await settle();
    expect(await told(near)).toEqual(["urgent_shift", "urgent_shift"]);
    expect(await told(colleague)).toEqual(["urgent_shift", "shift_offered"]);
    expect(await told(earlier)).toEqual(["urgent_shift", "shift_filled", "slot_reopened"]);
    expect(await told(ill)).toEqual(["urgent_shift", "application_confirmed", "allocation_released"]);
    expect([await told(busy), await told(booked), await told(technician)]).toEqual([[], ["application_confirmed"], []]);
    await near.post("/offers/opened", { shiftIds: [shift.id] });
    expect(await manager.get(`/shifts/${shift.id}/reach`)).toMatchObject({
      alerts: { told: 1, opened: 1 },
      team: { members: 5, free: 1, uninvited: 0 },
    });
  });

  it("alerts within 12 hours without the flag, also when an account is deleted, and not days ahead", async () => {
    const { cast } = world;
    const [tonight, nextWeek, near] = [
      await cast.confirmed(),
      await cast.confirmed(onDay(7)),
      await cast.professional(),
    ];
    await cast.setClock(thatAfternoon);
    await nextWeek.manager.post(`/allocations/${nextWeek.allocation.id}/release`, { reason });
    await tonight.professional.delete("/me", { password });
    await settle();
    expect((await near.get("/notifications?needsAnswer=true")).items).toMatchObject([{ recordId: tonight.shift.id }]);
  });

  it("can carry a cancellation extra, which is owed at once", async () => {
    const { manager, professional, allocation } = await world.cast.confirmed();
    await world.cast.setClock(thatAfternoon);
    const released = await manager.post(`/allocations/${allocation.id}/release`, {
      reason: "Bed closed",
      cancellationCents: 6000,
    });
    expect(released).toMatchObject({ status: "cancelled", awardLines: [{ kind: "cancellation", amountCents: 6000 }] });
    expect((await professional.get("/payouts")).items).toMatchObject([{ amountCents: 6000 }]);
  });
});

describe("a pre-confirmed invitation", () => {
  it("gives one allocation when many take it at once, and does not confirm her again after a release", async () => {
    const manager = await world.cast.manager();
    const team = [];
    for (let joined = 0; joined < 5; joined++) team.push(await member(manager));
    const shift = await world.cast.publishedShift(manager);
    expect(await manager.post(`/shifts/${shift.id}/team-offer`)).toEqual({ sent: 5 });
    expect(await manager.post(`/shifts/${shift.id}/team-offer`)).toEqual({ sent: 0 });

    const answers = await Promise.all(team.map((person) => person.send("post", `/shifts/${shift.id}/applications`)));
    const outcomes = answers.map(({ body }) => body.code ?? body.status);
    expect(outcomes.toSorted()).toEqual(["confirmed", ...Array(4).fill("shift_full")]);
    const { items } = await manager.get("/allocations");
    expect(items).toHaveLength(1);
    expect((await team[outcomes.indexOf("shift_full")].get("/notifications?needsAnswer=true")).items).toEqual([]);

    await manager.post(`/allocations/${items[0].id}/release`, { reason });
    const again = await team[outcomes.indexOf("confirmed")].post(`/shifts/${shift.id}/applications`);
    expect(again.status).toBe("applied");
  });

  it("is not sent to someone who is booked, busy or was released, and does not say which", async () => {
    const { cast } = world;
    const { manager, professional: released, allocation, shift } = await cast.confirmed();
    await manager.post(`/allocations/${allocation.id}/release`, { reason });
    const [{ professional: booked }, busy] = [await cast.confirmed(), await cast.professional()];
    await busy.post("/me/busy-hours", { repeat: "once", date: "2027-02-10", startTime: "22:00", endTime: "23:00" });
    for (const { id } of [released, booked, busy]) {
      const refusal = await manager.refusal("post", `/shifts/${shift.id}/invitations`, { professionalId: id });
      expect(refusal).toMatchObject({ status: 409, code: "not_free" });
    }
  });

  it("ends with a change of terms, which its holder is told of, and can then be sent again", async () => {
    const [manager, nurse] = [await world.cast.manager(), await world.cast.professional()];
    const shift = await world.cast.publishedShift(manager);
    const invite = () =>
      manager.post(`/shifts/${shift.id}/invitations`, { professionalId: nurse.id, preConfirmed: true });
    await invite();
    const raised = await edit(manager, shift, { payCents: 30_000 });
    expect((await nurse.get(`/shifts/${shift.id}`)).invitation).toBe("pre_confirmed");
    await edit(manager, raised, onDay(1));
    expect((await nurse.get(`/shifts/${shift.id}`)).invitation).toBeNull();
    expect(await invite()).toEqual({ outcome: "sent" });

    await manager.post(`/shifts/${shift.id}/invitations/withdraw`, { professionalId: nurse.id });
    expect(await told(nurse)).toEqual(["shift_offered", "invitation_ended", "shift_offered", "invitation_withdrawn"]);
    expect((await nurse.post(`/shifts/${shift.id}/applications`)).status).toBe("applied");
  });

  it("shows the manager who opened it and who said no, and of a stranger only an initial", async () => {
    const manager = await world.cast.manager();
    const [bia, caio] = [await member(manager, { name: "Bia Reis" }), await member(manager, { name: "Caio Luz" })];
    const stranger = await world.cast.professional({ name: "Dora Maria Pires" });
    const shift = await world.cast.publishedShift(manager);
    await manager.post(`/shifts/${shift.id}/team-offer`);
    await manager.post(`/shifts/${shift.id}/invitations`, { professionalId: stranger.id });
    await bia.post("/offers/opened", { shiftIds: [shift.id] });
    await caio.post("/offers/decline", { shiftIds: [shift.id] });

    expect((await manager.get(`/shifts/${shift.id}/reach`)).invitees).toMatchObject([
      { name: "Bia Reis", standing: "invited", openedAt: expect.any(String), phone: "+5511987654321" },
      { name: "Caio Luz", standing: "declined" },
      { name: "Dora P.", standing: "invited", openedAt: null, phone: null, preConfirmed: false },
    ]);
    expect((await caio.post(`/shifts/${shift.id}/applications`)).status).toBe("applied");
  });

  it("to a home names only the neighbourhood, as do the alert and the text to share", async () => {
    const site = { name: "Casa de Dona Olívia", kind: "home", neighbourhood: "Pinheiros" };
    const manager = await world.cast.manager({ site });
    const nurse = await member(manager);
    const shift = await world.cast.publishedShift(manager, { urgent: true });
    await settle();
    await manager.post(`/shifts/${shift.id}/team-offer`);

    const [inbox, offers] = [await nurse.get("/notifications?needsAnswer=true"), await nurse.get("/offers")];
    expect(inbox.items).toMatchObject(Array(2).fill({ payload: { site: "Pinheiros, São Paulo" } }));
    expect(offers.items).toMatchObject([{ site: { rough: true } }]);
    expect(JSON.stringify([inbox, offers])).not.toMatch(/Olívia|Arnaldo|23\.5572/);
    expect((await manager.get(`/shifts/${shift.id}/reach`)).publicSite).toBe("Pinheiros, São Paulo");
  });
});

describe("many offers", () => {
  it("come in one notice, and are taken together although some are refused", async () => {
    const { cast, ctx } = world;
    const manager = await cast.manager();
    const [nurse, quicker] = [await member(manager), await member(manager)];
    const offered = [];
    for (const day of [0, 2, 4, 6, 6, 8]) offered.push(await cast.publishedShift(manager, onDay(day)));
    const actor = { userId: manager.id, orgId: manager.organisation.id, role: "org_manager", signInId: "" } as const;
    await transact(ctx, async (tx) => {
      const offers = (await tx.db.select().from(shifts)).map((shift) => ({ shift, to: "team" as const }));
      await inviteToShifts(tx, actor, offers, { preConfirmed: true });
    });
    const waiting = async () => (await nurse.get("/notifications?needsAnswer=true")).items;
    expect(await waiting()).toMatchObject([{ title: "6 shifts are offered to you", recordType: "organisation" }]);

    const { items: seen } = await nurse.get("/offers");
    await quicker.post(`/shifts/${offered[1].id}/applications`);
    await edit(manager, offered[2], { ...onDay(4), payCents: 10_000 });
    const { items } = await nurse.post("/offers/take", { shifts: seen.slice(0, 5) });
    expect(items.map(({ outcome, refusal }) => refusal?.code ?? outcome)).toEqual([
      "confirmed",
      "shift_full",
      "shift_changed",
      "confirmed",
      "overlap",
    ]);
    expect((await nurse.get("/allocations")).items).toHaveLength(2);

    const { items: left } = await nurse.get("/offers");
    expect(left).toMatchObject([{ clash: "confirmed" }, { clash: null }]);
    await nurse.post("/offers/decline", { shiftIds: left.map(({ id }) => id) });
    expect(await waiting()).toEqual([]);
  });
});
