import { sql } from "drizzle-orm";
import fc from "fast-check";
import { describe, expect, test, vi } from "vitest";
import { cellsAround, shiftCell } from "@/drizzle/grid";
import { pointAt } from "@/shared/rules/distance";
import { arrangeFeed, feedSorts } from "@/shared/rules/feed";
import { dayBefore, hospitalPoint, metresFromHospital, usualShift } from "../support/cast";
import { listen } from "../support/listener";
import { withStandIn } from "../support/stand-in";

const world = withStandIn();
const feedIds = async (professional, query = "") =>
  (await professional.get(`/shifts?${query}`)).items.map((shift) => shift.id);
const after = (instant, hours) => new Date(Date.parse(instant) + hours * 3_600_000).toISOString();
const startingIn = (hours, length = 6) => ({
  startsAt: after(dayBefore, hours),
  endsAt: after(dayBefore, hours + length),
});

describe("distance", () => {
  test("a shift 5 km away is absent at 3 km and present at 10 km", async () => {
    const shift = await world.cast.publishedShift(await world.cast.manager());
    const homePoint = metresFromHospital(5000);
    const professional = await world.cast.professional({ radiusKm: 3, homePoint });
    expect(await feedIds(professional)).toEqual([]);
    expect(await feedIds(professional, "radiusKm=10")).toEqual([shift.id]);

    await professional.patch("/me/professional", { radiusKm: 10 });
    expect(await professional.get("/shifts")).toMatchObject({
      items: [{ id: shift.id, distanceM: 5000, payCents: 24_000, requirements: usualShift.requirements }],
      nextCursor: null,
      origin: homePoint,
    });
  });

  test("the radius is a circle around the given position, not its box", async () => {
    const shift = await world.cast.publishedShift(await world.cast.manager());
    const professional = await world.cast.professional({ radiusKm: 10 });
    for (const bearing of [0, 45, 90, 225]) {
      const from = (metres) => `${new URLSearchParams(pointAt(hospitalPoint, metres, bearing) as never)}`;
      expect(await feedIds(professional, from(9999))).toEqual([shift.id]);
      expect(await feedIds(professional, from(10_001))).toEqual([]);
    }
    const atTheDoor = await professional.get(`/shifts?lat=${hospitalPoint.lat}&lng=${hospitalPoint.lng}`);
    expect(atTheDoor.items[0].distanceM).toBe(0);
  });

  test("every point in a circle lies in one of the cells that are searched", async () => {
    const between = (min, max) => fc.double({ min, max, noNaN: true });
    const circles = fc.record({
      center: fc.record({ lat: between(-34, 6), lng: between(-74, -32) }),
      radiusM: fc.integer({ min: 1000, max: 100_000 }),
    });
    for (const { center, radiusM } of fc.sample(circles, { numRuns: 100, seed: 1 })) {
      const rim = Array.from({ length: 360 }, (_, bearing) => pointAt(center, radiusM - 0.01, bearing));
      const { rows } = await world.ctx.db.execute(sql`select distinct ${shiftCell} as cell
        from json_to_recordset(${JSON.stringify([center, ...rim])}::text::json) as shifts (lat float8, lng float8)`);
      expect(cellsAround(center, radiusM)).toEqual(expect.arrayContaining(rows.map((row) => row.cell)));
    }
  });

  test("shifts in different directions share one order and its pages", async () => {
    const made = [];
    for (const [index, bearing] of [0, 270, 0, 45, 270].entries()) {
      const manager = await world.cast.manager({ site: { point: pointAt(hospitalPoint, 40_000, bearing) } });
      made.push((await world.cast.publishedShift(manager, startingIn(20 + index))).id);
    }
    const professional = await world.cast.professional({ radiusKm: 50 });
    const first = await professional.get("/shifts?limit=3");
    const rest = await feedIds(professional, `cursor=${first.nextCursor}`);
    expect([...first.items.map((shift) => shift.id), ...rest]).toEqual(made);
  });

  test("with no home point, a position is needed", async () => {
    const professional = await world.cast.professional({ homePoint: null, verified: false });
    expect(await professional.refusal("get", "/shifts")).toMatchObject({ status: 422, code: "no_position" });
    expect(await feedIds(professional, "lat=90&lng=180")).toEqual([]);
  });
});

describe("what is listed", () => {
  test("drafts, cancelled and full shifts are hidden, and a released slot returns", async () => {
    const { manager, shift, allocation } = await world.cast.confirmed();
    await manager.post("/shifts", { ...usualShift, siteId: manager.site.id });
    await manager.post(`/shifts/${(await world.cast.publishedShift(manager)).id}/cancel`);
    const onlooker = await world.cast.professional({ verified: false });
    expect(await feedIds(onlooker)).toEqual([]);

    await manager.post(`/allocations/${allocation.id}/release`, { reason: "Asked to swap" });
    expect(await feedIds(onlooker)).toEqual([shift.id]);
  });

  test("a 24-hour shift stays until its last moment", async () => {
    const shift = await world.cast.publishedShift(await world.cast.manager(), startingIn(1, 24));
    const professional = await world.cast.professional();
    await world.cast.setClock(Date.parse(shift.endsAt) - 1);
    expect(await feedIds(professional)).toEqual([shift.id]);
    await world.cast.setClock(shift.endsAt);
    expect(await feedIds(professional)).toEqual([]);
  });

  test("each shift carries the caller's own application", async () => {
    const shift = await world.cast.publishedShift(await world.cast.manager());
    const [applicant, other] = [await world.cast.professional(), await world.cast.professional()];
    const { id } = await applicant.post(`/shifts/${shift.id}/applications`);
    expect((await applicant.get("/shifts")).items).toMatchObject([{ application: { id, status: "applied" } }]);
    expect((await other.get("/shifts")).items).toMatchObject([{ application: null }]);
  });

  test("pages follow the start and repeat nothing, also among equal starts", async () => {
    const manager = await world.cast.manager();
    const made = [];
    for (const hours of [40, 20, 20, 20, 30])
      made.push((await world.cast.publishedShift(manager, startingIn(hours))).id);
    const professional = await world.cast.professional();
    const pages = [];
    for (let cursor = ""; cursor !== null;) {
      const page = await professional.get(`/shifts?limit=2&cursor=${cursor}`);
      pages.push(page.items.map((shift) => shift.id));
      cursor = page.nextCursor;
    }
    expect(pages).toEqual([[made[1], made[2]], [made[3], made[4]], [made[0]]]);
  });
});

describe("filters", () => {
  test("specialties come from the profile unless one is asked for", async () => {
    const manager = await world.cast.manager();
    const nursing = await world.cast.publishedShift(manager);
    const doctor = await world.cast.publishedShift(manager, { specialty: "doctor" });
    const professional = await world.cast.professional();
    expect(await feedIds(professional)).toEqual([nursing.id]);
    expect(await feedIds(professional, "specialty=doctor")).toEqual([doctor.id]);
  });

  test("the date is the site's, on which the shift starts", async () => {
    const point = { lat: -3.1, lng: -60.02 };
    const manager = await world.cast.manager({ site: { point, address: "Av. Djalma Batista, 100, Manaus - AM" } });
    const startingAt = (startsAt) => world.cast.publishedShift(manager, { startsAt, endsAt: after(startsAt, 8) });
    const late = await startingAt("2027-02-10T23:30:00-04:00");
    const early = await startingAt("2027-02-11T00:00:00-04:00");
    const professional = await world.cast.professional({ homePoint: point });
    expect(await feedIds(professional, "date=2027-02-10")).toEqual([late.id]);
    expect(await feedIds(professional, "date=2027-02-11")).toEqual([early.id]);
    expect(await feedIds(professional, "date=2027-01-01")).toEqual([]);
  });

  test("urgent means the flag or a start within 12 hours", async () => {
    const manager = await world.cast.manager();
    const soon = await world.cast.publishedShift(manager, startingIn(12));
    const later = await world.cast.publishedShift(manager, startingIn(12.1));
    const flagged = await world.cast.publishedShift(manager, { ...startingIn(72), urgent: true });
    const professional = await world.cast.professional();
    expect(await feedIds(professional, "urgent=true")).toEqual([soon.id, flagged.id]);
    expect(await feedIds(professional, "urgent=false")).toEqual([soon.id, later.id, flagged.id]);
  });

  test("a night starts from 18:00 to 04:59 on the site's clock, and follows an edit", async () => {
    const point = { lat: -3.1, lng: -60.02 };
    const manager = await world.cast.manager({ site: { point, address: "Av. Djalma Batista, 100, Manaus - AM" } });
    const from = (time) => ({ startsAt: `2027-02-10T${time}:00-04:00`, endsAt: "2027-02-10T23:00:00-04:00" });
    const made = [];
    for (const time of ["04:59", "05:00", "17:59", "18:00"])
      made.push(await world.cast.publishedShift(manager, from(time)));
    const professional = await world.cast.professional({ homePoint: point });
    expect(await feedIds(professional, "period=night")).toEqual([made[0].id, made[3].id]);
    expect(await feedIds(professional, "period=day")).toEqual([made[1].id, made[2].id]);
    await manager.put(`/shifts/${made[3].id}`, { ...made[3], ...from("12:00") });
    expect(await feedIds(professional, "period=night")).toEqual([made[0].id]);
  });

  test("a cursor serves only the search that made it", async () => {
    const manager = await world.cast.manager();
    for (const hours of [20, 30]) await world.cast.publishedShift(manager, startingIn(hours));
    const professional = await world.cast.professional();
    const { nextCursor } = await professional.get("/shifts?sort=pay&limit=1");
    for (const other of ["sort=start", "sort=distance", "sort=pay&period=day", "sort=pay&lat=-23.5&lng=-46.6"]) {
      const refusal = await professional.refusal("get", `/shifts?${other}&cursor=${nextCursor}`);
      expect(refusal, other).toMatchObject({ status: 422, fields: { cursor: expect.stringContaining("another") } });
    }
  });

  test("a bad value is refused beside its field", async () => {
    const professional = await world.cast.professional({ verified: false });
    const bad = {
      "lat=-23.5": "lng",
      "lat=&lng=-46": "lat",
      "lat=91&lng=0": "lat",
      "radiusKm=0": "radiusKm",
      "radiusKm=101": "radiusKm",
      "radiusKm=far": "radiusKm",
      "specialty=pilot": "specialty",
      "date=2027-02-30": "date",
      "urgent=maybe": "urgent",
      "cursor=nonsense": "cursor",
      "sort=rating": "sort",
      "period=evening": "period",
      "minPayCents=-1": "minPayCents",
      "minPayCents=99.5": "minPayCents",
      "free=sometimes": "free",
    };
    for (const [query, field] of Object.entries(bad)) {
      const refusal = await professional.refusal("get", `/shifts?${query}`);
      expect(refusal, query).toMatchObject({ status: 422, fields: { [field]: expect.any(String) } });
    }
  });
});

describe("her own hours", () => {
  test("clashes and long runs are marked, and only-when-free leaves the clashes out", async () => {
    const { cast } = world;
    const { manager, professional } = await cast.confirmed(startingIn(22, 24));
    const busy = { repeat: "12x36", date: "2027-02-14", startTime: "07:00", endTime: "19:00" };
    await professional.post("/me/busy-hours", busy);
    const posted = async (hours, length) => (await cast.publishedShift(manager, startingIn(hours, length))).id;
    // The last two lie beyond the days for which a pattern is spelt out.
    const [overlapping, following, onDuty, offDuty, farOnDuty, farOffDuty] = [
      await posted(40, 12),
      await posted(46, 12),
      await posted(7 * 24, 6),
      await posted(8 * 24, 6),
      await posted(107 * 24, 6),
      await posted(108 * 24, 6),
    ];
    expect((await professional.get("/shifts")).items).toMatchObject([
      { id: overlapping, clash: "confirmed", longRunMinutes: null },
      { id: following, clash: null, longRunMinutes: 36 * 60 },
      { id: onDuty, clash: "busy" },
      { id: offDuty, clash: null, longRunMinutes: null },
      { id: farOnDuty, clash: "busy" },
      { id: farOffDuty, clash: null },
    ]);
    for (const sort of feedSorts) {
      expect(await feedIds(professional, `free=true&sort=${sort}`)).toEqual([following, offDuty, farOffDuty]);
    }
    expect(await professional.post(`/shifts/${onDuty}/applications`)).toMatchObject({ available: true });
  });
});

describe("sorts", () => {
  test("each sort and filter pages without a gap or a repeat, and a saved feed is arranged alike", async () => {
    const { cast } = world;
    const manager = await cast.manager();
    const places = [
      [300, 90],
      [25_000, 0],
      [25_000, 0],
      [9000, 200],
      [9100, 200, "home"],
      [41_000, 300],
    ];
    for (const [index, [metres, bearing, kind]] of places.entries()) {
      const point = pointAt(hospitalPoint, +metres, +bearing);
      const site = await manager.post("/sites", {
        name: `Site ${index}`,
        address: "Rua A, 1",
        neighbourhood: "Centro",
        point,
        kind,
      });
      for (const turn of [0, 1, 2]) {
        const payCents = 20_000 + 10_000 * ((index * 2 + turn) % 3);
        await cast.publishedShift(manager, {
          siteId: site.id,
          payCents,
          ...startingIn(10 + 12 * ((index + turn) % 4)),
        });
      }
    }
    const professional = await cast.professional({ radiusKm: 50, homePoint: hospitalPoint });
    const { items: whole } = await professional.get("/shifts");
    expect(whole).toHaveLength(18);
    expect((await professional.get("/shifts?sort=pay")).items.map(({ payCents }) => payCents / 10_000).join("")).toBe(
      "444444333333222222",
    );
    expect((await professional.get("/shifts?sort=distance")).items[0].distanceM).toBe(300);

    const filters = [{}, { period: "night" }, { minPayCents: 30_000 }, { date: "2027-02-10" }, { urgent: true }];
    for (const choices of feedSorts.flatMap((sort) => filters.map((filter) => ({ sort, ...filter }) as never))) {
      const paged = [];
      for (let cursor = ""; cursor !== null;) {
        const page = await professional.get(`/shifts?limit=4&cursor=${cursor}&${new URLSearchParams(choices)}`);
        paged.push(...page.items);
        cursor = page.nextCursor;
      }
      expect(paged.length).toBeGreaterThan(0);
      expect(paged, JSON.stringify(choices)).toEqual(arrangeFeed(whole, choices, new Date(dayBefore)));
    }
  });
});

test("an open feed hears at once of a shift that enters or leaves it, and of no other", async () => {
  const { cast } = world;
  const [manager, professional] = [await cast.manager(), await cast.professional()];
  const faraway = await cast.manager({ site: { point: metresFromHospital(-30_000) } });
  const { socket } = await listen(world.url, professional.accessToken);
  const onListed = vi.fn();
  socket.on("listed", onListed).emit("watch", "nonsense");
  socket.emit("watch", { origin: hospitalPoint, radiusKm: 20, specialties: ["nursing"] });
  await cast.publishedShift(faraway);
  await cast.publishedShift(manager, { specialty: "doctor" });
  const shift = await cast.publishedShift(manager);
  const { id } = await professional.post(`/shifts/${shift.id}/applications`);
  // News arrives in order, so once this last message is here no other is on its way.
  const confirmed = new Promise((resolve) => socket.once("notified", resolve));
  await manager.post(`/applications/${id}/confirm`);
  await confirmed;
  expect(onListed).toHaveBeenCalledTimes(2);
});

test("the feed is for professionals with a profile", async () => {
  const [manager, newcomer] = [await world.cast.manager(), await world.cast.newcomer("professional")];
  expect(await world.cast.nobody.refusal("get", "/shifts")).toMatchObject({ status: 401 });
  expect(await manager.refusal("get", "/shifts")).toMatchObject({ status: 403 });
  expect(await newcomer.refusal("get", "/shifts")).toMatchObject({ status: 403, code: "onboarding_needed" });
});
