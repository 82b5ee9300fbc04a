import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RatingsLink } from "@/components/ratings/ratings-link";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { StatusBadge } from "@/components/ui/status-badge";
import { Text } from "@/components/ui/text";
import { useIsCramped } from "@/components/ui/use-is-cramped";
import { View } from "@/components/ui/view";
import { useMe } from "@/hooks/accounts";
import type { ProfessionalProfile } from "@/shared/contracts/accounts";

function initialsOf(name: string): string {
  const words = name.split(/\s+/);
  return [words[0], words.slice(1).at(-1)]
    .map((word = "") => [...word][0])
    .join("")
    .toUpperCase();
}

function Standing({ profile: { verification, credentialStatus } }: { profile: ProfessionalProfile }): ReactElement {
  const { t } = useTranslation();
  const lapsed = credentialStatus === "expired" || credentialStatus === "suspended";
  const status = verification !== "verified" && lapsed ? credentialStatus : verification;
  return <StatusBadge status={status} label={t(`settings.standing.${status}`)} />;
}

export function IdentityCard(): ReactElement {
  const { t } = useTranslation();
  const { user, professional, organisation } = useMe();
  const cramped = useIsCramped();
  const rated = professional ?? organisation;
  return (
    <Card>
      <View className="flex-row items-center gap-4">
        {!cramped && (
          <View aria-hidden className="h-16 w-16 items-center justify-center rounded-full bg-brand">
            <Text variant="figure" tone="white">
              {initialsOf(user.name)}
            </Text>
          </View>
        )}
        <View className="flex-1 gap-0.5">
          <Text variant="heading">{user.name}</Text>
          {organisation && <Text variant="strong">{organisation.legalName}</Text>}
        </View>
      </View>
      <Text tone="quiet">{user.email}</Text>
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        {professional ? <Standing profile={professional} /> : <Badge label={t(`settings.role.${user.role}`)} />}
        {organisation?.suspendedAt && <StatusBadge status="suspended" />}
        {rated && <RatingsLink {...rated} target={professional ? "professional" : "organisation"} />}
      </View>
    </Card>
  );
}
