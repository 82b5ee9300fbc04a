import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { ReasonBox } from "@/components/ui/reason-box";
import { showToast } from "@/components/ui/toast";
import { useContestHours } from "@/hooks/approvals";
import type { Allocation } from "@/shared/contracts/allocations";
import { maxReasonLength } from "@/shared/contracts/approvals";

export function ContestButton({ allocation }: { allocation: Allocation }): ReactElement {
  const { t } = useTranslation();
  const contest = useContestHours();
  const [writing, setWriting] = useState(false);
  if (!writing) {
    const label = t(allocation.status === "checked_out" ? "approvals.contest.hours" : "approvals.contest.absence");
    return <Button small variant="secondary" label={label} onPress={() => setWriting(true)} />;
  }
  const onSuccess = (): void => showToast(t("approvals.contest.sent"), "success");
  return (
    <ReasonBox
      label={t("approvals.contest.label")}
      hint={t("approvals.contest.hint")}
      sendLabel={t("approvals.contest.send")}
      maxLength={maxReasonLength}
      busy={contest.isPending}
      error={contest.error?.message}
      onCancel={() => setWriting(false)}
      onSend={(reason) => contest.mutate({ params: { id: allocation.id }, body: { reason } }, { onSuccess })}
    />
  );
}
