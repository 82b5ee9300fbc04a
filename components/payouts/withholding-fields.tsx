import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { FormError } from "@/components/forms/form-error";
import { FormText } from "@/components/forms/form-text";
import { Pair } from "@/components/ui/pair";
import { Text } from "@/components/ui/text";
import { useContractForm, type ContractForm } from "@/hooks/contract-form";
import { reportRefusal } from "@/shared/contracts/fields";
import { moneyAsTyped, readMoney } from "@/shared/rules/money";
import {
  byKind,
  sumCents,
  withholdingKinds,
  type Withholding,
  type WithholdingKind,
} from "@/shared/rules/withholdings";

const typedAmount = z.string().transform((typedText, context) => {
  if (/^[R$\s0.,]*$/.test(typedText)) return 0;
  const { value, refusal } = readMoney(typedText);
  return refusal ? reportRefusal(context, refusal) : value;
});

export const typedAmounts = z
  .record(z.enum(withholdingKinds), typedAmount)
  .transform((cents) => byKind(withholdingKinds.map((kind) => ({ kind, amountCents: cents[kind] }))));

type WithholdingsForm = ContractForm<Record<WithholdingKind, string>, Withholding[]>;

export function useWithholdingsForm(lines: Withholding[]): WithholdingsForm {
  const entered = Object.fromEntries(lines.map(({ kind, amountCents }) => [kind, moneyAsTyped(amountCents)]));
  return useContractForm(typedAmounts, { defaultValues: { inss: "", irrf: "", iss: "", other: "", ...entered } });
}

/** An amount for each kind. An empty one is not withheld. */
export function WithholdingFields({ form, grossCents }: { form: WithholdingsForm; grossCents?: number }): ReactElement {
  const { t } = useTranslation();
  const lines = typedAmounts.safeParse(useWatch({ control: form.control })).data;
  const netCents = lines && grossCents ? grossCents - sumCents(lines) : 0;
  return (
    <>
      {[withholdingKinds.slice(0, 2), withholdingKinds.slice(2)].map((kinds) => (
        <Pair key={kinds[0]}>
          {kinds.map((kind) => (
            <FormText
              key={kind}
              form={form}
              name={kind}
              label={t(`transfers.withholding.${kind}`)}
              prefix="R$"
              inputMode="decimal"
            />
          ))}
        </Pair>
      ))}
      {netCents > 0 && <Text variant="strong">{t("transfers.withholdings.leaves", { netCents, grossCents })}</Text>}
      <FormError form={form} />
    </>
  );
}
