import { describe, expect, test } from "vitest";
import { sites } from "@/drizzle/organisations";
import { shifts } from "@/drizzle/shifts";
import { fixAt, hospitalPoint, metresFromHospital, usualShift } from "../support/cast";
import { upgradedRelease } from "../support/released";
import { withStandIn } from "../support/stand-in";

const world = withStandIn();
const manaus = { lat: -3.1, lng: -60.02 };
const ward = { name: "Pronto-socorro", address: "Av. Djalma Batista, 100, Manaus - AM" };

describe("adding a site", () => {
  test("a given point is confirmed and decides the state and zone", async () => {
    const manager = await world.cast.manager();
    expect(await manager.post("/sites", { ...ward, point: manaus })).toMatchObject({
      ...ward,
      point: manaus,
      pointConfirmed: true,
      geofenceM: 200,
      uf: "AM",
      timeZone: "America/Manaus",
      contactPhone: "+551134567890",
    });
    const first = await manager.get("/sites?limit=1");
    const second = await manager.get(`/sites?limit=1&cursor=${first.nextCursor}`);
    expect([...first.items, ...second.items].map((site) => site.town)).toEqual(["São Paulo", "Manaus"]);
  });

  test("without a point, the town's centre is proposed until the manager gives one", async () => {
    const manager = await world.cast.manager();
    const site = await manager.post("/sites", ward);
    expect(site).toMatchObject({ pointConfirmed: false, town: "Manaus", timeZone: "America/Manaus" });
    expect(await manager.patch(`/sites/${site.id}`, { name: "PS" })).toMatchObject({
      name: "PS",
      pointConfirmed: false,
    });
    expect(await manager.patch(`/sites/${site.id}`, { point: site.point })).toMatchObject({
      name: "PS",
      pointConfirmed: true,
    });
  });

  test.each([
    [{ point: { lat: 38.72, lng: -9.14 } }, "point", /outside Brazil/],
    [{ point: { lat: hospitalPoint.lng, lng: hospitalPoint.lat } }, "point", /swapped/],
    [{ address: "Rua das Flores, 12" }, "address", /no town/],
    [{ geofenceM: 49 }, "geofenceM", /50/],
    [{ geofenceM: 1001 }, "geofenceM", /1000/],
    [{ point: manaus, uf: "SP" }, "uf", /in AM/],
    [{ contactPhone: "123" }, "contactPhone", /./],
  ])("refuses %j beside %s", async (fields, field, message) => {
    const manager = await world.cast.manager();
    const refusal = await manager.refusal("post", "/sites", { ...ward, ...fields });
    expect(refusal).toMatchObject({ status: 422, fields: { [field]: expect.stringMatching(message) } });
  });
});

describe("changing a site", () => {
  test("a state corrected near a border stands through later edits, but not a move away", async () => {
    const manager = await world.cast.manager({ site: { point: { lat: -5.089, lng: -42.81 } } });
    const path = `/sites/${manager.site.id}`;
    expect(manager.site.uf).toBe("PI");
    await manager.patch(path, { uf: "MA" });
    expect((await manager.patch(path, { geofenceM: 1000 })).uf).toBe("MA");
    expect((await manager.patch(path, { point: manaus })).uf).toBe("AM");
  });

  test("an emptied contact falls back on the manager's phone", async () => {
    const manager = await world.cast.manager({ site: { contactName: "Recepção", contactPhone: "(11) 3000-1000" } });
    expect(manager.site).toMatchObject({ contactName: "Recepção", contactPhone: "+551130001000", hasOwnPhone: true });
    const cleared = await manager.patch(`/sites/${manager.site.id}`, { contactName: "", contactPhone: " " });
    expect(cleared).toMatchObject({ contactName: null, contactPhone: "+551134567890", hasOwnPhone: false });
  });

  test("another organisation can neither read nor change it", async () => {
    const { site } = await world.cast.manager();
    const stranger = await world.cast.manager();
    expect(await stranger.refusal("get", `/sites/${site.id}`)).toMatchObject({ status: 404 });
    expect(await stranger.refusal("patch", `/sites/${site.id}`, { name: "X" })).toMatchObject({ status: 404 });
    expect((await stranger.get("/sites")).items).toEqual([stranger.site]);
  });
});

describe("a site with shifts", () => {
  const nextDoor = metresFromHospital(300);

  test("takes its open shifts along when it moves, but not to another zone", async () => {
    const manager = await world.cast.manager();
    await world.cast.publishedShift(manager);
    const path = `/sites/${manager.site.id}`;
    await manager.patch(path, { point: nextDoor });
    expect(await manager.refusal("patch", path, { point: manaus })).toMatchObject({
      status: 409,
      code: "site_zone_fixed",
    });
    expect(await world.ctx.db.select().from(shifts)).toMatchObject([nextDoor]);
  });

  test("with only drafts it may change zone, and their dates follow", async () => {
    const manager = await world.cast.manager();
    await manager.post("/shifts", { ...usualShift, siteId: manager.site.id, startsAt: "2027-02-11T00:30:00-03:00" });
    await manager.patch(`/sites/${manager.site.id}`, { point: manaus });
    expect(await world.ctx.db.select().from(shifts)).toMatchObject([{ ...manaus, siteDate: "2027-02-10" }]);
  });

  test("does not shrink its fence under a confirmed professional, until the shift is off", async () => {
    const { manager, shift } = await world.cast.confirmed();
    const path = `/sites/${manager.site.id}`;
    expect(await manager.refusal("patch", path, { geofenceM: 199 })).toMatchObject({
      status: 409,
      code: "site_fence_in_use",
    });
    expect(await manager.patch(path, { point: hospitalPoint, geofenceM: 400 })).toMatchObject({ geofenceM: 400 });
    await manager.post(`/shifts/${shift.id}/cancel`);
    expect(await manager.patch(path, { point: nextDoor, geofenceM: 50 })).toMatchObject({
      point: nextDoor,
      geofenceM: 50,
    });
  });

  test("tells those confirmed or applying of a new address, point or contact, once each", async () => {
    const { manager, professional } = await world.cast.confirmed();
    const later = await world.cast.publishedShift(manager, {
      startsAt: "2027-02-17T07:00:00-03:00",
      endsAt: "2027-02-17T19:00:00-03:00",
    });
    const applicant = await world.cast.professional();
    for (const person of [professional, applicant]) await person.post(`/shifts/${later.id}/applications`);
    const change = (fields) => manager.patch(`/sites/${manager.site.id}`, fields);

    expect((await change({ name: "Aurora", address: manager.site.address.toUpperCase() })).pointConfirmed).toBe(true);
    expect((await change({ address: "Rua Um, 5, Campinas - SP" })).pointConfirmed).toBe(false);
    expect(await change({ point: { lat: -22.9, lng: -47.06 } })).toMatchObject({
      pointConfirmed: true,
      town: "Campinas",
    });
    await change({ contactPhone: "(19) 3000-1000" });
    for (const person of [professional, applicant]) {
      const notices = (await person.get("/notifications")).items.map(({ notice }) => notice);
      expect(notices.filter((notice) => notice.startsWith("site_")).sort()).toEqual([
        "site_address_changed",
        "site_contact_changed",
        "site_point_changed",
      ]);
    }
  });

  test("does not move from around someone who is on duty", async () => {
    const { manager, professional, allocation } = await world.cast.confirmed();
    await world.cast.setClock(usualShift.startsAt);
    await professional.post(`/allocations/${allocation.id}/check-in`, fixAt());
    expect(await manager.refusal("patch", `/sites/${manager.site.id}`, { point: nextDoor })).toMatchObject({
      status: 409,
      code: "site_point_in_use",
    });
  });

  test("a corrected time zone stands, and drafts keep the hours typed for them", async () => {
    const tabatinga = { lat: -4.23, lng: -69.93 };
    const manager = await world.cast.manager({ site: { point: tabatinga, timeZone: "America/Manaus" } });
    const path = `/sites/${manager.site.id}`;
    const hours = { startsAt: "2027-02-10T19:00:00-04:00", endsAt: "2027-02-11T07:00:00-04:00" };
    const draft = await manager.post("/shifts", { ...usualShift, ...hours, siteId: manager.site.id });
    await manager.patch(path, { timeZone: "America/Rio_Branco" });
    expect((await manager.patch(path, { point: { ...tabatinga, lat: -4.231 } })).timeZone).toBe("America/Rio_Branco");
    expect(await manager.post(`/shifts/${draft.id}/publish`)).toMatchObject({
      startsAt: "2027-02-11T00:00:00.000Z",
      endsAt: "2027-02-11T12:00:00.000Z",
    });
    expect(await manager.refusal("patch", path, { timeZone: "America/Manaus" })).toMatchObject({
      code: "site_zone_in_use",
    });
    expect(await manager.refusal("patch", path, { timeZone: "Europe/Lisbon" })).toMatchObject({ status: 422 });
  });

  test("is archived once nothing is published there, keeps its history and can reopen", async () => {
    const { manager, shift, allocation } = await world.cast.confirmed();
    const path = `/sites/${manager.site.id}`;
    expect(await manager.refusal("patch", path, { archived: true })).toMatchObject({
      status: 409,
      code: "site_has_shifts",
    });
    await manager.post(`/shifts/${shift.id}/cancel`);
    await manager.patch(path, { archived: true });
    expect((await manager.get("/sites")).items).toEqual([]);
    expect((await manager.get("/sites?archived=true")).items).toMatchObject([{ archivedAt: expect.any(String) }]);
    expect((await manager.get(`/allocations/${allocation.id}`)).shift.site.name).toBe("Hospital Aurora");
    expect(await manager.refusal("post", "/shifts", { ...usualShift, siteId: manager.site.id })).toMatchObject({
      code: "site_archived",
    });
    await manager.patch(path, { archived: false });
    expect((await world.cast.publishedShift(manager)).status).toBe("open");
  });
});

test("a save from an older version is refused, and one that names no version is not", async () => {
  const manager = await world.cast.manager();
  const { id, version } = manager.site;
  await manager.patch(`/sites/${id}`, { name: "Aurora Centro", version });
  expect(await manager.refusal("patch", `/sites/${id}`, { name: "Aurora", version })).toMatchObject({
    status: 409,
    code: "site_stale",
  });
  expect(await manager.patch(`/sites/${id}`, { geofenceM: 300 })).toMatchObject({
    name: "Aurora Centro",
    kind: "facility",
    kindUnanswered: false,
  });
});

test("the upgrade asks whether each site is a home, and recovers moved fences and dates under a new check", async () => {
  const from = { ...hospitalPoint, geofenceM: 150 };
  const { people, ids, ctx } = await upgradedRelease(`
    insert into history (id, action, record_type, record_id, facts, at)
    select gen_random_uuid(), 'fence_changed', 'organisation', org_id,
      jsonb_build_object('siteId', id, 'from', '${JSON.stringify(from)}'::jsonb), '2027-02-09T12:00Z' from sites;
    update credentials set status = 'pending', valid_until = null, specialties = '{}' where status = 'approved';`);
  const { manager, professional } = people;
  const path = `/sites/${ids.site}`;
  expect(await manager.get(path)).toMatchObject({ kind: "facility", kindUnanswered: true });
  expect((await manager.post(`/shifts/${ids.draft}/publish`)).status).toBe("open");
  expect((await manager.patch(path, { name: "Dona Alzira" })).kindUnanswered).toBe(true);
  expect(await manager.patch(path, { kind: "home" })).toMatchObject({ kind: "home", kindUnanswered: false });

  const [{ formerFences }] = await ctx.db.select().from(sites);
  expect(formerFences).toEqual([{ point: hospitalPoint, geofenceM: 150, until: "2027-02-09T12:00:00.000Z" }]);
  expect((await professional.get("/credentials")).items).toMatchObject([
    { validUntil: null },
    { validUntil: "2028-02-09", specialties: expect.arrayContaining(["nursing"]) },
  ]);
});

test("a newcomer finds a town, and learns the place of a point", async () => {
  const newcomer = await world.cast.newcomer("professional");
  const [town] = (await newcomer.get("/places/towns?name=MACEIO")).items;
  expect(town).toEqual({ name: "Maceió", municipality: "Maceió", uf: "AL", point: expect.any(Object) });
  expect(await newcomer.get(`/places/at?${new URLSearchParams(town.point)}`)).toMatchObject({
    timeZone: "America/Maceio",
  });
  expect(await newcomer.refusal("get", "/places/proposal?address=Recife")).toMatchObject({ status: 403 });
});
