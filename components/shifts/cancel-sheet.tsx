import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { FormText } from "@/components/forms/form-text";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { useContractForm } from "@/hooks/contract-form";
import { typed } from "@/shared/contracts/fields";
import type { Cancellation } from "@/shared/contracts/shifts";
import { readPay } from "@/shared/rules/shift-terms";

const typedExtra = z.object({
  amountCents: z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(typed(readPay).optional()),
});

interface Props {
  title: string;
  text: string;
  confirmLabel: string;
  /** Whether someone is confirmed for hours that start soon. */
  offersExtra: boolean;
  send: (terms: Cancellation) => void;
  busy: boolean;
  error?: string;
  onClose: () => void;
}

export function CancelSheet({ offersExtra, send, ...sheet }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useContractForm(typedExtra, { defaultValues: { amountCents: "" } });
  const confirm = form.submit(async (_, { amountCents }) =>
    send({ extra: amountCents ? { amountCents, reason: t("shifts.page.extraReason") } : undefined }),
  );
  return (
    <ConfirmSheet {...sheet} visible destructive cancelLabel={t("shifts.page.keep")} onConfirm={confirm}>
      {offersExtra && (
        <FormText
          form={form}
          name="amountCents"
          label={t("shifts.page.extra")}
          hint={t("shifts.page.extraHint")}
          prefix="R$"
          inputMode="decimal"
        />
      )}
    </ConfirmSheet>
  );
}
