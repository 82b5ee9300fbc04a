import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PayeePage } from "@/components/payouts/payee-page";
import { TransferPage } from "@/components/payouts/transfer-page";
import { PendingScreen } from "@/components/ui/pending-screen";
import { usePayout } from "@/hooks/payouts";

/** A payout leads to the transfer that has it or, until there is one, to all that its payee is owed. */
export default function PayScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePayout(id);
  const frame = { back: true };
  if (!query.data) return <PendingScreen {...frame} title={t("transfers.title")} query={query} />;
  const { transferId, payee } = query.data;
  return transferId ? (
    <TransferPage key={transferId} id={transferId} frame={frame} />
  ) : (
    <PayeePage id={payee.id} frame={frame} />
  );
}
