import Check from "lucide-react-native/icons/check";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import Copy from "lucide-react-native/icons/copy";
import { useState, type ComponentProps, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormError } from "@/components/forms/form-error";
import { NotPaidSheet } from "@/components/payouts/not-paid-sheet";
import { QrCode } from "@/components/payouts/qr-code";
import { ReceiptFields, usePaymentDates } from "@/components/payouts/receipt-fields";
import { TransferHero, TransferShifts } from "@/components/payouts/transfer-details";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Note } from "@/components/ui/note";
import { Rows } from "@/components/ui/rows";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { pastedText, useCopy } from "@/hooks/clipboard";
import { useContractForm } from "@/hooks/contract-form";
import { useFormat } from "@/hooks/format";
import { useRecordPayment } from "@/hooks/transfers";
import { pixReceipt } from "@/shared/contracts/payments";
import type { PixCode } from "@/shared/contracts/payouts";
import type { Transfer } from "@/shared/contracts/transfers";
import { formatCnpj } from "@/shared/rules/cnpj";

export type PageFrame = Omit<ComponentProps<typeof Screen>, "children" | "footer">;

function Code({ transfer, code }: { transfer: Transfer; code: PixCode }): ReactElement {
  const { t } = useTranslation();
  const { copy, copied } = useCopy();
  const { company, payee, netCents } = transfer;
  const name = company?.legalName ?? payee.name;
  return (
    <Section title={t("payments.pay.stepPay")}>
      <Card>
        <Text variant="strong">{t("payments.pay.compare")}</Text>
        <Rows
          rows={[
            name !== null && { label: t("payments.pay.name"), value: name },
            company ? { label: "CNPJ", value: formatCnpj(company.cnpj) } : { label: "CPF", value: code.payeeCpf },
          ]}
        />
      </Card>
      <Card>
        <QrCode rows={code.qrRows} label={t("payments.pay.qr", { amountCents: netCents })} />
        <Text variant="detail" tone="quiet" selectable className="web:break-all">
          {code.payload}
        </Text>
        <Button
          variant="secondary"
          icon={copied ? Check : Copy}
          label={t(copied ? "payments.pay.copied" : "payments.pay.copy")}
          onPress={() => copy(code.payload)}
        />
      </Card>
    </Section>
  );
}

type Props = { transfer: Transfer; frame: PageFrame; onPaid?: () => void };

/** An open Pix code, and the record of its outcome. */
export function PixCodePage({ transfer, frame, onPaid }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const record = useRecordPayment();
  const [refusing, setRefusing] = useState(false);
  const {
    id,
    pixCode,
    keyReplaced,
    attempts: [attempt],
    payouts: [first],
  } = transfer;
  // The manager leaves for the bank's app, and a phone short of memory may end this one meanwhile.
  const form = useContractForm(pixReceipt, { defaultValues: { endToEndId: "" }, draft: `pix-code-${attempt?.id}` });
  const hasId = useWatch({ control: form.control, name: "endToEndId" }) !== "";
  const { paidOn } = usePaymentDates(form, transfer);
  const send = form.submit(async (body) => {
    const { openCases } = await record.mutateAsync({ params: { id }, body });
    if (openCases.includes("payout_mismatch")) return showToast(t("payments.pay.recordedTwice"), "error");
    showToast(t("payments.pay.recorded"));
    onPaid?.();
  });

  async function paste(): Promise<void> {
    const pasted = await pastedText();
    if (!pasted) showToast(t("payments.pay.nothingToPaste"));
    form.setValue("endToEndId", pasted);
    await form.trigger("endToEndId", { shouldFocus: true });
  }

  const recordLabel = paidOn ? t("payments.pay.recordOn", { paidOn }) : t("payments.pay.record");
  const footer = (
    <>
      {!paidOn && (
        <Button
          icon={ClipboardPaste}
          variant={hasId ? "secondary" : "primary"}
          label={t("payments.pay.paste")}
          onPress={() => void paste()}
        />
      )}
      {(hasId || Boolean(paidOn)) && <Button label={recordLabel} busy={record.isPending} onPress={send} />}
    </>
  );

  return (
    <Screen {...frame} footer={footer}>
      <TransferHero transfer={transfer} />
      {attempt && first && (
        <Note
          tone="waiting"
          title={t("payments.pay.opened", {
            moment: format.moment(attempt.startedAt, first.shift.site.timeZone),
            name: attempt.startedByName ?? t("common.deletedPerson"),
          })}
          text={t("payments.pay.openedText")}
        />
      )}
      {pixCode ? (
        <Code transfer={transfer} code={pixCode} />
      ) : (
        <Note
          tone="error"
          title={t("payments.pay.withdrawn")}
          text={t(keyReplaced ? "payments.pay.keyReplaced" : "refusals.payments_held")}
        />
      )}
      <Section title={t(pixCode ? "payments.pay.stepRecord" : "payouts.recordOutcome")}>
        <ReceiptFields form={form} transfer={transfer} onSubmit={send} />
        <FormError form={form} />
        <Button variant="objection" label={t("payments.pay.notPaid")} onPress={() => setRefusing(true)} />
      </Section>
      <TransferShifts transfer={transfer} />
      {refusing && <NotPaidSheet transferId={id} onClose={() => setRefusing(false)} />}
    </Screen>
  );
}
