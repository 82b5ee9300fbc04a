import { router } from "expo-router";
import QrIcon from "lucide-react-native/icons/qr-code";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Note } from "@/components/ui/note";
import { Text } from "@/components/ui/text";
import { useOpenPixCode, useRailChoice, useRetryPayout } from "@/hooks/payouts";

/** The ways to pay a payout that waits on the organisation, with its usual one first. */
export function PayActions({ payoutId }: { payoutId: string }): ReactElement {
  const { t } = useTranslation();
  const rail = useRailChoice().data?.rail ?? "pix_code";
  const openCode = useOpenPixCode();
  const retry = useRetryPayout();
  const input = { params: { id: payoutId } };
  const error = openCode.error ?? retry.error;
  return (
    <>
      {error && <Note tone="error" text={error.message} />}
      {rail === "automatic" && (
        <Button label={t("payments.pay.sendAgain")} busy={retry.isPending} onPress={() => retry.mutate(input)} />
      )}
      {rail === "bank_file" && (
        <Button label={t("payments.pay.byFile")} onPress={() => router.push("/org/bank-files")} />
      )}
      <Button
        icon={QrIcon}
        variant={rail === "pix_code" ? "primary" : "secondary"}
        label={t("payments.pay.showCode")}
        busy={openCode.isPending}
        onPress={() => openCode.mutate(input)}
      />
      <Text variant="detail" tone="quiet" center>
        {t("payments.pay.showCodeText")}
      </Text>
    </>
  );
}
