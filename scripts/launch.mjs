// From a checkout to a running server: installs and builds what is missing, then runs the command given.
import "./install.mjs";
import { buildServer } from "./build-server.mjs";
import { buildWeb } from "./build-web.mjs";

// The stand-in is an API for tests and starts at once. It also serves the app, if that has been built.
if (process.argv[2] !== "stand-in") await buildWeb();
await buildServer();
await import("../dist/server/cli.mjs");
