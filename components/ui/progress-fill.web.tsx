import type { ReactElement } from "react";
import type { ProgressFillProps } from "./progress-fill";
import { View } from "./view";

export function ProgressFill({ percent, color }: ProgressFillProps): ReactElement {
  return (
    <View
      className="h-full transition-[width] duration-300 motion-reduce:transition-none"
      style={{ width: `${percent}%`, backgroundColor: color }}
    />
  );
}
