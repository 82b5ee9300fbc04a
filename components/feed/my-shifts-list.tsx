import { router } from "expo-router";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertsPrompt } from "@/components/notifications/alerts-prompt";
import { InboxButton } from "@/components/notifications/inbox-button";
import type { EmptyStateProps } from "@/components/ui/empty-state";
import type { Glyph } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { ListScreen } from "@/components/ui/list-screen";
import type { PagedListProps } from "@/components/ui/paged-list";
import { Segmented } from "@/components/ui/segmented";

export const myShiftsTabs = ["applied", "confirmed", "history"] as const;
export type MyShiftsTab = (typeof myShiftsTabs)[number];

export interface MyShiftsTabProps {
  tab: MyShiftsTab;
  onTab: (tab: MyShiftsTab) => void;
}

type Props<Item> = MyShiftsTabProps & Omit<PagedListProps<Item>, "empty"> & { icon: Glyph; empty?: EmptyStateProps };

/** The frame that the three tabs of My shifts share. */
export function MyShiftsList<Item extends { id: string }>({
  tab,
  onTab,
  icon,
  header,
  ...list
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const options = myShiftsTabs.map((value) => ({ value, label: t(`feed.mine.${value}`) }));
  return (
    <ListScreen<Item>
      {...list}
      title={t("feed.mine.title")}
      actions={
        <>
          <IconButton icon={CalendarDays} label={t("calendar.showMonth")} onPress={() => router.push("/my-month")} />
          <InboxButton />
        </>
      }
      header={
        <>
          <Segmented label={t("feed.mine.title")} options={options} value={tab} onChange={onTab} />
          {tab !== "history" && list.query.items.length > 0 && <AlertsPrompt />}
          {header}
        </>
      }
      empty={
        list.empty ?? {
          icon,
          title: t(`feed.mine.empty.${tab}.title`),
          text: t(`feed.mine.empty.${tab}.text`),
          action: { label: t("feed.mine.find"), onPress: () => router.navigate("/feed") },
        }
      }
    />
  );
}
