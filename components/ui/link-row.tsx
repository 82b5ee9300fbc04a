import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import { classes } from "./classes";
import { Divider } from "./divider";
import { Icon, type Glyph } from "./icon";
import { RowWords } from "./row-words";
import { Touchable } from "./touchable";
import { useIsCramped } from "./use-is-cramped";
import { View } from "./view";

type Props = {
  label: string;
  description?: string;
  icon?: Glyph;
  aside?: ReactNode;
  destructive?: boolean;
  onPress: () => void;
};

export function LinkRow({ label, description, icon, aside, destructive, onPress }: Props): ReactElement {
  const cramped = useIsCramped();
  return (
    <Touchable onPress={onPress} className="min-h-14 flex-row items-center gap-3 rounded-card px-3.5 py-2.5">
      {icon && !cramped && (
        <View
          className={classes(
            "h-9 w-9 items-center justify-center rounded-field",
            destructive ? "bg-bad-tint" : "bg-wash",
          )}
        >
          <Icon icon={icon} tone={destructive ? "bad" : "accent"} />
        </View>
      )}
      <RowWords strong label={label} description={description} tone={destructive ? "bad" : "ink"}>
        {cramped && aside ? <View className="items-start">{aside}</View> : null}
      </RowWords>
      {!cramped && aside}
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
