import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Arithmetic } from "@/components/allocations/arithmetic";
import { RateButton } from "@/components/ratings/rate-button";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { Divider } from "@/components/ui/divider";
import { StatusBadge } from "@/components/ui/status-badge";
import { statusTone } from "@/components/ui/status-tone";
import { Text } from "@/components/ui/text";
import { useMe } from "@/hooks/accounts";
import { useFormat } from "@/hooks/format";
import type { Allocation } from "@/shared/contracts/allocations";
import { formatMoney } from "@/shared/locales/format";
import { ratingRefusal } from "@/shared/rules/rating";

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
  const { id, shift, status, amountCents, awardedCents, professional } = allocation;
  const badge = <StatusBadge status={status} />;
  return (
    <Card
      testID="history-entry"
      stripe={statusTone(status)}
      onPress={() => router.push(`/allocations/${id}`)}
      footer={action ?? (!ratingRefusal(allocation) && <RateButton allocation={allocation} />)}
    >
      <CardHeading
        title={isOwn ? shift.site.name : (professional.name ?? t("common.deletedPerson"))}
        subtitle={`${isOwn ? shift.organisation.legalName : shift.site.name}\n${t(`common.specialty.${shift.specialty}`)}`}
        aside={
          amountCents === null ? (
            badge
          ) : (
            <Text variant="lead" tone="accent">
              {formatMoney(amountCents)}
            </Text>
          )
        }
        subAside={amountCents !== null && badge}
      />
      <Divider />
      <Text tone="quiet">{format.schedule(shift, shift.site.timeZone)}</Text>
      <Arithmetic allocation={allocation} />
      {status === "disputed" && (
        <Text tone="bad">{t("earnings.attention.disputed", { cents: (amountCents ?? 0) - awardedCents })}</Text>
      )}
    </Card>
  );
});
