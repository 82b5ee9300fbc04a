import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./text";

type Props = { title: string; subtitle?: string; aside?: ReactNode };

/** A card's first row. The badge or amount drops under the title when both do not fit. */
export function CardHeading({ title, subtitle, aside }: Props): ReactElement {
  return (
    <View className="flex-row flex-wrap items-start gap-x-3 gap-y-2">
      <View className="grow basis-32 gap-0.5">
        <Text variant="lead">{title}</Text>
        {subtitle ? <Text tone="quiet">{subtitle}</Text> : null}
      </View>
      {aside ? <View className="max-w-full items-end gap-1">{aside}</View> : null}
    </View>
  );
}
