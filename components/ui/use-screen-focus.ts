import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, type RefObject } from "react";
import { Platform, type View } from "react-native";

/**
 * A browser's keyboard focus follows the screen in front, as a phone's screen reader does by itself: to the top of a
 * new screen, and back to the control that led away. A screen behind another cannot be reached. Returns the frame's ref.
 */
export function useScreenFocus(): RefObject<View | null> {
  const frame = useRef<View>(null);
  const lastFocused = useRef<HTMLElement>(null);
  const inFront = useIsFocused();

  useEffect(() => {
    if (Platform.OS !== "web") return undefined;
    const screen = frame.current as unknown as HTMLElement;
    screen.inert = !inFront;
    if (!inFront) return undefined;

    const held = document.activeElement;
    const isAdrift = !held || held === document.body || held.closest("[inert], [aria-hidden=true]");
    if (isAdrift) (lastFocused.current?.isConnected ? lastFocused.current : screen).focus({ preventScroll: true });

    const remember = ({ target }: FocusEvent): void => void (lastFocused.current = target as HTMLElement);
    screen.addEventListener("focusin", remember);
    return () => screen.removeEventListener("focusin", remember);
  }, [inFront]);

  return frame;
}
