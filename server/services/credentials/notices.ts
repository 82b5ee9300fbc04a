import { and, eq, gt, inArray } from "drizzle-orm";
import { allocations } from "@/drizzle/allocations";
import { sites } from "@/drizzle/organisations";
import type { Transaction } from "@/server/services/context";
import type { CredentialRow } from "@/server/services/credentials/held";
import { standingOf } from "@/server/services/credentials/holder";
import { sendNotice, type Message } from "@/server/services/notifications/send-notice";
import { refreshScreens } from "@/server/services/signals";
import { coverageRefusal } from "@/shared/rules/coverage";
import type { Specialty } from "@/shared/rules/vocabulary";

export function sendCredentialNotice(
  tx: Transaction,
  credential: CredentialRow,
  notice: Message["notice"],
): Promise<void> {
  const { id, userId, councilType, status, validUntil } = credential;
  const about = { recordType: "credential", recordId: id, payload: { councilType, status, validUntil } } as const;
  return sendNotice(tx, { userIds: [userId] }, { kind: "credential", notice, ...about });
}

/** Call it after the change. Nothing is cancelled: whether to release the professional is the organisation's choice. */
export async function sendUncoveredNotices(tx: Transaction, userId: string, lost: Specialty[]): Promise<void> {
  const ahead = await tx.db
    .select({ allocation: allocations, specialty: allocations.specialty, site: sites.name, timeZone: sites.timeZone })
    .from(allocations)
    .innerJoin(sites, eq(sites.id, allocations.siteId))
    .where(
      and(
        eq(allocations.professionalId, userId),
        eq(allocations.status, "confirmed"),
        gt(allocations.endsAt, tx.now),
        inArray(allocations.specialty, lost),
      ),
    );
  if (ahead.length === 0) return;
  // One that expired at midnight still covers the night shift that began on its last date.
  const held = (await standingOf(tx, userId)).credentials.map((each) =>
    each.status === "expired" ? { ...each, status: "approved" as const } : each,
  );
  for (const { allocation, specialty, site, timeZone } of ahead) {
    if (!coverageRefusal(held, specialty, allocation.siteDate)) continue;
    const { id, orgId, startsAt } = allocation;
    const about = { recordType: "allocation", recordId: id, payload: { site, startsAt, timeZone } } as const;
    await sendNotice(tx, { orgId }, { kind: "credential", notice: "allocation_uncovered", ...about });
    refreshScreens(tx, { orgId }, ["applications"]);
  }
}
