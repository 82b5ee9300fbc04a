// An import and a copy both end here: shifts that are wanted, less those that the rota has, become drafts.
import { and, between, eq, inArray, sql } from "drizzle-orm";
import { v7 } from "uuid";
import { plannedPeople, shiftOrigins } from "@/drizzle/rota";
import { shifts } from "@/drizzle/shifts";
import { orgIdOf, type Actor } from "@/server/services/actor";
import type { Context, Transaction } from "@/server/services/context";
import { holdOpenSite } from "@/server/services/posting/site";
import { onRota, peopleColumns } from "@/server/services/rota/read-rota";
import { refreshScreens } from "@/server/services/signals";
import { groupedBy } from "@/shared/rules/grouped";
import type { Schedule } from "@/shared/rules/schedule";
import type { Specialty } from "@/shared/rules/vocabulary";

interface Terms extends Schedule {
  siteId: string;
  specialty: Specialty;
  payCents: number;
}

export interface Wanted extends Terms {
  siteDate: string;
  slots: number;
  description: string;
  requirements: string;
  professionalIds: string[];
}

/** Slots with the same key belong to one shift. */
export function termsKey({ siteId, specialty, startsAt, endsAt, payCents }: Terms): string {
  return `${siteId} ${specialty} ${startsAt.getTime()} ${endsAt.getTime()} ${payCents}`;
}

/** Each wanted shift, in the same order, with only the slots and the people that the rota does not have yet. */
export async function stillWanted(ctx: Context, orgId: string, wanted: Wanted[]): Promise<Wanted[]> {
  if (wanted.length === 0) return [];
  const starts = wanted.map((shift) => shift.startsAt.getTime());
  const { siteId, specialty, startsAt, endsAt, payCents, slots } = shifts;
  const stored = await ctx.db
    .select({ siteId, specialty, startsAt, endsAt, payCents, slots, origin: shiftOrigins, ...peopleColumns })
    .from(shifts)
    .leftJoin(shiftOrigins, eq(shiftOrigins.shiftId, shifts.id))
    .where(
      and(
        onRota(orgId),
        between(startsAt, new Date(Math.min(...starts)), new Date(Math.max(...starts))),
        inArray(siteId, [...new Set(wanted.map((shift) => shift.siteId))]),
      ),
    );
  // An edited shift stands for its present terms or for its first, but its slots count once.
  const claims = stored.flatMap((shift) => {
    const held = {
      slots: Math.max(shift.slots, shift.origin?.slots ?? 0),
      people: [...shift.confirmedIds, ...shift.invitedIds, ...shift.plannedIds],
    };
    return [termsKey(shift), shift.origin?.terms ?? ""].map((key) => ({ key, held }));
  });
  const byKey = new Map(groupedBy(claims, ({ key }) => key).map((group) => [group[0].key, group]));
  return wanted.map((shift) => {
    let { slots: missing, professionalIds } = shift;
    for (const { held } of byKey.get(termsKey(shift)) ?? []) {
      const covered = Math.min(missing, held.slots);
      [missing, held.slots] = [missing - covered, held.slots - covered];
      professionalIds = professionalIds.filter((id) => !held.people.includes(id));
    }
    return { ...shift, slots: missing, professionalIds: professionalIds.slice(0, missing) };
  });
}

export type Draft = Wanted & { id: string };

const rowsInOneInsert = 1000;

/** As one JSON value: Drizzle takes longer to build a thousand rows of parameters than PostgreSQL to store them. */
async function insertDrafts(tx: Transaction, drafts: Draft[]): Promise<void> {
  const rows = JSON.stringify(drafts.map((draft) => ({ ...draft, terms: termsKey(draft) })));
  await tx.db.execute(sql`
    with draft as (select * from json_to_recordset(${rows}::text::json) as given (id uuid, "siteId" uuid, specialty text,
      "startsAt" timestamptz, "endsAt" timestamptz, "siteDate" date, "payCents" int, slots int, description text,
      requirements text, "professionalIds" uuid[], terms text)),
    made as (insert into ${shifts} (id, org_id, site_id, lat, lng, specialty, starts_at, ends_at, site_date, pay_cents,
        slots, description, requirements, urgent, created_at)
      select draft.id, org_id, sites.id, lat, lng, specialty, "startsAt", "endsAt", "siteDate", "payCents",
        slots, description, requirements, false, ${tx.now.toISOString()}::timestamptz
      from draft join sites on sites.id = draft."siteId"),
    origins as (insert into ${shiftOrigins} (shift_id, terms, slots) select id, terms, slots from draft)
    insert into ${plannedPeople} (shift_id, professional_id) select id, unnest("professionalIds") from draft`);
}

export async function addDrafts(tx: Transaction, actor: Actor, wanted: Wanted[]): Promise<Draft[]> {
  const orgId = orgIdOf(actor);
  // Two managers importing one file at once would otherwise both find its shifts missing.
  await tx.db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`rota ${orgId}`}, 0))`);
  for (const siteId of new Set(wanted.map((shift) => shift.siteId))) await holdOpenSite(tx, actor, siteId);
  const missing = (await stillWanted(tx, orgId, wanted)).filter(({ slots }) => slots > 0);
  const drafts = missing.map((shift) => ({ ...shift, id: v7() }));
  for (let from = 0; from < drafts.length; from += rowsInOneInsert) {
    await insertDrafts(tx, drafts.slice(from, from + rowsInOneInsert));
  }
  refreshScreens(tx, { orgId }, ["shifts"]);
  return drafts;
}
