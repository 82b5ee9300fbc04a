import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { shifts } from "@/drizzle/shifts";
import type { Context } from "@/server/services/context";
import { credentialsOf, type HeldCredential } from "@/server/services/credentials/held";
import { conflict, forbidden, type Refused } from "@/server/services/refused";
import type { ShiftView } from "@/shared/contracts/shifts";
import { coverageRefusal, coveringCredential } from "@/shared/rules/coverage";
import type { Refusal } from "@/shared/rules/refusal";
import { closedRefusal, fullRefusal } from "@/shared/rules/vacancy";
import type { Uf } from "@/shared/rules/vocabulary";

type Vacancy = Pick<ShiftView, "status" | "endsAt" | "slots" | "taken" | "specialty" | "siteDate">;

export async function credentialsHeldBy(ctx: Context, userId: string): Promise<HeldCredential[]> {
  return (await credentialsOf(ctx, [userId])).get(userId) ?? [];
}

/** In a query over shifts: whether the professional holds another shift at those hours, in any organisation. */
export function isBusy(professionalId: SQLWrapper): SQL<boolean> {
  return sql`exists (select from allocations held
    where held.professional_id = ${professionalId} and held.cancelled_at is null and held.shift_id <> ${shifts}.id
    and tstzrange(held.starts_at, held.ends_at) && tstzrange(${shifts}.starts_at, ${shifts}.ends_at))`;
}

/** What stands between the holder of these credentials and a slot on the shift. */
export function slotRefusal(shift: Vacancy, held: HeldCredential[], now: Date, busy = false): Refusal | undefined {
  return (
    closedRefusal(shift, now) ??
    coverageRefusal(held, shift.specialty, shift.siteDate) ??
    fullRefusal(shift) ??
    (busy ? { code: "overlap" } : undefined)
  );
}

export function refuseSlot({ code, details }: Refusal): Refused {
  return code === "not_verified" || code === "credential_mismatch" ? forbidden(code, details) : conflict(code, details);
}

/** The credential under which the shift would be worked, and its state when that is not the site's. */
export function workedUnder(
  shift: Vacancy & { site: { uf: Uf } },
  held: HeldCredential[],
): { credential: HeldCredential | null; otherStateUf: Uf | null } {
  const credential = coveringCredential(held, shift.specialty, shift.siteDate, shift.site.uf) ?? null;
  const councilUf = credential?.councilUf ?? null;
  return { credential, otherStateUf: councilUf === shift.site.uf ? null : councilUf };
}
