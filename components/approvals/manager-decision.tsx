import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useApproveAndPay } from "@/components/approvals/approve-and-pay";
import { DisputeForm } from "@/components/approvals/dispute-form";
import { DecisionPair } from "@/components/ui/decision-pair";
import type { Allocation } from "@/shared/contracts/allocations";

export function ManagerDecision({ allocation }: { allocation: Allocation }): ReactElement {
  const { t } = useTranslation();
  const [disputing, setDisputing] = useState(false);
  const approval = useApproveAndPay(allocation);
  if (disputing) return <DisputeForm allocation={allocation} onCancel={() => setDisputing(false)} />;
  const name = allocation.professional.name ?? t("common.deletedPerson");
  return (
    <DecisionPair
      objection={{ label: t("approvals.dispute.action"), onPress: () => setDisputing(true) }}
      approval={{
        ...approval,
        label: t("approvals.approve"),
        spokenLabel: t("approvals.approveFor", { name, amountCents: allocation.amountCents }),
      }}
    />
  );
}
