import { and, eq, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { users } from "@/drizzle/accounts";
import { allocations } from "@/drizzle/allocations";
import { awardLines, type AwardLineRow } from "@/drizzle/awards";
import { organisations, sites } from "@/drizzle/organisations";
import { payouts } from "@/drizzle/payouts";
import { transferLines, transfers } from "@/drizzle/transfers";
import { amongGivenIds } from "@/server/db/by-ids";
import { nestedRows } from "@/server/db/nested-rows";
import { statement, type Given } from "@/server/db/statement";
import type { Actor } from "@/server/services/actor";
import { allocationsVisibleTo } from "@/server/services/allocations/queries";
import type { Context } from "@/server/services/context";
import { readInBatches } from "@/server/services/earnings/batches";
import { allocationFigures, hasAmount, payoutSums } from "@/server/services/earnings/figures";
import {
  isPaidTransfer,
  paymentColumns,
  shareOf,
  type Parties,
  type Payment,
} from "@/server/services/earnings/payments";
import { siteOfAllocation, siteSeenBy, type SeenSite } from "@/server/services/visibility/site";
import type { Figures } from "@/shared/rules/earnings";
import type { AllocationStatus, Specialty } from "@/shared/rules/vocabulary";

export type Line = Pick<AwardLineRow, "kind" | "amountCents" | "minutes" | "awardedAt">;

/** An allocation with an amount, as documents list it. */
export interface Entry extends Figures, Parties {
  id: string;
  status: AllocationStatus;
  siteDate: string;
  payDate: string | null;
  /** These four read as the site's clock does: `10/02/2027 19:00`. */
  start: string;
  end: string;
  checkIn: string | null;
  checkOut: string | null;
  scheduledMinutes: number;
  specialty: Specialty;
  payCents: number;
  site: SeenSite;
  lines: Line[];
  /** Its share of each transfer that paid it. */
  payments: Payment[];
}

export function paymentsOf(entries: Entry[]): Payment[] {
  const all = [];
  for (const { payments } of entries) all.push(...payments);
  return all;
}

const { id, kind, amountCents, minutes, awardedAt } = awardLines;
const itsLines = nestedRows(
  { id, kind, amountCents, minutes, awardedAt },
  sql`${awardLines} where ${awardLines.allocationId} = ${allocations.id}`,
);

const wholeTransfer = sql.join(
  Object.entries(paymentColumns).map(([name, column]) => sql`'${sql.raw(name)}', ${column}`),
  sql`, `,
);

const coveredBefore = sql`case when ${transfers.netCents} = ${transfers.grossCents} then 0
  else (select coalesce(sum(${transferLines.amountCents}), 0) from ${transferLines}
    where ${transferLines.transferId} = ${transfers.id} and ${transferLines.payoutId} < ${payouts.id}) end`;

const itsShares = sql<Parameters<typeof shareOf>[]>`(select coalesce(json_agg(
    json_build_array(json_build_object(${wholeTransfer}), ${coveredBefore}, ${payouts.amountCents})
    order by ${transfers.paidOn}, ${payouts.id}), '[]')
  from ${payouts} join ${transfers} on ${transfers.id} = ${payouts.transferId}
  where ${payouts.allocationId} = ${allocations.id} and ${isPaidTransfer})`;

const atSite = (at: PgColumn): SQL<string> => sql`to_char(${at} at time zone ${sites.timeZone}, 'DD/MM/YYYY HH24:MI')`;

const entryRows = statement((db, given: Given<{ ids: string[]; now: string }>) => {
  const { status, specialty, siteDate, payDate, startsAt, endsAt, payCents, checkInAt, checkOutAt } = allocations;
  return db
    .select({
      id: allocations.id,
      ...{ status, specialty, siteDate, payDate, payCents },
      ...{ start: atSite(startsAt), end: atSite(endsAt), checkIn: atSite(checkInAt), checkOut: atSite(checkOutAt) },
      scheduledMinutes: sql<number>`round(extract(epoch from ${endsAt} - ${startsAt}) / 60)::int`,
      ...allocationFigures,
      site: siteOfAllocation,
      organisation: { legalName: organisations.legalName, cnpj: organisations.cnpj },
      professional: { id: users.id, name: users.name },
      lines: itsLines,
      shares: itsShares,
    })
    .from(allocations)
    .innerJoin(sites, eq(sites.id, allocations.siteId))
    .innerJoin(organisations, eq(organisations.id, allocations.orgId))
    .innerJoin(users, eq(users.id, allocations.professionalId))
    .crossJoinLateral(payoutSums(given("now")))
    .where(amongGivenIds(allocations.id, given));
});

/**
 * Allocations that the caller has found the actor may see. Each is read whole in one statement, and documents add up
 * only what they list, so a payment made meanwhile cannot leave one at odds with itself.
 */
export function readEntries(ctx: Context, actor: Actor, allIds: string[]): Promise<Entry[]> {
  const now = ctx.clock.now().toISOString();
  return readInBatches(allIds, async (ids) =>
    (await entryRows(ctx.db, { ids, now })).map((row) =>
      Object.assign(row, { site: siteSeenBy(actor, row.site), payments: row.shares.map((share) => shareOf(...share)) }),
    ),
  );
}

/** The actor's own, oldest first. */
export async function selectEntries(ctx: Context, actor: Actor, where: SQL | undefined): Promise<Entry[]> {
  const [picked] = await ctx.db
    .select({
      ids: sql<string[] | null>`json_agg(${allocations.id} order by ${allocations.startsAt}, ${allocations.id})`,
    })
    .from(allocations)
    .where(and(allocationsVisibleTo(actor), hasAmount, where));
  return readEntries(ctx, actor, picked?.ids ?? []);
}
