import BatteryWarning from "lucide-react-native/icons/battery-warning";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertsPrompt } from "@/components/notifications/alerts-prompt";
import { Button } from "@/components/ui/button";
import { Note } from "@/components/ui/note";
import { Sheet } from "@/components/ui/sheet";
import { SwitchRow } from "@/components/ui/switch-row";
import { Text } from "@/components/ui/text";
import { useAlertPermission } from "@/hooks/alerts";
import { availableHours, useAvailableNow, useHindrances } from "@/hooks/reach";

function Durations({ onChoose }: { onChoose: (hours: number) => void }): ReactElement {
  const { t } = useTranslation();
  const { permission } = useAlertPermission();
  const { batterySaving, openSetting } = useHindrances();
  // The service would run, and she would believe herself reachable, with nothing able to ring.
  if (permission !== "granted") return <AlertsPrompt explainBlocked />;
  return (
    <>
      {availableHours.map((hours) => (
        <Button
          key={hours}
          variant="secondary"
          label={t("reach.available.forHours", { hours })}
          onPress={() => onChoose(hours)}
        />
      ))}
      {batterySaving && (
        <Note
          icon={BatteryWarning}
          text={t("reach.batterySaving.text")}
          action={{ label: t("reach.batterySaving.action"), onPress: () => openSetting("batterySaving") }}
        />
      )}
    </>
  );
}

/** The switch that keeps alerts coming to a closed app. Only Android has it, and elsewhere this draws nothing. */
export function AvailableNow(): ReactElement | null {
  const { t } = useTranslation();
  const { supported, until, start, failed, stop } = useAvailableNow();
  const [choosing, setChoosing] = useState(false);
  if (!supported) return null;

  function choose(hours: number): void {
    setChoosing(false);
    start(hours);
  }

  return (
    <>
      <SwitchRow
        label={t("reach.available.title")}
        hint={until ? t("reach.available.on", { time: until }) : t("reach.available.off")}
        error={failed ? t("reach.available.failed") : undefined}
        value={until !== undefined}
        onChange={(on) => (on ? setChoosing(true) : stop())}
      />
      <Sheet visible={choosing} title={t("reach.available.howLong")} onClose={() => setChoosing(false)}>
        <Text tone="quiet">{t("reach.available.explanation")}</Text>
        <Durations onChoose={choose} />
      </Sheet>
    </>
  );
}
