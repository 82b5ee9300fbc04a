import { spawn } from "node:child_process";
import { once } from "node:events";
import { cp, mkdir, mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { lock } from "proper-lockfile";

const cli = join(__dirname, "../../../dist/server/cli.mjs");

/** Starts the built server in a process of its own, on a free port. `program` replaces it with another script. */
export async function startServer(command: "stand-in" | "demo", environment = {}, program = [cli]) {
  const child = spawn(process.execPath, [...program, command], {
    env: { ...process.env, HOST: "127.0.0.1", PORT: "0", DATABASE_URL: "", ...environment },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(child, "exit");
  let output = "";
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on("data", (chunk) => {
      output += chunk;
      const address = /ready at (http\S+)\s/.exec(output)?.[1];
      if (address) resolve(address);
    });
    exited.then(() => reject(new Error(`The server stopped before it was ready.\n${output}`)), reject);
  });
  return {
    url,
    output: () => output,
    async stop(signal: NodeJS.Signals = "SIGKILL") {
      child.kill(signal);
      await exited;
    },
  };
}

/** Seeding is slow, so a run does it once, in Playwright's output folder, which the next run empties. */
async function seededFolder() {
  const folder = join(__dirname, "../../../test-results/seeded-demo");
  await mkdir(folder, { recursive: true });
  const unlock = await lock(folder, { stale: 60_000, retries: { retries: 400, factor: 1, minTimeout: 500 } });
  try {
    if ((await readdir(folder)).length === 0) await (await startServer("demo", { DATA_DIR: folder })).stop("SIGTERM");
  } finally {
    await unlock();
  }
  return folder;
}

/** A demo that nobody has used, whose data goes when it stops. */
export async function startFreshDemo() {
  const folder = await mkdtemp(join(tmpdir(), "plantonista-demo-"));
  await cp(await seededFolder(), folder, { recursive: true });
  const server = await startServer("demo", { DATA_DIR: folder });
  return { url: server.url, stop: () => server.stop().then(() => rm(folder, { recursive: true })) };
}
