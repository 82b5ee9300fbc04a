import { hash } from "node:crypto";
import { millisecondsInDay } from "date-fns/constants";
import { NIL } from "uuid";
import { z } from "zod";
import { cellsAround } from "@/drizzle/grid";
import type { OwnHours } from "@/server/services/matching/own-hours";
import { badValue } from "@/server/services/refused";
import { id, sentInstant, type PageQuery } from "@/shared/contracts/fields";
import { busyWithin } from "@/shared/rules/busy-hours";
import { boundingBox, type BoundingBox } from "@/shared/rules/distance";
import type { FeedFilters, FeedSort } from "@/shared/rules/feed";
import { urgentWithinMs } from "@/shared/rules/schedule";
import { maxPayCents } from "@/shared/rules/shift-terms";
import type { Point, Specialty } from "@/shared/rules/vocabulary";

/** A request for the feed, with the profile's defaults filled in. */
export interface Search extends PageQuery, Omit<FeedFilters, "specialty"> {
  userId: string;
  origin: Point;
  radiusM: number;
  specialties: Specialty[];
  sort: FeedSort;
  hours: OwnHours;
}

/** Instants and dates are text, so that they can be `infinity`. */
export interface FeedValues extends Point, BoundingBox, Pick<Search, "userId" | "radiusM" | "specialties" | "limit"> {
  cells: number[];
  now: string;
  firstStart: string;
  lastStart: string;
  lastUnflaggedStart: string;
  firstDate: string;
  lastDate: string;
  nightsOnly: boolean;
  nightsToo: boolean;
  minPayCents: number;
  takenHours: string | null;
  takenUntil: string;
  afterRank: number;
  afterStart: string;
  afterId: string;
}

/** A shift's place in the order: its rank, start and id. */
type Position = [number, Date, string];

const lowestRank = -maxPayCents - 1;
const patternsSpeltOutDays = 90;

const cursorParts = z.tuple([z.string(), z.coerce.number().int().min(lowestRank).max(-lowestRank), sentInstant, id]);

const iso = (ms: number): string => new Date(ms).toISOString();

/** A position means nothing in another order or another list, so a cursor says which search made it. */
function fingerprint({ sort, origin, radiusM, specialties, date, urgent, period, minPayCents, free }: Search): string {
  const asked = [sort, origin, radiusM, specialties, date, !!urgent, period, minPayCents ?? 0, !!free];
  return hash("sha1", JSON.stringify(asked), "base64url").slice(0, 8);
}

export function cursorAfter(search: Search, [rank, startsAt, shiftId]: Position): string {
  return Buffer.from([fingerprint(search), rank, startsAt.toISOString(), shiftId].join(" ")).toString("base64url");
}

function positionIn(search: Search, cursor: string): Position {
  const parsed = cursorParts.safeParse(Buffer.from(cursor, "base64url").toString().split(" "));
  if (!parsed.success) throw badValue({ code: "bad_cursor" }, "cursor");
  const [madeBy, ...position] = parsed.data;
  if (madeBy !== fingerprint(search)) throw badValue({ code: "cursor_of_other_search" }, "cursor");
  return position;
}

/** In PostgreSQL's notation for a set of ranges. */
function takenHours({ held, busy }: OwnHours, fromMs: number, untilMs: number): string {
  const span = { startsAt: new Date(fromMs), endsAt: new Date(untilMs) };
  const taken = [...held, ...busy.flatMap((hours) => busyWithin(hours, span))];
  return `{${taken.map(({ startsAt, endsAt }) => `[${startsAt.toISOString()},${endsAt.toISOString()})`).join()}}`;
}

export function feedValues(search: Search, now: Date): FeedValues {
  const { userId, origin, radiusM, specialties, cursor, date } = search;
  // A shift lasts a day at most, and every Brazilian clock is behind UTC.
  const firstStartMs = Math.max(now.getTime() - millisecondsInDay, date ? Date.parse(date) : 0);
  const takenUntilMs = firstStartMs + patternsSpeltOutDays * millisecondsInDay;
  const [afterRank, afterStart, afterId] = cursor
    ? positionIn(search, cursor)
    : [lowestRank, new Date(firstStartMs), NIL];
  const { minLat, maxLat, minLng, maxLng } = boundingBox(origin, radiusM);
  return {
    lat: origin.lat,
    lng: origin.lng,
    minLat,
    maxLat,
    minLng,
    maxLng,
    cells: cellsAround(origin, radiusM),
    radiusM,
    userId,
    specialties,
    now: now.toISOString(),
    // In order of start, this bound is where the index is entered, so it must follow the cursor.
    firstStart: iso(search.sort === "start" ? Math.max(firstStartMs, afterStart.getTime()) : firstStartMs),
    lastStart: date ? iso(Date.parse(date) + 2 * millisecondsInDay) : "infinity",
    lastUnflaggedStart: search.urgent ? iso(now.getTime() + urgentWithinMs) : "infinity",
    firstDate: date ?? "-infinity",
    lastDate: date ?? "infinity",
    nightsOnly: search.period === "night",
    nightsToo: search.period !== "day",
    minPayCents: search.minPayCents ?? 0,
    takenHours: search.free ? takenHours(search.hours, firstStartMs, takenUntilMs) : null,
    takenUntil: iso(takenUntilMs),
    afterRank,
    afterStart: afterStart.toISOString(),
    afterId,
    limit: search.limit + 1,
  };
}
