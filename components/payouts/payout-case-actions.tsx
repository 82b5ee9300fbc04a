import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormError } from "@/components/forms/form-error";
import { FormField } from "@/components/forms/form-field";
import { FormText } from "@/components/forms/form-text";
import { AttemptList } from "@/components/payouts/attempt-list";
import { PixKeyFields } from "@/components/payouts/pix-key-fields";
import { TransferCases, TransferHero, TransferShifts, TransferStanding } from "@/components/payouts/transfer-details";
import { typedAmounts, useWithholdingsForm, WithholdingFields } from "@/components/payouts/withholding-fields";
import { Button } from "@/components/ui/button";
import { RadioRows } from "@/components/ui/choice-rows";
import { Loaded } from "@/components/ui/loaded";
import { Section } from "@/components/ui/section";
import { showToast } from "@/components/ui/toast";
import { useContractForm } from "@/hooks/contract-form";
import { useDecidePayoutCase } from "@/hooks/payouts";
import { useTransferCase } from "@/hooks/transfers";
import { decidePayoutCase } from "@/shared/contracts/payments";
import { typedPixKey } from "@/shared/contracts/professional-profile";
import type { Transfer } from "@/shared/contracts/transfers";
import type { PayoutDecision } from "@/shared/rules/transfers";

type Props = { caseId: string; transfer: Transfer; decisions: PayoutDecision[] };

function DecisionForm({ caseId, transfer, decisions }: Props): ReactElement {
  const { t } = useTranslation();
  const decide = useDecidePayoutCase();
  const form = useContractForm(decidePayoutCase.body.omit({ key: true, withholdings: true }), {
    defaultValues: { decision: decisions.length === 1 ? decisions[0] : undefined, reason: "" },
  });
  const keyForm = useContractForm(typedPixKey, { defaultValues: { pixKeyType: "cpf", pixKey: "" } });
  const amountsForm = useWithholdingsForm(transfer.withholdings);
  const decision = useWatch({ control: form.control, name: "decision" });
  const [setsKey, lowers] = [decision === "set_key", decision === "lower_withholdings"];
  const send = form.submit(async (body) => {
    if (setsKey && !(await keyForm.trigger())) return;
    if (lowers && !(await amountsForm.trigger())) return;
    const withholdings = lowers ? typedAmounts.parse(amountsForm.getValues()) : undefined;
    await decide.mutateAsync({
      params: { id: caseId },
      body: { ...body, withholdings, key: setsKey ? keyForm.getValues() : undefined },
    });
    showToast(t("payouts.decide.sent"));
  });
  const options = decisions.map((value) => ({
    value,
    label: t(`payouts.decide.label.${value}`),
    description: t(`payouts.decide.effect.${value}`),
  }));
  return (
    <Section title={t("payouts.decide.title")}>
      <FormField form={form} name="decision">
        {(field) => <RadioRows {...field} label={t("payouts.decide.decision")} options={options} />}
      </FormField>
      {setsKey && <PixKeyFields form={keyForm} />}
      {lowers && <WithholdingFields form={amountsForm} />}
      <FormText form={form} name="reason" label={t("payouts.decide.reason")} multiline maxLength={500} />
      <FormError form={form} />
      <Button label={t("payouts.decide.send")} busy={decide.isPending} onPress={send} />
    </Section>
  );
}

/** The transfer that a case is about, what each side has said, and the decisions that close the case. */
export function PayoutCaseActions({ caseId }: { caseId: string }): ReactElement {
  return (
    <Loaded query={useTransferCase(caseId)}>
      {({ transfer, decisions }) => (
        <>
          <TransferHero transfer={transfer} />
          <TransferStanding transfer={transfer} />
          <TransferCases transfer={transfer} />
          <TransferShifts transfer={transfer} />
          <AttemptList transfer={transfer} />
          {decisions.length > 0 && (
            <DecisionForm key={caseId} caseId={caseId} transfer={transfer} decisions={decisions} />
          )}
        </>
      )}
    </Loaded>
  );
}
