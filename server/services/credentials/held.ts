import { and, desc, isNull } from "drizzle-orm";
import type { z } from "zod";
import { credentials } from "@/drizzle/credentials";
import { amongGivenIds } from "@/server/db/by-ids";
import { statement, type Given } from "@/server/db/statement";
import type { Context } from "@/server/services/context";
import type { credential } from "@/shared/contracts/credentials";
import { apiBasePath } from "@/shared/contracts/route";
import { credentialDate } from "@/shared/rules/credential-validity";

export type CredentialRow = typeof credentials.$inferSelect;
export type HeldCredential = z.input<typeof credential>;

const outcomes = {
  pending: null,
  approved: "approved",
  rejected: "rejected",
  expired: "approved",
  suspended: "approved",
} as const;

export function present(row: CredentialRow): HeldCredential {
  return {
    ...row,
    outcome: outcomes[row.status],
    fileUrl: `${apiBasePath}/credentials/${row.id}/document`,
    checkedOn: row.status === "approved" && row.reviewedAt ? credentialDate(row.reviewedAt) : null,
    identityOnly: row.councilType === "NONE",
  };
}

const currentCredentials = statement((db, given: Given<{ ids: string[] }>) =>
  db
    .select()
    .from(credentials)
    .where(and(amongGivenIds(credentials.userId, given), isNull(credentials.replacedAt)))
    .orderBy(desc(credentials.submittedAt), desc(credentials.id)),
);

/**
 * Each professional's current credentials, of every status, the latest first. They suit the coverage rule as they are,
 * and the `credentialBadge` contract strips one to what an organisation may see.
 */
export async function credentialsOf(ctx: Context, userIds: string[]): Promise<Map<string, HeldCredential[]>> {
  const rows = await currentCredentials(ctx.db, { ids: userIds });
  const held = new Map(userIds.map((userId): [string, HeldCredential[]] => [userId, []]));
  for (const row of rows) held.get(row.userId)?.push(present(row));
  return held;
}
