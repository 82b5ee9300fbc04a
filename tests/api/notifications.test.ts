import { randomUUID } from "node:crypto";
import { addDays } from "date-fns/addDays";
import { addSeconds } from "date-fns/addSeconds";
import { eq } from "drizzle-orm";
import { afterAll, beforeEach, describe, expect, it } from "vitest";
import { users } from "@/drizzle/accounts";
import { shifts } from "@/drizzle/shifts";
import { transact } from "@/server/services/context";
import { sendNotice } from "@/server/services/notifications/send-notice";
import english from "@/shared/locales/en";
import { dayBefore, metresFromHospital } from "../support/cast";
import { upgradedRelease } from "../support/released";
import { startSmtp } from "../support/smtp";
import { withStandIn } from "../support/stand-in";

const smtp = await startSmtp();
afterAll(() => smtp.close());
const world = withStandIn({ SMTP_URL: smtp.url, MAIL_FROM: "avisos@example.com", PUBLIC_URL: "https://app.example/" });

async function alertedShifts(person) {
  const { items } = await person.get("/notifications?limit=100");
  return items.filter(({ kind }) => kind === "urgent_shift").map(({ payload }) => payload.shiftId);
}

/** Publishes, and waits for the alerts to have gone out. */
async function publish(manager, fields = {}) {
  const shift = await world.cast.publishedShift(manager, { urgent: true, ...fields });
  await world.cast.setClock(world.ctx.clock.now());
  return shift;
}

function send(person, fields = {}) {
  const message = {
    kind: "payout",
    notice: "from_a_later_version",
    recordType: "payout",
    recordId: randomUUID(),
    ...fields,
  };
  return transact(world.ctx, (tx) => sendNotice(tx, { userIds: [person.id] }, message as never));
}

describe("urgent alerts", () => {
  it("reach those who are verified, covered, of that specialty and within their own radius", async () => {
    const { cast } = world;
    const matches = [
      await cast.professional(),
      await cast.professional({ homePoint: metresFromHospital(99_900), radiusKm: 100 }),
    ];
    const others = [
      await cast.professional({ verified: false }),
      await cast.professional({ homePoint: metresFromHospital(3020), radiusKm: 3 }),
      await cast.professional({ specialties: ["elderly_caregiver"] }),
      await cast.professional({ credential: { councilNumber: "765432-TE" } }),
    ];
    const lapsing = await cast.professional({ verified: false });
    await cast.approveCredential(lapsing.credential, { validUntil: "2027-02-09" });
    const shift = await publish(await cast.manager());

    for (const person of matches) expect(await alertedShifts(person)).toEqual([shift.id]);
    for (const person of [...others, lapsing]) expect(await alertedShifts(person)).toEqual([]);
  });

  it("go out for a start within 12 hours, and not for a later one without the flag", async () => {
    const [manager, nurse] = [await world.cast.manager(), await world.cast.professional()];
    await publish(manager, { urgent: false });
    const soon = await publish(manager, {
      urgent: false,
      startsAt: "2027-02-09T19:00:00-03:00",
      endsAt: "2027-02-10T07:00:00-03:00",
    });
    expect(await alertedShifts(nurse)).toEqual([soon.id]);
  });

  it("alert a person once for a shift, however often it falls due", async () => {
    const [manager, nurse] = [await world.cast.manager(), await world.cast.professional()];
    const shift = await publish(manager);
    await manager.post(`/shifts/${shift.id}/publish`);
    await world.ctx.db
      .update(shifts)
      .set({ alertsDueAt: new Date(dayBefore) })
      .where(eq(shifts.id, shift.id));
    await world.cast.setClock(dayBefore);
    expect(await alertedShifts(nurse)).toEqual([shift.id]);
  });

  it("stop at ten until midnight at the person's home, and cap nothing else", async () => {
    const manaus = { lat: -3.1, lng: -60.02 };
    const manager = await world.cast.manager({ site: { point: manaus } });
    const nurse = await world.cast.professional({ homePoint: manaus });
    const published = await Promise.all(Array.from({ length: 12 }, () => publish(manager)));
    expect(await alertedShifts(nurse)).toHaveLength(10);

    await manager.post(`/shifts/${published[0].id}/invitations`, { professionalId: nurse.id });
    expect((await nurse.get("/notifications")).items[0].notice).toBe("invited_to_apply");

    await world.cast.setClock("2027-02-09T23:59:00-04:00");
    await publish(manager);
    expect(await alertedShifts(nurse)).toHaveLength(10);
    await world.cast.setClock("2027-02-10T00:00:00-04:00");
    await publish(manager);
    expect(await alertedShifts(nurse)).toHaveLength(11);
  });
});

describe("the inbox", () => {
  it("words a message in the reader's language, and leaves a site's name as it was typed", async () => {
    const name = "<b>São {{site}} $t(common.appName)</b>";
    const [manager, nurse] = [await world.cast.manager({ site: { name } }), await world.cast.professional()];
    await publish(manager);
    const read = async (language) =>
      (await nurse.send("get", "/notifications", undefined, { "accept-language": language })).body.items[0];

    expect(await read("en")).toMatchObject({
      title: `Urgent shift: ${english.common.specialty.nursing}`,
      body: `${name} needs someone on Wed 10 Feb, 19:00, for R$\u00a0240,00.`,
    });
    expect((await read("pt-BR")).title).toBe("Plantão urgente: Enfermeiro(a)");
  });

  it("reads an unknown notice as its kind", async () => {
    const person = await world.cast.newcomer("professional");
    const recordId = randomUUID();
    await send(person, { recordId });
    expect((await person.get("/notifications")).items).toMatchObject([
      { kind: "payout", title: "Payments", body: "Open it to see what changed.", payload: { payoutId: recordId } },
    ]);
  });

  it("pages newest first, and marks only the reader's own as read", async () => {
    const [person, other] = [await world.cast.newcomer("professional"), await world.cast.newcomer("org_manager")];
    for (const n of [1, 2, 3]) await send(person, { payload: { n } });
    await send(other);
    const first = await person.get("/notifications?limit=2");
    const rest = await person.get(`/notifications?limit=2&cursor=${first.nextCursor}`);
    expect([...first.items, ...rest.items].map(({ payload }) => payload.n)).toEqual([3, 2, 1]);
    expect(rest.nextCursor).toBeNull();

    await other.post("/notifications/read", { batchId: first.items[1].batchId });
    await person.post("/notifications/read", { batchId: first.items[0].batchId });
    expect(await person.get("/notifications/unread")).toEqual({ count: 2 });
    await person.post("/notifications/read");
    expect(await person.get("/notifications/unread")).toEqual({ count: 0 });
    expect(await other.get("/notifications/unread")).toEqual({ count: 1 });
  });

  it("keeps a question waiting until anyone deals with it, read or not, and only its latest telling", async () => {
    const { cast } = world;
    const { manager, professional, allocation, shift } = await cast.confirmed({ slots: 2 });
    const waiting = async () =>
      (await manager.get("/notifications?needsAnswer=true")).items.map(({ notice }) => notice);
    const applications = [];
    for (const applicant of [await cast.professional(), await cast.professional()])
      applications.push(await applicant.post(`/shifts/${shift.id}/applications`));
    await cast.setClock(shift.startsAt);
    const asked = { kind: "check_in", at: shift.startsAt, reason: "No GPS" };
    const request = await professional.post(`/allocations/${allocation.id}/time-requests`, asked);
    expect(await manager.get("/notifications/unread")).toEqual({ count: 2 });
    await manager.post("/notifications/read");
    expect(await waiting()).toEqual(["check_in_asked", "application_received"]);

    await manager.post(`/time-requests/${request.id}/confirm`);
    await manager.post(`/applications/${applications[0].id}/decline`);
    expect(await waiting()).toEqual(["application_received"]);
    await manager.post(`/applications/${applications[1].id}/confirm`);
    expect(await waiting()).toEqual([]);
  });

  it("counts many alike as one for the bell, and forgets messages after 90 days", async () => {
    const person = await world.cast.newcomer("professional");
    for (const n of [1, 2, 3, 4, 5]) await send(person, { payload: { n } });
    expect(await person.get("/notifications/unread?folded=true")).toEqual({ count: 1 });
    await world.cast.setClock(addDays(dayBefore, 90));
    await send(person, { payload: { n: 6 } });
    expect((await person.get("/notifications")).items).toHaveLength(6);
    await world.cast.setClock(addDays(dayBefore, 91));
    expect((await person.get("/notifications")).items).toMatchObject([{ payload: { n: 6 } }]);
  });

  it("opens as the first release left it, with the questions that are still open first", async () => {
    const { manager } = (await upgradedRelease()).people;
    const { items } = await manager.get("/notifications?needsAnswer=true&limit=100");
    const counted = (wanted) => items.filter(({ notice }) => notice === wanted).length;
    expect([counted("check_in_asked") > 0, counted("application_received")]).toEqual([true, 1]);
    const { items: rest } = await manager.get("/notifications?needsAnswer=false");
    expect(rest).toContainEqual(expect.objectContaining({ title: "New applicant", readAt: expect.any(String) }));
  }, 60_000);

  it("keeps the push token and the muted kinds, and refuses a kind that does not exist", async () => {
    const person = await world.cast.newcomer("professional");
    await person.put("/me/push-token", { pushToken: "live:1" });
    await person.put("/me/notification-choices", { mutedKinds: ["payout", "payout"] });
    expect(await person.refusal("put", "/me/notification-choices", { mutedKinds: ["spam"] })).toMatchObject({
      status: 422,
    });
    expect(await person.get("/me/notification-choices")).toEqual({ mutedKinds: ["payout"] });
    expect(await world.ctx.db.select().from(users).where(eq(users.id, person.id))).toMatchObject([
      { pushToken: "live:1" },
    ]);
  });
});

describe("alerts by e-mail", () => {
  beforeEach(() => void Object.assign(smtp, { mails: [], refuses: false }));
  const later = (seconds) => world.cast.setClock(addSeconds(world.ctx.clock.now(), seconds));

  async function asking() {
    const person = await world.cast.professional();
    await person.send("put", "/me/mail-alerts", { on: true }, { "accept-language": "pt-BR" });
    return person;
  }

  it("go once to those who asked and have not read or muted them, in their language and within the cap", async () => {
    const [manager, away, reading, muted] = [
      await world.cast.manager(),
      await asking(),
      await asking(),
      await asking(),
    ];
    await world.cast.professional();
    await muted.put("/me/notification-choices", { mutedKinds: ["urgent_shift"] });
    for (let published = 0; published < 11; published++) await publish(manager);
    await reading.post("/notifications/read");
    await later(30);
    await later(600);

    expect(smtp.mails.map(({ to }) => to)).toEqual(Array(10).fill(away.email));
    const [{ batchId }] = (await away.get("/notifications")).items;
    const { text } = smtp.mails.find((mail) => mail.text.includes(`https://app.example/inbox?open=${batchId}`));
    expect(text).toContain("Hospital Aurora precisa de alguém");
  });

  it("are tried again after a failure, unless the shift has gone meanwhile or she has stopped them", async () => {
    const [manager, nurse, stopping] = [await world.cast.manager(), await asking(), await asking()];
    smtp.refuses = true;
    const [, cancelled] = [await publish(manager), await publish(manager)];
    await later(30);
    await manager.post(`/shifts/${cancelled.id}/cancel`);
    expect(await stopping.put("/me/mail-alerts", { on: false })).toEqual({ available: true, on: false });
    smtp.refuses = false;
    await later(300);
    expect(smtp.mails).toMatchObject([{ to: nurse.email }]);
  });
});
