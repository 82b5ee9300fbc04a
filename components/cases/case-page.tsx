import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Evidence } from "@/components/allocations/evidence";
import { Timeline } from "@/components/allocations/timeline";
import { AwardForm } from "@/components/cases/award-form";
import { CaseCard } from "@/components/cases/case-card";
import { AwardLines } from "@/components/extras/award-lines";
import { OvertimeQuestion } from "@/components/extras/overtime-question";
import { PayoutCaseActions } from "@/components/payouts/payout-case-actions";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { Loaded } from "@/components/ui/loaded";
import { Note } from "@/components/ui/note";
import { Screen } from "@/components/ui/screen";
import { StatusBadge } from "@/components/ui/status-badge";
import { useCase } from "@/hooks/cases";
import type { ReviewCase } from "@/shared/contracts/cases";

function Closing({ matter }: { matter: ReviewCase }): ReactElement {
  const { t } = useTranslation();
  if (matter.decision) return <Note tone="good" title={t("cases.decision")} text={matter.decision} />;
  if (matter.closedAt) return <Note text={t("cases.settledItself")} />;
  if (matter.payoutId) return <PayoutCaseActions caseId={matter.id} />;
  if (matter.kind === "unanswered_extra") return <OvertimeQuestion allocation={matter.allocation} />;
  return <AwardForm allocation={matter.allocation} />;
}

/** The evidence and the shared timeline come before the action that closes the case. */
export function CasePage({ id, back }: { id: string; back?: boolean }): ReactElement {
  const { t } = useTranslation();
  const query = useCase(id);
  return (
    <Screen title={t("cases.one")} back={back} onRefresh={query.refetch}>
      <Loaded query={query}>
        {(matter) => (
          <>
            <CaseCard matter={matter} />
            <Card>
              <CardHeading
                title={t(`common.specialty.${matter.allocation.shift.specialty}`)}
                aside={<StatusBadge status={matter.allocation.status} />}
              />
              <Evidence allocation={matter.allocation} />
            </Card>
            <AwardLines allocation={matter.allocation} />
            <Timeline allocation={matter.allocation} />
            <Closing matter={matter} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
