import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Question } from "@/components/approvals/question";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { useFormat } from "@/hooks/format";
import { useConfirmTime, useDeclineTime } from "@/hooks/time-requests";
import { timesOf, waitingRequests, type AskedTime } from "@/lib/allocation-times";
import type { Allocation } from "@/shared/contracts/allocations";
import { reasonMaxLength } from "@/shared/contracts/attendance";

function TimeQuestion({ request, timeZone }: { request: AskedTime; timeZone: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirmTime();
  const decline = useDeclineTime();
  const { id, kind, at } = request;
  const onSuccess = (): void => showToast(t("attendance.request.confirmed"), "success");
  return (
    <Question
      title={t(`attendance.request.${kind}`, { moment: format.moment(at, timeZone) })}
      asked={request}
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
  const { t } = useTranslation();
  const { requested } = timesOf(allocation);
  const outcome = allocation.approvedAt ? "afterApproval" : "beforeApproval";
  return (
    <>
      {waitingRequests(allocation).map((request) => (
        <TimeQuestion key={request.id} request={request} timeZone={allocation.shift.site.timeZone} />
      ))}
      {requested && <Text variant="label">{t(`attendance.request.${outcome}`, { ...requested })}</Text>}
    </>
  );
}
