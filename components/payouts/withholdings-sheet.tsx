import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWithholdingsForm, WithholdingFields } from "@/components/payouts/withholding-fields";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { useEnterWithholdings } from "@/hooks/transfers";
import type { Payout } from "@/shared/contracts/payouts";
import { sumCents, type Withholding } from "@/shared/rules/withholdings";

type Props = { payouts: Payout[]; entered: Withholding[]; onClose: () => void };

export function WithholdingsSheet({ payouts, entered, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const enter = useEnterWithholdings();
  const form = useWithholdingsForm(entered);
  const save = form.submit(async (_, withholdings) => {
    await enter.mutateAsync({ body: { payoutIds: payouts.map(({ id }) => id), withholdings } });
    onClose();
  });
  return (
    <ConfirmSheet
      visible
      title={t("transfers.withholdings.title")}
      text={t("transfers.withholdings.text")}
      confirmLabel={t("transfers.withholdings.save")}
      busy={enter.isPending}
      onConfirm={save}
      onClose={onClose}
    >
      <WithholdingFields form={form} grossCents={sumCents(payouts)} />
    </ConfirmSheet>
  );
}
