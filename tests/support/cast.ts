import { randomUUID } from "node:crypto";
import { generateCnpj } from "@brazilian-utils/brazilian-utils/generate-cnpj";
import { generateCpf } from "@brazilian-utils/brazilian-utils/generate-cpf";
import sharp from "sharp";
import { pointAt } from "@/shared/rules/distance";
import { Client } from "./client";

export const password = "plantão-seguro-1";
export const hospitalPoint = { lat: -23.5572, lng: -46.6692 };
export const metresFromHospital = (metres) => pointAt(hospitalPoint, metres, 90);

/** 09:00 in São Paulo, on the day before the usual shift. */
export const dayBefore = "2027-02-09T09:00:00-03:00";

/** 19:00 to 07:00 in São Paulo, for R$ 240,00. */
export const usualShift = {
  specialty: "nursing",
  startsAt: "2027-02-10T19:00:00-03:00",
  endsAt: "2027-02-11T07:00:00-03:00",
  payCents: 24_000,
  slots: 1,
  description: "Adult ICU, ten beds.",
  requirements: "One year in intensive care.",
  urgent: false,
};

let serial = 0;

/** A picture that no other call has made, so that it raises no warning of a shared file. */
export function documentPhoto() {
  serial++;
  const size = { width: 640 + (serial % 400), height: 400 + Math.floor(serial / 400) };
  return sharp({ create: { ...size, channels: 3, background: "lightblue" } })
    .jpeg()
    .toBuffer();
}

export function formWith(fields, fileField, ...files) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) if (value !== undefined) form.append(name, `${value}`);
  for (const file of files) form.append(fileField, new Blob([file]), "file");
  return form;
}

/** The body of a check-in or check-out. */
export function fixAt(point = hospitalPoint, fields = {}) {
  return { eventId: randomUUID(), point, accuracyM: 10, ...fields };
}

/** Makes people and records through the HTTP API of a stand-in, as its users would. */
export class Cast {
  readonly nobody: Client;
  readonly controls: Client;
  private staff;

  constructor(readonly url: string) {
    this.nobody = this.clientFor();
    this.controls = new Client(`${url}/stand-in`);
  }

  /** Holds the clock there and runs every timed rule that is due. */
  setClock(now) {
    return this.controls.post("/clock", { now: new Date(now).toISOString() });
  }

  protected clientFor(account?) {
    return new Client(`${this.url}/api/v1`, account);
  }

  protected async signedIn(email) {
    const client = this.clientFor({ email, password });
    const user = await client.signIn();
    return Object.assign(client, { id: user.id, name: user.name, email, password });
  }

  /** An account that has not been through onboarding. */
  async newcomer(role, { name = "Ana Souza", phone = "(11) 98765-4321", email = `${randomUUID()}@example.com` } = {}) {
    await this.nobody.post("/auth/sign-up", { email, password, role, name, phone });
    return this.signedIn(email);
  }

  async reviewer() {
    const email = `${randomUUID()}@example.com`;
    await this.controls.post("/reviewers", { email, password, name: "Rita Revisora" });
    return this.signedIn(email);
  }

  async submitCredential(professional, fields = {}) {
    const usual = { councilType: "COREN", councilNumber: `${100_000 + ++serial}-ENF`, councilUf: "SP" };
    return professional.post("/credentials", formWith({ ...usual, ...fields }, "document", await documentPhoto()));
  }

  async approveCredential(credential, fields = {}) {
    const reviewer = await (this.staff ??= this.reviewer());
    const check = { nameMatches: true, standing: "regular" };
    return reviewer.post(`/review/credentials/${credential.id}/approve`, { check, ...fields });
  }

  /** A verified nurse who lives 2 km from the hospital, unless told otherwise. */
  async professional({ name = "Ana Souza", verified = true, credential: credentialFields = {}, ...fields } = {}) {
    const client = await this.newcomer("professional", { name });
    const profile = await client.post("/me/professional", {
      cpf: generateCpf(),
      specialties: ["nursing"],
      pixKeyType: "email",
      pixKey: `pix-${randomUUID()}@example.com`,
      radiusKm: 20,
      homePoint: metresFromHospital(2000),
      ...fields,
    });
    const credential = await this.submitCredential(client, credentialFields);
    if (verified) await this.approveCredential(credential);
    return Object.assign(client, { profile, credential });
  }

  /** A manager with an organisation and one confirmed site. */
  async manager({
    name = "Marcos Lima",
    legalName = "Hospital Aurora Ltda",
    cnpj = generateCnpj(),
    site: siteFields = {},
  } = {}) {
    const client = await this.newcomer("org_manager", { name, phone: "(11) 3456-7890" });
    const organisation = await client.post("/organisations", { legalName, cnpj });
    const address = "Av. Doutor Arnaldo, 100, São Paulo, SP";
    const site = await client.post("/sites", { name: "Hospital Aurora", address, point: hospitalPoint, ...siteFields });
    return Object.assign(client, { organisation, site });
  }

  async publishedShift(manager, fields = {}) {
    const draft = await manager.post("/shifts", { ...usualShift, siteId: manager.site.id, ...fields });
    return manager.post(`/shifts/${draft.id}/publish`);
  }

  /** A confirmed allocation on the usual shift, with whoever is given or with new people. */
  async confirmed({ manager = undefined, professional = undefined, ...shiftFields } = {}) {
    manager ??= await this.manager();
    professional ??= await this.professional();
    const shift = await this.publishedShift(manager, shiftFields);
    const application = await professional.post(`/shifts/${shift.id}/applications`);
    const allocation = await manager.post(`/applications/${application.id}/confirm`);
    return { manager, professional, shift, application, allocation };
  }

  /** The same, checked in at the start and out after `minutes`. The clock is left at the check-out. */
  async worked({ minutes = undefined, ...fields } = {}) {
    const job = await this.confirmed(fields);
    const { professional, manager, shift } = job;
    const path = `/allocations/${job.allocation.id}` as const;
    await this.setClock(shift.startsAt);
    await professional.post(`${path}/check-in`, fixAt(manager.site.point));
    await this.setClock(minutes === undefined ? shift.endsAt : Date.parse(shift.startsAt) + minutes * 60_000);
    return { ...job, allocation: await professional.post(`${path}/check-out`, fixAt(manager.site.point)) };
  }
}
