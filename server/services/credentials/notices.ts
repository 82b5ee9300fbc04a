import { and, eq, gt, inArray } from "drizzle-orm";
import { allocations } from "@/drizzle/allocations";
import { sites } from "@/drizzle/organisations";
import type { Transaction } from "@/server/services/context";
import type { CredentialRow } from "@/server/services/credentials/held";
import { sendNotice, type Message } from "@/server/services/notifications/send-notice";
import { refreshScreens } from "@/server/services/signals";
import { stillCovers } from "@/shared/rules/coverage";

export function sendCredentialNotice(
  tx: Transaction,
  credential: CredentialRow,
  notice: Message["notice"],
): Promise<void> {
  const { id, userId, councilType, status, validUntil } = credential;
  const about = { recordType: "credential", recordId: id, payload: { councilType, status, validUntil } } as const;
  return sendNotice(tx, { userIds: [userId] }, { kind: "credential", notice, ...about });
}

/** Tells the organisation of each shift that has just lost its cover. Whether to release her is its choice. */
export async function followCoverage(
  tx: Transaction,
  userId: string,
  before: CredentialRow[],
  after: CredentialRow[],
): Promise<void> {
  const ahead = await tx.db
    .select({ allocation: allocations, site: sites.name, timeZone: sites.timeZone })
    .from(allocations)
    .innerJoin(sites, eq(sites.id, allocations.siteId))
    .where(
      and(
        eq(allocations.professionalId, userId),
        inArray(allocations.status, ["confirmed", "checked_in"]),
        gt(allocations.endsAt, tx.now),
      ),
    );
  for (const { allocation, site, timeZone } of ahead) {
    const { id, orgId, startsAt, specialty, siteDate } = allocation;
    const covered = stillCovers(after, specialty, siteDate);
    if (covered === stillCovers(before, specialty, siteDate)) continue;
    refreshScreens(tx, { orgId, userIds: [userId] }, ["shifts", "applications", "allocations"]);
    if (covered) continue;
    const about = { recordType: "allocation", recordId: id, payload: { site, startsAt, timeZone } } as const;
    await sendNotice(tx, { orgId }, { kind: "credential", notice: "allocation_uncovered", personId: userId, ...about });
  }
}
