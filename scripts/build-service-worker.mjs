import { createHash } from "node:crypto";
import { readdir, readFile, writeFile } from "node:fs/promises";
import { join, relative, sep } from "node:path";
import { root } from "./run.mjs";

const output = join(root, "dist/web");

/** Writes the exported web app's service worker, with the list of files that it must store. */
export async function buildServiceWorker() {
  const entries = await readdir(output, { recursive: true, withFileTypes: true });
  const files = entries
    .filter((entry) => entry.isFile())
    .map((entry) => `/${relative(output, join(entry.parentPath, entry.name)).replaceAll(sep, "/")}`)
    .filter((file) => /^\/(index\.html|_expo\/|assets\/)/.test(file) && !/\.(br|gz|map)$/.test(file))
    .sort();
  const version = createHash("sha256")
    .update(files.join())
    .update(await readFile(join(output, "index.html")))
    .digest("hex");
  const worker = await readFile(join(root, "lib/offline/service-worker.js"), "utf8");
  await writeFile(join(output, "service-worker.js"), `const build = ${JSON.stringify({ version, files })};\n${worker}`);
}
