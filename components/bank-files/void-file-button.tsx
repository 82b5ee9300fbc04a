import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Note } from "@/components/ui/note";
import { showToast } from "@/components/ui/toast";
import { useVoidBankFile } from "@/hooks/bank-files";
import type { BankFile } from "@/shared/contracts/bank-files";

export function VoidFileButton({ file }: { file: BankFile }): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const voidFile = useVoidBankFile();
  const onSuccess = (): void => showToast(t("bank.void.done"), "success");
  const onError = (error: Error): void => showToast(error.message, "error");
  return (
    <>
      <Button label={t("bank.void.action")} variant="objection" onPress={() => setAsking(true)} />
      <ConfirmSheet
        visible={asking}
        destructive
        title={t("bank.void.title", { number: file.number })}
        text={t("bank.void.text", { count: file.waitingCount })}
        confirmLabel={t("bank.void.confirm")}
        cancelLabel={t("bank.void.keep")}
        busy={voidFile.isPending}
        error={voidFile.error?.message}
        onConfirm={() => voidFile.mutate({ params: { id: file.id } }, { onSuccess, onError })}
        onClose={() => setAsking(false)}
      >
        <Note tone="error" title={t("bank.void.warningTitle")} text={t("bank.void.warning")} />
      </ConfirmSheet>
    </>
  );
}
