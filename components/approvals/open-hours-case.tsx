import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useApproveAndPay } from "@/components/approvals/approve-and-pay";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Note } from "@/components/ui/note";
import { ReasonBox } from "@/components/ui/reason-box";
import { showToast } from "@/components/ui/toast";
import { useAcceptDispute, useAnswerCase } from "@/hooks/approvals";
import { useAllocationCases } from "@/hooks/cases";
import { awardedHours, waitingRequests } from "@/lib/allocation-times";
import type { Allocation } from "@/shared/contracts/allocations";
import { maxReasonLength } from "@/shared/contracts/approvals";
import { isHoursCase } from "@/shared/rules/approval";
import type { CaseKind } from "@/shared/rules/vocabulary";

type Props = { allocation: Allocation };

function AcceptButton({ allocation }: Props): ReactElement {
  const { t } = useTranslation();
  const accept = useAcceptDispute();
  const [asking, setAsking] = useState(false);
  const amounts = { amountCents: awardedHours(allocation)?.amountCents ?? 0, recordedCents: allocation.amountCents };
  const label = t("approvals.dispute.accept", amounts);
  const onSuccess = (): void => showToast(t("approvals.dispute.accepted"), "success");
  return (
    <>
      <Button small variant="secondary" label={label} onPress={() => setAsking(true)} />
      <ConfirmSheet
        visible={asking}
        title={t("approvals.dispute.acceptTitle")}
        text={t("approvals.dispute.acceptText", amounts)}
        confirmLabel={label}
        busy={accept.isPending}
        error={accept.error?.message}
        onConfirm={() => accept.mutate({ params: { id: allocation.id } }, { onSuccess })}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

function WithdrawButton({ allocation }: Props): ReactElement {
  const { t } = useTranslation();
  const { onPress, busy } = useApproveAndPay(allocation, { withdrawDispute: true });
  const [asking, setAsking] = useState(false);
  const recorded = { minutes: allocation.minutesWorked, amountCents: allocation.amountCents };
  return (
    <>
      <Button small variant="secondary" label={t("approvals.dispute.withdraw")} onPress={() => setAsking(true)} />
      <ConfirmSheet
        visible={asking}
        title={t("approvals.dispute.withdrawTitle")}
        text={t("approvals.dispute.withdrawText", recorded)}
        confirmLabel={t("approvals.dispute.withdrawConfirm", recorded)}
        busy={busy}
        onConfirm={onPress}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

function Answer({ allocation }: Props): ReactElement {
  const { t } = useTranslation();
  const send = useAnswerCase();
  const [writing, setWriting] = useState(false);
  if (!writing) return <Button small label={t("approvals.answer.action")} onPress={() => setWriting(true)} />;
  function onSuccess(): void {
    setWriting(false);
    showToast(t("approvals.answer.sent"), "success");
  }
  return (
    <ReasonBox
      label={t("approvals.answer.label")}
      sendLabel={t("approvals.answer.send")}
      maxLength={maxReasonLength}
      busy={send.isPending}
      error={send.error?.message}
      onCancel={() => setWriting(false)}
      onSend={(answer) => send.mutate({ params: { id: allocation.id }, body: { answer } }, { onSuccess })}
    />
  );
}

/** Hours that are with a reviewer: why, what is already agreed, and what this side can still do. */
export function OpenHoursCase({ allocation, isManager }: Props & { isManager: boolean }): ReactElement {
  const { t } = useTranslation();
  const cases = useAllocationCases(allocation.id).items;
  const open = allocation.openCases
    .filter(isHoursCase)
    .map((kind) => ({ kind, reason: cases.find((matter) => matter.kind === kind && !matter.closedAt)?.reason }));
  const disputed = allocation.openCases.includes("dispute");
  const agreed = awardedHours(allocation);
  const standing: Partial<Record<CaseKind, string>> = {
    dispute: agreed?.minutes ? t("approvals.dispute.agreedPart", { ...agreed }) : t("approvals.dispute.agreedNone"),
    late_evidence: t("approvals.lateEvidence", { ...agreed }),
  };
  return (
    <>
      {open.map(({ kind, reason }) => (
        <Note
          key={kind}
          tone="waiting"
          title={t(`cases.kind.${kind}`)}
          text={[reason && `“${reason}”`, standing[kind], t("approvals.withReviewer")].filter(Boolean).join("\n\n")}
        />
      ))}
      <Answer allocation={allocation} />
      {disputed && !isManager && <AcceptButton allocation={allocation} />}
      {disputed && isManager && waitingRequests(allocation).length === 0 && <WithdrawButton allocation={allocation} />}
    </>
  );
}
