import { and, between, eq, gt, lte, or, sql, type SQL } from "drizzle-orm";
import { applications } from "@/drizzle/applications";
import { organisations, sites } from "@/drizzle/organisations";
import { isListed, shifts } from "@/drizzle/shifts";
import { prepared } from "@/server/db/database";
import { metresBetween } from "@/server/db/distance";
import { shiftSummaryColumns } from "@/server/services/shifts/summary";

const given = sql.placeholder;
const lat = sql`${given("lat")}::float8`;
const lng = sql`${given("lng")}::float8`;
const instant = (name: string): SQL => sql`${given(name)}::timestamptz`;

const distanceM = metresBetween({ lat, lng }, shifts);

/**
 * Picks a page of ids through one of the two partial indexes on listed shifts, and only then joins the rest. The
 * statement is unnamed so that it is planned for its values: by start where shifts are dense, by place where they are
 * sparse, and with the filters that are null left out.
 */
export const feedPage = prepared((db) => {
  const page = db
    .select({ id: shifts.id, startsAt: shifts.startsAt })
    .from(shifts)
    .where(
      and(
        isListed,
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
    .limit(given("limit"))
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
