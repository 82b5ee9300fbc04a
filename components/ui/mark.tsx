import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import mark from "@/assets/mark.json";
import { useColors } from "./theme";

/** The place, the care and the hour: a map pin holding a cross, whose arms are a clock's hands. */
export function Mark({ size = 96 }: { size?: number }): ReactElement {
  const { hero, white, gold } = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${mark.side} ${mark.side}`}>
        <Rect width={mark.side} height={mark.side} rx={mark.corner} fill={hero} />
        <Path d={mark.pin} fill={white} />
        <Path d={mark.cross} fill={hero} />
        <Path d={mark.hands} fill="none" stroke={gold} strokeWidth={3.5} strokeLinecap="round" strokeLinejoin="round" />
      </Svg>
    </View>
  );
}
