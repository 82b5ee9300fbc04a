import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FetchedAt } from "@/components/earnings/fetched-at";
import { AllocationRecord } from "@/components/history/record";
import { Loaded } from "@/components/ui/loaded";
import { Screen } from "@/components/ui/screen";
import { useMe } from "@/hooks/accounts";
import { useAttendance } from "@/hooks/attendance";
import { refreshTopics } from "@/hooks/requests";

/** An allocation as a screen of its own, or beside a desk's list. It is headed by the other side. */
export function AllocationPage({ id, back }: { id: string; back?: boolean }): ReactElement {
  const { t } = useTranslation();
  const isManager = useMe().user.role === "org_manager";
  const query = useAttendance(id);
  const { shift, professional } = query.data ?? {};
  return (
    <Screen
      back={back}
      title={(isManager ? professional?.name : shift?.site.name) ?? t("earnings.record.title")}
      subtitle={isManager ? shift?.site.name : shift?.organisation.legalName}
      onRefresh={() => refreshTopics(["allocations", "payouts"])}
    >
      <FetchedAt query={query} />
      <Loaded query={query}>{(allocation) => <AllocationRecord allocation={allocation} />}</Loaded>
    </Screen>
  );
}
