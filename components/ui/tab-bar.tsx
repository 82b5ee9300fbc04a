import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { barText } from "./bar-text";
import { ChoiceGroup } from "./choice-group";
import { classes } from "./classes";
import { CountBadge } from "./count-badge";
import { Mark } from "./mark";
import { Text } from "./text";
import { useColors } from "./theme";
import { Touchable } from "./touchable";
import { useIsWide } from "./use-is-wide";
import { View } from "./view";

type TabProps = Omit<BottomTabBarProps, "insets"> & {
  route: BottomTabBarProps["state"]["routes"][number];
  inRail: boolean;
};

function Tab({ state, descriptors, navigation, route, inRail }: TabProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { title = route.name, tabBarIcon, tabBarBadge } = descriptors[route.key]?.options ?? {};
  const focused = state.routes[state.index]?.key === route.key;
  const count = Number(tabBarBadge ?? 0);

  function open(): void {
    const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (!focused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <Touchable
      role="tab"
      aria-selected={focused}
      aria-label={count > 0 ? t("ui.labelled", { label: title, value: count }) : title}
      onPress={open}
      className={classes(
        "items-center rounded-control",
        inRail
          ? ["min-h-12 flex-row gap-2 px-2", focused && "bg-wash"]
          : "min-h-[62px] min-w-[18%] shrink grow justify-center gap-1 px-0.5",
      )}
    >
      <View aria-hidden className="w-9 items-center">
        {tabBarIcon?.({ focused, color: focused ? colors.accent : colors.quiet, size: 24 })}
        <CountBadge count={count} />
      </View>
      <Text
        variant={inRail ? "label" : "detail"}
        tone={focused ? "accent" : "quiet"}
        numberOfLines={1}
        {...barText}
        className={classes("max-w-full shrink", !inRail && barText.className, focused ? "font-bold" : "font-medium")}
      >
        {title}
      </Text>
    </Touchable>
  );
}

/** A bar on a phone and a rail on a desk, where the navigator's `tabBarPosition` must be "left". */
export function TabBar({ insets, railOnly, ...tabs }: BottomTabBarProps & { railOnly?: string[] }): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const items = tabs.state.routes
    .filter(({ name }) => isWide || !railOnly?.includes(name))
    .map((route) => <Tab key={route.key} {...tabs} route={route} inRail={isWide} />);
  if (!isWide) {
    return (
      <View
        role="navigation"
        className="border-t border-hairline bg-page"
        style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
      >
        <ChoiceGroup role="tablist" className="flex-row">
          {items}
        </ChoiceGroup>
      </View>
    );
  }
  return (
    <View
      role="navigation"
      className="border-r border-hairline bg-card"
      style={{ paddingTop: insets.top, paddingLeft: insets.left }}
    >
      <View className="min-w-56 gap-6 px-3 pt-7">
        <View className="h-12 flex-row items-center gap-2.5 px-2">
          <Mark size={36} />
          <Text variant="banner" tone="accent">
            {t("common.appName")}
          </Text>
        </View>
        <ChoiceGroup role="tablist" className="gap-1">
          {items}
        </ChoiceGroup>
      </View>
    </View>
  );
}
