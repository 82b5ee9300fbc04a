import { router } from "expo-router";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AllocationPage } from "@/components/allocations/allocation-page";
import { ApprovalOverview } from "@/components/approvals/approval-overview";
import { TimesheetCard } from "@/components/approvals/timesheet-card";
import { TimesheetRow } from "@/components/approvals/timesheet-row";
import { InboxButton } from "@/components/notifications/inbox-button";
import { ListScreen } from "@/components/ui/list-screen";
import { Segmented } from "@/components/ui/segmented";
import { SplitView } from "@/components/ui/split-view";
import { useChosen } from "@/components/ui/use-chosen";
import { useAllocations, type AllocationFilters } from "@/hooks/allocations";
import { refreshTopics } from "@/hooks/requests";
import { useAllocationsWithQuestions } from "@/hooks/time-requests";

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
  const asking = useAllocationsWithQuestions();
  // A question comes first whatever its allocation's status, since it may be why there are no hours yet.
  const first = view === "awaiting" ? asking : [];
  const items = [...first, ...allocations.items.filter(({ id }) => !first.some((asked) => asked.id === id))];
  const { isWide, chosen, choose } = useChosen(items);
  const list = (
    <ListScreen
      title={t("approvals.title")}
      subtitle={t("approvals.subtitle")}
      actions={<InboxButton />}
      header={
        <>
          <ApprovalOverview />
          <Segmented
            label={t("approvals.show")}
            options={views.map((value) => ({ value, label: t(`approvals.filter.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </>
      }
      query={{ ...allocations, items }}
      onRefresh={() => refreshTopics(["allocations"])}
      renderItem={(allocation) =>
        isWide ? (
          <TimesheetRow
            allocation={allocation}
            chosen={allocation.id === chosen?.id}
            onPress={() => choose(allocation.id)}
          />
        ) : (
          <TimesheetCard allocation={allocation} />
        )
      }
      empty={{
        icon: ClipboardCheck,
        title: t(`approvals.empty.${view}.title`),
        text: t(`approvals.empty.${view}.body`),
        action: { label: t("approvals.openPayments"), onPress: () => router.navigate("/org/payments") },
      }}
    />
  );
  return (
    <SplitView
      list={list}
      detail={chosen && <AllocationPage key={chosen.id} id={chosen.id} />}
      placeholder={{ icon: ClipboardCheck, title: t("approvals.opensHere") }}
    />
  );
}
