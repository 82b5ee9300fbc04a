import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormError } from "@/components/forms/form-error";
import { FormText } from "@/components/forms/form-text";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { showToast } from "@/components/ui/toast";
import { useContractForm } from "@/hooks/contract-form";
import { messageRoutes, useTransferMessage, type TransferMessage } from "@/hooks/transfers";

type Props = { transferId: string; action: TransferMessage; amountCents: number };

function MessageSheet({ transferId, action, amountCents, onClose }: Props & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const message = useTransferMessage(action);
  const form = useContractForm<{ reason?: string }, unknown>(messageRoutes[action].body, {
    defaultValues: { reason: "" },
    draft: `${action}-${transferId}`,
  });
  const send = form.submit(async ({ reason = "" }) => {
    await message.mutateAsync({ params: { id: transferId }, body: { reason } });
    showToast(t(`transfers.message.${action}.sent`));
    onClose();
  });
  return (
    <ConfirmSheet
      visible
      title={t(`transfers.message.${action}.title`)}
      text={t(`transfers.message.${action}.text`, { amountCents })}
      confirmLabel={t(`transfers.message.${action}.send`)}
      busy={message.isPending}
      onConfirm={send}
      onClose={onClose}
    >
      <FormText form={form} name="reason" label={t(`transfers.message.${action}.reason`)} multiline maxLength={500} />
      <FormError form={form} />
    </ConfirmSheet>
  );
}

/** Opens the sheet in which one side puts its word about a transfer before a reviewer. */
export function MessageButton(props: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button small variant="secondary" label={t(`transfers.action.${props.action}`)} onPress={() => setOpen(true)} />
      {isOpen && <MessageSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
