import { index, integer, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { users } from "@/drizzle/accounts";
import { allocations } from "@/drizzle/allocations";
import { instant, primaryId } from "@/drizzle/columns";

export const ratings = pgTable(
  "ratings",
  {
    id: primaryId(),
    allocationId: uuid()
      .notNull()
      .references(() => allocations.id),
    fromUserId: uuid()
      .notNull()
      .references(() => users.id),
    targetType: text().$type<"professional" | "organisation">().notNull(),
    targetId: uuid().notNull(),
    stars: integer().notNull(),
    comment: text(),
    createdAt: instant().notNull(),
  },
  (t) => [
    uniqueIndex("ratings_one_a_side").on(t.allocationId, t.targetType),
    index().on(t.targetId, t.createdAt, t.id),
    index().on(t.fromUserId),
  ],
);
