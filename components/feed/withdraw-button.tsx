import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { showToast } from "@/components/ui/toast";
import { useWithdraw } from "@/hooks/applications";
import { useOnline } from "@/hooks/connection";
import { useFormat } from "@/hooks/format";
import type { ShiftSummary } from "@/shared/contracts/shift-summary";

export function WithdrawButton({ applicationId, shift }: { applicationId: string; shift: ShiftSummary }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const withdraw = useWithdraw();
  const [asking, setAsking] = useState(false);
  const close = (): void => {
    setAsking(false);
    withdraw.reset();
  };
  const onSuccess = (): void => {
    close();
    showToast(t("feed.withdraw.done"));
  };
  return (
    <>
      <Button
        small
        variant="secondary"
        label={t("feed.withdraw.action")}
        spokenLabel={t("feed.withdraw.spoken", {
          site: shift.site.name,
          day: format.day(shift.startsAt, shift.site.timeZone),
        })}
        disabled={!online}
        disabledReason={t("feed.withdraw.offline")}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        destructive
        visible={asking}
        title={t("feed.withdraw.title")}
        text={t("feed.withdraw.text")}
        confirmLabel={t("feed.withdraw.confirm")}
        cancelLabel={t("feed.withdraw.keep")}
        busy={withdraw.isPending}
        error={withdraw.error?.message}
        onConfirm={() => withdraw.mutate({ params: { id: applicationId } }, { onSuccess })}
        onClose={close}
      />
    </>
  );
}
