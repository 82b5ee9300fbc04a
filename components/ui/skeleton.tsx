import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "./view";

/** The outline of cards still on their way. */
export function Skeleton({ count = 3 }: { count?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t("ui.loading")} className="gap-3">
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className="gap-3 rounded-card border border-hairline bg-card p-4">
          <View className="flex-row justify-between">
            <View className="h-5 w-1/2 rounded-tick bg-hairline" />
            <View className="h-5 w-16 rounded-full bg-hairline" />
          </View>
          <View className="h-3 w-3/4 rounded-tick bg-hairline" />
          <View className="h-3 w-2/5 rounded-tick bg-hairline" />
        </View>
      ))}
    </View>
  );
}
