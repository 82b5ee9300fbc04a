import BellOff from "lucide-react-native/icons/bell-off";
import BellRing from "lucide-react-native/icons/bell-ring";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Note } from "@/components/ui/note";
import { useMe } from "@/hooks/accounts";
import { useAlertPermission } from "@/hooks/alerts";

/** Says what notifications are for before the device asks. With `explainBlocked`, it also says why none are shown. */
export function AlertsPrompt({ explainBlocked }: { explainBlocked?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useMe();
  const { permission, ask, openSettings } = useAlertPermission();

  if (permission === "unasked") {
    return (
      <Note
        tone="reassurance"
        icon={BellRing}
        title={t("notifications.permission.askTitle")}
        text={t(`notifications.permission.${user.role === "professional" ? "askProfessional" : "askOthers"}`)}
        action={{ label: t("notifications.permission.allow"), onPress: ask }}
      />
    );
  }
  if (!explainBlocked) return null;
  if (permission === "unsupported") return <Note icon={BellOff} text={t("notifications.permission.unsupported")} />;
  if (permission !== "denied") return null;
  return (
    <Note
      icon={BellOff}
      title={t("notifications.permission.deniedTitle")}
      text={t(`notifications.permission.${openSettings ? "deniedPhone" : "deniedBrowser"}`)}
      action={openSettings && { label: t("notifications.permission.openSettings"), onPress: openSettings }}
    />
  );
}
