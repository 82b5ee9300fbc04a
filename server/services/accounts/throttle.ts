import { addMinutes } from "date-fns/addMinutes";
import { and, eq, gt, sql } from "drizzle-orm";
import { failedAttempts } from "@/drizzle/accounts";
import { keyedHash, type Context } from "@/server/services/context";
import { Refused } from "@/server/services/refused";
import type { RefusalCode } from "@/shared/rules/refusal";

const windowMinutes = 15;

/**
 * Runs a guess at a password or code, which answers undefined when it is wrong. After `limit` wrong guesses at one
 * target, the rest are refused until the window ends. Call it outside the transaction that a wrong guess rolls back.
 */
export async function throttled<Result>(
  ctx: Context,
  target: string,
  guess: () => Promise<Result | undefined>,
  { limit = 8, code = "too_many_attempts" }: { limit?: number; code?: RefusalCode } = {},
): Promise<Result | undefined> {
  const key = keyedHash(ctx, "attempts", target);
  const now = ctx.clock.now();
  const inWindow = gt(failedAttempts.expiresAt, now);
  const [failed] = await ctx.db
    .select()
    .from(failedAttempts)
    .where(and(eq(failedAttempts.key, key), inWindow));
  if (failed && failed.count >= limit) {
    const minutes = Math.ceil((failed.expiresAt.getTime() - now.getTime()) / 60_000);
    throw new Refused(429, { code, details: { minutes } });
  }

  const result = await guess();
  if (result === undefined) {
    await ctx.db
      .insert(failedAttempts)
      .values({ key, count: 1, expiresAt: addMinutes(now, windowMinutes) })
      .onConflictDoUpdate({
        target: failedAttempts.key,
        set: {
          count: sql`case when ${inWindow} then ${failedAttempts.count} + 1 else 1 end`,
          expiresAt: sql`case when ${inWindow} then ${failedAttempts.expiresAt} else excluded.expires_at end`,
        },
      });
  }
  return result;
}
