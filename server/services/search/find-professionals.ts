import { and, desc, eq, gte, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { z } from "zod";
import { professionals, ratingScore, users } from "@/drizzle/accounts";
import { metresBetween } from "@/server/db/distance";
import { orgIdOf, type Actor } from "@/server/services/actor";
import type { Context } from "@/server/services/context";
import { credentialsOf, type HeldCredential } from "@/server/services/credentials/held";
import { standingsWith } from "@/server/services/invitations/prospects";
import { verifiedAround, worksAs } from "@/server/services/matching/nearby";
import { readSite } from "@/server/services/sites/sites";
import { blockedIds } from "@/server/services/teams/standing";
import { badgeSeen, isFindableBy, isKnownTo, nameSeenBy } from "@/server/services/visibility/person";
import { reputationOf } from "@/server/services/visibility/reputation";
import { badValue } from "@/server/services/refused";
import { readShift } from "@/server/services/shifts/queries";
import { id, type Page } from "@/shared/contracts/fields";
import {
  distanceStepKm,
  type findProfessionals as search,
  type FoundProfessional,
} from "@/shared/contracts/professional-search";
import type { Read } from "@/shared/contracts/route";
import { coverageRefusal } from "@/shared/rules/coverage";
import { siteDate } from "@/shared/rules/schedule";
import type { Specialty } from "@/shared/rules/vocabulary";

/** Squares of 1/32 of a degree, some 3 km wide. */
const squaresInADegree = 32;
/** More than any home is from the middle of its square. */
const squareReachM = 3000;

const position = z.tuple([z.coerce.number().int().min(0).max(500), id]);

/**
 * Everything that a search answers depends on the square alone. Rounding the distance would not do: by moving a site
 * until the rounded figure changes, a manager could still measure the home.
 */
function middleOfSquare(degrees: PgColumn): SQL {
  return sql`((floor(${degrees} * ${squaresInADegree}::float8) + 0.5) / ${squaresInADegree}::float8)`;
}

function afterCursor(cursor: string | undefined): SQL | undefined {
  if (!cursor) return undefined;
  const parsed = position.safeParse(cursor.split("_"));
  if (!parsed.success) throw badValue({ code: "bad_cursor" }, "cursor");
  const [score, lastId] = parsed.data;
  return sql`(${ratingScore}, ${professionals.userId}) < (${score}::int, ${lastId}::uuid)`;
}

function qualifications(
  { chosen, known }: { chosen: Specialty[]; known: boolean },
  held: HeldCredential[],
  date: string,
): Pick<FoundProfessional, "specialties" | "badges"> {
  return {
    specialties: chosen.filter((specialty) => !coverageRefusal(held, specialty, date)),
    // Any credential in force covers "other".
    badges: held
      .filter((credential) => !coverageRefusal([credential], "other", date))
      .map((badge) => badgeSeen(badge, known)),
  };
}

export async function findProfessionals(
  ctx: Context,
  actor: Actor,
  siteId: string,
  query: Read<typeof search, "query">,
): Promise<Page<FoundProfessional>> {
  const site = await readSite(ctx, actor, siteId);
  const shift = query.shiftId ? await readShift(ctx, actor, query.shiftId) : undefined;
  const date = shift?.siteDate ?? siteDate(ctx.clock.now(), site.timeZone);
  const awayM = metresBetween(site.point, {
    lat: middleOfSquare(professionals.homeLat),
    lng: middleOfSquare(professionals.homeLng),
  });
  const reachM = query.withinKm * 1000;
  const { cells, inCell } = verifiedAround(site.point, reachM + squareReachM);

  // The best of each cell, and then the best of those, as the feed does it.
  const inEach = ctx.db
    .select({ id: professionals.userId, score: ratingScore.as("score"), awayM: awayM.as("away_m") })
    .from(professionals)
    .where(
      and(
        inCell,
        eq(professionals.findable, sql`true`),
        sql`${awayM} <= ${reachM}`,
        worksAs(shift?.specialty ?? query.specialty, date),
        query.minRating ? gte(ratingScore, Math.round(query.minRating * 100)) : undefined,
        sql`${professionals.userId} <> all(array${blockedIds(orgIdOf(actor))})`,
        afterCursor(query.cursor),
      ),
    )
    .orderBy(desc(ratingScore), desc(professionals.userId))
    .limit(query.limit + 1)
    .as("in_each");
  const best = ctx.db
    .select({ id: inEach.id, score: inEach.score, awayM: inEach.awayM })
    .from(cells)
    .crossJoinLateral(inEach)
    .orderBy(desc(inEach.score), desc(inEach.id))
    .limit(query.limit + 1)
    .as("best");
  const rows = await ctx.db
    .select({
      id: best.id,
      name: sql<string>`${nameSeenBy(actor)}`,
      known: isKnownTo(actor),
      chosen: professionals.specialties,
      ...reputationOf(professionals),
      score: best.score,
      awayM: best.awayM,
    })
    .from(best)
    .innerJoin(professionals, eq(professionals.userId, best.id))
    .innerJoin(users, eq(users.id, best.id))
    .where(isFindableBy(actor))
    .orderBy(desc(best.score), desc(best.id));

  const page = rows.slice(0, query.limit);
  const ids = page.map((row) => row.id);
  const held = await credentialsOf(ctx, ids);
  const standings = shift && (await standingsWith(ctx, shift.id, page));
  const last = rows.length > page.length ? page.at(-1) : undefined;
  return {
    items: page.map(({ awayM, ...row }) => ({
      ...row,
      ...qualifications(row, held.get(row.id) ?? [], date),
      withinKm: Math.max(1, Math.ceil(awayM / 1000 / distanceStepKm)) * distanceStepKm,
      standing: standings?.get(row.id) ?? null,
    })),
    nextCursor: last ? `${last.score}_${last.id}` : null,
  };
}
