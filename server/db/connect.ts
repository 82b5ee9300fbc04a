import type { Logger } from "pino";
import type { Connection } from "@/server/db/database";

/** A migrated database: PostgreSQL when there is an address, else the embedded one, in a folder or in memory. */
export async function connect(where: { url?: string; folder?: string }, log: Logger): Promise<Connection> {
  const connection = where.url
    ? (await import("@/server/db/postgres")).connectToPostgres(where.url, log)
    : await (await import("@/server/db/embedded")).openEmbedded(where.folder);
  try {
    await connection.migrate();
  } catch (error) {
    await connection.close();
    throw error;
  }
  return connection;
}
