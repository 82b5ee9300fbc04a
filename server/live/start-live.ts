import { systemClock } from "@/server/clock";
import { connect } from "@/server/db/connect";
import { openGateways } from "@/server/gateways/gateways";
import { createLog } from "@/server/log";
import { requireSettings, type Settings } from "@/server/settings";
import { startServer, type Assembly, type RunningServer } from "@/server/start";

/** Real people and money: PostgreSQL, the system's clock, and no simulator or controls whatever the settings say. */
export async function assembleLive(settings: Settings): Promise<Assembly> {
  const { databaseUrl, secret } = requireSettings(settings, "databaseUrl", "secret");
  const log = createLog(settings.logLevel);
  const gateways = await openGateways(settings, log);
  const connection = await connect({ url: databaseUrl, use: "live" }, log);
  return { settings, connection, ctx: { db: connection.db, clock: systemClock, gateways, secret, log } };
}

export async function startLive(settings: Settings): Promise<RunningServer> {
  return startServer(await assembleLive(settings));
}
