import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { Keyboard, KeyboardAvoidingView, Platform } from "react-native";
import { View } from "./view";

/** Android reports a closed keyboard as standing one status bar above the bottom, which would leave a gap that high. */
function useAvoiding(): boolean {
  const [avoiding, setAvoiding] = useState(Platform.OS !== "android");
  useEffect(() => {
    if (Platform.OS !== "android") return undefined;
    const subscriptions = [
      Keyboard.addListener("keyboardDidShow", () => setAvoiding(true)),
      Keyboard.addListener("keyboardDidHide", () => setAvoiding(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return avoiding;
}

/** Shrinks its content to the room above the keyboard. Android draws edge to edge, so it needs this as iOS does. */
export function KeyboardRoom({ children }: { children: ReactNode }): ReactElement {
  const frame = useRef<View>(null);
  const avoiding = useAvoiding();
  // KeyboardAvoidingView measures from its parent, and would be out by whatever stands above the screen.
  const [top, setTop] = useState(0);
  // Not measureInWindow: on Android that starts under the status bar, while the keyboard is placed from the screen's top.
  const measure = (): void => frame.current?.measure((_x, _y, _width, _height, _pageX, pageY) => setTop(pageY));
  return (
    <View ref={frame} className="flex-1" onLayout={measure}>
      <KeyboardAvoidingView enabled={avoiding} behavior="padding" keyboardVerticalOffset={top} className="flex-1">
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
