import { join } from "node:path";
import { root } from "./run.mjs";

/** One bundle of our own code. Libraries stay in node_modules; demo and stand-in code is split off and loaded on demand. */
export const serverBundle = {
  absWorkingDir: root,
  entryPoints: { cli: "server/cli.ts", "pdf-worker": "server/services/credentials/pdf-worker.mjs" },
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
