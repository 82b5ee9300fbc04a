import { eq } from "drizzle-orm";
import { users } from "@/drizzle/accounts";
import { onlyRow } from "@/server/db/database";
import type { Actor } from "@/server/services/actor";
import { transact, type Context } from "@/server/services/context";
import { lockHolder } from "@/server/services/credentials/holder";
import { reviewAgain } from "@/server/services/credentials/review-again";
import { conflict, signedOut } from "@/server/services/refused";
import { refreshScreens } from "@/server/services/signals";
import type * as contracts from "@/shared/contracts/professional-profile";
import type { Read, Written } from "@/shared/contracts/route";
import { sameWords } from "@/shared/rules/plain-words";

export function updatePersonalDetails(
  ctx: Context,
  { userId }: Actor,
  change: Read<typeof contracts.updateMe, "body">,
): Promise<Written<typeof contracts.updateMe, "output">> {
  return transact(ctx, async (tx) => {
    const holder = await lockHolder(tx, userId);
    const user = onlyRow(await tx.db.select().from(users).where(eq(users.id, userId)).for("no key update"));
    if (user.deletedAt) throw signedOut();
    const { name = user.name, phone = user.phone } = change;
    if (holder && !sameWords(name, user.name)) {
      if (holder.suspended) throw conflict("professional_suspended");
      await reviewAgain(tx, holder, { actorId: userId, action: "name_changed" });
    }
    await tx.db.update(users).set({ name, phone }).where(eq(users.id, userId));
    refreshScreens(tx, { userIds: [userId] }, ["me"]);
    return { ...user, name, phone, email: user.authSubject };
  });
}
