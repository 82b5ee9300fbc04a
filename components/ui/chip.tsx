import type { ReactElement } from "react";
import { classes } from "./classes";
import { Icon, type Glyph } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

type Props = {
  label: string;
  chosen: boolean;
  onPress: () => void;
  icon?: Glyph;
  /** A checkbox toggles, a radio is one of a set, and a button opens a choice elsewhere. */
  role?: "checkbox" | "radio" | "button";
};

export function Chip({ label, chosen, onPress, icon, role = "checkbox" }: Props): ReactElement {
  const tone = chosen ? "white" : "ink";
  return (
    <Touchable
      role={role}
      aria-checked={role === "button" ? undefined : chosen}
      onPress={onPress}
      className={classes(
        "min-h-12 min-w-14 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-3.5",
        chosen ? "border-brand bg-brand" : "border-hairline bg-card",
      )}
    >
      {icon && <Icon icon={icon} size={16} tone={tone} />}
      <Text variant="strong" tone={tone} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
