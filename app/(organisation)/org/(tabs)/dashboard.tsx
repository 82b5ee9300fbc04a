import { router, useLocalSearchParams } from "expo-router";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import ContactRound from "lucide-react-native/icons/contact-round";
import Plus from "lucide-react-native/icons/plus";
import Search from "lucide-react-native/icons/search";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { WaitingQuestions } from "@/components/attendance/waiting-questions";
import { Absences } from "@/components/cover/absence-card";
import { InboxButton } from "@/components/notifications/inbox-button";
import { UnansweredSites } from "@/components/organisations/site-kind-question";
import { SuspensionNote } from "@/components/organisations/suspension-note";
import { NeedsNow } from "@/components/shifts/needs-now";
import { OwnShiftCard, OwnShiftRow } from "@/components/shifts/own-shift-card";
import { ShiftPage } from "@/components/shifts/shift-page";
import { Button } from "@/components/ui/button";
import { Chips } from "@/components/ui/chips";
import { ListScreen } from "@/components/ui/list-screen";
import { Loaded } from "@/components/ui/loaded";
import { Section } from "@/components/ui/section";
import { SplitView } from "@/components/ui/split-view";
import { useChosen } from "@/components/ui/use-chosen";
import { View } from "@/components/ui/view";
import { useMe } from "@/hooks/accounts";
import { useDashboard, useOwnShifts, type ShiftFilter } from "@/hooks/shifts";
import { shiftNeeds } from "@/shared/contracts/shifts";

const statuses = ["open", "draft", "filled", "in_progress", "completed", "cancelled"] as const;

const places = [
  ["rota.title", CalendarDays, "/org/rota"],
  ["teams.title", ContactRound, "/org/team"],
  ["shifts.findProfessionals", Search, "/org/professionals"],
] as const;

const show = (filter: ShiftFilter): void => router.setParams({ show: filter });
const postShift = (): void => router.push("/org/shifts/new");

export default function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const { organisation } = useMe();
  const params = useLocalSearchParams<{ show?: string }>();
  const filter = [...shiftNeeds, ...statuses].find((known) => known === params.show) ?? "open";
  const dashboard = useDashboard();
  const shifts = useOwnShifts(filter);
  const { isWide, chosen, choose } = useChosen(shifts.items);

  const counts: Partial<Record<ShiftFilter, number>> = dashboard.data?.shifts ?? {};
  const options = [...shiftNeeds.filter((need) => need === filter), ...statuses].map((value) => ({
    value,
    label: [t(`shifts.dashboard.filter.${value}`), counts[value]].filter(Boolean).join(" · "),
  }));

  const header = (
    <>
      <Absences />
      <SuspensionNote />
      <WaitingQuestions />
      <UnansweredSites />
      <Loaded query={dashboard} skeletons={1}>
        {(data) => <NeedsNow counts={data} onShow={show} />}
      </Loaded>
      <View className="flex-row flex-wrap gap-2.5">
        <Button label={t("shifts.new")} icon={Plus} small className="grow" onPress={postShift} />
        {places.map(([label, icon, path]) => (
          <Button
            key={path}
            label={t(label)}
            icon={icon}
            variant="secondary"
            small
            className="grow"
            onPress={() => router.navigate(path)}
          />
        ))}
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
          <OwnShiftRow shift={shift} chosen={shift.id === chosen?.id} onPress={() => choose(shift.id)} />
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
  const placeholder = {
    icon: CalendarDays,
    title: t("shifts.dashboard.chooseTitle"),
    text: t("shifts.dashboard.chooseText"),
  };
  return (
    <SplitView list={list} detail={chosen && <ShiftPage key={chosen.id} id={chosen.id} />} placeholder={placeholder} />
  );
}
