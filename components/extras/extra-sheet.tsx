import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormError } from "@/components/forms/form-error";
import { FormField } from "@/components/forms/form-field";
import { FormText } from "@/components/forms/form-text";
import { Button } from "@/components/ui/button";
import { ChipsField } from "@/components/ui/chips-field";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { useContractForm } from "@/hooks/contract-form";
import { termsOf } from "@/lib/allocation-times";
import type { Allocation } from "@/shared/contracts/allocations";
import { maxReasonLength } from "@/shared/contracts/approvals";
import { addExtra } from "@/shared/contracts/extras";
import { typed } from "@/shared/contracts/fields";
import type { Read } from "@/shared/contracts/route";
import { overtimeOf, type ExtraKind } from "@/shared/rules/extras";
import { moneyAsTyped, readMoney } from "@/shared/rules/money";
import type { Reading } from "@/shared/rules/refusal";
import { maxPayCents } from "@/shared/rules/shift-terms";

function readAmount(text: string): Reading<number> {
  const reading = readMoney(text);
  const tooLarge = { refusal: { code: "extras_too_large", details: { amountCents: maxPayCents } } } as const;
  return (reading.value ?? 0) > maxPayCents ? tooLarge : reading;
}

const typedExtra = addExtra.body.extend({ amountCents: typed(readAmount) });

interface Props {
  allocation: Allocation;
  act: "ask" | "award";
  /** The first is proposed. */
  kinds: [ExtraKind, ...ExtraKind[]];
  busy: boolean;
  onSend: (extra: Read<typeof addExtra, "body">) => Promise<unknown>;
  onClose: () => void;
}

/** An extra's kind, amount and reason. Overtime starts from the shift's hourly rate. */
export function ExtraSheet({ allocation, act, kinds, busy, onSend, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [kind] = kinds;
  const overtime = kind === "overtime" ? overtimeOf(termsOf(allocation), allocation.minutesWorked) : undefined;
  const form = useContractForm(typedExtra, {
    defaultValues: { kind, amountCents: overtime ? moneyAsTyped(overtime.amountCents) : "", reason: "" },
    draft: `extra:${allocation.id}:${kinds.join()}`,
  });
  const send = form.submit(async (_typed, extra) => {
    await onSend(extra);
    onClose();
    showToast(t(`extras.${act}.sent`, { amountCents: extra.amountCents }), "success");
  });
  const footer = (
    <>
      <FormError form={form} />
      <Button label={t(`extras.${act}.send`)} busy={busy} onPress={send} />
    </>
  );
  const options = kinds.map((value) => ({ value, label: t(`hours.awardKind.${value}`) }));
  return (
    <Sheet visible title={t(`extras.${act}.title`)} onClose={onClose} footer={footer}>
      <Text tone="quiet">{t(`extras.${act}.explanation`)}</Text>
      {act === "award" && (
        <FormField form={form} name="kind">
          {(field) => <ChipsField {...field} label={t("extras.kind")} options={options} />}
        </FormField>
      )}
      <FormText
        form={form}
        name="amountCents"
        label={t("extras.amount")}
        hint={overtime && t("extras.atHourlyRate", { ...overtime })}
        inputMode="decimal"
      />
      <FormText form={form} name="reason" label={t(`extras.${act}.reason`)} multiline maxLength={maxReasonLength} />
    </Sheet>
  );
}
