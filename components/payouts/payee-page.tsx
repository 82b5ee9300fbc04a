import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PayForm } from "@/components/payouts/pay-form";
import { PayoutCard } from "@/components/payouts/payout-card";
import type { PageFrame } from "@/components/payouts/pix-code-page";
import { TransferPage } from "@/components/payouts/transfer-page";
import { EmptyState } from "@/components/ui/empty-state";
import { PendingScreen } from "@/components/ui/pending-screen";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { usePayee } from "@/hooks/transfers";

type Props = { id: string; frame: PageFrame; onPaid?: () => void };

/** All that is unpaid to one person. An open Pix code comes first, since its outcome must be known before paying more. */
export function PayeePage({ id, frame, onPaid }: Props): ReactElement {
  const { t } = useTranslation();
  const query = usePayee(id);
  const payee = query.data;
  const page = { title: t("transfers.title"), ...frame, onRefresh: query.refetch };
  if (!payee) return <PendingScreen {...page} query={query} />;

  const openId = payee.payouts.find(({ next }) => next?.step === "record_payment")?.transferId;
  if (openId) return <TransferPage key={openId} id={openId} frame={frame} onPaid={onPaid} />;

  const payable = payee.payouts.filter(({ next }) => next?.step === "pay" || next?.step === "send");
  const waiting = payee.payouts.filter((payout) => !payable.includes(payout));
  const rest = waiting.length > 0 && (
    <Section title={t("payments.pay.waiting")}>
      {waiting.map((payout) => (
        <PayoutCard key={payout.id} payout={payout} />
      ))}
    </Section>
  );
  if (payable.length > 0) {
    return (
      <PayForm key={id} payee={payee} payable={payable} frame={page} onSent={onPaid}>
        {rest}
      </PayForm>
    );
  }
  const name = payee.name ?? t("common.deletedPerson");
  return (
    <Screen {...page}>{rest || <EmptyState icon={CircleCheck} title={t("payments.pay.allPaid", { name })} />}</Screen>
  );
}
