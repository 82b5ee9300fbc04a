import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AllocationBadge } from "@/components/allocations/allocation-badge";
import { Arithmetic } from "@/components/allocations/arithmetic";
import { standingOf, standingTone } from "@/components/history/standing-badge";
import { RateButton } from "@/components/ratings/rate-button";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { Divider } from "@/components/ui/divider";
import { Text } from "@/components/ui/text";
import { useMe } from "@/hooks/accounts";
import { useFormat } from "@/hooks/format";
import type { Allocation } from "@/shared/contracts/allocations";
import { formatMoney } from "@/shared/locales/format";
import { ratingRefusal } from "@/shared/rules/rating";

/** Nothing while the hours are all there is, since the arithmetic already says so. */
function AwardSummary({ lines }: { lines: Allocation["awardLines"] }): ReactElement | null {
  const { t } = useTranslation();
  if (lines.every(({ kind }) => kind === "hours")) return null;
  const words = lines.map(({ kind, amountCents }) => `${t(`hours.awardKind.${kind}`)}: ${formatMoney(amountCents)}`);
  return <Text tone="quiet">{words.join("\n")}</Text>;
}

/** `action` stands in for the offer to rate. */
export const HistoryCard = memo(function HistoryCard({
  allocation,
  action,
}: {
  allocation: Allocation;
  action?: ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isOwn = useMe().user.role === "professional";
  const { id, shift, status, amountCents, extraCents, awardedCents, overpaidCents, payDate, professional } = allocation;
  const badge = <AllocationBadge allocation={allocation} />;
  const hasAmount = amountCents !== null || extraCents > 0;
  const totalCents = (amountCents ?? 0) + extraCents;
  return (
    <Card
      testID="history-entry"
      stripe={standingTone(allocation)}
      onPress={() => router.push(`/allocations/${id}`)}
      footer={action ?? (!ratingRefusal(allocation) && <RateButton allocation={allocation} />)}
    >
      <CardHeading
        title={isOwn ? shift.site.name : (professional.name ?? t("common.deletedPerson"))}
        subtitle={`${isOwn ? shift.organisation.legalName : shift.site.name}\n${t(`common.specialty.${shift.specialty}`)}`}
        aside={
          hasAmount ? (
            <Text variant="lead" tone="accent">
              {formatMoney(totalCents)}
            </Text>
          ) : (
            badge
          )
        }
        subAside={hasAmount && badge}
      />
      <Divider />
      <Text tone="quiet">{format.schedule(shift, shift.site.timeZone)}</Text>
      <Arithmetic allocation={allocation} />
      <AwardSummary lines={allocation.awardLines} />
      {overpaidCents > 0 && (
        <Text tone="waiting">{`${t("earnings.part.overpaidCents")}: ${formatMoney(overpaidCents)}`}</Text>
      )}
      {payDate && standingOf(allocation) && (
        <Text tone="quiet">{t("earnings.payDate", { date: format.date(payDate) })}</Text>
      )}
      {status === "disputed" && (
        <Text tone="bad">{t("earnings.attention.disputed", { cents: totalCents - awardedCents })}</Text>
      )}
    </Card>
  );
});
