import { useContext, type ReactElement } from "react";
import { OnGreen } from "./tone";
import { View } from "./view";

export function Divider(): ReactElement {
  return <View className={useContext(OnGreen) ? "h-px self-stretch bg-rule" : "h-px self-stretch bg-hairline"} />;
}
