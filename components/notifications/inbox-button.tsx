import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/icon-button";
import { useUnreadCount } from "@/hooks/notifications";

export function InboxButton(): ReactElement {
  const { t } = useTranslation();
  const count = useUnreadCount();
  return (
    <IconButton icon={Bell} label={t("notifications.inbox")} count={count} onPress={() => router.push("/inbox")} />
  );
}
