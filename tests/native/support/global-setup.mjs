import { execFileSync } from "node:child_process";
import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { cssToReactNativeRuntimeOptions } from "nativewind/dist/metro/common.js";
import { cssToReactNativeRuntime } from "react-native-css-interop/dist/css-to-rn/index.js";
import { buildServer } from "../../../scripts/build-server.mjs";
import { root } from "../../../scripts/run.mjs";

/** Our classes as NativeWind compiles them for a phone, with the options of metro.config.js. */
function compileStyles(platform) {
  const css = execFileSync(process.execPath, ["node_modules/tailwindcss/lib/cli.js", "--input", "global.css"], {
    cwd: root,
    env: { ...process.env, NATIVEWIND_OS: platform },
    stdio: "pipe",
  });
  return cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
}

export default async function buildWhatTestsNeed() {
  await buildServer();
  const folder = join(root, "dist/native-styles");
  mkdirSync(folder, { recursive: true });
  for (const platform of ["ios", "android"]) {
    writeFileSync(join(folder, `${platform}.json`), JSON.stringify(compileStyles(platform)));
  }
}
