import type { LucideIcon } from "lucide-react-native";
import { memo, type ReactElement } from "react";
import { useColors } from "./theme";
import { useTone, type Tone } from "./tone";
import { View } from "./view";

export type Glyph = LucideIcon;

type Props = { icon: Glyph; size?: 16 | 20 | 24; tone?: Tone; filled?: boolean };

/** Always an ornament: the words beside it, or its button's label, carry the meaning. */
export const Icon = memo(function Icon({ icon: Drawing, size = 20, tone = "ink", filled }: Props): ReactElement {
  const color = useColors()[useTone(tone).role];
  return (
    <View aria-hidden>
      <Drawing size={size} color={color} fill={filled ? color : "none"} />
    </View>
  );
});
