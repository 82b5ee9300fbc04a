import { router } from "expo-router";
import Radio from "lucide-react-native/icons/radio";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LiveCard } from "@/components/attendance/live-card";
import { LiveMap } from "@/components/attendance/live-map";
import { TimeRequestList } from "@/components/attendance/time-request-list";
import { InboxButton } from "@/components/notifications/inbox-button";
import { ListScreen } from "@/components/ui/list-screen";
import { presenceOf, useLiveAllocations } from "@/hooks/live-allocations";
import { useNow } from "@/hooks/now";
import { refreshTopics } from "@/hooks/requests";

export default function LiveScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const live = useLiveAllocations(now);
  return (
    <ListScreen
      title={t("attendance.live.title")}
      subtitle={t("attendance.live.subtitle")}
      actions={<InboxButton />}
      query={live}
      onRefresh={() => refreshTopics(["allocations"])}
      header={
        <>
          <TimeRequestList />
          <LiveMap allocations={live.items} now={now} />
        </>
      }
      groupOf={(allocation) => t(`attendance.live.presence.${presenceOf(allocation, now)}`)}
      renderItem={(allocation) => <LiveCard allocation={allocation} now={now} />}
      empty={{
        icon: Radio,
        title: t("attendance.live.empty"),
        text: t("attendance.live.emptyText"),
        action: { label: t("attendance.live.emptyAction"), onPress: () => router.navigate("/org/dashboard") },
      }}
    />
  );
}
