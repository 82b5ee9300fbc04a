import { readFileSync } from "node:fs";
import { describe, expect, it } from "vitest";
import expected from "../fixtures/rota/expected.json";
import { fixAt, formWith, usualShift } from "../support/cast";
import { pdfText } from "../support/exports";
import { withStandIn } from "../support/stand-in";

const world = withStandIn();
const usual = { specialty: "nursing", payCents: 45_000, month: "2027-04" };
const legend = { D: "07h-19h", N: "19:00-07:00", F: null };
const form = (file, given: object = usual) =>
  formWith(
    Object.fromEntries(
      Object.entries(given).map(([name, value]) => [name, typeof value === "object" ? JSON.stringify(value) : value]),
    ),
    "file",
    file,
  );
const rotaOf = async (manager, query = "date=2027-04-01") => (await manager.get(`/rota?${query}`)).shifts;
const idsOf = (rows) => rows.map(({ id }) => id);
const notices = async (person) => (await person.get("/notifications")).items.map(({ notice }) => notice);
const peopleOn = ({ people }) => people.map(({ name, standing }) => `${name} ${standing}`);
const onDay = (day) => ({ startsAt: `2027-04-${day}T07:00:00-03:00`, endsAt: `2027-04-${day}T19:00:00-03:00` });

async function withTeam(...people) {
  const manager = await world.cast.manager();
  const shift = await world.cast.publishedShift(manager, { specialty: "other" });
  const members = await Promise.all(people.map((fields) => world.cast.professional(fields)));
  for (const member of members) {
    await member.post(`/shifts/${shift.id}/applications`);
    await manager.put(`/team/${member.id}`, { standing: "member" });
  }
  await manager.post(`/shifts/${shift.id}/cancel`);
  return [manager, ...members] as any[]; // eslint-disable-line @typescript-eslint/no-explicit-any
}

describe("importing", () => {
  it.each(expected.cases)("reads $file", async ({ file, given, shifts, problemLines = [] }) => {
    await world.cast.setClock("2027-03-01T09:00:00-03:00");
    const manager = await world.cast.manager();
    const upload = () => form(readFileSync(`tests/fixtures/rota/${file}`), given);
    const preview = await manager.post("/rota-imports/preview", upload());
    expect(preview.problems.map(({ line }) => line)).toEqual(problemLines);
    if (shifts) {
      expect(preview.shifts).toMatchObject(shifts);
      expect((await manager.post("/rota-imports", upload())).items).toMatchObject(shifts);
    } else {
      expect(await manager.refusal("post", "/rota-imports", upload())).toMatchObject({
        status: 422,
        message: expect.stringContaining("Line 3, cell A3, “31/04/2027”: This date does not exist"),
      });
    }
    expect((await manager.get("/organisation/shifts?status=draft")).items).toMatchObject(shifts ?? []);
  });

  it("adds nothing for the same file, even sent twice at once or after an edit, and only the rest of a longer one", async () => {
    const manager = await world.cast.manager();
    const send = async (slots) =>
      (await manager.post("/rota-imports", form(`Data;Horário;Vagas\n05/04;7-19;${slots}`))).items;
    const [draft, ...twins] = (await Promise.all([send(2), send(2)])).flat();
    expect(twins).toEqual([]);
    await manager.put(`/shifts/${draft.id}`, { ...draft, payCents: 50_000, version: 1 });
    expect(await send(2)).toEqual([]);
    expect(await send(3)).toMatchObject([{ slots: 1 }]);

    const exported = await manager.get("/rota/export?date=2027-04-01");
    expect((await manager.post("/rota-imports/preview", form(exported, {}))).shifts).toMatchObject([
      { newSlots: 0 },
      { newSlots: 0 },
    ]);
    await manager.post("/rota/cancel", { shiftIds: idsOf(await rotaOf(manager)) });
    expect((await manager.post("/rota-imports", form(exported, {}))).items).toMatchObject([
      { slots: 2, payCents: 50_000 },
      { slots: 1, payCents: 45_000 },
    ]);
  });

  it("remembers a legend for its site alone, once it has been imported", async () => {
    const manager = await world.cast.manager();
    const annex = await manager.post("/sites", {
      name: "Anexo",
      address: manager.site.address,
      point: manager.site.point,
    });
    const file = "Nome;1;2\nAna;D;F";
    const unknownAt = async ({ id }) =>
      (await manager.post("/rota-imports/preview", form(file, { ...usual, siteId: id }))).problems.map(
        ({ cell }) => cell,
      );
    await manager.post("/rota-imports/preview", form(file, { ...usual, siteId: annex.id, legend }));
    await manager.post("/rota-imports", form(file, { ...usual, siteId: manager.site.id, legend }));
    expect([await unknownAt(manager.site), await unknownAt(annex)]).toEqual([[], ["B2", "C2"]]);
  });

  it("refuses a large file, a bad answer and another organisation's site", async () => {
    const [manager, rival] = await Promise.all([world.cast.manager(), world.cast.manager()]);
    const refusal = (file, given) => manager.refusal("post", "/rota-imports", form(file, { ...usual, ...given }));
    expect(await refusal(Buffer.alloc(5 * 2 ** 20 + 1), {})).toMatchObject({ status: 413 });
    expect(await refusal("Nome;1\nAna;D", { legend: "{" })).toMatchObject({
      status: 422,
      fields: { legend: expect.stringContaining("JSON") },
    });
    expect(await refusal("Nome;1\nAna;D", { legend: { D: "cedo" } })).toMatchObject({ status: 422, code: "invalid" });
    expect(await refusal("Nome;1\nAna;D", { legend, siteId: rival.site.id })).toMatchObject({ status: 404 });
  });
});

describe("staffing", () => {
  const technician = {
    name: "Téo Reis",
    specialties: ["nursing_technician"],
    credential: { councilNumber: "900001-TE" },
  };

  it("invites those named when the drafts are published, once each, and confirms nobody without a yes", async () => {
    const [manager, ana] = await withTeam({ name: "Ana Souza" }, technician);
    const file = "Nome;1;2;3\nANA SOUZA;D;F;D\nTeo Reis;;N;\nZé;D;;";
    const shiftIds = idsOf((await manager.post("/rota-imports", form(file, { ...usual, legend }))).items);
    expect((await rotaOf(manager)).map(({ warnings }) => warnings)).toEqual([[], ["unavailable"], []]);
    expect(await notices(ana)).not.toContain("shifts_offered");

    expect(await manager.post("/rota/publish", { shiftIds })).toMatchObject({
      done: shiftIds,
      invitations: 2,
      refused: [{ id: shiftIds[1], name: "Téo Reis", code: "credential_mismatch" }],
    });
    expect((await notices(ana)).filter((notice) => notice.includes("offered"))).toEqual(["shifts_offered"]);
    expect((await rotaOf(manager)).map(peopleOn)).toEqual([["Ana Souza invited"], [], ["Ana Souza invited"]]);
    expect(await ana.post(`/shifts/${shiftIds[0]}/applications`)).toMatchObject({ status: "confirmed" });
    expect((await rotaOf(manager)).map(peopleOn)).toEqual([["Ana Souza confirmed"], [], ["Ana Souza invited"]]);

    const wall = await pdfText(await manager.get("/rota/export?date=2027-04-01&format=pdf"));
    expect(wall).toMatch(/April 2027 · Hospital Aurora.*07–19 · 1 FREE Ana Souza .*Ana Souza \(\?\)/);
    expect(wall).not.toContain("450");
  });

  it("says of each shift why it was not published, offered or cancelled", async () => {
    const [manager, ana] = await withTeam({});
    const rival = await world.cast.manager();
    const draft = (fields, by = manager) => by.post("/shifts", { ...usualShift, siteId: by.site.id, ...fields });
    const worked = await world.cast.confirmed({ manager, professional: ana });
    const [ended, started, later, doctors, theirs] = [
      await draft({ startsAt: "2027-02-10T07:00:00-03:00", endsAt: "2027-02-10T19:00:00-03:00" }),
      await draft({}),
      await draft(onDay("05")),
      await draft({ ...onDay("06"), specialty: "doctor" }),
      await draft(onDay("05"), rival),
    ];
    await world.cast.setClock("2027-02-10T19:30:00-03:00");
    await ana.post(`/allocations/${worked.allocation.id}/check-in`, fixAt());
    async function verdicts(action, shifts, more = {}) {
      const { done, refused } = await manager.post(`/rota/${action}`, { shiftIds: idsOf(shifts), ...more });
      return shifts.map(({ id }) => (done.includes(id) ? "done" : refused.find((one) => one.id === id).code));
    }

    expect(await verdicts("publish", [ended, started, later, doctors, theirs])).toEqual([
      "shift_in_past",
      "shift_under_way",
      "done",
      "done",
      "not_found",
    ]);
    expect(await verdicts("offers", [started, later, doctors, theirs])).toEqual([
      "invitation_needs_publishing",
      "done",
      "rota_nobody_free",
      "not_found",
    ]);
    expect(await verdicts("publish", [started], { includeStarted: true })).toEqual(["done"]);
    expect(await verdicts("offers", [started, later], { professionalId: ana.id })).toEqual([
      "not_free",
      "invitee_invited",
    ]);
    expect(await verdicts("cancel", [ended, later, worked.shift, theirs])).toEqual([
      "done",
      "done",
      "shift_started",
      "not_found",
    ]);
    expect(await notices(ana)).toContain("invitation_ended");
    expect(await rotaOf(rival)).toMatchObject([{ id: theirs.id, status: "draft" }]);
    expect(idsOf(await rotaOf(manager))).toEqual([doctors.id]);
    expect(await rotaOf(manager, "date=2027-04-01&specialty=nursing")).toEqual([]);
  });

  it("confirms many applicants, and keeps those done when others are refused", async () => {
    const [manager, ana, bruno] = await withTeam({}, { name: "Bruno Lima" });
    const applications = [] as { id: string }[];
    const [first, sameHours, next] = [onDay("05"), onDay("05"), onDay("06")].map((when) =>
      world.cast.publishedShift(manager, when),
    );
    for (const [person, shift] of [
      [ana, first],
      [bruno, first],
      [ana, sameHours],
      [bruno, next],
    ]) {
      applications.push(await person.post(`/shifts/${(await shift).id}/applications`));
    }
    const applicationIds = idsOf(applications);
    const page = await manager.get("/rota/applicants?limit=3");
    const rest = await manager.get(`/rota/applicants?limit=3&cursor=${page.nextCursor}`);
    expect(idsOf([...page.items, ...rest.items])).toEqual(applicationIds);

    const { body } = await manager.send(
      "post",
      "/rota/confirmations",
      { applicationIds },
      { "idempotency-key": "many" },
    );
    expect(body).toMatchObject({
      done: [applicationIds[0], applicationIds[3]],
      refused: [{ code: "shift_full" }, { code: "overlap" }],
    });
    expect((await rotaOf(manager)).flatMap(peopleOn)).toEqual(["Ana Souza confirmed", "Bruno Lima confirmed"]);
  });

  it("copies a week in the 12x36 rhythm with its people, and a month by weekdays without, once", async () => {
    const [manager] = await withTeam({});
    await manager.post("/rota-imports", form("Nome;4;6;8;10\nAna Souza;N;N;N;N", { ...usual, legend }));
    const month = { date: "2027-04-04", rhythm: "weekdays", withPeople: false };
    expect(await manager.post("/rota/copies", month)).toEqual({ created: 4, existing: 0, ended: 0 });
    expect(await manager.post("/rota/copies", month)).toEqual({ created: 0, existing: 4, ended: 0 });
    const days = async (query) =>
      (await rotaOf(manager, query)).map((one) => [one.siteDate.slice(5), ...peopleOn(one)].join());
    expect(await days("date=2027-05-01")).toEqual(["05-02", "05-04", "05-08", "05-13"]);

    await manager.post("/rota/copies", { ...month, span: "week", rhythm: "12x36", withPeople: true });
    expect(await days("date=2027-04-11&span=week")).toEqual(
      ["12", "14", "16"].map((day) => `04-${day},Ana Souza planned`),
    );
  });
});
