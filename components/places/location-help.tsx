import MapPinOff from "lucide-react-native/icons/map-pin-off";
import Settings from "lucide-react-native/icons/settings";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Note } from "@/components/ui/note";
import { View } from "@/components/ui/view";
import { type LocationProblem, useLocationSettings } from "@/hooks/location";

interface LocationHelpProps {
  problem: LocationProblem;
  /** Replaces the explanation, which speaks of checking in. */
  text?: string;
  onRetry?: () => void;
}

/** Why there is no position, and the way to the device's settings. A browser cannot open them, so it gets the steps. */
export function LocationHelp({ problem, text, onRetry }: LocationHelpProps): ReactElement {
  const { t } = useTranslation();
  const openSettings = useLocationSettings();
  const [stepsShown, setStepsShown] = useState(false);
  const settingsAction = {
    label: t("places.help.openSettings"),
    onPress: () => (openSettings ? void openSettings(problem) : setStepsShown(true)),
  };
  return (
    <View className="gap-2">
      <Note
        tone="waiting"
        icon={MapPinOff}
        title={t(`places.help.${problem}.title`)}
        text={text ?? t(`places.help.${problem}.text`)}
        action={problem === "timeout" ? undefined : settingsAction}
      />
      {stepsShown && problem !== "timeout" && (
        <Note icon={Settings} title={t("places.help.stepsTitle")} text={t(`places.help.${problem}.steps`)} />
      )}
      {onRetry && <Button small variant="secondary" label={t("places.help.retry")} onPress={onRetry} />}
    </View>
  );
}
