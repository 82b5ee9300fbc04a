import type { ReactElement } from "react";
import { barText } from "./bar-text";
import { classes } from "./classes";
import { Text } from "./text";
import { View } from "./view";

const MOST_SHOWN = 99;

/** Sits on the top right corner of its parent, whose label says the count aloud. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  if (count <= 0) return null;
  return (
    <View
      aria-hidden
      className="absolute -right-1.5 -top-1.5 min-w-5 items-center rounded-full border-2 border-page bg-bad px-1"
    >
      <Text variant="badge" tone="inverse" {...barText} className={classes(barText.className, "web:whitespace-nowrap")}>
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Text>
    </View>
  );
}
