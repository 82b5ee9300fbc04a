import { DarkTheme, DefaultTheme, ThemeProvider as NavigationTheme } from "@react-navigation/native";
import type { ReactElement } from "react";
import { DemoStrip } from "@/components/demo/demo-strip";
import { ConnectionBanner } from "@/components/shell/connection-banner";
import { ScreenStack } from "@/components/shell/screen-stack";
import { SignedInWork } from "@/components/shell/signed-in-work";
import { useColors, useScheme } from "@/components/ui/theme";
import { ToastHost } from "@/components/ui/toast";
import { View } from "@/components/ui/view";
import { useSession } from "@/lib/session";

/** What surrounds every screen. */
export function AppFrame(): ReactElement {
  const signedIn = useSession((session) => session.account !== undefined);
  const { page, ink, hairline, accent } = useColors();
  const base = useScheme() === "dark" ? DarkTheme : DefaultTheme;
  const colors = { ...base.colors, background: page, card: page, text: ink, border: hairline, primary: accent };
  return (
    <NavigationTheme value={{ ...base, colors }}>
      <View className="flex-1 bg-page">
        <DemoStrip>
          <ConnectionBanner>
            <ScreenStack />
          </ConnectionBanner>
        </DemoStrip>
        <ToastHost />
        {signedIn && <SignedInWork />}
      </View>
    </NavigationTheme>
  );
}
