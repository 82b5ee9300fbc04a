import { router } from "expo-router";
import Building2 from "lucide-react-native/icons/building-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MapView } from "@/components/map/map-view";
import { LinkRow, LinkRows } from "@/components/ui/link-row";
import { Note } from "@/components/ui/note";
import { Section } from "@/components/ui/section";
import { Stars } from "@/components/ui/stars";
import { Text } from "@/components/ui/text";
import type { OfferedShift } from "@/hooks/feed";

export function ShiftDetails({ shift }: { shift: OfferedShift }): ReactElement {
  const { t } = useTranslation();
  const { site, organisation, distanceM, otherStateUf } = shift;
  return (
    <>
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
      <Section
        title={t("feed.detail.where")}
        aside={distanceM != null && <Text variant="label">{t("feed.detail.away", { distanceM })}</Text>}
      >
        <Text selectable>{site.address}</Text>
        <MapView
          size="compact"
          label={t("feed.detail.map")}
          center={site.point}
          ring={{ radiusM: site.geofenceM }}
          pins={[{ id: site.id, point: site.point, label: site.name }]}
        />
      </Section>
    </>
  );
}
