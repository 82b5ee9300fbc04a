import { differenceInDays } from "date-fns/differenceInDays";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { NotReceivedSheet } from "@/components/payouts/not-received-sheet";
import { PayoutStanding } from "@/components/payouts/payout-standing";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { Divider } from "@/components/ui/divider";
import { StatusBadge } from "@/components/ui/status-badge";
import { statusTone } from "@/components/ui/status-tone";
import { Text } from "@/components/ui/text";
import { useMe } from "@/hooks/accounts";
import { useFormat } from "@/hooks/format";
import { useNow } from "@/hooks/now";
import type { Payout } from "@/shared/contracts/payouts";
import { formatMoney } from "@/shared/locales/format";

function ReportMissing({ payout }: { payout: Payout }): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button small variant="secondary" label={t("payouts.missing.action")} onPress={() => setAsking(true)} />
      {asking && <NotReceivedSheet payout={payout} onClose={() => setAsking(false)} />}
    </>
  );
}

/** One payout as the viewer's role needs it, with the action that is theirs to take. `onRecord` is for its allocation's own screen. */
export function PayoutCard({ payout, onRecord = false }: { payout: Payout; onRecord?: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { role } = useMe().user;
  const { shift, status, overdue } = payout;
  const step = payout.next?.step;
  const isPayee = role === "professional";
  const name = payout.payee.name ?? t("common.deletedPerson");
  const day = format.day(shift.startsAt, shift.site.timeZone);
  const open = (): void =>
    router.push(role === "org_manager" ? `/org/pay/${payout.id}` : `/allocations/${payout.allocationId}`);

  function action(): ReactElement | undefined {
    if (isPayee && step === "correct_key")
      return <Button small label={t("payouts.correctKey")} onPress={() => router.push("/pix-key")} />;
    if (isPayee && payout.reportable) return <ReportMissing key={payout.id} payout={payout} />;
    if (role !== "org_manager") return undefined;
    if (step === "pay")
      return <Button small label={t("payouts.pay")} spokenLabel={t("payouts.payTo", { name })} onPress={open} />;
    return step === "record_payment" ? <Button small label={t("payouts.recordOutcome")} onPress={open} /> : undefined;
  }

  return (
    <Card
      stripe={overdue ? "bad" : statusTone(status)}
      onPress={onRecord && role !== "org_manager" ? undefined : open}
      footer={action()}
      testID="payout"
    >
      <CardHeading
        title={isPayee ? shift.site.name : name}
        subtitle={`${isPayee ? shift.organisation.legalName : shift.site.name}\n${day}`}
        aside={
          <Text variant="lead" tone="accent">
            {formatMoney(payout.amountCents)}
          </Text>
        }
        subAside={overdue ? <Badge tone="bad" label={t("payouts.overdue")} /> : <StatusBadge status={status} />}
      />
      <Divider />
      <PayoutStanding payout={payout} />
      {!isPayee && status !== "paid" && (
        <Text variant="detail" tone="quiet">
          {t("payouts.age", { count: Math.max(0, differenceInDays(now, payout.createdAt)) })}
        </Text>
      )}
    </Card>
  );
}
