import type { ReactElement } from "react";
import { View } from "react-native";
import type { ProgressFillProps } from "./progress-fill";

export function ProgressFill({ percent, color }: ProgressFillProps): ReactElement {
  return (
    <View
      className="h-full transition-[width] duration-300 motion-reduce:transition-none"
      style={{ width: `${percent}%`, backgroundColor: color }}
    />
  );
}
