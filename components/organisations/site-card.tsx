import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import MapPin from "lucide-react-native/icons/map-pin";
import Phone from "lucide-react-native/icons/phone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { Fact } from "@/components/ui/fact";
import { Icon } from "@/components/ui/icon";
import { useIsCramped } from "@/components/ui/use-is-cramped";
import type { Site } from "@/shared/contracts/organisations";
import { formatPhone } from "@/shared/rules/phone";

/** Opens the site's editor. */
export function SiteCard({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation();
  const cramped = useIsCramped();
  const contact = [site.contactName, site.contactPhone && formatPhone(site.contactPhone)].filter(Boolean).join("\n");
  return (
    <Card onPress={() => router.push(`/org/sites/${site.id}`)}>
      <CardHeading
        title={site.name}
        subtitle={site.address}
        aside={
          site.pointConfirmed ? (
            !cramped && <Icon icon={ChevronRight} tone="quiet" />
          ) : (
            <Badge tone="waiting" label={t("organisations.site.unconfirmed")} />
          )
        }
      />
      <Fact
        icon={MapPin}
        text={t("organisations.site.facts", { town: site.town, uf: site.uf, geofenceM: site.geofenceM })}
      />
      {contact ? <Fact icon={Phone} text={contact} /> : null}
    </Card>
  );
}
