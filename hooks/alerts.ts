import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useCurrentAllocations } from "@/hooks/attendance";
import { useNotificationChoices } from "@/hooks/notifications";
import { useHindrances } from "@/hooks/reach";
import { clearAlerts, replaceReminders, startAlerts, type AlertScreens } from "@/lib/alerts";
import { onReconnect } from "@/lib/api/connection";
import { notifier } from "@/lib/device/notifier";
import type { AlertPermission } from "@/lib/device/notifier-types";
import { remindersFor } from "@/lib/reminders";
import { serverNow } from "@/lib/server-clock";
import { onSignOut } from "@/lib/session";

onSignOut({ cleanUp: () => clearAlerts(notifier) });

/** Keeps the live connection open while mounted. Its code is fetched only now, to stay out of the first load. */
export function useLiveAlerts(screens: AlertScreens): void {
  useEffect(() => {
    let mounted = true;
    let stop: (() => void) | undefined;
    function start(): void {
      import("@/lib/device/live-push").then(
        ({ livePush }) => mounted && (stop ??= startAlerts(livePush, notifier, screens)),
        // Offline. It is tried again when the server answers.
        () => undefined,
      );
    }
    start();
    const stopWatching = onReconnect(start);
    return () => {
      mounted = false;
      stopWatching();
      stop?.();
    };
  }, [screens]);
}

/** Rebuilds a professional's reminders at every opening and every change, since a restart of the phone can wipe them. */
export function useReminders(): void {
  const { t } = useTranslation();
  const { data, dataUpdatedAt } = useCurrentAllocations();
  const muted = useNotificationChoices().data?.mutedKinds.includes("check_reminder");
  const { permission } = useAlertPermission();
  const { inexactAlarms } = useHindrances();
  useEffect(() => {
    if (data) void replaceReminders(notifier, muted ? [] : remindersFor(data, serverNow(), t));
  }, [data, dataUpdatedAt, muted, permission, inexactAlarms, t]);
}

interface PermissionControls {
  permission?: AlertPermission;
  ask: () => void;
  openSettings?: () => void;
}

/** Read again whenever the app returns to the front, which is how it learns of a change in the device's settings. */
export function useAlertPermission(): PermissionControls {
  const { data, refetch } = useQuery({ queryKey: ["alert-permission"], queryFn: notifier.permission, staleTime: 0 });
  const ask = (): void => void notifier.askPermission().finally(refetch);
  return { permission: data, ask, openSettings: notifier.openSettings };
}
