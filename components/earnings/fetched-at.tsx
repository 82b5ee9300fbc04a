import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Fact } from "@/components/ui/fact";
import { useOnline } from "@/hooks/connection";
import { useFormat } from "@/hooks/format";
import { siteDate, siteTime } from "@/shared/rules/schedule";

/** Dates what is on screen while it cannot be refreshed. */
export function FetchedAt({ query }: { query: { dataUpdatedAt: number; error: unknown } }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  if (query.dataUpdatedAt === 0 || (online && !query.error)) return null;
  const at = new Date(query.dataUpdatedAt);
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const when = { date: format.date(siteDate(at, timeZone)), time: siteTime(at, timeZone) };
  return <Fact icon={CloudOff} text={t("earnings.fetchedAt", when)} />;
}
