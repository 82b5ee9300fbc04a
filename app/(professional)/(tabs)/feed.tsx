import MapIcon from "lucide-react-native/icons/map";
import Radar from "lucide-react-native/icons/radar";
import { useCallback, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ReadyShiftCard } from "@/components/attendance/ready-shift-card";
import { OffersNote } from "@/components/cover/offers-note";
import { useDayHeading } from "@/components/feed/day-heading";
import { FeedCard } from "@/components/feed/feed-card";
import { FeedMap } from "@/components/feed/feed-map";
import { FilterBar } from "@/components/feed/filter-bar";
import { RadiusSheet } from "@/components/feed/radius-sheet";
import { shiftTerms } from "@/components/feed/shift-terms";
import { VerificationNote } from "@/components/feed/verification-note";
import { AlertsPrompt } from "@/components/notifications/alerts-prompt";
import { AvailableNow } from "@/components/notifications/available-now";
import { InboxButton } from "@/components/notifications/inbox-button";
import { IconButton } from "@/components/ui/icon-button";
import { ListScreen } from "@/components/ui/list-screen";
import { useFeed } from "@/hooks/feed";
import { useFeedChoices } from "@/hooks/feed-choices";
import { useNow } from "@/hooks/now";

export default function FeedScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const chosen = useFeedChoices();
  const byStart = chosen.choices.sort === undefined;
  const [mapShown, setMapShown] = useState(false);
  const [tappedSiteIds, setTappedSiteIds] = useState<string[]>([]);
  const [choosingRadius, setChoosingRadius] = useState(false);
  const feed = useFeed(chosen.choices, now);
  const dayHeading = useDayHeading(now);

  const { radiusKm } = feed;
  const chooseRadius = useCallback(() => setChoosingRadius(true), []);
  const atTappedSites = mapShown ? feed.items.filter((shift) => tappedSiteIds.includes(shift.siteId)) : [];
  const narrowed = atTappedSites.length > 0;
  const nextStep = chosen.isFiltered
    ? {
        title: t("feed.empty.filteredTitle"),
        text: t("feed.empty.filteredText"),
        action: { label: t("feed.empty.clear"), onPress: chosen.clearFilters },
      }
    : { text: t("feed.empty.text"), action: { label: t("feed.empty.widen"), onPress: chooseRadius } };

  // Each page that arrives draws this screen again, in the middle of a scroll.
  const actions = useMemo(
    () => (
      <>
        <IconButton
          icon={MapIcon}
          label={t(mapShown ? "feed.hideMap" : "feed.showMap")}
          chosen={mapShown}
          onPress={() => setMapShown(!mapShown)}
        />
        <InboxButton />
      </>
    ),
    [mapShown, t],
  );
  const notesAndFilters = useMemo(
    () => (
      <>
        <ReadyShiftCard />
        <AvailableNow />
        <VerificationNote />
        <OffersNote />
        <FilterBar {...chosen} radiusKm={radiusKm} onRadiusPress={chooseRadius} now={now} />
      </>
    ),
    [chosen, radiusKm, chooseRadius, now],
  );

  return (
    <>
      <ListScreen
        title={t("feed.title")}
        subtitle={t(feed.fromHome ? "feed.within.home" : "feed.within.position", { radiusKm })}
        actions={actions}
        header={
          <>
            {notesAndFilters}
            {mapShown && (
              <FeedMap feed={feed} now={now} siteIds={narrowed ? tappedSiteIds : []} onChoose={setTappedSiteIds} />
            )}
          </>
        }
        query={narrowed ? { ...feed, items: atTappedSites, hasNextPage: false } : feed}
        onRefresh={feed.refresh}
        recycled
        groupOf={byStart ? dayHeading : undefined}
        renderItem={(shift) => (
          <>
            <FeedCard shift={shift} namesDay={!byStart} {...shiftTerms(shift, now)} />
            {/* Under the first shift, so that it never pushes that one off a small screen. */}
            {shift.id === feed.items[0]?.id && <AlertsPrompt />}
          </>
        )}
        empty={{ icon: Radar, title: t("feed.empty.title"), ...nextStep }}
      />
      {choosingRadius && <RadiusSheet feed={feed} onClose={() => setChoosingRadius(false)} />}
    </>
  );
}
