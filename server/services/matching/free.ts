import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { allocations } from "@/drizzle/allocations";
import { busyHours } from "@/drizzle/teams";
import { busyEveryDays } from "@/shared/rules/busy-hours";

type Id = SQLWrapper | string;

/** A shift's row, or the table itself in a query over shifts. */
interface Hours {
  startsAt: SQLWrapper | Date;
  endsAt: SQLWrapper | Date;
}

const at = (instant: SQLWrapper | Date): SQL =>
  instant instanceof Date ? sql`${instant.toISOString()}::timestamptz` : sql`${instant}`;

const periods = Object.entries(busyEveryDays).map(
  ([repeat, days]) => `when '${repeat}' then interval '${days * 24} hours'`,
);
/** Null for hours that do not repeat. */
const period = sql.raw(`(case busy.repeat ${periods.join(" ")} end)`);

/** Whether the professional marked any of these hours as busy. It is `busyWithin` in SQL. */
export function isMarkedBusy(professionalId: Id, hours: Hours): SQL<boolean> {
  const [from, to] = [at(hours.startsAt), at(hours.endsAt)];
  // Only the first occurrence that ends after `from` needs looking at. `greatest` passes over a null.
  const nextEnd = sql`greatest(busy.ends_at, date_bin(${period}, ${from}, busy.ends_at) + ${period})`;
  const overlapping = sql`busy.professional_id = ${professionalId}
    and ${nextEnd} - ${to} < busy.ends_at - busy.starts_at and ${nextEnd} > ${from}`;
  return sql`exists (select from ${busyHours} busy where ${overlapping})`;
}

/** No shift is longer than a day, so bounding the start lets the index pass over all her other work. */
const heldDuring = ({ startsAt, endsAt }: Hours): SQL =>
  sql`held.starts_at < ${at(endsAt)} and held.ends_at > ${at(startsAt)}
    and held.starts_at > ${at(startsAt)} - interval '24 hours'`;

/**
 * Whether the professional could be offered the shift's hours: not confirmed anywhere for them, not marked busy, and
 * not taken off this very shift for them.
 */
export function isFreeFor(professionalId: Id, shift: Hours & { id: Id }): SQL<boolean> {
  const hers = sql`select from ${allocations} held where held.professional_id = ${professionalId} and ${heldDuring(shift)}`;
  const onThisShift = sql`held.shift_id = ${shift.id}`;
  return sql`(not exists (${hers} and held.cancelled_at is null) and not exists (${hers} and ${onThisShift})
    and not ${isMarkedBusy(professionalId, shift)})`;
}
