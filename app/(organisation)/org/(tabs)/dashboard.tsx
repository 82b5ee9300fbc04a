import { router, useLocalSearchParams } from "expo-router";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Plus from "lucide-react-native/icons/plus";
import Search from "lucide-react-native/icons/search";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { InboxButton } from "@/components/notifications/inbox-button";
import { NeedsNow } from "@/components/shifts/needs-now";
import { OwnShiftCard } from "@/components/shifts/own-shift-card";
import { Button } from "@/components/ui/button";
import { Chips } from "@/components/ui/chips";
import { ListScreen } from "@/components/ui/list-screen";
import { Loaded } from "@/components/ui/loaded";
import { Note } from "@/components/ui/note";
import { Section } from "@/components/ui/section";
import { View } from "@/components/ui/view";
import { useMe } from "@/hooks/accounts";
import { useDashboard, useOwnShifts, type ShiftFilter } from "@/hooks/shifts";
import { shiftNeeds } from "@/shared/contracts/shifts";

const statuses = ["open", "draft", "filled", "in_progress", "completed", "cancelled"] as const;

const show = (filter: ShiftFilter): void => router.setParams({ show: filter });
const postShift = (): void => router.push("/org/shifts/new");

export default function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const { organisation } = useMe();
  const params = useLocalSearchParams<{ show?: string }>();
  const filter = [...shiftNeeds, ...statuses].find((known) => known === params.show) ?? "open";
  const dashboard = useDashboard();
  const shifts = useOwnShifts(filter);

  const counts: Partial<Record<ShiftFilter, number>> = dashboard.data?.shifts ?? {};
  const options = [...shiftNeeds.filter((need) => need === filter), ...statuses].map((value) => ({
    value,
    label: [t(`shifts.dashboard.filter.${value}`), counts[value]].filter(Boolean).join(" · "),
  }));

  const header = (
    <>
      {organisation?.suspendedAt ? <Note tone="error" text={t("refusals.hiring_suspended")} /> : null}
      <Loaded query={dashboard} skeletons={1}>
        {(data) => <NeedsNow counts={data} onShow={show} />}
      </Loaded>
      <View className="flex-row flex-wrap gap-2.5">
        <Button label={t("shifts.new")} icon={Plus} small className="grow" onPress={postShift} />
        <Button
          label={t("shifts.findProfessionals")}
          icon={Search}
          variant="secondary"
          small
          className="grow"
          onPress={() => router.push("/org/professionals")}
        />
      </View>
      <Section title={t("shifts.dashboard.shifts")}>
        {/* Starts again from the left when a need's chip appears there. */}
        <Chips
          key={options[0]?.value}
          scroll
          label={t("shifts.dashboard.shifts")}
          options={options}
          value={filter}
          onChange={show}
        />
      </Section>
    </>
  );
  return (
    <ListScreen
      title={t("shifts.dashboard.title")}
      subtitle={organisation?.legalName}
      actions={<InboxButton />}
      header={header}
      query={shifts}
      onRefresh={() => Promise.all([dashboard.refetch(), shifts.refetch()])}
      renderItem={(shift) => <OwnShiftCard shift={shift} />}
      empty={{
        icon: CalendarDays,
        title: t("shifts.dashboard.emptyTitle"),
        text: t(`shifts.dashboard.empty.${filter}`),
      }}
    />
  );
}
