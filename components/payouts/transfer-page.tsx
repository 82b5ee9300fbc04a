import { router } from "expo-router";
import FileText from "lucide-react-native/icons/file-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AttemptList } from "@/components/payouts/attempt-list";
import { PixCodePage, type PageFrame } from "@/components/payouts/pix-code-page";
import { TransferActions } from "@/components/payouts/transfer-actions";
import { TransferCases, TransferHero, TransferShifts, TransferStanding } from "@/components/payouts/transfer-details";
import { Button } from "@/components/ui/button";
import { Note } from "@/components/ui/note";
import { PendingScreen } from "@/components/ui/pending-screen";
import { Screen } from "@/components/ui/screen";
import { useMe } from "@/hooks/accounts";
import { useDownload } from "@/hooks/downloads";
import { useTransfer } from "@/hooks/transfers";
import { exportTransferReceipt } from "@/shared/contracts/earnings";

type Props = { id: string; frame: PageFrame; onPaid?: () => void };

/** One Pix, for either side. */
export function TransferPage({ id, frame, onPaid }: Props): ReactElement {
  const { t } = useTranslation();
  const isPayee = useMe().user.role === "professional";
  const query = useTransfer(id, { offline: isPayee });
  const receipt = useDownload(exportTransferReceipt);
  const transfer = query.data;
  const page = { title: t("transfers.title"), ...frame, onRefresh: query.refetch };
  // A code left in the cache may have been paid or withdrawn since.
  const isUnchecked = transfer?.pixCode && !query.isFetchedAfterMount;
  if (!transfer || isUnchecked) return <PendingScreen {...page} query={query} />;
  if (transfer.actions.includes("record_outcome"))
    return <PixCodePage key={id} transfer={transfer} frame={page} onPaid={onPaid} />;

  const steps = transfer.payouts.map(({ next }) => next?.step);
  return (
    <Screen {...page}>
      <TransferHero transfer={transfer} />
      <TransferStanding transfer={transfer} />
      {isPayee && steps.includes("correct_key") && (
        <Button label={t("payouts.correctKey")} onPress={() => router.push("/pix-key")} />
      )}
      {!isPayee && steps.includes("pay") && (
        <Button label={t("transfers.payAgain")} onPress={() => router.push(`/org/payee/${transfer.payee.id}`)} />
      )}
      {transfer.state === "paid" && (
        <Button
          icon={FileText}
          label={t("transfers.receipt")}
          busy={receipt.isPending}
          onPress={() => receipt.download({ params: { id } })}
        />
      )}
      {receipt.error ? <Note tone="error" text={receipt.error} /> : null}
      <TransferCases transfer={transfer} />
      <TransferActions transfer={transfer} />
      <TransferShifts transfer={transfer} />
      {!isPayee && <AttemptList transfer={transfer} />}
    </Screen>
  );
}
