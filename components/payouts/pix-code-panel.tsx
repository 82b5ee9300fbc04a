import Check from "lucide-react-native/icons/check";
import Copy from "lucide-react-native/icons/copy";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormError } from "@/components/forms/form-error";
import { FormText } from "@/components/forms/form-text";
import { NotPaidSheet } from "@/components/payouts/not-paid-sheet";
import { QrCode } from "@/components/payouts/qr-code";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Note } from "@/components/ui/note";
import { Rows } from "@/components/ui/rows";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { useCopy } from "@/hooks/clipboard";
import { useContractForm } from "@/hooks/contract-form";
import { useFormat } from "@/hooks/format";
import { useRecordPixPayment } from "@/hooks/payouts";
import { recordPixPayment } from "@/shared/contracts/payments";
import type { PayoutDetail, PixCode } from "@/shared/contracts/payouts";

export function PixCodePanel({ payout, code }: { payout: PayoutDetail; code: PixCode }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { copy, copied } = useCopy();
  const record = useRecordPixPayment();
  const [refusing, setRefusing] = useState(false);
  const { attemptId } = code;
  const attempt = payout.attempts.find(({ id }) => id === attemptId);
  // The manager leaves for the bank's app, and a phone short of memory may end this one meanwhile.
  const form = useContractForm(recordPixPayment.body, {
    defaultValues: { attemptId, endToEndId: "" },
    draft: `pix-code-${attemptId}`,
  });
  const send = form.submit(async (body) => {
    await record.mutateAsync({ params: { id: payout.id }, body });
    showToast(t("payments.pay.recorded"));
  });

  return (
    <>
      {attempt && (
        <Note
          tone="waiting"
          title={t("payments.pay.opened", {
            moment: format.moment(attempt.startedAt, payout.shift.site.timeZone),
            name: attempt.startedByName ?? t("common.deletedPerson"),
          })}
          text={t("payments.pay.openedText")}
        />
      )}
      <Section title={t("payments.pay.stepPay")}>
        <Card>
          <QrCode rows={code.qrRows} label={t("payments.pay.qr", { amountCents: payout.amountCents })} />
          <Text variant="detail" tone="quiet" selectable className="web:break-all">
            {code.payload}
          </Text>
          <Button
            icon={copied ? Check : Copy}
            label={t(copied ? "payments.pay.copied" : "payments.pay.copy")}
            onPress={() => copy(code.payload)}
          />
        </Card>
        <Card>
          <Text variant="strong">{t("payments.pay.compare")}</Text>
          <Rows
            rows={[
              payout.payee.name !== null && { label: t("payments.pay.name"), value: payout.payee.name },
              { label: t("payments.pay.cpf"), value: code.payeeCpf },
            ]}
          />
        </Card>
      </Section>
      <Section title={t("payments.pay.stepRecord")}>
        <FormText
          form={form}
          name="endToEndId"
          label={t("payments.pay.endToEnd")}
          hint={t("payments.pay.endToEndHint")}
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={send}
        />
        <FormError form={form} />
        <Button label={t("payments.pay.record")} busy={record.isPending} onPress={send} />
        <Button variant="objection" label={t("payments.pay.notPaid")} onPress={() => setRefusing(true)} />
      </Section>
      {refusing && <NotPaidSheet payoutId={payout.id} attemptId={attemptId} onClose={() => setRefusing(false)} />}
    </>
  );
}
