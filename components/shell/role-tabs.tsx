import { Tabs } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TabBar } from "@/components/ui/tab-bar";
import { useIsWide } from "@/components/ui/use-is-wide";
import type english from "@/shared/locales/en/welcome";

type TabName = keyof typeof english.texts.tabs;

interface Props {
  /** Route names, in order, with their icons. Each name has its title under `welcome.tabs`. */
  tabs: [name: TabName, icon: LucideIcon][];
  /** Left out of a phone's bar, which holds five. Another screen must lead to them. */
  railOnly?: TabName[];
}

export function RoleTabs({ tabs, railOnly }: Props): ReactElement {
  const { t } = useTranslation();
  const tabBarPosition = useIsWide() ? "left" : "bottom";
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} railOnly={railOnly} />}
      screenOptions={{ headerShown: false, tabBarPosition }}
    >
      {tabs.map(([name, TabIcon]) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(`welcome.tabs.${name}`),
            tabBarIcon: ({ color, size }) => <TabIcon color={color} size={size} />,
          }}
        />
      ))}
    </Tabs>
  );
}
