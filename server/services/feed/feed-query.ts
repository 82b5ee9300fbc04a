import { and, between, eq, gt, or, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { applications } from "@/drizzle/applications";
import { publicSitePoint, shiftCell } from "@/drizzle/grid";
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
const pageSize = (given: Asked): SQL => sql`(select ${given("limit")}::int)`;

function metresTo(place: Record<"lat" | "lng", SQLWrapper>, given: Asked): SQL<number> {
  return metresBetween({ lat: sql`${given("lat")}::float8`, lng: sql`${given("lng")}::float8` }, place);
}

/** An unused filter is given its widest range, not a null, so that the index itself can test it. */
function passesFilters(given: Asked): SQL | undefined {
  return and(
    isListed,
    sql`${shifts.specialty} = any(${given("specialties")}::text[])`,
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

const startsInRange = (given: Asked): SQL => between(shifts.startsAt, given("firstStart"), given("lastStart"));

function isAfterCursor(given: Asked, rank?: SQL): SQL {
  const own = sql`${shifts.startsAt}, ${shifts.id}`;
  const last = sql`${given("afterStart")}::timestamptz, ${given("afterId")}::uuid`;
  return rank ? sql`(${rank}, ${own}) > (${given("afterRank")}::int, ${last})` : sql`(${own}) > (${last})`;
}

/** The first page of one cell or site, read in the order of an index. `rank` is `rankOf` in SQL. */
function firstOfPlace(given: Asked, rank: SQL, where: SQL | undefined): SQL {
  return sql`lateral (select ${rank} as rank, ${shifts.startsAt}, ${shifts.id} from ${shifts} where ${where}
    order by 1, 2, 3 limit ${pageSize(given)}) as found`;
}

function cellByCell(given: Asked, rank: SQL, where: SQL | undefined): SQL {
  const isInCircle = and(
    sql`${shiftCell} = cells.cell`,
    between(shifts.lat, given("minLat"), given("maxLat")),
    between(shifts.lng, given("minLng"), given("maxLng")),
    sql`${metresTo(shifts, given)} <= ${given("radiusM")}::float8`,
  );
  return sql`select found.* from unnest((select ${given("cells")}::int[])) as cells (cell),
    ${firstOfPlace(given, rank, and(where, isInCircle))}`;
}

/** Sites are far fewer than shifts: they are sorted, and then visited only until the page is full. */
function nearestSiteFirst(given: Asked, filters: SQL | undefined): SQL {
  const { lat, lng } = publicSitePoint;
  const inBox = and(between(lat, given("minLat"), given("maxLat")), between(lng, given("minLng"), given("maxLng")));
  // `offset 0` keeps the planner from working the distance out once for each use.
  const measured = sql`select ${sites.id}, ${metresTo({ lat, lng }, given)} as metres from ${sites} where ${inBox} offset 0`;
  const where = and(
    sql`${shifts.siteId} = near.id`,
    startsInRange(given),
    isAfterCursor(given, sql`near.rank`),
    filters,
  );
  return sql`select near.rank, found.starts_at, found.id
    from (select id, floor(metres + 0.5)::int as rank from (${measured}) as measured
      where metres between ${given("afterRank")}::int - 1 and ${given("radiusM")}::float8 order by 2) as near,
    ${firstOfPlace(given, sql`0`, where)}
    order by 1 fetch first ${pageSize(given)} rows with ties`;
}

/** Each answers a few pages' worth of shifts, among which is the page. Its ranges decide which index is read. */
const candidates: Record<FeedSort, (given: Asked, filters: SQL | undefined) => SQL> = {
  start: (given, filters) => cellByCell(given, sql`0`, and(isAfterCursor(given), startsInRange(given), filters)),
  pay: (given, filters) => {
    const paysInRange = sql`${payRank} between ${given("afterRank")}::int and -${given("minPayCents")}::int`;
    return cellByCell(given, payRank, and(isAfterCursor(given, payRank), paysInRange, filters));
  },
  distance: nearestSiteFirst,
};

/**
 * Finds the page in an index, and only then joins the rest. So a search costs about the same among São Paulo's
 * thousands of shifts as in a town with none.
 */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- Drizzle infers the rows from the query.
export function buildFeedPage(db: Database, given: Asked, plan: FeedPlan) {
  const [sort, free] = plan.split(" ") as [FeedSort, "free"?];
  const found = candidates[sort](given, and(passesFilters(given), free && isInFreeHours(given)));
  return db
    .select({
      ...shiftSummaryColumns,
      ...shiftTextsSeenBy({ role: "professional", userId: given("userId"), orgId: null }),
      version: shifts.version,
      night: shifts.night,
      application: { id: applications.id, status: applications.status },
    })
    .from(sql`(select * from (${found}) as found order by 1, 2, 3 limit ${pageSize(given)}) as page`)
    .innerJoin(shifts, eq(shifts.id, sql`page.id`))
    .innerJoin(sites, eq(sites.id, shifts.siteId))
    .innerJoin(organisations, eq(organisations.id, shifts.orgId))
    .leftJoin(
      applications,
      and(eq(applications.shiftId, sql`page.id`), eq(applications.professionalId, given("userId"))),
    )
    .orderBy(sql`page.rank, page.starts_at, page.id`);
}

export const feedPage = statement(buildFeedPage);
