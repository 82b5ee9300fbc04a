import { afterAll, afterEach, beforeAll, beforeEach, expect, vi } from "vitest";
import type { Context } from "@/server/services/context";
import { readSettings } from "@/server/settings";
import { startStandIn } from "@/server/stand-in/start-stand-in";
import { Cast, dayBefore } from "./cast";
import { createTestDatabase, postgresUrl } from "./test-database";

/** Starting the embedded database takes seconds, so a worker keeps one for all files that need no settings. */
let kept;

/**
 * One stand-in for the test file, on the embedded database or on PostgreSQL. Each test starts with empty tables and the
 * clock at `dayBefore`, and fails if the server logged an error.
 */
export function withStandIn(environment = {}) {
  const world = {} as { cast: Cast; ctx: Context; url: string };
  const isKept = !postgresUrl && Object.keys(environment).length === 0;
  let server, database, loggedErrors;

  beforeAll(async () => {
    database = postgresUrl ? await createTestDatabase() : undefined;
    const start = () => startStandIn(readSettings("stand-in", { PORT: "0", ...environment }), database?.url);
    server = await (isKept ? (kept ??= start()) : start());
    loggedErrors = vi.spyOn(server.ctx.log, "error");
    Object.assign(world, { ctx: server.ctx, url: server.url });
  });
  beforeEach(async () => {
    world.cast = new Cast(server.url);
    await world.cast.controls.delete("/data");
    await world.cast.setClock(dayBefore);
    loggedErrors.mockClear();
  });
  afterEach(() => expect(loggedErrors.mock.calls).toEqual([]));
  afterAll(async () => {
    vi.restoreAllMocks();
    if (!isKept) await server?.close();
    await database?.drop();
  });
  return world;
}
