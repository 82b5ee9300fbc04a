import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Question } from "@/components/approvals/question";
import { showToast } from "@/components/ui/toast";
import { useFormat } from "@/hooks/format";
import { useConfirmTime, useDeclineTime } from "@/hooks/time-requests";
import { timesOf, waitingRequests, type AskedTime } from "@/lib/allocation-times";
import type { Allocation } from "@/shared/contracts/allocations";
import { reasonMaxLength } from "@/shared/contracts/attendance";

function TimeQuestion({ request, allocation }: { request: AskedTime; allocation: Allocation }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirmTime();
  const decline = useDeclineTime();
  const { id, kind, at } = request;
  const { timeZone } = allocation.shift.site;
  const { requested, openQuestions } = timesOf(allocation);
  const outcome = allocation.approvedAt ? "afterApproval" : "beforeApproval";
  // The sum takes every waiting time as confirmed, so it follows the last of them.
  const sum =
    requested && id === openQuestions.at(-1)?.id ? t(`attendance.request.${outcome}`, { ...requested }) : undefined;
  const onSuccess = (): void => showToast(t("attendance.request.confirmed"), "success");
  return (
    <Question
      title={t(`attendance.request.${kind}`, { moment: format.moment(at, timeZone) })}
      asked={request}
      context={sum}
      yes={{
        label: t(`attendance.request.confirm.${kind}`),
        write: confirm,
        send: () => confirm.mutate({ params: { id } }, { onSuccess }),
      }}
      no={{
        label: t("attendance.request.declineReason"),
        maxLength: reasonMaxLength,
        write: decline,
        send: (reason) => decline.mutate({ params: { id }, body: { reason } }),
      }}
    />
  );
}

/** The times that a manager is asked to confirm on one allocation, and what they would pay. */
export function TimeQuestions({ allocation }: { allocation: Allocation }): ReactElement {
  return (
    <>
      {waitingRequests(allocation).map((request) => (
        <TimeQuestion key={request.id} request={request} allocation={allocation} />
      ))}
    </>
  );
}
