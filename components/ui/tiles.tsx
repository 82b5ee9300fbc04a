import type { ReactElement } from "react";
import { ChoiceGroup } from "./choice-group";
import { classes } from "./classes";
import { Text } from "./text";
import { OnGreen } from "./tone";
import { Touchable } from "./touchable";
import { useIsCramped } from "./use-is-cramped";
import { View } from "./view";

export type Tile = {
  label: string;
  value: string | number;
  /** The one that needs action. */ solid?: boolean;
  onPress?: () => void;
};

const LONGEST_FIGURE = 5;

type Props = {
  tiles: Tile[];
  /** Makes the tiles the tabs of what follows, under this spoken name. The solid one is then the chosen one. */
  tabsLabel?: string;
};

/** Counts sit three to a row and four as two by two. Amounts take a smaller step, two to a row. */
export function Tiles({ tiles, tabsLabel }: Props): ReactElement {
  const cramped = useIsCramped();
  const hasAmounts = tiles.some(({ value }) => String(value).length > LONGEST_FIGURE);
  const paired = hasAmounts || tiles.length > 3;
  const drawn = tiles.map(({ label, value, solid = false, onPress }) => {
    const box = classes(
      "justify-between gap-1 rounded-card border py-3.5 grow web:min-w-min",
      paired ? "basis-[40%] px-3.5 md:basis-[20%]" : "basis-[28%] px-2 min-[360px]:px-3",
      cramped && "basis-full flex-row flex-wrap items-center gap-x-3 px-3.5",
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
      <Touchable
        key={label}
        onPress={onPress}
        className={box}
        {...(tabsLabel && { role: "tab", "aria-selected": solid })}
      >
        {content}
      </Touchable>
    ) : (
      <View key={label} accessible className={box}>
        {content}
      </View>
    );
  });
  const row = "flex-row flex-wrap gap-2.5";
  return tabsLabel ? (
    <ChoiceGroup role="tablist" label={tabsLabel} className={row}>
      {drawn}
    </ChoiceGroup>
  ) : (
    <View className={row}>{drawn}</View>
  );
}
