import { randomUUID } from "node:crypto";
import { rm } from "node:fs/promises";
import { join } from "node:path";
import { build } from "esbuild";
import { serverBundle } from "@/scripts/build-server.mjs";

/** The server as it ships, built afresh in a folder of the caller's own, with one more entry that never ships. */
export async function bundleServer() {
  const outdir = `${serverBundle.outdir}-test-${randomUUID()}`;
  const entryPoints = { ...serverBundle.entryPoints, "shared-stand-in": "tests/support/shared-stand-in.mts" };
  await build({ ...serverBundle, entryPoints, outdir });
  return {
    cli: join(outdir, "cli.mjs"),
    sharedStandIn: join(outdir, "shared-stand-in.mjs"),
    remove: () => rm(outdir, { recursive: true }),
  };
}
