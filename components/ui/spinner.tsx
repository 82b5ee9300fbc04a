import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useColors } from "./theme";
import { useTone, type Tone } from "./tone";

export function Spinner({ tone = "accent" }: { tone?: Tone }): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t("ui.loading")} color={useColors()[useTone(tone).role]} />;
}
