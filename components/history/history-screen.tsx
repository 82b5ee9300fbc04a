import { useLocalSearchParams } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { asHeading } from "@/components/earnings/period";
import { HistoryCard } from "@/components/history/history-card";
import { closingLists, type ClosingList } from "@/components/history/history-filters";
import { useHistoryList } from "@/components/history/use-history-list";
import { ListScreen } from "@/components/ui/list-screen";
import { useAllocations } from "@/hooks/allocations";
import { useFormat } from "@/hooks/format";
import { calendarMonth } from "@/shared/contracts/fields";
import { monthRange } from "@/shared/rules/months";

function WholeHistory({ month }: { month?: string }): ReactElement {
  const { t } = useTranslation();
  const list = useHistoryList(month);
  return <ListScreen back title={t("earnings.history.title")} subtitle={t("earnings.history.linkText")} {...list} />;
}

function LeftToClose({ month, only }: { month: string; only: ClosingList }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ListScreen
      back
      title={t(`closing.step.${only}`)}
      subtitle={asHeading(format.month(month))}
      query={useAllocations({ ...closingLists[only], ...monthRange(month), order: "asc" })}
      renderItem={(allocation) => <HistoryCard allocation={allocation} />}
      empty={{ icon: CircleCheck, title: t("closing.noneLeft"), text: t("closing.noneLeftText") }}
    />
  );
}

export function HistoryScreen(): ReactElement {
  const params = useLocalSearchParams<{ month?: string; only?: string }>();
  const month = calendarMonth.safeParse(params.month).data;
  const only = (Object.keys(closingLists) as ClosingList[]).find((name) => name === params.only);
  return month && only ? <LeftToClose month={month} only={only} /> : <WholeHistory month={month} />;
}
