import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Note } from "@/components/ui/note";
import { showToast } from "@/components/ui/toast";
import { useVoidBankFile } from "@/hooks/bank-files";
import type { BankFile } from "@/shared/contracts/bank-files";

/** Before the bank has answered, a file is given up as never sent. Afterwards, only as cancelled there. */
export function VoidFileButton({ file }: { file: BankFile }): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const voidFile = useVoidBankFile();
  const cancelledAtBank = file.answeredAt !== null;
  const act = cancelledAtBank ? "cancel" : "void";
  const onSuccess = (): void => showToast(t(`bank.${act}.done`), "success");
  const onError = (error: Error): void => showToast(error.message, "error");
  return (
    <>
      <Button label={t(`bank.${act}.action`)} variant="objection" onPress={() => setAsking(true)} />
      <ConfirmSheet
        visible={asking}
        destructive
        title={t(`bank.${act}.title`, { number: file.number })}
        text={t(`bank.${act}.text`, { count: file.waitingCount })}
        confirmLabel={t(`bank.${act}.confirm`)}
        cancelLabel={t("bank.keep")}
        busy={voidFile.isPending}
        error={voidFile.error?.message}
        onConfirm={() =>
          voidFile.mutate({ params: { id: file.id }, body: { cancelledAtBank } }, { onSuccess, onError })
        }
        onClose={() => setAsking(false)}
      >
        <Note tone="error" title={t(`bank.${act}.warningTitle`)} text={t(`bank.${act}.warning`)} />
      </ConfirmSheet>
    </>
  );
}
