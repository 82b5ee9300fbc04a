import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import mark from "@/assets/mark.json";
import { useColors } from "./theme";

/** Care, at a place: a map pin holding a gold cross. */
export function Mark({ size = 96 }: { size?: number }): ReactElement {
  const { hero, white, gold } = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${mark.side} ${mark.side}`}>
        <Rect width={mark.side} height={mark.side} rx={mark.corner} fill={hero} />
        <Path d={mark.pin} fill={white} />
        <Path d={mark.cross} fill={gold} />
      </Svg>
    </View>
  );
}
