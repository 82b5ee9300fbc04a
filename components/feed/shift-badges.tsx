import Zap from "lucide-react-native/icons/zap";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/badge";
import { StatusBadge } from "@/components/ui/status-badge";
import { View } from "@/components/ui/view";
import type { ApplicationStatus } from "@/shared/rules/vocabulary";

interface ShiftBadgesProps {
  urgent: boolean;
  started: boolean;
  applicationStatus?: ApplicationStatus;
}

export function ShiftBadges({ urgent, started, applicationStatus }: ShiftBadgesProps): ReactElement | null {
  const { t } = useTranslation();
  const standing = applicationStatus === "withdrawn" ? undefined : applicationStatus;
  if (!urgent && !started && !standing) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {urgent && <Badge tone="urgent" icon={Zap} label={t("feed.card.urgent")} />}
      {started && <Badge tone="underway" label={t("feed.card.started")} />}
      {standing && (
        <StatusBadge status={standing} label={standing === "applied" ? t("feed.card.applied") : undefined} />
      )}
    </View>
  );
}
