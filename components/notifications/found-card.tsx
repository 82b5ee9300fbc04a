import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { standingTones } from "@/components/cover/standing-tones";
import { CredentialBadge } from "@/components/credentials/credential-badge";
import { InviteButton } from "@/components/notifications/invite-button";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { Fact } from "@/components/ui/fact";
import { Stars } from "@/components/ui/stars";
import type { FoundProfessional } from "@/shared/contracts/professional-search";

type Props = { professional: FoundProfessional; siteUf: string; shiftId?: string; preConfirmed: boolean };

export function FoundCard({ professional, siteUf, ...invitation }: Props): ReactElement {
  const { t } = useTranslation();
  const { name, specialties, badges, ratingAvg, ratingCount, withinKm, standing } = professional;
  return (
    <Card>
      <CardHeading
        title={name}
        subtitle={specialties.map((specialty) => t(`common.specialty.${specialty}`)).join(", ")}
        aside={<Stars value={ratingAvg} count={ratingCount} />}
      />
      {badges.map((badge, index) => (
        <CredentialBadge key={index} badge={badge} siteUf={siteUf} />
      ))}
      <Fact icon={MapPin} text={t("alerts.livesWithin", { km: withinKm })} />
      {standing ? (
        <Badge tone={standingTones[standing]} label={t(`alerts.standing.${standing}`)} />
      ) : (
        <InviteButton professional={professional} {...invitation} />
      )}
    </Card>
  );
}
