import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext, type ReactElement, type ReactNode } from "react";
import { Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Column } from "./column";
import { KeyboardRoom } from "./keyboard-room";
import { SkipToTabs } from "./skip-to-tabs";
import { InDetailPane } from "./split-view";
import { useIsWide } from "./use-is-wide";
import { useScreenFocus } from "./use-screen-focus";
import { View } from "./view";

export type ScreenFrameProps = { /** Pinned under the scrolling content. */ footer?: ReactNode; wide?: boolean };

/** Keeps a screen clear of the notch, the home bar and the keyboard. */
export function ScreenFrame({ footer, wide, children }: ScreenFrameProps & { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const frame = useScreenFocus();
  const isWide = useIsWide();
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const inDetailPane = useContext(InDetailPane);
  // The tab bar already covers the inset of the edge that it stands on.
  const safeArea = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: inTabs && !isWide ? 0 : insets.bottom,
    paddingLeft: inTabs && isWide ? 0 : insets.left,
  };
  return (
    <View
      ref={frame}
      tabIndex={-1}
      role={inDetailPane ? undefined : "main"}
      className="flex-1 bg-page"
      style={safeArea}
    >
      {Platform.OS === "web" && inTabs && !isWide && <SkipToTabs />}
      <KeyboardRoom>
        {children}
        {footer ? (
          <View className="border-t border-hairline">
            <Column wide={wide} className="gap-2 py-3">
              {footer}
            </Column>
          </View>
        ) : null}
      </KeyboardRoom>
    </View>
  );
}
