import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormError } from "@/components/forms/form-error";
import { MessageButton } from "@/components/payouts/message-sheet";
import { ReceiptFields } from "@/components/payouts/receipt-fields";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { showToast } from "@/components/ui/toast";
import { useContractForm } from "@/hooks/contract-form";
import { messageRoutes, useConfirmReceived, useCorrectPayment, type TransferMessage } from "@/hooks/transfers";
import { pixReceipt } from "@/shared/contracts/payments";
import type { Transfer } from "@/shared/contracts/transfers";
import type { TransferAction } from "@/shared/rules/transfers";

type Props = { transfer: Transfer };

function CorrectionSheet({ transfer, onClose }: Props & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const correct = useCorrectPayment();
  const form = useContractForm(pixReceipt, {
    defaultValues: { endToEndId: transfer.providerRef ?? "", paidOn: transfer.paidOn ?? undefined },
  });
  const save = form.submit(async (body) => {
    await correct.mutateAsync({ params: { id: transfer.id }, body });
    showToast(t("transfers.correction.saved"));
    onClose();
  });
  return (
    <ConfirmSheet
      visible
      title={t("transfers.action.correct_record")}
      text={t("transfers.correction.text")}
      confirmLabel={t("transfers.correction.save")}
      busy={correct.isPending}
      onConfirm={save}
      onClose={onClose}
    >
      <ReceiptFields form={form} transfer={transfer} onSubmit={save} />
      <FormError form={form} />
    </ConfirmSheet>
  );
}

/** A button for each thing that the server says this viewer can do. An open code has a page of its own. */
export function TransferActions({ transfer }: Props): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirmReceived();
  const [correcting, setCorrecting] = useState(false);
  const { id, actions, payee, bankFileId, netCents } = transfer;
  const presses: Record<Exclude<TransferAction, TransferMessage>, () => void> = {
    record_outcome: () => router.push(`/org/transfer/${id}`),
    open_file: () => router.push(`/org/bank-files/${bankFileId}`),
    pay_now: () => router.push(`/org/payee/${payee.id}`),
    correct_record: () => setCorrecting(true),
    confirm_received: () =>
      confirm.mutate({ params: { id } }, { onError: (error) => showToast(error.message, "error") }),
  };
  const isMessage = (action: TransferAction): action is TransferMessage => action in messageRoutes;
  return (
    <>
      {actions.map((action) =>
        isMessage(action) ? (
          <MessageButton key={action} transferId={id} action={action} amountCents={netCents} />
        ) : (
          <Button
            key={action}
            small
            variant="secondary"
            label={t(`transfers.action.${action}`)}
            busy={confirm.isPending}
            onPress={presses[action]}
          />
        ),
      )}
      {correcting && <CorrectionSheet transfer={transfer} onClose={() => setCorrecting(false)} />}
    </>
  );
}
