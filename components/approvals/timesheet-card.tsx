import { router } from "expo-router";
import ListTree from "lucide-react-native/icons/list-tree";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AllocationBadge } from "@/components/allocations/allocation-badge";
import { Evidence } from "@/components/allocations/evidence";
import { HoursActions } from "@/components/approvals/hours-actions";
import { RateButton } from "@/components/ratings/rate-button";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import type { Allocation } from "@/shared/contracts/allocations";

export function TimesheetCard({ allocation }: { allocation: Allocation }): ReactElement {
  const { t } = useTranslation();
  const { id, shift, professional } = allocation;
  return (
    <Card>
      <CardHeading
        title={professional.name ?? t("common.deletedPerson")}
        subtitle={`${t(`common.specialty.${shift.specialty}`)} · ${shift.site.name}`}
        aside={<AllocationBadge allocation={allocation} />}
      />
      <Evidence allocation={allocation} />
      <HoursActions allocation={allocation} />
      {allocation.approvedAt ? <RateButton allocation={allocation} /> : null}
      <Button
        small
        variant="link"
        icon={ListTree}
        label={t("approvals.openRecord")}
        className="-mb-2"
        onPress={() => router.push(`/allocations/${id}`)}
      />
    </Card>
  );
}
