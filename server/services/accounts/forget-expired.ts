import { subDays } from "date-fns/subDays";
import { lt, sql, type SQL } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import { deletedAccountTokens, failedAttempts, refreshTokens, resetCodes, signIns } from "@/drizzle/accounts";
import { urgentAlertDays } from "@/drizzle/notifications";
import { answeredWrites } from "@/drizzle/requests";
import { signInIdleDays } from "@/server/services/accounts/tokens";
import type { Context } from "@/server/services/context";
import { siteDate } from "@/shared/rules/schedule";

const answerKeptDays = 7;
/** Long enough for that day to have ended in every zone. */
const alertCountKeptDays = 2;

/** Small enough for one statement's time limit, even after long downtime. */
const rowsAtOnce = 2000;

/** Drops sign-ins, codes, counters and stored answers that can no longer be used. It answers how many tables hold more. */
export async function forgetExpired(ctx: Context): Promise<number> {
  const now = ctx.clock.now();
  const expired: [PgTable, SQL][] = [
    [signIns, lt(signIns.expiresAt, now)],
    [refreshTokens, lt(refreshTokens.replacedAt, subDays(now, signInIdleDays))],
    [deletedAccountTokens, lt(deletedAccountTokens.expiresAt, now)],
    [resetCodes, lt(resetCodes.expiresAt, now)],
    [failedAttempts, lt(failedAttempts.expiresAt, now)],
    [answeredWrites, lt(answeredWrites.createdAt, subDays(now, answerKeptDays))],
    [urgentAlertDays, lt(urgentAlertDays.day, siteDate(subDays(now, alertCountKeptDays), "UTC"))],
  ];
  let unfinished = 0;
  for (const [table, condition] of expired) {
    const dropped = await ctx.db
      .delete(table)
      .where(sql`ctid = any(array(select ctid from ${table} where ${condition} limit ${rowsAtOnce}))`)
      .returning({ row: sql`1` });
    if (dropped.length === rowsAtOnce) unfinished++;
  }
  return unfinished;
}
