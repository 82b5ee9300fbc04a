import { millisecondsInWeek } from "date-fns/constants";
import { Redirect, router, useLocalSearchParams } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import CheckCheck from "lucide-react-native/icons/check-check";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertsPrompt } from "@/components/notifications/alerts-prompt";
import { FoldCard } from "@/components/notifications/fold-card";
import { inboxRows, type InboxRow } from "@/components/notifications/inbox-rows";
import { MessageCard } from "@/components/notifications/message-card";
import { subjectLink } from "@/components/notifications/subject-link";
import { IconButton } from "@/components/ui/icon-button";
import { ListScreen } from "@/components/ui/list-screen";
import { showToast } from "@/components/ui/toast";
import { useMe } from "@/hooks/accounts";
import { useFormat } from "@/hooks/format";
import { useInbox, useMarkRead, useUnreadCount } from "@/hooks/notifications";
import { useNow } from "@/hooks/now";
import { readersZone } from "@/hooks/readers-zone";
import type { Notification } from "@/shared/contracts/notifications";
import { instantAt, siteDate } from "@/shared/rules/schedule";

/** An e-mail's link names its message, and goes on to that message's subject. */
function FromMail({ message }: { message: Notification }): ReactElement {
  const { mutateAsync: markRead } = useMarkRead();
  const { batchId } = message;
  useEffect(() => void markRead({ body: { batchId } }).catch(() => undefined), [markRead, batchId]);
  return <Redirect href={subjectLink(useMe().user.role, message) ?? "/inbox"} />;
}

export default function InboxScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const { user } = useMe();
  const { waiting, rest } = useInbox(i18n.language);
  const unread = useUnreadCount();
  const markRead = useMarkRead();
  const [unfoldedIds, setUnfoldedIds] = useState<string[]>([]);
  const [zone] = useState(readersZone);
  const midnightMs = instantAt(siteDate(useNow(60_000), zone), "00:00", zone).getTime();
  const mailedBatchId = useLocalSearchParams<{ open?: string }>().open;
  const mailed = [...waiting.items, ...rest.items].find(({ batchId }) => batchId === mailedBatchId);
  if (mailed) return <FromMail message={mailed} />;

  const isToday = ({ sentAt }: Notification): boolean => Date.parse(sentAt) >= midnightMs;

  function sectionOf(message: Notification): string {
    if (message.needsAnswer) return t("notifications.sections.waiting");
    if (isToday(message)) return t("notifications.sections.today");
    const recent = Date.parse(message.sentAt) >= midnightMs - millisecondsInWeek;
    return t(recent ? "notifications.sections.week" : "notifications.sections.earlier");
  }

  function open(message: Notification): void {
    if (!message.readAt) markRead.mutate({ body: { batchId: message.batchId } });
    const link = subjectLink(user.role, message);
    if (link) router.push(link);
  }

  function toggle({ id, messages }: InboxRow): void {
    setUnfoldedIds(unfoldedIds.includes(id) ? unfoldedIds.filter((other) => other !== id) : [...unfoldedIds, id]);
    const batchIds = messages.flatMap(({ batchId, readAt }) => (readAt ? [] : batchId));
    if (batchIds.length > 0) markRead.mutate({ body: { batchIds } });
  }

  function renderRow(row: InboxRow): ReactElement {
    const { messages } = row;
    if (messages.length > 1) {
      return <FoldCard messages={messages} unfolded={unfoldedIds.includes(row.id)} onPress={() => toggle(row)} />;
    }
    const [message] = messages;
    const time = (isToday(message) ? format.time : format.moment)(message.sentAt, zone);
    return <MessageCard message={message} time={time} onPress={() => open(message)} />;
  }

  const refetch = (): Promise<unknown> => Promise.all([waiting.refetch(), rest.refetch()]);
  return (
    <ListScreen<InboxRow>
      back
      title={t("notifications.inbox")}
      actions={
        <IconButton
          icon={CheckCheck}
          label={t("notifications.markAllRead")}
          disabled={unread === 0}
          onPress={() => markRead.mutate({}, { onError: (error) => showToast(error.message, "error") })}
        />
      }
      header={<AlertsPrompt />}
      query={{
        ...rest,
        items: inboxRows(waiting.items, rest.items, { sectionOf, unfoldedIds }),
        isPending: waiting.isPending || rest.isPending,
        error: waiting.error ?? rest.error,
        refetch,
      }}
      groupOf={({ section }) => section}
      renderItem={renderRow}
      empty={{ icon: Bell, title: t("notifications.emptyTitle"), text: t("notifications.emptyText") }}
    />
  );
}
