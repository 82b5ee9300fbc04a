import type { ReactElement } from "react";
import mark from "@/assets/mark.json";
import { Path, Rect, Svg } from "./svg";
import { useColors } from "./theme";
import { View } from "./view";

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
