import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo, Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";
import { Icon } from "./icon";
import { Text } from "./text";

type Toast = { text: string; tone: "success" | "error" };

const SHOWN_MS = 4000;
/** Clears the tab bar and a pinned button. */
const LIFT = 88;

const useToast = create<{ toast?: Toast }>(() => ({}));

/** Says that something is done. A failure that needs correcting belongs in a Note beside its cause. */
export function showToast(text: string, tone: Toast["tone"] = "success"): void {
  useToast.setState({ toast: { text, tone } });
  if (Platform.OS === "web") return;
  AccessibilityInfo.announceForAccessibility(text);
  void notificationAsync(tone === "success" ? NotificationFeedbackType.Success : NotificationFeedbackType.Error);
}

export function ToastHost(): ReactElement {
  const { toast } = useToast();
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => useToast.setState({ toast: undefined }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  // The region stays mounted: a screen reader announces changes only in one that it already knows.
  return (
    <View
      role="status"
      className="absolute inset-x-0 items-center px-4"
      style={{ bottom: bottom + LIFT, pointerEvents: "none" }}
    >
      {toast && (
        <View className="max-w-full flex-row items-center gap-2.5 rounded-control bg-ink px-4 py-3">
          <Icon icon={toast.tone === "success" ? CircleCheck : CircleAlert} tone="inverse" />
          <Text variant="label" tone="inverse" className="shrink">
            {toast.text}
          </Text>
        </View>
      )}
    </View>
  );
}
