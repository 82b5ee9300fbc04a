import { sql } from "drizzle-orm";
import type { Context } from "@/server/services/context";
import type { Topic } from "@/shared/rules/vocabulary";

export const signalChannel = "plantonista";

/** Keep `userIds` to a hundred or so: a signal holds 8,000 bytes. */
export interface Audience {
  userIds?: string[];
  orgId?: string;
  reviewers?: boolean;
}

/** What one process tells all of them, itself included. It is delivered when the transaction commits, or never. */
export type Signal =
  | { type: "changed"; audience: Audience; topics: Topic[] }
  | { type: "notified"; batchId: string }
  | { type: "access_changed"; userId: string }
  | { type: "work_due" }
  /** Raised locally after a break in which signals may have been missed. */
  | { type: "resumed" };

export async function signal(ctx: Context, message: Signal): Promise<void> {
  await ctx.db.execute(sql`select pg_notify(${signalChannel}, ${JSON.stringify(message)})`);
}

/** Has the audience's open screens read these topics again. */
export function announce(ctx: Context, audience: Audience, topics: Topic[]): Promise<void> {
  return signal(ctx, { type: "changed", audience, topics });
}

/** Starts the sweeps now, not at their next turn, for follow-up work that this transaction stored. */
export function wakeSweeps(ctx: Context): Promise<void> {
  return signal(ctx, { type: "work_due" });
}
