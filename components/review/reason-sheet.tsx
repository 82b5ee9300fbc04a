import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormError } from "@/components/forms/form-error";
import { FormText } from "@/components/forms/form-text";
import { Chip } from "@/components/ui/chip";
import { ChipRow } from "@/components/ui/chips";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { useContractForm } from "@/hooks/contract-form";
import { longestReason, withReason } from "@/shared/contracts/directory";

interface Props {
  title: string;
  text: string;
  confirmLabel: string;
  destructive?: boolean;
  stock?: { label: string; reason: string }[];
  /** What was typed is kept under this name if the sheet closes unsent. */
  draft: string;
  send: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for a reviewer's reason. A stock one fills the field, where it can be reworded. */
export function ReasonSheet({ stock, draft, send, ...sheet }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useContractForm(withReason, { defaultValues: { reason: "" }, draft });
  const typed = form.watch("reason");
  const confirm = form.submit(async ({ reason }) => {
    await send(reason);
    sheet.onClose();
  });
  return (
    <ConfirmSheet
      {...sheet}
      visible
      cancelLabel={t("ui.cancel")}
      busy={form.formState.isSubmitting}
      onConfirm={confirm}
    >
      {stock && (
        <ChipRow label={t("review.stockReasons")}>
          {stock.map(({ label, reason }) => (
            <Chip
              key={label}
              label={label}
              chosen={typed === reason}
              onPress={() => form.setValue("reason", reason, { shouldValidate: true })}
            />
          ))}
        </ChipRow>
      )}
      <FormText form={form} name="reason" label={t("review.reason")} multiline maxLength={longestReason} />
      <FormError form={form} />
    </ConfirmSheet>
  );
}
