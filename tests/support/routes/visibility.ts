// The half of the access table that says which fields of a person and a home each viewer may get, from any route.
// Markers are planted in the scene, and access.test.ts looks for them in every reply, file and notice.
import { sql } from "drizzle-orm";
import { strFromU8, unzipSync } from "fflate";
import { pdfText } from "../exports";
import { reason, type RouteTable, type Sample } from "../route-samples";
import { endToEndId, sceneTime } from "../scene";

const markers = {
  "home.name": /Zuleica/i,
  "home.address": /Jabuticabeiras/i,
  "home.point": /23\.557213|46\.669217/,
  "home.contact": /Xisto|97531.?8642/i,
  "home.texts": /traqueostomia/i,
  // She has worked at the home.
  "worker.surname": /Wanderley/i,
  "worker.number": /\b7654301\b/,
  "worker.phone": /98642.?7501/,
  // She has applied, and no more.
  "applicant.surname": /Apolinario/i,
  "applicant.number": /\b7654302\b/,
  "applicant.phone": /98642.?7502/,
  // She was found, alerted and invited, and has answered nothing.
  "stranger.firstName": /Sebastiana/i,
  "stranger.surname": /Quaresma/i,
  "stranger.number": /\b7654303\b/,
  "stranger.phone": /98642.?7503/,
  // She opted out of search, and was alerted.
  "unlisted.name": /Ursula|Uchoa/i,
  "unlisted.number": /\b7654304\b/,
  "unlisted.phone": /98642.?7504/,
};

const allOf = (subject = "") => Object.keys(markers).filter((field) => field.startsWith(subject));

/** Whoever is not named here gets none. */
const sees: Record<string, string[]> = {
  manager: [...allOf("home"), ...allOf("worker"), "applicant.surname", "applicant.number", "stranger.firstName"],
  otherManager: ["stranger.firstName"],
  reviewer: allOf(),
  professional: [...allOf("home"), ...allOf("worker")],
  otherProfessional: ["home.texts"],
  applicant: ["home.texts", ...allOf("applicant")],
  stranger: ["home.texts", ...allOf("stranger")],
  released: ["home.texts"],
};

/** What a route's own act entitles its caller to. */
const earns: Record<string, typeof sees> = { "post /applications/:id/confirm": { manager: ["applicant.phone"] } };

export const maySee = (viewer, field, route) =>
  [sees, earns[route]].some((granted) => granted?.[viewer]?.includes(field));

/** Those who try every route on the marked records, with their roles. */
export const onlookers = {
  nobody: undefined,
  unverified: "professional",
  stranger: "professional",
  applicant: "professional",
  released: "professional",
  manager: "org_manager",
  otherManager: "org_manager",
  suspendedManager: "org_manager",
};

async function textIn(body) {
  if (!Buffer.isBuffer(body)) return JSON.stringify(body);
  if (body.indexOf("%PDF") === 0) return pdfText(body);
  if (body.indexOf("PK\x03\x04") !== 0) return `${body}`;
  return Object.values(unzipSync(body))
    .map((part) => strFromU8(part))
    .join();
}

export async function fieldsIn({ body, headers = new Headers() }) {
  const text = `${headers.get("content-disposition")} ${await textIn(body)}`;
  return allOf().filter((field) => markers[field].test(text));
}

export const table: RouteTable = {};

/** Turns the scene's site into a home, as after an upgrade, so that all its earlier records and notices are tested too. */
export async function arrange({ manager, professional, people, suspended }, { cast, ctx }) {
  await cast.setClock(sceneTime);
  const [applicant, stranger, unlisted, released, unverified] = await Promise.all(
    [true, true, true, true, false].map((verified) => cast.professional({ verified })),
  );
  await unlisted.patch("/me/professional", { findable: false });
  const names = ["Ana Wanderley", "Alice Apolinario", "Sebastiana da\u00a0Quaresma", "Ursula Uchoa"];
  for (const [index, { id }] of [professional, applicant, stranger, unlisted].entries()) {
    await ctx.db.execute(
      sql`update users set name = ${names[index]}, phone = ${`+551198642750${index + 1}`} where id = ${id}`,
    );
    await ctx.db.execute(sql`update credentials set council_number = ${`765430${index + 1}`} where user_id = ${id}`);
  }
  const { id: siteId, name: formerName } = manager.site;
  await ctx.db.execute(sql`update sites set name = 'Dona Zuleica', address = 'Rua das Jabuticabeiras, 7',
    lat = -23.557213, lng = -46.669217, contact_name = 'Xisto', contact_phone = '+5511975318642' where id = ${siteId}`);
  await ctx.db.execute(sql`update notifications set payload = jsonb_set(payload, '{site}', '"Dona Zuleica"')
    where payload ->> 'site' = ${formerName} and user_id = ${professional.id}`);
  await manager.patch(`/sites/${siteId}`, { kind: "home", neighbourhood: "Sumaré" });

  const hours = { startsAt: "2027-02-25T07:00:00-03:00", endsAt: "2027-02-25T19:00:00-03:00" };
  const shift = await cast.publishedShift(manager, { ...hours, urgent: true });
  await ctx.db.execute(
    sql`update shifts set description = 'Traqueostomia', requirements = 'Traqueostomia' where site_id = ${siteId}`,
  );
  await cast.setClock(sceneTime);
  await manager.post(`/shifts/${shift.id}/invitations`, { professionalId: stranger.id });
  const application = await applicant.post(`/shifts/${shift.id}/applications`);
  const { id: chosenId } = await released.post(`/shifts/${shift.id}/applications`);
  const allocation = await manager.post(`/applications/${chosenId}/confirm`);
  await manager.post(`/allocations/${allocation.id}/release`, { reason });
  // Paid for the release, so that the home is in her earnings, receipts and exports.
  await manager.post(`/allocations/${allocation.id}/extras`, { kind: "cancellation", amountCents: 5000, reason });
  const [payout] = (await manager.get(`/payouts?allocationId=${allocation.id}`)).items;
  const transfer = await manager.post("/transfers", { payoutIds: [payout.id] });
  await manager.post(`/transfers/${transfer.id}/payment`, { endToEndId: endToEndId(7654) });

  const viewers = { ...people, applicant, stranger, released, unverified, suspendedManager: suspended.manager };
  await suspended.manager.signIn();
  const persons = [applicant.id, stranger.id, unlisted.id];
  const idsAfter = {
    shifts: [shift.id],
    sites: [siteId, people.otherManager.site.id, suspended.manager.site.id],
    applications: [application.id],
    allocations: [allocation.id],
    payouts: [payout.id],
    transfers: [transfer.id],
    organisations: [manager.organisation.id],
    professionals: persons,
    team: persons,
  };

  /** A path that names a kind of record not listed above is tried with every marked id. */
  function samplesLike({ method, path }, sample: Sample): Sample[] {
    const kind = /([\w-]+)\/:/.exec(path)?.[1];
    if (!kind) return method === "get" ? [sample] : [];
    return (idsAfter[kind] ?? Object.values(idsAfter).flat()).map((id) => ({
      ...sample,
      ids: [id, ...sample.ids.slice(1)],
    }));
  }

  /** Professionals' notices that hold a marker. Live messages and e-mail are worded from these same values. */
  async function markedNotices() {
    await cast.setClock(sceneTime);
    const { rows } = await ctx.db.execute(sql`select notice, record_type, payload::text
      from notifications join professionals using (user_id)`);
    return rows.filter(({ payload }) => Object.values(markers).some((marker) => marker.test(payload)));
  }

  return { marked: { people: viewers, samplesLike, markedNotices } };
}
