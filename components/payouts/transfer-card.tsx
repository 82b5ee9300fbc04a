import { router } from "expo-router";
import Minus from "lucide-react-native/icons/minus";
import Scale from "lucide-react-native/icons/scale";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PayoutBadge } from "@/components/payouts/payout-badge";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { Fact } from "@/components/ui/fact";
import { statusTone } from "@/components/ui/status-tone";
import { Text } from "@/components/ui/text";
import type { TransferSummary } from "@/shared/contracts/transfers";
import { formatMoney } from "@/shared/locales/format";

/** One Pix that she received, as her bank statement shows it. */
export function TransferCard({ transfer }: { transfer: TransferSummary }): ReactElement {
  const { t } = useTranslation();
  const { id, organisation, status, paidOn, shiftCount, grossCents, netCents, openCases } = transfer;
  const facts = [paidOn && t("payouts.paidOn", { paidOn }), t("transfers.shifts", { count: shiftCount })];
  return (
    <Card stripe={statusTone(status)} onPress={() => router.push(`/transfer/${id}`)} testID="payout">
      <CardHeading
        title={organisation.legalName}
        subtitle={facts.filter(Boolean).join("\n")}
        aside={
          <Text variant="lead" tone="accent">
            {formatMoney(netCents)}
          </Text>
        }
        subAside={<PayoutBadge status={status} />}
      />
      {netCents < grossCents && (
        <Fact icon={Minus} text={t("transfers.withheld", { cents: grossCents - netCents, grossCents })} />
      )}
      {openCases.length > 0 && <Fact icon={Scale} tone="waiting" text={t("payouts.underReview")} />}
    </Card>
  );
}
