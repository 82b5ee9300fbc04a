import { program } from "commander";
import { readSettings, StartupError } from "@/server/settings";
import type { RunningServer } from "@/server/start";

function runUntilStopped(server: RunningServer, name: string): void {
  console.log(`${name} is ready at ${server.url}`);
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.once(signal, () => void server.close().then(() => process.exit(0)));
  }
}

program.name("plantonista").description("The Plantonista server. Settings come from the environment.");

program
  .command("demo")
  .description("run with sample data on the embedded database; no money moves")
  .action(async () => {
    const { startDemo } = await import("@/server/demo/start-demo");
    runUntilStopped(await startDemo(readSettings("demo", process.env)), "The Plantonista demo");
  });

program
  .command("stand-in")
  .description("run empty and in memory, with controls for tests")
  .action(async () => {
    const { startStandIn } = await import("@/server/stand-in/start-stand-in");
    runUntilStopped(await startStandIn(readSettings("stand-in", process.env)), "The Plantonista stand-in");
  });

await program.parseAsync().catch((error: unknown) => {
  if (!(error instanceof StartupError)) throw error;
  program.error(error.message);
});
