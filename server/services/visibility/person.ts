// What a viewer may know of a professional. Each fragment is for a query that has her row in `users`.
import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { users } from "@/drizzle/accounts";
import type { Viewer } from "@/server/services/actor";
import type { Badge } from "@/shared/contracts/credential-badge";

const phoneKeptDays = 7;

/** No-break spaces too, which a pasted name can hold and PostgreSQL's `\s` does not match. */
const space = "\\s\u00a0\u2000-\u200b\u202f\u3000";
const firstAndLast = `^([^${space}]+).*[${space}]([^${space}]).*$`;

/** "Ana Beatriz Souza" is "Ana S." */
const shortName = sql`regexp_replace(${users}.name, ${firstAndLast}::text, '\\1 \\2.')`;

/** Null unless she has applied to the organisation or joined by its link. */
const teamStanding = (orgId: Viewer["orgId"]): SQL =>
  sql`(select team.standing from team_standings team where team.org_id = ${orgId} and team.professional_id = ${users}.id)`;

/**
 * Whether the viewer may have her full name and registration number: she herself, a reviewer, or an organisation that
 * she has applied to or whose team she joined. An allocation or a payout follows an application, so it implies this.
 */
export function isKnownTo({ role, userId, orgId }: Viewer): SQL<boolean> {
  if (role === "reviewer") return sql`true`;
  if (role === "professional") return sql`${users}.id = ${userId}`;
  return sql`(exists (select from applications sent where sent.org_id = ${orgId} and sent.professional_id = ${users}.id)
    or ${teamStanding(orgId)} is not null)`;
}

/** Whether the viewer may learn that she exists, without being known to her. */
export function isFindableBy({ role, orgId }: Viewer): SQL<boolean> {
  if (role !== "org_manager") return sql`false`;
  return sql`(exists (select from professionals sought
      where sought.user_id = ${users}.id and sought.findable and sought.verification = 'verified')
    and exists (select from organisations seeker where seeker.id = ${orgId} and seeker.suspended_at is null))`;
}

/** In full, or as a first name and an initial, or null: she is hidden from this viewer, or has deleted her account. */
export function nameSeenBy(viewer: Viewer): SQL<string | null> {
  return sql`nullif(case when ${isKnownTo(viewer)} then ${users}.name when ${isFindableBy(viewer)} then ${shortName} end, '')`;
}

/** Managers have it from confirmation until a week after the shift, and while she is on their team. */
export function phoneSeenBy(viewer: Viewer, now: Date | SQLWrapper): SQL<string | null> {
  const at = now instanceof Date ? now.toISOString() : now;
  const mayCall =
    viewer.role === "org_manager"
      ? sql`${teamStanding(viewer.orgId)} = 'member' or exists (select from allocations hired
          where hired.professional_id = ${users}.id and hired.org_id = ${viewer.orgId}
          and hired.starts_at > ${at}::timestamptz - ${sql.raw(`interval '${phoneKeptDays + 1} days'`)}
          and hired.ends_at > ${at}::timestamptz - ${sql.raw(`interval '${phoneKeptDays} days'`)})`
      : isKnownTo(viewer);
  return sql`case when ${mayCall} then nullif(${users}.phone, '') end`;
}

/** `known` is what `isKnownTo` answered. With the number, anyone could look her up at the council. */
export function badgeSeen<Held extends Badge>(badge: Held, known: boolean): Held {
  return known ? badge : { ...badge, councilNumber: null };
}
