import { and, lte, sql } from "drizzle-orm";
import { professionals } from "@/drizzle/accounts";
import { applications } from "@/drizzle/applications";
import { shiftInvitations, urgentAlertDays } from "@/drizzle/notifications";
import { shifts, type ShiftRow } from "@/drizzle/shifts";
import { onlyRow } from "@/server/db/database";
import { metresBetween } from "@/server/db/distance";
import { sendNoticeInRound, toldInRound } from "@/server/services/alerts/rounds";
import type { Context, Transaction } from "@/server/services/context";
import { isFreeFor } from "@/server/services/matching/free";
import { verifiedAround, worksAs } from "@/server/services/matching/nearby";
import { aboutShift } from "@/server/services/shifts/changes";
import { lockShift, updateShiftRow } from "@/server/services/shifts/status";
import { sweepBatch, sweepEach } from "@/server/services/sweep-each";
import { blockedIds } from "@/server/services/teams/standing";
import { closedRefusal, fullRefusal } from "@/shared/rules/vacancy";

const alertsADay = 10;
const widestRadiusM = 100_000;
const home = { lat: professionals.homeLat, lng: professionals.homeLng };

/**
 * Counts one alert for each match who is under the cap, and answers who they are. It is one statement, so racing
 * publishes cannot both take a person's last alert, and it takes their rows in one order, so they cannot deadlock.
 */
async function spendAlerts(tx: Transaction, shift: ShiftRow): Promise<string[]> {
  const { cells, inCell } = verifiedAround(shift, widestRadiusM);
  const answered = sql`select professional_id from ${applications} where shift_id = ${shift.id} and status <> 'withdrawn'
    union all select professional_id from ${shiftInvitations} where shift_id = ${shift.id} and declined_at is not null`;
  const matches = tx.db
    .select({
      userId: professionals.userId,
      day: sql`(${tx.now.toISOString()}::timestamptz at time zone ${professionals.homeTimeZone})::date`.as("day"),
      sent: sql`1`.as("sent"),
    })
    .from(cells)
    .innerJoin(professionals, inCell)
    .where(
      and(
        sql`${metresBetween(shift, home)} <= ${professionals.radiusKm} * 1000`,
        worksAs(shift.specialty, shift.siteDate),
        sql`${professionals.userId} not in (${toldInRound(shift.id)} union all ${answered} union all ${blockedIds(shift.orgId)})`,
        isFreeFor(professionals.userId, shift),
      ),
    )
    .orderBy(professionals.userId);
  const counting = tx.db
    .insert(urgentAlertDays)
    .select(matches)
    .onConflictDoUpdate({
      target: [urgentAlertDays.day, urgentAlertDays.userId],
      set: { sent: sql`${urgentAlertDays.sent} + 1` },
      setWhere: sql`${urgentAlertDays.sent} < ${alertsADay}`,
    })
    .returning({ userId: urgentAlertDays.userId });
  // As one value, which is read far quicker than ten thousand rows.
  const counted = tx.db.$with("counted").as(counting);
  const userIds = sql<string[]>`coalesce(json_agg(${counted.userId}), '[]')`;
  return onlyRow(await tx.db.with(counted).select({ userIds }).from(counted)).userIds;
}

async function alertMatches(tx: Transaction, { id }: { id: string }): Promise<boolean> {
  const shift = await lockShift(tx, id);
  if (!shift.alertsDueAt) return false;
  await updateShiftRow(tx.db, id, { alertsDueAt: null });
  // After downtime the shift may be gone, and an alert would only spend someone's cap.
  if (closedRefusal(shift, tx.now) || fullRefusal(shift)) return true;
  const message = { kind: "urgent_shift", notice: "urgent_shift", ...(await aboutShift(tx, shift)) } as const;
  await sendNoticeInRound(tx, [id], await spendAlerts(tx, shift), message);
  return true;
}

export async function sendUrgentAlerts(ctx: Context): Promise<number> {
  const due = await ctx.db
    .select({ id: shifts.id })
    .from(shifts)
    .where(lte(shifts.alertsDueAt, ctx.clock.now()))
    .orderBy(shifts.alertsDueAt, shifts.id)
    .limit(sweepBatch);
  return sweepEach(ctx, due, alertMatches);
}
