import { and, eq, isNull } from "drizzle-orm";
import { users } from "@/drizzle/accounts";
import { onlyRow } from "@/server/db/database";
import type { Actor } from "@/server/services/actor";
import { transact, type Context } from "@/server/services/context";
import { refreshScreens } from "@/server/services/signals";
import type { NotificationKind } from "@/shared/rules/vocabulary";

interface Choices {
  mutedKinds: NotificationKind[];
}

export async function readChoices(ctx: Context, { userId }: Actor): Promise<Choices> {
  return onlyRow(await ctx.db.select({ mutedKinds: users.mutedKinds }).from(users).where(eq(users.id, userId)));
}

export function saveChoices(ctx: Context, { userId }: Actor, choices: Choices): Promise<Choices> {
  const mutedKinds = [...new Set(choices.mutedKinds)];
  return transact(ctx, async (tx) => {
    await tx.db.update(users).set({ mutedKinds }).where(eq(users.id, userId));
    refreshScreens(tx, { userIds: [userId] }, ["me"]);
    return { mutedKinds };
  });
}

export async function savePushToken(ctx: Context, { userId }: Actor, pushToken: string): Promise<void> {
  await ctx.db
    .update(users)
    .set({ pushToken })
    .where(and(eq(users.id, userId), isNull(users.deletedAt)));
}
