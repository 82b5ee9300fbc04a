import { router } from "expo-router";
import Clock from "lucide-react-native/icons/clock";
import MapPin from "lucide-react-native/icons/map-pin";
import { memo, type ReactElement } from "react";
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
  urgent,
  started,
  minutes,
}: { shift: FeedShift } & ShiftTerms): ReactElement {
  const format = useFormat();
  const { site, organisation } = shift;
  return (
    <Card testID="feed-shift" stripe={urgent ? "bad" : "brand"} onPress={() => router.push(`/shifts/${shift.id}`)}>
      <ShiftHeading shift={shift} />
      <View className="gap-1">
        <Fact icon={Clock} tone="ink" text={`${format.hours(shift, site.timeZone)} · ${formatDuration(minutes)}`} />
        <View className="flex-row flex-wrap items-start justify-between gap-x-3 gap-y-1">
          <View className="max-w-full">
            <Fact icon={MapPin} text={`${format.distance(shift.distanceM)} · ${site.town}`} />
          </View>
          {organisation.ratingCount > 0 && <Stars value={organisation.ratingAvg} count={organisation.ratingCount} />}
        </View>
      </View>
      <ShiftBadges urgent={urgent} started={started} applicationStatus={shift.application?.status} />
    </Card>
  );
});
