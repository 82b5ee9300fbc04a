import { systemClock } from "@/server/clock";
import { workerNumber } from "@/server/cluster/shared-limits";
import { connect } from "@/server/db/connect";
import type { Serving } from "@/server/db/postgres";
import { openGateways } from "@/server/gateways/gateways";
import { createLog } from "@/server/log";
import { paymentsHeld } from "@/server/services/payment-hold";
import { noticeRestoredCopy } from "@/server/services/restore/hold";
import { requireSettings, type Settings } from "@/server/settings";
import { startServer, type Assembly, type RunningServer } from "@/server/start";

/** Under half of PostgreSQL's default of 100, so that an old server and its successor fit at once. */
const connectionsInAll = 48;
const largestPool = 10;

/** Real people and money: PostgreSQL, the system's clock, and no simulator or controls whatever the settings say. */
export async function assembleLive(settings: Settings, serving?: Serving): Promise<Assembly> {
  const { databaseUrl, secret } = requireSettings(settings, "databaseUrl", "secret");
  const log = createLog(settings.logLevel);
  const gateways = await openGateways(settings, log);
  const connection = await connect({ url: databaseUrl, use: "live", serving }, log);
  const ctx = { db: connection.db, clock: systemClock, gateways, secret, log };
  await noticeRestoredCopy(ctx);
  return { settings, connection, ctx };
}

export async function startLive(settings: Settings): Promise<RunningServer> {
  const poolSize = Math.min(largestPool, Math.floor(connectionsInAll / settings.workers) - 1);
  const assembly = await assembleLive(settings, { poolSize });
  if (!workerNumber && (await paymentsHeld(assembly.ctx))) {
    assembly.ctx.log.error(
      "This database is a restored backup: payments are held, and accounts deleted since may be back. Run `plantonista restore --in-place` unless `restore` made it, and then `plantonista reconcile`.",
    );
  }
  return startServer(assembly);
}
