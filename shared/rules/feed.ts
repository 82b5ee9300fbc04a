import { isUrgent } from "@/shared/rules/schedule";
import type { Specialty } from "@/shared/rules/vocabulary";

export const feedSorts = ["start", "distance", "pay"] as const;
export type FeedSort = (typeof feedSorts)[number];

export const periods = ["day", "night"] as const;
export type Period = (typeof periods)[number];

/** What takes some of a shift's hours: another that she is confirmed for, or hours that she marked as busy. */
export const clashes = ["confirmed", "busy"] as const;
export type Clash = (typeof clashes)[number];

export interface FeedFilters {
  specialty?: Specialty;
  date?: string;
  urgent?: boolean;
  period?: Period;
  minPayCents?: number;
  free?: boolean;
}

export interface FeedChoices extends FeedFilters {
  sort?: FeedSort;
}

interface Listed {
  id: string;
  specialty: Specialty;
  startsAt: string;
  siteDate: string;
  urgent: boolean;
  night: boolean;
  payCents: number;
  distanceM: number;
  clash: Clash | null;
}

/** Every sort is by this number, lowest first, and then by start and id. */
export function rankOf(shift: Pick<Listed, "payCents" | "distanceM">, sort: FeedSort): number {
  return sort === "start" ? 0 : sort === "pay" ? -shift.payCents : shift.distanceM;
}

/** Filters and sorts shifts as the server does, for a feed that was saved on the phone. */
export function arrangeFeed<Shift extends Listed>(shifts: readonly Shift[], choices: FeedChoices, now: Date): Shift[] {
  const { specialty, date, urgent, period, minPayCents = 0, free, sort = "start" } = choices;
  const position = (shift: Listed): string => shift.startsAt + shift.id;
  return shifts
    .filter(
      (shift) =>
        (!specialty || shift.specialty === specialty) &&
        (!date || shift.siteDate === date) &&
        (!urgent || isUrgent({ urgent: shift.urgent, startsAt: new Date(shift.startsAt) }, now)) &&
        (!period || shift.night === (period === "night")) &&
        shift.payCents >= minPayCents &&
        !(free && shift.clash),
    )
    .sort((a, b) => rankOf(a, sort) - rankOf(b, sort) || (position(a) < position(b) ? -1 : 1));
}
