import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { classes } from "./classes";
import { Divider } from "./divider";
import { Icon, type Glyph } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

type Props = {
  label: string;
  description?: string;
  icon?: Glyph;
  aside?: ReactNode;
  destructive?: boolean;
  onPress: () => void;
};

export function LinkRow({ label, description, icon, aside, destructive, onPress }: Props): ReactElement {
  return (
    <Touchable onPress={onPress} className="min-h-14 flex-row items-center gap-3 rounded-card px-3.5 py-2.5">
      {icon && (
        <View
          className={classes(
            "h-9 w-9 items-center justify-center rounded-field",
            destructive ? "bg-bad-tint" : "bg-wash",
          )}
        >
          <Icon icon={icon} tone={destructive ? "bad" : "accent"} />
        </View>
      )}
      <View className="flex-1">
        <Text variant="strong" tone={destructive ? "bad" : "ink"}>
          {label}
        </Text>
        {description ? (
          <Text variant="detail" tone="quiet">
            {description}
          </Text>
        ) : null}
      </View>
      {aside}
      <Icon icon={ChevronRight} tone="quiet" />
    </Touchable>
  );
}

/** One card of link rows, divided by hairlines. */
export function LinkRows({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="rounded-card border border-hairline bg-card">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
