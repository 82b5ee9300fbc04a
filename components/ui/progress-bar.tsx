import { useContext, type ReactElement } from "react";
import { classes } from "./classes";
import { ProgressFill } from "./progress-fill";
import { useColors } from "./theme";
import { OnGreen } from "./tone";
import { View } from "./view";

/** `value` runs from 0 to 1. The label is spoken, not shown. */
export function ProgressBar({ value, label }: { value: number; label: string }): ReactElement {
  const colors = useColors();
  const onGreen = useContext(OnGreen);
  const percent = Math.round(Math.min(Math.max(value, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={classes("h-1.5 overflow-hidden rounded-full", onGreen ? "bg-rule" : "bg-hairline")}
    >
      <ProgressFill percent={percent} color={onGreen ? colors.white : colors.accent} />
    </View>
  );
}
