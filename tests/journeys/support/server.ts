import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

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
    async stop() {
      child.kill("SIGKILL");
      await exited;
    },
  };
}

/** A newly seeded demo, whose data goes when it stops. */
export async function startFreshDemo() {
  const folder = await mkdtemp(join(tmpdir(), "plantonista-demo-"));
  const server = await startServer("demo", { DATA_DIR: folder });
  return { url: server.url, stop: () => server.stop().then(() => rm(folder, { recursive: true })) };
}
