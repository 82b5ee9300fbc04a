import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Hero, HeroPanel } from "@/components/ui/hero";
import { StatusBadge } from "@/components/ui/status-badge";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useFormat } from "@/hooks/format";
import type { Allocation } from "@/shared/contracts/allocations";
import { formatMoney } from "@/shared/locales/format";

export function RecordHero({ allocation }: { allocation: Allocation }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, shift, amountCents, paidCents, professional } = allocation;
  const isAhead = status === "confirmed" || status === "checked_in";
  const cents = amountCents ?? (isAhead ? shift.payCents : 0);
  return (
    <Hero pale={amountCents === null}>
      <View className="items-center gap-1.5">
        <Text variant="label" tone="quiet" center>
          {t(isAhead ? "earnings.record.expected" : cents > 0 ? "earnings.record.amount" : "earnings.record.nothing")}
        </Text>
        <Text variant="amount" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(cents)}
        </Text>
        <StatusBadge status={status} />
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
      </HeroPanel>
    </Hero>
  );
}
