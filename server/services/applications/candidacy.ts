import { and, eq, sql, type SQLWrapper } from "drizzle-orm";
import type { SelectResultFields } from "drizzle-orm/query-builders/select.types";
import { professionals } from "@/drizzle/accounts";
import { allocations, type AllocationRow } from "@/drizzle/allocations";
import { applications } from "@/drizzle/applications";
import { organisations, sites } from "@/drizzle/organisations";
import { shifts } from "@/drizzle/shifts";
import { statement, type Given } from "@/server/db/statement";
import type { Context } from "@/server/services/context";
import { isCovered } from "@/server/services/credentials/covered";
import type { HeldCredential } from "@/server/services/credentials/held";
import { invitationHeld } from "@/server/services/invitations/held";
import { fitOf, ownHours } from "@/server/services/matching/own-hours";
import { slotRefusal } from "@/server/services/matching/standing";
import { found } from "@/server/services/refused";
import { shiftSummaryColumns } from "@/server/services/shifts/summary";
import { teamStandingOf } from "@/server/services/teams/standing";
import type { Refusal } from "@/shared/rules/refusal";
import type { Role } from "@/shared/rules/vocabulary";

const latestAllocation = sql<(Pick<AllocationRow, "id" | "status" | "payDate"> & { covered: boolean }) | null>`(
  select json_build_object('id', ${allocations.id}, 'status', ${allocations.status}, 'payDate', ${allocations.payDate},
    'covered', ${isCovered})
  from ${allocations}
  where ${allocations.shiftId} = ${applications.shiftId} and ${allocations.applicationId} = ${applications.id}
  order by ${allocations.cancelledAt} desc nulls first limit 1)`;

/** Where a professional stands with a shift, for a query that joins it to its site, organisation and her application. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- Drizzle infers the rows from these.
export function candidacyColumns(professionalId: SQLWrapper) {
  return {
    ...shiftSummaryColumns,
    allocation: latestAllocation,
    hours: ownHours(professionalId, shifts.startsAt, shifts.endsAt),
    team: teamStandingOf(shifts.orgId, professionalId),
  };
}
export type CandidacyRow = SelectResultFields<ReturnType<typeof candidacyColumns>>;

const candidacyOfPair = statement((db, given: Given<{ shiftId: string; professionalId: string }>) =>
  db
    .select({
      ...candidacyColumns(given("professionalId")),
      application: applications,
      invitation: invitationHeld(shifts.id, given("professionalId")),
      suspendedAt: organisations.suspendedAt,
      homeLat: professionals.homeLat,
      homeLng: professionals.homeLng,
    })
    .from(shifts)
    .innerJoin(sites, eq(sites.id, shifts.siteId))
    .innerJoin(organisations, eq(organisations.id, shifts.orgId))
    .leftJoin(professionals, eq(professionals.userId, given("professionalId")))
    .leftJoin(
      applications,
      and(eq(applications.shiftId, given("shiftId")), eq(applications.professionalId, given("professionalId"))),
    )
    .where(eq(shifts.id, given("shiftId"))),
);
export type Candidacy = Awaited<ReturnType<typeof candidacyOfPair>>[number];

/** She need not have applied. */
export async function readCandidacy(ctx: Context, shiftId: string, professionalId: string): Promise<Candidacy> {
  return found((await candidacyOfPair(ctx.db, { shiftId, professionalId }))[0]);
}

/** Why she could not be confirmed now, worded for her or for a manager. She is never told of a block. */
export function candidacyRefusal(
  { shift, hours, team, invitation }: CandidacyRow & Partial<Pick<Candidacy, "invitation">>,
  held: HeldCredential[],
  reader: Role,
  now: Date,
): Refusal | undefined {
  const overlap = fitOf(shift, hours).clash === "confirmed" ? ({ code: "overlap" } as const) : undefined;
  const refusal = slotRefusal(shift, held, now) ?? overlap;
  const lostOffer = refusal?.code === "shift_full" && invitation === "pre_confirmed";
  if (reader === "professional") return lostOffer ? { ...refusal, details: { context: "offer" } } : refusal;
  if (team === "blocked") return { code: "applicant_blocked" };
  return refusal && { code: refusal.code, details: { context: "applicant" } };
}
