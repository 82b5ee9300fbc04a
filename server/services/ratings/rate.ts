import { eq, sql, type SQL } from "drizzle-orm";
import { professionals } from "@/drizzle/accounts";
import { organisations } from "@/drizzle/organisations";
import { ratings } from "@/drizzle/ratings";
import { onlyRow } from "@/server/db/database";
import type { Actor } from "@/server/services/actor";
import { readAllocation } from "@/server/services/allocations/queries";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { conflict } from "@/server/services/refused";
import { refreshScreens } from "@/server/services/signals";
import type * as contracts from "@/shared/contracts/ratings";
import type { Read } from "@/shared/contracts/route";
import { ratingRefusal } from "@/shared/rules/rating";

type Rating = typeof ratings.$inferSelect;

async function addToTotals(tx: Transaction, { targetType, targetId, stars }: Rating): Promise<void> {
  const totals: Record<"ratingSum" | "ratingCount", SQL> = {
    ratingSum: sql`rating_sum + ${stars}`,
    ratingCount: sql`rating_count + 1`,
  };
  await (targetType === "organisation"
    ? tx.db.update(organisations).set(totals).where(eq(organisations.id, targetId))
    : tx.db.update(professionals).set(totals).where(eq(professionals.userId, targetId)));
}

export function rateAllocation(
  ctx: Context,
  actor: Actor,
  allocationId: string,
  { stars, comment }: Read<typeof contracts.rateAllocation, "body">,
): Promise<Rating> {
  return transact(
    ctx,
    async (tx) => {
      const allocation = await readAllocation(tx, actor, allocationId);
      const refusal = ratingRefusal(allocation);
      if (refusal) throw conflict(refusal.code);

      const { professionalId, shift } = allocation;
      const target =
        actor.role === "professional"
          ? ({ targetType: "organisation", targetId: shift.orgId } as const)
          : ({ targetType: "professional", targetId: professionalId } as const);
      const rating = onlyRow(
        await tx.db
          .insert(ratings)
          .values({
            ...target,
            allocationId,
            fromUserId: actor.userId,
            stars,
            comment: comment || null,
            createdAt: tx.now,
          })
          .returning(),
      );
      await addToTotals(tx, rating);
      refreshScreens(tx, { userIds: [professionalId], orgId: shift.orgId }, ["ratings", "allocations", "me"]);
      return rating;
    },
    { ratings_one_a_side: () => conflict("already_rated") },
  );
}
