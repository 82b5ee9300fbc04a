// Installs the package outside the checkout, from `npm pack` and from the git URL of HEAD, and runs the core job on each.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { existsSync, mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { root } from "@/scripts/run.mjs";
import { formWith } from "../support/cast";
import { startCluster } from "../support/cluster";
import { handWrittenPdf } from "../support/documents";
import { LiveCast } from "../support/live-cast";
import { endToEndId } from "../support/scene";
import { launch, strongSecret } from "../support/server-process";

// `npm run` passes on settings of its own, such as this project's folder, which an operator's shell would not have.
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^(npm_(?!config_(registry|cache)$)|INIT_CWD)/.test(name)),
);
const runIn = (cwd, program, ...args) =>
  execFileSync(program, args, { cwd, env, stdio: ["ignore", "pipe", "inherit"] }).toString();

function install(folder, source) {
  mkdirSync(folder);
  writeFileSync(join(folder, "package.json"), "{}");
  runIn(folder, "npm", "install", "--prefer-offline", "--no-audit", "--no-fund", source);
  for (const name of ["expo", "react-native", "typescript"])
    assert.ok(!existsSync(join(folder, "node_modules", name)), `${name} was installed`);
  assert.match(runIn(folder, "npx", "--no", "--", "plantonista", "--help"), /add-reviewer/);
  return join(folder, "node_modules/.bin/plantonista");
}

async function expectWebApp(url) {
  const page = await (await fetch(`${url}/sign-in`)).text();
  const script = await fetch(url + /<script src="([^"]+)"/.exec(page)[1]);
  assert.deepEqual([script.status, script.headers.has("content-encoding")], [200, true]);
}

async function coreJob(cast: LiveCast) {
  const [manager, professional] = [await cast.manager(), await cast.professional()];
  const certificate = formWith(
    { councilType: "CRM", councilNumber: "54321", councilUf: "SP" },
    "document",
    handWrittenPdf,
  );
  assert.equal((await professional.post("/credentials", certificate)).status, "pending");

  const shift = await cast.shiftUnderWay(manager);
  assert.equal((await professional.get("/shifts")).items[0].id, shift.id);
  const application = await professional.post(`/shifts/${shift.id}/applications`);
  const allocation = await cast.workHalfAnHour(
    professional,
    await manager.post(`/applications/${application.id}/confirm`),
  );
  const { payoutToPayId } = await manager.post(`/allocations/${allocation.id}/approve`);
  const { attempts } = await manager.post(`/payouts/${payoutToPayId}/pix-code`);
  await manager.post(`/payouts/${payoutToPayId}/pix-code/payment`, {
    attemptId: attempts[0].id,
    endToEndId: endToEndId(1),
  });

  const { months } = await professional.get("/earnings");
  assert.deepEqual(
    months.flatMap(({ paidCents }) => paidCents || []),
    [6000],
  );
}

async function whileRunning(cli, command, settings, check) {
  const server = launch(cli, [command], settings);
  try {
    const url = await server.ready();
    await expectWebApp(url);
    await check(url);
  } catch (error) {
    console.error(server.output());
    throw error;
  } finally {
    await server.stop("SIGTERM");
  }
  assert.equal((await server.ended).code, 0);
}

const sources = {
  pack(folder) {
    runIn(root, "npm", "pack", "--loglevel=warn", "--pack-destination", folder);
    return join(
      folder,
      readdirSync(folder).find((name) => name.endsWith(".tgz")),
    );
  },
  git: () => `git+${pathToFileURL(root)}#${runIn(root, "git", "rev-parse", "HEAD").trim()}`,
};

const folder = mkdtempSync(join(tmpdir(), "plantonista-package-"));
const cluster = await startCluster();
try {
  for (const name of process.argv.length > 2 ? process.argv.slice(2) : Object.keys(sources)) {
    console.log(`Installing from ${name}...`);
    const cli = install(join(folder, name), sources[name](folder));
    const settings = { DATABASE_URL: await cluster.createDatabase(`from_${name}`), SECRET: strongSecret() };
    await whileRunning(cli, "serve", settings, (url) => coreJob(new LiveCast(url, { cli, settings })));
    await whileRunning(cli, "demo", { DATA_DIR: join(folder, name, "data") }, async (url) => {
      assert.equal((await (await fetch(`${url}/api/v1/health`)).json()).mode, "demo");
    });
    console.log(`Installed from ${name}: serve ran the core job, and the demo started.`);
  }
} finally {
  await cluster.remove();
  rmSync(folder, { recursive: true });
}
