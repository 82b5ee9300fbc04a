import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useHistoryList } from "@/components/history/use-history-list";
import { ListScreen } from "@/components/ui/list-screen";
import { calendarMonth } from "@/shared/contracts/fields";

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const { month } = useLocalSearchParams<{ month?: string }>();
  const list = useHistoryList(calendarMonth.safeParse(month).data);
  return <ListScreen back title={t("earnings.history.title")} subtitle={t("earnings.history.linkText")} {...list} />;
}
