import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { professionals } from "@/drizzle/accounts";
import { pointAt } from "@/shared/rules/distance";
import { metresFromHospital, usualShift } from "../support/cast";
import { withStandIn } from "../support/stand-in";

const world = withStandIn();
const search = (manager, query = "") => manager.get(`/sites/${manager.site.id}/professionals?${query}`);
const names = async (manager, query = "") => (await search(manager, query)).items.map(({ name }) => name);

async function rated(name, ratingSum, ratingCount) {
  const person = await world.cast.professional({ name });
  await world.ctx.db.update(professionals).set({ ratingSum, ratingCount }).where(eq(professionals.userId, person.id));
}

describe("finding professionals", () => {
  it("lists the verified, near and willing, for a specialty that their credential covers", async () => {
    const { cast } = world;
    const manager = await cast.manager();
    await cast.professional({ name: "Nurse" });
    await cast.professional({
      name: "Technician",
      specialties: ["nursing", "nursing_technician"],
      credential: { councilNumber: "765432-TE" },
    });
    await cast.professional({ name: "Pending", verified: false });
    await cast.professional({ name: "Far", homePoint: metresFromHospital(40_000) });
    await (await cast.professional({ name: "Private" })).patch("/me/professional", { findable: false });

    expect(await names(manager)).toEqual(["Technician", "Nurse"]);
    expect((await search(manager)).items[0].specialties).toEqual(["nursing_technician"]);
    expect(await names(manager, "specialty=nursing&withinKm=50")).toEqual(["Far", "Nurse"]);
  });

  it("pages from the best rated to the new, and filters by rating", async () => {
    const manager = await world.cast.manager();
    await rated("Four", 8, 2);
    await rated("New", 0, 0);
    await rated("Five", 5, 1);
    await rated("Four too", 4, 1);
    const first = await search(manager, "limit=2");
    expect(first.items).toMatchObject([{ name: "Five", ratingAvg: 5 }, { name: "Four t." }]);
    expect(await search(manager, `limit=2&cursor=${first.nextCursor}`)).toMatchObject({
      items: [{ name: "Four" }, { name: "New", ratingAvg: null }],
      nextCursor: null,
    });
    expect(await names(manager, "minRating=4.5")).toEqual(["Five"]);
    expect(await manager.refusal("get", `/sites/${manager.site.id}/professionals?cursor=x`)).toMatchObject({
      status: 422,
    });
  });

  it("shows nothing private", async () => {
    const [manager, { profile, email }] = [await world.cast.manager(), await world.cast.professional()];
    const [found] = (await search(manager)).items;
    expect(Object.keys(found).sort()).toEqual([
      "badges",
      "id",
      "name",
      "ratingAvg",
      "ratingCount",
      "specialties",
      "standing",
      "withinKm",
    ]);
    for (const secret of [profile.cpf, profile.pixKey, email, "98765", "document"])
      expect(JSON.stringify(found)).not.toContain(secret);
  });

  it("gives a first name and an initial until she applies, and nobody to a suspended organisation", async () => {
    const { cast } = world;
    const [manager, nurse] = [await cast.manager(), await cast.professional({ name: "Ana Beatriz Souza" })];
    expect((await search(manager)).items).toMatchObject([
      { name: "Ana S.", badges: [{ councilNumber: null, councilUf: "SP" }] },
    ]);
    await nurse.post(`/shifts/${(await cast.publishedShift(manager)).id}/applications`);
    expect((await search(manager)).items).toMatchObject([
      { name: "Ana Beatriz Souza", badges: [{ councilNumber: expect.any(String) }] },
    ]);
    await (
      await cast.reviewer()
    ).post(`/review/organisations/${manager.organisation.id}/suspend`, { reason: "Made up" });
    expect(await search(manager)).toEqual({ items: [], nextCursor: null });
  });

  it("answers alike for opposite corners of one square, wherever the site is moved", async () => {
    const corners = [
      { lat: -23.562, lng: -46.687 },
      { lat: -23.532, lng: -46.657 },
    ];
    for (const homePoint of corners) await world.cast.professional({ homePoint });
    const manager = await world.cast.manager();
    const counts = new Set();
    for (let step = 0; step < 40; step++) {
      await manager.patch(`/sites/${manager.site.id}`, { point: pointAt(corners[0], 3000 + step * 300, step * 77) });
      const distances = (await search(manager, "withinKm=10")).items.map(({ withinKm }) => withinKm);
      expect([[], [5, 5], [10, 10]]).toContainEqual(distances);
      counts.add(`${distances}`);
    }
    expect(counts.size).toBe(3);
  });

  it("is for the site's own managers", async () => {
    const [manager, rival, nurse] = [
      await world.cast.manager(),
      await world.cast.manager(),
      await world.cast.professional(),
    ];
    const path = `/sites/${manager.site.id}/professionals`;
    expect(await rival.refusal("get", path)).toMatchObject({ status: 404 });
    expect(await nurse.refusal("get", path)).toMatchObject({ status: 403 });
  });
});

describe("inviting", () => {
  it("tells a professional once, and shows where they stand", async () => {
    const [manager, nurse] = [await world.cast.manager(), await world.cast.professional()];
    const shift = await world.cast.publishedShift(manager);
    const invite = () => manager.post(`/shifts/${shift.id}/invitations`, { professionalId: nurse.id });
    const standing = async () => (await search(manager, `shiftId=${shift.id}`)).items[0].standing;
    expect(await standing()).toBeNull();

    const answers = await Promise.all([invite(), invite(), invite()]);
    expect(answers.map(({ outcome }) => outcome).sort()).toEqual(["invited", "invited", "sent"]);
    const invitations = (await nurse.get("/notifications")).items.filter(({ notice }) => notice === "invited_to_apply");
    expect(invitations).toMatchObject([{ payload: { shiftId: shift.id } }]);
    expect(await standing()).toBe("invited");
    const application = await nurse.post(`/shifts/${shift.id}/applications`);
    expect(await standing()).toBe("applied");
    await manager.post(`/applications/${application.id}/decline`);
    expect([await standing(), await invite()]).toEqual(["turned_down", { outcome: "turned_down" }]);
  });

  it("refuses a draft, a full or a rival's shift, and whoever is hidden or not covered", async () => {
    const { cast } = world;
    const { manager, shift: full } = await cast.confirmed();
    const [nurse, hidden] = [await cast.professional(), await cast.professional()];
    await hidden.patch("/me/professional", { findable: false });
    const open = await cast.publishedShift(manager);
    const draft = await manager.post("/shifts", { ...usualShift, siteId: manager.site.id });
    const doctors = await cast.publishedShift(manager, { specialty: "doctor" });
    const invite = (by, shift, person) =>
      by.refusal("post", `/shifts/${shift.id}/invitations`, { professionalId: person.id });

    expect(await invite(manager, draft, nurse)).toMatchObject({ status: 409, code: "invitation_needs_publishing" });
    expect(await invite(manager, full, nurse)).toMatchObject({ status: 409, code: "shift_full" });
    expect(await invite(manager, doctors, nurse)).toMatchObject({ status: 403, code: "credential_mismatch" });
    expect(await invite(manager, open, hidden)).toMatchObject({ status: 404 });
    expect(await invite(await cast.manager(), open, nurse)).toMatchObject({ status: 404 });
  });
});
