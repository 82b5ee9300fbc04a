import { eq, sql, type SQL } from "drizzle-orm";
import { notifications, roundBatches } from "@/drizzle/notifications";
import type { Transaction } from "@/server/services/context";
import { sendBatch, type Message } from "@/server/services/notifications/send-notice";

/** In a query over notifications: those sent in the shift's current round. */
export function inRoundOf(shiftId: string): SQL {
  return sql`${notifications.batchId} = any(array(select round.batch_id from ${roundBatches} round
    where round.shift_id = ${shiftId}))`;
}

/** The ids of those who have heard of the shift in its current round. */
export function toldInRound(shiftId: string): SQL {
  return sql`(select ${notifications.userId} from ${notifications} where ${inRoundOf(shiftId)})`;
}

/** Tells people that these shifts want someone, which spares them the same round's urgent alert. */
export async function sendNoticeInRound(
  tx: Transaction,
  shiftIds: string[],
  userIds: string[],
  message: Message,
): Promise<void> {
  const batchId = await sendBatch(tx, { userIds }, message);
  if (!batchId || shiftIds.length === 0) return;
  await tx.db.insert(roundBatches).values(shiftIds.map((shiftId) => ({ shiftId, batchId, sentAt: tx.now })));
}

export async function startRound(tx: Transaction, shiftId: string): Promise<void> {
  await tx.db.delete(roundBatches).where(eq(roundBatches.shiftId, shiftId));
}
