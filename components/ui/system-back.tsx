import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { BackHandler } from "react-native";

/** Takes Android's back button while its screen is in front. The navigator knows nothing of steps within one screen. */
export function SystemBack({ onPress }: { onPress: () => void }): null {
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [focused, onPress]);
  return null;
}
