import type { Context } from "@/server/services/context";
import { credentialsOf, type HeldCredential } from "@/server/services/credentials/held";
import { conflict, forbidden, type Refused } from "@/server/services/refused";
import type { ShiftView } from "@/shared/contracts/shifts";
import { coverageRefusal, coveringCredential, grantableSpecialties, requiredCouncil } from "@/shared/rules/coverage";
import type { Refusal, RefusalDetails } from "@/shared/rules/refusal";
import { closedRefusal, fullRefusal } from "@/shared/rules/vacancy";
import type { Uf } from "@/shared/rules/vocabulary";

type Vacancy = Pick<ShiftView, "status" | "endsAt" | "slots" | "taken" | "specialty" | "siteDate">;

export async function credentialsHeldBy(ctx: Context, userId: string): Promise<HeldCredential[]> {
  return (await credentialsOf(ctx, [userId])).get(userId) ?? [];
}

/** Why approved credentials miss a shift, when that can be said more exactly than "not covered". */
function causeOfMismatch({ specialty, siteDate }: Vacancy, held: HeldCredential[]): RefusalDetails | undefined {
  const approved = held.filter(({ status }) => status === "approved");
  const lapsing = approved.find((one) => !coverageRefusal([{ ...one, validUntil: null }], specialty, siteDate));
  if (lapsing) return { context: "date", validUntil: lapsing.validUntil };
  const ofCouncil = approved.filter(({ councilType }) => councilType === requiredCouncil[specialty]);
  const category = ofCouncil[0]?.category;
  const anyQualifies = ofCouncil.some((one) => grantableSpecialties(one).includes(specialty));
  return category && !anyQualifies ? { context: "category", category, specialty } : undefined;
}

/** What stands between the holder of these credentials and a slot on the shift. */
export function slotRefusal(shift: Vacancy, held: HeldCredential[], now: Date): Refusal | undefined {
  const refusal =
    closedRefusal(shift, now) ?? coverageRefusal(held, shift.specialty, shift.siteDate) ?? fullRefusal(shift);
  return refusal?.code === "credential_mismatch" ? { ...refusal, details: causeOfMismatch(shift, held) } : refusal;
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
