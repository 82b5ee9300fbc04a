import { EventEmitter, once } from "node:events";
import type { AddressInfo } from "node:net";
import type { RequestHandler } from "express";
import { workerNumber } from "@/server/cluster/shared-limits";
import type { Connection } from "@/server/db/database";
import { createApp, serverFor } from "@/server/http/app";
import { Live } from "@/server/http/live";
import type { ServedRoute } from "@/server/http/serve";
import { sweeps } from "@/server/jobs/all";
import { Sweeper } from "@/server/jobs/sweeper";
import { productRoutes } from "@/server/routes/all";
import { withServiceRoutes } from "@/server/routes/service";
import type { Context } from "@/server/services/context";
import { signalChannel, type Signal } from "@/server/services/signals";
import { StartupError, type Settings } from "@/server/settings";

/** What differs between demo, stand-in and live. Everything else is the one server below. */
export interface Assembly {
  settings: Settings;
  connection: Connection;
  ctx: Context;
  extraRoutes?: ServedRoute[];
  controls?: (sweeper: Sweeper) => RequestHandler;
}

export interface RunningServer {
  url: string;
  ctx: Context;
  close(): Promise<void>;
}

const drainMs = 10_000;

export async function startServer(assembly: Assembly): Promise<RunningServer> {
  const { settings, connection, ctx, extraRoutes = [], controls } = assembly;
  const sweeper = new Sweeper(ctx, sweeps);
  const signals = new EventEmitter<{ signal: [Signal] }>();
  const isFirstWorker = (workerNumber ?? 0) === 0;
  const deletions = settings.mode === "live" ? ctx.log.child({}, { level: "info" }) : ctx.log;
  signals.on("signal", (signal) => {
    if (signal.type === "work_due") sweeper.wake();
    // The log outlives the database, so a restore can learn from it who has left since the backup.
    if (signal.type === "account_deleted" && isFirstWorker)
      deletions.info({ deletedUserId: signal.userId }, "account deleted");
  });
  await connection.listen(
    signalChannel,
    (payload) => signals.emit("signal", JSON.parse(payload) as Signal),
    () => signals.emit("signal", { type: "resumed" }),
  );

  const routes = withServiceRoutes([...productRoutes, ...extraRoutes]);
  const http = serverFor(createApp(ctx, settings, routes, controls?.(sweeper)));
  try {
    await once(http.listen(settings.port, settings.host), "listening");
  } catch (error) {
    await connection.close();
    const reason = (error as NodeJS.ErrnoException).code;
    throw new StartupError(`Cannot listen on ${settings.host}:${settings.port} (${reason}). Set PORT or HOST.`);
  }
  const live = new Live(ctx, http);
  signals.on("signal", (signal) => live.hear(signal));
  // Every worker could run them safely, but they would only compete for the same rows.
  if (isFirstWorker) sweeper.start();

  return {
    url: `http://${settings.host}:${(http.address() as AddressInfo).port}`,
    ctx,
    async close() {
      const deadline = setTimeout(() => http.closeAllConnections(), drainMs);
      const draining = setInterval(() => http.closeIdleConnections(), 50);
      await Promise.all([once(http.close(), "close"), live.close(), sweeper.stop()]);
      clearTimeout(deadline);
      clearInterval(draining);
      await connection.close();
    },
  };
}
