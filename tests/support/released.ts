import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished } from "vitest";
import { openEmbedded } from "@/server/db/embedded";
import { connectToPostgres } from "@/server/db/postgres";
import { createLog } from "@/server/log";
import { packageRoot } from "@/server/package-root";
import { readSettings } from "@/server/settings";
import { startStandIn } from "@/server/stand-in/start-stand-in";
import released from "../fixtures/release-6ba0c28.json";
import { Cast, password } from "./cast";
import { Client } from "./client";
import { createTestDatabase, postgresUrl } from "./test-database";

async function emptyPlace(): Promise<{ url?: string; folder?: string }> {
  if (postgresUrl) {
    const { url, drop } = await createTestDatabase();
    onTestFinished(drop);
    return { url };
  }
  const folder = await mkdtemp(join(tmpdir(), "plantonista-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  return { folder };
}

/** A database of this test's own, as a release left it. `look` sees it before any migration. */
export async function loadFixture(name, { changes = "", look = undefined } = {}) {
  const place = await emptyPlace();
  const log = createLog("error");
  const { db, close } = place.url ? connectToPostgres(place.url, log) : await openEmbedded(place.folder, log);
  const client = (db as unknown as { $client }).$client;
  const dump = await readFile(join(packageRoot, `tests/fixtures/${name}.sql`), "utf8");
  const script = `${dump} set search_path = public; ${changes}`;
  await (place.url ? client.query(script) : client.exec(script));
  const seen = await look?.(db);
  await close();
  return { place, seen };
}

/** Today's stand-in, for one test, on what release 6ba0c28 stored. The JSON fixture names its people and records. */
export async function upgradedRelease(changes = "") {
  const { place } = await loadFixture("release-6ba0c28", { changes });
  const server = await startStandIn(
    readSettings("stand-in", { PORT: "0" }),
    place.url,
    place.folder,
    new Date(released.now),
  );
  onTestFinished(() => server.close());
  const cast = new Cast(server.url);
  await cast.setClock(released.now);
  const people = Object.fromEntries(
    Object.entries(released.emails).map(([name, email]) => [
      name,
      new Client(`${server.url}/api/v1`, { email, password }),
    ]),
  );
  return { ...released, cast, people, ctx: server.ctx };
}
