import BadgeCheck from "lucide-react-native/icons/badge-check";
import MapPinned from "lucide-react-native/icons/map-pinned";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { asHeading } from "@/components/earnings/period";
import { Badge } from "@/components/ui/badge";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import type { Badge as CredentialFacts } from "@/shared/contracts/credential-badge";
import { formatRegistration } from "@/shared/rules/registration";

interface Props {
  badge: CredentialFacts;
  /** The site's state, to mark a registration from another. */
  siteUf?: string;
}

/** What a reviewer checked, and when. */
export function CredentialBadge({ badge, siteUf }: Props): ReactElement {
  const { t } = useTranslation();
  const { category, councilUf, checkedOn, identityOnly } = badge;
  const facts = [
    formatRegistration(badge),
    category && t(`credentials.category.${category}`),
    checkedOn && t("credentials.badge.checkedOn", { checkedOn }),
  ];
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-2">
        {checkedOn ? (
          <Badge
            tone="good"
            icon={BadgeCheck}
            label={t(identityOnly ? "credentials.badge.identity" : "common.status.verified")}
          />
        ) : (
          <Badge tone="bad" label={t("credentials.badge.unverified")} />
        )}
        {siteUf && councilUf && councilUf !== siteUf ? (
          <Badge tone="waiting" icon={MapPinned} label={t("credentials.badge.otherState", { councilUf, siteUf })} />
        ) : null}
      </View>
      <Text tone="quiet">{asHeading(facts.filter(Boolean).join(" · "))}</Text>
    </View>
  );
}
