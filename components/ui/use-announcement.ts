import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Has VoiceOver say each new text. Browsers and Android read a live region by themselves; iOS has no such thing. */
export function useAnnouncement(text: string | false | undefined): void {
  useEffect(() => {
    if (text && Platform.OS === "ios") AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
}
