import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ProgressBar } from "./progress-bar";
import { Text } from "./text";
import { View } from "./view";

/** `step` counts from 1. */
export function StepProgress({ step, total }: { step: number; total: number }): ReactElement {
  const { t } = useTranslation();
  const label = t("ui.step", { step, total });
  return (
    <View className="gap-2">
      <View className="flex-row justify-between">
        <Text variant="strong">{label}</Text>
        <Text tone="quiet">{`${Math.round((step / total) * 100)}%`}</Text>
      </View>
      <ProgressBar value={step / total} label={label} />
    </View>
  );
}
