import { sql } from "drizzle-orm";
import { sites } from "@/drizzle/organisations";

/**
 * Columns for a query over `sites`. With no number of its own, a site is reached through its longest-serving manager,
 * who is looked up each time so that no copy of their number outlives their account or their post.
 */
export const siteContact = {
  contactName: sites.contactName,
  contactPhone: sql<string | null>`coalesce(sites.contact_phone, (
    select manager.phone from org_members member join users manager on manager.id = member.user_id
    where member.org_id = sites.org_id order by member.joined_at, member.user_id limit 1))`,
};
