import type { ReactElement } from "react";
import { classes } from "./classes";
import { Icon, type Glyph } from "./icon";
import type { StatusTone } from "./status-tone";
import { Text } from "./text";
import { OnGreen, type Tone } from "./tone";
import { View } from "./view";

const looks: Record<StatusTone | "urgent", { fill: string; ink: Tone }> = {
  good: { fill: "bg-good-tint", ink: "good" },
  waiting: { fill: "bg-waiting-tint", ink: "waiting" },
  underway: { fill: "bg-underway-tint", ink: "underway" },
  bad: { fill: "bg-bad-tint", ink: "bad" },
  neutral: { fill: "border-hairline bg-card", ink: "quiet" },
  urgent: { fill: "bg-bad", ink: "inverse" },
};

type Props = { label: string; tone?: keyof typeof looks; icon?: Glyph };

export function Badge({ label, tone = "neutral", icon }: Props): ReactElement {
  const { fill, ink } = looks[tone];
  // The outer row lets the pill hug its words and still follow its parent's alignment.
  return (
    <View className="max-w-full flex-row">
      <View
        className={classes(
          "shrink flex-row items-center gap-1 self-center rounded-full border border-transparent px-2.5 py-[3px]",
          fill,
        )}
      >
        <OnGreen value={false}>
          {icon && <Icon icon={icon} size={16} tone={ink} />}
          <Text variant="badge" tone={ink} className="shrink">
            {label}
          </Text>
        </OnGreen>
      </View>
    </View>
  );
}
