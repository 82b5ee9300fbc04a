import Bed from "lucide-react-native/icons/bed";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Zap from "lucide-react-native/icons/zap";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/badge";
import { StatusBadge } from "@/components/ui/status-badge";
import { View } from "@/components/ui/view";
import type { ShiftFit } from "@/shared/contracts/shift-standing";
import type { ApplicationStatus } from "@/shared/rules/vocabulary";

/** A shift's clashes with her own hours, for a wrapping row of badges. */
export function FitBadges({ fit: { clash, longRunMinutes } }: { fit: Partial<ShiftFit> }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {clash && <Badge tone="waiting" icon={CalendarX} label={t(`feed.fit.${clash}`)} />}
      {longRunMinutes ? (
        <Badge tone="waiting" icon={Bed} label={t("feed.fit.longRun", { minutes: longRunMinutes })} />
      ) : null}
    </>
  );
}

interface ShiftBadgesProps {
  urgent: boolean;
  started: boolean;
  applicationStatus?: ApplicationStatus;
  fit?: ShiftFit;
}

export function ShiftBadges({ urgent, started, applicationStatus, fit }: ShiftBadgesProps): ReactElement | null {
  const { t } = useTranslation();
  const standing = applicationStatus === "withdrawn" ? undefined : applicationStatus;
  if (!urgent && !started && !standing && !fit?.clash && !fit?.longRunMinutes) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {urgent && <Badge tone="urgent" icon={Zap} label={t("feed.card.urgent")} />}
      {started && <Badge tone="underway" label={t("feed.card.started")} />}
      {standing && (
        <StatusBadge status={standing} label={standing === "applied" ? t("feed.card.applied") : undefined} />
      )}
      {fit && <FitBadges fit={fit} />}
    </View>
  );
}
