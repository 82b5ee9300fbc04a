import assert from "node:assert/strict";
import { createHash } from "node:crypto";
import { eq, isNull, ne, sql } from "drizzle-orm";
import { allocations } from "@/drizzle/allocations";
import { cases } from "@/drizzle/cases";
import { payouts } from "@/drizzle/payouts";
import { transferAttempts, transferLines, transfers } from "@/drizzle/transfers";
import { HeldClock } from "@/server/clock";
import { connect } from "@/server/db/connect";
import { PixSimulator } from "@/server/gateways/pix/simulator";
import { createLog } from "@/server/log";
import { sumCents } from "@/shared/rules/withholdings";
import { dayBefore } from "../support/cast";
import { createTestDatabase, postgresUrl } from "../support/test-database";
import { deliverReturns, runWorker } from "./payout-banks";
import { decideHours, managerActs, professionalsAct, reviewerActs } from "./payout-people";
import { seedWorkedShifts } from "./payout-world";

const waves = 8;

function seeded(seed) {
  let draws = 0;
  return () => createHash("sha256").update(`${seed} ${draws++}`).digest().readUInt32BE() / 2 ** 32;
}

function sumsBy(rows, keyOf) {
  const sums = new Map();
  for (const row of rows) sums.set(keyOf(row), (sums.get(keyOf(row)) ?? 0) + row.amountCents);
  return (key) => sums.get(key) ?? 0;
}

async function audit({ ctx: { db }, moved }) {
  const allTransfers = await db.select().from(transfers);
  const byId = new Map(allTransfers.map((transfer) => [transfer.id, transfer]));
  const attempts = await db.select().from(transferAttempts);
  const transferOf = new Map(attempts.map(({ id, transferId }) => [id, byId.get(transferId)]));
  for (const { id, pixKey } of moved)
    if (pixKey) assert.equal(pixKey, transferOf.get(id).pixKey, "a payment was redirected");

  const movedBy = sumsBy(moved, ({ id }) => transferOf.get(id).id);
  const lines = await db
    .select({
      transferId: transferLines.transferId,
      amountCents: transferLines.amountCents,
      allocationId: payouts.allocationId,
    })
    .from(transferLines)
    .innerJoin(payouts, eq(payouts.id, transferLines.payoutId));
  const grossOf = sumsBy(lines, ({ transferId }) => transferId);
  const real = allTransfers.filter(({ id }) => movedBy(id) !== 0);
  for (const { id, state, withholdings, grossCents } of real) {
    const accounted = [state, movedBy(id) + sumCents(withholdings), grossOf(id)];
    assert.deepEqual(accounted, ["paid", grossCents, grossCents], `transfer ${id}: ${accounted}`);
  }

  const allPayouts = await db.select().from(payouts);
  const byAllocation = (rows) => sumsBy(rows, ({ allocationId }) => allocationId);
  const movedOrWithheld = byAllocation(lines.filter(({ transferId }) => movedBy(transferId) !== 0));
  const recorded = byAllocation(allPayouts.filter(({ status }) => status === "paid"));
  for (const { id, status, awardedCents, overpaidCents } of await db.select().from(allocations)) {
    const cents = awardedCents + overpaidCents;
    const books = [movedOrWithheld(id), recorded(id), status];
    assert.deepEqual(books, [cents, cents, cents > 0 ? "paid" : "approved"], `allocation ${id} of ${cents}: ${books}`);
  }
  return {
    payouts: allPayouts.length,
    transfers: allTransfers.length,
    attempts: attempts.length,
    movedCents: sumCents(moved),
    withheldCents: sumCents(real.flatMap(({ withholdings }) => withholdings)),
  };
}

async function play(workers, clock, count, random) {
  const [ctx] = workers;
  const { db } = ctx;
  // One allocation in nine is paid in two parts, as after a dispute.
  const inTwoParts = Math.floor(count / 10);
  const { allocationIds, employers, ...cast } = await seedWorkedShifts(ctx, count - inTwoParts, random);
  const shuffled = allocationIds.map((id) => ({ id, place: random() })).sort((a, b) => a.place - b.place);
  const awards = [
    ...shuffled.slice(0, inTwoParts).map(({ id }) => ({ id, minutes: 300, final: false })),
    ...shuffled.map(({ id }) => ({ id, minutes: 618, final: true })),
  ];
  const counts = {};
  const tally = (name) => (counts[name] = (counts[name] ?? 0) + 1);
  const draw = (odds) => {
    const lots = Object.entries(odds).flatMap(([lot, weight]) => Array(weight).fill(lot));
    return lots[Math.floor(random() * lots.length)];
  };
  const { moved } = ctx.gateways.pixRail;
  const sim = { ...cast, ctx, random, draw, tally, moved, turn: 0, returns: [], files: [], lateEvidence: [] };
  const unfinished = async () =>
    [awards, sim.returns, sim.lateEvidence].some((list) => list.length > 0) ||
    (await db.$count(payouts, ne(payouts.status, "paid"))) + (await db.$count(cases, isNull(cases.closedAt))) > 0;

  for (; await unfinished(); sim.turn++) {
    assert(sim.turn < 200, "a debt was left with nobody to act on it");
    if (sim.turn < 3) await db.execute(sql`analyze`);
    await Promise.all([
      decideHours(sim, awards.splice(0, Math.ceil(count / waves))),
      professionalsAct(sim),
      reviewerActs(sim),
      deliverReturns(sim),
      ...employers.map((employer) => managerActs(sim, employer)),
      ...workers.map((worker) => runWorker(sim, worker)),
    ]);
    // Minutes, so that things happen between retries, or days, so that pay dates come.
    const minutes = random() < 0.4 ? random() * 20 : random() * 8 * 1440;
    clock.hold(new Date(+clock.now() + minutes * 60_000));
  }
  return { ...(await audit(sim)), ...Object.fromEntries(Object.entries(counts).sort()) };
}

/** Pays `count` payouts on every rail through banks that misbehave, and throws unless books and banks agree to the cent. */
export async function simulatePayouts({ count, seed }) {
  const errors = [];
  const log = Object.assign(createLog("silent"), { error: (...entry) => errors.push(entry) });
  const database = postgresUrl ? await createTestDatabase() : undefined;
  const first = await connect({ url: database?.url }, log);
  // The embedded database has one connection, which both workers then share.
  const connections = [first, database ? await connect({ url: database.url }, log) : first];
  const clock = new HeldClock();
  clock.hold(new Date(dayBefore));
  const shared = { clock, log, secret: "simulation", gateways: { pixRail: new PixSimulator() } };
  try {
    const result = await play(
      connections.map(({ db }) => ({ ...shared, db })),
      clock,
      count,
      seeded(seed),
    );
    assert.deepEqual(errors, []);
    return result;
  } finally {
    for (const connection of new Set(connections)) await connection.close();
    await database?.drop();
  }
}
