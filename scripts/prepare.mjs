// npm runs this after any install in a checkout, before packing, and when another project installs this one from git.
// Only the last two need a build.
import { realpathSync, rmSync } from "node:fs";
import { join } from "node:path";
import { root } from "./run.mjs";

const command = process.env.npm_command;
const project = process.env.npm_config_local_prefix ?? root;

if (command === "pack" || command === "publish" || realpathSync(project) !== realpathSync(root)) {
  // Earlier builds leave chunks under other names, which would be packed too.
  rmSync(join(root, "dist/server"), { recursive: true, force: true });
  await import("./build.mjs");
}
