import { router, type Href } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, useWindowDimensions } from "react-native";
import { IconButton } from "./icon-button";
import { SystemBack } from "./system-back";
import { Text } from "./text";
import { useIsCramped } from "./use-is-cramped";
import { usePageTitle } from "./use-page-title";
import { View } from "./view";

export type ScreenHeaderProps = {
  title?: string;
  subtitle?: string;
  /** `true` goes back, or home when the screen was opened from a link. Android's back button calls a function too. */
  back?: boolean | (() => void);
  /** Icon buttons at the right. */
  actions?: ReactNode;
};

const SMALL_PHONE_WIDTH = 360;

/** Returns to the screen before, or goes to `otherwise` when this one was opened from a link. */
export function leaveScreen(otherwise: Href = "/"): void {
  if (router.canGoBack()) router.back();
  else router.replace(otherwise);
}

export function ScreenHeader({ title, subtitle, back, actions }: ScreenHeaderProps): ReactElement | null {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const cramped = useIsCramped();
  usePageTitle(title);
  if (!title && !back && !actions) return null;
  const titleBelow = Boolean(back) && cramped;
  // Between buttons on both sides, a small phone has no room for a long Portuguese word at full size.
  const squeezed = Boolean(back && actions) && !cramped && width < SMALL_PHONE_WIDTH;
  const heading = title ? (
    <Text variant="title" className={squeezed ? "text-banner" : undefined}>
      {title}
    </Text>
  ) : null;
  return (
    <View className="gap-1 pb-1">
      <View className="min-h-12 flex-row items-center gap-3">
        {back && <IconButton icon={ChevronLeft} label={t("ui.back")} onPress={back === true ? leaveScreen : back} />}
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
