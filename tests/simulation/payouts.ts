import assert from "node:assert/strict";
import { createHash } from "node:crypto";
import { eq, inArray, isNull, ne, sql } from "drizzle-orm";
import { allocations } from "@/drizzle/allocations";
import { cases } from "@/drizzle/cases";
import { payoutAttempts, payouts } from "@/drizzle/payouts";
import { HeldClock } from "@/server/clock";
import { connect } from "@/server/db/connect";
import { PixSimulator } from "@/server/gateways/pix/simulator";
import { createLog } from "@/server/log";
import { lockAllocation } from "@/server/services/allocations/changes";
import { award } from "@/server/services/approvals/award";
import { transact } from "@/server/services/context";
import { driveAutomaticRail } from "@/server/services/payouts/automatic";
import { decidePayoutCase } from "@/server/services/payouts/decide-case";
import { applyOutcome } from "@/server/services/payouts/outcomes";
import { changePixKey } from "@/server/services/payouts/pix-key";
import { sendAgain } from "@/server/services/payouts/rail-choice";
import { lockPayout } from "@/server/services/payouts/lock";
import { dayBefore, password } from "../support/cast";
import { createTestDatabase, postgresUrl } from "../support/test-database";
import { seedWorkedShifts } from "./payout-world";

const odds = { paid: 56, transient: 22, lost_reply: 9, lost_request: 5, refused_key: 3, no_funds: 3, rejected: 2 };
const lots = Object.entries(odds).flatMap(([outcome, weight]) => Array(weight).fill(outcome));
const waves = 10;

function seeded(seed) {
  let draws = 0;
  return () => createHash("sha256").update(`${seed} ${draws++}`).digest().readUInt32BE() / 2 ** 32;
}

/** Sweeps until idle. Now and then it dies in mid-call, before or after the bank acts, and starts again knowing nothing. */
async function runWorker(ctx, bank, random, tally) {
  for (let handled = 1; handled > 0;) {
    let die;
    const death = new Promise((resolve) => (die = resolve));
    const crash = () => new Promise(() => die(++tally.restarts));
    const pixRail = {
      paysFor: () => true,
      async send(transfer) {
        if (random() < 0.005) return crash();
        bank.script(transfer.pixKey, [lots[Math.floor(random() * lots.length)]]);
        const answer = await bank.send(transfer);
        if (answer.status === "already_exists") tally.repeatedSends++;
        return random() < 0.005 ? crash() : answer;
      },
      // A bank's look-up can lag behind its payments.
      ask: async (transfer) => (random() < 0.2 ? { status: "not_found" } : bank.ask(transfer)),
    };
    handled = await Promise.race([driveAutomaticRail({ ...ctx, gateways: { pixRail } }), death]);
  }
}

async function audit(db, bank) {
  const [all, attempts, awarded] = [
    await db.select().from(payouts),
    await db.select().from(payoutAttempts),
    await db.select().from(allocations),
  ];
  const payoutsById = new Map(all.map((payout) => [payout.id, payout]));
  const attemptsById = new Map(attempts.map((attempt) => [attempt.id, attempt]));
  const books = new Map(awarded.map(({ id }) => [id, { moved: 0, paid: 0 }]));
  for (const { id, amountCents, pixKey } of bank.moved) {
    const attempt = attemptsById.get(id);
    assert.deepEqual([attempt.status, attempt.pixKey], ["paid", pixKey]);
    books.get(payoutsById.get(attempt.payoutId).allocationId).moved += amountCents;
  }
  for (const payout of all) if (payout.status === "paid") books.get(payout.allocationId).paid += payout.amountCents;
  for (const { id, awardedCents, status } of awarded) {
    assert.deepEqual(
      { ...books.get(id), status },
      { moved: awardedCents, paid: awardedCents, status: "paid" },
      `allocation ${id}`,
    );
  }
  return {
    payouts: all.length,
    attempts: attempts.length,
    movedCents: bank.moved.reduce((sum, { amountCents }) => sum + amountCents, 0),
  };
}

async function play(workers, clock, count, random) {
  const [ctx] = workers;
  const { db } = ctx;
  const bank = ctx.gateways.pixRail;
  const tally = { restarts: 0, repeatedSends: 0, repeatedMessages: 0, keyChanges: 0, reviewerRetries: 0 };
  // One allocation in nine is paid in two parts, as after a dispute.
  const inTwoParts = Math.floor(count / 10);
  const { allocationIds, people, manager, reviewer } = await seedWorkedShifts(ctx, count - inTwoParts, random);
  const awards = [
    ...allocationIds.slice(0, inTwoParts).map((id) => ({ id, minutes: 300, final: false })),
    ...allocationIds.map((id) => ({ id, minutes: 618, final: true })),
  ];

  async function approveNextWave() {
    for (const { id, ...decision } of awards.splice(0, Math.ceil(count / waves))) {
      await transact(ctx, async (tx) =>
        award(tx, await lockAllocation(tx, id), decision, { actorId: null, action: "hours_decided" }),
      );
    }
  }

  /** People do only what a payout asks of them, so one that asks nobody stays unpaid and fails the run. */
  async function peopleAct() {
    const waiting = await db
      .select()
      .from(payouts)
      .where(inArray(payouts.step, ["correct_key", "pay"]));
    const refused = new Set(
      waiting.filter(({ step }) => step === "correct_key").map(({ professionalId }) => professionalId),
    );
    for (const person of people.filter(({ userId }) => refused.has(userId) || random() < 0.02)) {
      await changePixKey(ctx, person, {
        pixKeyType: "email",
        pixKey: `key-${++tally.keyChanges}@example.com`,
        password,
      });
    }
    for (const { id } of waiting.filter(({ step }) => step === "pay"))
      await Promise.all(workers.map((worker) => sendAgain(worker, manager, id)));
    for (const { id } of await db.select().from(cases).where(isNull(cases.closedAt))) {
      await decidePayoutCase(ctx, reviewer, id, { decision: "retry", reason: "The bank is back." });
      tally.reviewerRetries++;
    }
  }

  async function bankRepeatsItself() {
    for (const { id } of bank.moved.filter(() => random() < 0.005)) {
      const [{ payoutId }] = await db.select().from(payoutAttempts).where(eq(payoutAttempts.id, id));
      await transact(ctx, async (tx) => {
        const locked = await lockPayout(tx, payoutId);
        await applyOutcome(tx, locked, id, { type: "paid" }, null);
        await applyOutcome(tx, locked, id, { type: "rejected", reason: "passing_fault" }, null);
      });
      tally.repeatedMessages++;
    }
  }

  for (let turn = 0; awards.length > 0 || (await db.$count(payouts, ne(payouts.status, "paid"))) > 0; turn++) {
    assert(turn < 200, "a debt was left with nobody to act on it");
    if (turn < 3) await db.execute(sql`analyze`);
    await Promise.all([
      approveNextWave(),
      peopleAct(),
      bankRepeatsItself(),
      ...workers.map((worker) => runWorker(worker, bank, random, tally)),
    ]);
    clock.hold(new Date(+clock.now() + (1 + random() * 40) * 60_000));
  }
  return { ...(await audit(db, bank)), ...tally };
}

/** Pays `count` payouts through a bank that misbehaves, and throws unless the books and the bank agree to the cent. */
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
