// The phone's own API client and session, against the stand-in. Only the device's two stores are played by maps.
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { deleteMe, readMe, signIn } from "@/shared/contracts/accounts";
import { createSite, listSites, renameOrganisation } from "@/shared/contracts/organisations";
import { dayBefore, hospitalPoint } from "../support/cast";
import { device, launch, resetDevice } from "../support/phone";
import { withStandIn } from "../support/stand-in";

const world = withStandIn();
const fault = (fields) => world.cast.controls.post("/faults", fields);
const hoursLater = (hours) => Date.parse(dayBefore) + hours * 3_600_000;
const ward = { name: "Ala Norte", address: "Rua Augusta, 100, São Paulo, SP", point: hospitalPoint };

async function launchAs(person) {
  const app = await launch(world.url);
  await app.enter(await app.call(signIn, { body: person.account }));
  return app;
}

function readForOffline(app) {
  const queryFn = () => app.call(readMe, {});
  return app.queryClient.fetchQuery({ queryKey: ["me"], queryFn, meta: { offline: true }, staleTime: 0, retry: false });
}

beforeEach(resetDevice);
afterEach(() => vi.unstubAllEnvs());

describe("tokens", () => {
  it("stays signed in when five calls get 401 after 12 h and the refresh reply is lost", async () => {
    const ana = await world.cast.newcomer("professional");
    const app = await launchAs(ana);
    const fiveCalls = () => Promise.allSettled([1, 2, 3, 4, 5].map(() => app.call(readMe, {})));
    await world.cast.setClock(hoursLater(12));
    // The delay lets all five get their 401. A second refresh would meet no fault, and its caller would succeed.
    await fault({ path: "/auth/refresh", delayMs: 1500, drop: true, times: 1 });

    expect(await fiveCalls()).toMatchObject(Array(5).fill({ reason: { name: "Unreachable" } }));
    expect(app.useSession.getState().account?.id).toBe(ana.id);

    await world.cast.setClock(hoursLater(24));
    expect(await fiveCalls()).toMatchObject(Array(5).fill({ value: { user: { id: ana.id } } }));
  });

  it("signs out on a refused refresh, but not on a failing server", async () => {
    const app = await launchAs(await world.cast.newcomer("professional"));
    await world.cast.setClock(hoursLater(1));
    await fault({ path: "/auth/refresh", status: 500, times: 1 });
    await expect(app.call(readMe, {})).rejects.toMatchObject({ status: 500 });
    expect(app.useSession.getState().account).toBeDefined();

    await fault({ path: "/auth/refresh", status: 401, times: 1 });
    await expect(app.call(readMe, {})).rejects.toMatchObject({ code: "signed_out" });
    expect(app.useSession.getState()).toEqual({ account: undefined, endedBy: "expired" });
    expect(device.keychain.size).toBe(0);
  });

  it("deletes nothing while the secure store throws, and goes on once it answers", async () => {
    const ana = await world.cast.newcomer("professional");
    await launchAs(ana);
    device.keychainBroken = true;
    const app = await launch(world.url);
    await expect(app.call(readMe, {})).rejects.toMatchObject({ name: "Unreachable" });

    device.keychainBroken = false;
    expect((await app.call(readMe, {})).user.id).toBe(ana.id);
  });

  it("asks for a sign-in when the secure store stays broken, and keeps the draft for the same user only", async () => {
    const ana = await world.cast.newcomer("professional");
    (await launchAs(ana)).writeDraft("form", { cpf: "529", password: "secret" });
    device.keychainBroken = true;

    const app = await launch(world.url);
    await expect(app.call(readMe, {})).rejects.toThrow("secure storage");
    const later = vi.spyOn(Date, "now").mockReturnValue(Date.now() + 6 * 60_000);
    await expect(app.call(readMe, {}).finally(() => later.mockRestore())).rejects.toThrow();
    expect(app.useSession.getState()).toEqual({ account: undefined, endedBy: "expired" });
    expect((await launchAs(await world.cast.newcomer("professional"))).readDraft("form")).toBeUndefined();

    const again = await launchAs(ana);
    expect((await again.call(readMe, {})).user.id).toBe(ana.id);
    expect(again.readDraft("form")).toEqual({ cpf: "529" });
  });

  it("signs in again on its owner's phone while a stranger's guesses are refused", async () => {
    const ana = await world.cast.newcomer("professional");
    await (await launchAs(ana)).leave();
    const guess = () => world.cast.nobody.refusal("post", "/auth/sign-in", { ...ana.account, password: "wrong" });
    while ((await guess()).status !== 429);

    const app = await launch(world.url);
    await app.enterWithPassword(ana.account);
    expect(app.useSession.getState().account?.id).toBe(ana.id);
  });

  it("learns of a deletion whose reply was lost, even after a restart, and erases the drafts", async () => {
    const ana = await world.cast.newcomer("professional");
    const app = await launchAs(ana);
    app.writeDraft("form", { cpf: "529" });
    await fault({ path: "/me", drop: true, times: 1 });
    await expect(app.call(deleteMe, { body: ana.account })).rejects.toMatchObject({ name: "Unreachable" });
    await world.cast.setClock(hoursLater(12));

    await expect((await launch(world.url)).call(readMe, {})).rejects.toMatchObject({ code: "signed_out" });
    expect((await import("@/lib/farewell")).useFarewell.getState().farewell).toEqual({ reason: "deleted" });
    expect([...device.storage].join()).not.toContain(ana.id);
  });
});

describe("writes", () => {
  it("acts once when a write is repeated after a lost reply, and again when it is meant again", async () => {
    const app = await launchAs(await world.cast.manager());
    const wards = async () => (await app.call(listSites, {})).items.filter(({ name }) => name === ward.name);
    await fault({ path: "/sites", drop: true, times: 1 });
    await expect(app.call(createSite, { body: ward })).rejects.toMatchObject({ name: "Unreachable" });

    const repeated = await app.call(createSite, { body: ward });
    expect(await wards()).toEqual([repeated]);
    await app.call(createSite, { body: ward });
    expect(await wards()).toHaveLength(2);
  });

  it("acts once when a form is restored and sent again after a lost reply and a restart", async () => {
    const manager = await world.cast.manager();
    const sendForm = async (app) =>
      (await import("@/lib/api/idempotency")).sendingDraft("new-site", () => app.call(createSite, { body: ward }));
    await fault({ path: "/sites", drop: true, times: 1 });
    await expect(sendForm(await launchAs(manager))).rejects.toMatchObject({ name: "Unreachable" });

    const restarted = await launch(world.url);
    await sendForm(restarted);
    expect((await manager.get("/sites")).items).toHaveLength(2);
    restarted.writeDraft("new-site", undefined);
    await sendForm(restarted);
    expect((await manager.get("/sites")).items).toHaveLength(3);
  });

  it("does not replay an unanswered change after a newer one", async () => {
    const manager = await world.cast.manager();
    const app = await launchAs(manager);
    const rename = (legalName) =>
      app.call(renameOrganisation, { params: { id: manager.organisation.id }, body: { legalName } });
    await fault({ path: "/organisations", drop: true, times: 1 });
    await expect(rename("Primeira Ltda")).rejects.toMatchObject({ name: "Unreachable" });
    await rename("Segunda Ltda");
    await rename("Primeira Ltda");
    expect((await manager.get("/me")).organisation.legalName).toBe("Primeira Ltda");
  });

  it("hands over a 422 with its fields", async () => {
    const app = await launchAs(await world.cast.manager());
    await expect(app.call(createSite, { body: { ...ward, name: " " } })).rejects.toMatchObject({
      status: 422,
      fields: { name: "Fill this in." },
    });
  });
});

describe("what the device keeps", () => {
  it("takes a captive portal's 200 for no answer, and reopens on the cached read and the server's time", async () => {
    const ana = await world.cast.newcomer("professional");
    const app = await launchAs(ana);
    await readForOffline(app);
    await fault({ path: "/", status: 200 });
    await expect(readForOffline(app)).rejects.toMatchObject({ name: "Unreachable" });
    expect(app.useConnection.getState().online).toBe(false);
    await expect.poll(() => device.storage.has(`cache:${ana.id}`), { timeout: 20_000 }).toBe(true);

    const reopened = await launch(world.url);
    expect(reopened.queryClient.getQueryState(["me"])).toMatchObject({
      status: "success",
      data: { user: { id: ana.id } },
    });
    expect(reopened.lastContactAt()).toEqual(new Date(dayBefore));
    expect(reopened.serverNow().toISOString()).toMatch(/^2027-02-09T12/);
  });

  it("drops the reads that version 0.1.0 cached, and opens its sign-in and drafts", async () => {
    const { id, accessToken, refreshToken } = await world.cast.newcomer("org_manager");
    const cached = {
      queryKey: ["me"],
      queryHash: '["me"]',
      state: { status: "success", data: { user: {} }, dataUpdatedAt: 1 },
    };
    device.keychain.set("tokens", JSON.stringify({ accessToken, refreshToken }));
    device.storage.set("session", JSON.stringify({ id, role: "org_manager" }));
    device.storage.set(`cache:${id}`, JSON.stringify({ mutations: [], queries: [cached] }));
    device.storage.set(`drafts:${id}`, JSON.stringify({ "new-site": ward, "new-site-progress": { onPoint: true } }));

    const app = await launch(world.url);
    expect(app.queryClient.getQueryData(["me"])).toBeUndefined();
    expect([app.readDraft("new-site"), app.readDraft("new-site-progress")]).toEqual([ward, { onPoint: true }]);
    expect((await readForOffline(app)).user.id).toBe(id);
    await expect.poll(() => device.storage.get(`cache:${id}`) ?? "", { timeout: 20_000 }).toContain('"version"');
  });

  it("warns before sign-out, then keeps nothing of the user and ends the sign-in", async () => {
    const ana = await world.cast.newcomer("professional");
    const app = await launchAs(ana);
    const { refreshToken } = JSON.parse(device.keychain.get("tokens"));
    const cleanUp = vi.fn();
    app.onSignOut({ warning: () => "One check-in is unsent.", cleanUp });
    app.writeDraft("form", { cpf: "529" });
    await readForOffline(app);
    await expect.poll(() => device.storage.has(`cache:${ana.id}`), { timeout: 20_000 }).toBe(true);
    expect(app.signOutWarnings()).toEqual(["One check-in is unsent."]);

    await app.leave();
    expect(cleanUp).toHaveBeenCalledWith({ id: ana.id, role: "professional" }, "signed_out");
    expect([...device.storage.keys(), ...device.keychain.keys()].sort()).toEqual(["device-tokens", "server-clock"]);
    expect(await world.cast.nobody.refusal("post", "/auth/refresh", { refreshToken })).toMatchObject({ status: 401 });
  });
});
