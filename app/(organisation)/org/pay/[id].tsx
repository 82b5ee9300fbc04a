import { router, useLocalSearchParams } from "expo-router";
import ListChecks from "lucide-react-native/icons/list-checks";
import Wallet from "lucide-react-native/icons/wallet";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AttemptList } from "@/components/payouts/attempt-list";
import { PayActions } from "@/components/payouts/pay-actions";
import { PayoutStanding } from "@/components/payouts/payout-standing";
import { PixCodePanel } from "@/components/payouts/pix-code-panel";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { Hero } from "@/components/ui/hero";
import { LinkRow, LinkRows } from "@/components/ui/link-row";
import { Loaded } from "@/components/ui/loaded";
import { Screen } from "@/components/ui/screen";
import { StatusBadge } from "@/components/ui/status-badge";
import { statusTone } from "@/components/ui/status-tone";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useFormat } from "@/hooks/format";
import { usePayout } from "@/hooks/payouts";
import { formatMoney } from "@/shared/locales/format";

export default function PayScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePayout(id);
  return (
    <Screen back title={t("payments.pay.title")} onRefresh={query.refetch}>
      <Loaded query={query}>
        {(payout) => (
          <>
            <Hero>
              <View className="gap-1">
                <Text variant="amount" center>
                  {formatMoney(payout.amountCents)}
                </Text>
                <Text variant="lead" center>
                  {t("payments.pay.to", { name: payout.payee.name ?? t("common.deletedPerson") })}
                </Text>
                <Text
                  tone="quiet"
                  center
                >{`${payout.shift.site.name} · ${format.day(payout.shift.startsAt, payout.shift.site.timeZone)}`}</Text>
              </View>
            </Hero>
            {payout.pixCode ? (
              <PixCodePanel key={payout.pixCode.attemptId} payout={payout} code={payout.pixCode} />
            ) : (
              <Card stripe={statusTone(payout.status)}>
                <CardHeading title={t("payouts.filter.status")} aside={<StatusBadge status={payout.status} />} />
                <PayoutStanding payout={payout} />
              </Card>
            )}
            {payout.next?.step === "pay" && <PayActions payoutId={id} />}
            {payout.next?.step === "upload_return" && (
              <Button label={t("payments.links.bankFiles")} onPress={() => router.push("/org/bank-files")} />
            )}
            <LinkRows>
              <LinkRow
                icon={Wallet}
                label={t("payments.pay.allPayments")}
                onPress={() => router.dismissTo("/org/payments")}
              />
              <LinkRow
                icon={ListChecks}
                label={t("payments.pay.allocation")}
                onPress={() => router.push(`/allocations/${payout.allocationId}`)}
              />
            </LinkRows>
            <AttemptList payout={payout} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
