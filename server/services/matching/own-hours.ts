import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { ShiftFit } from "@/shared/contracts/shift-standing";
import { busyWithin, type BusyHours } from "@/shared/rules/busy-hours";
import { longRunMinutes, overlaps } from "@/shared/rules/rest";
import { scheduleOf, type Schedule } from "@/shared/rules/schedule";

interface HeldShift extends Schedule {
  shiftId: string;
  /** A no-show still holds its hours, but was no work. */
  missed: boolean;
}

/** A professional's confirmed shifts, in any organisation and in order of start, and the hours that she marked as busy. */
export interface OwnHours {
  held: HeldShift[];
  busy: BusyHours[];
}

/** How far a run of work is followed on each side of a shift. */
const runReach = sql`interval '7 days'`;

function withDates<Row>(rows: { startsAt: string; endsAt: string }[]): Row[] {
  return rows.map((row) => ({ ...row, ...scheduleOf(row) }) as Row);
}

/** Selects the hours that bear on any shift from `from` to `to`, or from then on. */
export function ownHours(
  professionalId: SQLWrapper,
  from: SQLWrapper,
  to: SQLWrapper = sql`'infinity'`,
): { [Part in keyof OwnHours]: SQL<OwnHours[Part]> } {
  return {
    held: sql`(select coalesce(json_agg(json_build_object('shiftId', held.shift_id, 'missed', held.status = 'no_show',
        'startsAt', held.starts_at, 'endsAt', held.ends_at) order by held.starts_at), '[]')
      from allocations held where held.professional_id = ${professionalId} and held.cancelled_at is null
        and held.starts_at between ${from}::timestamptz - ${runReach} and ${to}::timestamptz + ${runReach})`.mapWith(
      withDates<HeldShift>,
    ),
    busy: sql`(select coalesce(json_agg(json_build_object('repeat', busy.repeat,
        'startsAt', busy.starts_at, 'endsAt', busy.ends_at)), '[]')
      from busy_hours busy where busy.professional_id = ${professionalId}
        and (busy.repeat <> 'once' or busy.ends_at > ${from}::timestamptz))`.mapWith(withDates<BusyHours>),
  };
}

export function fitOf(shift: Schedule & { id: string }, { held, busy }: OwnHours): ShiftFit {
  const others = held.filter(({ shiftId }) => shiftId !== shift.id);
  const worked = others.filter(({ missed }) => !missed);
  const isConfirmed = others.some((other) => overlaps(other, shift));
  const isBusy = busy.some((hours) => busyWithin(hours, shift).length > 0);
  return { clash: isConfirmed ? "confirmed" : isBusy ? "busy" : null, longRunMinutes: longRunMinutes(shift, worked) };
}
