import { and, eq } from "drizzle-orm";
import { professionals } from "@/drizzle/accounts";
import { readProfile, type Profile } from "@/server/services/accounts/me";
import type { Actor } from "@/server/services/actor";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { lockHolder, type Holder } from "@/server/services/credentials/holder";
import { reviewAgain } from "@/server/services/credentials/review-again";
import { sendNotice } from "@/server/services/notifications/send-notice";
import { locate } from "@/server/services/places/places";
import { conflict, forbidden, found } from "@/server/services/refused";
import { refreshScreens } from "@/server/services/signals";
import type * as contracts from "@/shared/contracts/professional-profile";
import type { Read } from "@/shared/contracts/route";
import { credentialTimeZone } from "@/shared/rules/credential-validity";
import type { Point } from "@/shared/rules/vocabulary";

type Home = Pick<typeof professionals.$inferSelect, "homeLat" | "homeLng" | "homeTimeZone">;

async function homeAt(ctx: Context, point?: Point | null): Promise<Home> {
  if (!point) return { homeLat: null, homeLng: null, homeTimeZone: credentialTimeZone };
  const { timeZone } = await locate(ctx, point, "homePoint");
  return { homeLat: point.lat, homeLng: point.lng, homeTimeZone: timeZone };
}

export async function createProfile(
  ctx: Context,
  { userId }: Actor,
  { homePoint, ...fields }: Read<typeof contracts.createProfile, "body">,
): Promise<Profile> {
  const home = await homeAt(ctx, homePoint);
  return transact(
    ctx,
    async (tx) => {
      await tx.db.insert(professionals).values({ ...fields, ...home, userId });
      return found(await readProfile(tx, userId));
    },
    { professionals_pkey: () => conflict("profile_exists") },
  );
}

/**
 * A Pix key that is the mistyped CPF would pay a stranger. During onboarding nothing can be owed, so it simply follows.
 * Later a key changes only with the password, so she is asked.
 */
async function followWithKey(
  tx: Transaction,
  { userId, cpf: oldCpf, credentials }: Holder,
  cpf: string,
): Promise<void> {
  const keyIsOldCpf = and(
    eq(professionals.userId, userId),
    eq(professionals.pixKeyType, "cpf"),
    eq(professionals.pixKey, oldCpf),
  );
  if (credentials.length === 0) await tx.db.update(professionals).set({ pixKey: cpf }).where(keyIsOldCpf);
  else if (await tx.db.$count(professionals, keyIsOldCpf)) {
    await sendNotice(
      tx,
      { userIds: [userId] },
      { kind: "payout", notice: "pix_key_is_old_cpf", recordType: "user", recordId: userId },
    );
  }
}

export async function updateProfile(
  ctx: Context,
  { userId }: Actor,
  { homePoint, ...fields }: Read<typeof contracts.updateProfile, "body">,
): Promise<Profile> {
  const home = homePoint === undefined ? {} : await homeAt(ctx, homePoint);
  return transact(ctx, async (tx) => {
    const holder = await lockHolder(tx, userId);
    if (!holder) throw forbidden("onboarding_needed");
    const cpf = fields.cpf ?? holder.cpf;
    if (cpf !== holder.cpf) {
      if (holder.suspended) throw conflict("professional_suspended");
      await reviewAgain(tx, holder, { actorId: userId, action: "cpf_changed" });
      await followWithKey(tx, holder, cpf);
    }
    await tx.db
      .update(professionals)
      .set({ ...fields, ...home, cpf })
      .where(eq(professionals.userId, userId));
    refreshScreens(tx, { userIds: [userId] }, ["me", "shifts"]);
    return found(await readProfile(tx, userId));
  });
}
