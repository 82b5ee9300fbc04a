import { and, eq, sql } from "drizzle-orm";
import { professionals } from "@/drizzle/accounts";
import { applications } from "@/drizzle/applications";
import { shiftInvitations } from "@/drizzle/notifications";
import { shifts } from "@/drizzle/shifts";
import type { Context } from "@/server/services/context";
import { isFreeFor } from "@/server/services/matching/free";
import { teamStandingOf } from "@/server/services/teams/standing";
import type { ShiftStanding, TeamStanding } from "@/shared/rules/team";
import type { ApplicationStatus } from "@/shared/rules/vocabulary";

export interface Pair {
  shiftId: string;
  professionalId: string;
}

/** What decides whether a professional can be invited to a shift, apart from their credentials. */
export interface Prospect extends Pair {
  team: TeamStanding;
  /** Whether a search would show them. */
  listed: boolean;
  free: boolean;
  application: ApplicationStatus | null;
  invitedAt: Date | null;
  preConfirmedBy: string | null;
  declinedAt: Date | null;
}

/** One query, however many pairs. A pair whose professional does not exist is left out. */
export function readProspects(ctx: Context, pairs: Pair[]): Promise<Prospect[]> {
  const shiftIds = sql.param(pairs.map((pair) => pair.shiftId));
  const professionalIds = sql.param(pairs.map((pair) => pair.professionalId));
  return ctx.db
    .select({
      shiftId: shifts.id,
      professionalId: professionals.userId,
      team: teamStandingOf(shifts.orgId, professionals.userId),
      listed: sql<boolean>`${professionals.findable} and ${professionals.verification} = 'verified'`,
      free: isFreeFor(professionals.userId, shifts),
      application: applications.status,
      invitedAt: shiftInvitations.sentAt,
      preConfirmedBy: shiftInvitations.preConfirmedBy,
      declinedAt: shiftInvitations.declinedAt,
    })
    .from(sql`unnest(${shiftIds}::uuid[], ${professionalIds}::uuid[]) as pair (shift_id, professional_id)`)
    .innerJoin(shifts, eq(shifts.id, sql`pair.shift_id`))
    .innerJoin(professionals, eq(professionals.userId, sql`pair.professional_id`))
    .leftJoin(
      applications,
      and(eq(applications.shiftId, shifts.id), eq(applications.professionalId, professionals.userId)),
    )
    .leftJoin(
      shiftInvitations,
      and(eq(shiftInvitations.shiftId, shifts.id), eq(shiftInvitations.professionalId, professionals.userId)),
    );
}

/** Where they stand with the shift, or null when nothing has passed between them and they are free. */
function standingOf({ application, invitedAt, declinedAt, free }: Prospect): ShiftStanding | null {
  if (application === "confirmed") return "confirmed";
  if (application === "declined") return "turned_down";
  if (application === "applied") return "applied";
  if (declinedAt) return "declined";
  if (!free) return "not_free";
  return invitedAt ? "invited" : null;
}

/** By the professional's id. */
export async function standingsWith(
  ctx: Context,
  shiftId: string,
  people: { id: string }[],
): Promise<Map<string, ShiftStanding | null>> {
  const pairs = people.map(({ id }) => ({ shiftId, professionalId: id }));
  const prospects = pairs.length > 0 ? await readProspects(ctx, pairs) : [];
  return new Map(prospects.map((prospect) => [prospect.professionalId, standingOf(prospect)]));
}
