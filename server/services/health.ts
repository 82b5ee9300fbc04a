import { sql } from "drizzle-orm";
import type { Context } from "@/server/services/context";
import { Refused } from "@/server/services/refused";

export async function checkDatabase(ctx: Context): Promise<void> {
  await ctx.db.execute(sql`select 1`).catch(() => {
    throw new Refused(503, { code: "server_error" });
  });
}
