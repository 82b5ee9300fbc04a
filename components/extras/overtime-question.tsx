import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Question } from "@/components/approvals/question";
import { ExtraSheet } from "@/components/extras/extra-sheet";
import { Button } from "@/components/ui/button";
import { showToast } from "@/components/ui/toast";
import { useAcceptExtra, useDeclineExtra } from "@/hooks/extras";
import { termsOf } from "@/lib/allocation-times";
import type { Allocation } from "@/shared/contracts/allocations";
import { maxReasonLength } from "@/shared/contracts/approvals";
import { overtimeOf } from "@/shared/rules/extras";

export function askedOvertime({ extras }: Allocation): Allocation["extras"][number] | undefined {
  return extras.find(({ status }) => status === "asked");
}

/** Overtime that waits for a manager's or a reviewer's answer. */
export function OvertimeQuestion({ allocation }: { allocation: Allocation }): ReactElement | null {
  const { t } = useTranslation();
  const [accept, acceptAnother, decline] = [useAcceptExtra(), useAcceptExtra(), useDeclineExtra()];
  const [changing, setChanging] = useState(false);
  const asked = askedOvertime(allocation);
  if (!asked) return null;

  const { id, amountCents } = asked;
  const recorded = overtimeOf(termsOf(allocation), allocation.minutesWorked);
  const onSuccess = (): void => showToast(t("extras.award.sent", { amountCents }), "success");
  return (
    <>
      <Question
        title={t("extras.asked", { amountCents })}
        asked={asked}
        context={recorded ? t("extras.atHourlyRate", { ...recorded }) : t("extras.noneRecorded")}
        yes={{
          label: t("extras.accept", { amountCents }),
          write: accept,
          send: () => accept.mutate({ params: { id } }, { onSuccess }),
        }}
        no={{
          label: t("extras.declineReason"),
          maxLength: maxReasonLength,
          write: decline,
          send: (reason) => decline.mutate({ params: { id }, body: { reason } }),
        }}
      />
      <Button small variant="link" label={t("extras.anotherAmount")} onPress={() => setChanging(true)} />
      {changing && (
        <ExtraSheet
          allocation={allocation}
          act="award"
          kinds={["overtime"]}
          busy={acceptAnother.isPending}
          onSend={(body) => acceptAnother.mutateAsync({ params: { id }, body })}
          onClose={() => setChanging(false)}
        />
      )}
    </>
  );
}
