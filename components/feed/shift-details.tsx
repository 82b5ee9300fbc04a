import { router } from "expo-router";
import Bed from "lucide-react-native/icons/bed";
import Building2 from "lucide-react-native/icons/building-2";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Navigation from "lucide-react-native/icons/navigation";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { handOff } from "@/components/cover/hand-off";
import { directionsUrl } from "@/components/map/directions";
import { MapView } from "@/components/map/map-view";
import { Button } from "@/components/ui/button";
import { LinkRow, LinkRows } from "@/components/ui/link-row";
import { Note } from "@/components/ui/note";
import { Section } from "@/components/ui/section";
import { Stars } from "@/components/ui/stars";
import { Text } from "@/components/ui/text";
import { useMe } from "@/hooks/accounts";
import type { OfferedShift } from "@/hooks/feed";
import { useNow } from "@/hooks/now";
import { scheduleOf } from "@/shared/rules/schedule";
import { closedRefusal } from "@/shared/rules/vacancy";

/** From the middle of a home's square to its corners. */
const homeSquareReachM = 800;

export function ShiftDetails({ shift }: { shift: OfferedShift }): ReactElement {
  const { t } = useTranslation();
  const { site, organisation, distanceM, otherStateUf, longRunMinutes } = shift;
  const verified = useMe().professional?.verification === "verified";
  const isAhead = !closedRefusal({ ...shift, ...scheduleOf(shift) }, useNow());
  const showDirections = (): void =>
    handOff(directionsUrl(site.point, Platform.OS === "web" ? navigator.userAgent : Platform.OS));
  return (
    <>
      {isAhead && shift.clash === "busy" && <Note tone="waiting" icon={CalendarX} text={t("feed.fit.busyNote")} />}
      {isAhead && longRunMinutes ? (
        <Note
          tone="waiting"
          icon={Bed}
          title={t("feed.fit.longRun", { minutes: longRunMinutes })}
          text={t("feed.fit.longRunNote")}
        />
      ) : null}
      {otherStateUf && (
        <Note tone="waiting" text={t("feed.detail.otherState", { councilUf: otherStateUf, siteUf: site.uf })} />
      )}
      <LinkRows>
        <LinkRow
          icon={Building2}
          label={organisation.legalName}
          description={t("ratings.seeRatings")}
          aside={<Stars value={organisation.ratingAvg} count={organisation.ratingCount} />}
          onPress={() => router.push(`/ratings/organisation/${organisation.id}`)}
        />
      </LinkRows>
      {(["requirements", "description"] as const)
        .filter((part) => shift[part])
        .map((part) => (
          <Section key={part} title={t(`feed.detail.${part}`)}>
            <Text selectable>{shift[part]}</Text>
          </Section>
        ))}
      {site.rough && !verified && <Note tone="reassurance" text={t("feed.detail.homeTexts")} />}
      <Section
        title={t("feed.detail.where")}
        aside={
          distanceM != null && (
            <Text variant="label">{t(site.rough ? "feed.card.about" : "feed.detail.away", { distanceM })}</Text>
          )
        }
      >
        <Text selectable>{site.address}</Text>
        <MapView
          size="compact"
          label={t("feed.detail.map")}
          center={site.point}
          ring={{ radiusM: site.rough ? homeSquareReachM : site.geofenceM }}
          pins={
            site.rough
              ? []
              : [{ id: site.id, point: site.point, label: site.name, place: site.neighbourhood ?? site.town }]
          }
        />
        {site.rough ? (
          <Note tone="reassurance" text={t("feed.detail.homeAddress")} />
        ) : (
          <Button
            small
            variant="secondary"
            icon={Navigation}
            label={t("feed.detail.directions")}
            onPress={showDirections}
          />
        )}
      </Section>
    </>
  );
}
