import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Platform, Pressable, ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { classes } from "./classes";
import { IconButton } from "./icon-button";
import { KeyboardRoom } from "./keyboard-room";
import { Text } from "./text";
import { SheetToast } from "./toast";
import { OnGreen } from "./tone";
import { useIsCramped } from "./use-is-cramped";
import { useIsWide } from "./use-is-wide";
import { View } from "./view";

type Props = { visible: boolean; title: string; onClose: () => void; children?: ReactNode; footer?: ReactNode };

/** Rises from the bottom of a phone and sits in the middle of a desk. Android's back, Escape and the backdrop close it. */
export function Sheet({ visible, title, onClose, children, footer }: Props): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const pinned = !useIsCramped();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={Platform.OS === "web" ? "none" : "fade"}
      onRequestClose={onClose}
    >
      <OnGreen value={false}>
        <View className="flex-1 bg-scrim">
          <KeyboardRoom>
            <View
              className={classes("flex-1 items-center", isWide ? "justify-center pb-6" : "justify-end")}
              style={{ paddingTop: insets.top + 24 }}
            >
              <View
                accessibilityViewIsModal
                onAccessibilityEscape={onClose}
                className={classes(
                  "z-10 w-full max-w-sheet shrink bg-page",
                  isWide ? "rounded-hero border border-hairline" : "rounded-t-hero border-t border-hairline",
                )}
                style={{ paddingBottom: isWide ? 0 : insets.bottom }}
              >
                <View className="flex-row items-center gap-3 px-4 pb-2 pt-4">
                  <Text variant="heading" className={classes("flex-1", pinned && "text-banner")}>
                    {title}
                  </Text>
                  <IconButton icon={X} label={t("ui.close")} onPress={onClose} />
                </View>
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  className="grow-0"
                  contentContainerClassName="gap-4 px-4 pb-4 pt-1"
                >
                  {children}
                  {!pinned && footer}
                </ScrollView>
                {pinned && footer ? <View className="gap-2 border-t border-hairline px-4 py-3">{footer}</View> : null}
              </View>
              <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0 web:cursor-default" />
            </View>
          </KeyboardRoom>
          <SheetToast onClose={onClose} />
        </View>
      </OnGreen>
    </Modal>
  );
}
