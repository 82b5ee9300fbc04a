import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { DecisionPair } from "@/components/ui/decision-pair";
import { Fact } from "@/components/ui/fact";
import { showToast } from "@/components/ui/toast";
import { useConfirmApplicant, useDeclineApplicant } from "@/hooks/applications";
import { useOnline } from "@/hooks/connection";
import type { Applicant } from "@/shared/contracts/applications";

export function ApplicantDecision({ applicant, name }: { applicant: Applicant; name: string }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const confirm = useConfirmApplicant();
  const decline = useDeclineApplicant();
  const [asking, setAsking] = useState(false);
  const input = { params: { id: applicant.id } };
  const { code, details } = applicant.refusal ?? {};

  function confirmNow(): void {
    confirm.mutate(input, {
      onSuccess: () => showToast(t("applications.confirmed", { name }), "success"),
      onError: (error) => showToast(error.message, "error"),
    });
  }

  return (
    <>
      {code && <Fact icon={CircleAlert} text={t(`refusals.${code}`, { ...details })} />}
      {code !== "shift_ended" && code !== "shift_cancelled" && (
        <DecisionPair
          objection={{
            label: t("applications.decline"),
            spokenLabel: t("applications.declineName", { name }),
            disabled: !online,
            onPress: () => setAsking(true),
          }}
          approval={{
            label: t("applications.confirm"),
            spokenLabel: t("applications.confirmName", { name }),
            disabled: !online || !applicant.available,
            busy: confirm.isPending,
            onPress: confirmNow,
          }}
        />
      )}
      <ConfirmSheet
        visible={asking}
        destructive
        title={t("applications.declineTitle", { name })}
        text={t("applications.declineText")}
        confirmLabel={t("applications.decline")}
        busy={decline.isPending}
        error={decline.error?.message}
        onConfirm={() => decline.mutate(input, { onSuccess: () => showToast(t("applications.declined"), "success") })}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
