import { router } from "expo-router";
import Clock from "lucide-react-native/icons/clock";
import MapPin from "lucide-react-native/icons/map-pin";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PayDate } from "@/components/feed/pay-date";
import { ShiftBadges } from "@/components/feed/shift-badges";
import { ShiftHeading } from "@/components/feed/shift-heading";
import type { ShiftTerms } from "@/components/feed/shift-terms";
import { Card } from "@/components/ui/card";
import { Fact } from "@/components/ui/fact";
import { Stars } from "@/components/ui/stars";
import { View } from "@/components/ui/view";
import { useFormat } from "@/hooks/format";
import type { FeedShift } from "@/shared/contracts/feed";
import { formatDuration } from "@/shared/locales/format";

/** It takes the terms and not the time, so that a tick of the clock draws only the cards that it changes. */
export const FeedCard = memo(function FeedCard({
  shift,
  namesDay,
  urgent,
  started,
  minutes,
}: { shift: FeedShift; namesDay: boolean } & ShiftTerms): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { site, organisation, distanceM } = shift;
  const when = (namesDay ? format.schedule : format.hours)(shift, site.timeZone);
  const area = [site.neighbourhood, site.town].filter(Boolean).join(", ");
  // A home's heading is already its neighbourhood.
  const where = site.rough ? t("feed.card.about", { distanceM }) : `${format.distance(distanceM)} · ${area}`;
  return (
    <Card testID="feed-shift" stripe={urgent ? "bad" : "brand"} onPress={() => router.push(`/shifts/${shift.id}`)}>
      <ShiftHeading shift={shift} />
      <View className="gap-1">
        <Fact icon={Clock} tone="ink" text={`${when} · ${formatDuration(minutes)}`} />
        <Fact icon={MapPin} text={where} />
        <View className="flex-row flex-wrap items-start justify-between gap-x-3 gap-y-1">
          <View className="max-w-full">
            <PayDate date={shift.payDate} />
          </View>
          {organisation.ratingCount > 0 && <Stars value={organisation.ratingAvg} count={organisation.ratingCount} />}
        </View>
      </View>
      <ShiftBadges fit={shift} urgent={urgent} started={started} applicationStatus={shift.application?.status} />
    </Card>
  );
});
