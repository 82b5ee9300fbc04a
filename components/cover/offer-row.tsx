import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FitBadges } from "@/components/feed/shift-badges";
import { ChoiceRow } from "@/components/ui/choice-row";
import { IconButton } from "@/components/ui/icon-button";
import { View } from "@/components/ui/view";
import { useFormat } from "@/hooks/format";
import type { OfferedShift } from "@/shared/contracts/offers";
import { formatMoney } from "@/shared/locales/format";

interface Props {
  offer: OfferedShift;
  chosen: boolean;
  onToggle: () => void;
}

export function OfferRow({ offer, chosen, onToggle }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { startsAt, payCents, payDate, site } = offer;
  const schedule = format.schedule(offer, site.timeZone);
  const lines = [
    `${site.name} · ${t(`common.specialty.${offer.specialty}`)}`,
    payDate && t("cover.offers.payOn", { payDate }),
    offer.invitation === "plain" && t("cover.offers.managerDecides"),
  ];
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 gap-1.5">
        <ChoiceRow
          label={`${format.day(startsAt, site.timeZone)} · ${formatMoney(payCents)}\n${format.hours(offer, site.timeZone)}`}
          description={lines.filter(Boolean).join("\n")}
          checked={chosen}
          onPress={onToggle}
        />
        <FitBadges fit={offer} />
      </View>
      <IconButton
        icon={ChevronRight}
        label={t("cover.offers.details", { schedule })}
        onPress={() => router.push(`/shifts/${offer.id}`)}
      />
    </View>
  );
}
