import pg from "pg";
import { afterAll, beforeAll, beforeEach, onTestFinished, vi } from "vitest";
import { bundleServer } from "../support/bundle";
import { LiveCast } from "../support/live-cast";
import { launch, startProcess, strongSecret } from "../support/server-process";
import { createTestDatabase } from "../support/test-database";

export const eventually = (check) => vi.waitFor(check, { timeout: 30_000 });

/** The shipped command, and an empty database for each test. It serves from one process unless a test asks for more. */
export function withLiveDatabase() {
  let bundle;
  const live = { DATABASE_URL: "", SECRET: strongSecret(), WORKERS: "1" };
  beforeAll(async () => void (bundle = await bundleServer()));
  afterAll(() => bundle.remove());
  beforeEach(async () => {
    const database = await createTestDatabase();
    live.DATABASE_URL = database.url;
    return database.drop;
  });

  return {
    live,
    run: (args, input?, settings?) => launch(bundle.cli, args, { ...live, ...settings }, input).ended,
    async serve(more = {}) {
      const settings = { ...live, ...more };
      const server = await startProcess(bundle.cli, ["serve"], settings);
      onTestFinished(async () => void (await server.stop()));
      const lines = () =>
        server
          .output()
          .split("\n")
          .slice(0, -1)
          .map((line) => JSON.parse(line));
      return { ...server, cast: new LiveCast(server.url, { cli: bundle.cli, settings }), lines };
    },
    async session(url = live.DATABASE_URL) {
      const client = new pg.Client(url).on("error", () => undefined);
      await client.connect();
      onTestFinished(() => client.end());
      return client;
    },
  };
}
