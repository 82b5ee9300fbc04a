import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./text";

type Props = {
  title: string;
  subtitle?: string;
  /** A total or a link, at the heading's right. */ aside?: ReactNode;
  children?: ReactNode;
};

export function Section({ title, subtitle, aside, children }: Props): ReactElement {
  return (
    <View className="gap-3 pt-2">
      <View className="gap-0.5">
        <View className="flex-row items-center justify-between gap-3">
          <Text variant="heading" className="shrink">
            {title}
          </Text>
          {aside}
        </View>
        {subtitle ? <Text tone="quiet">{subtitle}</Text> : null}
      </View>
      {children}
    </View>
  );
}
