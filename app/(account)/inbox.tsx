import { getCalendars } from "expo-localization";
import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import CheckCheck from "lucide-react-native/icons/check-check";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { asHeading } from "@/components/earnings/period";
import { AlertsPrompt } from "@/components/notifications/alerts-prompt";
import { MessageCard } from "@/components/notifications/message-card";
import { subjectLink } from "@/components/notifications/subject-link";
import { IconButton } from "@/components/ui/icon-button";
import { ListScreen } from "@/components/ui/list-screen";
import { showToast } from "@/components/ui/toast";
import { useMe } from "@/hooks/accounts";
import { useFormat } from "@/hooks/format";
import { useInbox, useMarkRead, useUnreadCount } from "@/hooks/notifications";
import { useNow } from "@/hooks/now";
import type { Notification } from "@/shared/contracts/notifications";
import { siteDate } from "@/shared/rules/schedule";

export default function InboxScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const { user } = useMe();
  const inbox = useInbox(i18n.language);
  const unread = useUnreadCount();
  const markRead = useMarkRead();
  // A message belongs to no site, so its time is the reader's own.
  const [zone] = useState(() => getCalendars()[0].timeZone ?? "America/Sao_Paulo");
  const today = siteDate(useNow(60_000), zone);

  function open(message: Notification): void {
    if (!message.readAt) markRead.mutate({ body: { batchId: message.batchId } });
    const link = subjectLink(user.role, message);
    if (link) router.push(link);
  }

  function markAllRead(): void {
    markRead.mutate({}, { onError: (error) => showToast(error.message, "error") });
  }

  return (
    <ListScreen<Notification>
      back
      title={t("notifications.inbox")}
      actions={
        <IconButton
          icon={CheckCheck}
          label={t("notifications.markAllRead")}
          disabled={unread === 0}
          onPress={markAllRead}
        />
      }
      header={<AlertsPrompt />}
      query={inbox}
      groupOf={({ sentAt }) =>
        siteDate(new Date(sentAt), zone) === today ? t("notifications.today") : asHeading(format.day(sentAt, zone))
      }
      renderItem={(message) => (
        <MessageCard message={message} time={format.time(message.sentAt, zone)} onPress={() => open(message)} />
      )}
      empty={{ icon: Bell, title: t("notifications.emptyTitle"), text: t("notifications.emptyText") }}
    />
  );
}
