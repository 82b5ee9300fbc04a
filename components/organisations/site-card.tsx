import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import House from "lucide-react-native/icons/house";
import MapPin from "lucide-react-native/icons/map-pin";
import Phone from "lucide-react-native/icons/phone";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { Fact } from "@/components/ui/fact";
import { Icon } from "@/components/ui/icon";
import { useIsCramped } from "@/components/ui/use-is-cramped";
import type { Site } from "@/shared/contracts/organisations";
import { formatPhone } from "@/shared/rules/phone";

export function SiteFacts({ site, aside }: { site: Site; aside?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const contact = [site.contactName, site.contactPhone && formatPhone(site.contactPhone)].filter(Boolean).join("\n");
  return (
    <>
      <CardHeading title={site.name} subtitle={site.address} aside={aside} />
      {site.kind === "home" && <Fact icon={House} text={t("organisations.kind.home")} />}
      <Fact
        icon={MapPin}
        text={t("organisations.site.facts", { town: site.town, uf: site.uf, geofenceM: site.geofenceM })}
      />
      {contact ? <Fact icon={Phone} text={contact} /> : null}
    </>
  );
}

function SiteStanding({ site }: { site: Site }): ReactElement | null {
  const { t } = useTranslation();
  const cramped = useIsCramped();
  if (site.archivedAt) return <Badge label={t("organisations.archive.badge")} />;
  if (!site.pointConfirmed) return <Badge tone="waiting" label={t("organisations.site.unconfirmed")} />;
  if (site.kindUnanswered) return <Badge tone="waiting" label={t("organisations.kind.unanswered")} />;
  return cramped ? null : <Icon icon={ChevronRight} tone="quiet" />;
}

/** Opens the site's editor. */
export function SiteCard({ site }: { site: Site }): ReactElement {
  return (
    <Card onPress={() => router.push(`/org/sites/${site.id}`)}>
      <SiteFacts site={site} aside={<SiteStanding site={site} />} />
    </Card>
  );
}
