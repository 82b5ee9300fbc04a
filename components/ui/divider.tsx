import { useContext, type ReactElement } from "react";
import { View } from "react-native";
import { OnGreen } from "./tone";

export function Divider(): ReactElement {
  return <View className={useContext(OnGreen) ? "h-px self-stretch bg-rule" : "h-px self-stretch bg-hairline"} />;
}
