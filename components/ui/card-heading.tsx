import type { ReactElement, ReactNode } from "react";
import { classes } from "./classes";
import { Text } from "./text";
import { useIsCramped } from "./use-is-cramped";
import { View } from "./view";

/** The aside drops under the words when both do not fit. */
function Line({ aside, children }: { aside: ReactNode; children: ReactNode }): ReactElement {
  const cramped = useIsCramped();
  return (
    <View className="flex-row flex-wrap items-start gap-x-3 gap-y-1.5">
      <View className={classes("grow gap-0.5", cramped ? "basis-full" : "basis-32")}>{children}</View>
      {aside ? <View className="max-w-full">{aside}</View> : null}
    </View>
  );
}

type Props = {
  title: string;
  subtitle?: string;
  /** An amount or a badge, at the top right. */
  aside?: ReactNode;
  /** A second one, beside the subtitle. */
  subAside?: ReactNode;
};

/** A card's first rows. */
export function CardHeading({ title, subtitle, aside, subAside }: Props): ReactElement {
  const name = <Text variant="lead">{title}</Text>;
  const detail = subtitle ? <Text tone="quiet">{subtitle}</Text> : null;
  if (!subAside) {
    return (
      <Line aside={aside}>
        {name}
        {detail}
      </Line>
    );
  }
  return (
    <View className="gap-1">
      <Line aside={aside}>{name}</Line>
      <Line aside={subAside}>{detail}</Line>
    </View>
  );
}
