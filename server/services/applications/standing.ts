import { and, eq, inArray, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { credentials } from "@/drizzle/credentials";
import { shifts } from "@/drizzle/shifts";
import type { Context } from "@/server/services/context";
import { conflict, forbidden, type Refused } from "@/server/services/refused";
import type { ShiftView } from "@/shared/contracts/shifts";
import { coverageRefusal, coveringCredential } from "@/shared/rules/coverage";
import type { Refusal } from "@/shared/rules/refusal";
import { closedRefusal, fullRefusal } from "@/shared/rules/vacancy";
import type { Uf } from "@/shared/rules/vocabulary";

type Credential = typeof credentials.$inferSelect;
type Vacancy = Pick<ShiftView, "status" | "endsAt" | "slots" | "taken" | "specialty" | "siteDate">;

export function approvedCredentials(ctx: Context, userIds: string[]): Promise<Credential[]> {
  return ctx.db
    .select()
    .from(credentials)
    .where(and(inArray(credentials.userId, userIds), eq(credentials.status, "approved")));
}

/** In a query over shifts: whether the professional holds another shift at those hours, in any organisation. */
export function isBusy(professionalId: PgColumn | string): SQL<boolean> {
  return sql`exists (select from allocations held
    where held.professional_id = ${professionalId} and held.cancelled_at is null and held.shift_id <> ${shifts}.id
    and tstzrange(held.starts_at, held.ends_at) && tstzrange(${shifts}.starts_at, ${shifts}.ends_at))`;
}

/** What stands between the holder of these credentials and a slot on the shift. */
export function slotRefusal(shift: Vacancy, held: Credential[], now: Date, busy = false): Refusal | undefined {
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

export function otherStateUf(shift: Vacancy & { site: { uf: Uf } }, held: Credential[]): Uf | null {
  const councilUf = coveringCredential(held, shift.specialty, shift.siteDate, shift.site.uf)?.councilUf ?? null;
  return councilUf === shift.site.uf ? null : councilUf;
}
