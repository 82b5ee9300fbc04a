import Zap from "lucide-react-native/icons/zap";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { shiftTerms } from "@/components/feed/shift-terms";
import type { Pin } from "@/components/map/map-types";
import { MapView } from "@/components/map/map-view";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import type { Feed } from "@/hooks/feed";
import type { FeedShift } from "@/shared/contracts/feed";
import { formatMoney } from "@/shared/locales/format";

const mostShiftsMapped = 120;
const leastReachM = 1000;

interface FeedMapProps {
  feed: Feed;
  now: Date;
  /** The sites under the tapped pin, to which the list is narrowed. */
  siteIds: string[];
  onChoose: (siteIds: string[]) => void;
}

/** One pin for each site, tagged with its best pay. */
export function FeedMap({ feed, now, siteIds, onChoose }: FeedMapProps): ReactElement | null {
  const { t } = useTranslation();
  const { items, origin, loadMore } = feed;
  const wantsMore = feed.hasNextPage && feed.isSuccess && !feed.isFetching && items.length < mostShiftsMapped;
  useEffect(() => {
    if (wantsMore) loadMore();
  }, [wantsMore, loadMore]);
  if (!origin) return null;

  function pinOf(site: FeedShift["site"]): Pin {
    const here = items.filter((shift) => shift.siteId === site.id);
    const urgent = here.some((shift) => shiftTerms(shift, now).urgent);
    const label = t("feed.map.pin", { site: site.name, count: here.length });
    const bestPayCents = Math.max(...here.map((shift) => shift.payCents));
    return {
      id: site.id,
      point: site.point,
      label: urgent ? `${label}. ${t("feed.card.urgent")}` : label,
      value: bestPayCents,
      place: site.neighbourhood ?? site.town,
      tag: formatMoney(bestPayCents).replace(/,00$/, ""),
      ...(urgent && { tone: "urgent", icon: Zap }),
    };
  }

  const sites = new Map(items.map(({ site }) => [site.id, site]));
  // Framed by the whole radius, sites in one neighbourhood would all be one pin.
  const reachM = items.length > 0 ? Math.max(leastReachM, ...items.map(({ distanceM }) => distanceM)) : undefined;
  const self: Pin = { id: "self", point: origin, label: t("feed.map.you"), tone: "self" };
  return (
    <View className="gap-2">
      <MapView
        label={t("feed.map.label")}
        center={origin}
        ring={{ radiusM: feed.radiusKm * 1000 }}
        reachM={reachM}
        pins={[self, ...Array.from(sites.values(), pinOf)]}
        selectedId={siteIds[0]}
        onPinPress={(_, idsHere) => onChoose(idsHere)}
      />
      {siteIds.length > 0 ? (
        <Button small variant="secondary" label={t("feed.map.showAll")} onPress={() => onChoose([])} />
      ) : (
        items.length > 0 && (
          <Text variant="detail" tone="quiet">
            {feed.hasNextPage ? t("feed.map.partial", { count: items.length }) : t("feed.map.hint")}
          </Text>
        )
      )}
    </View>
  );
}
