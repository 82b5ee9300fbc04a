import { vars } from "nativewind";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { Appearance } from "react-native";
import { schemes, type Scheme } from "./colors";
import { View } from "./view";

export type ThemeScopeProps = { scheme: Scheme; followsSystem: boolean; children: ReactNode };

const variables = { light: vars(schemes.light), dark: vars(schemes.dark) };

/** On a phone the variables travel by React context, so they reach modals too. */
export function ThemeScope({ scheme, followsSystem, children }: ThemeScopeProps): ReactElement {
  // The keyboard and the system's pickers take their look from Appearance.
  useEffect(() => Appearance.setColorScheme(followsSystem ? "unspecified" : scheme), [scheme, followsSystem]);
  return (
    <View className="flex-1" style={variables[scheme]}>
      <View className="flex-1 bg-page">{children}</View>
    </View>
  );
}
