import { and, eq, inArray, isNull } from "drizzle-orm";
import { users } from "@/drizzle/accounts";
import { orgMembers } from "@/drizzle/organisations";
import type { Context } from "@/server/services/context";
import { eraseAccount } from "@/server/services/deletion/delete-account";
import { Refused } from "@/server/services/refused";

/** Deletes those of these accounts that a restore brought back. One can be refused, as when the backup has it on a shift. */
export async function deleteAgain(ctx: Context, userIds: string[]): Promise<{ userId: string; refused?: Refused }[]> {
  const returned = await ctx.db
    .select({ userId: users.id, role: users.role, orgId: orgMembers.orgId })
    .from(users)
    .leftJoin(orgMembers, eq(orgMembers.userId, users.id))
    .where(and(inArray(users.id, userIds), isNull(users.deletedAt)));
  const outcomes = [];
  for (const account of returned) {
    try {
      await eraseAccount(ctx, { ...account, signInId: "" });
      outcomes.push({ userId: account.userId });
    } catch (error) {
      if (!(error instanceof Refused)) throw error;
      outcomes.push({ userId: account.userId, refused: error });
    }
  }
  return outcomes;
}
