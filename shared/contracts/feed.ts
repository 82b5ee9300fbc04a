import { z } from "zod";
import { calendarDate, flag, id, pageOf, pageQuery, point, reportRefusal } from "@/shared/contracts/fields";
import { radiusLimitsKm } from "@/shared/contracts/professional-profile";
import { route } from "@/shared/contracts/route";
import { shiftFit } from "@/shared/contracts/shift-standing";
import { shiftSummary } from "@/shared/contracts/shift-summary";
import { feedSorts, periods } from "@/shared/rules/feed";
import { maxPayCents } from "@/shared/rules/shift-terms";
import { applicationStatuses, specialties, type Point, type Specialty } from "@/shared/rules/vocabulary";

/** Carries the texts too, so that a shift can be read in full from a feed saved on the phone. */
const feedShift = shiftSummary.extend({
  description: z.string(),
  requirements: z.string(),
  /** Send it when applying. */
  version: z.int(),
  /** Whether it starts from 18:00 to 04:59 at the site. */
  night: z.boolean(),
  ...shiftFit.shape,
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
    /** `night` keeps starts from 18:00 to 04:59 at the site, and `day` the others. */
    period: z.enum(periods).optional(),
    minPayCents: numberFrom(0, maxPayCents).pipe(z.int()).optional(),
    /** `true` leaves out shifts that overlap the caller's confirmed shifts or busy hours. */
    free: flag.optional(),
    /** Soonest, nearest or best paid first. Ties are in order of start. */
    sort: z.enum(feedSorts).default("start"),
  })
  .superRefine(({ lat, lng }, context) => {
    if ((lat === undefined) !== (lng === undefined))
      reportRefusal(context, { code: "half_a_position" }, lat === undefined ? "lat" : "lng");
  });
export type FeedQuery = z.output<typeof feedQuery>;

export const listFeed = route({
  method: "get",
  path: "/shifts",
  summary: "Shifts with a free slot nearby. Position, radius and specialties default to the profile's",
  role: "professional",
  query: feedQuery,
  /** `origin` is the point from which the distances were measured. */
  output: pageOf(feedShift).extend({ origin: point }),
});

/** What a client says over the live connection, as `watch`, while it shows the feed. Null ends the watch. */
export const watchedFeed = z.object({
  origin: point,
  radiusKm: z.number().min(radiusLimitsKm.min).max(radiusLimitsKm.max),
  specialties: z.array(z.enum(specialties)).max(specialties.length),
});
export type WatchedFeed = z.output<typeof watchedFeed>;

export interface FeedRequests {
  watch: (feed: WatchedFeed | null) => void;
}

export interface FeedEvents {
  /** A shift has entered, left or changed in the watched feed. */
  listed: () => void;
}

/** What the database tells every process of such a shift. */
export interface ListedNews extends Point {
  specialty: Specialty;
}
