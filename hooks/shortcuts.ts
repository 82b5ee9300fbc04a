import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { listenForKeys } from "@/lib/device/keyboard";

export { hasShortcuts } from "@/lib/device/keyboard";

/** Runs an action for each single key, while this screen is the one in front. */
export function useShortcuts(actions: Record<string, (() => void) | undefined>, enabled: boolean): void {
  const inFront = useIsFocused();
  useEffect(() => {
    if (!enabled || !inFront) return undefined;
    return listenForKeys((key) => {
      actions[key]?.();
      return actions[key] !== undefined;
    });
  }, [actions, enabled, inFront]);
}
