import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatNumber } from "@/shared/locales/format";
import { Icon } from "./icon";
import { Text } from "./text";
import { View } from "./view";

/** An average with its `count` of ratings, or one rating's stars without it. Unrated reads "New", never zero. */
export function Stars({ value, count }: { value: number | null | undefined; count?: number }): ReactElement {
  const { t, i18n } = useTranslation();
  if (!value || count === 0) {
    return (
      <View className="flex-row items-center gap-1">
        <Icon icon={Star} size={16} tone="quiet" />
        <Text variant="label" tone="quiet">
          {t("ui.unrated")}
        </Text>
      </View>
    );
  }
  if (count === undefined) {
    return (
      <View accessible role="img" aria-label={t("ui.stars", { count: value })} className="flex-row gap-0.5">
        {[1, 2, 3, 4, 5].map((star) => (
          <Icon key={star} icon={Star} size={16} tone="gold" filled={star <= Math.round(value)} />
        ))}
      </View>
    );
  }
  const average = formatNumber(value, i18n.language, 1);
  return (
    <View accessible role="img" aria-label={t("ui.rated", { average, count })} className="flex-row items-center gap-1">
      <Icon icon={Star} size={16} tone="gold" filled />
      <Text variant="strong">{average}</Text>
      <Text tone="quiet">{`(${count})`}</Text>
    </View>
  );
}
