import { eq } from "drizzle-orm";
import { beforeEach, describe, expect, test } from "vitest";
import { credentialDocuments, suspensions } from "@/drizzle/credentials";
import { history } from "@/drizzle/history";
import { transact } from "@/server/services/context";
import { eraseCredentialsOf } from "@/server/services/credentials/erase";
import { fixAt, usualShift } from "../support/cast";
import { withStandIn } from "../support/stand-in";

const world = withStandIn();
const nextWeek = { startsAt: "2027-02-17T07:00:00-03:00", endsAt: "2027-02-17T19:00:00-03:00" };
const reason = "Reported by the council";

let cast, reviewer;
beforeEach(async () => {
  cast = world.cast;
  reviewer = await cast.reviewer();
});

const measure = (verb, person) => reviewer.post(`/review/professionals/${person.id}/${verb}`, { reason });
const told = async (person, notice) =>
  (await person.get("/notifications")).items.filter((each) => each.notice === notice);
const applyTo = (person, shift) => person.refusal("post", `/shifts/${shift.id}/applications`);

async function validUntil(date) {
  const person = await cast.professional({ verified: false });
  await cast.approveCredential(person.credential, { validUntil: date });
  return person;
}

describe("expiry", () => {
  test("reminds at 30 and 7 days, once each, and ends the credential after its last day in Brasília", async () => {
    const person = await validUntil("2027-03-31");
    const seen = [];
    for (const day of ["02-28T23:59", "03-01T00:00", "03-23T12:00", "03-24T00:00", "03-31T23:59", "04-01T00:00"]) {
      await cast.setClock(`2027-${day}:00-03:00`);
      seen.push([
        (await told(person, "credential_expiring")).length,
        (await person.get("/me")).professional.credentialStatus,
      ]);
    }
    expect(seen).toEqual([
      [0, "approved"],
      [1, "approved"],
      [1, "approved"],
      [2, "approved"],
      [2, "approved"],
      [2, "expired"],
    ]);
    expect(await told(person, "credential_expired")).toHaveLength(1);
  });

  test("after downtime sends one reminder, not two", async () => {
    const person = await validUntil("2027-03-31");
    await cast.setClock("2027-03-28T12:00:00-03:00");
    expect(await told(person, "credential_expiring")).toHaveLength(1);
  });

  test("refuses a shift past the date, and lets a night shift that began in time end and be paid", async () => {
    const { professional, manager, allocation } = await cast.confirmed({
      professional: await validUntil("2027-02-10"),
    });
    const later = await cast.publishedShift(manager, nextWeek);
    expect(await applyTo(professional, later)).toMatchObject({ status: 403, code: "credential_mismatch" });

    await cast.setClock(usualShift.startsAt);
    await professional.post(`/allocations/${allocation.id}/check-in`, fixAt());
    await cast.setClock(usualShift.endsAt);
    expect(await applyTo(professional, later)).toMatchObject({ status: 403, code: "not_verified" });
    await professional.post(`/allocations/${allocation.id}/check-out`, fixAt());
    expect(await manager.post(`/allocations/${allocation.id}/approve`)).toMatchObject({ amountCents: 24_000 });
    expect(await told(manager, "allocation_uncovered")).toEqual([]);
  });
});

describe("a professional's suspension", () => {
  test("blocks applying and confirming, tells who expects them, and ends with reinstatement", async () => {
    const { professional, manager } = await cast.confirmed();
    const later = await cast.publishedShift(manager, nextWeek);
    const application = await professional.post(`/shifts/${later.id}/applications`);
    const waiting = await cast.submitCredential(professional);
    await measure("suspend", professional);

    expect(await manager.refusal("post", `/applications/${application.id}/confirm`)).toMatchObject({
      status: 403,
      code: "not_verified",
    });
    expect(await told(manager, "allocation_uncovered")).toMatchObject([
      { body: expect.stringContaining("Hospital Aurora") },
    ]);
    expect((await professional.get("/credentials")).suspension).toMatchObject({ reason });
    await expect(cast.approveCredential(waiting)).rejects.toThrow(/professional_suspended/);
    await expect(cast.submitCredential(professional)).rejects.toThrow(/professional_suspended/);
    await expect(professional.patch("/me", { name: "Novo Nome" })).rejects.toThrow(/professional_suspended/);
    expect((await reviewer.get("/review/professionals?suspended=true")).items).toMatchObject([{ id: professional.id }]);

    await measure("reinstate", professional);
    expect(await manager.post(`/applications/${application.id}/confirm`)).toMatchObject({ status: "confirmed" });
    const acts = (await reviewer.get(`/review/professionals/${professional.id}`)).history;
    expect(acts).toMatchObject([
      { action: "reinstated" },
      { action: "suspended", note: reason, reviewerName: "Rita Revisora" },
    ]);
  });

  test("never blocks a check-out", async () => {
    const { professional, allocation } = await cast.confirmed();
    await cast.setClock(usualShift.startsAt);
    await professional.post(`/allocations/${allocation.id}/check-in`, fixAt());
    await measure("suspend", professional);
    await cast.setClock(usualShift.endsAt);
    expect(await professional.post(`/allocations/${allocation.id}/check-out`, fixAt())).toMatchObject({
      amountCents: 24_000,
    });
  });

  test("does not stop a credential from running out", async () => {
    const person = await validUntil("2027-02-10");
    await measure("suspend", person);
    await cast.setClock("2027-03-01T12:00:00-03:00");
    await measure("reinstate", person);
    expect((await person.get("/me")).professional).toMatchObject({
      verification: "pending",
      credentialStatus: "expired",
    });
  });

  test("outlives erasure as a keyed hash, which warns when the CPF returns", async () => {
    const { db } = world.ctx;
    const person = await cast.professional();
    await measure("suspend", person);
    await transact(world.ctx, (tx) => eraseCredentialsOf(tx, person.id));
    expect(await db.$count(credentialDocuments)).toBe(0);
    expect(await db.$count(history, eq(history.note, reason))).toBe(0);
    expect(JSON.stringify(await db.select().from(suspensions))).not.toMatch(
      new RegExp(`${person.profile.cpf}|${reason}`),
    );

    const { credential } = await cast.professional({ verified: false, cpf: person.profile.cpf });
    expect((await reviewer.get(`/review/credentials/${credential.id}`)).warnings).toContainEqual({
      kind: "suspended_cpf",
    });
  });
});

test("an organisation's suspension cancels its future shifts and frees its CNPJ", async () => {
  const { manager, professional, shift, allocation } = await cast.confirmed();
  const { id, cnpj } = manager.organisation;
  expect((await reviewer.get("/review/organisations?search=aurora")).items).toMatchObject([{ id }]);
  expect((await manager.send("post", `/review/organisations/${id}/suspend`, { reason })).status).toBe(403);
  await reviewer.post(`/review/organisations/${id}/suspend`, { reason });

  expect((await manager.get(`/shifts/${shift.id}`)).status).toBe("cancelled");
  expect((await professional.get(`/allocations/${allocation.id}`)).status).toBe("cancelled");
  await expect(cast.publishedShift(manager)).rejects.toThrow(/403/);
  expect((await reviewer.get(`/review/organisations?search=${cnpj}`)).items).toMatchObject([{ id, reason }]);

  await (await cast.newcomer("org_manager")).post("/organisations", { legalName: "A verdadeira", cnpj });
  expect(await reviewer.refusal("post", `/review/organisations/${id}/reinstate`, { reason })).toMatchObject({
    code: "cnpj_registered_since",
  });
});

test("a suspended organisation's managers read why, and ask the reviewers to look again", async () => {
  const manager = await cast.manager();
  const { id } = manager.organisation;
  const appeal = { reason: "The contract is now on file" };
  await manager.post(`/organisations/${id}/appeal`, appeal);
  expect(await told(reviewer, "organisation_appealed")).toEqual([]);
  await reviewer.post(`/review/organisations/${id}/suspend`, { reason });
  expect((await manager.get("/me")).organisation).toMatchObject({ suspensionReason: reason, appealedAt: null });

  await manager.post(`/organisations/${id}/appeal`, appeal);
  expect(await manager.refusal("post", `/organisations/${id}/appeal`, appeal)).toMatchObject({
    code: "already_appealed",
  });
  expect(await told(reviewer, "organisation_appealed")).toHaveLength(1);
  expect((await reviewer.get("/review/organisations")).items).toMatchObject([{ reason, appeal: appeal.reason }]);
  await reviewer.post(`/review/organisations/${id}/reinstate`, { reason });
  expect((await manager.get("/me")).organisation).toMatchObject({ suspensionReason: null, appealedAt: null });
});

describe("a confirmed shift that loses its cover", () => {
  const credential = { councilNumber: "123456-ENF" };
  const renew = async (person, terms) => cast.approveCredential(await cast.submitCredential(person, credential), terms);

  test.each([
    ["a suspension", (person) => measure("suspend", person)],
    ["a new check", (person) => measure("recheck", person)],
    ["a renewal that ends before it", (person) => renew(person, { validUntil: "2027-02-16" })],
    ["a renewal for less", (person) => renew(person, { specialties: ["nursing_technician"] })],
    [
      "a removal",
      async (person) => {
        await cast.submitCredential(person, { councilUf: "RJ" });
        await person.delete(`/credentials/${person.credential.id}`);
      },
    ],
  ])("by %s is marked, and the managers are told at once, once, by name", async (_, lose) => {
    const professional = await cast.professional({ name: "Zuleica Quaresma", credential });
    const { manager, allocation } = await cast.confirmed({ professional, ...nextWeek });
    expect(allocation.covered).toBe(true);
    await lose(professional);
    for (const viewer of [manager, professional]) {
      expect(await viewer.get(`/allocations/${allocation.id}`)).toMatchObject({ status: "confirmed", covered: false });
    }
    expect(JSON.stringify(await told(manager, "allocation_uncovered"))).toContain("Zuleica Quaresma");
    await cast.setClock("2027-02-17T01:00:00-03:00");
    expect(await told(manager, "allocation_uncovered")).toHaveLength(1);
  });

  test("is not one that an ordinary renewal still covers", async () => {
    const professional = await cast.professional({ credential });
    const { manager, allocation } = await cast.confirmed({ professional, ...nextWeek });
    await renew(professional, { validUntil: "2027-02-17" });
    expect((await manager.get(`/allocations/${allocation.id}`)).covered).toBe(true);
    expect(await told(manager, "allocation_uncovered")).toEqual([]);
  });
});

test("a new check keeps the date and specialties, and the directory says when they have expired", async () => {
  const person = await cast.professional({ verified: false });
  const first = await cast.approveCredential(person.credential, {
    validUntil: "2027-03-01",
    specialties: ["nursing_technician"],
  });
  await measure("recheck", person);
  expect(await cast.approveCredential(first)).toMatchObject({
    validUntil: "2027-03-01",
    specialties: first.specialties,
  });
  await cast.setClock("2027-03-02T09:00:00-03:00");
  expect((await reviewer.get("/review/professionals")).items).toMatchObject([{ standing: "expired" }]);
  expect((await reviewer.get(`/review/professionals/${person.id}`)).standing).toBe("expired");
});

test("capitals, accents and spacing in a name need no new review", async () => {
  const person = await cast.professional({ name: "ANA  DAVILA CONCEICAO" });
  await person.patch("/me", { name: "Ana D'Ávila Conceição" });
  expect(await person.get("/me")).toMatchObject({
    user: { name: "Ana D'Ávila Conceição" },
    professional: { verification: "verified" },
  });
});

test("a Pix key that is a corrected CPF follows it in onboarding, and is asked about afterwards", async () => {
  const [wrong, right] = ["52998224725", "11144477735"];
  const person = await cast.newcomer("professional");
  await person.post("/me/professional", {
    cpf: wrong,
    pixKeyType: "cpf",
    pixKey: wrong,
    specialties: ["nursing"],
    radiusKm: 20,
  });
  expect(await person.patch("/me/professional", { cpf: right })).toMatchObject({ pixKey: right });

  await cast.approveCredential(await cast.submitCredential(person));
  expect(await person.patch("/me/professional", { cpf: wrong })).toMatchObject({
    pixKey: right,
    verification: "pending",
  });
  expect(await told(person, "pix_key_is_old_cpf")).toHaveLength(1);
});

test("a removed credential leaves her list and the queue, with its documents, unless it is her last", async () => {
  const person = await cast.professional();
  const remove = ({ id }) => person.refusal("delete", `/credentials/${id}`);
  expect(await remove(person.credential)).toMatchObject({ status: 409, code: "last_credential" });
  await remove(await cast.submitCredential(person, { councilUf: "MG" }));
  expect((await reviewer.get("/review/credentials")).items).toEqual([]);

  await cast.approveCredential(await cast.submitCredential(person, { councilUf: "RJ" }));
  await remove(person.credential);
  expect((await person.get("/credentials")).items).toMatchObject([{ councilUf: "RJ" }]);
  expect(await reviewer.get(`/review/professionals/${person.id}`)).toMatchObject({
    standing: "verified",
    credentials: [{ councilUf: "RJ" }, { councilUf: "SP", replaced: true, documents: [] }],
  });
});
