import { readdirSync } from "node:fs";
import { basename, join } from "node:path";
import { root } from "./run.mjs";

/** Modules that the file decoder's process loads by name. */
const workers = readdirSync(join(root, "server"), { recursive: true })
  .filter((path) => path.endsWith("-worker.mjs"))
  .map((path) => [basename(path, ".mjs"), join("server", path)]);

/** One bundle of our own code. Libraries stay in node_modules; demo and stand-in code is split off and loaded on demand. */
export const serverBundle = {
  absWorkingDir: root,
  entryPoints: { cli: "server/cli.ts", ...Object.fromEntries(workers) },
  outdir: join(root, "dist/server"),
  outExtension: { ".js": ".mjs" },
  bundle: true,
  splitting: true,
  packages: "external",
  platform: "node",
  format: "esm",
  target: "node20",
  sourcemap: "linked",
};

export async function buildServer() {
  const { build } = await import("esbuild");
  await build(serverBundle);
}
