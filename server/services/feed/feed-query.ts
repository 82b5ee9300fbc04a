import { millisecondsInDay } from "date-fns/constants";
import { and, between, eq, gt, lte, or, sql, type Placeholder, type SQL } from "drizzle-orm";
import { NIL } from "uuid";
import { applications } from "@/drizzle/applications";
import { cellsAround, shiftCell } from "@/drizzle/grid";
import { organisations, sites } from "@/drizzle/organisations";
import { isListed, shifts } from "@/drizzle/shifts";
import { given, prepared } from "@/server/db/database";
import { metresBetween } from "@/server/db/distance";
import { readCursor } from "@/server/services/paging";
import { shiftSummaryColumns } from "@/server/services/shifts/summary";
import type { FeedQuery } from "@/shared/contracts/feed";
import { boundingBox } from "@/shared/rules/distance";
import { urgentWithinMs } from "@/shared/rules/schedule";
import type { Point, Specialty } from "@/shared/rules/vocabulary";

export interface Search extends Pick<FeedQuery, "cursor" | "limit" | "date" | "urgent"> {
  userId: string;
  origin: Point;
  radiusM: number;
  specialties: Specialty[];
}

const lat = sql`${given("lat")}::float8`;
const lng = sql`${given("lng")}::float8`;
const instant = (name: string): SQL => sql`${given(name)}::timestamptz`;

const distanceM = metresBetween({ lat, lng }, shifts);

/** As a subquery, it is hidden from the planner, which then keeps one plan for every search. */
const pageSize = sql`(select ${given("limit")}::int)` as unknown as Placeholder;

/**
 * Reads the first page of each cell that the circle touches, merges those, and only then joins the rest. So a search
 * costs about the same among São Paulo's thousands of shifts as in a town with none.
 */
export const feedPage = prepared((db) => {
  const inCell = db
    .select({ id: shifts.id, startsAt: shifts.startsAt })
    .from(shifts)
    .where(
      and(
        isListed,
        sql`${shiftCell} = cells.cell`,
        between(shifts.lat, given("minLat"), given("maxLat")),
        between(shifts.lng, given("minLng"), given("maxLng")),
        sql`${shifts.specialty} = any(${given("specialties")}::text[])`,
        sql`(${shifts.startsAt}, ${shifts.id}) > (${instant("afterStart")}, ${given("afterId")}::uuid)`,
        lte(shifts.startsAt, instant("lastStart")),
        gt(shifts.endsAt, instant("now")),
        or(sql`${given("date")}::date is null`, sql`${shifts.siteDate} = ${given("date")}::date`),
        or(sql`${instant("urgentUntil")} is null`, shifts.urgent, lte(shifts.startsAt, instant("urgentUntil"))),
        sql`${distanceM} <= ${given("radiusM")}::float8`,
      ),
    )
    .orderBy(shifts.startsAt, shifts.id)
    .limit(pageSize)
    .as("in_cell");
  const page = db
    .select({ id: inCell.id, startsAt: inCell.startsAt })
    .from(sql`unnest((select ${given("cells")}::int[])) as cells (cell)`)
    .crossJoinLateral(inCell)
    .orderBy(inCell.startsAt, inCell.id)
    .limit(pageSize)
    .as("page");

  return db
    .select({
      ...shiftSummaryColumns,
      description: shifts.description,
      requirements: shifts.requirements,
      application: { id: applications.id, status: applications.status },
    })
    .from(page)
    .innerJoin(shifts, eq(shifts.id, page.id))
    .innerJoin(sites, eq(sites.id, shifts.siteId))
    .innerJoin(organisations, eq(organisations.id, shifts.orgId))
    .leftJoin(applications, and(eq(applications.shiftId, page.id), eq(applications.professionalId, given("userId"))))
    .orderBy(page.startsAt, page.id);
});

const iso = (ms: number): string => new Date(ms).toISOString();

/** The stretch of the index to read. A shift lasts a day at most, and every Brazilian clock is behind UTC. */
function startRange({ cursor, date }: Search, now: Date): Record<string, string> {
  const earliestMs = Math.max(now.getTime() - millisecondsInDay, date ? Date.parse(date) : 0);
  const [lastAt, lastId] = cursor ? readCursor(cursor) : [new Date(earliestMs), NIL];
  return {
    afterStart: iso(Math.max(earliestMs, lastAt.getTime())),
    afterId: lastId,
    lastStart: date ? iso(Date.parse(date) + 2 * millisecondsInDay) : "infinity",
  };
}

/** What `feedPage` is given for a search. */
export function feedValues(search: Search, now: Date): Record<string, unknown> {
  const { userId, origin, radiusM, specialties } = search;
  return {
    ...origin,
    ...boundingBox(origin, radiusM),
    ...startRange(search, now),
    cells: cellsAround(origin, radiusM),
    radiusM,
    userId,
    specialties,
    now: now.toISOString(),
    date: search.date ?? null,
    urgentUntil: search.urgent ? iso(now.getTime() + urgentWithinMs) : null,
    limit: search.limit + 1,
  };
}
