import { router } from "expo-router";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Note } from "@/components/ui/note";
import { showToast } from "@/components/ui/toast";
import { useReplaceBankFile } from "@/hooks/bank-files";
import type { BankFile } from "@/shared/contracts/bank-files";

/** A file that nobody downloaded cannot be at the bank, so only a downloaded one asks first. */
export function FreshFileButton({ file }: { file: BankFile }): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const replace = useReplaceBankFile();
  const make = (): void =>
    replace.mutate(
      { params: { id: file.id } },
      {
        onSuccess: ({ id }) => router.replace(`/org/bank-files/${id}`),
        onError: (error) => showToast(error.message, "error"),
      },
    );
  return (
    <>
      <Button
        icon={RefreshCw}
        label={t("bank.fresh.action")}
        variant={file.downloadedAt ? "secondary" : "primary"}
        busy={replace.isPending}
        onPress={file.downloadedAt ? () => setAsking(true) : make}
      />
      <ConfirmSheet
        visible={asking}
        title={t("bank.fresh.title", { number: file.number })}
        text={t("bank.fresh.text")}
        confirmLabel={t("bank.fresh.confirm")}
        cancelLabel={t("bank.keep")}
        busy={replace.isPending}
        error={replace.error?.message}
        onConfirm={make}
        onClose={() => setAsking(false)}
      >
        <Note tone="error" title={t("bank.void.warningTitle")} text={t("bank.void.warning")} />
      </ConfirmSheet>
    </>
  );
}
