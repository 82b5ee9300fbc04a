import { and, between, eq, gt, or, sql, type Placeholder, type SQL, type SQLWrapper } from "drizzle-orm";
import { applications } from "@/drizzle/applications";
import { shiftCell } from "@/drizzle/grid";
import { organisations, sites } from "@/drizzle/organisations";
import { isListed, payRank, shifts } from "@/drizzle/shifts";
import type { Database } from "@/server/db/database";
import { metresBetween } from "@/server/db/distance";
import { statement, type Given } from "@/server/db/statement";
import type { FeedValues } from "@/server/services/feed/search";
import { isMarkedBusy } from "@/server/services/matching/free";
import { shiftSummaryColumns } from "@/server/services/shifts/summary";
import { notBlockedBy } from "@/server/services/teams/standing";
import { shiftTextsSeenBy } from "@/server/services/visibility/site";
import type { FeedSort } from "@/shared/rules/feed";

type Asked = Given<FeedValues>;

/** Each sort reads an index of its own, and only "when I am free" pays for looking at her hours. */
export type FeedPlan = FeedSort | `${FeedSort} free`;

/** As a subquery, it is hidden from the planner, which then keeps one plan for every search. */
const pageSize = (given: Asked): Placeholder => sql`(select ${given("limit")}::int)` as unknown as Placeholder;

function metresTo(place: Record<"lat" | "lng", SQLWrapper>, given: Asked): SQL<number> {
  return metresBetween({ lat: sql`${given("lat")}::float8`, lng: sql`${given("lng")}::float8` }, place);
}

/** An unused filter is given its widest range, not a null, so that the index itself can test it. */
function passesFilters(given: Asked): SQL | undefined {
  return and(
    isListed,
    sql`${shifts.specialty} = any(${given("specialties")}::text[])`,
    between(shifts.startsAt, given("firstStart"), given("lastStart")),
    gt(shifts.endsAt, given("now")),
    between(shifts.siteDate, given("firstDate"), given("lastDate")),
    between(shifts.night, given("nightsOnly"), given("nightsToo")),
    sql`${shifts.payCents} >= ${given("minPayCents")}::int`,
    or(shifts.urgent, sql`${shifts.startsAt} <= ${given("lastUnflaggedStart")}::timestamptz`),
    notBlockedBy(shifts.orgId, given("userId")),
  );
}

/** Her taken hours come as one value, far quicker to test than a subquery. Only a shift beyond them needs that. */
function isInFreeHours(given: Asked): SQL {
  return sql`not tstzrange(${shifts.startsAt}, ${shifts.endsAt}) && (select ${given("takenHours")}::text::tstzmultirange)
    and (${shifts.endsAt} <= ${given("takenUntil")}::timestamptz or not ${isMarkedBusy(given("userId"), shifts)})`;
}

function isAfterCursor(rank: SQL | undefined, given: Asked): SQL {
  const [own, last] = [
    sql`${shifts.startsAt}, ${shifts.id}`,
    sql`${given("afterStart")}::timestamptz, ${given("afterId")}::uuid`,
  ];
  return rank ? sql`(${rank}, ${own}) > (${given("afterRank")}::int, ${last})` : sql`(${own}) > (${last})`;
}

/** The places whose first pages are merged, how a shift belongs to one, and `rankOf` in SQL unless it is constant. */
interface Walk {
  places: SQL;
  isInPlace: SQL | undefined;
  rank?: SQL;
}

function cellByCell(given: Asked): Walk {
  return {
    places: sql`unnest((select ${given("cells")}::int[])) as places (cell)`,
    isInPlace: and(
      sql`${shiftCell} = places.cell`,
      between(shifts.lat, given("minLat"), given("maxLat")),
      between(shifts.lng, given("minLng"), given("maxLng")),
      sql`${metresTo(shifts, given)} <= ${given("radiusM")}::float8`,
    ),
  };
}

/** Sites are far fewer than shifts: they are sorted, and then visited only until the page is full. */
function nearestSiteFirst(given: Asked): Walk {
  const [lat, lng] = [
    sql`public_degrees(${sites.kind}, ${sites.lat})`,
    sql`public_degrees(${sites.kind}, ${sites.lng})`,
  ];
  const inBox = and(between(lat, given("minLat"), given("maxLat")), between(lng, given("minLng"), given("maxLng")));
  // `offset 0` keeps the planner from working the distance out once for each use.
  const measured = sql`select ${sites.id} as id, ${metresTo({ lat, lng }, given)} as metres from ${sites} where ${inBox} offset 0`;
  return {
    places: sql`(select id, floor(metres + 0.5)::int as metres from (${measured}) measured
      where metres between ${given("afterRank")}::int - 1 and ${given("radiusM")}::float8 order by 2) as places`,
    isInPlace: sql`${shifts.siteId} = places.id`,
    rank: sql`places.metres`,
  };
}

const walks: Record<FeedSort, (given: Asked) => Walk> = {
  start: cellByCell,
  pay: (given) => {
    const { places, isInPlace } = cellByCell(given);
    // Said of the index's own order, the least pay ends the walk.
    return { places, isInPlace: and(isInPlace, sql`${payRank} <= -${given("minPayCents")}::int`), rank: payRank };
  },
  distance: nearestSiteFirst,
};

/**
 * Reads the first page of each place that the circle touches, merges those, and only then joins the rest. So a search
 * costs about the same among São Paulo's thousands of shifts as in a town with none.
 */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- Drizzle infers the rows from the query.
export function buildFeedPage(db: Database, given: Asked, plan: FeedPlan) {
  const [sort, free] = plan.split(" ") as [FeedSort, "free"?];
  const { places, isInPlace, rank } = walks[sort](given);
  const inPlace = db
    .select({ id: shifts.id, startsAt: shifts.startsAt, payCents: shifts.payCents })
    .from(shifts)
    .where(and(isInPlace, isAfterCursor(rank, given), passesFilters(given), free && isInFreeHours(given)))
    .orderBy(...(sort === "pay" ? [payRank] : []), shifts.startsAt, shifts.id)
    .limit(pageSize(given))
    // Under the table's own name, so that the rank reads the same outside.
    .as("shifts");
  const page = db
    .select({ id: inPlace.id, startsAt: inPlace.startsAt, rank: (rank ?? sql`0`).as("rank") })
    .from(places)
    .crossJoinLateral(inPlace)
    .orderBy(sql`rank`, inPlace.startsAt, inPlace.id)
    .limit(pageSize(given))
    .as("page");

  return db
    .select({
      ...shiftSummaryColumns,
      ...shiftTextsSeenBy({ role: "professional", userId: given("userId"), orgId: null }),
      version: shifts.version,
      night: shifts.night,
      application: { id: applications.id, status: applications.status },
    })
    .from(page)
    .innerJoin(shifts, eq(shifts.id, page.id))
    .innerJoin(sites, eq(sites.id, shifts.siteId))
    .innerJoin(organisations, eq(organisations.id, shifts.orgId))
    .leftJoin(applications, and(eq(applications.shiftId, page.id), eq(applications.professionalId, given("userId"))))
    .orderBy(page.rank, page.startsAt, page.id);
}

export const feedPage = statement(buildFeedPage);
