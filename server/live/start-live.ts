import { systemClock } from "@/server/clock";
import { connect } from "@/server/db/connect";
import type { Serving } from "@/server/db/postgres";
import { openGateways } from "@/server/gateways/gateways";
import { createLog } from "@/server/log";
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
  return { settings, connection, ctx: { db: connection.db, clock: systemClock, gateways, secret, log } };
}

export async function startLive(settings: Settings): Promise<RunningServer> {
  const poolSize = Math.min(largestPool, Math.floor(connectionsInAll / settings.workers) - 1);
  return startServer(await assembleLive(settings, { poolSize }));
}
