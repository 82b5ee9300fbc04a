import { subDays } from "date-fns/subDays";
import { lt } from "drizzle-orm";
import { failedAttempts, refreshTokens, resetCodes, signIns } from "@/drizzle/accounts";
import { urgentAlertDays } from "@/drizzle/notifications";
import { answeredWrites } from "@/drizzle/requests";
import { signInIdleDays } from "@/server/services/accounts/tokens";
import type { Context } from "@/server/services/context";
import { siteDate } from "@/shared/rules/schedule";

const answerKeptDays = 7;
/** Long enough for that day to have ended in every zone. */
const alertCountKeptDays = 2;

/** Drops sign-ins, codes, counters and stored answers that can no longer be used. It never leaves work for another pass. */
export async function forgetExpired(ctx: Context): Promise<number> {
  const now = ctx.clock.now();
  await ctx.db.delete(signIns).where(lt(signIns.expiresAt, now));
  await ctx.db.delete(refreshTokens).where(lt(refreshTokens.replacedAt, subDays(now, signInIdleDays)));
  await ctx.db.delete(resetCodes).where(lt(resetCodes.expiresAt, now));
  await ctx.db.delete(failedAttempts).where(lt(failedAttempts.expiresAt, now));
  await ctx.db.delete(answeredWrites).where(lt(answeredWrites.createdAt, subDays(now, answerKeptDays)));
  await ctx.db
    .delete(urgentAlertDays)
    .where(lt(urgentAlertDays.day, siteDate(subDays(now, alertCountKeptDays), "UTC")));
  return 0;
}
