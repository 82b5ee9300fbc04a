import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AllocationBadge } from "@/components/allocations/allocation-badge";
import { Hero, HeroPanel } from "@/components/ui/hero";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useFormat } from "@/hooks/format";
import { timesOf } from "@/lib/allocation-times";
import type { Allocation } from "@/shared/contracts/allocations";
import { formatMoney } from "@/shared/locales/format";

export function RecordHero({ allocation }: { allocation: Allocation }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, shift, amountCents, extraCents, paidCents, payDate, professional } = allocation;
  const isAhead = status === "confirmed" || status === "checked_in";
  const cents = (amountCents ?? (isAhead ? shift.payCents : 0)) + extraCents;
  const requested = amountCents === null ? timesOf(allocation).requested : undefined;
  const title = isAhead ? "expected" : cents > 0 ? "amount" : "nothing";
  return (
    <Hero pale={amountCents === null}>
      <View className="items-center gap-1.5">
        <Text variant="label" tone="quiet" center>
          {t(requested ? "attendance.clock.ifConfirmed" : `earnings.record.${title}`)}
        </Text>
        <Text variant="amount" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(requested?.amountCents ?? cents)}
        </Text>
        <AllocationBadge allocation={allocation} />
        {paidCents > 0 && paidCents < cents && (
          <Text tone="quiet" center>
            {t("earnings.record.paidSoFar", { cents: paidCents })}
          </Text>
        )}
      </View>
      <HeroPanel>
        <Text variant="strong">
          {`${professional.name ?? t("common.deletedPerson")} · ${t(`common.specialty.${shift.specialty}`)}`}
        </Text>
        <Text tone="quiet">{`${format.date(shift.siteDate)} · ${shift.site.address}`}</Text>
        {paidCents < cents && (
          <Text variant="label">
            {payDate ? t("extras.payDate", { date: format.date(payDate) }) : t("extras.dueOnApproval")}
          </Text>
        )}
      </HeroPanel>
    </Hero>
  );
}
