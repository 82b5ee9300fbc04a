import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useColors } from "./theme";

/** The hero's green, fading in and out. Reanimated skips the fade when the system asks for less motion. */
export function HeroFill({ shown }: { shown: boolean }): ReactElement {
  const backgroundColor = useColors().hero;
  const fade = useAnimatedStyle(() => ({ opacity: withTiming(shown ? 1 : 0, { duration: 300 }) }));
  return <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor }, fade]} />;
}
