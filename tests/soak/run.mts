// The whole job under load on live servers of two workers each, while workers and servers are killed and their database
// crashes. Then a backup and a restore.
import assert from "node:assert/strict";
import { randomInt } from "node:crypto";
import { join } from "node:path";
import { generateCnpj } from "@brazilian-utils/brazilian-utils/generate-cnpj";
import { setTimeout as delay } from "node:timers/promises";
import { parseArgs } from "node:util";
import pg from "pg";
import { signalChannel } from "@/server/services/signals";
import { bundleServer } from "../support/bundle";
import { startCluster } from "../support/cluster";
import { strongSecret } from "../support/server-process";
import { audit } from "./audit";
import { startBank } from "./bank";
import { Fleet } from "./fleet";
import { newLedger, runOrganisation } from "./load";

const { short } = parseArgs({ options: { short: { type: "boolean" } } }).values;
const plan = short
  ? { organisations: 4, kills: 2, crashAfterKills: [1], writesBetween: 40 }
  : { organisations: 8, kills: 20, crashAfterKills: [5, 10, 15], writesBetween: 100 };
const settleWithinSeconds = 300;

const rowsOf = (url) => async (query) => {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(query).finally(() => client.end())).rows;
};

async function disrupt(fleet: Fleet, cluster) {
  const moreWrites = async () => {
    const goal = fleet.tally.acknowledged + plan.writesBetween;
    while (fleet.tally.acknowledged < goal) await delay(randomInt(20, 200));
  };
  for (let kill = 1; kill <= plan.kills; kill++) {
    await moreWrites();
    const victim = kill % 2 ? "worker" : "server";
    // The first time it is worker 0, which runs the timed rules.
    if (victim === "worker") await fleet.killWorker(Math.floor(kill / 2) % 2);
    else await fleet.killOldest().then(() => fleet.add());
    console.log(`Killed a ${victim} (${kill} of ${plan.kills}) after ${fleet.tally.acknowledged} writes`);
    if (!plan.crashAfterKills.includes(kill)) continue;
    await moreWrites();
    await cluster.crash();
    await cluster.start();
    console.log("Crashed and restarted the database");
  }
  await moreWrites();
}

async function untilAllPaid(rows) {
  for (let waited = 0; (await rows("select from payouts where status <> 'paid'")).length > 0; waited++) {
    assert.ok(waited < settleWithinSeconds, "Some payouts were never paid");
    // An unanswered transfer is asked about after half a minute. The short run brings that forward; a payout with no date stays lost.
    if (short)
      await rows(
        `update payouts set due_at = now() where due_at > now();
         update transfers set due_at = now() where due_at > now(); notify ${signalChannel}, '{"type":"work_due"}'`,
      );
    await delay(1000);
  }
}

/** With the servers still running. */
async function restoredCopy(cluster, url) {
  await cluster.tool("pg_dump", "--format=custom", "--file=plantonista.dump", url);
  const copy = await cluster.createDatabase("restored");
  await cluster.tool("pg_restore", "--no-owner", "--single-transaction", `--dbname=${copy}`, "plantonista.dump");
  return copy;
}

async function soak(fleet: Fleet, cluster) {
  const bank = await startBank();
  const url = await cluster.createDatabase("plantonista");
  const payers = Array.from({ length: plan.organisations }, () => generateCnpj());
  const adapter = {
    PIX_RAIL_MODULE: join(import.meta.dirname, "bank-adapter.mjs"),
    SOAK_BANK_URL: bank.url,
    SOAK_PAYERS: payers.join(),
  };
  Object.assign(fleet.settings, { DATABASE_URL: url, SECRET: strongSecret(), WORKERS: "2", ...adapter });
  await Promise.all([fleet.add(), fleet.add()]);

  const [cast, ledger, stop] = [fleet.cast(), newLedger(), new AbortController()];
  const reviewer = await cast.reviewer();
  const startedAt = performance.now();
  await Promise.all([
    ...payers.map((cnpj) => runOrganisation(cast, cnpj, reviewer, bank.simulator, ledger, stop.signal)),
    disrupt(fleet, cluster).then(() => stop.abort()),
  ]);
  const seconds = Math.round((performance.now() - startedAt) / 1000);
  await untilAllPaid(rowsOf(url));
  await audit(rowsOf(url), ledger, bank.simulator.moved);

  const copy = await restoredCopy(cluster, url);
  await fleet.killAll();
  await audit(rowsOf(copy), ledger, bank.simulator.moved);
  Object.assign(fleet.settings, { DATABASE_URL: copy });
  await fleet.add();
  const { professional, amountCents } = ledger.jobs[0];
  assert.equal((await professional.get(`/allocations/${ledger.jobs[0].id}`)).amountCents, amountCents);
  assert.ok((await professional.get(`/credentials/${professional.credential.id}/document`)).length > 0);

  console.table({
    "seconds of load": seconds,
    "workers and servers killed": plan.kills,
    "database crashes": plan.crashAfterKills.length,
    "writes acknowledged": fleet.tally.acknowledged,
    "requests repeated": fleet.tally.retried,
    "shifts worked": ledger.jobs.length,
    "transfers made": bank.simulator.moved.length,
  });
  console.log("Nothing was lost, doubled or oversold, in the database or in its restored backup.");
}

const [bundle, cluster] = await Promise.all([bundleServer(), startCluster()]);
const fleet = new Fleet(bundle.cli);
const interrupted = new Promise((_, reject) => {
  for (const event of ["SIGINT", "SIGTERM", "uncaughtException"]) process.on(event, reject);
});
await Promise.race([soak(fleet, cluster), interrupted]).catch((error) => {
  console.error(error);
  process.exitCode = 1;
});
await fleet.killAll();
await Promise.all([cluster.remove(), bundle.remove()]);
process.exit();
