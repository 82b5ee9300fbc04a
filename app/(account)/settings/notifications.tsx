import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertsPrompt } from "@/components/notifications/alerts-prompt";
import { ClosedAppReach } from "@/components/notifications/closed-app-reach";
import { NotificationChoices } from "@/components/notifications/notification-choices";
import { Screen } from "@/components/ui/screen";

export default function Notifications(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen back title={t("notifications.choices.title")}>
      <AlertsPrompt explainBlocked />
      <ClosedAppReach />
      <NotificationChoices />
    </Screen>
  );
}
