import { spawnSync } from "node:child_process";
import { join } from "node:path";

export const root = join(import.meta.dirname, "..");

/** Expo's own network checks are of no use to a local build, and fail without a connection. */
export const expoEnvironment = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

/** Runs a command line in the project's root with its output shown, and stops this process if it fails. */
export function run(commandLine, env = process.env) {
  const { status } = spawnSync(commandLine, { cwd: root, env, stdio: "inherit", shell: true });
  if (status !== 0) process.exit(status ?? 1);
}
