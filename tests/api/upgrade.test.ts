import { randomUUID } from "node:crypto";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { expect, onTestFinished, test } from "vitest";
import { HeldClock } from "@/server/clock";
import { connect } from "@/server/db/connect";
import { openEmbedded } from "@/server/db/embedded";
import { migrationsFolder } from "@/server/db/migrations";
import { connectToPostgres } from "@/server/db/postgres";
import { openGateways } from "@/server/gateways/gateways";
import { createLog } from "@/server/log";
import { readSettings } from "@/server/settings";
import { startServer } from "@/server/start";
import { password } from "../support/cast";
import { Client } from "../support/client";
import { firstSchemaFile } from "../support/first-schema";
import { sceneTime } from "../support/scene";
import { strongSecret } from "../support/server-process";
import { createTestDatabase, postgresUrl } from "../support/test-database";

const log = createLog("error");
const rowsOf = async (db, statement) => (await db.execute(sql.raw(statement))).rows;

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

/** Loads the fixture, and answers each table's rows with the query that read them. */
async function loadFixture({ url, folder }: { url?: string; folder?: string }, changes = "") {
  const { db, close } = url ? connectToPostgres(url, log) : await openEmbedded(folder, log);
  const client = (db as unknown as { $client }).$client;
  const dump = (await readFile(firstSchemaFile, "utf8")) + changes;
  await (url ? client.query(dump) : client.exec(dump));
  const queries = await rowsOf(
    db,
    `select format('select row(%s)::text from public.%I order by 1', string_agg(quote_ident(column_name), ','), table_name) as query
     from information_schema.columns where table_schema = 'public' group by table_name`,
  );
  const tables = await Promise.all(queries.map(async ({ query }) => ({ query, rows: await rowsOf(db, query) })));
  const migrations = await rowsOf(db, "select hash, created_at::float8 from drizzle.__drizzle_migrations order by id");
  await close();
  return { tables, migrations };
}

test(
  "a database written by the first released schema is whole after migrating, and its people carry on",
  { timeout: 180_000 },
  async () => {
    const place = await emptyPlace();
    const { tables, migrations } = await loadFixture(place);
    const current = readMigrationFiles({ migrationsFolder }).map(({ hash, folderMillis }) => ({
      hash,
      created_at: folderMillis,
    }));
    expect(current.slice(0, migrations.length), "A released migration was changed. Add a new one instead.").toEqual(
      migrations,
    );

    const connection = await connect({ ...place, use: "live" }, log);
    const filled = tables.filter(({ rows }) => rows.length > 0);
    expect(filled.length).toBeGreaterThan(20);
    for (const { query, rows } of filled) expect(await rowsOf(connection.db, query), query).toEqual(rows);

    const [settings, clock] = [readSettings("live", { HOST: "127.0.0.1", PORT: "0" }), new HeldClock()];
    clock.hold(new Date(sceneTime));
    const ctx = { db: connection.db, clock, log, secret: strongSecret(), gateways: await openGateways(settings, log) };
    const server = await startServer({ settings, connection, ctx });
    onTestFinished(server.close);
    const [manager, professional] = await Promise.all(
      ["org_manager", "professional"].map(async (role) => {
        const [{ email }] = await rowsOf(
          ctx.db,
          `select auth_subject as email from users where role = '${role}' order by id limit 1`,
        );
        return new Client(`${server.url}/api/v1`, { email, password });
      }),
    );

    const [credential] = (await professional.get("/credentials")).items;
    expect((await professional.send("get", `/credentials/${credential.id}/document`)).headers.get("content-type")).toBe(
      "image/jpeg",
    );
    expect((await professional.get("/payouts?status=paid")).items).toMatchObject([
      { amountCents: 24_000 },
      { amountCents: 24_000 },
    ]);
    expect((await professional.get("/earnings")).byPayment.months).toMatchObject([
      { month: "2027-02", paidCents: 48_000 },
    ]);
    const [waiting] = (await manager.get("/allocations?status=checked_out")).items;
    const { payoutToPayId } = await manager.post(`/allocations/${waiting.id}/approve`);
    expect(await professional.get(`/payouts/${payoutToPayId}`)).toMatchObject({
      status: "pending",
      amountCents: 24_000,
    });
  },
);

test(
  "migrating gives a released allocation the terms from before its shift was edited",
  { timeout: 180_000 },
  async () => {
    const place = await emptyPlace();
    const waiting = "select shift_id from allocations where status = 'checked_out' order by id limit 1";
    const edit = (id, at, payCents) => `insert into history (id, action, record_type, record_id, facts, at)
    select '${id}', 'edited', 'shift', id, jsonb_build_object('from', jsonb_build_object('siteId', site_id,
      'specialty', specialty, 'payCents', ${payCents})), '${at}' from shifts where id = (${waiting});`;
    await loadFixture(
      place,
      `set search_path = public;
     ${edit(randomUUID(), "2027-01-01", 20_000)} ${edit(randomUUID(), "2027-01-03", 24_000)}
     ${edit(randomUUID(), "2027-01-04", 5000)}
     update shifts set pay_cents = 100, specialty = 'other' where id = (${waiting});
     update allocations set cancelled_at = '2027-01-02', status = 'cancelled' where shift_id = (${waiting});`,
    );
    const { db, close } = await connect({ ...place, use: "live" }, log);
    onTestFinished(close);
    expect(await rowsOf(db, "select specialty, pay_cents from allocations where status = 'cancelled'")).toEqual([
      { specialty: "nursing", pay_cents: 24_000 },
    ]);
  },
);
