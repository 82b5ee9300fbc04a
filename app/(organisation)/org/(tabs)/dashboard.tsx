import { router, useLocalSearchParams } from "expo-router";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { InboxButton } from "@/components/notifications/inbox-button";
import { DashboardLinks } from "@/components/shifts/dashboard-links";
import { NeedsNow } from "@/components/shifts/needs-now";
import { OwnShiftCard, OwnShiftRow } from "@/components/shifts/own-shift-card";
import { ShiftPage } from "@/components/shifts/shift-page";
import { Chips } from "@/components/ui/chips";
import { DeskRow } from "@/components/ui/desk-row";
import { ListScreen } from "@/components/ui/list-screen";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { Select } from "@/components/ui/select";
import { SplitView } from "@/components/ui/split-view";
import { useIsWide } from "@/components/ui/use-is-wide";
import { useMe } from "@/hooks/accounts";
import { useDashboard, useOwnShifts, type ShiftFilter } from "@/hooks/shifts";
import { shiftNeeds } from "@/shared/contracts/shifts";

const statuses = ["open", "draft", "filled", "in_progress", "completed", "cancelled"] as const;

const show = (filter: ShiftFilter): void => router.setParams({ show: filter });

export default function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { organisation } = useMe();
  const params = useLocalSearchParams<{ show?: string }>();
  const filter = [...shiftNeeds, ...statuses].find((known) => known === params.show) ?? "open";
  const dashboard = useDashboard();
  const shifts = useOwnShifts(filter);
  const [chosenId, setChosenId] = useState<string>();
  const chosen = shifts.items.find(({ id }) => id === chosenId);

  const counts: Partial<Record<ShiftFilter, number>> = dashboard.data?.shifts ?? {};
  const options = [...shiftNeeds.filter((need) => need === filter), ...statuses].map((value) => ({
    value,
    label: [t(`shifts.dashboard.filter.${value}`), counts[value]].filter(Boolean).join(" · "),
  }));
  const choice = { label: t("shifts.dashboard.shifts"), options, value: filter, onChange: show };
  const confirmMany = { label: t("shifts.dashboard.confirmMany"), onPress: () => router.push("/org/applicants") };

  const header = isWide ? (
    <>
      <DeskRow
        title={t("shifts.dashboard.now")}
        description={t("shifts.dashboard.nowHint")}
        stripe="brand"
        chosen={!chosen}
        onPress={() => setChosenId(undefined)}
      />
      <Select {...choice} />
    </>
  ) : (
    <>
      <NeedsNow query={dashboard} onShow={show} />
      <DashboardLinks />
      <Section title={choice.label} link={filter === "applicants" ? confirmMany : undefined}>
        {/* The key scrolls the row back to its start when a need's chip is added there. */}
        <Chips key={options[0]?.value} scroll {...choice} />
      </Section>
    </>
  );
  const list = (
    <ListScreen
      title={t("shifts.dashboard.title")}
      subtitle={organisation?.legalName}
      actions={<InboxButton />}
      header={header}
      query={shifts}
      onRefresh={() => Promise.all([dashboard.refetch(), shifts.refetch()])}
      renderItem={(shift) =>
        isWide ? (
          <OwnShiftRow shift={shift} chosen={shift === chosen} onPress={() => setChosenId(shift.id)} />
        ) : (
          <OwnShiftCard shift={shift} />
        )
      }
      empty={{
        icon: CalendarDays,
        title: t("shifts.dashboard.emptyTitle"),
        text: t(`shifts.dashboard.empty.${filter}`),
      }}
    />
  );
  const detail = chosen ? (
    <ShiftPage key={chosen.id} id={chosen.id} />
  ) : (
    <Screen>
      <DashboardLinks />
      <NeedsNow query={dashboard} onShow={(need) => (need === "applicants" ? confirmMany.onPress() : show(need))} />
    </Screen>
  );
  return <SplitView list={list} detail={detail} />;
}
