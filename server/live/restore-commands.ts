import { execFile } from "node:child_process";
import { createReadStream } from "node:fs";
import { readFile, rm, writeFile } from "node:fs/promises";
import { createInterface } from "node:readline";
import { promisify } from "node:util";
import { CsvError } from "csv-parse/sync";
import { sql } from "drizzle-orm";
import { explainOpenFailure } from "@/server/db/failures";
import { connectToPostgres } from "@/server/db/postgres";
import { inWords, onLiveDatabase } from "@/server/live/commands";
import { readSheet, writeSheet } from "@/server/live/payment-sheet";
import { createLog } from "@/server/log";
import type { Context } from "@/server/services/context";
import { paymentsHeld } from "@/server/services/payment-hold";
import { deleteAgain } from "@/server/services/restore/delete-again";
import { lastRecordedAt, markAsRestored } from "@/server/services/restore/hold";
import { listDoubts, reconcile } from "@/server/services/restore/reconcile";
import { requireSettings, StartupError, type Settings } from "@/server/settings";

const run = promisify(execFile);

const cannotUse =
  (file: string) =>
  ({ code }: NodeJS.ErrnoException): never => {
    if (code === "EEXIST") throw new StartupError(`${file} exists already. Move it, or name another with --sheet.`);
    throw new StartupError(`Cannot use ${file} (${code}). Check its path and permissions.`);
  };

async function loadDump(url: string, dump: string): Promise<void> {
  const { db, close } = connectToPostgres(url, createLog("silent"));
  const tables = await db
    .execute(sql`select 1 from pg_tables where schemaname = 'public'`)
    .catch((error: unknown) => Promise.reject(new StartupError(explainOpenFailure(url, error))))
    .finally(close);
  if (tables.rows.length > 0)
    throw new StartupError("That database is not empty. Point DATABASE_URL at a new, empty one.");

  // Other users of the machine can read a command's arguments, so the password goes in the environment.
  const address = new URL(url);
  const env = { ...process.env, ...(address.password && { PGPASSWORD: decodeURIComponent(address.password) }) };
  address.password = "";
  const options = ["--no-owner", "--no-password", "--single-transaction", `--dbname=${address.href}`];
  await run("pg_restore", [...options, "--", dump], { env }).catch(({ code, stderr }) => {
    throw new StartupError(
      code === "ENOENT" ? "Put PostgreSQL's pg_restore on the PATH." : `${stderr}Nothing was restored.`,
    );
  });
}

/** A service manager may put its own text before each line, so the id is found by its field's name. */
async function deletedIn(logs: string[]): Promise<string[]> {
  const userIds = new Set<string>();
  const scan = async (log: string): Promise<boolean> => {
    let isOurs = false;
    for await (const line of createInterface(createReadStream(log))) {
      isOurs ||= line.includes('{"level":');
      const userId = /"deletedUserId":"([0-9a-f-]{36})"/.exec(line)?.[1];
      if (userId) userIds.add(userId);
    }
    return isOurs;
  };
  for (const log of logs) {
    if (!(await scan(log).catch(cannotUse(log))))
      throw new StartupError(`${log} holds no line of the server's log. If it is compressed, unpack it.`);
  }
  return [...userIds];
}

async function deletionsReport(ctx: Context, userIds: string[]): Promise<string> {
  const outcomes = await deleteAgain(ctx, userIds);
  const waiting = outcomes.flatMap(({ userId, refused }) =>
    refused
      ? `Account ${userId} cannot be deleted yet (${inWords(refused)}) Run \`plantonista delete-again\` later.`
      : [],
  );
  return [
    `Accounts that had been deleted since, and are now deleted again: ${outcomes.length - waiting.length}.`,
    ...waiting,
  ].join("\n");
}

export interface RestoreOptions {
  inPlace?: boolean;
  /** False when the operator has none. */
  log?: string[] | false;
  sheet: string;
}

export async function restore(
  settings: Settings,
  dump: string | undefined,
  { inPlace, log, sheet }: RestoreOptions,
): Promise<string> {
  const { databaseUrl } = requireSettings(settings, "databaseUrl", "secret");
  if (!dump === !inPlace) throw new StartupError("Name a dump, or add --in-place if the backup is already loaded.");
  if (log === undefined) {
    throw new StartupError(
      "A backup brings back the accounts deleted after it. Give the server's logs since then with --log, or add --no-log if they are lost.",
    );
  }
  const deleted = log && (await deletedIn(log));
  await writeFile(sheet, "", { flag: "wx", mode: 0o600 }).catch(cannotUse(sheet));
  try {
    if (dump) await loadDump(databaseUrl, dump);
    return await onLiveDatabase(settings, async (ctx) => {
      await markAsRestored(ctx);
      const doubts = await listDoubts(ctx);
      await writeFile(sheet, writeSheet(doubts));
      const since = (await lastRecordedAt(ctx))?.toISOString() ?? "its first day";
      return [
        `Restored. The backup knows nothing after ${since}: no sign-up, shift, check-in, approval, payment, suspension, or change of password or Pix key. Tell your users.`,
        "Every sign-in has ended.",
        deleted
          ? await deletionsReport(ctx, deleted)
          : "Any account deleted since then is back, and nothing here says which. Ask your users, or run `plantonista delete-again` if a log turns up.",
        `Payments are held. ${sheet} lists what may have been paid since (rows: ${doubts.length}). From each organisation's bank statement, fill in reference and paidOn on those that were, then run: plantonista reconcile ${sheet}`,
      ].join("\n");
    });
  } catch (error) {
    await rm(sheet);
    throw error;
  }
}

export async function deleteAgainFrom(settings: Settings, logs: string[]): Promise<string> {
  const userIds = await deletedIn(logs);
  return onLiveDatabase(settings, (ctx) => deletionsReport(ctx, userIds));
}

export function reconcileFrom(settings: Settings, sheet: string): Promise<string> {
  return onLiveDatabase(settings, async (ctx) => {
    if (!(await paymentsHeld(ctx))) throw new StartupError("Payments are not held, so there is nothing to reconcile.");
    const paid = readSheet(await readFile(sheet, "utf8").catch(cannotUse(sheet)));
    return `Payouts recorded as paid: ${await reconcile(ctx, paid)}. Payments are no longer held.`;
  }).catch((error: unknown) => {
    throw error instanceof CsvError ? new StartupError(`${sheet}: ${error.message}`) : error;
  });
}
