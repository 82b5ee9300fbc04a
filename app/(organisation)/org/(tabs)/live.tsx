import { router } from "expo-router";
import Radio from "lucide-react-native/icons/radio";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AllocationPage } from "@/components/allocations/allocation-page";
import { LiveCard, LiveRow } from "@/components/attendance/live-card";
import { LiveMap } from "@/components/attendance/live-map";
import { Absences } from "@/components/cover/absence-card";
import { InboxButton } from "@/components/notifications/inbox-button";
import { ListScreen } from "@/components/ui/list-screen";
import { SplitView } from "@/components/ui/split-view";
import { useChosen } from "@/components/ui/use-chosen";
import { presenceOf, useLiveAllocations } from "@/hooks/live-allocations";
import { useNow } from "@/hooks/now";
import { refreshTopics } from "@/hooks/requests";

export default function LiveScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const live = useLiveAllocations(now);
  const { isWide, chosen, choose } = useChosen(live.items);
  const list = (
    <ListScreen
      title={t("attendance.live.title")}
      subtitle={t("attendance.live.subtitle")}
      actions={<InboxButton />}
      query={live}
      onRefresh={() => refreshTopics(["allocations"])}
      header={
        <>
          <Absences />
          <LiveMap allocations={live.items} now={now} onChoose={isWide ? choose : undefined} />
        </>
      }
      groupOf={(allocation) => t(`attendance.live.presence.${presenceOf(allocation, now)}`)}
      renderItem={(allocation) =>
        isWide ? (
          <LiveRow
            allocation={allocation}
            now={now}
            chosen={allocation.id === chosen?.id}
            onPress={() => choose(allocation.id)}
          />
        ) : (
          <LiveCard allocation={allocation} now={now} />
        )
      }
      empty={{
        icon: Radio,
        title: t("attendance.live.empty"),
        text: t("attendance.live.emptyText"),
        action: { label: t("attendance.live.emptyAction"), onPress: () => router.navigate("/org/dashboard") },
      }}
    />
  );
  return (
    <SplitView
      list={list}
      detail={chosen && <AllocationPage key={chosen.id} id={chosen.id} />}
      placeholder={{ icon: Radio, title: t("approvals.opensHere") }}
    />
  );
}
