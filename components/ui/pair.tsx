import { Children, type ReactElement, type ReactNode } from "react";
import { useIsCramped } from "./use-is-cramped";
import { View } from "./view";

/** Two equal halves, or one above the other under large text. */
export function Pair({ children }: { children: ReactNode }): ReactElement {
  const cramped = useIsCramped();
  return (
    <View className={cramped ? "gap-2.5" : "flex-row gap-2.5"}>
      {Children.map(children, (half) => half && <View className={cramped ? undefined : "flex-1"}>{half}</View>)}
    </View>
  );
}
