import { sql } from "drizzle-orm";
import { requiredCouncil } from "@/shared/rules/coverage";
import { specialties } from "@/shared/rules/vocabulary";

const openToAll = specialties.filter((specialty) => requiredCouncil[specialty] === "NONE");

/**
 * For a query over `allocations`: false while someone is expected, or at work, with no credential for that shift.
 * It is the rule `stillCovers`, in SQL.
 */
export const isCovered = sql<boolean>`(allocations.status not in ('confirmed', 'checked_in') or exists (
  select from credentials held
  where held.user_id = allocations.professional_id and held.replaced_at is null
    and held.status in ('approved', 'expired') and coalesce(held.valid_until >= allocations.site_date, true)
    and allocations.specialty = any(held.specialties || ${sql.raw(`'{${openToAll.join()}}'::text[]`)})))`;
