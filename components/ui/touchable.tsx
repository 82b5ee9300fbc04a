import type { KeyboardEvent, ReactElement, Ref } from "react";
import { Platform, Pressable, type PressableProps, type View } from "react-native";
import { classes } from "./classes";

type Props = Omit<PressableProps, "onPress" | "style"> & { onPress: () => void; ref?: Ref<View> };

/** The base of every control: it dims when pressed, and answers the space bar as its role promises. */
export function Touchable({ role = "button", onPress, disabled, className, ...rest }: Props): ReactElement {
  function pressOnSpace(event: KeyboardEvent): void {
    if (event.key !== " " || disabled) return;
    event.preventDefault();
    onPress();
  }

  // react-native-web gives the space bar to buttons alone.
  const needsSpace = Platform.OS === "web" && role !== "button" && role !== "link";
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      className={classes("active:opacity-70 web:select-none", className)}
      {...(needsSpace && { onKeyDown: pressOnSpace })}
      {...rest}
    />
  );
}
