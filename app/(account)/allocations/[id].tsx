import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FetchedAt } from "@/components/earnings/fetched-at";
import { AllocationRecord } from "@/components/history/record";
import { Loaded } from "@/components/ui/loaded";
import { Screen } from "@/components/ui/screen";
import { useAllocation } from "@/hooks/allocations";
import { refreshTopics } from "@/hooks/requests";

export default function AllocationScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useAllocation(useLocalSearchParams<{ id: string }>().id);
  const shift = query.data?.shift;
  return (
    <Screen
      back
      title={shift?.site.name ?? t("earnings.record.title")}
      subtitle={shift?.organisation.legalName}
      onRefresh={() => refreshTopics(["allocations", "payouts"])}
    >
      <FetchedAt query={query} />
      <Loaded query={query}>{(allocation) => <AllocationRecord allocation={allocation} />}</Loaded>
    </Screen>
  );
}
