#!/usr/bin/env node
import { createRequire } from "node:module";
import { program } from "commander";
import type { Logger } from "pino";
import { startWorkers } from "@/server/cluster/primary";
import { workerNumber } from "@/server/cluster/shared-limits";
import { checkPixRail } from "@/server/gateways/pix/check-command";
import type { RestoreOptions } from "@/server/live/restore-commands";
import { createLog, describeError } from "@/server/log";
import { readSettings, requireSettings, settingsHelp, StartupError } from "@/server/settings";

const { version } = createRequire(import.meta.url)("plantonista/package.json") as { version: string };
const giveUpStoppingAfterMs = 25_000;

function runUntilStopped(log: Logger, close: () => Promise<void>): void {
  const fail = (error: unknown): never => {
    // Node's own report would print the values of a failed query.
    log.fatal({ error: describeError(error) }, "the process failed");
    process.exit(1);
  };
  let stopping: Promise<void> | undefined;
  const stop = async (): Promise<void> => {
    log.info("stopping");
    setTimeout(() => fail(new Error("Work in progress did not end in time")), giveUpStoppingAfterMs);
    await close();
    log.info("stopped");
    process.exit(0);
  };
  process.on("uncaughtException", fail);
  // A signal often comes twice: from the terminal, and passed on by npm.
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => (stopping ??= stop()));
}

/** The primary starts each worker with this same command. */
async function serve(): Promise<void> {
  const settings = readSettings("live", process.env);
  requireSettings(settings, "databaseUrl", "secret");
  const { workers, logLevel } = settings;
  const log = createLog(logLevel);
  const isWorker = workerNumber !== undefined;
  const { url, close } =
    isWorker || workers === 1
      ? await (await import("@/server/live/start-live")).startLive(settings)
      : await startWorkers(settings, log);
  runUntilStopped(log, close);
  if (isWorker) log.info({ worker: workerNumber }, "a worker is serving");
  else log.info({ url, version, workers }, `Plantonista is ready at ${url}`);
}

program
  .name("plantonista")
  .description("The Plantonista server and web app. Settings come from the environment.")
  .version(version)
  .showHelpAfterError("Add --help for usage.")
  .addHelpText("afterAll", `\nSettings:\n${settingsHelp()}`);

program
  .command("demo")
  .description("run with sample data on the embedded database; no money moves")
  .action(async () => {
    const { startDemo } = await import("@/server/demo/start-demo");
    const server = await startDemo(readSettings("demo", process.env));
    runUntilStopped(server.ctx.log, server.close);
    console.log(`The Plantonista demo is ready at ${server.url}`);
  });

program.command("serve").description("run for real people and money; needs DATABASE_URL and SECRET").action(serve);

program
  .command("migrate")
  .description("bring the live database up to this version, as serve does when it starts")
  .action(async () => {
    const { migrate } = await import("@/server/live/commands");
    console.log(await migrate(readSettings("live", process.env)));
  });

program
  .command("add-reviewer")
  .description("make a reviewer's account; the password is asked for, or read from standard input")
  .argument("<email>", "what the reviewer signs in with")
  .option("--name <name>", "recorded beside each of their decisions", "Reviewer")
  .action(async (email: string, { name }: { name: string }) => {
    const { addReviewer } = await import("@/server/live/commands");
    console.log(await addReviewer(readSettings("live", process.env), { email, name }));
  });

program
  .command("reset-code")
  .description("print a one-use code with which someone sets a new password; first make sure who is asking")
  .argument("<email>", "the e-mail of their account")
  .action(async (email: string) => {
    const { resetCode } = await import("@/server/live/commands");
    console.log(await resetCode(readSettings("live", process.env), email));
  });

program
  .command("restore")
  .description("load a backup into an empty database, and hold payments until they are reconciled")
  .argument("[dump]", "a file made by pg_dump --format=custom")
  .option("--in-place", "the backup has been loaded by other means")
  .option("--log <files...>", "the server's logs since the backup, which say whose accounts were deleted")
  .option("--no-log", "those logs are lost")
  .option("--sheet <file>", "a new file, for the list of what may have been paid since", "payments.csv")
  .action(async (dump: string | undefined, options: RestoreOptions) => {
    const { restore } = await import("@/server/live/restore-commands");
    console.log(await restore(readSettings("live", process.env), dump, options));
  });

program
  .command("reconcile")
  .description("after a restore, record what the banks have paid since the backup, and let payments go on")
  .argument("<sheet>", "the list that restore wrote, filled in")
  .action(async (sheet: string) => {
    const { reconcileFrom } = await import("@/server/live/restore-commands");
    console.log(await reconcileFrom(readSettings("live", process.env), sheet));
  });

program
  .command("delete-again")
  .description("after a restore, delete the accounts that these logs show as deleted")
  .argument("<logs...>", "the server's logs since the backup")
  .action(async (logs: string[]) => {
    const { deleteAgainFrom } = await import("@/server/live/restore-commands");
    console.log(await deleteAgainFrom(readSettings("live", process.env), logs));
  });

program
  .command("stand-in")
  .description("run empty and in memory, with controls for tests; never opens DATABASE_URL")
  .action(async () => {
    const { startStandIn } = await import("@/server/stand-in/start-stand-in");
    const server = await startStandIn(readSettings("stand-in", process.env));
    runUntilStopped(server.ctx.log, server.close);
    console.log(`The Plantonista stand-in is ready at ${server.url}`);
  });

program.addCommand(checkPixRail);

await program.parseAsync().catch((error: unknown) => {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exit(1);
});
