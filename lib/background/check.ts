import { presentAlert, replaceReminders } from "@/lib/alerts";
import { call } from "@/lib/api/call";
import { reconnectNow } from "@/lib/api/live";
import { notifier } from "@/lib/device/notifier";
import { translator } from "@/lib/i18n/language";
import { currentAllocations } from "@/lib/offline/allocation-cache";
import { openQueue, sendQueue } from "@/lib/offline/attendance-queue";
import { queryClient, saveQueryCache } from "@/lib/offline/query-cache";
import { remindersFor } from "@/lib/reminders";
import { restoreDevice } from "@/lib/restore";
import { missedAlerts } from "@/lib/seen-alerts";
import { serverNow } from "@/lib/server-clock";
import { useSession } from "@/lib/session";
import { readNotificationChoices } from "@/shared/contracts/notifications";

/** A shift confirmed while the app was closed still gets its reminders, and can be checked in to with no signal. */
async function refreshShifts(): Promise<void> {
  const [{ items }, { mutedKinds }] = await Promise.all([
    queryClient.fetchQuery({ ...currentAllocations, staleTime: 0 }),
    call(readNotificationChoices, {}, { background: true }),
  ]);
  const reminders = mutedKinds.includes("check_reminder") ? [] : remindersFor(items, serverNow(), translator.t);
  await Promise.all([saveQueryCache(), replaceReminders(notifier, reminders)]);
}

/** What the app does each time the system wakes it. Her times go first, since the system may cut the work short. */
export async function checkForNews(): Promise<void> {
  await restoreDevice();
  const { account } = useSession.getState();
  if (!account) return;
  const isProfessional = account.role === "professional";
  reconnectNow();
  if (isProfessional) {
    const closeQueue = openQueue(account.id);
    await sendQueue().finally(closeQueue);
  }
  for (const message of await missedAlerts()) await presentAlert(notifier, message);
  if (isProfessional) await refreshShifts();
}
