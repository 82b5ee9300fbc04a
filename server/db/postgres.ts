import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import type { Logger } from "pino";
import type { Connection, Database } from "@/server/db/database";
import { migrationsFolder } from "@/server/db/migrations";

const migrationLock = 0x706c616e;
const relistenAfterMs = 1000;
/** A new connection must plan each prepared statement again. */
const keepIdleMs = 10 * 60_000;

const heartbeatEveryMs = 10_000;

const connectionOptions = {
  // Only in this mode does the driver drop a connection whose query timed out. Otherwise the pool would reuse it.
  pipeline: true,
  application_name: "plantonista",
  connectionTimeoutMillis: 10_000,
  // Notices a database that vanished without closing its connections.
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
  // Frees the locks of a process that did the same.
  idle_in_transaction_session_timeout: 60_000,
  // Compiling a short query, or starting workers for it, costs more than running it.
  options: "-c jit=off -c max_parallel_workers_per_gather=0",
};

/** For a server, whose callers are better off with a quick 503. Migrations and commands take as long as they need. */
const timeLimits = {
  connectionTimeoutMillis: 5000,
  statement_timeout: 5000,
  // For a database that has stopped answering, and so cannot apply its own limit.
  query_timeout: 6000,
};

export interface Serving {
  /** Besides the one that listens for signals. */
  poolSize: number;
}

const handleOn = (client: pg.Pool | pg.PoolClient): Database =>
  drizzle(client, { casing: "snake_case" }) as unknown as Database;

/** Drizzle's own `transaction` keeps the connection for ever when BEGIN fails, so each outage would shrink the pool. */
function pooledDatabase(pool: pg.Pool): Database {
  const handles = new WeakMap<pg.PoolClient, Database>();
  const db = handleOn(pool);
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    const handle = handles.get(client) ?? handleOn(client);
    handles.set(client, handle);
    return handle.transaction(work, config).finally(() => client.release());
  };
  return db;
}

export function connectToPostgres(url: string, log: Logger, serving?: Serving): Connection {
  const unhurried = { ...connectionOptions, connectionString: url };
  const options = { ...unhurried, ...(serving && timeLimits) };
  const pool = new pg.Pool({ ...options, max: serving?.poolSize, idleTimeoutMillis: keepIdleMs });
  const onLost = (error: Error): void => log.warn({ reason: error.message }, "database connection lost");
  // Without a listener on both, a database restart would end the process. Queries in flight reject by themselves.
  pool.on("error", () => undefined).on("connect", (client) => client.on("error", onLost));
  const listeners = new Set<pg.Client>();
  let closed = false;

  const listen: Connection["listen"] = async (channel, onMessage, onResume) => {
    const client = new pg.Client(options);
    const relisten = (): void => {
      if (closed) return;
      setTimeout(() => void listen(channel, onMessage, onResume).then(onResume, relisten), relistenAfterMs).unref();
    };
    client.on("error", onLost).on("notification", ({ payload }) => onMessage(payload ?? ""));
    await client.connect();
    await client.query(`listen ${client.escapeIdentifier(channel)}`);
    if (closed) return client.end();
    listeners.add(client);
    // A listener only waits, so it would never notice a database that has gone silent.
    const heartbeat = setInterval(() => client.query("select").catch(() => undefined), heartbeatEveryMs).unref();
    client.once("end", () => {
      clearInterval(heartbeat);
      listeners.delete(client);
      relisten();
    });
  };

  return {
    db: pooledDatabase(pool),
    listen,
    async migrate() {
      const client = new pg.Client(unhurried).on("error", onLost);
      await client.connect();
      try {
        await client.query("select pg_advisory_lock($1)", [migrationLock]);
        await migrate(drizzle(client), { migrationsFolder });
      } finally {
        // Ending the session releases the lock.
        await client.end();
      }
    },
    async close() {
      closed = true;
      await Promise.all([pool.end(), ...[...listeners].map((client) => client.end())]);
    },
  };
}
