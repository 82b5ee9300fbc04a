import { and, desc, eq, isNull, sql, type SQL } from "drizzle-orm";
import { professionals, users } from "@/drizzle/accounts";
import { allocations } from "@/drizzle/allocations";
import { applications } from "@/drizzle/applications";
import { shifts } from "@/drizzle/shifts";
import { teamStandings } from "@/drizzle/teams";
import { idsOf } from "@/server/db/by-ids";
import { orgIdOf, type Actor } from "@/server/services/actor";
import type { Context } from "@/server/services/context";
import { credentialsOf } from "@/server/services/credentials/held";
import { hasWords } from "@/server/services/credentials/search";
import { badValue, found } from "@/server/services/refused";
import { isKnownTo, phoneSeenBy } from "@/server/services/visibility/person";
import { reputationOf } from "@/server/services/visibility/reputation";
import { id, type Page } from "@/shared/contracts/fields";
import type { Read } from "@/shared/contracts/route";
import type { listTeam as listContract, TeamPerson } from "@/shared/contracts/teams";
import { coverageRefusal } from "@/shared/rules/coverage";
import { siteDate } from "@/shared/rules/schedule";
import type { TeamStanding } from "@/shared/rules/team";

/** How far back people are suggested from. Anyone earlier is added from the shift that they worked. */
const recentAllocations = 1000;

const appliedSinceLeaving = sql`exists (select from ${applications} sent where sent.org_id = ${teamStandings.orgId}
  and sent.professional_id = ${users.id} and sent.created_at > ${teamStandings.leftAt})`;

async function readPeople(ctx: Context, actor: Actor, which: SQL | undefined, limit: number): Promise<TeamPerson[]> {
  const orgId = orgIdOf(actor);
  const rows = await ctx.db
    .select({
      id: users.id,
      name: users.name,
      phone: phoneSeenBy(actor, ctx.clock.now()),
      standing: sql<TeamStanding>`coalesce(${teamStandings.standing}, 'none')`,
      left: sql<boolean>`${teamStandings.leftAt} is not null and not ${appliedSinceLeaving}`,
      chosen: professionals.specialties,
      timeZone: professionals.homeTimeZone,
      ...reputationOf(professionals),
    })
    .from(users)
    .innerJoin(professionals, eq(professionals.userId, users.id))
    .leftJoin(teamStandings, and(eq(teamStandings.orgId, orgId), eq(teamStandings.professionalId, users.id)))
    .where(and(isNull(users.deletedAt), which))
    .orderBy(users.plainName, users.id)
    .limit(limit);
  const held = await credentialsOf(ctx, idsOf(rows));
  return rows.map(({ chosen, timeZone, ...person }) => {
    const today = siteDate(ctx.clock.now(), timeZone);
    const specialties = chosen.filter((specialty) => !coverageRefusal(held.get(person.id) ?? [], specialty, today));
    return { ...person, professionalId: person.id, specialties };
  });
}

/** Whoever has neither applied to the organisation nor joined by its link is answered as absent. */
export async function readTeamPerson(ctx: Context, actor: Actor, professionalId: string): Promise<TeamPerson> {
  return found((await readPeople(ctx, actor, and(eq(users.id, professionalId), isKnownTo(actor)), 1))[0]);
}

function recentlyMet(ctx: Context, orgId: string): SQL {
  const worked = ctx.db
    .select({ id: allocations.professionalId })
    .from(allocations)
    .where(eq(allocations.orgId, orgId))
    .orderBy(desc(allocations.startsAt))
    .limit(recentAllocations);
  const applying = ctx.db
    .select({ id: applications.professionalId })
    .from(shifts)
    .innerJoin(applications, eq(applications.shiftId, shifts.id))
    .where(and(eq(shifts.orgId, orgId), sql`${shifts.status} in ('open', 'filled', 'in_progress')`));
  const removed = ctx.db
    .select({ id: teamStandings.professionalId })
    .from(teamStandings)
    .where(eq(teamStandings.orgId, orgId));
  return sql`${users.id} = any(array(${worked} union ${applying} union ${removed}))
    and coalesce(${teamStandings.standing}, 'none') = 'none'`;
}

/** The cursor is the last person's id, so that no name travels in an address. */
function afterPerson(cursor: string): SQL {
  if (!id.safeParse(cursor).success) throw badValue({ code: "bad_cursor" }, "cursor");
  return sql`(${users.plainName}, ${users.id}) > (select last.plain_name, last.id from ${users} last where last.id = ${cursor})`;
}

export async function listTeam(
  ctx: Context,
  actor: Actor,
  { standing, search, cursor, limit }: Read<typeof listContract, "query">,
): Promise<Page<TeamPerson>> {
  const which = and(
    standing === "none" ? recentlyMet(ctx, orgIdOf(actor)) : eq(teamStandings.standing, standing),
    search ? hasWords(users.plainName, search) : undefined,
    cursor ? afterPerson(cursor) : undefined,
  );
  const people = await readPeople(ctx, actor, which, limit + 1);
  const items = people.slice(0, limit);
  return { items, nextCursor: people.length > limit ? (items.at(-1)?.id ?? null) : null };
}
