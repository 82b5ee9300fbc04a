import type { ReactElement } from "react";
import { View } from "react-native";
import { classes } from "./classes";
import { Text } from "./text";
import { OnGreen } from "./tone";
import { Touchable } from "./touchable";

export type Tile = {
  label: string;
  value: string | number;
  /** The one that needs action. */ solid?: boolean;
  onPress?: () => void;
};

const LONGEST_FIGURE = 5;

/** Counts sit three to a row and four as two by two. Amounts take a smaller step, two to a row. */
export function Tiles({ tiles }: { tiles: Tile[] }): ReactElement {
  const hasAmounts = tiles.some(({ value }) => String(value).length > LONGEST_FIGURE);
  const paired = hasAmounts || tiles.length > 3;
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {tiles.map(({ label, value, solid = false, onPress }) => {
        const box = classes(
          "justify-between gap-1 rounded-card border py-3.5 grow web:min-w-min",
          paired ? "basis-[40%] px-3.5 md:basis-[20%]" : "basis-[28%] px-2 min-[360px]:px-3",
          solid ? "border-hero bg-hero" : "border-hairline bg-card",
        );
        const content = (
          <OnGreen value={solid}>
            <Text variant="detail" tone="quiet" className="font-semibold">
              {label}
            </Text>
            <Text variant={hasAmounts ? "banner" : "figure"} numberOfLines={1} adjustsFontSizeToFit>
              {value}
            </Text>
          </OnGreen>
        );
        return onPress ? (
          <Touchable key={label} onPress={onPress} className={box}>
            {content}
          </Touchable>
        ) : (
          <View key={label} accessible className={box}>
            {content}
          </View>
        );
      })}
    </View>
  );
}
