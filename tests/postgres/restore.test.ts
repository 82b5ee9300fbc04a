// The procedure of docs/operations.md, with PostgreSQL's own programs from the PATH.
import { execFile } from "node:child_process";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { generateCnpj } from "@brazilian-utils/brazilian-utils/generate-cnpj";
import { parse } from "csv-parse/sync";
import { stringify } from "csv-stringify/sync";
import { expect, onTestFinished, test } from "vitest";
import { startBank } from "../soak/bank";
import { password } from "../support/cast";
import { Client } from "../support/client";
import { createTestDatabase } from "../support/test-database";
import { eventually, withLiveDatabase } from "./live-server";

const { live, run, serve } = withLiveDatabase();
const tool = promisify(execFile);
const refusal = (pattern) => ({ code: 1, output: expect.stringMatching(pattern) });

async function emptyDatabase() {
  const { url, drop } = await createTestDatabase();
  onTestFinished(drop);
  return url;
}

test("after a restore nothing is paid again, and whoever had left is deleted again", async () => {
  const folder = await mkdtemp(join(tmpdir(), "plantonista-restore-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  const [dump, log, sheet] = ["night.dump", "server.log", "payments.csv"].map((name) => join(folder, name));
  const [bank, cnpj] = [await startBank(), generateCnpj()];
  const adapter = {
    PIX_RAIL_MODULE: join(import.meta.dirname, "../soak/bank-adapter.mjs"),
    SOAK_BANK_URL: bank.url,
    SOAK_PAYERS: cnpj,
  };

  const before = await serve(adapter);
  const manager = await before.cast.manager({ cnpj });
  await manager.put("/payments/rail", { rail: "pix_code" });
  const work = async () => {
    const nurse = await before.cast.professional();
    const application = await nurse.post(`/shifts/${(await before.cast.shiftUnderWay(manager)).id}/applications`);
    return before.cast.workHalfAnHour(nurse, await manager.post(`/applications/${application.id}/confirm`));
  };
  const [owed, unapproved, neverPaid] = [await work(), await work(), await work()];
  await manager.post(`/allocations/${owed.id}/approve`);
  const [debt] = (await manager.get("/payouts")).items;
  const leaver = await before.cast.professional();
  await tool("pg_dump", ["--format=custom", `--file=${dump}`, live.DATABASE_URL]);

  await manager.put("/payments/rail", { rail: "automatic" });
  await manager.post(`/allocations/${unapproved.id}/approve`);
  await leaver.delete("/me", { password });
  await eventually(() => expect(bank.simulator.moved).toHaveLength(2));
  await writeFile(log, (await before.stop("SIGTERM")).output);

  const restore = ["restore", dump, "--sheet", sheet];
  expect(await run([...restore, "--log", log])).toMatchObject(refusal(/not empty/));
  live.DATABASE_URL = await emptyDatabase();
  expect(await run(restore)).toMatchObject(refusal(/accounts deleted.*--no-log/));
  expect(await run([...restore, "--log", log])).toMatchObject({
    code: 0,
    output: expect.stringMatching(/knows nothing after 20.*deleted again: 1\..*Payments are held/s),
  });

  const { cast } = await serve(adapter);
  const desk = Object.assign(new Client(cast.nobody.base, manager.account), { accessToken: manager.accessToken });
  expect((await desk.sendOnce("get", "/me")).status).toBe(401);
  expect((await cast.nobody.send("post", "/auth/sign-in", leaver.account)).status).toBe(401);
  expect(await desk.refusal("post", "/transfers", { payoutIds: [debt.id] })).toMatchObject({ code: "payments_held" });
  await desk.put("/payments/rail", { rail: "automatic" });

  // Saved as a spreadsheet set to English saves it, with the date as a Brazilian types it.
  const paidOn = new Date().toLocaleDateString("pt-BR", { timeZone: "America/Sao_Paulo" });
  const rows = parse<{ id: string }>(await readFile(sheet), { bom: true, delimiter: ";", columns: true });
  expect(rows.map(({ id }) => id).sort()).toEqual([debt.id, unapproved.id, neverPaid.id].sort());
  const marked = rows.map((row) => (row.id === neverPaid.id ? row : { ...row, reference: `ref-${row.id}`, paidOn }));
  await writeFile(sheet, stringify(marked, { header: true, record_delimiter: "windows" }));
  expect(await run(["reconcile", sheet])).toMatchObject(refusal(new RegExp(`${unapproved.id}.*approve`)));
  for (const { id } of [unapproved, neverPaid]) await desk.post(`/allocations/${id}/approve`);
  expect(await run(["reconcile", sheet])).toMatchObject({ code: 0, output: expect.stringContaining("paid: 2.") });

  await eventually(async () =>
    expect((await desk.get("/payouts")).items.map(({ status }) => status)).toEqual(["paid", "paid", "paid"]),
  );
  expect(new Set(bank.simulator.moved.map(({ pixKey }) => pixKey)).size).toBe(3);
  expect(bank.simulator.moved).toHaveLength(3);

  live.DATABASE_URL = await emptyDatabase();
  await tool("pg_restore", ["--no-owner", `--dbname=${live.DATABASE_URL}`, dump]);
  const byHand = await serve(adapter);
  expect(
    await new Client(byHand.cast.nobody.base, manager.account).refusal("post", "/transfers", { payoutIds: [debt.id] }),
  ).toMatchObject({ code: "payments_held" });
  expect(byHand.lines()).toContainEqual(
    expect.objectContaining({ level: "error", msg: expect.stringContaining("restored") }),
  );
}, 240_000);
