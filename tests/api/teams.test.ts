import { addHours } from "date-fns/addHours";
import { sql } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { isMarkedBusy } from "@/server/services/matching/free";
import { busyWithin } from "@/shared/rules/busy-hours";
import { scheduleOf } from "@/shared/rules/schedule";
import { dayBefore, password } from "../support/cast";
import { withStandIn } from "../support/stand-in";

const world = withStandIn();
const names = async (manager, query = "") => (await manager.get(`/team?${query}`)).items.map(({ name }) => name);
const notices = async (person) => (await person.get("/notifications")).items.map(({ notice }) => notice);

async function applicant(manager, name = "Ana Souza") {
  const [person, shift] = [await world.cast.professional({ name }), await world.cast.publishedShift(manager)];
  return Object.assign(person, { shift, application: await person.post(`/shifts/${shift.id}/applications`) });
}

describe("a team", () => {
  it("takes only those who applied, and shows a phone only while they are on it", async () => {
    const [manager, rival] = [await world.cast.manager(), await world.cast.manager()];
    const ana = await applicant(manager);
    for (const standing of ["member", "blocked", "none"])
      expect(await rival.refusal("put", `/team/${ana.id}`, { standing })).toMatchObject({ status: 404 });
    expect((await manager.get("/team?standing=none")).items).toMatchObject([{ id: ana.id, phone: null }]);

    await manager.put(`/team/${ana.id}`, { standing: "member" });
    expect((await manager.get("/team")).items).toMatchObject([{ phone: "+5511987654321", specialties: ["nursing"] }]);
    expect(await notices(ana)).toContain("team_added");
    expect([await names(rival), await names(manager, "standing=none")]).toEqual([[], []]);
    expect(await manager.put(`/team/${ana.id}`, { standing: "none" })).toMatchObject({ phone: null });
  });

  it("is paged by name, searched without accents, and loses whoever deletes their account", async () => {
    const manager = await world.cast.manager();
    const link = await manager.post("/team-link");
    const people = [];
    for (const name of ["Zélia Luz", "Ângela Conceição", "bruno dias"]) {
      people.push(await world.cast.professional({ name }));
      await people.at(-1).post(`/team-links/${link.id}/join`);
    }
    const first = await manager.get("/team?limit=2");
    expect(first.items).toMatchObject([{ name: "Ângela Conceição" }, { name: "bruno dias" }]);
    expect(await names(manager, `cursor=${first.nextCursor}`)).toEqual(["Zélia Luz"]);
    expect(await names(manager, "search=CONCEICAO%20ang")).toEqual(["Ângela Conceição"]);
    expect(await names(manager, "search=%25")).toEqual([]);

    expect(JSON.stringify(await manager.get("/notifications"))).toContain("Zélia Luz joined");
    await people[0].delete("/me", { password });
    expect(JSON.stringify([await manager.get("/team"), await manager.get("/notifications")])).not.toContain("Zélia");
  });

  it("cannot take back someone who left, until she applies again", async () => {
    const manager = await world.cast.manager();
    const ana = await applicant(manager);
    const path = `/team/${ana.id}`;
    await manager.put(path, { standing: "member" });
    await ana.delete(`/me/teams/${(await ana.get("/me/teams")).items[0].id}`);
    await manager.put(path, { standing: "blocked" });
    await manager.put(path, { standing: "none" });
    expect(await manager.refusal("put", path, { standing: "member" })).toMatchObject({
      status: 409,
      code: "team_left",
    });

    await world.cast.setClock(addHours(dayBefore, 1));
    await ana.post(`/shifts/${(await world.cast.publishedShift(manager)).id}/applications`);
    expect(await manager.put(path, { standing: "member" })).toMatchObject({ standing: "member" });
  });
});

describe("a team's link", () => {
  it("admits no more than it allows, however many come at once, and says why it stopped working", async () => {
    const { cast } = world;
    const manager = await cast.manager();
    const people = [await cast.professional(), await cast.professional(), await cast.professional()];
    const join = async (person, { id }) => (await person.refusal("post", `/team-links/${id}/join`)).code ?? "joined";
    const link = await manager.post("/team-link", { uses: 2 });
    const answers = await Promise.all(people.map((person) => join(person, link)));
    expect(answers.toSorted()).toEqual(["joined", "joined", "team_link_used_up"]);
    expect(await join(people[answers.indexOf("joined")], link)).toBe("joined");

    const late = people[answers.indexOf("team_link_used_up")];
    const [replaced, revoked] = [await manager.post("/team-link"), await manager.post("/team-link")];
    await manager.delete("/team-link");
    expect([await join(late, replaced), await join(late, revoked)]).toEqual(["team_link_revoked", "team_link_revoked"]);
    const expiring = await manager.post("/team-link");
    await cast.setClock(expiring.expiresAt);
    expect(await join(late, expiring)).toBe("team_link_expired");
    expect(await names(manager)).toHaveLength(2);
  });
});

describe("a block", () => {
  it("hides the organisation's shifts and alerts without saying why, and leaves a confirmed shift standing", async () => {
    const { cast } = world;
    const { manager, professional: ana, allocation } = await cast.confirmed();
    const later = { startsAt: "2027-02-15T07:00:00-03:00", endsAt: "2027-02-15T19:00:00-03:00" };
    const [applied, offered] = [await cast.publishedShift(manager, later), await cast.publishedShift(manager, later)];
    await ana.post(`/shifts/${applied.id}/applications`);
    await manager.post(`/shifts/${offered.id}/invitations`, { professionalId: ana.id, preConfirmed: true });
    await manager.put(`/team/${ana.id}`, { standing: "blocked" });
    await cast.publishedShift(manager, { ...later, urgent: true });
    await cast.setClock(dayBefore);

    const told = [
      await ana.refusal("post", `/shifts/${offered.id}/applications`),
      await ana.refusal("post", `/team-links/${(await manager.post("/team-link")).id}/join`),
      await ana.get("/shifts"),
      await ana.get("/offers"),
      await ana.get(`/allocations/${allocation.id}`),
    ];
    expect(told).toMatchObject([
      { status: 404 },
      { status: 409 },
      { items: [] },
      { items: [] },
      { status: "confirmed" },
    ]);
    expect(await notices(ana)).not.toContain("urgent_shift");
    expect(JSON.stringify([told, await ana.get("/notifications")])).not.toMatch(/block/i);
    expect((await manager.get(`/shifts/${applied.id}/applications`)).items).toMatchObject([{ status: "declined" }]);
    expect((await manager.get(`/sites/${manager.site.id}/professionals`)).items).toEqual([]);
  });
});

describe("busy hours", () => {
  const nights = { repeat: "12x36", date: "10/02/2027", startTime: "19h", endTime: "7" };

  it("are read as people type them, on the home's clock, and marked once", async () => {
    const ana = await world.cast.professional({ homePoint: { lat: -3.1, lng: -60.02 } });
    await ana.post("/me/busy-hours", nights);
    const { items } = await ana.post("/me/busy-hours", { ...nights, date: "2027-02-14" });
    expect(items).toMatchObject([{ startsAt: "2027-02-10T23:00:00.000Z", endsAt: "2027-02-11T11:00:00.000Z" }]);

    const refused = async (fields) => (await ana.refusal("post", "/me/busy-hours", { ...nights, ...fields })).fields;
    expect(await refused({ repeat: "once", date: "01/02/2027" })).toEqual({ date: "These hours are already over." });
    expect(await refused({ repeat: "weekly", weekdays: [] })).toEqual({ weekdays: "Choose at least one day." });
    await ana.delete(`/me/busy-hours/${items[0].id}`);
    expect((await ana.get("/me/busy-hours")).items).toEqual([]);
  });

  it.each(["once", "weekly", "12x36"])("are the same to the database as to the rule: %s", async (repeat) => {
    const ana = await world.cast.professional();
    const [entry] = (await ana.post("/me/busy-hours", { ...nights, repeat, date: "2027-02-20" })).items;
    const from = sql`(${dayBefore}::timestamptz + step * interval '1 hour')`;
    const marked = isMarkedBusy(ana.id, { startsAt: from, endsAt: sql`(${from} + interval '6 hours')` });
    const { rows } = await world.ctx.db.execute(
      sql`select ${marked} as busy from generate_series(0, 700) step order by step`,
    );

    const spanAt = (step) => ({ startsAt: addHours(dayBefore, step), endsAt: addHours(dayBefore, step + 6) });
    const byRule = rows.map((_, step) => busyWithin({ ...entry, ...scheduleOf(entry) }, spanAt(step)).length > 0);
    expect(rows.map(({ busy }) => busy)).toEqual(byRule);
    expect(byRule).toContain(true);
  });
});
