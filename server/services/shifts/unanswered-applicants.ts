import { and, eq, not } from "drizzle-orm";
import { applications } from "@/drizzle/applications";
import type { ShiftRow } from "@/drizzle/shifts";
import { idsOf } from "@/server/db/by-ids";
import type { Transaction } from "@/server/services/context";
import { sendShiftNotice } from "@/server/services/shifts/changes";

/** For a shift that has ended: whoever still waits, and was never told that it filled, hears that it is over. */
export async function sendUnansweredNotices(tx: Transaction, shift: ShiftRow): Promise<void> {
  const waiting = await tx.db
    .select({ id: applications.professionalId })
    .from(applications)
    .where(and(eq(applications.shiftId, shift.id), eq(applications.status, "applied"), not(applications.toldFilled)));
  if (waiting.length > 0) await sendShiftNotice(tx, shift, { userIds: idsOf(waiting) }, "application_unanswered");
}
