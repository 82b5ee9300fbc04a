import { eq } from "drizzle-orm";
import { mailRequests } from "@/drizzle/notifications";
import { busyHours, teamStandings } from "@/drizzle/teams";
import type { Transaction } from "@/server/services/context";
import { refreshScreens } from "@/server/services/signals";

export async function eraseTeamsAndAlerts(tx: Transaction, userId: string): Promise<void> {
  await tx.db.delete(mailRequests).where(eq(mailRequests.userId, userId));
  await tx.db.delete(busyHours).where(eq(busyHours.professionalId, userId));
  const teams = await tx.db.delete(teamStandings).where(eq(teamStandings.professionalId, userId)).returning();
  for (const { orgId } of teams) refreshScreens(tx, { orgId }, ["teams"]);
}
