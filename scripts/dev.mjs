// The demo server and Metro side by side. Saving a file restarts the server or reloads the app.
import "./install.mjs";
import { spawn } from "node:child_process";
import { join } from "node:path";
import { expoEnvironment, root } from "./run.mjs";

const serverPort = process.env.PORT || "3000";
const appPort = process.env.APP_PORT || "8081";
// Both on one host name, since the refresh cookie is sent only within its own site.
const appOrigin = `http://localhost:${appPort}`;

function start(script, args, env, stdin) {
  return spawn(process.execPath, [join(root, "node_modules", script), ...args], {
    cwd: root,
    env,
    stdio: [stdin, "inherit", "inherit"],
  });
}

const children = [
  start(
    "tsx/dist/cli.mjs",
    ["watch", "--clear-screen=false", "server/cli.ts", "demo"],
    { ...process.env, PORT: serverPort, CORS_ORIGINS: appOrigin },
    "ignore",
  ),
  start(
    "expo/bin/cli",
    ["start", "--port", appPort],
    { EXPO_PUBLIC_API_URL: `http://localhost:${serverPort}`, ...expoEnvironment },
    "inherit",
  ),
];

function stop() {
  for (const child of children) child.kill();
}

for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, stop);
for (const child of children) {
  child.once("exit", (code) => {
    process.exitCode ||= code ?? 0;
    stop();
  });
}

console.log(`Open ${appOrigin} for the app with reload on save.`);
