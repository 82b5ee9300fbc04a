import { z } from "zod";
import { calendarDate, flag, id, pageOf, pageQuery, point, reportRefusal } from "@/shared/contracts/fields";
import { radiusLimitsKm } from "@/shared/contracts/professional-profile";
import { route } from "@/shared/contracts/route";
import { shiftSummary } from "@/shared/contracts/shift-summary";
import { applicationStatuses, specialties } from "@/shared/rules/vocabulary";

/** Carries the texts too, so that a shift can be read in full from a feed saved on the phone. */
const feedShift = shiftSummary.extend({
  description: z.string(),
  requirements: z.string(),
  distanceM: z.int(),
  application: z.object({ id, status: z.enum(applicationStatuses) }).nullable(),
});
export type FeedShift = z.output<typeof feedShift>;

/** A blank is refused: coercion alone would read it as zero, and search the Gulf of Guinea. */
const numberFrom = (min: number, max: number): z.ZodType<number, number | string> =>
  z.union([z.number(), z.string().trim().min(1)]).pipe(z.coerce.number<number | string>().min(min).max(max));

const feedQuery = pageQuery
  .extend({
    lat: numberFrom(-90, 90).optional(),
    lng: numberFrom(-180, 180).optional(),
    radiusKm: numberFrom(radiusLimitsKm.min, radiusLimitsKm.max).optional(),
    specialty: z.enum(specialties).optional(),
    /** The site's date at the start. */
    date: calendarDate.optional(),
    /** `true` keeps only urgent shifts; `false` filters nothing. */
    urgent: flag.optional(),
  })
  .superRefine(({ lat, lng }, context) => {
    if ((lat === undefined) !== (lng === undefined))
      reportRefusal(context, { code: "half_a_position" }, lat === undefined ? "lat" : "lng");
  });
export type FeedQuery = z.output<typeof feedQuery>;

export const listFeed = route({
  method: "get",
  path: "/shifts",
  summary: "Shifts with a free slot nearby, by start. Position, radius and specialties default to the profile's",
  role: "professional",
  query: feedQuery,
  /** `origin` is the point from which the distances were measured. */
  output: pageOf(feedShift).extend({ origin: point }),
});
