import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PayoutBadge } from "@/components/payouts/payout-badge";
import { PayoutStanding } from "@/components/payouts/payout-standing";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { Divider } from "@/components/ui/divider";
import { statusTone } from "@/components/ui/status-tone";
import { Text } from "@/components/ui/text";
import { useMe } from "@/hooks/accounts";
import { useFormat } from "@/hooks/format";
import type { Payout } from "@/shared/contracts/payouts";
import { formatMoney } from "@/shared/locales/format";

/** One payout as the viewer's role needs it, with the action that is theirs to take. `onRecord` is for its allocation's own screen. */
export function PayoutCard({ payout, onRecord = false }: { payout: Payout; onRecord?: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { role } = useMe().user;
  const { shift, status, overdue, transferId } = payout;
  const step = payout.next?.step;
  const isPayee = role === "professional";
  const name = payout.payee.name ?? t("common.deletedPerson");

  function action(): ReactElement | undefined {
    if (role === "reviewer") return undefined;
    if (isPayee && step === "correct_key") {
      return <Button small label={t("payouts.correctKey")} onPress={() => router.push("/pix-key")} />;
    }
    if (!isPayee && step === "pay") {
      const pay = (): void => router.push(`/org/pay/${payout.id}`);
      return <Button small label={t("payouts.pay")} spokenLabel={t("payouts.payTo", { name })} onPress={pay} />;
    }
    if (!transferId) return undefined;
    const open = (): void => router.push(isPayee ? `/transfer/${transferId}` : `/org/transfer/${transferId}`);
    if (!isPayee && step === "record_payment")
      return <Button small label={t("payouts.recordOutcome")} onPress={open} />;
    return (
      <Button small variant="secondary" label={t(step ? "payouts.seePix" : "payouts.seeReceipt")} onPress={open} />
    );
  }

  return (
    <Card
      stripe={overdue ? "bad" : statusTone(status)}
      onPress={onRecord ? undefined : () => router.push(`/allocations/${payout.allocationId}`)}
      footer={action()}
      testID="payout"
    >
      <CardHeading
        title={isPayee ? shift.site.name : name}
        subtitle={`${isPayee ? shift.organisation.legalName : shift.site.name}\n${format.date(shift.siteDate)}`}
        aside={
          <Text variant="lead" tone="accent">
            {formatMoney(payout.amountCents)}
          </Text>
        }
        subAside={<PayoutBadge status={status} overdue={overdue} />}
      />
      <Divider />
      <PayoutStanding payout={payout} />
    </Card>
  );
}
