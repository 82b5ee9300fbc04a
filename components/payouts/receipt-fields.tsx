import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormField } from "@/components/forms/form-field";
import { FormText } from "@/components/forms/form-text";
import { DateField } from "@/components/ui/date-field";
import type { ContractForm } from "@/hooks/contract-form";
import { useNow } from "@/hooks/now";
import type { Transfer } from "@/shared/contracts/transfers";
import { readEndToEndId, timeInEndToEndId } from "@/shared/rules/end-to-end-id";
import { dateOfPayment } from "@/shared/rules/outcomes";
import { siteDate } from "@/shared/rules/schedule";

export type ReceiptForm = ContractForm<{ endToEndId: string; paidOn?: string }>;

interface Dates {
  beganOn: string;
  today: string;
  /** The manager's own, or else the one in the id. Undefined until there is either. */
  paidOn?: string;
}

export function usePaymentDates(form: ReceiptForm, { createdAt, payouts }: Transfer): Dates {
  const now = useNow();
  const [typedId, typedDate] = useWatch({ control: form.control, name: ["endToEndId", "paidOn"] });
  const dayOf = (at: Date | string): string => siteDate(at, payouts[0]?.shift.site.timeZone ?? "UTC");
  const [beganOn, today] = [dayOf(createdAt), dayOf(now)];
  const time = timeInEndToEndId(readEndToEndId(typedId).value ?? "");
  return { beganOn, today, paidOn: typedDate ?? (time && dateOfPayment(dayOf(time), beganOn, today)) };
}

type Props = { form: ReceiptForm; transfer: Transfer; onSubmit: () => void };

/** What the bank's receipt says: the Pix's id, and its date. */
export function ReceiptFields({ form, transfer, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  const { beganOn, today, paidOn } = usePaymentDates(form, transfer);
  return (
    <>
      <FormText
        form={form}
        name="endToEndId"
        label={t("payments.pay.endToEnd")}
        hint={t("payments.pay.endToEndHint")}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={onSubmit}
      />
      {paidOn !== undefined && (
        <FormField form={form} name="paidOn">
          {(field) => (
            <DateField
              {...field}
              value={paidOn}
              min={beganOn}
              max={today}
              label={t("transfers.paidOn")}
              hint={t("payments.pay.paidOnHint")}
            />
          )}
        </FormField>
      )}
    </>
  );
}
