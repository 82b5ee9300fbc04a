import type { Logger } from "pino";
import type { DatabaseUse } from "@/drizzle/installation";
import { claim, refuseOtherUse } from "@/server/db/claim";
import type { Connection } from "@/server/db/database";
import { explainOpenFailure } from "@/server/db/failures";
import type { Serving } from "@/server/db/postgres";
import { StartupError } from "@/server/settings";

interface Wanted {
  url?: string;
  folder?: string;
  /** Marks the database as the demo's or as live, and refuses one that is marked as the other. */
  use?: DatabaseUse;
  serving?: Serving;
}

/** A migrated database: PostgreSQL when there is an address, else the embedded one, in a folder or in memory. */
export async function connect({ url, folder, use, serving }: Wanted, log: Logger): Promise<Connection> {
  const connection = url
    ? (await import("@/server/db/postgres")).connectToPostgres(url, log, serving)
    : await (await import("@/server/db/embedded")).openEmbedded(folder, log);
  try {
    if (use) await refuseOtherUse(connection.db, use);
    await connection.migrate();
    if (use) await claim(connection.db, use);
  } catch (error) {
    await connection.close();
    throw url && !(error instanceof StartupError) ? new StartupError(explainOpenFailure(url, error)) : error;
  }
  return connection;
}
