import Hourglass from "lucide-react-native/icons/hourglass";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ContestButton } from "@/components/approvals/contest-button";
import { ManagerDecision } from "@/components/approvals/manager-decision";
import { OpenHoursCase } from "@/components/approvals/open-hours-case";
import { TimeQuestions } from "@/components/attendance/time-questions";
import { OvertimeQuestion } from "@/components/extras/overtime-question";
import { Fact } from "@/components/ui/fact";
import { useMe } from "@/hooks/accounts";
import { useFormat } from "@/hooks/format";
import { useNow } from "@/hooks/now";
import { waitingRequests } from "@/lib/allocation-times";
import type { Allocation } from "@/shared/contracts/allocations";
import { contestRefusal, isHoursCase } from "@/shared/rules/approval";
import { minutesBetween } from "@/shared/rules/pay";

/** What the viewer's side can do about these hours now, and when they are approved if nobody acts. */
export function HoursActions({ allocation }: { allocation: Allocation }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(60_000);
  const { role } = useMe().user;
  if (role === "reviewer") return null;

  const isManager = role === "org_manager";
  const awaiting = allocation.status === "checked_out";
  const asked = waitingRequests(allocation).length > 0;
  const deadline = awaiting && !allocation.openCases.includes("unanswered_request") && allocation.autoApproveAt;
  // Keyed, because a list reuses this card for other allocations and must not carry an open form over.
  return (
    <Fragment key={allocation.id}>
      {isManager && <TimeQuestions allocation={allocation} />}
      {deadline ? (
        <Fact
          icon={Hourglass}
          text={t("approvals.deadline", {
            moment: format.moment(deadline, allocation.shift.site.timeZone),
            minutes: minutesBetween(now, new Date(deadline)),
          })}
        />
      ) : null}
      {allocation.openCases.some(isHoursCase) && <OpenHoursCase allocation={allocation} isManager={isManager} />}
      {isManager && awaiting && !asked && <ManagerDecision allocation={allocation} />}
      {isManager && <OvertimeQuestion allocation={allocation} />}
      {!isManager && !asked && !contestRefusal(allocation, now) && <ContestButton allocation={allocation} />}
    </Fragment>
  );
}
