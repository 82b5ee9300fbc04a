import type { ReactElement } from "react";
import { Icon, type Glyph } from "./icon";
import { Text } from "./text";
import type { Tone } from "./tone";
import { useIsCramped } from "./use-is-cramped";
import { View } from "./view";

/** One detail line of a card: a small icon and a few words. */
export function Fact({ icon, text, tone = "quiet" }: { icon: Glyph; text: string; tone?: Tone }): ReactElement {
  return (
    <View className="flex-row gap-1.5">
      <View className={useIsCramped() ? "pt-2.5" : "pt-0.5"}>
        <Icon icon={icon} size={16} tone={tone} />
      </View>
      <Text tone={tone} className="shrink">
        {text}
      </Text>
    </View>
  );
}
