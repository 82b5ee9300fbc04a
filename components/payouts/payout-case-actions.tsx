import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormError } from "@/components/forms/form-error";
import { FormField } from "@/components/forms/form-field";
import { FormText } from "@/components/forms/form-text";
import { AttemptList } from "@/components/payouts/attempt-list";
import { PayoutCard } from "@/components/payouts/payout-card";
import { PixKeyFields } from "@/components/payouts/pix-key-fields";
import { Button } from "@/components/ui/button";
import { RadioRows } from "@/components/ui/choice-rows";
import { Loaded } from "@/components/ui/loaded";
import { Section } from "@/components/ui/section";
import { showToast } from "@/components/ui/toast";
import { useContractForm } from "@/hooks/contract-form";
import { useDecidePayoutCase, usePayout } from "@/hooks/payouts";
import { decidePayoutCase } from "@/shared/contracts/payments";
import { typedPixKey } from "@/shared/contracts/professional-profile";
import { decisionsFor, type PayoutDecision } from "@/shared/rules/transfers";
import type { CaseKind } from "@/shared/rules/vocabulary";

function DecisionForm({ caseId, decisions }: { caseId: string; decisions: PayoutDecision[] }): ReactElement {
  const { t } = useTranslation();
  const decide = useDecidePayoutCase();
  const form = useContractForm(decidePayoutCase.body.omit({ key: true }), {
    defaultValues: { decision: decisions.length === 1 ? decisions[0] : undefined, reason: "" },
  });
  const keyForm = useContractForm(typedPixKey, { defaultValues: { pixKeyType: "cpf", pixKey: "" } });
  const setsKey = useWatch({ control: form.control, name: "decision" }) === "set_key";
  const send = form.submit(async (body) => {
    if (setsKey && !(await keyForm.trigger())) return;
    await decide.mutateAsync({
      params: { id: caseId },
      body: { ...body, key: setsKey ? keyForm.getValues() : undefined },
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
      <FormText form={form} name="reason" label={t("payouts.decide.reason")} multiline maxLength={500} />
      <FormError form={form} />
      <Button label={t("payouts.decide.send")} busy={decide.isPending} onPress={send} />
    </Section>
  );
}

type Props = { caseId: string; kind: CaseKind; payoutId: string };

/** The payout, its attempts, and the decisions that close its open case. */
export function PayoutCaseActions({ caseId, kind, payoutId }: Props): ReactElement {
  return (
    <Loaded query={usePayout(payoutId)}>
      {(payout) => (
        <>
          <PayoutCard payout={payout} />
          <AttemptList payout={payout} />
          {payout.openCases.includes(kind) && (
            <DecisionForm
              key={caseId}
              caseId={caseId}
              decisions={decisionsFor(kind, payout.next?.step, payout.payee.deleted)}
            />
          )}
        </>
      )}
    </Loaded>
  );
}
