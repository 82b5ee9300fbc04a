import pg from "pg";
import { afterAll, afterEach, beforeAll, beforeEach, expect, vi } from "vitest";
import { bundleServer } from "../support/bundle";
import { Cast, dayBefore } from "../support/cast";
import { Client } from "../support/client";
import { launch, strongSecret } from "../support/server-process";
import { createTestDatabase } from "../support/test-database";

/** Acts through the first server, and keeps both servers' clocks together. */
class PairedCast extends Cast {
  readonly second: Cast;

  constructor([first, second]: string[]) {
    super(first);
    this.second = new Cast(second);
  }

  override setClock(now) {
    return Promise.all([super.setClock(now), this.second.setClock(now)]);
  }

  /** The same person with the same tokens, served by the second process. */
  elsewhere(person) {
    const { accessToken, refreshToken, account } = person;
    return Object.assign(new Client(this.second.nobody.base, account), { accessToken, refreshToken });
  }

  async transfers() {
    const lists = await Promise.all([this, this.second].map(({ controls }) => controls.get("/pix/transfers")));
    return lists.flatMap(({ items }) => items);
  }
}

/** Two processes, started together on one empty database with one secret. A test fails if either logs an error. */
export function withTwoServers() {
  let bundle, database, pool;
  let servers = [];
  const rows = async (statement, ...values) => (await pool.query(statement, values)).rows;

  const world = {
    cast: undefined as PairedCast,
    urls: [] as string[],
    rows,
    /**
     * Holds every row of a table until each racer in turn has reached it and is waiting, then lets them all go. So the
     * requests do overlap, on a machine of any speed.
     */
    async race(table, racers) {
      const gate = await pool.connect();
      const running = [];
      try {
        await gate.query(`begin; select from ${table} for update`);
        for (const racer of racers) {
          running.push(racer());
          const waiting = () =>
            rows("select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'");
          await vi.waitUntil(async () => (await waiting()).length >= running.length, { timeout: 30_000, interval: 10 });
        }
      } finally {
        await gate.query("rollback");
        gate.release();
      }
      return Promise.all(running);
    },
  };

  beforeAll(async () => {
    [bundle, database] = await Promise.all([bundleServer(), createTestDatabase()]);
    const SECRET = strongSecret();
    servers = [1, 2].map(() => launch(bundle.sharedStandIn, [database.url], { SECRET }));
    world.urls = await Promise.all(servers.map((server) => server.ready()));
    pool = new pg.Pool({ connectionString: database.url });
  });
  beforeEach(async () => {
    world.cast = new PairedCast(world.urls);
    for (const { controls } of [world.cast, world.cast.second]) await controls.delete("/data");
    await world.cast.setClock(dayBefore);
  });
  afterEach(() => expect(servers.map((server) => server.output()).join()).not.toContain('"level":"error"'));
  afterAll(async () => {
    await Promise.all([...servers.map((server) => server.stop()), pool?.end()]);
    await Promise.all([database?.drop(), bundle?.remove()]);
  });
  return world;
}
