import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";
import { bundleServer } from "../support/bundle";
import { Cast } from "../support/cast";
import { freePort } from "../support/free-port";
import { launch, startProcess, strongSecret } from "../support/server-process";

let bundle, nowhere;
beforeAll(async () => {
  bundle = await bundleServer();
  nowhere = `postgres://plantonista:hunter2@127.0.0.1:${await freePort()}/plantonista`;
});
afterAll(() => bundle.remove());

const run = (args, settings?) => launch(bundle.cli, args, settings).ended;

async function start(command, settings) {
  const server = await startProcess(bundle.cli, [command], settings);
  onTestFinished(async () => void (await server.stop()));
  return server;
}

test("--help names each command and the settings", async () => {
  const { code, output } = await run(["--help"]);
  expect(code).toBe(0);
  for (const word of ["demo", "serve", "migrate", "add-reviewer", "reset-code", "DATABASE_URL", "SECRET"])
    expect(output).toContain(word);
});

test("add-reviewer takes no password on the command line", async () => {
  expect(await run(["add-reviewer", "a@example.com", "--password", "plantão-1"])).toMatchObject({
    code: 1,
    output: expect.stringContaining("unknown option"),
  });
});

test.each([
  [
    { DATABASE_URL: "", SECRET: "" },
    /^DATABASE_URL is not set\. Set it to .*postgres:\/\/.*\nSECRET is not set\. .*openssl rand/,
  ],
  [{ DATABASE_URL: "mysql://localhost/x" }, /^DATABASE_URL is not usable\. Set it to .*postgres:\/\//],
  [{ SECRET: "short" }, /^SECRET is not usable\. .*openssl rand/],
  [{ SECRET: "secret".repeat(8) }, /^SECRET is not usable\. .*openssl rand/],
  [
    { PORT: "eighty", TRUSTED_PROXIES: "true" },
    /^PORT is not usable\. .*\nTRUSTED_PROXIES is not usable\. .*number of proxies/,
  ],
  [{ CORS_ORIGINS: "*" }, /^CORS_ORIGINS is not usable\. .*https:/],
  [{ PIX_RAIL_MODULE: "absent.mjs" }, /^PIX_RAIL_MODULE: cannot use absent\.mjs/],
  [{}, /^Cannot use the database at 127\.0\.0\.1:\d+\/plantonista: .*\nStart PostgreSQL, or correct/],
])("serve refuses %o and names the fix", async (settings, message) => {
  const { code, output } = await run(["serve"], { DATABASE_URL: nowhere, SECRET: strongSecret(), ...settings });
  expect(code).toBe(1);
  expect(output).toMatch(message);
  expect(output).not.toMatch(/hunter2|\n\s+at /);
});

test("the stand-in never opens DATABASE_URL, and a port in use is refused with the fix", async () => {
  const { url } = await start("stand-in", { DATABASE_URL: nowhere });
  expect(await new Cast(url).nobody.get("/health/ready")).toEqual({ status: "ready" });

  const second = await run(["stand-in"], { PORT: new URL(url).port });
  expect(second).toMatchObject({ code: 1, output: expect.stringMatching(/EADDRINUSE.*Set PORT/) });
});

test(
  "a data folder is refused to a second process, and opens whole after its own is killed",
  { timeout: 300_000 },
  async () => {
    const DATA_DIR = await mkdtemp(join(tmpdir(), "plantonista-"));
    onTestFinished(() => rm(DATA_DIR, { recursive: true }));
    const first = await start("demo", { DATA_DIR });

    const second = await run(["demo"], { DATA_DIR });
    expect(second).toMatchObject({
      code: 1,
      output: expect.stringMatching(/Another process is using .* set DATA_DIR/),
    });

    const { account } = await new Cast(first.url).newcomer("professional");
    await first.stop("SIGKILL");
    const third = await start("demo", { DATA_DIR });
    expect(await new Cast(third.url).nobody.post("/auth/sign-in", account)).toMatchObject({
      user: { email: account.email },
    });
    expect(await third.stop("SIGTERM")).toMatchObject({ code: 0 });
  },
);
