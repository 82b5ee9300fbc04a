import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormError } from "@/components/forms/form-error";
import { FormField } from "@/components/forms/form-field";
import { RadioRows } from "@/components/ui/choice-rows";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { useContractForm } from "@/hooks/contract-form";
import { useRecordRefusal } from "@/hooks/transfers";
import { notPaidReasons } from "@/shared/contracts/payments";
import { recordTransferRefusal } from "@/shared/contracts/transfers";

type Props = { transferId: string; onClose: () => void };

export function NotPaidSheet({ transferId, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const record = useRecordRefusal();
  const form = useContractForm(recordTransferRefusal.body, { defaultValues: {} });
  const options = notPaidReasons.map((value) => ({ value, label: t(`payments.pay.reasons.${value}`) }));
  return (
    <ConfirmSheet
      visible
      destructive
      title={t("payments.pay.notPaid")}
      text={t("payments.pay.notPaidText")}
      confirmLabel={t("payments.pay.notPaidSend")}
      busy={record.isPending}
      onConfirm={form.submit((body) => record.mutateAsync({ params: { id: transferId }, body }))}
      onClose={onClose}
    >
      <FormField form={form} name="reason">
        {(field) => <RadioRows {...field} label={t("payments.pay.whatHappened")} options={options} />}
      </FormField>
      <FormError form={form} />
    </ConfirmSheet>
  );
}
