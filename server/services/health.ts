import { setTimeout as delay } from "node:timers/promises";
import { sql } from "drizzle-orm";
import type { Context } from "@/server/services/context";
import { Refused } from "@/server/services/refused";

/** Shorter than a query's own limit, since a proxy's probe gives up sooner. */
const readyWithinMs = 2000;

export async function checkDatabase(ctx: Context): Promise<void> {
  const answers = ctx.db.execute(sql`select 1`).then(
    () => true,
    () => false,
  );
  const ready = await Promise.race([answers, delay(readyWithinMs, false, { ref: false })]);
  if (!ready) throw new Refused(503, { code: "server_error" });
}
