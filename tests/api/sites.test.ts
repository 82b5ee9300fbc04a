import { describe, expect, test } from "vitest";
import { shifts } from "@/drizzle/shifts";
import { hospitalPoint, metresFromHospital, usualShift } from "../support/cast";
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

  test("neither moves nor shrinks under a confirmed professional, until the shift is off", async () => {
    const { manager, shift } = await world.cast.confirmed();
    const path = `/sites/${manager.site.id}`;
    expect(await manager.refusal("patch", path, { point: nextDoor })).toMatchObject({
      status: 409,
      code: "site_point_in_use",
    });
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
