import { sql } from "drizzle-orm";
import type { sites } from "@/drizzle/organisations";
import type { Transaction } from "@/server/services/context";
import { siteLabel } from "@/server/services/visibility/site";

/** Call it when a facility turns out to be a home: the notices that professionals already hold still name it. */
export async function relabelPastNotices(tx: Transaction, site: typeof sites.$inferSelect): Promise<void> {
  await tx.db.execute(sql`
    with held as (select id from allocations where org_id = ${site.orgId} and site_id = ${site.id}),
    records as (select id from shifts where site_id = ${site.id} union all select id from held
      union all select id from payouts where allocation_id in (select id from held)
      union all select id from cases where allocation_id in (select id from held))
    update notifications set payload = jsonb_set(payload, '{site}', to_jsonb(${siteLabel(site)}::text))
    where payload ? 'site' and user_id in (select user_id from professionals)
      and (record_id in (select id from records) or payload ->> 'allocationId' in (select id::text from held)
        or payload ->> 'site' = ${site.name} and record_id in (select id from shifts where org_id = ${site.orgId}))`);
}
