import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormError } from "@/components/forms/form-error";
import { FormField } from "@/components/forms/form-field";
import { RadioRows } from "@/components/ui/choice-rows";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { useContractForm } from "@/hooks/contract-form";
import { useRecordPixRefusal } from "@/hooks/payouts";
import { notPaidReasons, recordPixRefusal } from "@/shared/contracts/payments";

type Props = { payoutId: string; attemptId: string; onClose: () => void };

export function NotPaidSheet({ payoutId, attemptId, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const record = useRecordPixRefusal();
  const form = useContractForm(recordPixRefusal.body, { defaultValues: { attemptId } });
  const options = notPaidReasons.map((value) => ({ value, label: t(`payments.pay.reasons.${value}`) }));
  return (
    <ConfirmSheet
      visible
      destructive
      title={t("payments.pay.notPaid")}
      text={t("payments.pay.notPaidText")}
      confirmLabel={t("payments.pay.notPaidSend")}
      busy={record.isPending}
      onConfirm={form.submit((body) => record.mutateAsync({ params: { id: payoutId }, body }))}
      onClose={onClose}
    >
      <FormField form={form} name="reason">
        {(field) => <RadioRows {...field} label={t("payments.pay.whatHappened")} options={options} />}
      </FormField>
      <FormError form={form} />
    </ConfirmSheet>
  );
}
