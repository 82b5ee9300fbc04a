// The demo server and Metro side by side. Saving a file restarts the server or reloads the app.
import "./install.mjs";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { serverBundle } from "./build-server.mjs";
import { expoEnvironment, root } from "./run.mjs";

const serverPort = process.env.PORT || "3000";
const appPort = process.env.APP_PORT || "8081";
// Both on one host name, since the refresh cookie is sent only within its own site.
const appOrigin = `http://localhost:${appPort}`;

let server;

/** Waits for the exit, since only one process may hold the data folder. */
async function stopServer() {
  if (server?.kill()) await once(server, "exit");
}

async function restartServer({ errors }) {
  if (errors.length > 0) return;
  await stopServer();
  server = spawn(process.execPath, ["--enable-source-maps", "dist/server/cli.mjs", "demo"], {
    cwd: root,
    env: { ...process.env, PORT: serverPort, CORS_ORIGINS: appOrigin },
    stdio: ["ignore", "inherit", "inherit"],
  });
}

const { context } = await import("esbuild");
const bundler = await context({
  ...serverBundle,
  plugins: [{ name: "restart", setup: (build) => build.onEnd(restartServer) }],
});
await bundler.watch();

const metro = spawn(process.execPath, ["node_modules/expo/bin/cli", "start", "--port", appPort], {
  cwd: root,
  env: { ...expoEnvironment, EXPO_PUBLIC_DEV_SERVER_PORT: serverPort },
  stdio: "inherit",
});
for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => metro.kill());
console.log(`Open ${appOrigin} for the app with reload on save.`);

const [exitCode] = await once(metro, "exit");
await bundler.dispose();
await stopServer();
process.exitCode = exitCode ?? 0;
