import { sql } from "drizzle-orm";
import type pg from "pg";
import { expect, onTestFinished, test } from "vitest";
import { isOutage } from "@/server/db/failures";
import { connectToPostgres } from "@/server/db/postgres";
import { createLog } from "@/server/log";
import { postgresUrl } from "../support/test-database";

test("a connection that dies as a transaction begins counts as an outage, and is not kept", async () => {
  const { db, close } = connectToPostgres(postgresUrl, createLog("silent"));
  onTestFinished(close);
  const pool = (db as unknown as { $client: pg.Pool }).$client;
  const ask = () => db.transaction((tx) => tx.execute(sql`select 1`));
  pool.once("acquire", (client) => client.connection.stream.destroy());

  await expect(ask()).rejects.toSatisfy(isOutage);

  expect(pool.totalCount).toBe(0);
  expect((await ask()).rows).toHaveLength(1);
});
