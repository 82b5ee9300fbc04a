import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormError } from "@/components/forms/form-error";
import { FormText } from "@/components/forms/form-text";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { showToast } from "@/components/ui/toast";
import { useContractForm } from "@/hooks/contract-form";
import { useReportNotReceived } from "@/hooks/payouts";
import { reportNotReceived } from "@/shared/contracts/payments";
import type { Payout } from "@/shared/contracts/payouts";
import { maskPixKey } from "@/shared/rules/pix-key";

export function NotReceivedSheet({ payout, onClose }: { payout: Payout; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const report = useReportNotReceived();
  const form = useContractForm(reportNotReceived.body, {
    defaultValues: { reason: "" },
    draft: `not-received-${payout.id}`,
  });
  const send = form.submit(async (body) => {
    await report.mutateAsync({ params: { id: payout.id }, body });
    showToast(t("payouts.missing.sent"));
    onClose();
  });
  return (
    <ConfirmSheet
      visible
      title={t("payouts.missing.title")}
      text={t("payouts.missing.text", { key: maskPixKey(payout.pixKeyType, payout.pixKey ?? "") })}
      confirmLabel={t("payouts.missing.send")}
      busy={report.isPending}
      onConfirm={send}
      onClose={onClose}
    >
      <FormText form={form} name="reason" label={t("payouts.missing.reason")} multiline maxLength={500} />
      <FormError form={form} />
    </ConfirmSheet>
  );
}
