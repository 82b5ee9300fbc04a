import { describe, expect, test } from "vitest";
import { connect } from "@/server/db/connect";
import { createLog } from "@/server/log";
import { password } from "../support/cast";
import { listen } from "../support/listener";
import { postgresUrl } from "../support/test-database";
import { eventually, withLiveDatabase } from "./live-server";

const { live, run, serve, session } = withLiveDatabase();

describe("commands", () => {
  test("migrate needs no secret, and can be run again", async () => {
    for (const attempt of ["first", "second"]) {
      expect(await run(["migrate"], "", { SECRET: "" }), attempt).toEqual({
        code: 0,
        output: "The database is up to date.\n",
      });
    }
  });

  test("a database that does not exist is refused with the fix", async () => {
    const { code, output } = await run(["serve"], "", { DATABASE_URL: `${live.DATABASE_URL}_absent`, WORKERS: "2" });
    expect([code, output]).toEqual([1, expect.stringMatching(/does not exist\.\nCreate it with `createdb`/)]);
  });

  test("add-reviewer makes an account that can review, and says why when it cannot", async () => {
    const { cast } = await serve();
    const add = ["add-reviewer", " Rita@Example.com", "--name", "Rita Prado"];
    expect(await run(add, "short\n")).toMatchObject({ code: 1, output: expect.stringMatching(/^password: .*8/) });
    expect(await run(add, "")).toMatchObject({ code: 1, output: expect.stringContaining("No password") });
    expect(await run(add, `${password}\r\n`)).toMatchObject({ code: 0 });
    expect(await run(add, password)).toMatchObject({ code: 1, output: expect.stringMatching(/^email: .*already/) });

    const { user } = await cast.nobody.post("/auth/sign-in", { email: "rita@example.com", password });
    expect(user).toMatchObject({ role: "reviewer", name: "Rita Prado" });
  });

  test("reset-code prints a code that sets a new password", async () => {
    const { cast } = await serve();
    const { email } = await cast.newcomer("professional");
    expect(await run(["reset-code", "nobody@example.com"])).toMatchObject({
      code: 1,
      output: expect.stringContaining("No account"),
    });

    const [code] = (await run(["reset-code", email])).output.split("\n");
    await cast.nobody.post("/auth/reset-password", { email, code, password: "outra-senha-2" });

    expect((await cast.nobody.send("post", "/auth/sign-in", { email, password: "outra-senha-2" })).status).toBe(200);
  });

  test("the demo refuses a live database, marked or not, and adds nothing to it", async () => {
    await (await serve()).cast.newcomer("professional");
    const database = await session();
    const refusal = { code: 1, output: expect.stringMatching(/for real accounts.*Unset DATABASE_URL/) };

    expect(await run(["demo"])).toMatchObject(refusal);
    await database.query("delete from installation");
    expect(await run(["demo"])).toMatchObject(refusal);
    expect((await database.query("select from users")).rowCount).toBe(1);
  });

  test("the live commands refuse a database that the demo has used", async () => {
    await (await connect({ url: live.DATABASE_URL, use: "demo" }, createLog("silent"))).close();
    for (const command of [["serve"], ["migrate"], ["add-reviewer", "a@example.com"]]) {
      expect(await run(command, password)).toMatchObject({
        code: 1,
        output: expect.stringMatching(/The demo has used.*new, empty/),
      });
    }
  });
});

describe("serve", () => {
  test("has no controls, demo routes, accounts or simulator", async () => {
    const { cast } = await serve();
    expect(await cast.nobody.get("/health")).toMatchObject({ mode: "live" });
    expect((await (await session()).query("select from users")).rowCount).toBe(0);
    for (const path of ["/clock", "/reviewers", "/faults", "/pix"])
      expect((await cast.controls.send("post", path, {})).status).toBe(404);
    expect(Object.keys((await cast.nobody.get("/openapi.json")).paths).join()).not.toContain("demo");
    expect((await (await cast.manager()).get("/payments/rail")).available).toEqual(["pix_code", "bank_file"]);
  });

  test("sends security headers, and lets in only the origins that it was given", async () => {
    const [closed, open] = await Promise.all([serve(), serve({ CORS_ORIGINS: "https://app.example/, " })]);
    const headersFor = async ({ cast }, origin) =>
      Object.fromEntries((await cast.nobody.send("get", "/me", undefined, { origin })).headers);

    const headers = await headersFor(closed, "https://app.example");
    expect(headers).toMatchObject({
      "cache-control": "no-store",
      "content-security-policy": expect.stringMatching(/frame-ancestors 'self'.*script-src 'self';/),
      "strict-transport-security": expect.stringContaining("max-age"),
      "x-content-type-options": "nosniff",
    });
    expect(Object.keys(headers).filter((name) => /^(access-control|x-powered)/.test(name))).toEqual([]);
    expect(await headersFor(open, "https://app.example")).toHaveProperty(
      "access-control-allow-origin",
      "https://app.example",
    );
    expect(await headersFor(open, "https://other.example")).not.toHaveProperty("access-control-allow-origin");
  });

  test("logs JSON with the request's id and nothing personal, even when a query fails", async () => {
    const { cast, lines, output } = await serve();
    const person = await cast.professional({ name: "Zuleica Prado", verified: false });
    await person.get("/places/towns?name=Xique-Xique");
    await (await session()).query("alter table users add constraint no_renames check (name <> 'Zuleica Tavares')");

    const failed = await person.send("patch", "/me", { name: "Zuleica Tavares" });

    expect([failed.status, failed.body.code]).toEqual([500, "server_error"]);
    await eventually(() =>
      expect(lines().filter(({ requestId }) => requestId === failed.headers.get("x-request-id"))).toMatchObject([
        { level: "error", error: { constraint: "no_renames" } },
        { level: "info", method: "PATCH", route: "/me", status: 500 },
      ]),
    );
    const { cpf, pixKey } = person.profile;
    for (const value of [
      "Zuleica",
      "Xique",
      "98765-4321",
      person.email,
      person.id,
      person.accessToken,
      password,
      cpf,
      pixKey,
      live.SECRET,
    ]) {
      expect(output()).not.toContain(value);
    }
  });

  test("stays healthy but not ready while the database is away, and recovers by itself", async () => {
    const { cast } = await serve();
    const person = await cast.newcomer("professional");
    const [admin, name] = [await session(postgresUrl), new URL(live.DATABASE_URL).pathname.slice(1)];

    await admin.query(`alter database ${name} allow_connections false`);
    await admin.query("select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = $1", [name]);
    expect((await cast.nobody.send("get", "/health/ready")).status).toBe(503);
    expect((await cast.nobody.send("get", "/health")).status).toBe(200);

    await admin.query(`alter database ${name} allow_connections true`);
    expect(await cast.nobody.get("/health/ready")).toEqual({ status: "ready" });
    expect(await person.patch("/me", { name: "Ana Lima" })).toMatchObject({ name: "Ana Lima" });
  });

  test("on SIGTERM finishes the request in hand, closes live connections and exits with 0", async () => {
    const { cast, url, stop, lines } = await serve({ WORKERS: "2" });
    const person = await cast.newcomer("professional");
    const { socket } = await listen(url, person.accessToken);
    const [gate, watcher] = [await session(), await session()];
    await gate.query("begin; select from users for update");
    const renaming = person.send("patch", "/me", { name: "Ana Lima" });
    const waiting = "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
    await eventually(async () => expect((await watcher.query(waiting)).rowCount).toBe(1));

    const stopped = stop("SIGTERM");
    await eventually(() => expect(socket.connected).toBe(false));
    await gate.query("rollback");

    expect((await renaming).status).toBe(200);
    expect((await stopped).code).toBe(0);
    expect(lines().at(-1)).toMatchObject({ msg: "stopped" });
  });
});

describe("rate limits", () => {
  const from = (address) => ({ "x-forwarded-for": address });
  const statusOf = async (person, path, address) =>
    (await person.sendOnce("get", path, undefined, from(address))).status;

  /** Asks until it is refused for asking too fast. The allowance is by the minute, so a slow machine may ask for longer. */
  async function exhaust(person, path, addressFor) {
    for (let sent = 0; sent < 20_000; sent += 50) {
      const statuses = await Promise.all(
        Array.from({ length: 50 }, (_, index) => statusOf(person, path, addressFor(sent + index))),
      );
      if (statuses.includes(429)) return sent;
    }
    throw new Error("No request was refused");
  }

  test("behind a proxy, a flood from one address holds up neither other addresses nor people signed in there", async () => {
    const { cast } = await serve({ TRUSTED_PROXIES: "1" });
    const nurse = await cast.newcomer("professional");

    // The client writes the first address, and the proxy adds the last.
    await exhaust(cast.nobody, "/me", (serial) => `198.51.100.${serial % 250}, 192.0.2.1`);

    expect(await statusOf(nurse, "/me", "192.0.2.1")).toBe(200);
    expect(await statusOf(cast.nobody, "/health", "192.0.2.1")).toBe(200);
    expect(await statusOf(cast.nobody, "/me", "192.0.2.2")).toBe(401);
  });

  test("one person's flood does not hold up a colleague on the same address", async () => {
    const { cast } = await serve({ TRUSTED_PROXIES: "1" });
    const [eager, colleague] = [await cast.newcomer("professional"), await cast.newcomer("professional")];

    expect(await exhaust(eager, "/me", () => "192.0.2.1")).toBeGreaterThan(500);

    expect(await statusOf(colleague, "/me", "192.0.2.1")).toBe(200);
  });

  test("with no proxy counted, a forwarded address is not believed, and the operator is told once", async () => {
    const { cast, lines } = await serve({ WORKERS: "2" });

    await exhaust(cast.nobody, "/me", (serial) => `192.0.2.${serial % 250}`);

    expect(lines().filter(({ level }) => level === "warn")).toMatchObject([
      { msg: expect.stringContaining("TRUSTED_PROXIES") },
    ]);
  });
});
