import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Timer from "lucide-react-native/icons/timer";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { Fact } from "@/components/ui/fact";
import { Loaded } from "@/components/ui/loaded";
import { usePaymentRecord } from "@/hooks/payouts";

const longestInHours = 48;

/** How an organisation has really paid, for someone deciding whether to work for it. */
export function PaymentRecord({ orgId }: { orgId: string }): ReactElement {
  const { t } = useTranslation();

  function pace(minutes: number): string {
    const hours = Math.max(1, Math.ceil(minutes / 60));
    return hours <= longestInHours
      ? t("payouts.record.hours", { count: hours })
      : t("payouts.record.days", { days: Math.ceil(hours / 24) });
  }

  return (
    <Loaded query={usePaymentRecord(orgId)}>
      {({ typicalMinutes, sampleSize, overdueCount, voidedCount }) => (
        <Card>
          <CardHeading
            title={t("payouts.record.title")}
            subtitle={typicalMinutes === null ? undefined : t("payouts.record.sample", { payouts: sampleSize })}
            aside={typicalMinutes === null && <Badge tone="neutral" label={t("payouts.record.new")} />}
          />
          <Fact icon={Timer} text={typicalMinutes === null ? t("payouts.record.newText") : pace(typicalMinutes)} />
          {overdueCount > 0 ? (
            <Fact icon={CircleAlert} tone="bad" text={t("payouts.record.overdue", { count: overdueCount })} />
          ) : (
            <Fact icon={CircleCheck} tone="good" text={t("payouts.record.nothingOverdue")} />
          )}
          {voidedCount > 0 && (
            <Fact icon={CircleAlert} tone="bad" text={t("payouts.record.voided", { count: voidedCount })} />
          )}
        </Card>
      )}
    </Loaded>
  );
}
