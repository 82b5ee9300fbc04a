import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Text } from "./text";
import { useColors } from "./theme";
import { View } from "./view";

/** The brand's welcome: green into deep green, over a gold edge. */
export function Banner({ eyebrow, title, text }: { eyebrow?: string; title: string; text?: string }): ReactElement {
  const { hero, deep } = useColors();
  return (
    <View className="overflow-hidden rounded-control bg-deep">
      <LinearGradient colors={[hero, deep]} start={[0, 0]} end={[1, 1]} style={StyleSheet.absoluteFill} />
      <View className="gap-1 p-4">
        {eyebrow ? (
          <Text variant="caps" tone="pale">
            {eyebrow}
          </Text>
        ) : null}
        <Text variant="banner" tone="white">
          {title}
        </Text>
        {text ? <Text tone="pale">{text}</Text> : null}
      </View>
      <View className="h-1 bg-gold" />
    </View>
  );
}
