import CalendarDays from "lucide-react-native/icons/calendar-days";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Timer from "lucide-react-native/icons/timer";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { payTermsWords } from "@/components/payouts/pay-terms-words";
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

  function punctuality(days: { count: number; lateCount: number; typicalDaysLate: number }): string {
    const { count: total, lateCount, typicalDaysLate: count } = days;
    return lateCount === 0 ? t("payouts.record.onTime") : t("payouts.record.late", { total, lateCount, count });
  }

  return (
    <Loaded query={usePaymentRecord(orgId)}>
      {({ terms, payDays, typicalMinutes, sampleSize, overdueCount, voidedCount }) => (
        <Card>
          <CardHeading
            title={t("payouts.record.title")}
            subtitle={
              typicalMinutes === null && !payDays ? undefined : t("payouts.record.sample", { payouts: sampleSize })
            }
            aside={typicalMinutes === null && !payDays && <Badge tone="neutral" label={t("payouts.record.new")} />}
          />
          <Fact icon={CalendarDays} text={t("payouts.record.terms", { when: payTermsWords(t, terms) })} />
          {payDays && <Fact icon={Timer} text={punctuality(payDays)} />}
          {typicalMinutes !== null && (terms.every === "approval" || !payDays) && (
            <Fact icon={Timer} text={pace(typicalMinutes)} />
          )}
          {typicalMinutes === null && !payDays && <Fact icon={Timer} text={t("payouts.record.newText")} />}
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
