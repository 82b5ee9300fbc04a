import { sql, type SQL } from "drizzle-orm";
import { notifications } from "@/drizzle/notifications";
import type english from "@/shared/locales/en";

type Notice = keyof typeof english.notices;

const { recordId } = notifications;

/** The notices that ask their reader to do something, each with the condition under which that is still to be done. */
const stillOpen: Partial<Record<Notice, SQL>> = {
  application_received: sql`exists (select from applications where shift_id = ${recordId} and status = 'applied')`,
};

export function asksForAnswer(notice: Notice): boolean {
  return notice in stillOpen;
}
