import { millisecondsInHour } from "date-fns/constants";

export const autoApproveAfterHours = 72;

/** Counted from when the server received the check-out, so that a late sync never shortens the manager's time. */
export function autoApproveAt(receivedAt: Date): Date {
  return new Date(receivedAt.getTime() + autoApproveAfterHours * millisecondsInHour);
}
