import type { ReactElement } from "react";
import { Path, Rect, Svg } from "@/components/ui/svg";
import { View } from "@/components/ui/view";
import { palette } from "@/theme.config";

const quietModules = 4;

/** Dark on white in either theme, which is what every reader expects. */
export function QrCode({ rows, label }: { rows: string[]; label: string }): ReactElement {
  const side = rows.length + 2 * quietModules;
  const runs = rows.flatMap((row, y) =>
    [...row.matchAll(/1+/g)].map(
      ({ index, 0: run }) => `M${index + quietModules} ${y + quietModules}h${run.length}v1h-${run.length}z`,
    ),
  );
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="aspect-square w-64 max-w-full self-center overflow-hidden rounded-control"
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${side} ${side}`}>
        <Rect width={side} height={side} fill={palette.white.light} />
        <Path d={runs.join("")} fill={palette.ink.light} />
      </Svg>
    </View>
  );
}
