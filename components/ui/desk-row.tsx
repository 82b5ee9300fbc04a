import type { ReactElement, ReactNode } from "react";
import { classes } from "./classes";
import { asDeskRow } from "./desk-keys";
import { stripes, type Stripe } from "./stripes";
import { Text } from "./text";
import { Tick } from "./tick";
import { Touchable } from "./touchable";
import { View } from "./view";

type Props = {
  title: string;
  /** A quiet line under the title. */
  description?: string;
  /** At the right of the title: an amount, a time or one badge. */
  aside?: ReactNode;
  /** Badges or warnings, which wrap under the words. */
  children?: ReactNode;
  stripe?: Stripe;
  chosen?: boolean;
  /** Absent for a row that is only read. */
  onPress?: () => void;
  /** A checkbox before the row, for acting on many. */
  tick?: { label: string; checked: boolean; onPress: () => void };
  testID?: string;
};

/** A record in two or three lines, for the list of a `SplitView`. */
export function DeskRow(props: Props): ReactElement {
  const { title, description, aside, children, stripe = "neutral", chosen, onPress, tick, testID } = props;
  const body = classes("min-h-12 flex-1 justify-center gap-0.5 rounded-field py-1.5 pr-3", !tick && "pl-3");
  const words = (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="strong" className="shrink">
          {title}
        </Text>
        {typeof aside === "string" ? <Text variant="strong">{aside}</Text> : aside}
      </View>
      {description ? (
        <Text variant="detail" tone="quiet">
          {description}
        </Text>
      ) : null}
      {children ? <View className="flex-row flex-wrap items-center gap-1">{children}</View> : null}
    </>
  );
  return (
    <View
      testID={testID}
      className={classes(
        "flex-row rounded-field border-2 border-l-4",
        chosen ? "border-accent bg-wash" : ["border-y-transparent border-r-transparent bg-card", stripes[stripe]],
      )}
    >
      {tick && (
        <Touchable
          role="checkbox"
          aria-label={tick.label}
          aria-checked={tick.checked}
          onPress={tick.onPress}
          className="w-12 items-center justify-center rounded-field"
        >
          <Tick checked={tick.checked} />
        </Touchable>
      )}
      {onPress ? (
        <Touchable onPress={onPress} className={body} {...asDeskRow} {...(chosen && { "aria-current": true })}>
          {words}
        </Touchable>
      ) : (
        <View className={body}>{words}</View>
      )}
    </View>
  );
}
