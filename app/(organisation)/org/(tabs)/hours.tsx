import { router } from "expo-router";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ApprovalOverview } from "@/components/approvals/approval-overview";
import { TimesheetCard } from "@/components/approvals/timesheet-card";
import { TimeRequestList } from "@/components/attendance/time-request-list";
import { InboxButton } from "@/components/notifications/inbox-button";
import { ListScreen } from "@/components/ui/list-screen";
import { Segmented } from "@/components/ui/segmented";
import { useAllocations, type AllocationFilters } from "@/hooks/allocations";

const views = ["awaiting", "disputed", "approved"] as const;

const filters: Record<(typeof views)[number], AllocationFilters> = {
  awaiting: { status: "checked_out", order: "asc" },
  disputed: { status: "disputed", order: "asc" },
  approved: { status: "approved,paid" },
};

export default function ApproveAndPay(): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof views)[number]>("awaiting");
  const allocations = useAllocations(filters[view]);
  return (
    <ListScreen
      title={t("approvals.title")}
      subtitle={t("approvals.subtitle")}
      actions={<InboxButton />}
      header={
        <>
          <ApprovalOverview />
          <TimeRequestList />
          <Segmented
            label={t("approvals.show")}
            options={views.map((value) => ({ value, label: t(`approvals.filter.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </>
      }
      query={allocations}
      renderItem={(allocation) => <TimesheetCard allocation={allocation} />}
      empty={{
        icon: ClipboardCheck,
        title: t(`approvals.empty.${view}.title`),
        text: t(`approvals.empty.${view}.body`),
        action: { label: t("approvals.openPayments"), onPress: () => router.navigate("/org/payments") },
      }}
    />
  );
}
