import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { KeyboardAvoidingView, View } from "react-native";

/** Shrinks its content to the room above the keyboard. Android draws edge to edge, so it needs this as iOS does. */
export function KeyboardRoom({ children }: { children: ReactNode }): ReactElement {
  const frame = useRef<View>(null);
  // KeyboardAvoidingView measures from its parent, and would be out by whatever stands above the screen.
  const [top, setTop] = useState(0);
  return (
    <View ref={frame} className="flex-1" onLayout={() => frame.current?.measureInWindow((_x, y) => setTop(y))}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} className="flex-1">
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
