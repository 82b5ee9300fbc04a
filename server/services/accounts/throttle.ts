import { addMinutes } from "date-fns/addMinutes";
import { eq, lte, sql } from "drizzle-orm";
import { failedAttempts } from "@/drizzle/accounts";
import { inTurn } from "@/server/cluster/shared-limits";
import { keyedHash, type Context } from "@/server/services/context";
import { Refused } from "@/server/services/refused";
import type { RefusalCode } from "@/shared/rules/refusal";

const windowMinutes = 15;

interface Allowance {
  /** Who is guessing, such as an address. Each has an allowance of its own. */
  from?: string;
  limit?: number;
  code?: RefusalCode;
}

const keyOf = (ctx: Context, text: string): string => keyedHash(ctx, "attempts", text);

async function countAttempt(ctx: Context, key: string, limit: number, code: RefusalCode): Promise<void> {
  const now = ctx.clock.now();
  const lapsed = sql`(${lte(failedAttempts.expiresAt, now)} or ${failedAttempts.count} <= 0)`;
  const counted = await ctx.db
    .insert(failedAttempts)
    .values({ key, count: 1, expiresAt: addMinutes(now, windowMinutes) })
    .onConflictDoUpdate({
      target: failedAttempts.key,
      set: {
        count: sql`case when ${lapsed} then 1 else ${failedAttempts.count} + 1 end`,
        expiresAt: sql`case when ${lapsed} then excluded.expires_at else ${failedAttempts.expiresAt} end`,
      },
      setWhere: sql`${lapsed} or ${failedAttempts.count} < ${limit}`,
    })
    .returning();
  if (counted.length > 0) return;
  const [spent] = await ctx.db.select().from(failedAttempts).where(eq(failedAttempts.key, key));
  const minutes = spent ? Math.ceil((spent.expiresAt.getTime() - now.getTime()) / 60_000) : 1;
  throw new Refused(429, { code, details: { minutes } });
}

/**
 * Runs a guess at a password or code, which answers undefined when it is wrong. It is counted before it runs, and a
 * right one is taken off again. Past the limit, guesses are refused until the window ends. They run one at a time, so
 * that many right ones sent together do not use the allowance up. Call it outside any transaction.
 */
export function throttled<Result>(
  ctx: Context,
  target: string,
  guess: () => Promise<Result | undefined>,
  { from = "", limit = 8, code = "too_many_attempts" }: Allowance = {},
): Promise<Result | undefined> {
  const key = keyOf(ctx, target) + (from && keyOf(ctx, from));
  return inTurn({ name: key, atOnce: 1 }, async () => {
    await countAttempt(ctx, key, limit, code);
    const result = await guess();
    if (result !== undefined) {
      await ctx.db
        .update(failedAttempts)
        .set({ count: sql`${failedAttempts.count} - 1` })
        .where(eq(failedAttempts.key, key));
    }
    return result;
  });
}

/** Forgets the wrong guesses at a target, whoever made them. */
export async function clearAttempts(ctx: Context, target: string): Promise<void> {
  await ctx.db.delete(failedAttempts).where(sql`starts_with(${failedAttempts.key}, ${keyOf(ctx, target)})`);
}
