import { sql } from "drizzle-orm";
import { users } from "@/drizzle/accounts";
import { installation, type DatabaseUse } from "@/drizzle/installation";
import type { Database } from "@/server/db/database";
import { StartupError } from "@/server/settings";

const refusals: Record<DatabaseUse, string> = {
  demo: "This database is for real accounts, and the demo's accounts are open to anyone. Unset DATABASE_URL, or point it or DATA_DIR at an empty database.",
  live: "The demo has used this database, and its accounts are open to anyone. Point DATABASE_URL at a new, empty database.",
};

/** Reads only, so that a refused database is not even migrated. */
export async function refuseOtherUse(db: Database, use: DatabaseUse): Promise<void> {
  const { rows } = await db.execute(sql`select 1 where to_regclass('installation') is not null`);
  if (rows.length === 0) return;
  const [claimed] = await db.select({ use: installation.use }).from(installation);
  // Accounts of unknown origin, as after restoring some tables alone, are taken to be real.
  const usedFor = claimed?.use ?? ((await db.select({ id: users.id }).from(users).limit(1)).length > 0 ? "live" : use);
  if (usedFor !== use) throw new StartupError(refusals[use]);
}

/** Of a demo and a live server that start together on an empty database, one is refused. */
export async function claim(db: Database, use: DatabaseUse): Promise<void> {
  await db.insert(installation).values({ use }).onConflictDoNothing();
  await refuseOtherUse(db, use);
}
