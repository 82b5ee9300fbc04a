import { afterAll, afterEach, beforeAll, beforeEach, expect, vi } from "vitest";
import type { Context } from "@/server/services/context";
import { readSettings } from "@/server/settings";
import { startStandIn } from "@/server/stand-in/start-stand-in";
import { Cast, dayBefore } from "./cast";
import { createTestDatabase, postgresUrl } from "./test-database";

/**
 * One stand-in for the test file, on the embedded database or on PostgreSQL. Each test starts with empty tables and the
 * clock at `dayBefore`, and fails if the server logged an error.
 */
export function withStandIn(environment = {}) {
  const world = {} as { cast: Cast; ctx: Context; url: string };
  let server, database, loggedErrors;

  beforeAll(async () => {
    database = postgresUrl ? await createTestDatabase() : undefined;
    server = await startStandIn(readSettings("stand-in", { PORT: "0", ...environment }), database?.url);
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
    await server?.close();
    await database?.drop();
  });
  return world;
}
