import { generateCnpj } from "@brazilian-utils/brazilian-utils/generate-cnpj";
import { sql } from "drizzle-orm";
import { describe, expect, it, onTestFinished } from "vitest";
import { transact } from "@/server/services/context";
import { refreshScreens } from "@/server/services/signals";
import { readSettings } from "@/server/settings";
import { startStandIn } from "@/server/stand-in/start-stand-in";
import { Cast, dayBefore, hospitalPoint } from "../support/cast";
import { listen } from "../support/listener";
import { withStandIn } from "../support/stand-in";
import { createTestDatabase, postgresUrl } from "../support/test-database";

const world = withStandIn();
const patiently = { timeout: 20_000 };
const listenAs = (person) => listen(world.url, person.accessToken);
const tell = (audience, topics) => transact(world.ctx, async (tx) => refreshScreens(tx, audience, topics));
const ended = (heard) => expect.poll(() => heard.socket.connected, patiently).toBe(false);

/** Signals arrive in order, so whatever was said before this one has been heard by the time that it is. */
async function drain(person, heard) {
  await tell({ userIds: [person.id] }, ["ratings"]);
  await expect.poll(() => heard.topics.at(-1), patiently).toBe("ratings");
  heard.topics.pop();
}

describe("the live connection", () => {
  it.each([undefined, "", "not-a-token", { token: 1 }])("refuses the token %j", async (token) => {
    await expect(listen(world.url, token)).rejects.toThrow("signed_out");
  });

  it("tells an application to its two sides, and to nobody else", async () => {
    const { cast } = world;
    const people = [
      await cast.manager(),
      await cast.professional(),
      await cast.manager(),
      await cast.professional(),
      await cast.reviewer(),
    ];
    const [manager, professional] = people;
    const shift = await cast.publishedShift(manager);
    const ears = await Promise.all(people.map(listenAs));
    await professional.post(`/shifts/${shift.id}/applications`);
    for (const [index, person] of people.entries()) await drain(person, ears[index]);

    const [desk, phone, ...strangers] = ears;
    expect(desk.topics).toContain("applications");
    expect(desk.messages).toMatchObject([
      { kind: "application_update", recordId: shift.id, wording: { en: { title: "New applicant" } } },
    ]);
    expect(phone.topics).toContain("applications");
    for (const stranger of strangers) expect([stranger.topics, stranger.messages]).toEqual([[], []]);
  });

  it("keeps the reviewers' news to reviewers, and sends news for absent people to nobody", async () => {
    const [reviewer, professional] = [await world.cast.reviewer(), await world.cast.newcomer("professional")];
    const [staff, phone] = [await listenAs(reviewer), await listenAs(professional)];
    await tell({ reviewers: true }, ["cases"]);
    await tell({ userIds: [] }, ["payouts"]);
    await drain(reviewer, staff);
    await drain(professional, phone);
    expect([staff.topics, phone.topics]).toEqual([["cases"], []]);
  });

  it("refreshes the inbox without a push for a muted kind", async () => {
    const [manager, professional] = [await world.cast.manager(), await world.cast.professional()];
    await professional.put("/me/notification-choices", { mutedKinds: ["urgent_shift"] });
    const phone = await listenAs(professional);
    await world.cast.publishedShift(manager, { urgent: true });
    await expect.poll(() => phone.topics, patiently).toContain("notifications");
    expect(phone.messages).toEqual([]);
    expect((await professional.get("/notifications")).items[0]).toMatchObject({ kind: "urgent_shift", muted: true });
  });

  it("ends with the sign-in that opened it, and with no other", async () => {
    const person = await world.cast.newcomer("professional");
    const { refreshToken, accessToken } = person;
    const first = await listenAs(person);
    await person.signIn();
    const second = await listenAs(person);
    await person.post("/auth/sign-out", { refreshToken });
    await ended(first);
    await drain(person, second);
    await expect(listen(world.url, accessToken)).rejects.toThrow("signed_out");
  });

  it("ends when its token does", async () => {
    const heard = await listenAs(await world.cast.newcomer("professional"));
    await world.cast.setClock(Date.parse(dayBefore) + 15 * 60_000);
    await ended(heard);
  });

  it("follows a manager into a new organisation", async () => {
    const manager = await world.cast.newcomer("org_manager");
    const desk = await listenAs(manager);
    const organisation = await manager.post("/organisations", { legalName: "Clínica Sol", cnpj: generateCnpj() });
    await tell({ orgId: organisation.id }, ["payouts"]);
    await drain(manager, desk);
    expect(desk.moves).toBe(1);
    expect(desk.topics).toContain("payouts");
  });

  it("stops telling a manager who has been removed", async () => {
    const [owner, second] = [await world.cast.manager(), await world.cast.newcomer("org_manager")];
    await second.post("/invites/accept", { code: (await owner.post("/invites")).code });
    const desk = await listenAs(second);
    await owner.delete(`/managers/${second.id}`);
    await tell({ orgId: owner.organisation.id }, ["payouts"]);
    await drain(second, desk);
    expect(desk.topics).not.toContain("payouts");
  });
});

describe.runIf(postgresUrl)("two processes on one PostgreSQL", () => {
  async function twoServers() {
    const database = await createTestDatabase();
    const settings = { ...readSettings("stand-in", { PORT: "0", LOG_LEVEL: "silent" }), secret: "s".repeat(48) };
    const servers = [await startStandIn(settings, database.url), await startStandIn(settings, database.url)];
    onTestFinished(async () => {
      await Promise.all(servers.map((server) => server.close()));
      await database.drop();
    });
    const casts = servers.map(({ url }) => new Cast(url));
    for (const cast of casts) await cast.setClock(dayBefore);
    return { servers, casts };
  }

  it("caps racing publishes at ten, and pushes each once through the other process", async () => {
    const { servers, casts } = await twoServers();
    const nurses = [await casts[0].professional(), await casts[0].professional({ homePoint: hospitalPoint })];
    const managers = [await casts[0].manager(), await casts[1].manager()];
    const phone = await listen(servers[1].url, nurses[0].accessToken);
    await Promise.all(
      Array.from({ length: 24 }, (_, n) => casts[n % 2].publishedShift(managers[n % 2], { urgent: true })),
    );
    await Promise.all(casts.map((cast) => cast.setClock(dayBefore)));

    for (const nurse of nurses) {
      const alerts = (await nurse.get("/notifications")).items.filter(({ kind }) => kind === "urgent_shift");
      expect(new Set(alerts.map(({ recordId }) => recordId)).size).toBe(10);
      expect(alerts).toHaveLength(10);
    }
    await expect.poll(() => phone.messages, patiently).toHaveLength(10);
  });

  it("has its clients reconnect after it lost the database's signals", async () => {
    const { servers, casts } = await twoServers();
    const heard = await listen(servers[1].url, (await casts[0].newcomer("professional")).accessToken);
    await servers[0].ctx.db.execute(
      sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'listen %'`,
    );
    await ended(heard);
  });
});

it("closes with clients still connected", async () => {
  const server = await startStandIn(readSettings("stand-in", { PORT: "0" }));
  const heard = await listen(server.url, (await new Cast(server.url).newcomer("professional")).accessToken);
  await server.close();
  await ended(heard);
});
