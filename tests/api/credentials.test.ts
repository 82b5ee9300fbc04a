import { generateCpf } from "@brazilian-utils/brazilian-utils/generate-cpf";
import { beforeEach, describe, expect, test } from "vitest";
import { documentPhoto, formWith, hospitalPoint } from "../support/cast";
import { withStandIn } from "../support/stand-in";

const world = withStandIn();
const check = { nameMatches: true, standing: "regular" };

let cast, reviewer;
beforeEach(async () => {
  cast = world.cast;
  reviewer = await cast.reviewer();
});

const pending = (fields = {}) => cast.professional({ verified: false, ...fields });
const profileOf = async (person) => (await person.get("/me")).professional;
const statusesOf = async (person) => (await person.get("/credentials")).items.map(({ status }) => status);
const decide = (verb, { id }, body) => reviewer.refusal("post", `/review/credentials/${id}/${verb}`, body);
const reject = ({ id }, reason = "Unreadable") => reviewer.post(`/review/credentials/${id}/reject`, { reason });

describe("a profile", () => {
  const typed = {
    cpf: " 529.982.247-25",
    specialties: ["nursing"],
    pixKeyType: "phone",
    pixKey: "(11) 98765-4321",
    radiusKm: 10,
    homePoint: hospitalPoint,
  };

  test("is made once, from values as people type them", async () => {
    const person = await cast.newcomer("professional");
    expect(await person.post("/me/professional", typed)).toMatchObject({
      cpf: "52998224725",
      pixKey: "+5511987654321",
      verification: "pending",
    });
    expect(await person.refusal("post", "/me/professional", typed)).toMatchObject({
      status: 409,
      code: "profile_exists",
    });
    expect(await person.patch("/me/professional", { radiusKm: 3, findable: false })).toMatchObject({
      radiusKm: 3,
      findable: false,
      homePoint: hospitalPoint,
    });
  });

  test("names every bad field at once", async () => {
    const person = await cast.newcomer("professional");
    const bad = { ...typed, cpf: "111.111.111-11", specialties: [], pixKeyType: "email", radiusKm: 101 };
    const { fields } = await person.refusal("post", "/me/professional", bad);
    expect(Object.keys(fields).sort()).toEqual(["cpf", "pixKey", "radiusKm", "specialties"]);
    const abroad = { ...typed, homePoint: { lat: 48.85, lng: 2.35 } };
    expect((await person.refusal("post", "/me/professional", abroad)).fields).toHaveProperty("homePoint");
  });

  test.each([
    ["name", "/me", () => ({ name: "Outra Pessoa" })],
    ["CPF", "/me/professional", () => ({ cpf: generateCpf() })],
  ])("a new %s needs a new review, and the same one does not", async (_, path, change) => {
    const person = await cast.professional();
    await person.patch("/me", { name: person.name, phone: "21 99876-5432" });
    await person.patch("/me/professional", { cpf: person.profile.cpf });
    expect((await profileOf(person)).verification).toBe("verified");

    await person.patch(path, change());
    expect((await profileOf(person)).verification).toBe("pending");
    expect(await decide("approve", person.credential, { check, version: 1 })).toMatchObject({
      code: "credential_changed",
    });
    await cast.approveCredential(person.credential, { version: 2 });
    expect((await profileOf(person)).verification).toBe("verified");
  });
});

describe("a submission", () => {
  test.each([
    [
      { councilNumber: "coren-sp 123.456-te", councilUf: "" },
      { councilNumber: "123456", councilUf: "SP", category: "TE" },
    ],
    [
      { councilNumber: "123456", category: "ENF", councilUf: "rj" },
      { councilUf: "RJ", category: "ENF" },
    ],
    [
      { councilType: "OTHER", councilNumber: "CREFITO-3/123456-F" },
      { councilName: "CREFITO", category: "F" },
    ],
    [
      { councilType: "NONE", councilNumber: undefined, councilUf: undefined },
      { councilNumber: null, identityOnly: true },
    ],
  ])("reads %j", async (credential, stored) => {
    expect((await pending({ credential })).credential).toMatchObject({ ...stored, status: "pending", outcome: null });
  });

  test.each([
    [{ councilNumber: "123456" }, "category"],
    [{ councilNumber: "123456-TE", category: "ENF" }, "category"],
    [{ councilNumber: "123-ENF" }, "councilNumber"],
    [{ councilNumber: "COREN-RJ 123456-ENF" }, "councilNumber"],
    [{ councilUf: "XX" }, "councilUf"],
  ])("refuses %j beside %s", async (credential, field) => {
    await expect(pending({ credential })).rejects.toThrow(new RegExp(`422.*"fields":\\{"${field}"`));
  });

  test("after a rejection takes its place and keeps its history", async () => {
    const person = await pending();
    expect(await decide("reject", person.credential, { reason: " " })).toMatchObject({ status: 422 });
    expect(await reject(person.credential)).toMatchObject({ outcome: "rejected", reviewedBy: reviewer.id });
    expect(await profileOf(person)).toMatchObject({ verification: "rejected", rejectReason: "Unreadable" });

    const again = await cast.submitCredential(person, { replaces: person.credential.id });
    expect(await profileOf(person)).toMatchObject({ verification: "pending", rejectReason: null });
    await cast.approveCredential(again);
    const [only, ...others] = (await person.get("/credentials")).items;
    expect(others).toEqual([]);
    expect(only).toMatchObject({ checkedOn: "2027-02-09", validUntil: "2028-02-09" });
    expect(only.history.map(({ action }) => action)).toEqual(["approved", "resubmitted", "rejected", "submitted"]);
    expect(only.history[0]).toMatchObject({
      reviewerName: "Rita Revisora",
      facts: { councilCheck: { ...check, category: "ENF", source: expect.stringContaining("cofen") } },
    });
  });

  test("never suspends an approved credential, and a renewal replaces it only once approved", async () => {
    const credential = { councilNumber: "123456-ENF" };
    const person = await cast.professional({ credential });
    await reject(await cast.submitCredential(person, credential));
    expect(await statusesOf(person)).toEqual(["rejected", "approved"]);
    expect((await profileOf(person)).verification).toBe("verified");

    await cast.approveCredential(await cast.submitCredential(person, credential), { validUntil: "2029-01-31" });
    expect((await person.get("/credentials")).items).toMatchObject([{ status: "approved", validUntil: "2029-01-31" }]);
    await cast.approveCredential(await cast.submitCredential(person, { ...credential, councilUf: "RJ" }));
    expect(await statusesOf(person)).toEqual(["approved", "approved"]);
  });

  test("of another registration leaves the one in force, even when it follows a rejected renewal", async () => {
    const credential = { councilNumber: "123456-ENF" };
    const person = await cast.professional({ credential });
    const renewal = await reject(await cast.submitCredential(person, credential));
    await cast.approveCredential(await cast.submitCredential(person, { replaces: renewal.id }));
    expect(await statusesOf(person)).toEqual(["approved", "rejected", "approved"]);
  });

  test("cannot replace someone else's", async () => {
    const [person, other] = [await pending(), await pending()];
    await expect(cast.submitCredential(person, { replaces: other.credential.id })).rejects.toThrow(/404/);
  });
});

describe("a decision", () => {
  test.each([
    [{}, "check"],
    [{ check: { ...check, nameMatches: false } }, "check"],
    [{ check: { ...check, standing: "suspended" } }, "check"],
    [{ check: { ...check, category: "TE" } }, "check"],
    [{ check, validUntil: "2027-02-08" }, "validUntil"],
  ])("to approve is refused with %j", async (body, field) => {
    const person = await pending();
    expect((await decide("approve", person.credential, body)).fields).toHaveProperty(field);
    expect(await statusesOf(person)).toEqual(["pending"]);
  });

  test("is refused once the case has been corrected", async () => {
    const person = await pending();
    const corrected = await cast.submitCredential(person, { replaces: person.credential.id });
    expect(corrected).toMatchObject({ id: person.credential.id, version: 2 });
    expect(await decide("reject", corrected, { reason: "Blurred", version: 1 })).toMatchObject({
      status: 409,
      code: "credential_changed",
    });
  });

  test("is made once, however many reviewers race, and only by a reviewer", async () => {
    const person = await pending();
    const path = `/review/credentials/${person.credential.id}`;
    expect((await person.send("post", `${path}/approve`, { check })).status).toBe(403);
    const verbs = ["approve", "reject", "approve", "reject", "approve", "reject"];
    const answers = await Promise.all(
      verbs.map((verb) => reviewer.send("post", `${path}/${verb}`, { check, reason: "No" })),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409, 409]);
    expect((await person.get("/notifications")).items).toHaveLength(1);
  });

  test.each([
    ["CPF", { cpf: generateCpf() }, "cpf_approved_elsewhere"],
    ["registration", { credential: { councilNumber: "123456-ENF" } }, "registration_approved_elsewhere"],
  ])("approves one %s for one account, under a race", async (_, shared, code) => {
    const people = [await pending(shared), await pending(shared), await pending(shared)];
    const answers = await Promise.all(people.map(({ credential }) => decide("approve", credential, { check })));
    expect(answers.map((answer) => answer.code ?? "approved").sort()).toEqual(["approved", code, code]);
  });
});

describe("the queue", () => {
  test("lists the oldest first, in pages, with filters, search and counts", async () => {
    await pending({ name: "ÂNGELA Conceição", cpf: "52998224725" });
    await pending({
      name: "Bruno 100% Dias",
      credential: { councilType: "CRM", councilNumber: "0987", councilUf: "RJ" },
    });
    await cast.professional({ name: "Carla Aprovada" });
    const names = async (query) =>
      (await reviewer.get(`/review/credentials?${query}`)).items
        .map(({ professional }) => professional.name[0])
        .join("");

    const { nextCursor } = await reviewer.get("/review/credentials?limit=1");
    const queries = [
      "",
      `cursor=${nextCursor}`,
      "councilType=CRM",
      "councilUf=SP",
      "search=conceicao angela",
      "search=529.982.247-25",
      "search=CRM/RJ 987",
      "search=_",
    ];
    expect(await Promise.all(queries.map(names))).toEqual(["ÂB", "B", "B", "Â", "Â", "Â", "B", ""]);
    expect(await reviewer.get("/review/credential-counts")).toEqual({ total: 2, byCouncil: { COREN: 1, CRM: 1 } });
  });

  test("leads from each case to the next, and round to the oldest", async () => {
    const ids = [await pending(), await pending(), await pending()].map(({ credential }) => credential.id);
    const cases = await Promise.all(ids.map((id) => reviewer.get(`/review/credentials/${id}`)));
    expect(cases.map(({ nextId }) => nextId)).toEqual([ids[1], ids[2], ids[0]]);
  });

  test("warns of what is shared with another account, of earlier rejections and of a misfit", async () => {
    const [cpf, photo] = [generateCpf(), await documentPhoto()];
    const form = () =>
      formWith({ councilType: "COREN", councilNumber: "123456-TE", councilUf: "SP" }, "document", photo);
    const first = await pending({ cpf, name: "Primeira Conta" });
    expect((await reviewer.get(`/review/credentials/${first.credential.id}`)).warnings).toEqual([]);
    await first.post("/credentials", form());
    const second = await pending({ cpf });
    await reject(second.credential, "Not found at COREN");

    const { id } = await second.post("/credentials", form());
    const accounts = [{ id: first.id, name: "Primeira Conta" }];
    expect((await reviewer.get(`/review/credentials/${id}`)).warnings).toEqual([
      { kind: "same_registration", accounts },
      { kind: "same_cpf", accounts },
      { kind: "same_file", accounts },
      { kind: "earlier_rejection", reasons: ["Not found at COREN"] },
      { kind: "category_misfit", specialties: ["nursing"] },
    ]);
  });
});
