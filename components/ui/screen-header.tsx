import { router } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, useWindowDimensions, View } from "react-native";
import { IconButton } from "./icon-button";
import { SystemBack } from "./system-back";
import { Text } from "./text";

export type ScreenHeaderProps = {
  title?: string;
  subtitle?: string;
  /** `true` goes back, or home when the screen was opened from a link. Android's back button calls a function too. */
  back?: boolean | (() => void);
  /** Icon buttons at the right. */
  actions?: ReactNode;
};

const ROOMY_WIDTH = 600;

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function ScreenHeader({ title, subtitle, back, actions }: ScreenHeaderProps): ReactElement | null {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  if (!title && !back && !actions) return null;
  // Between buttons on both sides, a phone has no room for a long Portuguese word.
  const titleBelow = Boolean(back && actions) && width < ROOMY_WIDTH;
  const heading = title ? <Text variant="title">{title}</Text> : null;
  return (
    <View className="gap-1 pb-1">
      <View className="min-h-12 flex-row items-center gap-3">
        {back && <IconButton icon={ChevronLeft} label={t("ui.back")} onPress={back === true ? goBack : back} />}
        {typeof back === "function" && Platform.OS === "android" && <SystemBack onPress={back} />}
        <View className="flex-1">{!titleBelow && heading}</View>
        {actions ? <View className="flex-row items-center gap-2">{actions}</View> : null}
      </View>
      {titleBelow && <View className="pt-2">{heading}</View>}
      {subtitle ? (
        <Text tone="quiet" className={back && !titleBelow ? "pt-1" : undefined}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}
