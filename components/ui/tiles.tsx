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

/** Counts sit three to a row and four as two by two. Amounts take a smaller step, and wrap as whole tiles. */
export function Tiles({ tiles }: { tiles: Tile[] }): ReactElement {
  const hasAmounts = tiles.some(({ value }) => String(value).length > LONGEST_FIGURE);
  const width = hasAmounts || tiles.length > 3 ? "min-w-[40%] md:min-w-[20%]" : "min-w-[28%]";
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {tiles.map(({ label, value, solid = false, onPress }) => {
        const box = classes(
          "justify-between gap-1 rounded-card border px-3 py-3.5",
          width,
          hasAmounts ? "grow" : "flex-1",
          solid ? "border-hero bg-hero" : "border-hairline bg-card",
        );
        const content = (
          <OnGreen value={solid}>
            <Text variant="detail" tone="quiet" className="font-semibold">
              {label}
            </Text>
            <Text variant={hasAmounts ? "banner" : "figure"}>{value}</Text>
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
