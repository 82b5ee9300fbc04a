import { randomUUID } from "node:crypto";
import { sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { expect, onTestFinished, test } from "vitest";
import { connect } from "@/server/db/connect";
import { migrationsFolder } from "@/server/db/migrations";
import { createLog } from "@/server/log";
import { loadFixture, upgradedRelease } from "../support/released";

const log = createLog("error");
const rowsOf = async (db, statement) => (await db.execute(sql.raw(statement))).rows;

/** What a migration rewrites on purpose. Each subject's own upgrade test shows that its meaning is kept. */
const rewritten = ["attendance_events.outcome", "time_requests.status", "payouts.due_at"];

/** Attempts now belong to transfers. This puts them together again as they were stored. */
const payoutAttempts = `create view payout_attempts as
  select a.id, payout_id, number, a.rail, status, pix_key_type, pix_key, payee_document as payee_cpf, started_at, started_by,
    ended_at, coalesce(a.provider_ref, bank_reference) as provider_ref, paid_cents, rejection, bank_code
  from transfer_attempts a join transfers t on t.id = a.transfer_id join transfer_lines l on l.transfer_id = t.id`;

/** Each table's rows, with the query that read them. */
async function everythingIn(db) {
  const queries = await rowsOf(
    db,
    `select format('select row(%s)::text from public.%I order by 1', string_agg(quote_ident(column_name), ','), table_name) as query
     from information_schema.columns
     where table_schema = 'public' and table_name || '.' || column_name !~ '^(${rewritten.join("|")})$' group by table_name`,
  );
  const tables = await Promise.all(queries.map(async ({ query }) => ({ query, rows: await rowsOf(db, query) })));
  const migrations = await rowsOf(db, "select hash, created_at::float8 from drizzle.__drizzle_migrations order by id");
  return { tables: tables.filter(({ rows }) => rows.length > 0), migrations };
}

test.for(["first-schema", "release-6ba0c28"])(
  "the %s database is whole after migrating",
  { timeout: 180_000 },
  async (name) => {
    const { place, seen } = await loadFixture(name, { look: everythingIn });
    const current = readMigrationFiles({ migrationsFolder }).map(({ hash, folderMillis }) => ({
      hash,
      created_at: folderMillis,
    }));
    expect(
      current.slice(0, seen.migrations.length),
      "A released migration was changed. Add a new one instead.",
    ).toEqual(seen.migrations);

    const { db, close } = await connect({ ...place, use: "live" }, log);
    onTestFinished(close);
    await rowsOf(db, payoutAttempts);
    expect(seen.tables.length).toBeGreaterThan(20);
    for (const { query, rows } of seen.tables) expect.soft(await rowsOf(db, query), query).toEqual(rows);
  },
);

test("released hours keep every amount, and those in flight can be finished", { timeout: 180_000 }, async () => {
  const { cast, people, ids, amounts } = await upgradedRelease();
  const { professional, manager, automaticManager: helena, reviewer } = people;
  const lists = await Promise.all([manager, helena].map((person) => person.get("/allocations?limit=100")));
  const all = lists.flatMap(({ items }) => items);
  expect(Object.fromEntries(all.map((allocation) => [allocation.id, allocation]))).toMatchObject(amounts);
  for (const { awardLines, awardedCents } of all) expect(awardLines[0]?.amountCents ?? 0).toBe(awardedCents);

  const [credential] = (await professional.get("/credentials")).items;
  const document = await professional.send("get", `/credentials/${credential.id}/document`);
  expect(document.headers.get("content-type")).toBe("image/jpeg");
  expect((await professional.get("/earnings")).byPayment.months).toMatchObject([
    { month: "2027-02", paidCents: 48_000 },
  ]);
  const { payoutToPayId } = await manager.post(`/allocations/${ids.checkedOut}/approve`);
  expect(await professional.get(`/payouts/${payoutToPayId}`)).toMatchObject({ status: "pending", amountCents: 24_000 });

  const { items: waiting } = await helena.get("/time-requests");
  expect(waiting).toMatchObject([{ allocationId: ids.arrivalAsked }, { allocationId: ids.leavingAsked }]);
  expect(await helena.post(`/time-requests/${waiting[0].id}/confirm`)).toMatchObject({
    status: "checked_out",
    amountCents: 20_000,
  });
  for (const id of [ids.partlyPaid, ids.releasedOffline]) {
    await reviewer.post(`/review/disputes/${id}/resolve`, { minutes: 360, reason: "The ward's book" });
  }
  for (const date of [13, 14]) await cast.setClock(`2027-02-${date}T20:00:00-03:00`);
  const paid = { arrivalAsked: 20_000, leavingAsked: 20_000, partlyPaid: 30_000, releasedOffline: 30_000 };
  for (const [name, paidCents] of Object.entries(paid)) {
    expect(await helena.get(`/allocations/${ids[name]}`), name).toMatchObject({
      status: "paid",
      paidCents,
      openCases: [],
    });
  }
});

test(
  "migrating gives a released allocation the terms from before its shift was edited",
  { timeout: 180_000 },
  async () => {
    const waiting = "select shift_id from allocations where status = 'checked_out' order by id limit 1";
    const edit = (id, at, payCents) => `insert into history (id, action, record_type, record_id, facts, at)
    select '${id}', 'edited', 'shift', id, jsonb_build_object('from', jsonb_build_object('siteId', site_id,
      'specialty', specialty, 'payCents', ${payCents})), '${at}' from shifts where id = (${waiting});`;
    const { place } = await loadFixture("first-schema", {
      changes: `${edit(randomUUID(), "2027-01-01", 20_000)} ${edit(randomUUID(), "2027-01-03", 24_000)}
     ${edit(randomUUID(), "2027-01-04", 5000)}
     update shifts set pay_cents = 100, specialty = 'other' where id = (${waiting});
     update allocations set cancelled_at = '2027-01-02', status = 'cancelled' where shift_id = (${waiting});`,
    });
    const { db, close } = await connect({ ...place, use: "live" }, log);
    onTestFinished(close);
    expect(await rowsOf(db, "select specialty, pay_cents from allocations where status = 'cancelled'")).toEqual([
      { specialty: "nursing", pay_cents: 24_000 },
    ]);
  },
);
