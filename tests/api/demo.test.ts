import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { addMinutes } from "date-fns/addMinutes";
import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";
import { professionals, users } from "@/drizzle/accounts";
import { allocations } from "@/drizzle/allocations";
import { shifts } from "@/drizzle/shifts";
import { HeldClock } from "@/server/clock";
import { startDemo } from "@/server/demo/start-demo";
import { topUp } from "@/server/demo/top-up";
import { readSettings } from "@/server/settings";
import { demoPassword } from "@/shared/contracts/demo";
import { checkInWindowRefusal } from "@/shared/rules/check-in";
import { scheduleOf } from "@/shared/rules/schedule";
import { specialties } from "@/shared/rules/vocabulary";
import { fixAt } from "@/tests/support/cast";
import { Client } from "@/tests/support/client";
import { withStandIn } from "@/tests/support/stand-in";
import { createTestDatabase, postgresUrl } from "@/tests/support/test-database";

// One demo lives through these tests, in order, as seeding it is slow.
describe("a demo", { timeout: 240_000 }, () => {
  const clock = new HeldClock();
  let server, database, folder;

  async function start() {
    const environment = { PORT: "0", DATA_DIR: folder, DATABASE_URL: database?.url };
    server = await startDemo(readSettings("demo", environment), clock);
  }
  async function restartAfter(minutes) {
    await server.close();
    pass(minutes);
    await start();
  }
  const pass = (minutes) => clock.hold(addMinutes(clock.now(), minutes));
  const counts = () => Promise.all([users, shifts, allocations].map((table) => server.ctx.db.$count(table)));

  async function tap(account) {
    const client = new Client(`${server.url}/api/v1`);
    const { accessToken, user } = await client.post("/auth/demo", { account });
    return Object.assign(client, { accessToken, id: user.id, email: user.email });
  }
  const opensNow = (shift) => !checkInWindowRefusal(scheduleOf(shift), clock.now());
  const readyFor = async (nurse) =>
    (await nurse.get("/allocations?status=confirmed")).items.find(({ shift }) => opensNow(shift));
  const toApplyTo = async (nurse) =>
    (await nurse.get("/shifts")).items.find((shift) => shift.site.name === "Ambulatório Aurora" && opensNow(shift));

  async function workAMinute(nurse, { id, shift }) {
    await nurse.post(`/allocations/${id}/check-in`, fixAt(shift.site.point));
    pass(1);
    await nurse.post(`/allocations/${id}/check-out`, fixAt(shift.site.point));
  }

  async function finishCoreJob() {
    const [nurse, manager] = [await tap("nurse"), await tap("manager")];
    const application = await nurse.post(`/shifts/${(await toApplyTo(nurse)).id}/applications`);
    const allocation = await manager.post(`/applications/${application.id}/confirm`);
    await workAMinute(nurse, allocation);
    await manager.post(`/allocations/${allocation.id}/approve`);
    await expect
      .poll(async () => (await nurse.get(`/payouts?allocationId=${allocation.id}`)).items, { timeout: 30_000 })
      .toMatchObject([{ status: "paid", amountCents: 400 }]);
  }

  async function expectFullyStocked() {
    const [nurse, manager, reviewer] = [await tap("nurse"), await tap("manager"), await tap("reviewer")];
    expect(await readyFor(nurse)).toBeDefined();
    expect(await toApplyTo(nurse)).toBeDefined();
    expect((await nurse.get("/shifts")).items.length).toBeGreaterThan(10);
    const dashboard = await manager.get("/organisation/dashboard");
    expect(dashboard).toMatchObject({ checkedIn: 2, late: 1 });
    expect(dashboard.applicantsWaiting).toBeGreaterThan(0);
    // The timed rules may still be approving what fell due during a pause.
    // Whoever asked for a leaving time is flagged too, but only from two hours after her shift.
    const flagged = async () =>
      (await manager.get("/allocations?status=checked_out")).items.filter(
        ({ flags, timeRequests }) => flags.length > 0 && timeRequests.length === 0,
      );
    await expect.poll(flagged, { timeout: 30_000, interval: 250 }).toHaveLength(1);
    expect(await manager.get("/approvals/summary")).toMatchObject({ disputedCount: 1 });
    expect((await reviewer.get("/review/credentials")).items).toHaveLength(3);
    expect((await (await tap("refusedKey")).get("/payouts?status=failed")).items).toHaveLength(1);
    for (const account of ["pixCodeManager", "bankFileManager"]) {
      expect((await (await tap(account)).get("/payouts?status=pending")).items.length).toBeGreaterThan(1);
    }
  }

  beforeAll(async () => {
    vi.spyOn(console, "log").mockReturnValue();
    folder = await mkdtemp(join(tmpdir(), "plantonista-demo-"));
    database = postgresUrl ? await createTestDatabase() : undefined;
    // Two minutes before a month ends in São Paulo.
    clock.hold(new Date("2027-03-31T23:58:00-03:00"));
    await start();
  }, 240_000);
  afterAll(async () => {
    await server?.close();
    await database?.drop();
    await rm(folder, { recursive: true });
  });

  test("opens with something waiting for every role", expectFullyStocked);

  test("has every specialty, three time zones, months of history and no real Pix key", async () => {
    const { db } = server.ctx;
    const offered = (await db.select().from(shifts)).filter(({ status }) => status === "open");
    expect(new Set(offered.map(({ specialty }) => specialty))).toEqual(new Set(specialties));
    const zones = (await db.select().from(professionals)).map(({ homeTimeZone }) => homeTimeZone);
    expect(new Set(zones).size).toBe(3);
    for (const { pixKey } of await db.select().from(professionals)) expect(pixKey).toMatch(/@example\.com$/);
    const paid = (await (await tap("nurse")).get("/payouts?status=paid&limit=50")).items;
    expect(new Set(paid.map(({ paidAt }) => paidAt.slice(0, 7))).size).toBeGreaterThanOrEqual(4);
  });

  test("gains nothing from a restart, or from three idle hours, and stays ready throughout", async () => {
    const before = await counts();
    await restartAfter(0);
    for (let step = 0; step < 36; step++) {
      pass(5);
      const nurse = await tap("nurse");
      expect([await readyFor(nurse), await toApplyTo(nurse)]).not.toContain(undefined);
    }
    expect(await counts()).toEqual(before);
  });

  test("lets a newcomer work the ready shift and the whole core job, and then has another ready", async () => {
    await restartAfter(60);
    const nurse = await tap("nurse");
    await workAMinute(nurse, await readyFor(nurse));
    await finishCoreJob();
    await restartAfter(0);
    expect(await readyFor(await tap("nurse"))).toBeDefined();
  });

  test.each([9.5 * 60, 3 * 24 * 60 + 7 * 60, 40 * 24 * 60, 400 * 24 * 60])(
    "is whole again after a pause of %i minutes",
    async (minutes) => {
      await restartAfter(minutes);
      await expectFullyStocked();
      await finishCoreJob();
    },
  );

  test("replaces the nurse's two shifts after she is declined and released", async () => {
    await restartAfter(60);
    const [nurse, manager] = [await tap("nurse"), await tap("manager")];
    const application = await nurse.post(`/shifts/${(await toApplyTo(nurse)).id}/applications`);
    await manager.post(`/applications/${application.id}/decline`);
    await manager.post(`/allocations/${(await readyFor(nurse)).id}/release`, { reason: "O paciente desmarcou." });
    expect(await readyFor(await tap("nurse"))).toBeDefined();
    await finishCoreJob();
  });

  test("recovers from suspensions, an emptied queue and a changed password", async () => {
    const [nurse, manager, reviewer] = [await tap("nurse"), await tap("manager"), await tap("reviewer")];
    const reason = "Só para ver o que acontece.";
    await reviewer.post(`/review/professionals/${nurse.id}/suspend`, { reason });
    await reviewer.post(`/review/organisations/${(await manager.get("/me")).organisation.id}/suspend`, { reason });
    for (const { id } of (await reviewer.get("/review/credentials")).items) {
      await reviewer.post(`/review/credentials/${id}/reject`, { reason });
    }
    await manager.put("/me/password", { password: demoPassword, newPassword: "outra-senha-1" });

    await restartAfter(60);
    await expectFullyStocked();
    await finishCoreJob();
    const byForm = new Client(`${server.url}/api/v1`, { email: manager.email, password: demoPassword });
    expect(await byForm.signIn()).toMatchObject({ id: manager.id });
  });

  test("brings back a deleted account at the next tap", async () => {
    pass(60);
    const deleted = await tap("nurse");
    await deleted.delete("/me", { password: demoPassword });
    const nurse = await tap("nurse");
    expect(nurse.id).not.toBe(deleted.id);
    expect(await readyFor(nurse)).toBeDefined();
    await finishCoreJob();
  });
});

describe("outside the demo", () => {
  const world = withStandIn();

  test("there is no one-tap sign-in", async () => {
    const account = "nurse";
    expect(await world.cast.nobody.refusal("post", "/auth/demo", { account })).toMatchObject({ status: 404 });
  });

  test("a seeding that is interrupted leaves nothing", { timeout: 240_000 }, async () => {
    const interrupt = (stage) => {
      if (stage.includes("(2/4)")) throw new Error("Interrupted");
    };
    await expect(topUp(world.ctx, interrupt)).rejects.toThrow("Interrupted");
    expect(await world.ctx.db.$count(users)).toBe(0);
  });
});
