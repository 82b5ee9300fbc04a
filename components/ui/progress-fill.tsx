import type { ReactElement } from "react";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

export type ProgressFillProps = { percent: number; color: string };

export function ProgressFill({ percent, color }: ProgressFillProps): ReactElement {
  const growth = useAnimatedStyle(() => ({ width: withTiming<`${number}%`>(`${percent}%`, { duration: 300 }) }));
  return <Animated.View style={[{ height: "100%", backgroundColor: color }, growth]} />;
}
